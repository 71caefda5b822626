import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerData} from '../../hooks/useServerData';
import {Button} from '../Button/Button';
import {CodeDialog} from '../CodeDialog/CodeDialog';
import {Notice} from '../Notice/Notice';
import {useAccountCall} from './useAccountCall';
import {useFreshUser} from './useFreshUser';

/** How a game master can trust an unconfirmed address: by the mailed code, or on a server without mail by the account's short code. */
export const AccountNotice = ({user}) => {
    const {t} = useTranslation('account');
    const {data: server} = useServerData('/health');
    const call = useAccountCall();
    const [confirming, setConfirming] = useState(false);
    const [resent, setResent] = useState(null);
    const canMail = server?.signIn.mail;

    useFreshUser(canMail);

    if (!canMail) {
        return <Notice icon="card-account-details-outline" title={t('shortCode', {code: user.shortCode})} text={t('shortCodeExplain', {email: user.email})} />;
    }

    const close = () => {
        setConfirming(false);
        setResent(null);
    };

    const resend = async () => {
        setResent(null);
        setConfirming(true);
        setResent(await call({method: 'POST', url: '/auth/confirm/resend'}));
    };

    const next = user.confirmationSent
        ? {text: t('confirm.explain', {email: user.email}), action: {label: t('confirm.title'), onPress: () => setConfirming(true)}}
        : {text: t('confirm.notSent', {email: user.email}), action: {label: t('forgot.submit'), onPress: resend}};

    return (
        <>
            <Notice tone="warning" {...next} />
            {confirming && (
                <CodeDialog
                    title={t('confirm.title')}
                    label={t('mailedCode')}
                    confirmLabel={t('confirm.submit')}
                    onSubmit={(data) => call({method: 'POST', url: '/auth/confirm', data})}
                    onClose={close}
                >
                    <Button variant="link" label={t('confirm.resend')} onPress={resend} />
                    {resent && <Notice tone={resent.problem ? 'danger' : 'success'} text={resent.problem?.message ?? t('confirm.resent')} />}
                </CodeDialog>
            )}
        </>
    );
};
