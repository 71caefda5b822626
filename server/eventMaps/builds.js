// Builds an event's map in the background. The old map stays until the new one is stored whole.
//
// A build is its row in `mapBuilds`, where the node that runs it writes its progress. Deleting the row cancels it, from any
// node, and a row that has gone silent belongs to a node that died. `tidyUp` removes whatever such a build left behind.

import {mkdir, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {eventMapProblems as problems} from '../../rules/problems/eventMaps.js';
import {Problem} from '../../rules/problems/problem.js';
import {LANGUAGES} from '../../rules/terms.js';
import {findRow, lockRow, updateRows} from '../database/queries.js';
import {transact} from '../services/scope.js';
import {chargeStorage} from '../services/storage.js';
import {timestamp} from '../services/time.js';
import {deleteMap, storeMap} from './pieces.js';
import {MAP_WARNINGS} from './warnings.js';

const REPORT_MS = 500;
const SILENT_MS = 30000;

const inEachLanguage = (word) => Object.fromEntries(LANGUAGES.map((language) => [language, word(language)]));

const failure = (problem) => ({state: 'failed', outcome: JSON.stringify({code: problem.code, ...inEachLanguage(problem.describe)})});

const success = (warningKinds) => {
    const warnings = [...new Set(warningKinds)].map((kind) => MAP_WARNINGS[kind]);
    const words = inEachLanguage((language) => warnings.map((warning) => warning[language]).join(' '));

    return {state: 'ready', progress: 1, outcome: warnings.length > 0 ? JSON.stringify(words) : null};
};

export const createMapBuilds = (context) => {
    const {db, clock, settings, log} = context;
    const root = join(settings.dataDir, 'map-builds');
    const running = new Map();
    let lateTidyUp;

    /** False once the build has been cancelled. */
    const note = async (id, values) => {
        const [{numUpdatedRows}] = await updateRows(db, 'mapBuilds', {id, state: 'building'}, {...values, heardAt: timestamp(clock)});

        return numUpdatedRows > 0;
    };

    /** With SQLite there is one node, so a build that does not run here has died. */
    const failSilent = async () => {
        const builds = await db.selectFrom('mapBuilds').select(['id', 'heardAt']).where('state', '=', 'building').execute();
        const hasDied = ({id, heardAt}) => !running.has(id) && (!settings.databaseUrl || heardAt < timestamp(clock, -SILENT_MS));

        for (const {id} of builds.filter(hasDied)) {
            await note(id, failure(problems.mapInterrupted()));
        }
    };

    const deleteUnusedMaps = async () => {
        const used = db.selectFrom('events').select('mapId').where('mapId', 'is not', null);
        const coming = db.selectFrom('mapBuilds').select('id').where('state', '=', 'building');

        for (const map of await db.selectFrom('maps').selectAll().where('id', 'not in', used).where('id', 'not in', coming).execute()) {
            await deleteMap(db, map, setImmediate);
        }
    };

    const tidyUp = async () => {
        await failSilent();
        await deleteUnusedMaps();
        for (const id of await readdir(root).catch(() => [])) {
            if (!running.has(id) && !(await findRow(db, 'mapBuilds', {id, state: 'building'}))) {
                await rm(join(root, id), {recursive: true, force: true});
            }
        }
    };

    const putInPlace = ({id, eventId}, {bbox, sizeBytes, warningKinds}) =>
        transact(context, async (scope) => {
            const {trx} = scope;
            const event = await lockRow(trx, 'events', eventId);

            if (await findRow(trx, 'mapBuilds', {id, state: 'building'})) {
                const replaced = event.mapId && (await findRow(trx, 'maps', {id: event.mapId}));

                await chargeStorage({...scope, event}, sizeBytes - (replaced?.sizeBytes ?? 0));
                await updateRows(trx, 'events', {id: eventId}, {mapId: id, mapBox: JSON.stringify(bbox)});
                await updateRows(trx, 'mapBuilds', {id}, success(warningKinds));
                scope.publish({type: 'event', eventId});
            }
        });

    const make = async (build, input, {signal, folder, onProgress}) => {
        const path = join(folder, 'map.pmtiles');
        const calls = {progress: onProgress, sourceFailed: (cause) => log.error({cause}, 'MAP_SOURCE could not be read')};
        const map = await context.longWorkers.run('buildEventMap', {...input, limits: settings.limits, out: path}, {signal, calls});

        await storeMap(db, {id: build.id, path, sizeBytes: map.sizeBytes}, signal);
        await putInPlace(build, map);
    };

    /**
     * Runs the build `{id, eventId}`. `begin()` stores its row, and gives false if there is nothing to do. `receive({folder, signal})` gives its input.
     * This resolves once that has arrived, and the work goes on.
     */
    const start = async (build, {begin, receive}) => {
        const {id} = build;
        const stop = new AbortController();
        const {signal} = stop;
        const folder = join(root, id);
        let progress = 0;
        let timer;

        const report = () =>
            note(id, {progress}).then(
                (isWanted) => isWanted || stop.abort(),
                (err) => log.warn({err}, 'The progress of a map could not be saved'),
            );

        const arrive = async () => {
            if (!(await begin())) {
                return null;
            }
            timer = setInterval(report, REPORT_MS);
            await mkdir(folder, {recursive: true, mode: 0o700});

            return receive({folder, signal});
        };

        const fail = (err) => {
            if (!(err instanceof Problem) && !signal.aborted) {
                log.error({err}, 'A map could not be built');
            }

            return note(id, failure(err instanceof Problem ? err : problems.mapInterrupted()));
        };

        const finish = async () => {
            clearInterval(timer);
            await rm(folder, {recursive: true, force: true});
            await deleteUnusedMaps();
        };

        const arrival = arrive();
        const done = arrival
            .then((input) => input && make(build, input, {signal, folder, onProgress: (share) => (progress = share)}))
            .catch(fail)
            .finally(finish)
            .catch((err) => log.warn({err}, 'A map build could not be cleared up'))
            .finally(() => running.delete(id));

        running.set(id, {stop, done});
        await arrival.catch((error) => done.then(() => Promise.reject(error)));
    };

    // A node that was killed a moment ago does not look dead yet.
    const tidyUpAtStart = () => {
        lateTidyUp = setTimeout(() => tidyUp().catch((err) => log.warn({err}, 'Map builds could not be cleared up')), 2 * SILENT_MS).unref();

        return tidyUp();
    };

    const close = () => {
        clearTimeout(lateTidyUp);
        running.forEach(({stop}) => stop.abort());

        return Promise.all([...running.values()].map(({done}) => done));
    };

    return {start, failSilent, tidyUp, tidyUpAtStart, close};
};
