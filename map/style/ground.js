import {COVERS} from '../../rules/map/kinds.js';
import {LINE_LOOKS} from '../../rules/map/palette.js';
import {DETAIL, KIND, all, byZoom, choose, faded, fromTiles, isKind, isShape, lineLook, oneOf, scaled} from './expressions.js';

const [earth, landcover, landuse, relief, contours, water] = ['earth', 'landcover', 'landuse', 'relief', 'contours', 'water'].map(fromTiles);

const cover = (palette) => ({
    filter: all(isShape('Polygon'), isKind(...Object.values(COVERS).flat())),
    paint: {
        'fill-antialias': false,
        'fill-color': choose(
            KIND,
            Object.entries(COVERS).map(([color, kinds]) => [kinds, palette[color]]),
            palette.paper,
        ),
    },
});

const IS_MAJOR = ['to-boolean', ['get', 'major']];
const isWaterway = (condition) => all(isShape('LineString'), ['!', ['to-boolean', ['get', 'is_tunnel']]], condition);
const IS_DITCH = ['any', isKind('ditch', 'drain'), oneOf(DETAIL, ['ditch', 'drain']), ['to-boolean', ['get', 'intermittent']]];
const IS_RIVER = isKind('river', 'canal');

const flowing = (palette, id, condition, width) =>
    water(id, 'line', {
        filter: isWaterway(all(['!', IS_DITCH], condition)),
        layout: {'line-cap': 'round', 'line-join': 'round'},
        paint: lineLook(palette, {...LINE_LOOKS.stream, width}),
    });

/** Land cover, relief and water. */
export const groundLayers = (palette) => [
    earth('earth', 'fill', {filter: isShape('Polygon'), paint: {'fill-color': palette.paper, 'fill-antialias': false}}),
    landcover('landcover', 'fill', {maxzoom: 8, ...cover(palette)}),
    landuse('landuse', 'fill', cover(palette)),
    // The bands are nested, so their faint tints add up to a smooth slope.
    relief('relief', 'fill', {
        paint: {'fill-antialias': false, 'fill-color': choose(KIND, [['light', palette.light]], palette.shadow)},
    }),
    landuse('land-edges', 'line', {
        minzoom: 12,
        filter: isKind(...COVERS.forest, 'military'),
        paint: {'line-color': choose(KIND, [['military', palette.military]], palette.forestEdge), 'line-width': scaled(choose(KIND, [['military', 2]], 1))},
    }),
    contours('contours', 'line', {
        minzoom: 11,
        metadata: {toggle: 'terrain'},
        paint: {
            'line-color': ['case', IS_MAJOR, palette.contour, faded(palette.contour, 0.55)],
            'line-width': byZoom(12, ['case', IS_MAJOR, 0.7, 0.4], 16, ['case', IS_MAJOR, 1.3, 0.7]),
            'line-opacity': byZoom(12, 0.3, 15, 0.62),
        },
    }),
    water('ditches', 'line', {minzoom: 13, filter: isWaterway(IS_DITCH), paint: lineLook(palette, LINE_LOOKS.ditch)}),
    flowing(palette, 'streams', ['!', IS_RIVER], LINE_LOOKS.stream.width),
    flowing(palette, 'rivers', IS_RIVER, 2 * LINE_LOOKS.stream.width),
    water('water', 'fill', {filter: isShape('Polygon'), paint: {'fill-color': palette.water, 'fill-antialias': false}}),
    water('shores', 'line', {
        minzoom: 12,
        filter: all(isShape('Polygon'), ['!', isKind('ocean')]),
        paint: {'line-color': palette.waterLine, 'line-width': scaled(1)},
    }),
];
