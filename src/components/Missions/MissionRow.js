import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useFormat} from '../../hooks/useFormat';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useTheme} from '../../hooks/useTheme';
import {Card} from '../Card/Card';
import {Countdown} from '../Countdown/Countdown';
import {FactionTag} from '../FactionTag/FactionTag';
import {Icon} from '../Icon/Icon';
import {Mark} from '../Mark/Mark';
import {StatusChip} from './StatusChip';
import {Text} from '../Text/Text';

const ROOM_PER_LETTER = 9;

// The store makes a new object for every waiting mission whenever one of them is sent, as it is 150 times in a large batch.
const flatten = ({mission: {waiting, ...mission}, ...props}) => ({...mission, ...waiting, ...props});

const looksTheSame = (before, after) => shallowEqual(flatten(before), flatten(after));

/**
 * `selected` is undefined unless missions are being selected and this one can be. It is `chosen` while it is open on the desk.
 * `due` is the spoken form of its countdown, if it has one.
 */
export const MissionRow = memo(({ref, mission, faction, age, due, marksOf, chosen, selected, disabled, onPress, onLongPress}) => {
    const {t} = useTranslation('missions');
    const {sheet, palette} = useTheme();
    const format = useFormat();
    const {cramped, room} = useTextRoom();
    // The points give way to a title that needs the whole width.
    const stacked = cramped || mission.title.length * ROOM_PER_LETTER > room;
    const marks = marksOf(mission);
    const selecting = selected !== undefined;
    const points = `${format.number(mission.points)} ${t('pointsShort')}`;
    const spoken = [
        `${mission.number} ${mission.title}`,
        points,
        t(`common:status.${mission.status}`),
        faction?.name,
        age,
        ...marks.map(({label}) => label),
        due,
    ];

    return (
        <Card
            ref={ref}
            aria-current={chosen}
            label={spoken.filter(Boolean).join(', ')}
            stripe={faction?.color}
            onPress={() => onPress(mission)}
            onLongPress={onLongPress && (() => onLongPress(mission))}
            disabled={disabled}
            style={[styles.card, selected && {borderColor: palette.text}, chosen && sheet.chosen]}
            {...(selecting && {role: 'checkbox', 'aria-checked': selected})}
        >
            {selecting && <Icon name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} tone={selected ? 'accent' : 'outline'} />}
            <View style={styles.lines}>
                <View style={!stacked && styles.head}>
                    <View style={[styles.head, !stacked && sheet.grow]}>
                        <Text variant="strong" tone="accent" style={styles.figure}>
                            {mission.number}
                        </Text>
                        <Text variant="strong" numberOfLines={4} style={[sheet.grow, mission.calledOff && styles.struck]}>
                            {mission.title}
                        </Text>
                    </View>
                    <Text variant="strong" style={styles.figure}>
                        {format.number(mission.points)}
                        <Text variant="caption">{` ${t('pointsShort')}`}</Text>
                    </Text>
                </View>
                <View style={styles.facts}>
                    <StatusChip status={mission.status} />
                    {faction && <FactionTag faction={faction} />}
                    <Text variant="caption" style={styles.age}>
                        {age}
                    </Text>
                </View>
                {(marks.length > 0 || due) && (
                    <View style={styles.marks}>
                        {marks.map((mark) => (
                            <Mark key={mark.icon} {...mark} />
                        ))}
                        {due && <Countdown time={mission.dueAt} />}
                    </View>
                )}
            </View>
        </Card>
    );
}, looksTheSame);

const styles = StyleSheet.create({
    card: {flexDirection: 'row', alignItems: 'center', gap: 10, marginHorizontal: 12, marginBottom: 8, paddingVertical: 10},
    lines: {flex: 1, gap: 6},
    head: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
    facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4},
    figure: {fontVariant: ['tabular-nums']},
    struck: {textDecorationLine: 'line-through'},
    age: {marginLeft: 'auto', flexShrink: 0},
    marks: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2},
});
