import {LINE_LOOKS} from '../../rules/map/palette.js';
import {ALWAYS_DRAWN, all, byZoom, inked, isShape, text} from './expressions.js';

export const OVERLAY_SOURCES = ['features', 'grid', 'zones', 'objectives', 'me', 'people', 'marks'];

const COLOR = ['get', 'color'];
const WIDTH = ['get', 'width'];
const ICON = ['get', 'icon'];
const IS_FIELD = ['==', ['get', 'layer'], 'field'];
const IS_ZONE = ['==', ['get', 'layer'], 'zone'];
const HAS_OUTLINE = ['!', isShape('Point')];
const IS_CLUSTER = ['has', 'count'];
const IS_PIN = ['has', 'pin'];
const CALLSIGNS_FROM_ZOOM = 15;
const GRID_WIDTH = ['case', ['get', 'major'], 1.4, 0.65];
const COUNT_SIZE = 12;
const CALLSIGN_SIZE = 12;
const LARGEST_PERSON = 1.05;
const PERSON_SIZE = byZoom(12, 0.65, 14, 0.8, 16, 0.95, 17, LARGEST_PERSON);

/** The scale of objectives' tags, which grow from zoom 13 to 15. */
export const tagSizeAt = (zoom) => Math.min(1, Math.max(0.76, 0.76 + (zoom - 13) * 0.12));

const isNamedFrom = (zoom) => ['any', ['>=', ['zoom'], zoom], ['get', 'named']];

const shift = (unit) => ['semiliteral', ['shiftX', 'shiftY'].map((axis) => ['/', ['get', axis], unit])];

const TAG = {
    'icon-size': byZoom(...[13, 15].flatMap((zoom) => [zoom, ['*', tagSizeAt(zoom), ['get', 'size']]])),
    'icon-anchor': 'bottom',
    'icon-offset': shift(1),
    'symbol-z-order': 'source',
};

const from = (source) => (id, type, rest) => ({id, type, source, ...rest});
const [features, grid, zones, objectives, me, people, marks] = OVERLAY_SOURCES.map(from);

const tint = (layer, id, filter = isShape('Polygon')) => layer(id, 'fill', {filter, paint: {'fill-color': ['get', 'tint'], 'fill-antialias': false}});

const outline = (layer, id, filter, paint) => layer(id, 'line', {filter, layout: {'line-join': 'round'}, paint: {'line-color': COLOR, ...paint}});

/** What lies on the ground, under its names: the event's layers, the grid, and the circles of objectives and accuracy. */
export const areaLayers = (palette) => [
    tint(features, 'feature-areas'),
    features('feature-hatching', 'fill', {
        filter: all(isShape('Polygon'), ['has', 'hatching']),
        paint: {'fill-pattern': ['get', 'hatching'], 'fill-antialias': false},
    }),
    outline(features, 'feature-casings', all(HAS_OUTLINE, ['has', 'casing']), {
        'line-color': ['get', 'casing'],
        'line-width': byZoom(12, ['+', WIDTH, 0.2], 16, ['+', WIDTH, 2]),
    }),
    outline(features, 'field-glow', all(HAS_OUTLINE, IS_FIELD), {
        'line-width': byZoom(12, ['+', WIDTH, 1.8], 16, ['+', WIDTH, 8.8]),
        'line-opacity': 0.16,
    }),
    outline(features, 'field-lines', all(HAS_OUTLINE, IS_FIELD), {
        'line-width': byZoom(12, 1.4, 16, LINE_LOOKS.field.width),
        'line-dasharray': LINE_LOOKS.field.dash,
    }),
    outline(features, 'feature-lines', all(HAS_OUTLINE, ['!', IS_FIELD]), {'line-width': byZoom(12, ['-', WIDTH, 1], 16, WIDTH)}),
    grid('grid', 'line', {
        metadata: {toggle: 'grid'},
        paint: {'line-color': palette.grid, 'line-opacity': 0.6, 'line-width': byZoom(12, GRID_WIDTH, 18, ['*', 1.3, GRID_WIDTH])},
    }),
    ...['zones', 'objectives', 'me', 'people', 'marks'].flatMap((source) => [
        tint(from(source), `${source}-areas`),
        outline(from(source), `${source}-outlines`, HAS_OUTLINE, {'line-width': byZoom(12, ['*', 0.7, WIDTH], 15, WIDTH)}),
    ]),
];

