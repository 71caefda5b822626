import {PostgresDialect} from 'kysely';
import pg from 'pg';

// Counts and millisecond times are bigints, which pg would hand over as text.
const types = {getTypeParser: (type, format) => (type === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(type, format))};

export const createPool = (connectionString, log) => {
    const pool = new pg.Pool({connectionString, types, connectionTimeoutMillis: 10000, keepAlive: true});
    const noteLoss = (err) => log.warn({err}, 'A database connection was lost');

    // Without a handler on the pool and on each client, a database restart would end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', noteLoss));

    return pool;
};

export const postgresDialect = (connectionString, log) => new PostgresDialect({pool: createPool(connectionString, log)});
