import {brokenJson, foreignProjection, notAMapFile} from '../../rules/problems/layers.js';

const NAME_KEYS = ['name', 'Name', 'NAME', 'title', 'label'];

// WGS 84 in two and three dimensions, then ETRS89 and NAD83, which are within about a metre of it.
const DEGREES = /(CRS:?84h?|\b(4326|4979|4258|4269))$/i;

const parseJson = (text) => {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw brokenJson({detail: error.message.slice(0, 100)});
    }
};

const featuresOf = (root) => {
    if (Array.isArray(root)) {
        return root;
    }
    if (root.type === 'FeatureCollection' && Array.isArray(root.features)) {
        return root.features;
    }
    if (root.type === 'Feature' || root.coordinates || root.geometries) {
        return [root];
    }
    throw notAMapFile();
};

// Each point opens a bracket, and it is the lists and objects that cost memory. So they are counted before any is built.
const spendBrackets = (text, spendPoints) => {
    for (const bracket of '[{') {
        for (let at = text.indexOf(bracket); at >= 0; at = text.indexOf(bracket, at + 1)) {
            spendPoints(1);
        }
    }
};

export const readGeoJson = (text, onItem, spendPoints) => {
    spendBrackets(text, spendPoints);

    const root = parseJson(text);
    const system = root.crs?.properties?.name ?? root.crs?.properties?.code;

    if (['string', 'number'].includes(typeof system) && !DEGREES.test(system)) {
        throw foreignProjection({system: String(system).slice(0, 100)});
    }
    for (const feature of featuresOf(root)) {
        const properties = feature?.properties ?? {};

        onItem({
            name: NAME_KEYS.map((key) => properties[key]).find((name) => typeof name === 'number' || (typeof name === 'string' && name !== '')),
            geometry: feature?.coordinates || feature?.geometries ? feature : feature?.geometry,
            properties,
        });
    }
};
