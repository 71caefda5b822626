import {Server} from 'socket.io';
import {pickLanguage} from '../../rules/problems/problem.js';
import {bearerToken} from '../http/api.js';
import {authenticate} from '../services/sessions.js';
import {createQueues} from '../queues.js';
import {createAuthority} from './authority.js';
import {createCeaseFireDelivery} from './ceaseFire.js';
import {createConnections} from './connections.js';
import {createDelivery} from './delivery.js';
import {createHelpCallDelivery} from './helpCalls.js';
import {createInbox} from './inbox.js';
import {createMessageHandler, refusalOf} from './messages.js';
import {startErasing} from './positions/erasing.js';
import {createPositions} from './positions/index.js';
import {createRecovery} from './recovery.js';
import {createRoster} from './roster.js';

const TICK_MS = 500;

// At the default 25 s, heartbeats wake the server for a crowd almost half as often as its positions do. Proxies drop a link after 60 s of silence.
const HEARTBEAT = {pingInterval: 40000, pingTimeout: 20000};
const SOCKET_OPTIONS = {...HEARTBEAT, transports: ['websocket'], serveClient: false, maxHttpBufferSize: 16 * 1024, connectTimeout: 15000};

const requireToken = (context) => async (socket, next) => {
    const {headers, auth} = socket.handshake;
    const language = pickLanguage(typeof auth.language === 'string' ? auth.language : headers['accept-language']);

    try {
        socket.data.actor = {...(await authenticate(context, bearerToken(headers) ?? auth.token)), language};
    } catch (error) {
        const refusal = refusalOf(error, context.log, language);

        // A client does not try again after a refusal, but does after a lost link.
        return refusal.status >= 500 ? socket.conn.close() : next(Object.assign(new Error(refusal.message), {data: refusal}));
    }

    return next();
};

/** Serves Socket.IO on the app's port, delivers `context.changes`, and sets `context.positions`. docs/developers/realtime.md describes it. */
export const attachRealtime = async (app, context) => {
    let isClosing = false;
    let peers = null;
    const io = new Server(app.server, {...SOCKET_OPTIONS, allowRequest: (_request, decide) => decide(null, !isClosing)});
    const queues = createQueues();

    // Encodes once for all. With no room named, Socket.IO would send to everyone.
    const emitTo = (recipients, name, payload) => recipients.length > 0 && io.local.to(recipients.map(({socket}) => socket.id)).emit(name, payload);

    const positions = createPositions(context, {
        queues,
        emitTo,
        isPaused: () => recovery.needsRecheck(),
        sendToPeers: context.settings.databaseUrl && ((eventId, reports) => peers.sendPositions(eventId, reports)),
    });
    const connections = createConnections(context, positions);
    const authority = createAuthority(context, {connections, positions});
    const roster = createRoster({emitTo});
    const inbox = createInbox();
    const parts = {queues, inbox, roster, emitTo, positions, connections, authority};
    const recovery = createRecovery(context, parts);
    const delivery = {...createDelivery(context, parts), helpCall: createHelpCallDelivery(context, parts)};
    const deliverCeaseFire = createCeaseFireDelivery(context, parts);
    const answerMessages = createMessageHandler(context, parts);

    const recheckAfter = (err) => {
        context.log.warn({err}, 'A change could not be delivered');
        recovery.requestRecheck();
    };

    const apply = async (change) => {
        if (change.type === 'session') {
            return connections.endSessions(change.userId, change.sessionIds);
        }
        if (change.type === 'ceaseFire') {
            return deliverCeaseFire(change).catch(recheckAfter);
        }

        return queues
            .run(change.eventId, async () => {
                if (recovery.needsRecheck()) {
                    await connections.checkAccountSessions();
                    await authority.review(change.eventId);
                }
                await delivery[change.type](change);
            })
            .catch(recheckAfter);
    };

    if (context.settings.databaseUrl) {
        const {connectPeers} = await import('./peers.js');

        peers = await connectPeers(io, context, {
            onChange: async (change) => isClosing || apply(change),
            onPositions: (eventId, reports) => isClosing || positions.adopt(eventId, reports).catch(recheckAfter),
            onMissed: recovery.requestRecheck,
        });
    }

    io.use(requireToken(context));
    io.on('connection', (socket) => answerMessages(connections.add(socket, socket.data.actor)));
    context.positions = positions.store;
    context.changes.subscribe((change) => Promise.all([apply(change), peers?.sendChange(change)]));

    const stopErasing = startErasing(context);
    const ticker = setInterval(() => {
        inbox.handleAll();
        positions.tick();
        if (!recovery.needsRecheck()) {
            roster.tick();
        }
        peers?.tick();
        if (!peers || peers.isLinked()) {
            recovery.tick();
        }
    }, TICK_MS).unref();

    // Cutting the link makes clients come back by themselves, and waits for no closing handshake from a phone out of range.
    app.addHook('preClose', async () => {
        isClosing = true;
        inbox.handleAll();
        Object.values(io.engine.clients).forEach(({transport}) => transport.socket.terminate());
        io.engine.close();
    });
    app.addHook('onClose', async () => {
        await stopErasing();
        clearInterval(ticker);
        await Promise.all([recovery.finished(), queues.finished()]);
        await positions.close();
        await peers?.close();
    });
};
