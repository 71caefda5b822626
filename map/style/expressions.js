export const KIND = ['get', 'kind'];
export const DETAIL = ['get', 'kind_detail'];

export const oneOf = (input, values) => ['match', input, values, true, false];
export const isKind = (...kinds) => oneOf(KIND, kinds);
export const isShape = (type) => ['==', ['geometry-type'], type];
export const all = (...conditions) => ['all', ...conditions];

/** Maps `[values, output]` pairs. */
export const choose = (input, cases, fallback) => ['match', input, ...cases.flat(), fallback];

export const byZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];

/** A line width that is `width` at zoom 16, and grows more slowly than the ground does. */
export const scaled = (width) => [
    'interpolate',
    ['exponential', 1.4],
    ['zoom'],
    ...[
        [9, 0.18],
        [13, 0.54],
        [16, 1],
        [19, 2.1],
    ].flatMap(([zoom, share]) => [zoom, typeof width === 'number' ? width * share : ['*', width, share]]),
];

// The style names no glyphs, so labels are drawn in the device's own font. The renderer reads weight and slant from the first name.
export const fontOf = (variant) => [`Label ${variant}`, 'Roboto', 'system-ui'];

export const text = (field, size, font = 'regular') => ({'text-field': field, 'text-size': size, 'text-font': ['literal', fontOf(font)]});

export const inked = (palette, color, haloWidth = 1.5) => ({'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': haloWidth});

/** A palette colour, thinned. Opacity goes into colours because a per-feature opacity would need a shader of its own. */
export const faded = (hex, opacity) =>
    `${hex}${Math.round(opacity * 255)
        .toString(16)
        .padStart(2, '0')}`;

export const ALWAYS_DRAWN = {'icon-allow-overlap': true, 'icon-padding': 0};

export const lineLook = (palette, {color, width, dash}) => ({
    'line-color': palette[color],
    'line-width': scaled(width),
    ...(dash && {'line-dasharray': dash}),
});

/** Makes layers of one layer of the tiles. */
export const fromTiles = (sourceLayer) => (id, type, rest) => ({id, type, source: 'base', 'source-layer': sourceLayer, ...rest});
