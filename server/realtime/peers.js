import {createAdapter} from '@socket.io/postgres-adapter';
import {createPool} from '../database/postgres.js';

const CHANNEL = 'socket.io#/';
// Keeps a message within one NOTIFY, so that positions never pass through the attachments table.
const REPORTS_PER_MESSAGE = 30;

const CREATE_ATTACHMENTS = `
    select pg_advisory_xact_lock(hashtext('socket_io_attachments'));
    create unlogged table if not exists socket_io_attachments (id bigserial primary key, created_at timestamptz default now(), payload bytea)`;

/** Whether the change takes rights or positions away, so that its request must wait until every node obeys it. */
const mustBeObeyed = ({type, before}) => (type === 'member' ? Boolean(before) : ['session', 'event', 'bulk'].includes(type));

/** The other nodes on the same PostgreSQL, reached through Socket.IO's adapter. They exchange changes and positions, never messages for clients. */
export const connectPeers = async (io, {settings, log}, {onChange, onPositions, onMissed}) => {
    const pool = createPool(settings.databaseUrl, log);
    const state = {linked: false, closed: false, owesWarning: false, nodes: 1};
    const sending = new Set();
    let announceLink;
    const firstLink = new Promise((resolve) => (announceLink = resolve));

    // The adapter takes one client to listen on, again after each loss, and tells no one when it has none.
    const connectListener = async () => {
        if (state.closed) {
            return new Promise(() => {});
        }

        const client = await pool.connect();

        client.once('end', () => {
            state.linked = false;
            onMissed();
            client.release(true);
        });
        await client.query(`listen "${CHANNEL}"`);
        if (state.closed) {
            client.removeAllListeners('end').release(true);

            return new Promise(() => {});
        }
        state.linked = true;
        io.sockets.adapter.init();
        announceLink();

        return client;
    };

    const query = (...statement) => {
        const result = pool.query(...statement);
        const done = result.catch(() => {}).then(() => sending.delete(done));

        sending.add(done);

        return result;
    };

    const errorHandler = (err) => {
        if (!state.owesWarning && !state.closed) {
            log.warn({err}, 'A message between nodes was lost');
        }
        state.owesWarning = true;
        onMissed();
    };

    await pool.query(CREATE_ATTACHMENTS).catch(async (error) => {
        await pool.end();
        throw error;
    });
    io.adapter(createAdapter({connect: connectListener, query}, {heartbeatInterval: 1000, heartbeatTimeout: 4000, errorHandler}));
    io.on('change', (change, acknowledge) => onChange(change).then(() => acknowledge?.(true)));
    io.on('positions', onPositions);
    io.on('missed', onMissed);
    await firstLink;

    return {
        isLinked: () => state.linked,
        sendChange: async (change) => {
            if (!mustBeObeyed(change)) {
                io.serverSideEmit('change', change);

                return;
            }
            try {
                await io.serverSideEmitWithAck('change', change);
            } catch (err) {
                errorHandler(err);
            }
        },
        sendPositions: (eventId, reports) => {
            for (let start = 0; start < reports.length; start += REPORTS_PER_MESSAGE) {
                io.serverSideEmit('positions', eventId, reports.slice(start, start + REPORTS_PER_MESSAGE));
            }
        },
        tick: async () => {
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
        close: async () => {
            state.closed = true;
            io.sockets.adapter.close();
            await Promise.all(sending);
            await pool.end();
        },
    };
};
