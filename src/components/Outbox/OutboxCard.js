import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useCopy} from '../../hooks/useCopy';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Confirm} from '../Confirm/Confirm';
import {Text} from '../Text/Text';

/** A waiting or refused write, and what can be done about it. `place` is where a refused one can be taken up again, if anywhere. */
export const OutboxCard = ({item, place, onReopen, onSendAgain, onDropPhoto, onTakeBack, onDismiss}) => {
    const {t} = useTranslation('sync');
    const {sheet} = useTheme();
    const format = useFormat();
    const copy = useCopy();
    const [asking, setAsking] = useState(false);

    const {kind, effect, to, refused, problem, typed, hasPhoto} = item;
    const title = t([`kind.${kind}`, `effect.${effect}`], {context: to});
    // Sharing has its own switch, which also stops the device from collecting.
    const isSharing = kind === 'setSharing';
    const canSendAgain = refused && !place && !isSharing && kind !== 'damaged' && kind !== 'moveMission';
    const holdsEntries = Boolean(typed || hasPhoto || effect === 'create' || effect === 'edit');
    const question = refused ? 'discard' : 'takeBack';
    const dropLabel = t(refused ? 'account:outbox.dismiss' : 'item.takeBack');

    const drop = () => {
        setAsking(false);
        (refused ? onDismiss : onTakeBack)();
    };

    return (
        <Card style={styles.card}>
            <Text variant="caption">{`${title} · ${format.time(item.createdAt)}`}</Text>
            {item.label ? <Text variant="strong">{item.label}</Text> : null}
            {problem && (refused || problem.kind !== 'offline') ? <Text tone={refused ? 'danger' : 'warning'}>{problem.message}</Text> : null}
            {typed ? (
                <Text selectable tone="secondary" numberOfLines={refused ? undefined : 3}>
                    {typed}
                </Text>
            ) : null}
            <View style={sheet.wrapping}>
                {place && <Button grow label={t(`item.${place.labelKey}`)} onPress={() => onReopen(place)} />}
                {canSendAgain && <Button grow label={t('item.sendAgain')} onPress={onSendAgain} />}
                {hasPhoto && <Button grow variant="quiet" label={t('account:outbox.withoutPhoto')} onPress={onDropPhoto} />}
                {refused && typed ? <Button grow variant="quiet" icon="content-copy" label={t('account:outbox.copyText')} onPress={() => copy(typed)} /> : null}
                {(refused || !isSharing) && (
                    <Button grow variant={refused ? 'danger' : 'quiet'} label={dropLabel} onPress={refused && !holdsEntries ? drop : () => setAsking(true)} />
                )}
            </View>
            {asking && (
                <Confirm
                    danger
                    title={t(`item.${question}Title`)}
                    text={t(`item.${question}Text`)}
                    confirmLabel={t(`item.${question}Confirm`)}
                    cancelLabel={refused ? undefined : t('item.keep')}
                    onConfirm={drop}
                    onCancel={() => setAsking(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {marginHorizontal: 16, marginVertical: 8},
});
