import {groundLayers} from './ground.js';
import {nameLayers} from './names.js';
import {OVERLAY_SOURCES, areaLayers, markerLayers, markerNameLayers} from './overlays.js';
import {structureLayers} from './structures.js';

const asLabel = (layer) => ({...layer, metadata: {...layer.metadata, isLabel: true}});

const labelLayers = (palette) => [...nameLayers(palette), ...markerNameLayers(palette)].map(asLabel);

// The renderer compiles a shader for each mix of fixed and per-feature paint, which is the largest cost of the first frame.
// So a line's colour and width are either both fixed or both per feature.

/** The whole style. `base` is the source of the tiles, and `dataOf(source)` gives an overlay's first data, so that the first frame has everything. */
export const buildStyle = ({palette, base, dataOf, visibilityOf}) => ({
    version: 8,
    transition: {duration: 0},
    sources: {base, ...Object.fromEntries(OVERLAY_SOURCES.map((source) => [source, {type: 'geojson', data: dataOf(source), buffer: 32}]))},
    layers: [...groundLayers(palette), ...structureLayers(palette), ...areaLayers(palette), ...labelLayers(palette), ...markerLayers(palette)].map((layer) => ({
        ...layer,
        layout: {...layer.layout, visibility: visibilityOf(layer)},
    })),
});