const markers = (layer, id, filter, layout, paint = {}) =>
    layer(id, 'symbol', {filter: all(isShape('Point'), filter), layout: {'icon-image': ICON, ...ALWAYS_DRAWN, ...layout}, paint});

/** These lie beneath the markers, so that a name takes only the room that the markers leave. */
export const markerNameLayers = (palette) => [
    features('feature-line-names', 'symbol', {
        minzoom: 13,
        filter: ['any', isShape('LineString'), all(isShape('Polygon'), IS_FIELD)],
        layout: {...text(['get', 'name'], 12, 'bold'), 'symbol-placement': 'line', 'symbol-spacing': 500, 'text-offset': [0, -1]},
        paint: inked(palette, ['get', 'ink']),
    }),
    features('feature-names', 'symbol', {
        minzoom: 13,
        filter: isShape('Point'),
        layout: {
            ...text(['get', 'name'], 12, 'bold'),
            'text-anchor': ['case', ['has', 'icon'], 'top', 'center'],
            'text-offset': ['case', IS_ZONE, ['literal', [0, 1.4]], ['literal', [0, 0.8]]],
        },
        paint: inked(palette, ['get', 'ink']),
    }),
    people('callsigns', 'symbol', {
        filter: all(['has', 'callsign'], isNamedFrom(CALLSIGNS_FROM_ZOOM)),
        layout: {
            ...text(['get', 'callsign'], CALLSIGN_SIZE, 'bold'),
            'text-variable-anchor': ['top', 'left', 'right'],
            'text-radial-offset': ['/', ['+', ['*', ['get', 'reach'], LARGEST_PERSON], 2], CALLSIGN_SIZE],
            'text-max-width': 20,
            'text-padding': 1,
        },
        paint: inked(palette, ['case', ['get', 'stale'], palette.softInk, palette.ink], 1.8),
    }),
    objectives('objective-names', 'symbol', {
        filter: all(isShape('Point'), ['!', IS_PIN], isNamedFrom(14)),
        layout: {...text(['get', 'label'], 12.5, 'bold'), 'text-anchor': 'top', 'text-offset': [0, 0.45], 'text-max-width': 9},
        paint: inked(palette, palette.ink, 2),
    }),
];

/** Markers are always drawn. */
export const markerLayers = (palette) => [
    markers(features, 'feature-points', all(['has', 'icon'], ['!=', ['get', 'layer'], 'hq'], ['!', IS_ZONE]), {'icon-allow-overlap': false}),
    markers(features, 'zone-symbols', all(['has', 'icon'], IS_ZONE), {'icon-size': byZoom(12, 0.6, 15, 1)}),
    markers(zones, 'preview-points', true),
    markers(objectives, 'pins', IS_PIN, {'icon-anchor': 'bottom', 'icon-size': byZoom(13, 0.8, 16, 1.4)}),
    markers(features, 'headquarters', all(['has', 'icon'], ['==', ['get', 'layer'], 'hq']), {'icon-offset': [8, -13]}),
    markers(objectives, 'objectives', ['!', IS_PIN], TAG),
    // People come above tags and flags: those are large enough to be read with a marker on them, but would hide one whole.
    markers(me, 'me', true),
    markers(people, 'people', ['!', IS_CLUSTER], {'icon-size': PERSON_SIZE, 'symbol-z-order': 'source'}),
    markers(
        people,
        'clusters',
        IS_CLUSTER,
        {
            'icon-offset': shift(1),
            ...text(['get', 'count'], COUNT_SIZE, 'bold'),
            'text-offset': shift(COUNT_SIZE),
            'text-allow-overlap': true,
        },
        {'text-color': ['get', 'ink']},
    ),
    markers(people, 'leaders', ['==', ['get', 'leader'], true], {'icon-size': PERSON_SIZE, 'symbol-z-order': 'source'}),
    // The chosen mission's tags, which are the enlarged ones, once more above the crowd.
    markers(objectives, 'chosen-objectives', all(['!', IS_PIN], ['>', ['get', 'size'], 1]), TAG),
    markers(people, 'selection', ['has', 'selected'], {'icon-image': ['get', 'selected'], 'icon-size': LARGEST_PERSON}),
    // Last, so that no crowd can hide a call for help.
    markers(
        marks,
        'marks',
        true,
        {'icon-offset': [0, -19], ...text(['get', 'label'], 14, 'bold'), 'text-anchor': 'bottom', 'text-offset': [0, -3.1], 'text-optional': true},
        inked(palette, palette.ink, 2.2),
    ),
];
