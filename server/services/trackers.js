// The OsmAnd protocol, which Traccar Client and other tracker apps speak. They can report from a pocket, which a browser cannot.

import * as v from 'valibot';
import {generalProblems} from '../../rules/problems/general.js';
import {accuracyM, instant, lat, lng, requiredText} from '../../rules/schemas/fields.js';
import {parse} from '../../rules/validation.js';
import {findRow} from '../database/queries.js';
import {reportPosition} from './positions.js';
import {authenticate} from './sessions.js';

const UNKNOWN_ACCURACY_M = 50;
// As seconds this is the year 5138, and as milliseconds 1973.
const LARGEST_SECONDS = 1e11;
const DECIMAL = /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/i;

const asNumber = (value) => (typeof value === 'string' && DECIMAL.test(value) ? Number(value) : value);

/** Seconds, milliseconds, or text with or without a zone, which is then UTC. Anything else is left for the schema to refuse. */
const asIsoTime = (value) => {
    const number = asNumber(value);

    if (typeof number === 'number') {
        return new Date(number < LARGEST_SECONDS ? number * 1000 : number).toJSON();
    }
    if (typeof value !== 'string') {
        return value;
    }

    // In a query, an unescaped plus sign arrives as a space.
    return value
        .replace(/^(\S{10}) /, '$1T')
        .replace(/([ +-])(\d\d):?(\d\d)$/, (_zone, sign, hours, minutes) => `${sign === '-' ? '-' : '+'}${hours}:${minutes}`)
        .replace(/T[\d:.]+$/, '$&Z');
};

const Report = v.object({id: requiredText(200), lat, lon: lng, accuracy: v.optional(accuracyM, UNKNOWN_ACCURACY_M), timestamp: v.optional(instant)});

const flatten = (fields) => {
    const {coords, timestamp: takenAt} = fields.location ?? {};

    if (coords) {
        return {id: fields.device_id, lat: coords.latitude, lon: coords.longitude, accuracy: coords.accuracy, timestamp: takenAt};
    }

    const [pairLat, pairLon] = typeof fields.location === 'string' ? fields.location.split(',') : [];

    return {...fields, id: fields.id ?? fields.deviceid ?? fields.device_id, lat: fields.lat ?? pairLat, lon: fields.lon ?? pairLon};
};

const readReport = (fields) => {
    const given = flatten(fields);
    const accuracy = asNumber(given.accuracy);

    return parse(Report, {
        id: given.id,
        lat: asNumber(given.lat),
        lon: asNumber(given.lon),
        // Trackers write 0, -1 or nothing when they do not know.
        accuracy: !accuracy || (typeof accuracy === 'number' && accuracy < 0) ? undefined : accuracy,
        timestamp: given.timestamp ? asIsoTime(given.timestamp) : undefined,
    });
};

export const reportFromTracker = async (context, fields) => {
    const report = readReport(fields);
    const actor = await authenticate(context, report.id);
    // An account's token opens far more than a position, and must not be kept in a tracker or an address.
    const membership = actor.membershipId && (await findRow(context.db, 'memberships', {id: actor.membershipId}));

    if (!membership) {
        throw generalProblems.signInNeeded();
    }
    // A refused position is kept by the tracker and sent again later, which would publish a track from while sharing was off.
    if (membership.sharingSince === null) {
        return {stored: false};
    }
    await reportPosition(context, actor, membership.eventId, {
        lat: report.lat,
        lng: report.lon,
        accuracyM: report.accuracy,
        recordedAt: report.timestamp ?? Math.floor(context.clock.now()),
    });

    return {stored: true};
};
