import {toByteArray} from 'base64-js';

// Archives differ in depth. A sparse source enlarges the nearest coarser tile where one is missing.
export const BASE_SOURCE = {type: 'vector', tiles: ['tile://{z}/{x}/{y}'], maxzoom: 15, sparse: true};

/** The handler of `tile://`, which asks the app. */
export const tileLoader =
    (channel) =>
    async ({url}, {signal}) => {
        const [z, x, y] = url.split('/').slice(2).map(Number);
        const encoded = await channel.ask('tile', {z, x, y}, {signal});

        if (!encoded) {
            throw Object.assign(new Error(`No tile ${z}/${x}/${y}`), {status: 404});
        }

        return {data: toByteArray(encoded).buffer};
    };
