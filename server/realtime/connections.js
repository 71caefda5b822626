import {LRUCache} from 'lru-cache';
import {reach} from '../../rules/access.js';
import {audiencesOf} from '../../rules/collections/audience.js';
import {SESSION_LIFE_MS} from '../services/sessions.js';
import {timestamp} from '../services/time.js';

const IDS_PER_QUERY = 1000;
const NO_ONE = new Set();

const createIndex = () => {
    const sets = new Map();

    return {
        get: (key) => [...(sets.get(key) ?? NO_ONE)],
        keys: () => [...sets.keys()],
        add: (key, value) => sets.set(key, (sets.get(key) ?? new Set()).add(value)),
        delete: (key, value) => sets.get(key)?.delete(value) && sets.get(key).size === 0 && sets.delete(key),
    };
};

const audienceKeys = (membership) => (membership ? audiencesOf(membership).map((audience) => `${membership.eventId} ${audience}`) : []);

const holderOf = ({userId, membershipId}) => userId ?? membershipId;

/**
 * This node's sockets, each as `{socket, actor, membership, wantsPositions}`. `membership` is its `viewerIn` the one event it watches, or null.
 * They are looked up here and not in Socket.IO's rooms, so that whatever is sent has just been checked against the access table.
 */
export const createConnections = ({db, clock}, positions) => {
    const ofAccounts = new Set();
    const ofPlayers = new Set();
    const byHolder = createIndex();
    const byEvent = createIndex();
    const byAudience = createIndex();
    // A session can end between the check of its token and the socket's arrival here.
    const justEnded = new LRUCache({max: 10000});

    const unwatch = (connection) => {
        byEvent.delete(connection.membership?.eventId, connection);
        audienceKeys(connection.membership).forEach((key) => byAudience.delete(key, connection));
        positions.removeViewer(connection.socket);
        connection.membership = null;
    };

    /** Call in the event's queue, and with its positions open if they are wanted. */
    const watch = (connection, membership, wantsPositions) => {
        if (!connection.socket.connected) {
            return;
        }

        const hadMap = positions.hasViewer(connection.socket);

        unwatch(connection);
        Object.assign(connection, {membership, wantsPositions});
        byEvent.add(membership.eventId, connection);
        audienceKeys(membership).forEach((key) => byAudience.add(key, connection));
        if (wantsPositions && reach(membership, 'positions') !== 'none') {
            positions.addViewer(connection.socket, membership);
        } else if (wantsPositions && hadMap) {
            positions.emptyMap(connection.socket, membership);
        }
    };

    const revoke = ({socket}) => {
        socket.emit('session:revoked', {});
        socket.disconnect(true);
    };

    const add = (socket, actor) => {
        const connection = {socket, actor, membership: null, wantsPositions: false};
        const ofItsKind = actor.userId ? ofAccounts : ofPlayers;

        ofItsKind.add(connection);
        byHolder.add(holderOf(actor), connection);
        socket.on('disconnect', () => {
            ofItsKind.delete(connection);
            byHolder.delete(holderOf(actor), connection);
            unwatch(connection);
        });
        if (justEnded.has(actor.sessionId)) {
            revoke(connection);
        }

        return connection;
    };

    const endSessions = (userId, sessionIds) => {
        sessionIds.forEach((id) => justEnded.set(id, true));
        byHolder
            .get(userId)
            .filter(({actor}) => sessionIds.includes(actor.sessionId))
            .forEach(revoke);
    };

    /** Closes the sockets whose session has ended. */
    const checkSessions = async (suspects) => {
        for (let start = 0; start < suspects.length; start += IDS_PER_QUERY) {
            const some = suspects.slice(start, start + IDS_PER_QUERY);
            const ids = some.map(({actor}) => actor.sessionId);
            const rows = await db
                .selectFrom('sessions')
                .select('id')
                .where('id', 'in', ids)
                .where('lastUsedAt', '>', timestamp(clock, -SESSION_LIFE_MS))
                .execute();
            const alive = new Set(rows.map(({id}) => id));

            some.filter(({actor}) => !alive.has(actor.sessionId)).forEach(revoke);
        }
    };

    const watchersIn = (eventId, audience) => byAudience.get(`${eventId} ${audience}`);

    return {
        add,
        watch,
        watchersIn,
        unwatch,
        revoke,
        endSessions,
        checkAccountSessions: () => checkSessions([...ofAccounts]),
        checkPlayerSessions: () => checkSessions([...ofPlayers]),
        heldBy: byHolder.get,
        watching: byEvent.get,
        eventIds: byEvent.keys,
    };
};
