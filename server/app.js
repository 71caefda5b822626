import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, {LogController} from 'fastify';
import {COLLECTIONS} from '../rules/collections/index.js';
import {generalProblems} from '../rules/problems/general.js';
import {createBusyEvents} from './busyEvents.js';
import {createChanges} from './changes.js';
import {runCleanups} from './cleanups.js';
import {createDiskReserve} from './database/diskReserve.js';
import {createPageCache} from './collections/lists.js';
import {openDatabase} from './database/index.js';
import {claimDataFolder} from './database/sqlite.js';
import {installTriggers} from './database/triggers.js';
import {createMapBuilds} from './eventMaps/builds.js';
import {openMaps} from './eventMaps/libraries.js';
import {api} from './http/api.js';
import {sendProblem} from './http/errors.js';
import {OPENAPI_OPTIONS} from './http/openapi.js';
import {servePages} from './http/pages.js';
import {addSecurityHeaders} from './http/securityHeaders.js';
import {createLog} from './log.js';
import {createMailer} from './mailer.js';
import {createPhotoStore} from './photoStore.js';
import {createProviders} from './providers.js';
import {attachRealtime} from './realtime/index.js';
import health from './routes/health.js';
import {createAttemptLimiter} from './services/attempts.js';
import {createHealth} from './services/health.js';
import {startHousekeeping} from './services/housekeeping.js';
import {createSizes} from './services/storage.js';
import {startTimetable} from './services/timetable.js';
import {settleWrites} from './services/undo.js';
import {SetupError} from './settings.js';
import {createCrowdQueues} from './queues.js';
import {createWorkerPool, LONG_TASKS, SHORT_TASKS} from './workers/pool.js';

const DRAIN_MS = 5000;

const COMPRESSION = {
    encodings: ['gzip'],
    customTypes: /^text\/|json|javascript/,
    globalDecompression: false,
    zlibOptions: {level: 4},
    // This much takes about a millisecond. A crowd's answers would otherwise each wait in memory with a stream of their own.
    syncThreshold: 64 * 1024,
};

const LISTEN_MISTAKES = {
    EADDRINUSE: 'is already in use. Choose another port with --port.',
    EACCES: 'needs more rights. Choose a port above 1023 with --port.',
    EADDRNOTAVAIL: 'is not an address of this machine. Check --host.',
    ENOTFOUND: 'is not an address of this machine. Check --host.',
};

const buildApp = async (context) => {
    const {settings, clock, log} = context;
    // Apps correct their clock by this header, and tell this server from a Wi-Fi login page by it.
    const stamp = (reply) => reply.header('x-server-time', clock.now());
    const app = Fastify({
        loggerInstance: log,
        logController: new LogController({disableRequestLogging: true}),
        trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
        frameworkErrors: (error, request, reply) => sendProblem(error, request, stamp(reply)),
        requestTimeout: 10 * 60 * 1000,
        return503OnClosing: false,
    });

    app.decorate('routeList', []);
    app.addHook('onRoute', ({method, url, config}) => app.routeList.push(...[method].flat().map((each) => ({method: each, url, access: config?.access}))));
    app.setErrorHandler(sendProblem);
    app.setNotFoundHandler((request, reply) => sendProblem(generalProblems.notFound(), request, reply));
    app.addHook('onRequest', async (_request, reply) => {
        stamp(reply);
    });
    app.addHook('onResponse', async (req, res) => log.debug({req, res, ms: Math.round(res.elapsedTime)}, 'Request'));

    await addSecurityHeaders(app, settings.webDir);
    // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
    await app.register(cors, {
        methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['etag', 'date', 'content-range', 'content-disposition', 'retry-after', 'x-server-time'],
        maxAge: 7200,
    });
    await app.register(compress, COMPRESSION);
    await app.register(swagger, OPENAPI_OPTIONS);
    await attachRealtime(app, context);
    await app.register(api, {context, prefix: '/api/v1'});
    await app.register(health, {context});
    await servePages(app, settings.webDir);

    return app;
};

const listen = async (app, {host, port}) => {
    try {
        // A whole event connects at once when the briefing ends, or after a restart.
        await app.listen({host, port, backlog: 4096});
    } catch (error) {
        throw error.code in LISTEN_MISTAKES ? new SetupError(`${host}:${port} ${LISTEN_MISTAKES[error.code]}`) : error;
    }

    return `http://${host.includes(':') ? `[${host}]` : host}:${app.server.address().port}`;
};

/** Running requests get a few seconds. A kept connection or a stalled upload would otherwise hold the server open for minutes. */
const drain = async (app) => {
    const idle = setInterval(() => app.server.closeIdleConnections(), 50);
    const overdue = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);

    await app.close().finally(() => {
        clearInterval(idle);
        clearTimeout(overdue);
    });
};

/** The whole server, not yet listening. `listen()` gives its address. */
export const buildServer = async ({settings, clock = {now: () => Date.now()}}) => {
    const log = createLog(settings);
    const cleanups = [];

    const close = () => runCleanups(cleanups);

    try {
        if (!settings.databaseUrl) {
            cleanups.push(claimDataFolder(settings.dataDir));
        }

        const db = await openDatabase(settings, log);

        cleanups.push(() => db.destroy());
        await installTriggers(db, settings, COLLECTIONS);

        const context = {
            db,
            clock,
            settings,
            log,
            changes: createChanges(log),
            attempts: createAttemptLimiter(clock),
            crowdQueues: createCrowdQueues(),
            listPages: createPageCache(),
            busyEvents: createBusyEvents(db, settings),
            sizes: createSizes(db, log),
            health: createHealth({db, settings}),
            unstoredStops: new Map(),
            photos: createPhotoStore(settings, db),
            workers: createWorkerPool(SHORT_TASKS, log),
            longWorkers: createWorkerPool(LONG_TASKS, log),
            mailer: createMailer(settings),
            providers: createProviders(settings, clock),
        };

        cleanups.push(context.workers.close, context.longWorkers.close);
        context.diskReserve = createDiskReserve(context);
        await context.diskReserve.fill();
        await settleWrites(context);
        context.maps = await openMaps(context);
        context.mapBuilds = createMapBuilds(context);
        cleanups.push(context.maps.close, context.mapBuilds.close);
        await context.mapBuilds.tidyUpAtStart();
        cleanups.push(startHousekeeping(context));

        const app = await buildApp(context);

        cleanups.push(() => drain(app));
        context.timetable = startTimetable(context);
        cleanups.push(context.timetable.stop);

        return {app, context, listen: () => listen(app, settings), close};
    } catch (error) {
        await close();
        throw error;
    }
};
