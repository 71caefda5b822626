import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useTeamCounts} from '../../hooks/useTeamCounts';
import {refreshMembers} from '../../reducers/events';
import {selectMembers} from '../../reducers/selectors';
import {squadKeyOf, squadsOf} from '../../utils/people';

/** The event's squads. The members are loaded for this only if there are any. */
export const useSquads = (eventId) => {
    const dispatch = useDispatch();
    const hasSquads = useTeamCounts(eventId).inSquads > 0;
    const members = useSelector((state) => selectMembers(state, eventId));

    useEffect(() => {
        if (hasSquads) {
            dispatch(refreshMembers(eventId));
        }
    }, [dispatch, eventId, hasSquads]);

    return useMemo(() => squadsOf(members), [members]);
};

/** The filter with `squadMemberIds`, which follows the members while a squad is chosen. */
export const useSquadMembers = (eventId, filter) => {
    const members = useSelector((state) => filter.squads.length > 0 && selectMembers(state, eventId));

    return useMemo(() => {
        const inSquads = members && members.filter((member) => member.squad && filter.squads.includes(squadKeyOf(member)));

        return {...filter, squadMemberIds: inSquads ? new Set(inSquads.map(({id}) => id)) : undefined};
    }, [filter, members]);
};
