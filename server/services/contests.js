// Guarantees that no two rivals are ever verified.
//
// It rests on one rule: every rival of a verified mission is called off. Verifying calls them off in its own transaction, a
// called-off mission takes no step and no check, and whatever else could break the rule is refused. Each holds the event's lock.

import {contestKey, LOST, rivalsOf, winnerOver} from '../../rules/contests.js';
import {timetableProblems as problems} from '../../rules/problems/timetable.js';
import {isScored} from '../../rules/workflow.js';
import {reviseMissions} from './missionHistory.js';

const loadContested = ({trx, event}) =>
    trx
        .selectFrom('missions')
        .select(['id', 'number', 'factionId', 'status', 'contest', 'calledOffAt'])
        .where('eventId', '=', event.id)
        .where('contest', 'is not', null)
        .execute();

/** The stored rows of a mission's rivals. */
export const loadRivals = async (scope, mission) => {
    const ids = mission.contest ? rivalsOf(mission, await loadContested(scope)).map(({id}) => id) : [];

    return ids.length > 0 ? scope.trx.selectFrom('missions').selectAll().where('id', 'in', ids).orderBy('number').execute() : [];
};

/** For a mission that has just been verified. */
export const callOffRivals = async (scope, winner) => {
    const losers = (await loadRivals(scope, winner)).filter(({calledOffAt}) => !calledOffAt);
    const columns = {calledOffAt: scope.now, calledOffReason: LOST};

    await reviseMissions(
        scope,
        losers.map((mission) => ({mission, columns, entries: [{kind: 'calledOff', reason: LOST}]})),
    );
};

export const requireNotLost = async (scope, mission) => {
    const winner = mission.contest && winnerOver(mission, await loadContested(scope));

    if (winner) {
        throw problems.contestLost(winner);
    }
};

/** After these missions were written: refuses if one of their contests now has a winner and a rival that is not called off. */
export const requireContestsInOrder = async (scope, written) => {
    const keys = new Set(written.filter(({contest}) => contest).map(({contest}) => contestKey(contest)));
    const contested = keys.size > 0 ? await loadContested(scope) : [];
    const running = contested.filter(({contest, calledOffAt}) => !calledOffAt && keys.has(contestKey(contest)));
    const factionsByKey = new Map([...keys].map((key) => [key, new Set()]));

    running.forEach(({contest, factionId}) => factionsByKey.get(contestKey(contest)).add(factionId));

    const winner = running.find((mission) => isScored(mission) && factionsByKey.get(contestKey(mission.contest)).size > 1);

    if (winner) {
        throw problems.contestDecided(winner);
    }
};
