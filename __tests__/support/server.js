import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {hash} from '@node-rs/argon2';
import {buildServer} from '../../server/app.js';
import {admit, createUser} from '../../server/services/accounts.js';
import {transact} from '../../server/services/scope.js';
import {readSettings} from '../../server/settings.js';
import {clientsOf, PASSWORD} from './client.js';
import {createTestDatabase} from './database.js';

export {ok, PASSWORD} from './client.js';
export {eventFields, FIELD, seedEvent} from './seed.js';

/** A clock that runs, and that a test can put forward. */
export const createClock = () => {
    let offsetMs = 0;

    return {now: () => Date.now() + offsetMs, advance: (ms) => (offsetMs += ms)};
};

let hashing;

/** The session of a new account. All of these share one password hash, which is most of what signing up costs. */
const createAccount = async (context, displayName) => {
    const fields = {email: `${randomUUID()}@example.org`, displayName, passwordHash: await (hashing ??= hash(PASSWORD))};

    return transact(context, async (scope) => admit(scope.trx, context.clock, await createUser(scope, fields)));
};

/**
 * A real server on a free port with data of its own. `env` goes through readSettings, and `settings` is laid over the result.
 * `prepare(settings)` may fill the empty folder and database first.
 */
export const startServer = async ({env, settings: overrides, clock, prepare} = {}) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'event-server-'));
    const database = await createTestDatabase();
    const settings = {...readSettings({LOG_LEVEL: 'error', DATABASE_URL: database.url, ...env}, {port: 0, data: dataDir}), ...overrides};

    await prepare?.(settings);

    let running = await buildServer({settings, clock});
    const url = await running.listen();
    const clients = clientsOf(url);

    const stop = async () => {
        await running.close();
        // Lets fetch see its kept connections close, or it would send the next request down one.
        await setTimeout(20);
    };

    const start = async () => {
        running = await buildServer({settings: {...settings, port: Number(new URL(url).port)}, clock});
        await running.listen();
    };

    return {
        url,
        settings,
        ...clients,
        addAccount: async (displayName) => clients.withSession(await createAccount(running.context, displayName)),
        get context() {
            return running.context;
        },
        get app() {
            return running.app;
        },
        stop,
        start,
        restart: () => stop().then(start),
        close: async () => {
            clients.hangUp();
            await stop();
            await database.drop();
            await rm(dataDir, {recursive: true, force: true});
        },
    };
};
