import {useTranslation} from 'react-i18next';
import {useSharing} from '../../hooks/useSharing';
import {IconAction} from '../IconAction/IconAction';

export const SharingToggle = ({eventId}) => {
    const {t} = useTranslation('location');
    const {sharedEvent, eventEnded, state, hasFix, startSharing, stopSharing} = useSharing(eventId);
    const on = sharedEvent?.id === eventId;
    const onIcon = state === 'on' && hasFix ? 'map-marker-radius' : 'map-marker-alert';

    return eventEnded ? null : (
        <IconAction
            role="switch"
            aria-checked={on}
            label={t('toggle')}
            icon={on ? onIcon : 'map-marker-off-outline'}
            selected={on}
            onPress={() => (on ? stopSharing() : startSharing(eventId))}
        />
    );
};
