import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useInvite} from '../../hooks/useInvite';
import {Notice} from '../Notice/Notice';

/** On Sign-in, tells someone who came by an invite's link what happens next. */
export const InviteNotice = () => {
    const {t} = useTranslation('events');
    const {invite, otherServer, agree, switchServer, handOver} = useInvite();

    useEffect(() => {
        if (invite && !invite.agreed && !otherServer) {
            agree();
        }
    }, [invite, otherServer, agree]);

    const content = otherServer
        ? {text: t('invited.otherServer', {server: otherServer}), action: {label: t('invited.useServer'), onPress: switchServer}}
        : {text: t('invited.signIn'), action: handOver && {label: t('invited.inPhoneApp'), onPress: handOver}};

    return invite && <Notice icon="ticket-outline" title={t('invited.title')} {...content} />;
};
