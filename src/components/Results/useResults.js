import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {fullResults} from '../../../rules/results';
import {selectConfirmedMissions, selectFactions} from '../../reducers/selectors';

/** Staff have every mission on their device, so their results are live and need no connection. */
export const useResults = (eventId) => {
    const factions = useSelector((state) => selectFactions(state, eventId));
    const missions = useSelector((state) => selectConfirmedMissions(state, eventId));

    return useMemo(() => fullResults(factions, missions), [factions, missions]);
};
