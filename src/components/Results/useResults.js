import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fullResults} from '../../../rules/results';
import {useServerData} from '../../hooks/useServerData';
import {useWrite} from '../../hooks/useWrite';
import {openEvent} from '../../reducers/events';
import {selectConfirmedMissions, selectFactions, selectLoad, selectScores} from '../../reducers/selectors';
import {updateEvent} from '../../reducers/writes';

/** Staff have every mission on their device, so their results are live and need no connection. */
export const useResults = (eventId) => {
    const dispatch = useDispatch();
    const write = useWrite();
    const load = useSelector((state) => selectLoad(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const missions = useSelector((state) => selectConfirmedMissions(state, eventId));

    return {
        results: useMemo(() => fullResults(factions, missions), [factions, missions]),
        load,
        reload: () => dispatch(openEvent(eventId)),
        setPublished: (resultsPublished) => write(updateEvent({eventId, resultsPublished})),
    };
};

/** Everyone else asks the server, and again when a late check changes their own score. */
export const usePublishedResults = (eventId) => {
    const ownScore = useSelector((state) => selectScores(state, eventId)[0]?.points);

    return useServerData(`/events/${eventId}/results`, ownScore);
};
