import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Confirm} from '../Confirm/Confirm';
import {Notice} from '../Notice/Notice';
import {Toggle} from '../Toggle/Toggle';
import {useCeaseFireDelay} from './useCeaseFireDelay';
import {useEndCeaseFire} from './useEndCeaseFire';

/** Ends the cease-fire that stood when it opened, and never one that was called since. */
export const EndDialog = ({eventId, ceaseFire: current, onClose}) => {
    const {t} = useTranslation('safety');
    const format = useFormat();
    const [ceaseFire] = useState(current);
    const ending = useEndCeaseFire(eventId, ceaseFire);
    const delay = useCeaseFireDelay(eventId, ceaseFire);
    const problem = ending.problem ?? delay.problem;

    return (
        <Confirm
            title={t('end.ask')}
            text={t('end.text', {time: format.time(ceaseFire.since)})}
            confirmLabel={t('end.confirm')}
            busy={delay.busy || ending.busy}
            onConfirm={async () => (await delay.send()) && (await ending.end()) && onClose()}
            onCancel={onClose}
        >
            {delay.offer && <Toggle {...delay.offer} />}
            <Notice tone="danger" title={problem && t('end.failed')} text={problem?.message} />
        </Confirm>
    );
};
