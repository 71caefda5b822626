import {readdir, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {LRUCache} from 'lru-cache';
import {openArchive} from './archive/reader.js';
import {planRegion} from './archive/region.js';
import {resolveTile} from './archive/stitch.js';
import {digestOf} from './archive/writer.js';

export const TRAINING_GROUND_PATH = fileURLToPath(new URL('../public/tiles/training-ground.pmtiles', import.meta.url));

const CACHE_BYTES = 32 * 1024 * 1024;
const RETIRE_AFTER_MS = 60000;

const areaOf = ({bbox: [west, south, east, north]}) => (east - west) * (north - south);

const ownLayerCount = ({layers}) => layers.filter((layer) => layer === 'contours' || layer === 'field_detail').length;

const mostDetailedFirst = (a, b) =>
    b.maxZoom - a.maxZoom || ownLayerCount(b) - ownLayerCount(a) || areaOf(a) - areaOf(b) || b.changedAt - a.changedAt || a.name.localeCompare(b.name);

const ifPresent = (promise) => promise.catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));

/** The archives in a folder, and the bundled one, as a single map. Every call sees the folder as it is now. */
export const openLibrary = ({folder, log}) => {
    const retired = new Map();
    const cacheOf = (sizeOf) =>
        new LRUCache({
            maxSize: CACHE_BYTES,
            sizeCalculation: sizeOf,
            ignoreFetchAbort: true,
            fetchMethod: (key, stale, {context: make}) => make(),
        });
    const tiles = cacheOf(({bytes}) => 200 + (bytes?.length ?? 0));
    const regions = cacheOf(({memoryBytes}) => memoryBytes);
    let known = new Map();
    let scanning = null;

    const openOrSkip = (path) =>
        openArchive(path).catch((error) => {
            log.warn(`The map ${path} is not served. ${error.message}`);

            return null;
        });

    const closeRetired = (archive) => {
        clearTimeout(retired.get(archive));
        retired.delete(archive);

        return archive.close();
    };

    const scan = async () => {
        const names = (await ifPresent(readdir(folder))) ?? [];
        const found = new Map();

        for (const path of new Set([TRAINING_GROUND_PATH, ...names.filter((name) => /^[^.].*\.pmtiles$/i.test(name)).map((name) => join(folder, name))])) {
            const stats = await ifPresent(stat(path));
            const key = stats && `${path} ${stats.ino} ${stats.size} ${stats.ctimeMs}`;

            if (key) {
                found.set(key, known.has(key) ? known.get(key) : await openOrSkip(path));
            }
        }
        for (const [key, archive] of known) {
            if (archive && !found.has(key)) {
                // Requests under way may still be reading it, and cached plans point into it.
                retired.set(archive, setTimeout(closeRetired, RETIRE_AFTER_MS, archive).unref());
                regions.clear();
            }
        }
        known = found;

        const archives = [...found.values()].filter(Boolean).sort(mostDetailedFirst);

        return {archives, version: digestOf(archives.map(({version}) => version).join())};
    };

    const scanned = () => (scanning ??= scan().finally(() => (scanning = null)));

    const viewOf = (current) => ({
        coverage: async () => {
            const {archives, version} = await current();

            return {
                version,
                archives: archives.map(({name, bbox, minZoom, maxZoom, attribution, fictional, own}) => ({
                    name,
                    bbox,
                    minZoom,
                    maxZoom,
                    attribution,
                    fictional,
                    own,
                })),
            };
        },

        /** `{bytes, version}` with the gzipped tile, or with null bytes where there is no data. */
        tile: async ({z, x, y}) => {
            const {archives, version} = await current();

            return tiles.fetch(`${version}/${z}/${x}/${y}`, {
                context: async () => {
                    const piece = await resolveTile(archives, {z, x, y});
                    const bytes = piece && (piece.bytes ?? (await piece.archive.read(piece)));

                    return {bytes, version: bytes && digestOf(bytes)};
                },
            });
        },

        region: async ({bbox, minZoom, maxZoom}) => {
            const {archives, version} = await current();

            return regions.fetch(`${version}/${bbox}/${minZoom}/${maxZoom}`, {context: () => planRegion(archives, {bbox, minZoom, maxZoom})});
        },
    });

    const withOnTop = async (archive) => {
        const {archives, version} = await scanned();

        return {archives: [{...archive, own: true}, ...archives], version: digestOf(`${archive.version} ${version}`)};
    };

    return {
        ...viewOf(scanned),

        /** The same map beneath one more archive, which is drawn wherever it has data. */
        under: (archive) => viewOf(() => withOnTop(archive)),

        close: async () => {
            await scanning;
            await Promise.all([...[...retired.keys()].map(closeRetired), ...[...known.values()].map((archive) => archive?.close())]);
        },
    };
};
