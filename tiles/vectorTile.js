import {promisify} from 'node:util';
import zlib from 'node:zlib';
import vtPbf from 'vt-pbf';

export const EXTENT = 4096;
export const BUFFER = 64;

const gzip = promisify(zlib.gzip);

/** A gzipped tile from a Map of layer name to features in geojson-vt's form, or null when there are none. */
export const encodeTile = async (layers) => {
    const filled = [...layers].filter(([, features]) => features.length > 0).map(([name, features]) => [name, {features}]);

    return filled.length === 0 ? null : gzip(vtPbf.fromGeojsonVt(Object.fromEntries(filled), {version: 2, extent: EXTENT}));
};
