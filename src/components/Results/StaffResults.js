import {useCallback} from 'react';
import {FlatList} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {useCsvDownload} from '../../hooks/useDownload';
import {useTheme} from '../../hooks/useTheme';
import {useWrite} from '../../hooks/useWrite';
import {openEvent} from '../../reducers/events';
import {selectLoad} from '../../reducers/selectors';
import {updateEvent} from '../../reducers/writes';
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

const PublishButton = ({event}) => {
    const {t} = useTranslation('results');
    const write = useWrite();
    const {id: eventId, resultsPublished, waiting} = event;

    return (
        <Button
            variant={resultsPublished ? 'quiet' : 'primary'}
            icon={resultsPublished ? 'eye-off-outline' : 'bullhorn-outline'}
            label={waiting ? t('common:waiting') : t(resultsPublished ? 'withdraw' : 'publish')}
            disabled={Boolean(waiting)}
            onPress={() => write(updateEvent({eventId, resultsPublished: !resultsPublished}))}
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
    const dispatch = useDispatch();
    const {id: eventId, membership} = event;
    const load = useSelector((state) => selectLoad(state, eventId));
    const {factions, scoreOverTime, missions} = useResults(eventId);
    const csv = useCsvDownload();
    const hasEnded = event.state === 'ended';
    const factionsById = new Map(factions.map((faction) => [faction.factionId, faction]));
    const unchecked = missions.filter(({status, calledOff}) => status === 'inVerification' && !calledOff).length;

    const openMission = useCallback((missionId) => navigation.navigate('MissionDetail', {eventId, missionId}), [navigation, eventId]);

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
            footer={hasEnded && may(membership, 'manageEvent') && <PublishButton event={event} />}
        >
            <LoadState load={load} onRetry={() => dispatch(openEvent(eventId))}>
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
