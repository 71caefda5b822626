import {isOfCurrentMap, servesScope} from '../../utils/ownMaps';
import {createEmitter} from '../emitter';
import {orAfter} from '../scheduling';
import {openServerTiles} from './serverTiles';
import {openArchive} from './tileArchive';

const BUNDLED_ARCHIVE = 'training-ground.pmtiles';
const SLOW_AFTER_MS = 1000;
const RETRY_MS = 10000;
const LOOK_FOR_NEW_MAPS_MS = 120000;

/**
 * Where the map's tiles come from: a downloaded region, else the server or the cache of what it sent, else a region of an earlier own map.
 * With no server there are only the regions and the bundled training ground. Tiles are given as stored; the map page enlarges them.
 */
const createTileSource = (services, scope, hadNetwork) => {
    const {api, device, connection, regions} = services;
    const {on, fire} = createEmitter();
    const servers = new WeakMap();
    let watchers = 0;
    let bundled = null;
    let nextCheck = null;
    let hasNetwork = hadNetwork;

    const serves = (region) => servesScope(region, scope);
    const isCurrent = (region) => serves(region) && isOfCurrentMap(region, scope);
    const notify = () => fire('change');

    const openServer = () => {
        const {account} = services;

        if (account && !servers.has(account)) {
            servers.set(
                account,
                openServerTiles({api, files: device.files, account, scope, hasNetwork, onChange: notify, onTrouble: () => checkWithin(RETRY_MS)}),
            );
        }

        return servers.get(account);
    };

    const openBundled = () => {
        bundled ??= device.bundled.read(BUNDLED_ARCHIVE).then(
            (bytes) => openArchive(BUNDLED_ARCHIVE, async (offset, length) => bytes.subarray(offset, offset + length)),
            // In a browser even the bundled file needs the network, so it is tried again next time.
            () => (bundled = null),
        );

        return bundled;
    };

    const cancelCheck = () => {
        clearTimeout(nextCheck?.timer);
        nextCheck = null;
    };

    const checkWithin = (delayMs) => {
        if (watchers > 0 && !(nextCheck?.delayMs <= delayMs)) {
            cancelCheck();
            nextCheck = {delayMs, timer: setTimeout(check, delayMs)};
        }
    };

    const check = async () => {
        const server = await openServer();

        await server?.check();
        cancelCheck();
        checkWithin(server?.isTroubled() ? RETRY_MS : LOOK_FOR_NEW_MAPS_MS);
    };

    const checkIfWatched = () => watchers > 0 && check();

    const followNetwork = async (online) => {
        hasNetwork = online;

        return online ? checkIfWatched() : (await openServer())?.lose();
    };

    const offlineCoverage = async (downloaded) => {
        const ground = await (await openBundled())?.describe();

        return {offline: true, archives: [...downloaded, ...(ground ? [{...ground, name: BUNDLED_ARCHIVE, attribution: '', fictional: true}] : [])]};
    };

    const fromServer = async (tile, signal) => (await openServer())?.getTile(tile, signal);

    const unsubscribes = [regions.onReadyChange(notify), connection.subscribe(checkIfWatched), device.network.subscribe(followNetwork)];

    return {
        async getTile(tile, signal) {
            const bytes = (await regions.getTile(tile, isCurrent)) ?? (await fromServer(tile, signal)) ?? (await regions.getTile(tile, serves));

            if (bytes) {
                return bytes.length > 0 ? bytes : null;
            }

            return signal?.aborted ? null : ((await (await openBundled())?.getTile(tile)) ?? null);
        },

        /** `{offline, archives}`. A slow server gets a second; then what it said last time will do. */
        async coverage() {
            const [downloaded, server] = await Promise.all([regions.coverage(serves), openServer(), orAfter(SLOW_AFTER_MS, null, check())]);
            const served = server?.coverage();

            if (served) {
                return {offline: false, archives: [...served.archives, ...downloaded]};
            }
            server?.noteMissed();

            return offlineCoverage(downloaded);
        },

        /** The server is asked for news only while a map listens. */
        subscribe(listener) {
            const unsubscribe = on('change', listener);

            watchers++;
            checkWithin(LOOK_FOR_NEW_MAPS_MS);

            return () => {
                unsubscribe();
                if (--watchers <= 0) {
                    cancelCheck();
                }
            };
        },

        stop() {
            unsubscribes.forEach((unsubscribe) => unsubscribe());
            watchers = 0;
            cancelCheck();
        },
    };
};

/** The server's tiles, and with `of(scope)` those of an event, which may have a map of its own. */
export const createTileSources = (services) => {
    const sources = new Map();
    let hasNetwork = true;

    const unsubscribe = services.device.network.subscribe((online) => (hasNetwork = online));
    const shared = createTileSource(services, {}, hasNetwork);

    const of = (scope) => {
        const key = `${scope.eventId} ${scope.ownMap?.id}`;

        if (scope.ownMap && !sources.has(key)) {
            sources.set(key, createTileSource(services, scope, hasNetwork));
        }

        return sources.get(key) ?? shared;
    };

    const stop = () => {
        unsubscribe();
        [shared, ...sources.values()].forEach((source) => source.stop());
    };

    return {...shared, of, stop};
};
