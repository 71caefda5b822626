// The other nodes on the same PostgreSQL, reached through Socket.IO's adapter. They exchange changes, positions and counted attempts, never messages for clients.
//
// A node hears its own heartbeat through the database every second. When it hears nothing it may be missing changes, and says so
// before the others stop waiting for it. A power cut closes no connection, so after a longer silence it closes them all itself.

import {setTimeout as sleep} from 'node:timers/promises';
import {createAdapter} from '@socket.io/postgres-adapter';
import {createPool, dropConnections} from '../database/postgres.js';
import {SetupError} from '../settings.js';
import {mayTakeAway} from './takingAway.js';

const HEARTBEAT = {heartbeatInterval: 1000, heartbeatTimeout: 4000};
// Counted in ticks of 500 ms and not by the clock, so that a stall of this process is not taken for silence.
const UNLINKED_AFTER_TICKS = 5;
const RECONNECT_AFTER_TICKS = 10;
const SEND_TIMEOUT_MS = 5000;
const FIRST_LINK_TIMEOUT_MS = 30000;
const CLOSE_TIMEOUT_MS = 2000;
// Keeps a message within one NOTIFY, so that positions never pass through the attachments table.
const REPORTS_PER_MESSAGE = 30;

const CREATE_ATTACHMENTS = `
    select pg_advisory_xact_lock(hashtext('socket_io_attachments'));
    create unlogged table if not exists socket_io_attachments (id bigserial primary key, created_at timestamptz default now(), payload bytea)`;

/** The adapter takes one of the pool's clients to listen on. It neither reports that client's loss nor gives it back then. */
const watchListener = (pool, {onHeard, onLost}) => {
    const inUse = new Set();

    pool.on('acquire', (client) => inUse.add(client));
    pool.on('release', (_error, client) => inUse.delete(client));
    pool.on('connect', (client) => {
        client.on('notification', onHeard);
        // A moment later, when a client that only ran a query has been released.
        client.once('end', () =>
            setImmediate(() => {
                if (inUse.has(client)) {
                    client.release(true);
                    onLost();
                }
            }),
        );
    });
};

const endWhenSent = async (pool) => {
    while (pool.waitingCount > 0) {
        await sleep(10);
    }
    await pool.end();
};

export const connectPeers = async (io, {settings, log, attempts}, {onChange, onPositions, onMissed}) => {
    const pool = createPool(settings.databaseUrl, log, {query_timeout: SEND_TIMEOUT_MS});
    const state = {linked: false, closed: false, owesWarning: false, nodes: 1, silentTicks: 0};

    // The others answer with a heartbeat, and this node hears its own greeting once it listens.
    const greet = () => io.sockets.adapter.init();

    const noteLoss = (err) => {
        if (!state.owesWarning && !state.closed) {
            log.warn({err}, 'Messages between nodes may have been lost');
        }
        state.owesWarning = true;
        onMissed();
    };

    const unlink = () => {
        state.linked = false;
        noteLoss();
    };

    const onHeard = () => {
        state.silentTicks = 0;
        if (!state.linked && !state.closed) {
            state.linked = true;
            greet();
        }
    };

    const checkSilence = () => {
        state.silentTicks += 1;
        if (state.silentTicks === UNLINKED_AFTER_TICKS) {
            unlink();
        }
        if (state.silentTicks % RECONNECT_AFTER_TICKS === 0) {
            dropConnections(settings.databaseUrl);
        } else if (!state.linked) {
            greet();
        }
    };

    const close = () => {
        state.closed = true;
        io.sockets.adapter.close();

        return Promise.race([endWhenSent(pool), sleep(CLOSE_TIMEOUT_MS, null, {ref: false})]);
    };

    const start = async () => {
        const deadline = performance.now() + FIRST_LINK_TIMEOUT_MS;

        await pool.query(CREATE_ATTACHMENTS);
        io.adapter(createAdapter(pool, {...HEARTBEAT, errorHandler: noteLoss}));
        while (!state.linked) {
            if (performance.now() > deadline) {
                throw new SetupError('PostgreSQL delivers no notifications. DATABASE_URL must not name a pooler in transaction mode.');
            }
            greet();
            await sleep(20);
        }
    };

    watchListener(pool, {onHeard, onLost: unlink});
    io.on('change', (change, acknowledge) => onChange(change).then(() => acknowledge?.(true)));
    io.on('positions', onPositions);
    io.on('missed', onMissed);
    io.on('attempt', attempts.adopt);
    await start().catch(async (error) => {
        await close();
        throw error;
    });
    attempts.onCounted((keyParts, windowMs) => io.serverSideEmit('attempt', keyParts, windowMs));

    return {
        close,
        isLinked: () => state.linked,
        /** A change that may take rights or positions away waits until every node obeys it. */
        sendChange: async (change) => {
            if (mayTakeAway(change)) {
                await io.serverSideEmitWithAck('change', change).catch(noteLoss);
            } else {
                io.serverSideEmit('change', change);
            }
        },
        sendPositions: (eventId, reports) => {
            for (let first = 0; first < reports.length; first += REPORTS_PER_MESSAGE) {
                io.serverSideEmit('positions', eventId, reports.slice(first, first + REPORTS_PER_MESSAGE));
            }
        },
        tick: async () => {
            checkSilence();

            const nodes = await io.sockets.adapter.serverCount();

            if (nodes < state.nodes) {
                onMissed();
            }
            state.nodes = nodes;
            if (state.owesWarning && state.linked) {
                state.owesWarning = false;
                io.serverSideEmit('missed');
            }
        },
    };
};
