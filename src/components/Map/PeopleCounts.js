import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {IconAction} from '../IconAction/IconAction';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** How many people are live, stale and hidden. It opens the search, and shows when a filter keeps people off the map. */
export const PeopleCounts = ({counts, filtered, onPress, onClearFilter}) => {
    const {t} = useTranslation('map');
    const format = useFormat();
    const styles = useThemedSheet(describeStyles);
    const worded = (freshness) => t(`people.${freshness}`, {number: format.number(counts[freshness])});
    const aged = ['stale', 'hidden'].filter((freshness) => counts[freshness] > 0).map(worded);
    const headline = counts.live + aged.length > 0 || filtered ? worded('live') : t('people.nobody');
    const detail = [...(filtered ? [t('people.filtered')] : []), ...aged].join(' · ');
    const tone = filtered ? 'onFill' : 'text';

    return (
        <View style={[styles.plate, filtered && styles.filtered]}>
            <Tappable label={[t('people.find'), headline, detail].filter(Boolean).join(', ')} onPress={onPress} style={styles.summary}>
                <Icon name="account-search-outline" tone={tone} />
                <View style={styles.texts}>
                    <Text variant="strong" tone={tone}>
                        {headline}
                    </Text>
                    {detail ? (
                        <Text variant="caption" tone={filtered ? 'onFill' : 'secondary'}>
                            {detail}
                        </Text>
                    ) : null}
                </View>
            </Tappable>
            {filtered ? <IconAction icon="filter-remove-outline" tone={tone} label={t('people.clearFilter')} onPress={onClearFilter} /> : null}
        </View>
    );
};

const describeStyles = (palette) => ({
    plate: {flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS, borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.panel},
    filtered: {backgroundColor: palette.fill},
    summary: {minHeight: TOUCH, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 10, paddingRight: 12},
    texts: {flexShrink: 1},
});
