// Times as a clock on the wall of a zone shows them. A wall time is text such as `2027-05-02T14:30:00`; an instant is ISO text in UTC.

import {tzOffset} from '@date-fns/tz';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const asUtcMs = (wallTime) => Date.parse(`${wallTime}Z`);
const isoOf = (ms) => new Date(ms).toISOString();
const offsetMsAt = (ms, timeZone) => Math.round(tzOffset(timeZone, new Date(ms)) * MINUTE_MS);

/** The zone of this device or server, such as `Europe/Berlin`. */
export const localTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC';

export const isTimeZone = (timeZone) => {
    try {
        return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
    } catch {
        return false;
    }
};

export const wallTimeOf = (instant, timeZone) => {
    const ms = Date.parse(instant);

    return isoOf(ms + offsetMsAt(ms, timeZone)).slice(0, 19);
};

/** The day of an instant in the zone, such as `2027-05-02`. */
export const dayOf = (instant, timeZone) => wallTimeOf(instant, timeZone).slice(0, 10);

const candidatesOf = (wallTime, timeZone) => {
    const ms = asUtcMs(wallTime);
    const offsets = new Set([ms - DAY_MS, ms + DAY_MS].map((near) => offsetMsAt(near, timeZone)));

    return [...offsets].map((offsetMs) => ({ms: ms - offsetMs, offsetMs}));
};

/** When the zone's clocks show this time: once, never if a clock change skips it, or twice if one repeats it. */
export const instantsOf = (wallTime, timeZone) =>
    candidatesOf(wallTime, timeZone)
        .filter(({ms, offsetMs}) => offsetMsAt(ms, timeZone) === offsetMs)
        .map(({ms}) => isoOf(ms));

/** How many days of the zone's calendar lie between two instants. */
export const daysBetween = (from, to, timeZone) => (Date.parse(dayOf(to, timeZone)) - Date.parse(dayOf(from, timeZone))) / DAY_MS;

/** The same time of day, so many days later. A time that is skipped there moves on with the clocks, and a repeated one is the first. */
export const addDaysInZone = (instant, days, timeZone) => {
    const wallTime = isoOf(asUtcMs(wallTimeOf(instant, timeZone)) + days * DAY_MS).slice(0, 19);

    return days === 0 ? instant : (instantsOf(wallTime, timeZone)[0] ?? isoOf(candidatesOf(wallTime, timeZone)[0].ms));
};
