import GeoJSONVT from 'geojson-vt';
import {tileIdToZxy} from 'pmtiles';
import {signedArea, toPairs} from './geometry.js';
import {tileIdsIn} from './grid.js';
import {LAYERS, MAX_ZOOM} from './schema.js';
import {BUFFER, encodeTile, EXTENT, POINTS} from './vectorTile.js';

const TILES_AHEAD = 4;

const GEOMETRIES = {
    point: (position) => ({type: 'Point', coordinates: position}),
    line: (paths) => ({type: 'MultiLineString', coordinates: paths.map(toPairs)}),
    area: (polygons) => ({type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(toPairs))}),
};

// The slicer reads each geometry once, so pairs exist for only one feature at a time.
class LazyFeature {
    constructor(feature) {
        this.properties = feature;
    }

    get geometry() {
        const {shape, parts} = this.properties;

        this.properties.parts = null;

        return GEOMETRIES[shape](parts);
    }
}

const sizeOf = ({layer, parts}) => (layer === 'landuse' ? parts.reduce((sum, [shell]) => sum + Math.abs(signedArea(shell)), 0) : 0);

const isTraced = ({layer}) => layer === 'contours' || layer === 'relief';

const indexOf = (features, maxZoom) => {
    // Large areas come first, so that a meadow mapped on top of a forest is drawn on top of it.
    const ordered = features.map((feature) => ({feature, size: sizeOf(feature)})).sort((a, b) => b.size - a.size);

    return new GeoJSONVT(
        {type: 'FeatureCollection', features: ordered.map(({feature}) => new LazyFeature(feature))},
        {maxZoom, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER},
    );
};

/** Yields `{tileId, bytes}` for every zoom, in order of id. It uses up the features. */
export async function* sliceTiles(features, bbox, onProgress) {
    // The slicer simplifies every zoom but its deepest. Traced lines have far more points than they need, so theirs is one that is never cut.
    const indexes = [
        indexOf(
            features.filter((feature) => !isTraced(feature)),
            MAX_ZOOM,
        ),
        indexOf(features.filter(isTraced), MAX_ZOOM + 1),
    ];
    const tileIds = Array.from({length: MAX_ZOOM + 1}, (_, z) => tileIdsIn(bbox, z)).flat();

    const encode = (tileId) => {
        const [z, x, y] = tileIdToZxy(tileId);
        const layers = new Map(LAYERS.map((layer) => [layer, []]));

        // Taken out of the index, which would otherwise keep every tile. It cuts deeper tiles from a copy of its own.
        for (const cut of indexes.flatMap((index) => index.getTileRaw(z, x, y)?.features.splice(0) ?? [])) {
            const {layer, shape, properties} = cut.tags;

            if (properties.min_zoom <= z) {
                layers
                    .get(layer)
                    .push(shape === 'point' ? {type: POINTS, properties, paths: [[cut.x, cut.y]]} : {type: cut.type, properties, paths: cut.geometry});
            }
        }

        return encodeTile(layers);
    };

    // Compression runs on Node's worker pool while the next tiles are cut.
    const ahead = tileIds.slice(0, TILES_AHEAD).map(encode);

    for (const [i, tileId] of tileIds.entries()) {
        const bytes = await ahead.shift();

        if (i + TILES_AHEAD < tileIds.length) {
            ahead.push(encode(tileIds[i + TILES_AHEAD]));
        }
        onProgress((i + 1) / tileIds.length);
        if (bytes) {
            yield {tileId, bytes};
        }
    }
}
