import {useLayoutEffect, useRef} from 'preact/hooks';
import {Siren} from '../../../src/device/Siren.web.js';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Button} from '../../parts/Button.js';
import {Icon} from '../../parts/Icon.js';

const Cover = ({safety: {ceaseFire, text}, onAcknowledge}) => {
    const {format} = useApp();
    const cover = useRef(null);

    useLayoutEffect(() => cover.current.focus(), []);

    return (
        <div ref={cover} className="cease-fire" role="alertdialog" aria-modal="true" aria-labelledby="cease-fire" tabIndex={-1}>
            <div className="message">
                <Icon name="hand-back-right" />
                <h2 id="cease-fire">{t('ceaseFire.title')}</h2>
                <p className="title">{t('ceaseFire.instruction')}</p>
                {text && <p className="text">{text}</p>}
                <p>{t('ceaseFire.since', {time: format.time(ceaseFire.since)})}</p>
            </div>
            <Button label={t('ceaseFire.acknowledge')} onClick={onAcknowledge} />
            <Siren />
        </div>
    );
};

/** Covers the screen until the player has acknowledged the cease-fire that stands. */
export const CeaseFireAlarm = () => {
    const {session, safety, readNoticeIds} = useApp().state;
    const noticeId = safety?.ceaseFire?.noticeId;
    const isAlarming = Boolean(noticeId) && !readNoticeIds.includes(noticeId);

    return isAlarming && <Cover key={noticeId} safety={safety} onAcknowledge={() => session.notices.markRead([noticeId])} />;
};
