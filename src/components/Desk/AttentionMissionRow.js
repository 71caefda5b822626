import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {statusSince} from '../../../rules/missionList';
import {useFormat} from '../../hooks/useFormat';
import {FactionTag} from '../FactionTag/FactionTag';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {useFailureNote} from '../Verification/useFailureNote';
import {failedCheckpointsOf} from './missionsToAttend';

/** A mission, and why it is listed under this `kind`. */
export const AttentionMissionRow = ({kind, mission, faction, now, onPress}) => {
    const {t} = useTranslation('desk');
    const format = useFormat();
    const noteOf = useFailureNote();
    const title = `${mission.number} ${mission.title}`;
    const since = (time) => ({duration: format.duration(now - Date.parse(time))});

    const describeFailure = ({objectiveId, lastFailure}) =>
        [mission.objectives.find(({id}) => id === objectiveId)?.label, noteOf(lastFailure)].filter(Boolean).join(': ');

    const describeOffer = () => (mission.status === 'offered' ? t('why.offered', since(statusSince(mission))) : t('why.changed'));

    const why = {
        declined: () => t('missions:quoted', {text: mission.declineReason}),
        failed: () => failedCheckpointsOf(mission).map(describeFailure).join(' · '),
        overdue: () => t(mission.status === 'planned' ? 'why.neverOffered' : 'why.due', since(mission.dueAt)),
        unread: describeOffer,
        unanswered: describeOffer,
    }[kind]();

    return (
        <Row title={title} label={[title, faction?.name, why].filter(Boolean).join(', ')} onPress={onPress}>
            <View style={styles.facts}>
                {faction && <FactionTag faction={faction} />}
                <Text variant="caption" numberOfLines={3} style={styles.why}>
                    {why}
                </Text>
            </View>
        </Row>
    );
};

const styles = StyleSheet.create({
    facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2, paddingTop: 2},
    why: {flexShrink: 1},
});
