import {toByteArray} from 'base64-js';

export const TILE_PX = 512;

const SLOW_MS = 1000;

// Archives differ in depth. A sparse source enlarges the nearest coarser tile where one is missing.
export const BASE_SOURCE = {type: 'vector', tiles: ['tile://{z}/{x}/{y}'], maxzoom: 15, sparse: true};

/** Tiles from the app. `load` is the handler of `tile://`. */
export const createBaseTiles = (channel) => {
    const early = new Map();
    let isOutdated = false;
    let noteSlow;
    const slow = new Promise((resolve) => (noteSlow = resolve));

    const ask = async (tile, signal) => {
        const timer = setTimeout(noteSlow, SLOW_MS);
        // A tile that has failed is never loaded again, whereas a missing one is.
        const encoded = await channel.ask('tile', tile, {signal}).catch(() => null);

        clearTimeout(timer);

        return encoded;
    };

    // MapLibre keeps the old answer of a tile that is refreshed while it loads.
    const refreshOnceLoaded = (map) => {
        if (map.isSourceLoaded('base')) {
            isOutdated = false;
            map.refreshTiles('base');
        } else {
            map.once('render', () => refreshOnceLoaded(map));
        }
    };

    return {
        /** Resolves when a tile has first kept the map waiting. */
        slow,

        /** Asks for the view's tiles before the renderer does, so that they travel while the style is being read. */
        askEarly: (map) => {
            for (const {canonical} of map.coveringTiles({tileSize: TILE_PX, maxzoom: BASE_SOURCE.maxzoom})) {
                const {z, x, y} = canonical;

                early.set(`tile://${z}/${x}/${y}`, ask({z, x, y}));
            }
        },

        /** The app has other tiles now. */
        reload: (map) => {
            early.clear();

            if (!isOutdated) {
                isOutdated = true;
                refreshOnceLoaded(map);
            }
        },

        load: async ({url}, {signal}) => {
            const [z, x, y] = url.split('/').slice(2).map(Number);
            const answer = early.get(url) ?? ask({z, x, y}, signal);

            early.delete(url);

            const encoded = await answer;

            if (!encoded) {
                throw Object.assign(new Error(`No tile ${z}/${x}/${y}`), {status: 404});
            }

            return {data: toByteArray(encoded).buffer};
        },
    };
};
