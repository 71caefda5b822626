import {isStaff} from '../../../rules/access';
import {isUnderWay, isUnread} from '../../../rules/missionList';
import {isMissedOffer} from '../../../rules/timetable';

/** The checkpoints of a mission that failed and have not passed since. Only staff get checkpoints. */
export const failedCheckpointsOf = ({checkpoints = []}) => checkpoints.filter(({state, lastFailure}) => state !== 'passed' && lastFailure);

const isOverdue = (mission, now) => isUnderWay(mission) && Boolean(mission.dueAt) && mission.dueAt <= now;

const FOR_STAFF = {
    declined: ({status}) => status === 'declined',
    failed: (mission) => failedCheckpointsOf(mission).length > 0,
    overdue: (mission, now) => isOverdue(mission, now) || isMissedOffer(mission, now),
    unread: isUnread,
};

const FOR_GENERALS = {
    unread: isUnread,
    unanswered: (mission) => mission.status === 'offered' && !isUnread(mission),
    overdue: isOverdue,
};

/** `[{kind, items}]`: the missions that need this member's attention, the most urgent kind first. `now` is ISO text. */
export const missionsToAttend = (missions, {membership, state}, now) => {
    const current = state === 'ended' ? [] : missions.filter(({calledOff}) => !calledOff);

    return Object.entries(isStaff(membership) ? FOR_STAFF : FOR_GENERALS).map(([kind, applies]) => ({
        kind,
        items: current.filter((mission) => applies(mission, now)),
    }));
};
