import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerCall} from '../../hooks/useServerCall';
import {useServerData} from '../../hooks/useServerData';
import {Button} from '../Button/Button';
import {CodeDialog} from '../CodeDialog/CodeDialog';
import {Notice} from '../Notice/Notice';

/** How a game master can trust an unconfirmed address: by the mailed code, or on a server without mail by the account's short code. */
export const AccountNotice = ({user, onConfirmed}) => {
    const {t} = useTranslation('account');
    const {data: server} = useServerData('/health');
    const {call} = useServerCall();
    const [confirming, setConfirming] = useState(false);
    const [resent, setResent] = useState(null);

    if (!server?.signIn.mail) {
        return <Notice icon="card-account-details-outline" title={t('shortCode', {code: user.shortCode})} text={t('shortCodeExplain', {email: user.email})} />;
    }

    const close = (outcome) => {
        setConfirming(false);

        if (outcome) {
            onConfirmed();
        }
    };

    return (
        <>
            <Notice tone="warning" text={t('confirm.explain', {email: user.email})} action={{label: t('confirm.title'), onPress: () => setConfirming(true)}} />
            {confirming && (
                <CodeDialog
                    title={t('confirm.title')}
                    label={t('mailedCode')}
                    confirmLabel={t('confirm.submit')}
                    onSubmit={(data) => call({method: 'POST', url: '/auth/confirm', data})}
                    onClose={close}
                >
                    <Button
                        variant="link"
                        label={t('confirm.resend')}
                        onPress={async () => setResent(await call({method: 'POST', url: '/auth/confirm/resend'}))}
                    />
                    {resent && <Notice tone={resent.problem ? 'danger' : 'success'} text={resent.problem?.message ?? t('confirm.resent')} />}
                </CodeDialog>
            )}
        </>
    );
};
