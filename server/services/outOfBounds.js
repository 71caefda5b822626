import {isStaff} from '../../rules/access.js';
import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {BOUNDING_KINDS, createBoundsCheck} from '../../rules/outOfBounds.js';
import {freshnessOf} from '../../rules/positions.js';
import {generalProblems} from '../../rules/problems/general.js';
import {readHeads} from '../collections/heads.js';
import {loadRecords, pagesOfRecords} from '../collections/records.js';
import {idsOf} from '../database/pages.js';
import {readInEvent} from './scope.js';

const loadBoundsCheck = async (db, eventId) => {
    const bounding = await db
        .selectFrom(layerFeatures.table)
        .select('id')
        .where('eventId', '=', eventId)
        .where('pictureId', 'is', null)
        .where((eb) => eb('layer', '=', 'field').or('kind', 'in', BOUNDING_KINDS))
        .execute();
    const features = [];

    for await (const ids of pagesOfRecords(db, layerFeatures, idsOf(bounding))) {
        for (const {layer, kind, geometry} of (await loadRecords(db, layerFeatures, eventId, ids)).values()) {
            features.push({properties: {layer, kind}, geometry: JSON.parse(geometry)});
        }
    }

    return createBoundsCheck(features);
};

/** For staff only, since it is worked out from every zone, also from those that a faction may not see. Longest out first. */
export const listOutOfBounds = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId});

    if (!isStaff(membership)) {
        throw generalProblems.notFound();
    }

    const {tagOf} = await readHeads(context, membership);
    const breaches = await context.positions.listBreaches(event.id, tagOf(layerFeatures), () => loadBoundsCheck(context.db, event.id));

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
