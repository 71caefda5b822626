import {useTranslation} from 'react-i18next';
import {Notice} from '../Notice/Notice';

/** The checks that have not arrived: how many wait, and why each rejected one was rejected. */
export const CheckBanner = ({queued, rejected, online, onShowQueued, onOpenOutbox, onSendAgain, onDismiss}) => {
    const {t} = useTranslation('verification');
    // With no connection at all, dropping the photo would not help.
    const stuck = queued.some(({hasPhoto, problem}) => hasPhoto && problem && (online || problem.kind === 'timeout'));

    const openOutbox = {label: t('openOutbox'), onPress: onOpenOutbox};

    const remedyFor = ({id, problem, hasPhoto}) => {
        if (problem.code === 'verificationNotStarted') {
            return {label: t('sync:item.sendAgain'), onPress: () => onSendAgain(id)};
        }

        return hasPhoto ? openOutbox : {label: t('dismiss'), onPress: () => onDismiss(id)};
    };

    return (
        <>
            {queued.length > 0 && (
                <Notice
                    icon="tray-full"
                    title={t('queued', {count: queued.length})}
                    text={t('queuedDetail')}
                    action={{label: t('queue.show'), onPress: onShowQueued}}
                />
            )}
            {stuck && <Notice tone="warning" text={t('photoStuck')} action={openOutbox} />}
            {rejected.map((check) => (
                <Notice key={check.id} tone="danger" title={t('rejected', {label: check.label})} text={check.problem.message} action={remedyFor(check)} />
            ))}
        </>
    );
};
