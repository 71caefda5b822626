import {LANDMARK_KINDS} from '../../rules/map/kinds.js';
import {imageId} from '../images.js';
import {DETAIL, KIND, all, byZoom, choose, fromTiles, fontOf, inked, isKind, isShape, text} from './expressions.js';

const [contours, water, roads, pois, fieldDetail, places] = ['contours', 'water', 'roads', 'pois', 'field_detail', 'places'].map(fromTiles);

const NAME = ['get', 'name'];
const ALONG_LINE = {'symbol-placement': 'line', 'symbol-spacing': 360, 'text-max-angle': 32};

const byLandmark = (valueOf, fallback) =>
    choose(
        KIND,
        Object.entries(LANDMARK_KINDS).map(([name, kinds], index) => [kinds, valueOf(name, index)]),
        fallback,
    );

const landmarks = (palette) => ({
    minzoom: 12,
    filter: all(isShape('Point'), [
        '>=',
        ['zoom'],
        byLandmark((name) => ({peak: 12, bunker: 13, ruins: 13, tower: 13, gate: 15, viewpoint: 15, parking: 15})[name] ?? 14, 99),
    ]),
    layout: {
        'icon-image': byLandmark((name) => imageId('landmark', name), ''),
        'icon-size': byZoom(13, 0.8, 16, 1.1),
        'icon-padding': 0,
        // Close up, a bunker must not vanish because someone stands beside it.
        'icon-allow-overlap': ['step', ['zoom'], false, 15, true],
        'symbol-sort-key': byLandmark((name, index) => index, 99),
        ...text(['case', all(isKind('peak'), ['has', 'elevation']), ['concat', NAME, '\n', ['get', 'elevation']], isKind('parking'), '', NAME], 11.5),
        'text-anchor': 'top',
        'text-offset': [0, 0.8],
        'text-max-width': 8,
        'text-optional': true,
    },
    paint: inked(palette, palette.ink),
});

const settlementSize = (size) =>
    choose(
        DETAIL,
        [
            [['city', 'town'], size * 1.25],
            ['village', size * 1.1],
        ],
        size * 0.9,
    );

const IS_FIELD_NAME = ['==', DETAIL, 'locality'];

/** Later layers win where names compete for room. */
export const nameLayers = (palette) => [
    contours('contour-heights', 'symbol', {
        minzoom: 13,
        metadata: {toggle: 'terrain'},
        filter: ['to-boolean', ['get', 'major']],
        layout: {...ALONG_LINE, ...text(['to-string', ['get', 'ele']], 10, 'italic'), 'text-padding': 14},
        paint: {...inked(palette, palette.contourInk, 1), 'text-halo-color': palette.softHalo},
    }),
    water('water-names', 'symbol', {
        minzoom: 13,
        filter: all(isShape('LineString'), ['has', 'name']),
        layout: {...ALONG_LINE, ...text(NAME, 11.5, 'italic'), 'text-offset': [0, -0.8]},
        paint: inked(palette, palette.waterInk),
    }),
    roads('way-names', 'symbol', {
        minzoom: 14,
        filter: all(['has', 'name'], isKind('highway', 'major_road', 'minor_road', 'path')),
        layout: {...ALONG_LINE, ...text(NAME, byZoom(14, 10.5, 17, 12.5)), 'text-offset': [0, 0.95], 'text-padding': 6},
        paint: inked(palette, palette.softInk),
    }),
    pois('area-names', 'symbol', {
        minzoom: 13,
        filter: all(
            ['has', 'name'],
            [
                '>=',
                ['zoom'],
                choose(
                    KIND,
                    [
                        [['area', 'water', 'saddle'], 13],
                        [['building', 'rock', 'ford', 'memorial', 'park'], 15],
                    ],
                    99,
                ),
            ],
        ),
        layout: {...text(NAME, 12, 'italic'), 'text-max-width': 7, 'text-anchor': 'top', 'text-offset': [0, 0.5]},
        paint: inked(palette, choose(KIND, [['water', palette.waterInk]], palette.softInk)),
    }),
    fieldDetail('field-landmarks', 'symbol', landmarks(palette)),
    pois('landmarks', 'symbol', landmarks(palette)),
    places('places', 'symbol', {
        filter: all(['has', 'name'], ['>=', ['+', ['zoom'], 1], ['coalesce', ['get', 'min_zoom'], 0]]),
        layout: {
            ...text(NAME, byZoom(8, settlementSize(11), 15, settlementSize(14.5))),
            'text-font': ['case', IS_FIELD_NAME, ['literal', fontOf('italic')], ['literal', fontOf('bold')]],
            'text-letter-spacing': 0.04,
            'text-max-width': 7,
            'symbol-sort-key': ['coalesce', ['get', 'min_zoom'], 99],
        },
        paint: inked(palette, ['case', IS_FIELD_NAME, palette.softInk, palette.ink], 2),
    }),
];
