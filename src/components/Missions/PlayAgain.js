import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../Button/Button';
import {useLastGame, useRounds} from './useRounds';

/** Lets a game master repeat the last game. It shows only between games, when nothing else is planned. */
export const PlayAgain = ({eventId}) => {
    const {t} = useTranslation('timetable');
    const {playAgain} = useRounds(eventId);
    const mission = useLastGame(eventId);

    return mission && <Button variant="quiet" icon="replay" label={t('playAgain.last', mission)} onPress={() => playAgain(mission)} style={styles.button} />;
};

const styles = StyleSheet.create({
    button: {marginHorizontal: 12},
});
