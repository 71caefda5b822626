import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {may, sees} from '../../../rules/access';
import {ORGANISERS} from '../../utils/people';
import {useEventMap} from '../../hooks/useEventMap';
import {useMapLayers} from '../../hooks/useMapLayers';
import {useMembership} from '../../hooks/useMembership';
import {selectMissions} from '../../reducers/selectors';
import {LiveMap} from '../Map/LiveMap';

const objectivesOf = ({id: missionId, number, title, status, calledOff, factionId, objectives}, factionColors) =>
    objectives.map((objective) => ({...objective, missionId, number, title, status: calledOff ? 'calledOff' : status, color: factionColors[factionId]}));

const isPlanned = ({status}) => status === 'planned';

export const MapScreen = ({eventId, active, startAt}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const focused = useIsFocused();
    const membership = useMembership(eventId);
    const missions = useSelector((state) => selectMissions(state, eventId));
    const {factions, factionColors, orgaColor} = useEventMap(eventId);
    const [layers, showLayer] = useMapLayers(membership?.id);

    const objectives = useMemo(() => {
        const shown = missions.filter((mission) => layers.planned || !isPlanned(mission));

        return shown.flatMap((mission) => objectivesOf(mission, factionColors));
    }, [missions, layers.planned, factionColors]);

    if (!membership) {
        return null;
    }

    const sides = [
        ...factions.filter(({id}) => sees(membership, 'positions', id)),
        ...(sees(membership, 'positions') ? [{id: ORGANISERS, name: t('organisers'), color: orgaColor}] : []),
    ];

    return (
        <LiveMap
            eventId={eventId}
            onScreen={active && focused}
            startAt={startAt}
            objectives={objectives}
            sides={sides}
            layers={layers}
            hasPlanned={missions.some(isPlanned)}
            onShowLayer={showLayer}
            onOpenMission={(missionId) => navigation.navigate('MissionDetail', {eventId, missionId})}
            onDownload={() => navigation.navigate('OfflineRegions', {eventId})}
            onEditLayers={may(membership, 'manageLayers') ? () => navigation.navigate('Layers', {eventId}) : null}
        />
    );
};
