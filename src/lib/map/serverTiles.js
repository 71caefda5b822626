import {createSingleFlight} from '../scheduling';
import {openTileCache} from './tileCache';

// Own maps share one place on the disk, which the one that was opened last takes.
const PLACES = {
    server: {key: 'tileCoverage', folder: 'tile-cache'},
    own: {key: 'ownTileCoverage', folder: 'own-tile-cache'},
};

/**
 * The server's maps for one account, below the `scope`'s own map if it has one: what they cover, and their tiles through the cache.
 * `onChange` fires when other tiles can be had than before; `onTrouble` when a request has failed.
 */
export const openServerTiles = async ({api, files, account, scope = {}, hasNetwork, onChange, onTrouble}) => {
    const {key, folder} = scope.ownMap ? PLACES.own : PLACES.server;
    const mapId = scope.ownMap?.id;
    const choice = mapId && {eventId: scope.eventId};
    const checks = createSingleFlight();
    const openCache = ({version}) => openTileCache({files, folder: `${account.folder}/${folder}`, version});

    const stored = await account.store.read(key).catch(() => null);

    let coverage = stored && stored.mapId === mapId ? stored : null;
    let cache = coverage && (await openCache(coverage));
    let reachable = hasNetwork;
    let troubled = !hasNetwork;

    const lose = () => {
        troubled = true;
        onTrouble();
        if (reachable) {
            reachable = false;
            onChange();
        }
    };

    // A time-out means slow and not gone, so the cache stays in use.
    const noteFailure = ({kind, code}) => {
        if (code === 'cancelled') {
            return;
        }
        if (kind === 'offline') {
            lose();
        } else {
            troubled = true;
            onTrouble();
        }
    };

    const fetchCoverage = async () => {
        const fetched = await api.request({url: '/tiles/coverage', params: choice});
        const isNew = fetched.version !== coverage?.version;
        // The first coverage changes no tile that was already drawn.
        const replaced = isNew && coverage !== null;

        if (isNew && !account.closed) {
            cache?.close();
            cache = null;
            cache = await openCache(fetched);
            coverage = fetched;
            // Without the stored copy, a slow start only goes without the cache.
            await account.store.write(key, {...fetched, mapId}).catch(() => {});
        }

        // Read only now, since a map may have given up waiting while the cache was opened.
        const changed = troubled || replaced;

        [reachable, troubled] = [true, false];
        if (changed) {
            onChange();
        }
    };

    return {
        lose,
        isTroubled: () => troubled,
        coverage: () => (reachable ? coverage : null),
        check: () => checks.underWay(key) ?? checks.run(key, () => fetchCoverage().catch(noteFailure)),

        /** Empty bytes where the server has no tile, and null when it did not answer. */
        async getTile(tile, signal) {
            const ownCache = cache;
            // The version keeps the system's HTTP cache from handing an old map's tile to the new map's cache.
            const request = {url: `/tiles/${tile.z}/${tile.x}/${tile.y}.mvt`, params: {...choice, v: coverage?.version}, responseType: 'arraybuffer', signal};

            if (!reachable) {
                return null;
            }
            try {
                const cached = await ownCache?.read(tile);
                const bytes = cached ?? new Uint8Array(await api.request(request));

                if (!cached && !account.closed) {
                    ownCache?.write(tile, bytes);
                }

                return bytes;
            } catch (error) {
                noteFailure(error);

                return null;
            }
        },

        /** The map was drawn without this server's coverage, so it must hear of the next. */
        noteMissed() {
            troubled = true;
        },
    };
};
