import {isStaff} from '../../rules/access.js';
import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {BOUNDING_KINDS, checkAgainst} from '../../rules/outOfBounds.js';
import {freshnessOf} from '../../rules/positions.js';
import {generalProblems} from '../../rules/problems/general.js';
import {readHeads} from '../collections/heads.js';
import {loadRecords, pagesOfRecords} from '../collections/records.js';
import {idsOf} from '../database/pages.js';
import indexRows from '../workers/tasks/indexBounds.js';
import {readInEvent} from './scope.js';

// About 5,000 points. Up to here indexing takes a few milliseconds, which is less than starting a thread.
const MOST_BYTES_ON_MAIN_THREAD = 128 * 1024;

const loadBoundsCheck = async ({db, workers}, eventId) => {
    const bounding = await db
        .selectFrom(layerFeatures.table)
        .select('id')
        .where('eventId', '=', eventId)
        .where('pictureId', 'is', null)
        .where((eb) => eb('layer', '=', 'field').or('kind', 'in', BOUNDING_KINDS))
        .execute();
    const rows = [];

    for await (const ids of pagesOfRecords(db, layerFeatures, idsOf(bounding))) {
        for (const {layer, kind, geometry} of (await loadRecords(db, layerFeatures, eventId, ids)).values()) {
            rows.push({layer, kind, geometry});
        }
    }

    const bytes = rows.reduce((sum, {geometry}) => sum + geometry.length, 0);

    return checkAgainst(bytes <= MOST_BYTES_ON_MAIN_THREAD ? indexRows({rows}) : await workers.run('indexBounds', {rows}));
};

/** For staff only, since it is worked out from every zone, also from those that a faction may not see. Longest out first. */
export const listOutOfBounds = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId});

    if (!isStaff(membership)) {
        throw generalProblems.notFound();
    }

    const {tagOf} = await readHeads(context, membership);
    const breaches = await context.positions.listBreaches(event.id, tagOf(layerFeatures), () => loadBoundsCheck(context, event.id));

    return breaches
        .filter(({fix}) => freshnessOf(fix.recordedAt, context.clock.now()) !== 'hidden')
        .sort((a, b) => a.breach.since - b.breach.since)
        .map(({member: {membershipId, callsign, factionId}, fix: {lat, lng, recordedAt}, breach: {reason, since}}) => ({
            membershipId,
            reason,
            since: new Date(since).toISOString(),
            callsign,
            factionId,
            lat,
            lng,
            recordedAt: new Date(recordedAt).toISOString(),
        }));
};
