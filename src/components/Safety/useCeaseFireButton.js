import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {may} from '../../../rules/access';
import {Button} from '../Button/Button';
import {CallDialog} from './CallDialog';
import {EndDialog} from './EndDialog';
import {HoldButton} from './HoldButton';
import {useCeaseFire} from './useCeaseFire';

/** The `button` that calls or ends a cease-fire, if this member may, and the `dialog` that it has opened. `onUse` hears of either. */
export const useCeaseFireButton = (eventId, {compact, onUse}) => {
    const {t} = useTranslation('safety');
    const {event, ceaseFire, online, call} = useCeaseFire(eventId);
    const [asking, setAsking] = useState(null);
    const close = () => setAsking(null);

    // An event that is only on this device has no one to tell.
    if (!event?.membership.id) {
        return {button: null, dialog: null};
    }

    const ask = (question) => {
        onUse?.();
        setAsking(question);
    };

    const callNow = (text) => {
        onUse?.();
        close();
        call(text);
    };

    // Offline, the cease-fire that this device knows of may be over.
    const canCall = may(event.membership, 'callCeaseFire') && !(ceaseFire && online);
    const canEnd = may(event.membership, 'endCeaseFire') && ceaseFire && online;

    const button = canCall ? (
        <HoldButton
            compact={compact}
            icon="hand-back-right"
            label={t('call.label')}
            hint={t('call.hint')}
            onHold={() => callNow('')}
            onPress={() => ask('call')}
        />
    ) : (
        canEnd && <Button icon="play" label={t('end.label')} onPress={() => ask('end')} />
    );

    const dialogs = {
        call: <CallDialog onCall={callNow} onClose={close} />,
        end: <EndDialog eventId={eventId} ceaseFire={ceaseFire} onClose={close} />,
    };

    return {button, dialog: dialogs[asking] ?? null};
};
