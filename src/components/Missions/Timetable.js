import {use, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {may} from '../../../rules/access';
import {isMissedOffer} from '../../../rules/timetable';
import {DeskContext} from '../../contexts/DeskContext';
import {useClock} from '../../hooks/useClock';
import {useTheme} from '../../hooks/useTheme';
import {msToNextTime, timetableSections} from '../../utils/timetableRows';
import {Button} from '../Button/Button';
import {useChosenRow} from './useChosenRow';
import {useMissionLinks} from './useMissionLinks';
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

/**
 * For staff: what is late, running and next. A faction's score is also the filter for it. It fills whatever holds it.
 * `onMissing` is called when a mission that it does not list is chosen on the desk.
 */
export const Timetable = ({eventId, onMissing}) => {
    const {t} = useTranslation('timetable');
    const {sheet} = useTheme();
    const links = useMissionLinks(eventId);
    const {event, factionsById, missions} = useEventMissions(eventId);
    const scores = useScores(eventId);
    const delay = useDelay(eventId);
    const {wide, factionId, chooseFaction} = use(DeskContext);
    const [delaying, setDelaying] = useState(false);
    const now = useClock((time) => msToNextTime(missions, time));
    const open = useCallback(({id}) => links.open(id, 'list'), [links]);
    const shown = missions.filter((mission) => !factionId || mission.factionId === factionId);
    const items = timetableSections(shown, now).flatMap((part) => (part.missions.length > 0 ? [part, ...part.missions] : []));
    const {listProps, rowPropsOf} = useChosenRow(items, () => (factionId ? chooseFaction(null) : onMissing()));

    if (!event) {
        return null;
    }

    const nowText = new Date(now).toISOString();
    const paused = whyPaused(event);

    const renderItem = ({item}) =>
        item.section ? (
            <Heading text={`${t(`view.${item.section}`)} · ${item.missions.length}`} />
        ) : (
            <TimetableRow
                mission={item}
                faction={factionsById.get(item.factionId)}
                event={event}
                missed={isMissedOffer(item, nowText)}
                onPress={open}
                {...rowPropsOf(item)}
            />
        );

    const header = (
        <View style={styles.header}>
            {!wide && <Scoreboard scores={scores} factionsById={factionsById} chosenId={factionId} onChoose={chooseFaction} />}
            {paused && <Notice icon="pause-circle-outline" text={t(`view.paused.${paused}`)} style={styles.notice} />}
            {delay.waits && <Notice tone="warning" icon="cloud-upload-outline" text={t('delay.waiting')} style={styles.notice} />}
        </View>
    );

    return (
        <View style={sheet.page}>
            <FlatList
                {...listProps}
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
