import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {eventPlaceOf} from '../../rules/places/middle';
import {selectLayerFeatures, selectMissions} from '../reducers/selectors';

/** Roughly where the event is played, which `readPlace` needs for a short grid reference. Undefined while its map is empty. */
export const useEventPlace = (eventId) => {
    const features = useSelector((state) => selectLayerFeatures(state, eventId));
    const missions = useSelector((state) => selectMissions(state, eventId));

    return useMemo(() => {
        const objectives = missions.flatMap((mission) => mission.objectives);

        return eventPlaceOf(features, objectives);
    }, [features, missions]);
};
