import {Linking} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Icon} from '../Icon/Icon';
import {Row} from '../Row/Row';

/** The link that the server's operator has set, if any. */
export const PrivacyPolicyRow = ({url}) => {
    const {t} = useTranslation('account');

    return url ? (
        <Row
            role="link"
            icon="shield-account-outline"
            title={t('privacyPolicy')}
            right={<Icon name="open-in-new" tone="secondary" />}
            onPress={() => Linking.openURL(url)}
        />
    ) : null;
};
