import {randomUUID} from 'node:crypto';
import pg from 'pg';

const administer = async (statement) => {
    const client = new pg.Client({connectionString: process.env.TEST_DATABASE_URL});

    await client.connect();
    await client.query(statement).finally(() => client.end());
};

/** An empty database in the PostgreSQL server that TEST_DATABASE_URL names. Without one, `url` is null, which means SQLite. */
export const createTestDatabase = async () => {
    if (!process.env.TEST_DATABASE_URL) {
        return {url: null, drop: async () => {}};
    }

    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const url = new URL(process.env.TEST_DATABASE_URL);

    url.pathname = name;
    await administer(`create database ${name}`);

    return {url: url.href, drop: () => administer(`drop database if exists ${name} with (force)`)};
};
