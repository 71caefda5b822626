import {useState} from 'react';
import {FlatList} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useCsvDownload} from '../../hooks/useDownload';
import {useTheme} from '../../hooks/useTheme';
import {selectEvent, selectFactions, selectMissions} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {EmptyState} from '../EmptyState/EmptyState';
import {IconAction} from '../IconAction/IconAction';
import {LoadState} from '../LoadState/LoadState';
import {groupDelays} from '../Log/groupDelays';
import {LogFilters} from '../Log/LogFilters';
import {LogRow} from '../Log/LogRow';
import {useEntryWords} from '../Log/useEntryWords';
import {useLog} from '../Log/useLog';
import {Notice} from '../Notice/Notice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';

export const LogScreen = ({navigation, route}) => {
    const {eventId} = route.params;
    const {t} = useTranslation('log');
    const {sheet} = useTheme();
    const event = useSelector((state) => selectEvent(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const missions = useSelector((state) => selectMissions(state, eventId));
    const [filters, setFilters] = useState({});
    const {entries, hasOlder, load, refresh, readOlder} = useLog(eventId, filters);
    const wordsOf = useEntryWords(event);
    const csv = useCsvDownload();

    const saveCsv = () => csv.save({url: `/events/${eventId}/log.csv`, params: filters}, `${event.name} - ${t('title')}`);
    const openMission = (missionId) => navigation.navigate('MissionDetail', {eventId, missionId});

    const renderEntry = ({item}) => (
        <LogRow entry={item} words={wordsOf(item)} faction={factions.find(({id}) => id === item.factionId)} event={event} onOpen={openMission} />
    );

    const header = (
        <>
            <LogFilters factions={factions} missions={missions} filters={filters} onChange={setFilters} />
            {entries && load.problem && (
                <Section>
                    <Notice tone="warning" title={t('outdated')} text={load.problem.message} action={{label: t('common:retry'), onPress: refresh}} />
                </Section>
            )}
        </>
    );

    const empty = (
        <LoadState load={load} ready={Boolean(entries)} onRetry={refresh}>
            {Object.values(filters).some(Boolean) ? (
                <EmptyState icon="filter-outline" text={t('noMatch')} action={{label: t('showAll'), onPress: () => setFilters({})}} />
            ) : (
                <EmptyState icon="history" text={t('empty')} detail={t('emptyDetail')} />
            )}
        </LoadState>
    );

    const footer = hasOlder ? (
        <Section>
            <Button variant="quiet" label={t('older')} onPress={readOlder} />
        </Section>
    ) : null;

    return (
        <Screen
            title={t('title')}
            subtitle={event.name}
            eventId={eventId}
            scroll={false}
            action={<IconAction icon="tray-arrow-down" label={t('results:saveCsv')} disabled={csv.busy} onPress={saveCsv} />}
        >
            <FlatList
                data={groupDelays(entries ?? [])}
                contentContainerStyle={sheet.column}
                ListHeaderComponent={header}
                ListEmptyComponent={empty}
                ListFooterComponent={footer}
                renderItem={renderEntry}
            />
        </Screen>
    );
};
