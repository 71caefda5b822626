// `membership.sharing` is 'on', 'stopping' (off here, but the server has not heard yet) or unset.
import pLimit from 'p-limit';
import {sendIntervalMs} from '../rules/positions.js';
import {recall, remember} from './memory.js';
import {ask, serverTimeOfFix} from './server.js';
import {locale, t} from './words.js';

const TICK_MS = 5000;
const FIX_OPTIONS = {enableHighAccuracy: true, maximumAge: 3000, timeout: 12000};

let listener;
let sent = null;
let reporting = false;

const mark = (sharing) => remember({membership: recall().membership && {...recall().membership, sharing}});

const askFor = ({eventId, token}, what, body) => ask('PUT', `/events/${eventId}/${what}`, body, token);

// One after the other, so that a late "off" cannot overtake a new "on".
const enqueue = pLimit(1);

const locate = () =>
    new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(resolve, (error) => resolve({denied: error.code === error.PERMISSION_DENIED}), FIX_OPTIONS),
    );

const handleFailure = ({status, message}, otherwise) => {
    if (status === 401 || status === 404) {
        remember({membership: null});
    } else if (status === 409) {
        mark(undefined);
    } else {
        return listener.onStatus(otherwise);
    }

    listener.onStatus(status === 409 ? message : t('join.removed'));

    return listener.onEnded();
};

const report = async (membership) => {
    const {coords, timestamp, denied} = await locate();
    const fix = coords && {lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy};

    if (recall().membership?.sharing !== 'on') {
        return;
    }

    if (!fix) {
        listener.onStatus(t(denied ? 'sharing.denied' : 'sharing.searching'));
    } else if (!sent || performance.now() - sent.at >= sendIntervalMs(sent.fix, fix) - TICK_MS / 10) {
        // Not the time of day, which can be put back.
        const at = performance.now();

        await askFor(membership, 'position', {...fix, recordedAt: new Date(serverTimeOfFix(timestamp)).toISOString()});
        sent = {fix, at};
        if (recall().membership?.sharing === 'on') {
            listener.onStatus(t('sharing.sent', {time: new Date().toLocaleTimeString(locale)}));
        }
    }
};

const sendStop = () =>
    enqueue(async () => {
        const {membership} = recall();

        if (membership?.sharing === 'stopping') {
            listener.onStatus(t('sharing.stopping'));
            await askFor(membership, 'sharing', {on: false});
            mark(undefined);
            listener.onStatus(t('sharing.stopped'));
            listener.onEnded();
        }
    }).catch((error) => handleFailure(error, t('sharing.stopping')));

const tick = async () => {
    const {membership} = recall();

    if (membership?.sharing === 'stopping' && enqueue.activeCount === 0) {
        await sendStop();
    } else if (membership?.sharing === 'on' && !reporting) {
        reporting = true;
        await report(membership).catch((error) => recall().membership?.sharing === 'on' && handleFailure(error, t('sharing.unsent')));
        reporting = false;
    }
};

/** Reports for as long as the page is open and the player's consent stands. */
export const keepSharing = (pageListener) => {
    listener = pageListener;
    setInterval(tick, TICK_MS);
    window.addEventListener('online', tick);
    tick();
};

export const startSharing = () =>
    enqueue(async () => {
        await askFor(recall().membership, 'sharing', {on: true}).catch((error) => {
            handleFailure(error, '');
            throw error;
        });
        mark('on');
        sent = null;
        listener.onStatus(t('sharing.searching'));
        tick();
    });

/** Collection has stopped by the time this returns. The promise waits for the server. */
export const stopSharing = () => {
    mark('stopping');
    listener.onStatus(t('sharing.stopping'));
    listener.onEnded();

    return sendStop();
};
