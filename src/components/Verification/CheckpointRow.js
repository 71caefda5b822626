import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFailureNote} from './useFailureNote';
import {useFormat} from '../../hooks/useFormat';
import {FactionTag} from '../FactionTag/FactionTag';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

/** An open checkpoint in the Verification list. `awayM` is undefined without a fix. The rest goes to Row. */
export const CheckpointRow = ({checkpoint: {mission, objective, lastFailure, awayM}, faction, ...row}) => {
    const {t} = useTranslation('verification');
    const format = useFormat();
    const noteOf = useFailureNote();
    const title = `${mission.number} ${mission.title}`;
    const failure = lastFailure && [t('failedBefore'), noteOf(lastFailure)].filter(Boolean).join(': ');
    const distance = awayM === undefined ? null : format.distance(awayM);

    return (
        <Row
            title={title}
            label={[title, faction?.name, objective.label, failure, distance].filter(Boolean).join(', ')}
            right={distance && <Text variant="title">{distance}</Text>}
            {...row}
        >
            <View style={styles.place}>
                {faction && <FactionTag faction={faction} />}
                <Text variant="caption" style={styles.label}>
                    {objective.label}
                </Text>
            </View>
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
