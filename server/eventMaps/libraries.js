import {LRUCache} from 'lru-cache';
import {openArchiveFrom} from '../../tiles/archive/reader.js';
import {openLibrary} from '../../tiles/library.js';
import {SetupError} from '../settings.js';
import {storedSource} from './pieces.js';

const OPEN_MAPS = 100;

/** The server's tiles. `libraryFor(event)` has that event's own map on top of them. */
export const openMaps = async ({db, settings, log}) => {
    const library = openLibrary({folder: settings.tilesDir, log});
    const archives = new LRUCache({max: OPEN_MAPS, ignoreFetchAbort: true, fetchMethod: async (id) => openArchiveFrom(await storedSource(db, id))});

    await library.coverage().catch((error) => Promise.reject(new SetupError(`The tiles folder cannot be read. ${error.message}`)));

    return {libraryFor: async (event) => (event?.mapId ? library.under(await archives.fetch(event.mapId)) : library), close: library.close};
};
