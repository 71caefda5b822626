import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useCopy} from '../../hooks/useCopy';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Text} from '../Text/Text';

export const OutboxCard = ({item, onDismiss, onDropPhoto}) => {
    const {t} = useTranslation('account');
    const {sheet} = useTheme();
    const format = useFormat();
    const copy = useCopy();

    return (
        <Card style={styles.card}>
            <Text variant="caption">{`${t(`sync:kind.${item.kind}`)} · ${format.time(item.createdAt)}`}</Text>
            {item.label ? <Text variant="strong">{item.label}</Text> : null}
            {item.problem && (item.refused || item.problem.kind !== 'offline') ? (
                <Text tone={item.refused ? 'danger' : 'warning'}>{item.problem.message}</Text>
            ) : null}
            {item.typed ? (
                <Text selectable tone="secondary" numberOfLines={item.refused ? undefined : 3}>
                    {item.typed}
                </Text>
            ) : null}
            {(item.refused || item.hasPhoto) && (
                <View style={sheet.wrapping}>
                    {item.hasPhoto && <Button grow variant="quiet" label={t('outbox.withoutPhoto')} onPress={onDropPhoto} />}
                    {item.refused && item.typed ? (
                        <Button grow variant="quiet" icon="content-copy" label={t('outbox.copyText')} onPress={() => copy(item.typed)} />
                    ) : null}
                    {item.refused && <Button grow variant="danger" label={t('outbox.dismiss')} onPress={onDismiss} />}
                </View>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {marginHorizontal: 16, marginVertical: 8},
});
