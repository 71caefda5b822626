import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import logo from '../../../public/images/logo.png';
import {useServerCall} from '../../hooks/useServerCall';
import {useServerData} from '../../hooks/useServerData';
import {useServices} from '../../hooks/useServices';
import {selectOnline, selectServerUrl, selectSessionProblem} from '../../reducers/selectors';
import {changeServer, requestPasswordReset, resetPassword, signIn, signInAsDemo, signUp} from '../../reducers/session';
import {Button} from '../Button/Button';
import {CredentialsForm} from '../Account/CredentialsForm';
import {DemoRoles} from '../Account/DemoRoles';
import {Icon} from '../Icon/Icon';
import {InviteNotice} from '../Account/InviteNotice';
import {Notice} from '../Notice/Notice';
import {PrivacyPolicyRow} from '../Account/PrivacyPolicyRow';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {ServerDialog} from '../Account/ServerDialog';
import {Text} from '../Text/Text';

const PROVIDER_NAMES = {apple: 'Apple', google: 'Google'};

const STEPS = {signIn, signUp, forgot: requestPasswordReset, reset: resetPassword};

const refusal = (message) => ({state: 'refused', problem: {message}});

export const SignInScreen = () => {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const {device} = useServices();
    const {call} = useServerCall();
    const online = useSelector(selectOnline);
    const serverUrl = useSelector(selectServerUrl);
    const sessionProblem = useSelector(selectSessionProblem);
    const {data: server, load, reload} = useServerData('/health');
    const [choosingServer, setChoosingServer] = useState(false);
    const [providerProblem, setProviderProblem] = useState(null);
    const [demoProblem, setDemoProblem] = useState(null);

    const serverHint = !serverUrl ? t('server.explain') : load.problem?.status === 404 && t('server.notFound');

    const worded = (outcome) => (outcome.problem?.kind === 'offline' ? refusal(t('offline')) : outcome);

    const askProvider = async (provider) => {
        const name = PROVIDER_NAMES[provider];
        const health = await call({method: 'GET', url: '/health'});
        const config = health.result?.signIn[provider];

        if (health.state === 'refused') {
            return health;
        }
        if (!config || !device.signIn.supports(provider, config)) {
            return refusal(t(config ? 'provider.unsupported' : 'provider.unconfigured', {name}));
        }

        try {
            const body = await device.signIn[provider](config);

            return body ? await dispatch(signIn(body)) : {state: 'cancelled'};
        } catch (error) {
            return refusal(t('provider.failed', {name, reason: error.message}));
        }
    };

    return (
        <Screen title={t('common:appName')} back={false} banner={false}>
            <Section>
                <View style={styles.welcome}>
                    <Image source={logo} aria-hidden style={styles.logo} />
                    <Text tone="secondary" style={styles.tagline}>
                        {t('tagline')}
                    </Text>
                </View>
                <InviteNotice />
                <Notice tone="warning" text={sessionProblem?.message} />
                <Notice tone="danger" text={demoProblem?.message} />
                {serverHint && <Notice text={serverHint} action={{label: t('server.choose'), onPress: () => setChoosingServer(true)}} />}
                {serverUrl && !online ? (
                    <Notice tone="warning" icon="cloud-off-outline" text={t('offline')} action={{label: t('common:retry'), onPress: reload}} />
                ) : null}
            </Section>
            {server?.demo && <DemoRoles serverUrl={serverUrl} onChoose={async (key) => setDemoProblem(worded(await dispatch(signInAsDemo(key))).problem)} />}
            <CredentialsForm canMail={server?.signIn.mail} onSubmit={async (step, fields) => worded(await dispatch(STEPS[step](fields)))} />
            {device.signIn.providers.length > 0 && (
                <Section>
                    <Notice tone="danger" text={providerProblem?.message} />
                    {device.signIn.providers.map((provider) => (
                        <Button
                            key={provider}
                            variant="quiet"
                            icon={provider}
                            label={t('provider.button', {name: PROVIDER_NAMES[provider]})}
                            onPress={async () => setProviderProblem(worded(await askProvider(provider)).problem)}
                        />
                    ))}
                </Section>
            )}
            <Row
                icon="server-network"
                title={t('server.title')}
                detail={serverUrl}
                right={<Icon name="pencil-outline" tone="secondary" />}
                onPress={() => setChoosingServer(true)}
            />
            <PrivacyPolicyRow url={server?.privacyPolicyUrl} />
            {choosingServer && (
                <ServerDialog address={serverUrl} onSave={(address) => dispatch(changeServer(address))} onClose={() => setChoosingServer(false)} />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    welcome: {flexDirection: 'row', alignItems: 'center', gap: 16},
    logo: {width: 64, height: 64},
    tagline: {flex: 1},
});
