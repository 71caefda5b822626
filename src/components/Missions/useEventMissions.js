import {useCallback, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {refreshEvent} from '../../reducers/events';
import {selectEvent, selectFactions, selectLoad, selectMissions} from '../../reducers/selectors';

/** What every mission screen reads of an event. `load` and `reload` fit LoadState. */
export const useEventMissions = (eventId) => {
    const dispatch = useDispatch();
    const event = useSelector((state) => selectEvent(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const missions = useSelector((state) => selectMissions(state, eventId));
    const load = useSelector((state) => selectLoad(state, eventId));

    const factionsById = useMemo(() => new Map(factions.map((faction) => [faction.id, faction])), [factions]);
    const reload = useCallback(() => dispatch(refreshEvent(eventId)), [dispatch, eventId]);

    return {event, factions, factionsById, missions, load, reload};
};
