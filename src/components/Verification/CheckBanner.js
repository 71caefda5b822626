import {useTranslation} from 'react-i18next';
import {Notice} from '../Notice/Notice';

/** The checks that have not arrived: how many wait, and why each rejected one was rejected. */
export const CheckBanner = ({queued, rejected, online, onShowQueued, onOpenOutbox, onDismiss}) => {
    const {t} = useTranslation('verification');
    // With no connection at all, dropping the photo would not help.
    const stuck = queued.some(({hasPhoto, problem}) => hasPhoto && problem && (online || problem.kind === 'timeout'));

    const openOutbox = {label: t('openOutbox'), onPress: onOpenOutbox};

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
            {rejected.map(({id, label, problem, hasPhoto}) => (
                <Notice
                    key={id}
                    tone="danger"
                    title={t('rejected', {label})}
                    text={problem.message}
                    action={hasPhoto ? openOutbox : {label: t('dismiss'), onPress: () => onDismiss(id)}}
                />
            ))}
        </>
    );
};
