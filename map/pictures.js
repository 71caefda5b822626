import {toByteArray} from 'base64-js';
import {cornersOf} from '../rules/pictureCorners.js';

const LOWEST_OVERLAY = 'feature-areas';
const DOWNLOAD_TIMEOUT_MS = 10 * 60 * 1000;
const RETRY_MS = 10000;
// A painted map is mostly white paper, which would give its reader away at night.
const BRIGHTNESS = {light: 1, dark: 0.55};

const layerIdOf = ({id, properties}) => `picture ${id ?? ''} ${properties.pictureId}`;

// The renderer starts at the upper left and goes clockwise.
const coordinatesOf = ({geometry}) => cornersOf(geometry).reverse();

const sizeOf = ({geometry}) => {
    const [[left, bottom], , [right, top]] = cornersOf(geometry);

    return Math.hypot(right - left, top - bottom);
};

/** The site's own pictures, under all other overlays. `ask` is the channel's. Gives the function that makes the map follow the scene. */
export const createPictures = (map, scene, ask) => {
    const loadings = new Map();

    const load = async (layerId, pictureId, signal) => {
        const encoded = await ask('picture', pictureId, {signal, timeoutMs: DOWNLOAD_TIMEOUT_MS}).catch(() => null);
        const image = encoded && (await createImageBitmap(new Blob([toByteArray(encoded)])).catch(() => null));

        if (signal.aborted) {
            return;
        }
        if (image) {
            map.getSource(layerId).updateImage({image});
        } else {
            setTimeout(() => signal.aborted || load(layerId, pictureId, signal), RETRY_MS);
        }
    };

    // The base map's names would be printed over the picture's own.
    const lowerBaseNames = () => {
        const layerIds = map.getLayersOrder();
        const above = layerIds.slice(layerIds.indexOf(LOWEST_OVERLAY));

        above.filter((id) => map.getLayer(id).source === 'base').forEach((id) => map.moveLayer(id, LOWEST_OVERLAY));
    };

    const add = (layerId, feature) => {
        const loading = new AbortController();
        const paint = {'raster-fade-duration': 0, 'raster-brightness-max': BRIGHTNESS[scene.theme]};

        loadings.set(layerId, loading);
        lowerBaseNames();
        map.addSource(layerId, {type: 'image', coordinates: coordinatesOf(feature)});
        map.addLayer({id: layerId, type: 'raster', source: layerId, paint}, LOWEST_OVERLAY);
        load(layerId, feature.properties.pictureId, loading.signal);
    };

    const remove = (layerId) => {
        loadings.get(layerId).abort();
        loadings.delete(layerId);
        map.removeLayer(layerId).removeSource(layerId);
    };

    return () => {
        const shown = [...scene.features.filter(({properties}) => scene.layers[properties.layer]), ...scene.previewFeatures];
        // A preview stands in for the stored picture with its id.
        const wanted = new Map(shown.filter(({properties}) => properties?.pictureId).map((feature) => [layerIdOf(feature), feature]));

        [...loadings.keys()].filter((layerId) => !wanted.has(layerId)).forEach(remove);
        // A detail lies on top of an overview.
        for (const [layerId, feature] of [...wanted].sort(([, one], [, other]) => sizeOf(other) - sizeOf(one))) {
            if (loadings.has(layerId)) {
                map.getSource(layerId).setCoordinates(coordinatesOf(feature));
            } else {
                add(layerId, feature);
            }
            map.moveLayer(layerId, LOWEST_OVERLAY);
            map.setPaintProperty(layerId, 'raster-opacity', (feature.properties.opacityPercent ?? 100) / 100);
        }
    };
};
