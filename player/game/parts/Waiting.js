import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Icon} from '../../parts/Icon.js';

export const isWaiting = ({event}) => Boolean(event) && !event.membership.admitted && event.state !== 'ended';

/** Tells a player who is not admitted yet what they are waiting for. */
export const Waiting = () => {
    const {event} = useApp().state;

    return (
        <div className="card row" role="status">
            <Icon name="account-clock-outline" />
            <span className="grow">
                <strong>{t('waiting.title')}</strong>
                <span className="secondary">{t('waiting.text', {callsign: event.membership.callsign})}</span>
            </span>
        </div>
    );
};
