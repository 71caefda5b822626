import {useSelector} from 'react-redux';
import {isStaff} from '../../../rules/access';
import {useClock} from '../../hooks/useClock';
import {selectLayerFeatures} from '../../reducers/selectors';
import {msToNextTime} from '../../utils/timetableRows';
import {useHelpCalls} from '../Help/useHelpCalls';
import {hasBounds, useOutOfBounds} from '../Help/useOutOfBounds';
import {useEventMissions} from '../Missions/useEventMissions';
import {missionsToAttend} from './missionsToAttend';

/** What needs attention, as `groups` of `{kind, items}`, the most urgent first. The server is asked who is out of bounds only while `watching`. */
export const useAttention = (eventId, watching) => {
    const {event, missions, factionsById, load, reload} = useEventMissions(eventId);
    const features = useSelector((state) => selectLayerFeatures(state, eventId));
    const {unclosed, userId} = useHelpCalls(eventId);
    const bounds = useOutOfBounds(watching && event && isStaff(event.membership) && hasBounds(features) ? eventId : null);
    const now = useClock((time) => msToNextTime(missions, time));
    const boundsUnknown = Boolean(bounds.load.problem);

    const groups = [
        {kind: 'help', items: unclosed},
        // An old list would pass for a current one.
        {kind: 'bounds', items: boundsUnknown ? [] : bounds.rows},
        ...(event ? missionsToAttend(missions, event, new Date(now).toISOString()) : []),
    ];

    return {groups: groups.filter(({items}) => items.length > 0), boundsUnknown, factionsById, userId, now, load, reload};
};
