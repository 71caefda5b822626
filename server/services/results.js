import {isStaff} from '../../rules/access.js';
import {generalProblems} from '../../rules/problems/general.js';
import {fullResults, rankFactions, seesResults} from '../../rules/results.js';
import {MISSION_STATUSES} from '../../rules/terms.js';
import {collectRows, streamRows} from '../database/stream.js';
import {loadFactions} from './factions.js';
import {readInEvent} from './scope.js';

const MISSION_COLUMNS = ['id', 'number', 'title', 'factionId', 'status', 'points', 'calledOffAt', 'calledOffReason'];

/** By mission, the last time of each status. */
const loadStatusTimes = async (context, eventId) => {
    const select = (db) =>
        db
            .selectFrom('missionLog')
            .select(['missionId', 'status', 'at'])
            .where((eb) => eb.and({eventId, kind: 'status'}));
    const times = new Map();

    for await (const page of streamRows(context, (db) => select(db).orderBy('at'))) {
        page.forEach(({missionId, status, at}) => times.set(missionId, Object.assign(times.get(missionId) ?? {}, {[status]: at})));
    }

    return times;
};

const loadMissions = async (context, eventId) => {
    // The rows come first, so that every status that they show has its time.
    const rows = await collectRows(context, (db) => db.selectFrom('missions').select(MISSION_COLUMNS).where('eventId', '=', eventId));
    const times = await loadStatusTimes(context, eventId);

    return rows.map((row) =>
        Object.assign(row, {
            calledOff: row.calledOffAt ? {reason: row.calledOffReason, at: row.calledOffAt} : null,
            statusHistory: MISSION_STATUSES.map((status) => ({status, at: times.get(row.id)?.[status]})).filter(({at}) => at),
        }),
    );
};

/** The points of each faction in each status, which add up as its missions do. A whole crowd asks for these at once. */
const loadPoints = async (db, eventId) => {
    const sums = db.selectFrom('missions').select(['factionId', 'status', db.fn.sum('points').as('points')]);
    const rows = await sums.where('eventId', '=', eventId).groupBy(['factionId', 'status']).execute();

    return rows.map((row) => ({...row, points: Number(row.points)}));
};

/** Staff get everything at any time. Other members get totals and places, once those are published. */
export const getResults = async (context, actor, eventId) => {
    const {db} = context;
    const {event, membership} = await readInEvent(context, actor, {eventId});

    if (!seesResults(membership, event)) {
        throw generalProblems.notFound();
    }

    const factions = await loadFactions(db, event.id);
    const published = Boolean(event.resultsPublished);

    return isStaff(membership)
        ? {published, ...fullResults(factions, await loadMissions(context, event.id))}
        : {published, factions: rankFactions(factions, await loadPoints(db, event.id))};
};
