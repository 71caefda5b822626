import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {version} from '../../../package.json';
import {useServerData} from '../../hooks/useServerData';
import {useServices} from '../../hooks/useServices';
import {selectOutbox, selectRefusedWrites, selectServerUrl, selectSettings, selectUser} from '../../reducers/selectors';
import {signOut} from '../../reducers/session';
import {changeSettings} from '../../reducers/settings';
import {AccountDialog} from '../Account/AccountDialog';
import {PrivacyPolicyRow} from '../Account/PrivacyPolicyRow';
import {useFreshUser} from '../Account/useFreshUser';
import {Choice} from '../Choice/Choice';
import {Confirm} from '../Confirm/Confirm';
import {Heading} from '../Heading/Heading';
import {Icon} from '../Icon/Icon';
import {LocationSettings} from '../Location/LocationSettings';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

const OPTIONS = {theme: ['system', 'light', 'dark'], language: ['system', 'en', 'de']};

export const SettingsScreen = ({navigation}) => {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const {push} = useServices();
    const user = useSelector(selectUser);
    const settings = useSelector(selectSettings);
    const serverUrl = useSelector(selectServerUrl);
    const unsent = useSelector((state) => selectOutbox(state).length + selectRefusedWrites(state).length);
    const [signingOut, setSigningOut] = useState(false);
    const [changing, setChanging] = useState(null);
    const {data: server} = useServerData('/health');

    useFreshUser();

    const opensDialog = (part) => ({right: <Icon name="pencil-outline" tone="secondary" />, onPress: () => setChanging(part)});

    return (
        <Screen title={t('settings.title')}>
            <LocationSettings />
            <Section title={t('settings.display')}>
                {Object.entries(OPTIONS).map(([key, values]) => (
                    <Choice
                        key={key}
                        label={t(`settings.${key}`)}
                        options={values.map((value) => ({value, label: t(`settings.option.${value}`)}))}
                        value={settings[key]}
                        onChange={(value) => dispatch(changeSettings({[key]: value}))}
                    />
                ))}
            </Section>
            <Heading text={t('settings.account')} />
            <Row icon="account-outline" title={t('displayName')} detail={user?.displayName} {...opensDialog('name')} />
            <Row icon="email-outline" title={t('email')} detail={user?.email} {...opensDialog('address')} />
            <Row icon="key-outline" title={t('change.password.title')} {...opensDialog('password')} />
            <Row icon="server-network" title={t('server.title')} detail={serverUrl} />
            <PrivacyPolicyRow url={server?.privacyPolicyUrl} />
            <Row icon="bell-outline" title={t('settings.testMessage')} onPress={push.sendTest} />
            <Row icon="logout" title={t('signOut.title')} onPress={() => setSigningOut(true)} />
            <Row icon="account-remove-outline" tone="danger" title={t('delete.title')} onPress={() => navigation.navigate('DeleteAccount')} />
            <Section>
                <Text variant="caption" center>
                    {`${t('common:appName')} ${version}`}
                </Text>
            </Section>
            {changing && user && <AccountDialog part={changing} user={user} onClose={() => setChanging(null)} />}
            {signingOut && (
                <Confirm
                    title={t('signOut.ask')}
                    text={unsent > 0 ? t('signOut.unsent', {count: unsent}) : t('signOut.explain')}
                    confirmLabel={t(unsent > 0 ? 'signOut.anyway' : 'signOut.title')}
                    danger={unsent > 0}
                    onConfirm={() => dispatch(signOut())}
                    onCancel={() => setSigningOut(false)}
                />
            )}
        </Screen>
    );
};
