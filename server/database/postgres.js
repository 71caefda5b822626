import {PostgresDialect} from 'kysely';
import pg from 'pg';

// Counts and millisecond times are bigints, which pg would hand over as text.
const types = {getTypeParser: (type, format) => (type === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(type, format))};

// A node that loses power inside a transaction would otherwise keep its event locked for the others.
const ABANDONED_AFTER_MS = 30000;

export const createPool = (connectionString, log) => {
    const pool = new pg.Pool({
        connectionString,
        types,
        connectionTimeoutMillis: 10000,
        keepAlive: true,
        idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
    });
    const noteLoss = (err) => log.warn({err}, 'A database connection was lost');

    // Without a handler on the pool and on each client, a database restart would end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', noteLoss));

    return pool;
};

export const postgresDialect = (connectionString, log) => new PostgresDialect({pool: createPool(connectionString, log)});
