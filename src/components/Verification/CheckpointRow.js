import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFailureNote} from './useFailureNote';
import {useFormat} from '../../hooks/useFormat';
import {Badge} from '../Badge/Badge';
import {FactionTag} from '../FactionTag/FactionTag';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

/** A row of selectOpenCheckpoints. `awayM` is undefined without a fix. The rest goes to Row. */
export const CheckpointRow = ({checkpoint: {mission, objective, sides, awayM}, factions, ...row}) => {
    const {t} = useTranslation('verification');
    const format = useFormat();
    const noteOf = useFailureNote();
    const contested = sides.length > 1;
    const faction = factions.find(({id}) => id === mission.factionId);
    const numbers = sides.map((side) => side.mission.number).sort((one, other) => one - other);
    const title = `${numbers.join('/')} ${mission.title}`;
    const whose = contested ? t('timetable:contested') : faction?.name;
    const lastFailure = sides.find((side) => side.lastFailure)?.lastFailure;
    const failure = lastFailure && [t('failedBefore'), noteOf(lastFailure)].filter(Boolean).join(': ');
    const notStarted = sides.every(({early}) => early) && t('early.row');
    const distance = awayM === undefined ? null : format.distance(awayM);

    return (
        <Row
            title={title}
            label={[title, whose, objective.label, notStarted, failure, distance].filter(Boolean).join(', ')}
            right={distance && <Text variant="title">{distance}</Text>}
            {...row}
        >
            <View style={styles.place}>
                {contested ? <Badge icon="sword-cross" tone="accent" label={whose} /> : faction && <FactionTag faction={faction} />}
                <Text variant="caption" style={styles.label}>
                    {objective.label}
                </Text>
            </View>
            {notStarted && <Text variant="caption">{notStarted}</Text>}
            {failure && (
                <Text variant="caption" tone="warning" numberOfLines={1}>
                    {failure}
                </Text>
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    place: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingVertical: 2},
    label: {flexShrink: 1},
});
