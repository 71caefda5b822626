import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {historyOf} from '../../../rules/missionList';
import {useFormat} from '../../hooks/useFormat';
import {useHistoryWords} from '../../hooks/useHistoryWords';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

export const MissionHistory = ({mission, event}) => {
    const {t} = useTranslation('missions');
    const {sheet, palette} = useTheme();
    const format = useFormat();
    const wordsOf = useHistoryWords(event);
    const entries = historyOf(mission);

    return (
        <View role="list">
            {entries.map((entry, index) => {
                const {icon, tone, what, author, quote} = wordsOf(entry);

                return (
                    <View key={entries.length - index} role="listitem" accessible style={styles.entry}>
                        <View style={styles.rail}>
                            <Icon name={icon} size={22} tone={tone} />
                            {index < entries.length - 1 && <View style={[styles.line, {backgroundColor: palette.hairline}]} />}
                        </View>
                        <View style={[sheet.grow, styles.texts]}>
                            <Text variant="strong">{what}</Text>
                            <Text variant="caption">{`${author} · ${format.time(entry.at, event)}`}</Text>
                            {quote ? <Text>{t('quoted', {text: quote})}</Text> : null}
                        </View>
                    </View>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    entry: {flexDirection: 'row', gap: 12},
    rail: {alignItems: 'center', gap: 2, paddingBottom: 2},
    line: {flex: 1, width: 2},
    texts: {paddingBottom: 14},
});
