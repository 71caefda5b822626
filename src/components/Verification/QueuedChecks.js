import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Dialog} from '../Dialog/Dialog';
import {Text} from '../Text/Text';

/** The checks that wait on this device, from selectQueuedChecks. The list hides their checkpoints, so this is the way back to one that failed. */
export const QueuedChecks = ({checks, onCheckAgain, onClose}) => {
    const {t} = useTranslation('verification');
    const format = useFormat();

    return (
        <Dialog title={t('queue.title')} onClose={onClose}>
            {checks.map(({id, label, createdAt, targetId, verdict, canRepeat}) => (
                <Card key={id}>
                    <Text variant="strong">{label}</Text>
                    <Text tone={verdict === 'pass' ? 'success' : 'danger'}>{`${t(`missions:attempt.${verdict}`)} · ${format.time(createdAt)}`}</Text>
                    {canRepeat && <Button icon="map-marker-check-outline" label={t('queue.checkAgain')} onPress={() => onCheckAgain(targetId)} />}
                </Card>
            ))}
        </Dialog>
    );
};
