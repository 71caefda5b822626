import {isStaff} from '../../rules/access.js';
import {generalProblems} from '../../rules/problems/general.js';
import {fullResults, rankFactions, seesResults} from '../../rules/results.js';
import {MISSION_STATUSES} from '../../rules/terms.js';
import {loadFactions} from './factions.js';
import {readInEvent} from './scope.js';

const MISSION_COLUMNS = ['id', 'number', 'title', 'factionId', 'status', 'points', 'calledOffAt', 'calledOffReason'];

/** One row a mission, with the last time of each status, since a whole history is many times that. */
const loadStatusTimes = async (db, eventId) => {
    const lastTimeOf = (eb, status) => eb.fn.max(eb.case().when('status', '=', status).then(eb.ref('at')).end()).as(status);
    const rows = await db
        .selectFrom('missionLog')
        .select((eb) => ['missionId', ...MISSION_STATUSES.map((status) => lastTimeOf(eb, status))])
        .where((eb) => eb.and({eventId, kind: 'status'}))
        .groupBy('missionId')
        .execute();

    return new Map(rows.map((row) => [row.missionId, MISSION_STATUSES.map((status) => ({status, at: row[status]})).filter(({at}) => at)]));
};

const loadMissions = async (db, eventId) => {
    // The rows come first, so that every status that they show has its time.
    const rows = await db.selectFrom('missions').select(MISSION_COLUMNS).where('eventId', '=', eventId).execute();
    const times = await loadStatusTimes(db, eventId);

    return rows.map(({calledOffAt, calledOffReason, ...row}) => ({
        ...row,
        calledOff: calledOffAt ? {reason: calledOffReason, at: calledOffAt} : null,
        statusHistory: times.get(row.id),
    }));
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
        ? {published, ...fullResults(factions, await loadMissions(db, event.id))}
        : {published, factions: rankFactions(factions, await loadPoints(db, event.id))};
};
