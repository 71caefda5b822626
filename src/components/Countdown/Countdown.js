import {useTranslation} from 'react-i18next';
import {useClock} from '../../hooks/useClock';
import {useFormat} from '../../hooks/useFormat';
import {Mark} from '../Mark/Mark';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const SOON_MS = 5 * MINUTE_MS;

const showsSeconds = (leftMs) => leftMs > 0 && leftMs < HOUR_MS;

const minutesAndSeconds = (ms) => {
    const seconds = Math.ceil(ms / SECOND_MS);

    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

/** The time left until a mission's `offer` or until it is `due`, on the server's clock. It keeps its own time, so no list renders for it. */
export const Countdown = ({kind = 'due', time, large}) => {
    const {t} = useTranslation('timetable');
    const format = useFormat();
    const end = Date.parse(time);
    const leftMs = end - useClock((now) => (showsSeconds(end - now) ? (end - now) % SECOND_MS || SECOND_MS : MINUTE_MS));

    if (leftMs <= 0) {
        const label = t(-leftMs < MINUTE_MS ? `${kind}.passed` : `${kind}.passedBy`, {time: format.duration(-leftMs)});

        return <Mark large={large} icon="clock-alert-outline" tone="danger" label={label} />;
    }

    const isSomeHours = !showsSeconds(leftMs) && leftMs < 24 * HOUR_MS;
    const hoursAndMinutes = `${format.duration(leftMs)} ${t('common:duration.minutes', {count: Math.floor((leftMs % HOUR_MS) / MINUTE_MS)})}`;
    const left = (showsSeconds(leftMs) && t('minutes', {time: minutesAndSeconds(leftMs)})) || (isSomeHours ? hoursAndMinutes : format.duration(leftMs));

    return <Mark large={large} icon="timer-outline" tone={leftMs < SOON_MS ? 'warning' : 'info'} label={t(`${kind}.in`, {time: left})} />;
};
