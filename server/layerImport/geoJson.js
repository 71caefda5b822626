import {brokenJson, foreignProjection, notAMapFile} from '../../rules/problems/layers.js';
import {colorIn, describeItem, isHidden, readValues} from './properties.js';

const DEEPEST_FOLDER = 8;

// WGS 84 in two and three dimensions, then ETRS89 and NAD83, which are within about a metre of it.
const DEGREES = /(CRS:?84h?|\b(4326|4979|4258|4269))$/i;

const parseJson = (text) => {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw brokenJson({detail: error.message.slice(0, 100)});
    }
};

// Each point opens a bracket, and it is the lists and objects that cost memory. So they are counted before any is built.
const spendBrackets = (text, spendPoints) => {
    for (const bracket of '[{') {
        for (let at = text.indexOf(bracket); at >= 0; at = text.indexOf(bracket, at + 1)) {
            spendPoints(1);
        }
    }
};

// uMap keeps its styles one level down.
const valuesOf = (owner) => readValues({...owner?._storage_options, ...owner?._umap_options, ...owner});

const isGeometry = (node) => Boolean(node?.coordinates || node?.geometries);

const listIn = (node) => [node, node?.features, node?.layers, node?.state?.features].filter(Array.isArray);

// CalTopo lists its folders among the features.
const isFolder = (feature) => feature?.properties?.class === 'Folder' && !feature.geometry;

/** `around` has the values of the folders that hold the feature, the innermost first. */
const readFeature = (feature, around) => {
    const geometry = isGeometry(feature) ? feature : feature?.geometry;
    const {name, properties} = describeItem(valuesOf(feature?.properties), geometry);
    const folders = around.filter(({isRoot}) => !isRoot).map(({valueAt}) => valueAt('name', 'title'));

    properties.folder ??= folders.filter(Boolean).reverse().join(' / ');
    properties.color ??= around.map(({valueAt}) => colorIn(valueAt, geometry)).find(Boolean);
    properties.hidden ||= around.some(({valueAt}) => isHidden(valueAt));

    return {name, geometry, properties};
};

const readCollection = (collection, outer, onItem) => {
    const {_umap_options, _storage, properties} = collection;
    const around = [{valueAt: valuesOf({..._storage, ..._umap_options, ...properties}), isRoot: outer.length === 0}, ...outer];
    const members = listIn(collection).flat();
    const folders = new Map(members.filter(isFolder).map(({id, properties: own}) => [id, {valueAt: valuesOf(own)}]));

    for (const member of members.filter((each) => !isFolder(each))) {
        if (!Array.isArray(member) && listIn(member).length > 0 && around.length < DEEPEST_FOLDER) {
            readCollection(member, around, onItem);
        } else {
            const folder = member?.properties?.folderId && folders.get(member.properties.folderId);

            onItem(readFeature(member, folder ? [folder, ...around] : around));
        }
    }
};

/** Reads GeoJSON, with what simplestyle, CalTopo and uMap add to it, and a uMap backup. */
export const readGeoJson = (text, onItem, spendPoints) => {
    spendBrackets(text, spendPoints);

    const root = parseJson(text);
    const system = root.crs?.properties?.name ?? root.crs?.properties?.code;

    if (['string', 'number'].includes(typeof system) && !DEGREES.test(system)) {
        throw foreignProjection({system: String(system).slice(0, 100)});
    }
    if (root.type === 'Feature' || isGeometry(root)) {
        onItem(readFeature(root, []));
    } else if (Array.isArray(root) || ['FeatureCollection', 'umap'].includes(root.type) || root.state?.features) {
        readCollection(root, [], onItem);
    } else {
        throw notAMapFile();
    }
};
