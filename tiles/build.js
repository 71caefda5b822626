import {mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {writeArchive} from './archive/writer.js';
import {checkInside, chooseArea} from './area.js';
import {formatBox} from './boxes.js';
import {ringOf} from './geometry.js';
import {MapError} from './mapError.js';
import {openExtract} from './osm/extract.js';
import {buildFeatures} from './osm/features.js';
import {measureExtent, selectElements} from './osm/select.js';
import {LAYERS, MAX_ZOOM} from './schema.js';
import {sliceTiles} from './slice.js';
import {buildTerrain, findCells} from './terrain/features.js';

const OSM_CREDIT = {attribution: '© OpenStreetMap contributors'};

const extentOf = async (extract, job) => {
    const extent = await measureExtent(extract, job);

    if (!(extent[0] < extent[2] && extent[1] < extent[3])) {
        throw new MapError('The extract has too few nodes to cover an area. It may be cut off, or exported without them.', {kind: 'cutOff'});
    }

    return extent;
};

const readFeatures = async (extract, {bbox, drawn}, job) => {
    const selection = await selectElements(extract, drawn, job);

    if (!selection.hasWays) {
        throw new MapError('The extract has no ways, so it is probably cut off. Download it again.', {kind: 'cutOff'});
    }

    const features = buildFeatures(selection, drawn, job);

    if (features.length === 0) {
        checkInside(bbox, await extentOf(extract, job));
        throw new MapError(`The extract has nothing to draw in ${formatBox(bbox)}. Check that it is the extract for this area.`, {kind: 'empty'});
    }

    return features;
};

const collect = async ({osm, bbox: given, dems = [], checkBox}, job) => {
    const extract = await openExtract(osm, job);

    try {
        const wanted = given ?? extract.bbox ?? (await extentOf(extract, job));

        checkBox?.(wanted);

        const area = chooseArea(wanted, extract.bbox, job);
        const cells = await findCells(dems, area.bbox, job);
        const ground = {layer: 'earth', shape: 'area', properties: {kind: 'earth', min_zoom: 0}, parts: [[ringOf(area.drawn)]]};

        return {bbox: area.bbox, features: [ground, ...(await readFeatures(extract, area, job)), ...(await buildTerrain(cells, area.drawn, job))]};
    } finally {
        await extract.close();
    }
};

/**
 * Builds the archive `out` from `osm` and `dems` (files or URLs) within `bbox`, or all of the extract. `out` appears whole or not at all.
 * `onProgress(stage, share)` follows the work, `checkBox(bbox)` may refuse the area, and `about` replaces the archive's OpenStreetMap credit.
 */
export const buildMap = async ({out, about = OSM_CREDIT, signal, onProgress = () => {}, mostUnpackedBytes = Infinity, ...inputs}) => {
    await mkdir(dirname(out), {recursive: true});

    // Beside the result, since a rename is atomic only within one disk.
    const scratch = await mkdtemp(join(dirname(out), '.building-'));
    const warnings = [];
    const warningKinds = [];
    const warn = (text, kind) => {
        warnings.push(text);
        warningKinds.push(kind);
    };
    const stage = (name) => (share) => {
        signal?.throwIfAborted();
        onProgress(name, share);
    };

    try {
        const {bbox, features} = await collect(inputs, {scratch, signal, stage, warn, mostUnpackedBytes});
        const used = new Set(features.map(({layer}) => layer));
        const layers = LAYERS.filter((id) => used.has(id)).map((id) => ({id, fields: {}, minzoom: 0, maxzoom: MAX_ZOOM}));
        const path = join(scratch, 'map.pmtiles');
        const written = await writeArchive(path, sliceTiles(features, bbox, stage('Writing tiles')), {bbox, metadata: {...about, vector_layers: layers}});

        await rename(path, out);

        return {...written, bbox, featureCount: features.length, warnings, warningKinds};
    } finally {
        await rm(scratch, {recursive: true, force: true});
    }
};
