import {useCallback, useState} from 'react';
import {Linking} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFocusEffect} from '@react-navigation/native';
import {may, reach} from '../../../rules/access';
import {useEventActions} from '../Events/useEventActions';
import {usePlayerPage} from '../../hooks/usePlayerPage';
import {selectOpenCheckpoints} from '../../reducers/checks';
import {openEvent} from '../../reducers/events';
import {selectEvent, selectFactions, selectLoad, selectMissions, selectUser} from '../../reducers/selectors';
import {describeRole} from '../../utils/people';
import {Confirm} from '../Confirm/Confirm';
import {Desk} from '../Desk/Desk';
import {MissionPanel} from '../Desk/MissionPanel';
import {EmptyState} from '../EmptyState/EmptyState';
import {EventGone} from '../EventAccess/EventAccess';
import {EventMenu} from '../Events/EventMenu';
import {WaitingPlayers} from '../Events/WaitingPlayers';
import {IconAction} from '../IconAction/IconAction';
import {LoadState} from '../LoadState/LoadState';
import {NextStep} from '../Events/NextStep';
import {ResultsBar} from '../Events/ResultsBar';
import {RoleChange} from '../Events/RoleChange';
import {Screen} from '../Screen/Screen';
import {SharingToggle} from '../Location/SharingToggle';
import {MapScreen} from './MapScreen';
import {FramedMission} from './MissionDetailScreen';
import {MissionsScreen} from './MissionsScreen';
import {VerificationScreen} from './VerificationScreen';

export const EventHomeScreen = ({navigation, route}) => {
    const {eventId, tab: chosenTab} = route.params;
    const {t} = useTranslation('events');
    const dispatch = useDispatch();
    const playerPage = usePlayerPage();
    const userId = useSelector((state) => selectUser(state)?.id);
    const event = useSelector((state) => selectEvent(state, eventId));
    const load = useSelector((state) => selectLoad(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const offers = useSelector(
        (state) => selectMissions(state, eventId).filter(({status, calledOff, waiting}) => status === 'offered' && !calledOff && !waiting).length,
    );
    const openChecks = useSelector((state) => selectOpenCheckpoints(state, eventId).filter(({early}) => !early).length);
    const {choose, question} = useEventActions(event);
    const [menuOpen, setMenuOpen] = useState(false);

    const open = useCallback(() => {
        dispatch(openEvent(eventId));
    }, [dispatch, eventId]);

    useFocusEffect(open);

    if (!event) {
        return (
            <Screen title={t('home.title')}>
                <LoadState load={load} ready={load.problem?.status === 404 || (!load.loading && !load.problem)} onRetry={open}>
                    <EventGone />
                </LoadState>
            </Screen>
        );
    }

    const {membership} = event;
    const playsOnly = reach(membership, 'missions') === 'none';

    const tabs = [
        {key: 'map', title: t('home.map'), render: (active) => <MapScreen eventId={eventId} active={active} />},
        {
            key: 'missions',
            title: t('home.missions'),
            count: may(membership, 'answerMissions') && event.state !== 'ended' ? offers : 0,
            render: (active) => <MissionsScreen eventId={eventId} active={active} />,
        },
        may(membership, 'check') && {
            key: 'checks',
            title: t('home.verification'),
            count: openChecks,
            render: (active) => <VerificationScreen eventId={eventId} active={active} />,
        },
    ].filter(Boolean);

    const chooseFromMenu = (key) => {
        setMenuOpen(false);
        choose(key);
    };

    return (
        <Screen
            title={event.name}
            subtitle={`${describeRole(t, membership, factions)} · ${t(`common:eventState.${event.state}`)}`}
            eventId={eventId}
            scroll={false}
            action={
                <>
                    {!playsOnly && <SharingToggle eventId={eventId} />}
                    <IconAction icon="dots-vertical" label={t('menu.title')} onPress={() => setMenuOpen(true)} />
                </>
            }
        >
            <RoleChange key={eventId} membership={membership} factions={factions} />
            {may(membership, 'manageEvent') && <NextStep event={event} hasFactions={factions.length > 0 || !load.fetchedAt} onChoose={choose} />}
            {may(membership, 'managePlayers') && membership.id && event.state !== 'ended' && (
                <WaitingPlayers key={`${membership.role} ${membership.factionId}`} eventId={eventId} onReview={() => choose('team')} />
            )}
            <ResultsBar event={event} />
            {playsOnly ? (
                <EmptyState
                    icon="qrcode-scan"
                    text={t('home.player')}
                    detail={playerPage}
                    action={{label: t('home.openPlayerPage'), onPress: () => Linking.openURL(playerPage)}}
                />
            ) : (
                <Desk
                    key={`desk ${eventId}`}
                    eventId={eventId}
                    tabs={tabs}
                    chosenKey={chosenTab}
                    onChoose={(tab) => navigation.setParams({tab})}
                    renderMission={(missionId) => <FramedMission eventId={eventId} missionId={missionId} Frame={MissionPanel} />}
                />
            )}
            {menuOpen && <EventMenu event={event} isOwner={event.ownerId === userId} onChoose={chooseFromMenu} onClose={() => setMenuOpen(false)} />}
            {question && <Confirm {...question} />}
        </Screen>
    );
};
