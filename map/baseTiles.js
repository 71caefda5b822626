import {toByteArray} from 'base64-js';

export const TILE_PX = 512;

// Archives differ in depth. A sparse source enlarges the nearest coarser tile where one is missing.
export const BASE_SOURCE = {type: 'vector', tiles: ['tile://{z}/{x}/{y}'], maxzoom: 15, sparse: true};

/** Tiles from the app. `load` is the handler of `tile://`. */
export const createBaseTiles = (channel) => {
    const early = new Map();

    return {
        /** Asks for the view's tiles before the renderer does, so that they travel while the style is being read. */
        askEarly: (map) => {
            for (const {canonical} of map.coveringTiles({tileSize: TILE_PX, maxzoom: BASE_SOURCE.maxzoom})) {
                const {z, x, y} = canonical;

                early.set(
                    `tile://${z}/${x}/${y}`,
                    channel.ask('tile', {z, x, y}).catch(() => null),
                );
            }
        },

        /** The app has other tiles now. */
        reload: (map) => {
            early.clear();
            map.refreshTiles('base');
        },

        load: async ({url}, {signal}) => {
            const [z, x, y] = url.split('/').slice(2).map(Number);
            const answer = early.get(url) ?? channel.ask('tile', {z, x, y}, {signal});

            early.delete(url);

            const encoded = await answer;

            if (!encoded) {
                throw Object.assign(new Error(`No tile ${z}/${x}/${y}`), {status: 404});
            }

            return {data: toByteArray(encoded).buffer};
        },
    };
};
