import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {G, Line, Path} from 'react-native-svg';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Text} from '../Text/Text';

const HEIGHT = 190;
const INSET = 4;
const SHORTEST_SPAN_MS = 10 * 60 * 1000;

// Lines differ by more than their colour.
const DASHES = [undefined, [10, 5], [3, 4], [12, 4, 3, 4]];

/** The next 1, 2, 4, 6 or 8 times a power of ten, so that half of it is round too. */
const roundUp = (points) => {
    const power = 10 ** Math.floor(Math.log10(Math.max(points, 2)));

    return power * [1, 2, 4, 6, 8, 10].find((factor) => factor * power >= Math.max(points, 2));
};

/** From a little before the first points to a little after the last, so that both steps show. */
const spanOf = (steps) => {
    const [first, last] = [steps[0], steps.at(-1)].map(({at}) => Date.parse(at));
    const margin = Math.max(last - first, SHORTEST_SPAN_MS) / 12;

    return [first - margin, last + margin];
};

// The rim shows a pale colour by day and a dark one by night.
const FactionLine = ({path, color, index}) => {
    const {palette} = useTheme();
    const line = {d: path, fill: 'none', strokeLinejoin: 'round', strokeDasharray: DASHES[index % DASHES.length]};

    return (
        <G>
            <Path {...line} stroke={palette.outline} strokeWidth={4.5} />
            <Path {...line} stroke={color} strokeWidth={3} />
        </G>
    );
};

/** Each faction's total as a line of steps. `steps` is a result's `scoreOverTime`, and is not empty. */
export const ScoreChart = ({event, factions, steps}) => {
    const {t} = useTranslation('results');
    const {sheet, palette} = useTheme();
    const format = useFormat();
    const [width, setWidth] = useState(0);
    const [from, to] = spanOf(steps);
    const most = roundUp(factions[0].points);
    const levels = [most, most / 2, 0];

    const xOf = (at) => (((Date.parse(at) - from) / (to - from)) * width).toFixed(1);
    const yOf = (points) => (INSET + (1 - points / most) * (HEIGHT - 2 * INSET)).toFixed(1);

    const pathOf = (id) => {
        const rises = steps.filter(({factionId}) => factionId === id).map(({at, points}) => `H${xOf(at)}V${yOf(points)}`);

        return `M0 ${yOf(0)}${rises.join('')}H${width}`;
    };

    const totals = factions.map(({name, points}) => `${name} ${format.number(points)}`).join(', ');

    return (
        <>
            <View accessible role="img" aria-label={t('chart.label', {totals})} style={styles.chart}>
                <View style={styles.levels}>
                    {levels.map((points) => (
                        <Text key={points} variant="caption">
                            {format.number(points)}
                        </Text>
                    ))}
                </View>
                <View style={sheet.grow} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
                    <Svg width="100%" height={HEIGHT}>
                        {levels.map((points) => (
                            <Line key={points} x1={0} x2={width} y1={yOf(points)} y2={yOf(points)} stroke={palette.hairline} />
                        ))}
                        {factions.map(({factionId, color}, index) => (
                            <FactionLine key={factionId} path={pathOf(factionId)} color={color} index={index} />
                        ))}
                    </Svg>
                    <View style={styles.times}>
                        <Text variant="caption">{format.time(from, event)}</Text>
                        <Text variant="caption">{format.time(to, event)}</Text>
                    </View>
                </View>
            </View>
            <View style={[sheet.wrapping, styles.key]}>
                {factions.map(({factionId, name, color}, index) => (
                    <View key={factionId} style={[sheet.inline, styles.shrinks]}>
                        <Svg width={34} height={8}>
                            <FactionLine path="M0 4H34" color={color} index={index} />
                        </Svg>
                        <Text variant="caption" style={styles.shrinks}>
                            {name}
                        </Text>
                    </View>
                ))}
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    chart: {flexDirection: 'row', gap: 8, paddingTop: 6},
    levels: {height: HEIGHT + 12, marginTop: -6, justifyContent: 'space-between', alignItems: 'flex-end'},
    times: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8},
    key: {justifyContent: 'center', columnGap: 16},
    shrinks: {flexShrink: 1},
});
