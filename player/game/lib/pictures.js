import {createSingleFlight} from '../../../src/lib/scheduling.js';

const KEY = 'pictures';

const pictureIdsOf = ({layerFeatures = {}}) => Object.values(layerFeatures).flatMap(({properties}) => properties.pictureId ?? []);

/** The site's pictures, fetched ahead and kept for as long as the player may see them. An id is a hash of the content, so none goes stale. */
export const createPictures = ({store, api, database, realtime, eventId, onClose}) => {
    const flights = createSingleFlight();

    const keepCurrent = async () => {
        const ids = pictureIdsOf(store.get().tables);
        const stored = (await database.read(KEY)) ?? {};
        const kept = Object.fromEntries(Object.entries(stored).filter(([id]) => ids.includes(id)));

        if (Object.keys(kept).length < Object.keys(stored).length) {
            await database.write(KEY, kept);
        }

        for (const id of ids.filter((wanted) => !kept[wanted])) {
            kept[id] = await api.request({url: `/events/${eventId}/pictures/${id}`, responseType: 'arraybuffer'});
            await database.write(KEY, kept);
        }
    };

    // Until the event's content has been read from the device, it is not known which pictures to drop.
    const refresh = async () => store.get().tables.factions && flights.run(KEY, keepCurrent).catch(() => {});

    onClose(
        store.watch(({tables}) => [Boolean(tables.factions), ...pictureIdsOf(tables)].join(), refresh),
        realtime.on('connect', refresh),
    );

    const read = async (id) => (await database.read(KEY))?.[id];

    return {
        async get(_eventId, id) {
            const bytes = (await read(id)) ?? (await refresh().then(() => read(id)));

            return bytes ? new Uint8Array(bytes) : null;
        },
    };
};
