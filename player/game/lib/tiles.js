// The map's tiles, in the shape that the map bridge wants. Those of the playing field are fetched ahead, and all are kept for when there is no signal.
import {boundsOfFeatures} from '../../../rules/boxes.js';
import {createEmitter} from '../../../src/lib/emitter.js';
import {createSingleFlight} from '../../../src/lib/scheduling.js';

const COVERAGE_KEY = 'coverage';
const ZOOMS = [10, 11, 12, 13, 14, 15];
// About 10 × 10 km. A larger field is kept at the coarser zooms that fit, which the map enlarges.
const MOST_AHEAD = 250;

const columnOf = (lng, zoom) => Math.floor(((lng + 180) / 360) * 2 ** zoom);
const rowOf = (lat, zoom) => Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom);

const tilesOver = ([west, south, east, north]) => {
    const tiles = [];

    for (const z of ZOOMS) {
        const [left, right, top, bottom] = [columnOf(west, z), columnOf(east, z), rowOf(north, z), rowOf(south, z)];
        const width = right - left + 1;
        const count = width * (bottom - top + 1);

        if (tiles.length + count <= MOST_AHEAD) {
            tiles.push(...Array.from({length: count}, (_, index) => ({z, x: left + (index % width), y: top + Math.floor(index / width)})));
        }
    }

    return tiles;
};

const fieldBoxOf = ({layerFeatures = {}}) => {
    const features = Object.values(layerFeatures);

    return boundsOfFeatures(features.filter(({properties}) => properties.layer === 'field')) ?? boundsOfFeatures(features);
};

export const createTiles = ({store, api, database, realtime, eventId, onClose}) => {
    const {on, fire} = createEmitter();
    const flights = createSingleFlight();
    let coverage = null;
    let hasMissed = false;

    const restoring = database.read(COVERAGE_KEY).then((stored) => (coverage ??= stored ?? null));

    const fetchTile = async ({z, x, y}, signal) => {
        const key = `tile ${z}/${x}/${y}`;
        const [kept] = await Promise.all([database.read(key), restoring]);
        const version = coverage?.version;

        if (kept && (kept.version === version || store.get().offline)) {
            return kept.bytes;
        }

        try {
            const bytes = await api.request({url: `/tiles/${z}/${x}/${y}.mvt`, params: {eventId, v: version}, responseType: 'arraybuffer', signal});

            await database.write(key, {version, bytes});

            return bytes;
        } catch {
            hasMissed ||= !signal?.aborted;

            return kept?.bytes;
        }
    };

    const refreshCoverage = async () => {
        const known = await restoring.then(() => coverage);

        coverage = await api.request({url: '/tiles/coverage', params: {eventId}});
        await database.write(COVERAGE_KEY, coverage);

        if (coverage.version !== known?.version || hasMissed) {
            hasMissed = false;
            fire('change');
        }
    };

    const keepField = async () => {
        const box = fieldBoxOf(store.get().tables);

        await refreshCoverage();

        for (const tile of box ? tilesOver(box) : []) {
            if (!(await fetchTile(tile))) {
                return;
            }
        }
        store.set({isMapKept: Boolean(box)});
    };

    const refresh = () => flights.run('field', keepField).catch(() => {});

    onClose(
        store.watch(
            ({tables}) => tables.layerFeatures,
            (features) => features && refresh(),
        ),
        store.watch(
            ({event}) => event?.map?.id,
            () => store.get().event && refresh(),
        ),
        realtime.on('connect', refresh),
        () => store.set({isMapKept: false}),
    );

    return {
        subscribe: (listener) => on('change', listener),
        coverage: () => restoring.then(() => coverage),

        async getTile(tile, signal) {
            const bytes = await fetchTile(tile, signal);

            return bytes?.byteLength > 0 ? new Uint8Array(bytes) : null;
        },
    };
};
