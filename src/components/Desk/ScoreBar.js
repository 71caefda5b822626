import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DeskContext} from '../../contexts/DeskContext';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {Scoreboard} from '../Missions/Scoreboard';
import {useEventMissions} from '../Missions/useEventMissions';
import {useScores} from '../Missions/useScores';

/** The score, above the desk's map. As on a phone, a faction's tile filters the missions. */
export const ScoreBar = ({eventId}) => {
    const {t} = useTranslation('desk');
    const styles = useThemedSheet(describeStyles);
    const {factionId, chooseFaction} = use(DeskContext);
    const {factionsById} = useEventMissions(eventId);
    const scores = useScores(eventId);

    return scores.length > 0 ? (
        <View role="group" aria-label={t('score')} style={styles.bar}>
            <Scoreboard scores={scores} factionsById={factionsById} chosenId={factionId} onChoose={chooseFaction} />
        </View>
    ) : null;
};

const describeStyles = (palette) => ({
    bar: {paddingVertical: 8, borderBottomWidth: 0.5, borderColor: palette.outline},
});
