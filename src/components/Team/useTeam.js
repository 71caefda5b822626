import {useDeferredValue, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectMembers} from '../../reducers/selectors';
import {compareNames} from '../../utils/people';
import {searchFor} from '../../utils/search';

// Those with no squad come first, since they are the ones still to be dealt with.
const bySquad = (one, other) =>
    compareNames(one.squad ?? '', other.squad ?? '') || compareNames(one.factionId, other.factionId) || compareNames(one.callsign, other.callsign);

/**
 * The players who joined by code, and those of them whom `{query, factionId}` lets through as `waiting` and `admitted`.
 * The waiting stay in the order in which they came, so that a newcomer never moves another's Admit button under a finger.
 */
export const useTeam = (eventId, filter) => {
    const members = useSelector((state) => selectMembers(state, eventId));
    const {query, factionId} = useDeferredValue(filter);
    const players = useMemo(() => members.filter(({role, hasAccount}) => role === 'player' && !hasAccount), [members]);

    return useMemo(() => {
        const matches = searchFor(query);
        const listed = players.filter((player) => (!factionId || player.factionId === factionId) && (!query || matches(player.callsign, player.squad)));

        return {players, waiting: listed.filter(({admitted}) => !admitted), admitted: listed.filter(({admitted}) => admitted).sort(bySquad)};
    }, [players, query, factionId]);
};
