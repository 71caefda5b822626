import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAP_PALETTES} from '../../../rules/map/palette';
import {useEventMap} from '../../hooks/useEventMap';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useTheme} from '../../hooks/useTheme';
import {Heading} from '../Heading/Heading';
import {MapSymbol} from './MapSymbol';
import {Text} from '../Text/Text';
import {legendEntries} from '../../utils/legendEntries';

const TWO_COLUMNS_FROM = 360;

export const MapLegend = ({eventId, sides}) => {
    const {t} = useTranslation('map');
    const {name, sheet} = useTheme();
    const {features} = useEventMap(eventId);
    const width = useTextRoom().room < TWO_COLUMNS_FROM ? '100%' : '50%';

    return Object.entries(legendEntries({t, palette: MAP_PALETTES[name], sides, features})).map(([section, entries]) => (
        <View key={section}>
            <Heading text={t(`legend.${section}`)} />
            <View style={styles.entries}>
                {entries.map(([label, parts], index) => (
                    <View key={index} style={[sheet.inline, styles.entry, {width}]}>
                        <MapSymbol parts={parts} width={46} />
                        <Text style={sheet.grow}>{label}</Text>
                    </View>
                ))}
            </View>
        </View>
    ));
};

const styles = StyleSheet.create({
    entries: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 8, paddingLeft: 12},
    entry: {paddingVertical: 2, paddingRight: 6},
});
