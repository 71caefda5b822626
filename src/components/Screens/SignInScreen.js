import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import logo from '../../../public/images/logo.png';
import {useServerCall} from '../../hooks/useServerCall';
import {useServerData} from '../../hooks/useServerData';
import {useServices} from '../../hooks/useServices';
import {selectOnline, selectServerUrl, selectSessionProblem} from '../../reducers/selectors';
import {changeServer, signIn, signInAsDemo, signUp} from '../../reducers/session';
import {Button} from '../Button/Button';
import {CredentialsForm} from '../Account/CredentialsForm';
import {DemoRoles} from '../Account/DemoRoles';
import {Icon} from '../Icon/Icon';
import {Notice} from '../Notice/Notice';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {ServerDialog} from '../Account/ServerDialog';
import {Text} from '../Text/Text';

const PROVIDERS = {apple: 'Apple', google: 'Google'};

const refusal = (message) => ({state: 'refused', problem: {message}});

export const SignInScreen = () => {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const {device} = useServices();
    const {call} = useServerCall();
    const online = useSelector(selectOnline);
    const serverUrl = useSelector(selectServerUrl);
    const sessionProblem = useSelector(selectSessionProblem);
    const {data: server, reload} = useServerData('/health');
    const [choosingServer, setChoosingServer] = useState(false);
    const [providerProblem, setProviderProblem] = useState(null);
    const [demoProblem, setDemoProblem] = useState(null);

    const worded = (outcome) => (outcome.problem?.kind === 'offline' ? refusal(t('offline')) : outcome);

    const steps = {
        signIn: (fields) => dispatch(signIn(fields)),
        signUp: (fields) => dispatch(signUp(fields)),
        forgot: (data) => call({method: 'POST', url: '/auth/forgot', data}),
        reset: async (data) => {
            const outcome = await call({method: 'POST', url: '/auth/reset', data});

            return outcome.state === 'sent' ? dispatch(signIn({email: data.email, password: data.password})) : outcome;
        },
    };

    const askProvider = async (provider) => {
        const name = PROVIDERS[provider];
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
                <Notice tone="warning" text={sessionProblem?.message} />
                <Notice tone="danger" text={demoProblem?.message} />
                {!serverUrl && <Notice text={t('server.explain')} action={{label: t('server.choose'), onPress: () => setChoosingServer(true)}} />}
                {serverUrl && !online ? (
                    <Notice tone="warning" icon="cloud-off-outline" text={t('offline')} action={{label: t('common:retry'), onPress: reload}} />
                ) : null}
            </Section>
            {server?.demo && <DemoRoles onChoose={async (key) => setDemoProblem(worded(await dispatch(signInAsDemo(key))).problem)} />}
            <CredentialsForm canMail={server?.signIn.mail} onSubmit={async (step, fields) => worded(await steps[step](fields))} />
            <Section>
                <Notice tone="danger" text={providerProblem?.message} />
                {Object.entries(PROVIDERS).map(([provider, name]) => (
                    <Button
                        key={provider}
                        variant="quiet"
                        icon={provider}
                        label={t('provider.button', {name})}
                        onPress={async () => setProviderProblem(worded(await askProvider(provider)).problem)}
                    />
                ))}
            </Section>
            <Row
                icon="server-network"
                title={t('server.title')}
                detail={serverUrl}
                right={<Icon name="pencil-outline" tone="secondary" />}
                onPress={() => setChoosingServer(true)}
            />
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
