import {distanceM} from './geo.js';

export const STALE_AFTER_MS = 2 * 60 * 1000;
export const HIDDEN_AFTER_MS = 10 * 60 * 1000;

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const SKEW_MS = 60 * 1000;
const TRANSIT_MS = 5000;

/** 'live', 'stale' (drawn grey) or 'hidden'. Both times are milliseconds on the server's clock. */
export const freshnessOf = (recordedAt, now) => {
    const age = now - recordedAt;

    if (age > HIDDEN_AFTER_MS) {
        return 'hidden';
    }

    return age > STALE_AFTER_MS ? 'stale' : 'live';
};

export const SHARING_GRACE_MS = 2 * 60 * 60 * 1000;

/** Sharing ends by itself two hours after the event's planned end, or after it was switched on if that is later. */
export const sharingLapsesAt = (endsAt, sharingSince) => Math.max(Date.parse(endsAt), sharingSince) + SHARING_GRACE_MS;

const FIX_BEFORE_SHARING_MS = 30000;

/** Whether a fix is from before the consent to show it. `now` matters only once the server's clock was put back. */
export const predatesSharing = (recordedAt, sharingSince, now) => recordedAt < Math.min(sharingSince, now) - FIX_BEFORE_SHARING_MS;

const rounded = (number, decimals) => Math.round(number * 10 ** decimals) / 10 ** decimals;

/** A fix's place to about 10 cm. A receiver's further digits mean nothing, and would be a tenth of each message. */
export const placeToSend = ({lat, lng, accuracyM}) => ({lat: rounded(lat, 6), lng: rounded(lng, 6), accuracyM: rounded(accuracyM, 1)});

export const SEND_AT_MOST_EVERY_MS = 5000;

const SEND_EVERY_MS = 15000;
const SEND_AFTER_M = 20;

/** How long after the last send a fix is due: 15 s, or 5 s once it is 20 m from the fix that was sent. */
export const sendIntervalMs = (sentFix, fix) => (sentFix && distanceM(sentFix, fix) < SEND_AFTER_M ? SEND_EVERY_MS : SEND_AT_MOST_EVERY_MS);

/**
 * When a fix counts from, and the earliest time that another may have to replace it.
 * A time that cannot be right would freeze or hide a marker, so it counts as the time of arrival.
 */
export const dateFix = (claimedAt, arrivedAt) => {
    if (claimedAt >= arrivedAt - YEAR_MS && claimedAt <= arrivedAt + SKEW_MS) {
        const recordedAt = Math.min(claimedAt, arrivedAt);

        return {recordedAt, replaceableFrom: recordedAt};
    }

    // Arrival is only a guess at its time, and must not shut out a true fix that was already on its way.
    return {recordedAt: arrivedAt, replaceableFrom: arrivedAt - TRANSIT_MS};
};

/**
 * When a receiver's fix was taken, on the device's clock. `offsetMs` is how far the server's clock is ahead of that.
 * Android dates a fix by the satellites, others by the device, and none says which. The reading that is nearer to now counts.
 */
export const deviceTimeOfFix = (timestamp, now, offsetMs) => {
    const ifSatelliteTime = timestamp - offsetMs;

    return Math.min(now, Math.abs(now - ifSatelliteTime) < Math.abs(now - timestamp) ? ifSatelliteTime : timestamp);
};

/** The fix to keep, given the one held so far, or null when that one is newer. Its time never runs backwards. */
export const nextFix = (held, fix) => {
    if (held === null || fix.recordedAt >= held.recordedAt) {
        return fix;
    }

    return fix.recordedAt >= held.replaceableFrom ? {...fix, recordedAt: held.recordedAt} : null;
};
