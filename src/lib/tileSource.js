import {openArchive} from './tileArchive';
import {openTileCache} from './tileCache';

const BUNDLED_ARCHIVE = 'training-ground.pmtiles';
const COVERAGE_KEY = 'tileCoverage';
const SLOW_AFTER_MS = 1000;
const RETRY_MS = 10000;
const LOOK_FOR_NEW_MAPS_MS = 120000;

/**
 * Where the map's tiles come from: a downloaded region, else the server or the cache of what it sent.
 * With no server there are only the regions and the bundled training ground. Tiles are given as stored; the map page overzooms.
 */
export const createTileSource = ({api, device, realtime, regions, userStore, userFolder}) => {
    const listeners = new Set();
    let reachable = true;
    let tilesMissed = false;
    let server = null;
    let bundled = null;
    let timer = null;

    const notify = () => listeners.forEach((listener) => listener());

    const openCache = (folder, coverage) => coverage && openTileCache({files: device.files, folder: `${folder}/tile-cache`, version: coverage.version});

    const loadServer = async (folder) => {
        const coverage = (await userStore.read(COVERAGE_KEY)) ?? null;

        return {folder, coverage, cache: await openCache(folder, coverage), checking: null, closed: false};
    };

    const knownServer = () => {
        if (server?.folder !== userFolder()) {
            server = {folder: userFolder(), known: loadServer(userFolder())};
        }

        return server.known;
    };

    const openBundled = () => {
        bundled ??= device.bundled.read(BUNDLED_ARCHIVE).then(
            (bytes) => openArchive(BUNDLED_ARCHIVE, async (offset, length) => bytes.subarray(offset, offset + length)),
            // In a browser even the bundled file needs the network, so it is tried again next time.
            () => (bundled = null),
        );

        return bundled;
    };

    const scheduleCheck = () => {
        clearTimeout(timer);
        timer = listeners.size > 0 ? setTimeout(checkServer, reachable && !tilesMissed ? LOOK_FOR_NEW_MAPS_MS : RETRY_MS) : null;
    };

    const loseServer = () => {
        if (reachable) {
            reachable = false;
            scheduleCheck();
            notify();
        }
    };

    const fetchCoverage = async (known) => {
        const coverage = await api.request({method: 'get', url: '/tiles/coverage'});
        const isNew = coverage.version !== known.coverage?.version;
        const changed = isNew || !reachable || tilesMissed;

        if (known.closed) {
            return;
        }
        reachable = true;
        tilesMissed = false;
        if (isNew) {
            known.cache?.close();
            known.cache = await openCache(known.folder, coverage);
            known.coverage = coverage;
            await userStore.write(COVERAGE_KEY, coverage);
        }
        if (changed) {
            notify();
        }
    };

    const noteFailure = (error) => {
        if (error.kind === 'offline') {
            loseServer();
        } else if (!tilesMissed) {
            tilesMissed = true;
            scheduleCheck();
        }
    };

    const checkServer = async () => {
        const known = await knownServer();

        known.checking ??= fetchCoverage(known)
            .catch(noteFailure)
            .finally(() => {
                known.checking = null;
                scheduleCheck();
            });

        return known.checking;
    };

    const checkServerBriefly = () =>
        new Promise((resolve, reject) => {
            const patience = setTimeout(resolve, SLOW_AFTER_MS);

            checkServer()
                .then(resolve, reject)
                .finally(() => clearTimeout(patience));
        });

    /** Empty bytes where the server has no tile, and null when it did not answer. */
    const fromServer = async (tile, signal) => {
        const {cache} = await knownServer();
        const cached = await cache?.read(tile);

        if (cached) {
            return cached;
        }
        try {
            const body = await api.request({method: 'get', url: `/tiles/${tile.z}/${tile.x}/${tile.y}.mvt`, responseType: 'arraybuffer', signal});
            const bytes = new Uint8Array(body || 0);

            cache?.write(tile, bytes);

            return bytes;
        } catch (error) {
            if (!signal?.aborted) {
                noteFailure(error);
            }

            return null;
        }
    };

    const checkIfWatched = () => listeners.size > 0 && checkServer();

    const unsubscribes = [
        regions.onReadyChange(notify),
        device.network.subscribe((online) => (online ? checkIfWatched() : loseServer())),
        realtime.on('connect', checkIfWatched),
        realtime.on('disconnect', checkIfWatched),
    ];

    return {
        async getTile(tile, signal) {
            const bytes = (await regions.getTile(tile)) ?? (reachable ? await fromServer(tile, signal) : null);

            if (bytes) {
                return bytes.length > 0 ? bytes : null;
            }

            return signal?.aborted ? null : ((await (await openBundled())?.getTile(tile)) ?? null);
        },

        async coverage() {
            const [downloaded] = await Promise.all([regions.coverage(), checkServerBriefly()]);
            const {coverage} = await knownServer();
            const regionsVersion = downloaded.map(({id}) => id).join();

            if (reachable && coverage) {
                return {version: `${coverage.version} ${regionsVersion}`, offline: false, archives: [...coverage.archives, ...downloaded]};
            }

            const ground = await (await openBundled())?.describe();

            return {
                version: `offline ${regionsVersion}`,
                offline: true,
                archives: [...downloaded, ...(ground ? [{...ground, name: BUNDLED_ARCHIVE, attribution: '', fictional: true}] : [])],
            };
        },

        subscribe(listener) {
            listeners.add(listener);
            scheduleCheck();

            return () => {
                listeners.delete(listener);
                scheduleCheck();
            };
        },

        /** Lets go of the user's files, before they are wiped. */
        async close() {
            const known = await server?.known;

            server = null;
            if (known) {
                known.closed = true;
                known.cache?.close();
            }
        },

        stop() {
            unsubscribes.forEach((unsubscribe) => unsubscribe());
            listeners.clear();
            scheduleCheck();
        },
    };
};
