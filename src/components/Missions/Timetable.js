import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {isMissedOffer} from '../../../rules/timetable';
import {useClock} from '../../hooks/useClock';
import {useTheme} from '../../hooks/useTheme';
import {msToNextTime, timetableSections} from '../../utils/timetableRows';
import {Button} from '../Button/Button';
import {EmptyState} from '../EmptyState/EmptyState';
import {Footer} from '../Footer/Footer';
import {Heading} from '../Heading/Heading';
import {Notice} from '../Notice/Notice';
import {DelayDialog} from './DelayDialog';
import {Scoreboard} from './Scoreboard';
import {TimetableRow} from './TimetableRow';
import {useDelay} from './useDelay';
import {useEventMissions} from './useEventMissions';
import {useScores} from './useScores';

const keyOf = (item) => item.id ?? item.section;

const whyPaused = ({state, ceaseFire}) => (state === 'active' ? ceaseFire && 'ceaseFire' : state);

/** For staff: what is late, running and next. A faction's score is also the filter for it. It fills whatever holds it. */
export const Timetable = ({eventId}) => {
    const {t} = useTranslation('timetable');
    const {sheet} = useTheme();
    const navigation = useNavigation();
    const {event, factionsById, missions} = useEventMissions(eventId);
    const scores = useScores(eventId);
    const delay = useDelay(eventId);
    const [factionId, setFactionId] = useState(null);
    const [delaying, setDelaying] = useState(false);
    const now = useClock((time) => msToNextTime(missions, time));
    const open = useCallback(({id}) => navigation.navigate('MissionDetail', {eventId, missionId: id}), [navigation, eventId]);

    if (!event) {
        return null;
    }

    const nowText = new Date(now).toISOString();
    const paused = whyPaused(event);
    const shown = missions.filter((mission) => !factionId || mission.factionId === factionId);
    const items = timetableSections(shown, now).flatMap((part) => (part.missions.length > 0 ? [part, ...part.missions] : []));

    const renderItem = ({item}) =>
        item.section ? (
            <Heading text={`${t(`view.${item.section}`)} · ${item.missions.length}`} />
        ) : (
            <TimetableRow mission={item} faction={factionsById.get(item.factionId)} event={event} missed={isMissedOffer(item, nowText)} onPress={open} />
        );

    const header = (
        <View style={styles.header}>
            <Scoreboard scores={scores} factionsById={factionsById} chosenId={factionId} onChoose={setFactionId} />
            {paused && <Notice icon="pause-circle-outline" text={t(`view.paused.${paused}`)} style={styles.notice} />}
            {delay.waits && <Notice tone="warning" icon="cloud-upload-outline" text={t('delay.waiting')} style={styles.notice} />}
        </View>
    );

    return (
        <View style={sheet.page}>
            <FlatList
                data={items}
                keyExtractor={keyOf}
                renderItem={renderItem}
                ListHeaderComponent={header}
                ListEmptyComponent={<EmptyState icon="timetable" text={t('view.empty')} detail={t('view.emptyDetail')} />}
                contentContainerStyle={sheet.column}
                windowSize={7}
            />
            {may(event.membership, 'manageMissions') && event.state !== 'ended' && (
                <Footer>
                    <Button icon="clock-plus-outline" label={t('delay.title')} onPress={() => setDelaying(true)} />
                </Footer>
            )}
            {delaying && <DelayDialog onSend={delay.send} onClose={() => setDelaying(false)} />}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {gap: 8, paddingVertical: 10},
    notice: {marginHorizontal: 12},
});
