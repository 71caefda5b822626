import {use, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {isStaff, may} from '../../../rules/access';
import {batchActionsOf, isUnderWay, statusSince} from '../../../rules/missionList';
import {DeskContext} from '../../contexts/DeskContext';
import {useChosenRow} from './useChosenRow';
import {useMissionLinks} from './useMissionLinks';
import {useEventMissions} from './useEventMissions';
import {useFormat} from '../../hooks/useFormat';
import {useMissionBatch} from './useMissionBatch';
import {useMissionFilters} from './useMissionFilters';
import {useMissionMarks} from './useMissionMarks';
import {useScores} from './useScores';
import {useNow} from '../../hooks/useNow';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useTheme} from '../../hooks/useTheme';
import {COLUMN_WIDTH} from '../../Styles';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';
import {EmptyState} from '../EmptyState/EmptyState';
import {Footer} from '../Footer/Footer';
import {Heading} from '../Heading/Heading';
import {IconAction} from '../IconAction/IconAction';
import {MissionBatchBar} from './MissionBatchBar';
import {MissionRow} from './MissionRow';
import {PlayAgain} from './PlayAgain';
import {Row} from '../Row/Row';
import {Scoreboard} from './Scoreboard';
import {SearchField} from '../SearchField/SearchField';
import {StatusFilter} from './StatusFilter';

const MINUTE_MS = 60000;

// Fewer missions than this fit on a screen or two, where a search box is only in the way.
const SEARCH_FROM = 6;

const SELECT_ICON = 'checkbox-multiple-marked-outline';

const keyOf = (item) => item.id ?? item.group;

// An icon, with its words where there is room.
const Tool = (props) => (useTextRoom().room >= COLUMN_WIDTH ? <Button variant="quiet" {...props} /> : <IconAction raised {...props} />);

const LoadedList = ({event, factionsById, missions, reload}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();
    const navigation = useNavigation();
    const format = useFormat();
    const now = useNow();
    const scores = useScores(event.id);
    const {filters, matching, shown, items, change, clear} = useMissionFilters(missions, event, factionsById);
    const {wide, chooseFaction} = use(DeskContext);
    const {listProps, rowPropsOf} = useChosenRow(items, clear);
    const links = useMissionLinks(event.id);
    const batch = useMissionBatch(shown, event);
    const marksOf = useMissionMarks(event);
    const [refreshing, setRefreshing] = useState(false);

    const eventId = event.id;
    const manages = may(event.membership, 'manageMissions');
    const isSelectable = (mission) => batchActionsOf(mission, event).length > 0;
    const open = useCallback(({id}) => links.open(id, 'list'), [links]);
    const openSheets = () => navigation.navigate('MissionImport', {eventId});

    const refresh = async () => {
        setRefreshing(true);
        await reload();
        setRefreshing(false);
    };

    const ageOf = (mission) => {
        const ms = now - Date.parse(statusSince(mission));

        return ms >= MINUTE_MS ? format.duration(ms) : t('list.justNow');
    };

    const dueOf = (mission) => {
        const counts = mission.dueAt && isUnderWay(mission) && event.state !== 'ended';

        return counts ? t(Date.parse(mission.dueAt) <= now ? 'timetable:due.passed' : 'timetable:due.at', {time: format.time(mission.dueAt)}) : null;
    };

    const renderItem = ({item}) => {
        if (item.group) {
            return (
                <View style={styles.heading}>
                    <Heading text={`${t(`group.${item.group}`)} · ${item.count}`} />
                </View>
            );
        }

        const selectable = isSelectable(item);

        return (
            <MissionRow
                mission={item}
                faction={factionsById.get(item.factionId)}
                age={ageOf(item)}
                due={dueOf(item)}
                marksOf={marksOf}
                selected={selectable ? batch.ids?.has(item.id) : undefined}
                disabled={Boolean(batch.ids) && !selectable}
                onPress={batch.ids ? batch.toggle : open}
                onLongPress={selectable ? batch.toggle : undefined}
                {...rowPropsOf(item)}
            />
        );
    };

    const header = (
        <View style={styles.header}>
            {!wide && <Scoreboard scores={scores} factionsById={factionsById} chosenId={filters.factionId} onChoose={chooseFaction} />}
            <PlayAgain eventId={eventId} />
            {(missions.length >= SEARCH_FROM || filters.query !== '') && (
                <SearchField label={t('list.search')} value={filters.query} onChange={(query) => change({query})} style={styles.search} />
            )}
            {missions.length > 0 && <StatusFilter missions={matching} value={filters.status} onChange={(status) => change({status})} />}
        </View>
    );

    const empty =
        missions.length > 0 ? (
            <EmptyState icon="filter-off-outline" text={t('list.noMatch')} action={{label: t('list.clearFilters'), onPress: clear}} />
        ) : (
            <EmptyState
                icon="flag-outline"
                text={t('list.empty')}
                detail={t(manages ? 'list.emptyForGameMaster' : isStaff(event.membership) ? 'list.emptyForHelper' : 'list.emptyForGeneral')}
                action={manages && event.state !== 'ended' ? {label: t('list.import'), icon: 'file-table-outline', onPress: openSheets} : undefined}
            />
        );

    const tools = manages ? (
        <View style={sheet.inline}>
            <Tool icon="file-table-outline" label={t('sheet.title')} onPress={openSheets} />
            <Tool icon={SELECT_ICON} label={t('batch.start')} disabled={missions.length === 0} onPress={batch.start} />
            <Button
                grow
                icon="plus"
                label={t('list.new')}
                disabled={event.state === 'ended'}
                onPress={() => navigation.navigate('MissionForm', {eventId, factionId: filters.factionId})}
            />
        </View>
    ) : (
        shown.filter(isSelectable).length > 1 && <Button variant="quiet" icon={SELECT_ICON} label={t('batch.start')} onPress={batch.start} />
    );

    const footer = batch.ids ? <MissionBatchBar batch={batch} factionsById={factionsById} hint={t(manages ? 'batch.hint' : 'batch.hintForGeneral')} /> : tools;

    return (
        <View style={sheet.page}>
            <FlatList
                {...listProps}
                data={items}
                keyExtractor={keyOf}
                renderItem={renderItem}
                ListHeaderComponent={header}
                ListEmptyComponent={empty}
                contentContainerStyle={sheet.column}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                windowSize={7}
                refreshing={refreshing}
                onRefresh={refresh}
            />
            {footer && <Footer>{footer}</Footer>}
            <Dialog flush visible={batch.refusals.length > 0} title={t('batch.refused', {count: batch.refusals.length})} onClose={batch.dismissRefusals}>
                {batch.refusals.map(({mission, problem}) => (
                    <Row key={mission.id} icon="alert-circle-outline" title={`${mission.number} ${mission.title}`} detail={problem.message} />
                ))}
            </Dialog>
        </View>
    );
};

/** An event's missions with their scores, filters and actions. It fills whatever holds it. */
export const MissionList = ({eventId}) => {
    const data = useEventMissions(eventId);

    return data.event ? <LoadedList {...data} /> : null;
};

const styles = StyleSheet.create({
    header: {gap: 8, paddingVertical: 10},
    search: {marginHorizontal: 12},
    heading: {marginBottom: 8},
});
