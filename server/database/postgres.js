import {Socket} from 'node:net';
import {PostgresDialect} from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';

// Counts and millisecond times are bigints, which pg would hand over as text.
const types = {getTypeParser: (type, format) => (type === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(type, format))};

// A node that loses power inside a transaction would otherwise keep its event locked for the others.
const ABANDONED_AFTER_MS = 30000;

// The system's default is two hours, for which a query on a dead connection would wait.
const PROBE_AFTER_MS = 5000;

// Every open socket of this process, with the database that it leads to.
const sockets = new Map();

const openSocket = (connectionString) => {
    const socket = new Socket();

    sockets.set(socket, connectionString);

    return socket.once('close', () => sockets.delete(socket));
};

/** For a database that has gone silent. Queries under way fail at once, and every pool connects anew. */
export const dropConnections = (connectionString) => sockets.forEach((target, socket) => target === connectionString && socket.destroy());

export const createPool = (connectionString, log, options) => {
    const pool = new pg.Pool({
        connectionString,
        types,
        connectionTimeoutMillis: 10000,
        keepAlive: true,
        keepAliveInitialDelayMillis: PROBE_AFTER_MS,
        stream: () => openSocket(connectionString),
        idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
        ...options,
    });
    const noteLoss = (err) => log.warn({err}, 'A database connection was lost');

    // Without a handler on the pool and on each client, a database restart would end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', noteLoss));

    return pool;
};

export const postgresDialect = (connectionString, log) => new PostgresDialect({pool: createPool(connectionString, log), cursor: Cursor});
