import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Icon} from '../../parts/Icon.js';
import {useServerNow} from './useServerNow.js';

const HOUR_MS = 3600000;
const URGENT_MS = 300000;

const LOOKS = {
    new: {icon: 'email-outline', tone: 'accent'},
    changed: {icon: 'pencil-outline', tone: 'warning'},
    inVerification: {icon: 'magnify', tone: 'warning'},
    notOpen: {icon: 'lock-clock', tone: 'info'},
    finished: {icon: 'check-decagram-outline', tone: 'success'},
    calledOff: {icon: 'cancel', tone: 'danger'},
    revoked: {icon: 'cancel', tone: 'danger'},
    unknown: {icon: 'cancel', tone: 'danger'},
    ended: {icon: 'flag-checkered', tone: 'secondary'},
};

/** What there is to say about an order besides its text. One that simply stands has no mark. */
export const OrderMarks = ({order: {state, status, news}}) =>
    [news, state === 'current' ? status : state]
        .filter((mark) => mark in LOOKS)
        .map((mark) => (
            <span key={mark} className={`mark ${LOOKS[mark].tone}`}>
                <Icon name={LOOKS[mark].icon} />
                {t(`order.marks.${mark}`)}
            </span>
        ));

const describeTimeLeft = (ms) => {
    const [hours, minutes, seconds] = [ms / HOUR_MS, (ms / 60000) % 60, (ms / 1000) % 60].map(Math.floor);

    return hours > 0 ? t('order.hoursLeft', {hours, minutes}) : t('order.minutesLeft', {minutes, seconds: String(seconds).padStart(2, '0')});
};

const Ticking = ({dueAt, status}) => {
    const {format} = useApp();
    const leftMs = Date.parse(dueAt) - useServerNow(1000);

    // Past its time, it is the marshals who are late.
    if (leftMs <= 0 && status === 'inVerification') {
        return null;
    }

    return (
        <span className={`fact ${leftMs < URGENT_MS ? 'danger' : ''}`}>
            <Icon name="timer-outline" />
            {leftMs > 0 ? describeTimeLeft(leftMs) : t('order.overdue', {time: format.time(dueAt)})}
        </span>
    );
};

export const Countdown = ({order}) => (order.dueAt && order.state === 'current' ? <Ticking dueAt={order.dueAt} status={order.status} /> : null);
