import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {readPlace} from '../../../rules/places/readPlace';
import {PLACE_FAULTS} from '../../../rules/places/faults';
import {useEventPlace} from '../../hooks/useEventPlace';
import {Confirm} from '../Confirm/Confirm';
import {TextField} from '../TextField/TextField';

/** Takes coordinates or a grid reference. A short reference lies near the event, or else near `fallbackNear`. */
export const GoToDialog = ({eventId, fallbackNear, onGo, onClose}) => {
    const {t, i18n} = useTranslation('help');
    const near = useEventPlace(eventId) ?? fallbackNear;
    const [typed, setTyped] = useState('');
    const [fault, setFault] = useState(null);

    const go = () => {
        const read = readPlace(typed, near);

        return read.place ? onGo(read.place) : setFault(read.fault);
    };

    const type = (text) => {
        setTyped(text);
        setFault(null);
    };

    return (
        <Confirm keep={typed !== ''} title={t('goTo.title')} confirmLabel={t('goTo.confirm')} onConfirm={go} onCancel={onClose}>
            <TextField
                autoFocus
                label={t('goTo.label')}
                hint={t('goTo.hint')}
                error={PLACE_FAULTS[fault]?.[i18n.language]}
                value={typed}
                autoCapitalize="characters"
                autoCorrect={false}
                returnKeyType="go"
                onChange={type}
                onSubmitEditing={go}
            />
        </Confirm>
    );
};
