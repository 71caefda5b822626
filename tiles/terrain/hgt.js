// An SRTM file is a square of big-endian heights in metres, north row first, for the one degree north-east of the corner in its name.
import {readFile, stat} from 'node:fs/promises';
import {unzipSync} from 'fflate';
import {localFile, signatureOf} from '../inputFile.js';
import {MapError} from '../mapError.js';

const SIZES = [1201, 3601];
const MAX_FILE_BYTES = 512 * 1024 * 1024;
const ZIP = 'PK';

// Voids are -32768 by the format, and -9999 in some converted files.
const LOWEST_HEIGHT = -9000;

const describe = (name, byteCount) => {
    const [, northOrSouth, lat, eastOrWest, lng] = /([NS])(\d\d)([EW])(\d{3})[^/]*$/i.exec(name) ?? [];
    const size = SIZES.find((samples) => 2 * samples ** 2 === byteCount);

    if (!size) {
        throw new MapError(
            `${name} is cut off, or not an SRTM .hgt file: it has ${byteCount} bytes, and should have ${SIZES.map((samples) => 2 * samples ** 2).join(' or ')}.`,
            {kind: 'elevation'},
        );
    }
    if (!lat) {
        throw new MapError(`${name} does not say where it lies. Give it its original name, such as N42E001.hgt.`, {kind: 'elevation'});
    }

    const west = /e/i.test(eastOrWest) ? Number(lng) : -lng;
    const south = /n/i.test(northOrSouth) ? Number(lat) : -lat;

    return {name, size, bbox: [west, south, west + 1, south + 1]};
};

const withHeights = (cell, readBytes) => ({
    ...cell,
    load: async () => {
        const bytes = await readBytes();
        const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

        return (column, row) => {
            const height = view.getInt16(2 * (row * cell.size + column));

            return height < LOWEST_HEIGHT ? NaN : height;
        };
    },
});

const unzip = async ({name, path}, filter) => {
    const bytes = await readFile(path);

    try {
        return unzipSync(bytes, {filter});
    } catch (cause) {
        throw new MapError(`${name} is cut off or damaged. Download it again.`, {kind: 'elevation', cause});
    }
};

// Or the app would say that the map file is at fault.
const blameElevation = (error) => {
    throw error instanceof MapError ? new MapError(error.message, {kind: 'elevation', cause: error}) : error;
};

/** The one-degree cells in a file or at a URL, as `{name, size, bbox, load}`. `load()` gives `heightAt(column, row)`, which is NaN in a void. */
export const listCells = async (source, job) => {
    const file = await localFile(source, job).catch(blameElevation);
    const {size} = await stat(file.path);

    if (!(await signatureOf(file.path)).startsWith(ZIP)) {
        return [withHeights(describe(file.name, size), () => readFile(file.path))];
    }
    if (size > MAX_FILE_BYTES) {
        throw new MapError(`${file.name} is larger than ${MAX_FILE_BYTES / 2 ** 20} MB. Unpack the .hgt files that you need from it.`, {kind: 'elevation'});
    }

    const entries = [];

    await unzip(file, (entry) => {
        entries.push(entry);

        return false;
    });

    const cells = entries
        .filter(({name}) => /(^|\/)[^./][^/]*\.hgt$/i.test(name))
        .map(({name, originalSize}) => withHeights(describe(name, originalSize), async () => (await unzip(file, (entry) => entry.name === name))[name]));

    if (cells.length === 0) {
        throw new MapError(`${file.name} holds no .hgt file.`, {kind: 'elevation'});
    }

    return cells;
};
