import {io} from 'socket.io-client';
import {createEmitter} from '../emitter';
import {retryDelayMs, TIMEOUT_MS} from '../scheduling';

const openSocketIo = ({serverUrl, token, language}) => {
    const [, origin, folder] = serverUrl.match(/^(\w+:\/\/[^/]+)(.*)$/);

    return io(origin, {
        path: `${folder}/socket.io`,
        transports: ['websocket'],
        forceNew: true,
        // Browsers cannot set a header on a WebSocket.
        extraHeaders: {Authorization: `Bearer ${token}`},
        auth: {token, language},
        timeout: TIMEOUT_MS,
        reconnectionDelay: 1000,
        reconnectionDelayMax: 30000,
        randomizationFactor: 0.5,
    });
};

/**
 * The app's one socket. Listeners outlive it, and the watched event is joined again on every connection.
 * Besides the server's events it fires `connect`, `disconnect`, `turnedAway`, `watching {eventId, positions, joined}`,
 * `watchRefused {eventId}`, and `alive {eventId}` at each heartbeat.
 */
export const createRealtime = ({openSocket = openSocketIo, translator}) => {
    const {on, fire} = createEmitter();
    let credentials = null;
    let socket = null;
    let watchedEventId = null;
    let joinedEventId = null;
    let positions = false;
    let rejections = 0;
    let attempting = false;
    let retryTimer;

    const isConnected = () => Boolean(socket?.connected);

    const drop = () => {
        const wasConnected = isConnected();
        const dropped = socket;

        clearTimeout(retryTimer);
        socket = null;
        joinedEventId = null;
        dropped?.disconnect();

        if (wasConnected) {
            fire('disconnect');
        }
    };

    /** Rejects if the socket is down, goes down, or stays silent for 15 s. */
    const ask = async (name, payload) => {
        if (!isConnected()) {
            throw new Error('The socket is not connected.');
        }

        const asked = socket;

        try {
            return await asked.timeout(TIMEOUT_MS).emitWithAck(name, payload);
        } catch (error) {
            // A link that died without a word would otherwise count as connected until the next ping.
            if (asked === socket && isConnected()) {
                connect();
            }

            throw error;
        }
    };

    const sendWatch = async () => {
        const wish = {eventId: watchedEventId, positions};
        const answer = wish.eventId && (await ask('event:watch', wish).catch(() => null));

        if (!answer?.ok || wish.eventId !== watchedEventId) {
            if (answer?.ok === false) {
                fire('watchRefused', wish);
            }

            return false;
        }

        const joined = joinedEventId !== wish.eventId;

        joinedEventId = wish.eventId;
        fire('watching', {...wish, joined});

        return joined;
    };

    const connect = () => {
        drop();

        const opened = openSocket({...credentials, language: translator.language});
        const whileCurrent =
            (handler) =>
            (...values) =>
                opened === socket && handler(...values);

        // Socket.IO retries a lost link by itself, but not a connection that the server ended or refused.
        const retryIfTurnedAway = () => {
            attempting = false;

            if (!opened.active) {
                rejections += 1;
                clearTimeout(retryTimer);
                retryTimer = setTimeout(connect, retryDelayMs(rejections));
                fire('turnedAway');
            }
        };

        socket = opened;
        attempting = true;
        opened.onAny(whileCurrent(fire));
        opened.io?.on(
            'ping',
            whileCurrent(() => fire('alive', {eventId: joinedEventId})),
        );
        opened.on('connect_error', whileCurrent(retryIfTurnedAway));
        opened.on(
            'connect',
            whileCurrent(() => {
                rejections = 0;
                sendWatch();
                fire('connect');
            }),
        );
        opened.on(
            'disconnect',
            whileCurrent(() => {
                joinedEventId = null;
                fire('disconnect');
                retryIfTurnedAway();
            }),
        );
    };

    // The server ends the watch of someone who is removed, and they may be added again.
    on('event:remove', ({eventId}) => {
        joinedEventId = joinedEventId === eventId ? null : joinedEventId;
    });
    on('event:update', ({eventId}) => eventId === watchedEventId && eventId !== joinedEventId && sendWatch());

    return {
        on,
        ask,
        isConnected,
        isWatching: (eventId) => eventId === joinedEventId,

        /** Whether it was sent. Socket.IO would replay what is emitted offline, long after it stopped being true. */
        emit(name, payload) {
            if (isConnected()) {
                socket.emit(name, payload);
            }

            return isConnected();
        },

        /** Resolves to true if this newly joined the event's rooms. */
        watch(eventId) {
            watchedEventId = eventId;

            return sendWatch();
        },

        wantPositions(wanted) {
            if (wanted !== positions) {
                positions = wanted;
                sendWatch();
            }
        },

        open(serverAndToken) {
            credentials = serverAndToken;
            connect();
        },

        /** Skips the wait for the next attempt. With `force`, a working connection is replaced too. */
        reconnect({force = false} = {}) {
            if (credentials && (force || !(isConnected() || attempting))) {
                connect();
            }
        },

        close() {
            credentials = null;
            watchedEventId = null;
            drop();
        },
    };
};
