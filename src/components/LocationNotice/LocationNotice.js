import {useTranslation} from 'react-i18next';
import {useSharing} from '../../hooks/useSharing';
import {Notice} from '../Notice/Notice';

/** Says why there is no exact position, and offers the way to one. `state` is that of `useMyLocation`; nothing shows while it is on. */
export const LocationNotice = ({state}) => {
    const {t} = useTranslation('location');
    const {allowLocation, openSettings} = useSharing();

    if (state === 'on') {
        return null;
    }

    const allow = {label: t('allow'), onPress: allowLocation};
    const settings = openSettings && {label: t('openSettings'), onPress: openSettings};
    const action = {noConsent: allow, denied: settings ?? allow, approximate: settings}[state];

    return (
        <Notice
            tone="warning"
            icon="map-marker-off-outline"
            title={t(state === 'approximate' ? 'approximate' : 'off')}
            text={t(state === 'denied' && !openSettings ? 'why.deniedInBrowser' : `why.${state}`)}
            action={action}
        />
    );
};
