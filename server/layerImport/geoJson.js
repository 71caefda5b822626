import {brokenJson, foreignProjection, notAMapFile} from '../../rules/problems/layers.js';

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

/** The first text or number under one of the keys, in any letter case. */
const textAt = (entries, ...keys) =>
    keys
        .map((key) => entries.find(([own]) => own.toLowerCase() === key.toLowerCase())?.[1])
        .find((text) => text !== undefined)
        ?.toString();

const describe = (properties) => {
    const entries = Object.entries(typeof properties === 'object' ? properties : {}).filter(
        ([, value]) => typeof value === 'number' || (typeof value === 'string' && value !== ''),
    );
    const wordAt = (key) => textAt(entries, key)?.trim().toLowerCase();

    return {
        name: textAt(entries, 'name', 'title', 'label', 'callsign'),
        properties: {layer: wordAt('layer'), visibility: wordAt('visibility'), factionId: wordAt('factionId'), factionName: textAt(entries, 'factionName')},
    };
};

export const readGeoJson = (text, onItem, spendPoints) => {
    spendBrackets(text, spendPoints);

    const root = parseJson(text);
    const system = root.crs?.properties?.name ?? root.crs?.properties?.code;

    if (['string', 'number'].includes(typeof system) && !DEGREES.test(system)) {
        throw foreignProjection({system: String(system).slice(0, 100)});
    }
    for (const feature of featuresOf(root)) {
        onItem({...describe(feature?.properties ?? {}), geometry: feature?.coordinates || feature?.geometries ? feature : feature?.geometry});
    }
};
