import {randomUUID} from 'node:crypto';
import {eventMapProblems as problems} from '../../rules/problems/eventMaps.js';
import {deleteRows, findRow, insertRows, updateRows} from '../database/queries.js';
import {checkBox} from '../eventMaps/checkBox.js';
import {readInEvent, writeInEvent} from './scope.js';
import {requireStorage} from './storage.js';

// The parts of a form have headers of their own.
const FORM_BYTES = 4096;

const mapTarget = (eventId) => ({eventId, action: 'manageLayers'});

/** The tiles that the actor gets: the server's, below the own map of the event that they name. */
export const libraryOf = async (context, actor, eventId) => context.maps.libraryFor(eventId && (await readInEvent(context, actor, {eventId})).event);

export const describeEventMap = async (context, actor, eventId) => {
    const {db, settings, mapBuilds} = context;
    const {event} = await readInEvent(context, actor, {eventId});

    await mapBuilds.failSilent();

    const build = await findRow(db, 'mapBuilds', {eventId: event.id});
    const outcome = JSON.parse(build?.outcome ?? 'null');

    return {
        state: build?.state ?? (event.mapId ? 'ready' : 'none'),
        progress: build?.progress ?? (event.mapId ? 1 : 0),
        ...(outcome && {code: outcome.code, message: outcome[actor.language]}),
        hasSource: Boolean(settings.mapSource),
        limits: {uploadBytes: settings.limits.mapUploadBytes, km: settings.limits.mapKm},
    };
};

const insertBuild = async (scope, id) => {
    const {trx, event, user, now} = scope;
    const building = trx.selectFrom('mapBuilds').select('id').where('state', '=', 'building');

    // One at a time for an account too, or its uploads could fill the disk.
    if (await building.where((eb) => eb('eventId', '=', event.id).or('userId', '=', user.id)).executeTakeFirst()) {
        throw problems.mapBeingBuilt();
    }
    await requireStorage(scope, event.mapId ? 0 : 1);
    await deleteRows(trx, 'mapBuilds', {eventId: event.id});
    await insertRows(trx, 'mapBuilds', [{id, eventId: event.id, userId: user.id, state: 'building', progress: 0, heardAt: now}]);
};

/** `saveUpload` is called only for a game master. With no file, the map is built from the operator's source. */
export const buildEventMap = async (context, actor, eventId, {bbox, announcedBytes, saveUpload}) => {
    const {mapSource, limits} = context.settings;
    const {event} = await readInEvent(context, actor, mapTarget(eventId));
    const id = randomUUID();

    if (announcedBytes > limits.mapUploadBytes + FORM_BYTES) {
        throw problems.mapUploadTooLarge({bytes: limits.mapUploadBytes});
    }
    if (bbox) {
        checkBox(bbox, limits);
    }

    // A repeat of the request stores no row.
    const begin = async () => {
        await writeInEvent(context, actor, mapTarget(event.id), (scope) => insertBuild(scope, id));

        return Boolean(await findRow(context.db, 'mapBuilds', {id}));
    };

    const receive = async (place) => {
        const {file, dems} = await saveUpload({...place, mostBytes: limits.mapUploadBytes});

        if (!file && !(mapSource && bbox)) {
            throw mapSource ? problems.mapBoxNeeded() : problems.mapFileNeeded();
        }

        return {source: file ?? mapSource, isOperators: !file, dems, bbox};
    };

    await context.mapBuilds.failSilent();
    await context.mapBuilds.start({id, eventId: event.id}, {begin, receive});

    return describeEventMap(context, actor, event.id);
};

/** Cancels a build, which keeps the old map. With none under way it removes the map, unless `onlyBuild`. */
export const deleteEventMap = async (context, actor, eventId, {onlyBuild}) => {
    const clearedId = await writeInEvent(context, actor, {...mapTarget(eventId), afterEnd: true}, async ({trx, event, publish}) => {
        const isBuilding = Boolean(await findRow(trx, 'mapBuilds', {eventId: event.id, state: 'building'}));

        await deleteRows(trx, 'mapBuilds', {eventId: event.id});
        if (!isBuilding && !onlyBuild) {
            await updateRows(trx, 'events', {id: event.id}, {mapId: null, mapBox: null});
            publish({type: 'event'});
        }

        return event.id;
    });

    await context.mapBuilds.tidyUp();
    await context.sizes.measure(clearedId);
};
