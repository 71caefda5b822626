import {missions} from '../../rules/collections/missions.js';
import {LOST} from '../../rules/contests.js';
import {delayedTimes} from '../../rules/timetable.js';
import {groupIntoPages, idsOf, textBytes} from '../database/pages.js';
import {askToReadAgain, editEntry, MISSIONS_PER_STEP, MOST_MESSAGES, reviseMissions} from './missionHistory.js';
import {writeInSteps} from './steps.js';

/** The game stands still during a cease-fire, so what fell due in it has not passed. */
const startOfRest = ({now, event}, since) => {
    const start = since ?? (event.ceaseFireId ? event.ceaseFireChangedAt : now);

    return start < now ? start : now;
};

const planDelay = async (scope, {minutes, since: sent}) => {
    const since = startOfRest(scope, sent);
    const heads = await scope.trx
        .selectFrom('missions')
        .select(['id', 'status', 'offerAt', 'dueAt', 'calledOffReason', textBytes(missions.longColumns).as('bytes')])
        .where('eventId', '=', scope.event.id)
        .orderBy('number')
        .execute();

    return heads
        .filter(({calledOffReason}) => minutes !== 0 && calledOffReason !== LOST)
        .map((head) => ({...head, times: delayedTimes(head, minutes, since)}))
        .filter(({times}) => Object.keys(times).length > 0);
};

/** A later due time takes nothing from a faction, so it holds up no answer, and no delay holds up a game master's step. */
const revisionOf = (mission, times) => ({
    mission,
    columns: {...times, editedInRevision: mission.revision + 1, ...(times.dueAt < mission.dueAt && askToReadAgain(mission))},
    entries: [{...editEntry(mission, times, Object.keys(times)), byTimetable: 1}],
    staffOnly: !times.dueAt,
});

const delayPage = async (scope, page) => {
    const timesById = new Map(page.map(({id, times}) => [id, times]));
    const rows = await scope.trx.selectFrom('missions').selectAll().where('id', 'in', idsOf(page)).execute();

    await reviseMissions(
        scope,
        rows.map((mission) => revisionOf(mission, timesById.get(mission.id))),
    );
};

/** Moves every time that has not fired or passed, and answers with how many missions that changed. */
export const delayTimetable = (context, actor, eventId, delay) =>
    writeInSteps(context, actor, {eventId, action: 'manageMissions'}, async (step) => {
        const delayed = await step((scope) => planDelay(scope, delay));

        for (const page of groupIntoPages(delayed, MISSIONS_PER_STEP)) {
            await step((scope) => {
                if (delayed.length > MOST_MESSAGES) {
                    scope.publish({type: 'bulk'});
                }

                return delayPage(scope, page);
            });
        }

        return () => ({minutes: delay.minutes, moved: delayed.length});
    });
