import {useTranslation} from 'react-i18next';
import {Notice} from '../Notice/Notice';

/** The checks that have not arrived: how many wait, and why each rejected one was rejected. */
export const CheckBanner = ({queued, rejected, online, onOpenOutbox, onDismiss}) => {
    const {t} = useTranslation('verification');
    // With no connection at all, dropping the photo would not help.
    const stuck = queued.some(({hasPhoto, problem}) => hasPhoto && problem && (online || problem.kind === 'timeout'));

    return (
        <>
            {queued.length > 0 && (
                <Notice
                    icon="tray-full"
                    title={t('queued', {count: queued.length})}
                    text={t(stuck ? 'photoStuck' : 'queuedDetail')}
                    action={stuck && {label: t('openOutbox'), onPress: onOpenOutbox}}
                />
            )}
            {rejected.map(({id, label, problem, hasPhoto}) => (
                <Notice
                    key={id}
                    tone="danger"
                    title={t('rejected', {label})}
                    text={problem.message}
                    action={hasPhoto ? {label: t('openOutbox'), onPress: onOpenOutbox} : {label: t('dismiss'), onPress: () => onDismiss(id)}}
                />
            ))}
        </>
    );
};
