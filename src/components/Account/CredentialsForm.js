import {useRef, useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ForgottenPassword, PasswordReset, PasswordSignIn, SignUp} from '../../../rules/schemas/accounts';
import {useForm} from '../../hooks/useForm';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Notice} from '../Notice/Notice';
import {Section} from '../Section/Section';
import {TextField} from '../TextField/TextField';
import {EmailField, PasswordField} from './AccountFields';

const SCHEMAS = {signIn: PasswordSignIn, signUp: SignUp, forgot: ForgottenPassword, reset: PasswordReset};

/** The e-mail forms, which share what was typed. `onSubmit(step, fields)` gives an outcome; the step is a key of SCHEMAS. */
export const CredentialsForm = ({canMail, onSubmit}) => {
    const {t} = useTranslation('account');
    const {sheet} = useTheme();
    const [step, setStep] = useState('signIn');
    const form = useForm({schema: SCHEMAS[step], initial: {email: '', password: '', displayName: '', code: ''}});
    const [codeAskedFor, setCodeAskedFor] = useState(false);
    const password = useRef(null);
    const operatorResets = step === 'forgot' && canMail === false;

    const goTo = (next) => {
        form.clearErrors();
        setStep(next);
    };

    const enterCode = (justAskedFor) => {
        setCodeAskedFor(justAskedFor);
        form.change({password: ''});
        goTo('reset');
    };

    const submit = async () => {
        if ((await form.submit((fields) => onSubmit(step, fields))) && step === 'forgot') {
            enterCode(true);
        }
    };

    return (
        <Section title={t(`${step}.title`)}>
            {step === 'reset' && codeAskedFor && <Notice text={t('reset.explain')} />}
            {step === 'signUp' && <TextField label={t('displayName')} hint={t('displayNameHint')} autoComplete="nickname" {...form.field('displayName')} />}
            {operatorResets ? (
                <Notice text={t('forgot.noMail')} />
            ) : (
                <EmailField onSubmitEditing={step === 'forgot' ? submit : () => password.current?.focus()} {...form.field('email')} />
            )}
            {step === 'reset' && (
                <TextField label={t('mailedCode')} autoComplete="one-time-code" autoCapitalize="characters" autoCorrect={false} {...form.field('code')} />
            )}
            {step !== 'forgot' && (
                <PasswordField
                    ref={password}
                    label={t(step === 'reset' ? 'newPassword' : 'password')}
                    isNew={step !== 'signIn'}
                    enterKeyHint="go"
                    onSubmitEditing={submit}
                    {...form.field('password')}
                />
            )}
            <Notice tone="danger" text={form.problem?.message} />
            {!operatorResets && <Button label={t(`${step}.submit`)} busy={form.busy} onPress={submit} />}
            {step === 'forgot' && !operatorResets && <Button variant="quiet" label={t('forgot.haveCode')} onPress={() => enterCode(false)} />}
            {step === 'signIn' ? (
                <View style={sheet.wrapping}>
                    <Button grow variant="link" label={t('signUp.submit')} onPress={() => goTo('signUp')} />
                    <Button grow variant="link" label={t('forgot.title')} onPress={() => goTo('forgot')} />
                </View>
            ) : (
                <Button variant="link" label={t('backToSignIn')} onPress={() => goTo('signIn')} />
            )}
        </Section>
    );
};
