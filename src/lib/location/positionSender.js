import {placeToSend, SEND_AT_MOST_EVERY_MS, sendIntervalMs} from '../../../rules/positions';
import {TIMEOUT_MS} from '../scheduling';

const LONGEST_GAP_MS = 60000;

/**
 * Sends the newest fix every 15 s or after 20 m, and at most every 5 s. It keeps no backlog.
 * Android pauses timers in the background, so each call to `offer` also does whatever is due.
 */
export const createPositionSender = ({realtime, api, clock, onRefused, onSent}) => {
    let wish = {eventId: null, fix: null, onScreen: true};
    let sent = null;
    let sentAt = -Infinity;
    let request = null;
    let timer;

    const overRest = async (eventId, data) => {
        const mine = {controller: new AbortController(), startedAt: clock.now()};

        request?.controller.abort();
        request = mine;

        try {
            await api.request({method: 'PUT', url: `/events/${eventId}/position`, data, signal: mine.controller.signal});
            onSent?.();
        } catch (error) {
            // Anything else is a bad link, and the next fix takes this one's place.
            if ([403, 404, 409].includes(error.status)) {
                onRefused();
            }
        } finally {
            request = request === mine ? null : request;
        }
    };

    const send = ({eventId, fix, onScreen}) => {
        const data = {...placeToSend(fix), recordedAt: new Date(fix.recordedAt + clock.offsetMs()).toISOString()};
        const gapMs = clock.now() - sentAt;
        // The device's clock may have been set, and only the answer to a request corrects the offset to the server's.
        const clockJumped = Number.isFinite(gapMs) && (gapMs < 0 || gapMs > LONGEST_GAP_MS);

        sent = fix;
        sentAt = clock.now();

        // In the background a socket can look connected long after it has died.
        if (clockJumped || !(onScreen && realtime.emit('position:update', {eventId, ...data}))) {
            overRest(eventId, data);
        } else {
            onSent?.();
        }
    };

    const sendWhenDue = () => {
        clearTimeout(timer);

        if (!wish.eventId || !wish.fix || wish.fix === sent) {
            return;
        }

        const interval = sendIntervalMs(sent, wish.fix);
        // A slow request is left to finish, or a poor link would never carry one to the end.
        const dueAt = request ? Math.max(sentAt + interval, request.startedAt + TIMEOUT_MS) : sentAt + interval;

        // The second test is for a device clock that was put back.
        if (clock.now() >= dueAt || clock.now() < sentAt) {
            send(wish);
        } else {
            timer = setTimeout(sendWhenDue, Math.min(dueAt - clock.now(), SEND_AT_MOST_EVERY_MS));
        }
    };

    const startOver = () => {
        request?.controller.abort();
        request = null;
        sent = null;
    };

    return {
        /** A null `eventId` stops it. */
        offer(next) {
            if (next.eventId !== wish.eventId) {
                startOver();
            }

            wish = next;
            sendWhenDue();
        },

        /** After a reconnect, when the last send may have been lost. */
        repeat() {
            startOver();
            sendWhenDue();
        },
    };
};
