import {FlatList} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {useCsvDownload} from '../../hooks/useDownload';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Heading} from '../Heading/Heading';
import {IconAction} from '../IconAction/IconAction';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';
import {OutcomeRow} from './OutcomeRow';
import {ScoreChart} from './ScoreChart';
import {Standings} from './Standings';
import {useResults} from './useResults';

const PublishButton = ({event: {resultsPublished, waiting}, onChange}) => {
    const {t} = useTranslation('results');

    return (
        <Button
            variant={resultsPublished ? 'quiet' : 'primary'}
            icon={resultsPublished ? 'eye-off-outline' : 'bullhorn-outline'}
            label={waiting ? t('common:waiting') : t(resultsPublished ? 'withdraw' : 'publish')}
            disabled={Boolean(waiting)}
            onPress={() => onChange(!resultsPublished)}
        />
    );
};

const audienceKey = ({state, resultsPublished, waiting}) => {
    if (waiting) {
        return 'common:waiting';
    }
    if (state !== 'ended') {
        return 'audience.beforeEnd';
    }

    return resultsPublished ? 'audience.published' : 'audience.staff';
};

export const StaffResults = ({event}) => {
    const {t} = useTranslation('results');
    const {sheet} = useTheme();
    const navigation = useNavigation();
    const {id: eventId, membership} = event;
    const {results, load, reload, setPublished} = useResults(eventId);
    const {factions, scoreOverTime, missions} = results;
    const csv = useCsvDownload();
    const hasEnded = event.state === 'ended';
    const factionsById = new Map(factions.map((faction) => [faction.factionId, faction]));
    const unchecked = missions.filter(({status, calledOff}) => status === 'inVerification' && !calledOff).length;

    const openMission = (missionId) => navigation.navigate('MissionDetail', {eventId, missionId});

    const saveCsv = () => csv.save({url: `/events/${eventId}/missions/results.csv`}, `${event.name} - ${t('title')}`);

    const summary = (
        <>
            <Standings factions={factions} hasEnded={hasEnded} />
            <Section>
                <Text tone="secondary">{t(audienceKey(event))}</Text>
                {hasEnded && unchecked > 0 && <Notice tone="warning" text={t('unchecked', {count: unchecked})} />}
            </Section>
            {scoreOverTime.length > 0 && (
                <Section title={t('chart.title')}>
                    <ScoreChart event={event} factions={factions} steps={scoreOverTime} />
                </Section>
            )}
            {missions.length > 0 && <Heading text={t('missions')} />}
        </>
    );

    return (
        <Screen
            title={t('title')}
            subtitle={event.name}
            eventId={eventId}
            scroll={false}
            action={may(membership, 'manageMissions') && <IconAction icon="tray-arrow-down" label={t('saveCsv')} disabled={csv.busy} onPress={saveCsv} />}
            footer={hasEnded && may(membership, 'manageEvent') && <PublishButton event={event} onChange={setPublished} />}
        >
            <LoadState load={load} onRetry={reload}>
                <FlatList
                    data={missions.filter(({factionId}) => factionsById.has(factionId))}
                    keyExtractor={({missionId}) => missionId}
                    contentContainerStyle={sheet.column}
                    ListHeaderComponent={summary}
                    renderItem={({item}) => <OutcomeRow outcome={item} faction={factionsById.get(item.factionId)} event={event} onOpen={openMission} />}
                />
            </LoadState>
        </Screen>
    );
};
