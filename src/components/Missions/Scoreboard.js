import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS, sized} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Strip} from './Strip';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** Each faction's score. With several, a tile is also the filter for its faction, which saves a row on a phone. */
export const Scoreboard = ({scores, factionsById, chosenId, onChoose}) => {
    const {t} = useTranslation('missions');
    const styles = useThemedSheet(describeStyles);
    const format = useFormat();
    const {scale} = useTextRoom();
    const filters = scores.length > 1;

    const tile = ({factionId, points}) => {
        const {name, color} = factionsById.get(factionId);
        const chosen = factionId === chosenId;
        const tone = chosen ? 'onFill' : 'text';
        const amount = format.number(points);
        const label = `${name}: ${t('points', {count: points, amount})}`;
        // The score decides the width, and a long name is cut.
        const width = sized(Math.max(66, 30 + 11 * amount.length)) * scale;

        return filters ? (
            <Tappable
                key={factionId}
                role="checkbox"
                label={label}
                aria-checked={chosen}
                accessibilityHint={t('list.factionFilterHint')}
                onPress={() => onChoose(chosen ? null : factionId)}
                style={[styles.tile, chosen && styles.chosen, {width, borderTopColor: color}]}
            >
                <Text variant="caption" tone={tone} numberOfLines={1} style={styles.name}>
                    {name}
                </Text>
                <View style={styles.score}>
                    <Text variant="title" tone={tone}>
                        {amount}
                    </Text>
                    <Icon name={chosen ? 'filter' : 'filter-outline'} size={14} tone={chosen ? tone : 'outline'} />
                </View>
            </Tappable>
        ) : (
            <View key={factionId} accessible role="group" aria-label={label} style={[styles.tile, styles.only, {borderTopColor: color}]}>
                <Text variant="title" numberOfLines={1} style={styles.onlyName}>
                    {name}
                </Text>
                <Text variant="title">{t('points', {count: points, amount})}</Text>
            </View>
        );
    };

    return filters ? <Strip>{scores.map(tile)}</Strip> : scores.map(tile);
};

const describeStyles = (palette) => ({
    tile: {
        flexGrow: 1,
        paddingHorizontal: 6,
        paddingVertical: 5,
        backgroundColor: palette.panel,
        borderColor: palette.hairline,
        borderWidth: 1,
        borderTopWidth: 6,
        borderRadius: RADIUS,
    },
    chosen: {backgroundColor: palette.fill, borderColor: palette.text},
    name: {fontWeight: 'bold'},
    score: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
    only: {marginHorizontal: 12, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, paddingHorizontal: 12, paddingVertical: 10},
    onlyName: {flexGrow: 1, flexShrink: 1, fontVariant: ['small-caps']},
});
