import {use, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {isStaff, may, sees} from '../../../rules/access';
import {ORGANISERS} from '../../utils/people';
import {DeskContext} from '../../contexts/DeskContext';
import {useEventMap} from '../../hooks/useEventMap';
import {useMapLayers} from '../../hooks/useMapLayers';
import {useMembership} from '../../hooks/useMembership';
import {selectMissions} from '../../reducers/selectors';
import {useMissionLinks} from '../Missions/useMissionLinks';
import {OutOfBoundsCount} from '../Help/OutOfBoundsCount';
import {hasBounds} from '../Help/useOutOfBounds';
import {useHelpMarks} from '../Help/useHelpCalls';
import {LiveMap} from '../Map/LiveMap';

const objectivesOf = ({id: missionId, number, title, status, calledOff, factionId, objectives}, factionColors, chosen) =>
    objectives.map((objective) => ({
        ...objective,
        missionId,
        number,
        title,
        status: calledOff ? 'calledOff' : status,
        color: factionColors[factionId],
        ...(chosen && {chosen}),
    }));

const isPlanned = ({status}) => status === 'planned';

export const MapScreen = ({eventId, active, startAt}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const focused = useIsFocused();
    const membership = useMembership(eventId);
    const missions = useSelector((state) => selectMissions(state, eventId));
    const helpMarks = useHelpMarks(eventId);
    const {features, factions, factionColors, orgaColor} = useEventMap(eventId);
    const [layers, showLayer] = useMapLayers(membership?.id);
    const desk = use(DeskContext);
    const links = useMissionLinks(eventId);
    const chosenId = desk?.chosenId;

    const objectives = useMemo(() => {
        const shown = missions.filter((mission) => layers.planned || !isPlanned(mission) || mission.id === chosenId);

        return shown.flatMap((mission) => objectivesOf(mission, factionColors, mission.id === chosenId));
    }, [missions, layers.planned, factionColors, chosenId]);

    if (!membership) {
        return null;
    }

    const sides = [
        ...factions.filter(({id}) => sees(membership, 'positions', id)),
        ...(sees(membership, 'positions') ? [{id: ORGANISERS, name: t('organisers'), color: orgaColor}] : []),
    ];

    // The desk lists them beside the map.
    const watchesBounds = active && !desk?.wide && !startAt && isStaff(membership) && hasBounds(features);

    return (
        <LiveMap
            ref={desk?.mapRef}
            eventId={eventId}
            onScreen={active && focused}
            startAt={startAt}
            objectives={objectives}
            helpMarks={helpMarks}
            belowCounts={watchesBounds && <OutOfBoundsCount eventId={eventId} onPress={() => navigation.navigate('OutOfBounds', {eventId})} />}
            sides={sides}
            layers={layers}
            hasPlanned={missions.some(isPlanned)}
            onShowLayer={showLayer}
            onOpenMission={(missionId) => links.open(missionId, 'map')}
            onEscape={desk?.close}
            onOpenHelpCall={(helpCallId) => navigation.navigate('HelpCall', {eventId, helpCallId})}
            onDownload={() => navigation.navigate('OfflineRegions', {eventId})}
            onEditMap={may(membership, 'manageLayers') ? () => navigation.navigate('OwnMap', {eventId}) : null}
            onEditLayers={may(membership, 'manageLayers') ? () => navigation.navigate('Layers', {eventId}) : null}
        />
    );
};
