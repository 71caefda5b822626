import {promisify} from 'node:util';
import zlib from 'node:zlib';
import vtPbf from 'vt-pbf';

export const EXTENT = 4096;
export const BUFFER = 64;

export const [POINTS, LINES, POLYGONS] = [1, 2, 3];

const gzip = promisify(zlib.gzip);

const toPoints = (path) => {
    const points = [];

    for (let i = 0; i < path.length; i += 2) {
        points.push({x: path[i], y: path[i + 1]});
    }

    return points;
};

const toLayer = ([name, features]) => ({
    name,
    version: 2,
    extent: EXTENT,
    length: features.length,
    feature: (i) => ({type: features[i].type, properties: features[i].properties, loadGeometry: () => features[i].paths.map(toPoints)}),
});

/** A gzipped tile from a Map of layer name to `{type, properties, paths}`, or null when there are none. Points share one path. */
export const encodeTile = async (layers) => {
    const filled = [...layers].filter(([, features]) => features.length > 0);

    return filled.length === 0 ? null : gzip(vtPbf.fromVectorTileJs({layers: filled.map(toLayer)}));
};
