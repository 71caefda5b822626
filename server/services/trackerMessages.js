// Reads what tracker apps send: the OsmAnd protocol as a query, a form or JSON, and OwnTracks' HTTP messages.

import * as v from 'valibot';
import {accuracyM, instant, lat, lng} from '../../rules/schemas/fields.js';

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

// Trackers write 0, -1 or nothing for an accuracy that they do not know.
const Fix = v.object({lat, lon: lng, accuracy: v.fallback(v.pipe(accuracyM, v.gtValue(0)), UNKNOWN_ACCURACY_M), timestamp: v.optional(instant)});

const fromOwnTracks = (message) => (message._type === 'location' ? {lat: message.lat, lon: message.lon, accuracy: message.acc, timestamp: message.tst} : {});

const fromJson = ({coords, timestamp, alarm, extras}) => ({
    lat: coords?.latitude,
    lon: coords?.longitude,
    accuracy: coords?.accuracy,
    timestamp,
    alarm: alarm ?? extras?.alarm,
});

const fromFields = (fields) => {
    const [pairLat, pairLon] = typeof fields.location === 'string' ? fields.location.split(',') : [];

    return {...fields, lat: fields.lat ?? pairLat, lon: fields.lon ?? pairLon};
};

const isObject = (value) => typeof value === 'object' && value !== null;

/** A message's entries, each with the field names of an OsmAnd query. */
const entriesOf = (message) => {
    if (message._type) {
        return [fromOwnTracks(message)];
    }

    return isObject(message.location) ? [message.location].flat().filter(isObject).map(fromJson) : [fromFields(message)];
};

const isMarkedInvalid = ({valid}) => [false, 0, '0'].includes(valid) || (typeof valid === 'string' && valid.toLowerCase() === 'false');

/** `{fix}`, `{badField}`, or neither for an entry without a position. A tracker that has no fix may write 0, 0. */
const readFix = (entry, arrivedAt) => {
    const place = {lat: asNumber(entry.lat), lon: asNumber(entry.lon)};

    if ((!place.lat && !place.lon) || isMarkedInvalid(entry)) {
        return {};
    }

    const timestamp = entry.timestamp ? asIsoTime(entry.timestamp) : undefined;
    const {success, output, issues} = v.safeParse(Fix, {...place, accuracy: asNumber(entry.accuracy), timestamp});

    return success
        ? {fix: {lat: output.lat, lng: output.lon, accuracyM: output.accuracy, recordedAt: output.timestamp ?? arrivedAt}}
        : {badField: v.getDotPath(issues[0])};
};

const readAlarmTime = ({timestamp}) => {
    const {success, output} = v.safeParse(instant, timestamp ? asIsoTime(timestamp) : null);

    return success ? output : undefined;
};

const readEntry = (entry, arrivedAt) => {
    const isSos = entry.alarm === 'sos';

    return {...readFix(entry, arrivedAt), isSos, ...(isSos && {alarmAt: readAlarmTime(entry)})};
};

const basicPassword = ({authorization = ''}) => {
    const [, credentials = ''] = /^Basic +(\S+)$/i.exec(authorization) ?? [];

    return Buffer.from(credentials, 'base64').toString().split(':')[1];
};

const idOf = (fields) => fields.id ?? fields.deviceid ?? fields.device_id;

/**
 * `{token, isOwnTracks, entries}`. Each entry is `{fix?, badField?, isSos, alarmAt?}`.
 * `isSos` is the tracker's alarm button, which may be pressed without a fix, and `alarmAt` the time that it gave.
 */
export const readTrackerRequest = ({query, body, headers}, arrivedAt) => {
    const messages = [body ?? {}].flat().filter(isObject);
    const isOwnTracks = messages.some((message) => message._type);
    // The `id` in an OwnTracks message is the message's own.
    const token = idOf(isOwnTracks ? query : {...query, ...messages[0]}) ?? basicPassword(headers);
    const entries = messages.flatMap((message) => entriesOf({...query, ...message}));

    return {token, isOwnTracks, entries: entries.map((entry) => readEntry(entry, arrivedAt))};
};
