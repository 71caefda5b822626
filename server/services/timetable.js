// Takes the steps that game masters have put on the timetable.
//
// Each is taken once. What is due follows from the missions' own columns, which are read again under the event's lock, and a
// step ends its own cause by changing the status. So there is no job list for a restart, an edit or a second node to get wrong.
// Memory holds only when to look at which event next. With nothing ahead there is no timer, and waiting makes no query.

import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import pLimit from 'p-limit';
import {missions} from '../../rules/collections/missions.js';
import {groupIntoPages, idsOf, textBytes} from '../database/pages.js';
import {lockRow} from '../database/queries.js';
import {hasNoCeaseFire} from './ceaseFire.js';
import {MISSIONS_PER_STEP, MOST_MESSAGES} from './missionHistory.js';
import {transact} from './scope.js';
import {timestamp} from './time.js';
import {takeSteps} from './transitions.js';

// Other requests and other events go in between two pages.
const PAUSE_MS = 4;

// A timer does not follow a clock that is set, or a laptop that sleeps.
const LONGEST_WAIT_MS = 1000;

// A node hears only of its own writes, so it looks for what a node that has gone left behind.
const TAKE_OVER_MS = 5000;
const RETRY_MS = 5000;

const NEXT_STATUS = {planned: 'offered', accepted: 'inVerification'};

const stepTime = (now) => sql`case when status = 'planned' then "offerAt" when "verifyWhen" = 'due' then "dueAt" else ${now} end`;

/** The missions that wait for a step of the timetable. An offer whose due time has passed waits for a game master instead. */
const selectWaiting = (db, now) =>
    db
        .selectFrom('missions')
        .where('status', 'in', Object.keys(NEXT_STATUS))
        .where('calledOffAt', 'is', null)
        .where((eb) =>
            eb.or([
                eb.and([eb('status', '=', 'planned'), eb('offerAt', 'is not', null), eb('dueAt', 'is', null).or('dueAt', '>', now)]),
                eb.and([eb('status', '=', 'accepted'), eb('verifyWhen', '!=', 'manual')]),
            ]),
        );

const selectRunningEvents = (db) => db.selectFrom('events').select('id').where('state', '=', 'active').where(hasNoCeaseFire);

/** `{eventId, at}` of the next step in one event, or else in each that has one. */
const findNextSteps = (db, now, eventId) => {
    const running = selectRunningEvents(db);

    return selectWaiting(db, now)
        .select(['eventId', sql`min(${stepTime(now)})`.as('at')])
        .where('eventId', 'in', eventId ? running.where('id', '=', eventId) : running)
        .groupBy('eventId')
        .execute();
};

const stepOf = (mission) => ({
    mission,
    to: NEXT_STATUS[mission.status],
    author: {byUserId: mission.scheduledByUserId, byName: mission.scheduledByName, byTimetable: 1},
});

/** Takes the first page of an event's due steps, unless it `isBusy`. */
const takeDueSteps = (context, eventId) =>
    transact(context, async (scope) => {
        const {trx, now} = scope;
        const event = await lockRow(trx, 'events', eventId);

        if (await context.busyEvents.blocksWrites(trx, eventId)) {
            return {isBusy: true};
        }
        if (!(await selectRunningEvents(trx).where('id', '=', eventId).executeTakeFirst())) {
            return {};
        }

        const due = await selectWaiting(trx, now)
            .select(['id', textBytes(missions.longColumns).as('bytes')])
            .where('eventId', '=', eventId)
            .where(stepTime(now), '<=', now)
            .orderBy(stepTime(now))
            .orderBy('number')
            .limit(MOST_MESSAGES + 1)
            .execute();
        const [page] = groupIntoPages(due, MISSIONS_PER_STEP);

        if (page) {
            const rows = await trx.selectFrom('missions').selectAll().where('id', 'in', idsOf(page)).execute();

            await takeSteps({...scope, event}, rows.map(stepOf));
        }
        if (due.length > MOST_MESSAGES) {
            scope.publish({type: 'bulk', eventId});
        }

        return {};
    });

const mayMoveSteps = ({type, records, staleAudiences}) =>
    type === 'event' || (type === 'records' && (staleAudiences.length > 0 || records.some(({collection}) => collection === missions.name)));

/** Gives `{run, stop}`. `run()` looks at every event now, and resolves when all that is due has been taken. */
export const startTimetable = (context) => {
    const {db, clock, log, busyEvents} = context;
    const queue = pLimit(1);
    const nextStepAt = new Map();
    const changedEventIds = new Set();
    let lookAtAllAt = 0;
    let isStopped = false;
    let timer;

    const noteNextSteps = async (eventId) => {
        const steps = await findNextSteps(db, timestamp(clock), eventId);

        (eventId ? [eventId] : [...nextStepAt.keys()]).forEach((id) => nextStepAt.delete(id));
        steps.forEach((step) => nextStepAt.set(step.eventId, Date.parse(step.at)));
    };

    const findDueEventIds = async () => {
        if (lookAtAllAt <= clock.now()) {
            lookAtAllAt = context.settings.databaseUrl ? clock.now() + TAKE_OVER_MS : Infinity;
            await noteNextSteps();
        }
        for (const eventId of [...changedEventIds]) {
            changedEventIds.delete(eventId);
            await noteNextSteps(eventId);
        }

        return [...nextStepAt].filter(([, at]) => at <= clock.now()).map(([eventId]) => eventId);
    };

    const advance = async (eventId) => {
        try {
            if ((await takeDueSteps(context, eventId)).isBusy) {
                const lookAgain = () => noteChange(eventId);

                nextStepAt.delete(eventId);
                busyEvents.whenFree(eventId).then(lookAgain, lookAgain);
            } else {
                changedEventIds.add(eventId);
            }
        } catch (err) {
            log.warn({err, eventId}, 'A step of the timetable failed, and will be tried again');
            nextStepAt.set(eventId, clock.now() + RETRY_MS);
        }
        await sleep(PAUSE_MS);
    };

    const wait = () => {
        const waitMs = Math.min(lookAtAllAt, ...nextStepAt.values()) - clock.now();

        clearTimeout(timer);
        if (!isStopped && waitMs !== Infinity) {
            timer = setTimeout(waitMs > LONGEST_WAIT_MS ? wait : enqueue, Math.min(Math.max(waitMs, 0), LONGEST_WAIT_MS)).unref();
        }
    };

    const takeAllDue = async () => {
        try {
            while (!isStopped) {
                const eventIds = await findDueEventIds();

                if (eventIds.length === 0) {
                    break;
                }
                for (const eventId of eventIds) {
                    await advance(eventId);
                }
            }
        } catch (err) {
            log.warn({err}, 'The timetable could not be read, and will be tried again');
            nextStepAt.clear();
            lookAtAllAt = clock.now() + RETRY_MS;
        }
        wait();
    };

    // One run that waits is enough, since it reads what is true when it starts.
    const enqueue = () => queue.pendingCount === 0 && queue(takeAllDue);

    const noteChange = (eventId) => {
        changedEventIds.add(eventId);
        enqueue();
    };

    const unsubscribe = context.changes.subscribe((change) => mayMoveSteps(change) && noteChange(change.eventId));

    enqueue();

    return {
        run: () =>
            queue(() => {
                lookAtAllAt = 0;

                return takeAllDue();
            }),
        stop: () => {
            isStopped = true;
            clearTimeout(timer);
            unsubscribe();

            return queue(() => {});
        },
    };
};
