// MapLibre compiles one shader for each mix of fixed and per-feature paint properties, and that is the largest cost of the first frame.
// Giving all layers of a type the same mix halves the number of shaders.

const PER_FEATURE = {fill: ['fill-color', 'fill-outline-color'], line: ['line-color', 'line-width'], symbol: ['text-color']};

const isByZoom = (value) => value[0] === 'interpolate';

/** The same value, but one that the renderer cannot tell is the same for every feature. */
const perFeature = (value) => (JSON.stringify(value).includes('"get"') ? value : ['case', ['has', ''], value, value]);

const STOPS_FROM = 3;

const spread = (value) => (isByZoom(value) ? value.map((part, index) => (index > STOPS_FROM && index % 2 === 0 ? perFeature(part) : part)) : perFeature(value));

export const shareShaders = (layer) => ({
    ...layer,
    paint: Object.fromEntries(Object.entries(layer.paint).map(([name, value]) => [name, PER_FEATURE[layer.type].includes(name) ? spread(value) : value])),
});
