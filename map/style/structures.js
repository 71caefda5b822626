import {OBSTACLES} from '../../rules/map/kinds.js';
import {LINE_LOOKS} from '../../rules/map/palette.js';
import {DETAIL, KIND, all, choose, faded, fromTiles, isKind, isShape, lineLook, oneOf, scaled} from './expressions.js';

const [earth, roads, buildings, fieldDetail] = ['earth', 'roads', 'buildings', 'field_detail'].map(fromTiles);

const ROUND = {'line-cap': 'round', 'line-join': 'round'};
const IN_TUNNEL = ['to-boolean', ['get', 'is_tunnel']];
const IS_ROAD = ['any', isKind('highway', 'major_road', 'minor_road'), oneOf(DETAIL, ['living_street', 'runway', 'taxiway'])];
const IS_TRACK = all(isKind('path'), ['==', DETAIL, 'track']);
const IS_PATH = all(isKind('path'), ['!', IN_TUNNEL], ['!', oneOf(DETAIL, ['track', 'sidewalk', 'crossing', 'corridor'])]);
const IS_RUIN = ['==', DETAIL, 'ruins'];

const ROAD_WIDTH = choose(
    KIND,
    [
        ['highway', 7],
        ['major_road', LINE_LOOKS.road.width],
    ],
    choose(DETAIL, [['service', 2.8]], 4.2),
);

const IS_OUTLINE = ['!', isShape('Point')];

const byObstacle = (valueOf, fallback) =>
    choose(
        KIND,
        Object.entries(OBSTACLES).map(([look, kinds]) => [kinds, valueOf(LINE_LOOKS[look])]),
        fallback,
    );

/** The cross strokes that tell a line from others: a fence's posts, a cliff's teeth. */
const ticks = (layer, look, kinds, palette) => {
    const strokes = {...LINE_LOOKS[look], ...LINE_LOOKS[look].ticks};

    return layer(`${look}-ticks`, 'line', {
        minzoom: 14.5,
        filter: all(IS_OUTLINE, isKind(...kinds)),
        paint: {...lineLook(palette, strokes), 'line-offset': scaled(strokes.offset ?? 0)},
    });
};

const trail = (id, filter, minzoom, paint) => roads(id, 'line', {minzoom, filter, layout: {'line-join': 'round'}, paint});

const bedLook = (palette, {bed, bedWidth}) => ({...lineLook(palette, {color: bed, width: bedWidth}), 'line-opacity': 0.62});

/** Ways, buildings and obstacles. Tracks and paths lie on a pale bed, which lifts them off forest and contours. */
export const structureLayers = (palette) => [
    earth('cliffs', 'line', {minzoom: 13, filter: all(IS_OUTLINE, isKind('cliff')), paint: lineLook(palette, LINE_LOOKS.cliff)}),
    ticks(earth, 'cliff', ['cliff'], palette),
    trail('path-beds', IS_PATH, 13, bedLook(palette, LINE_LOOKS.path)),
    trail('track-beds', IS_TRACK, 13, bedLook(palette, LINE_LOOKS.track)),
    trail('paths', IS_PATH, 12, lineLook(palette, LINE_LOOKS.path)),
    trail('tracks', IS_TRACK, 11, lineLook(palette, LINE_LOOKS.track)),
    roads('road-edges', 'line', {
        minzoom: 10,
        filter: ['any', all(IS_ROAD, ['!', IN_TUNNEL]), all(isKind('rail'), ['!', IN_TUNNEL])],
        layout: ROUND,
        paint: {
            'line-color': choose(KIND, [['rail', palette.power]], palette.roadEdge),
            'line-width': scaled(choose(KIND, [['rail', 2.4]], ['+', ROAD_WIDTH, LINE_LOOKS.road.bedWidth - LINE_LOOKS.road.width])),
        },
    }),
    roads('roads', 'line', {
        filter: IS_ROAD,
        layout: {...ROUND, 'line-sort-key': ROAD_WIDTH},
        paint: {
            'line-color': [
                'case',
                IN_TUNNEL,
                faded(palette.minorRoad, 0.4),
                isKind('highway'),
                palette.highway,
                isKind('major_road'),
                palette.majorRoad,
                palette.minorRoad,
            ],
            'line-width': scaled(ROAD_WIDTH),
        },
    }),
    buildings('buildings', 'fill', {
        minzoom: 12,
        filter: all(isShape('Polygon'), isKind('building')),
        paint: {
            'fill-color': ['case', IS_RUIN, palette.rock, ['==', DETAIL, 'bunker'], palette.structure, palette.building],
            'fill-outline-color': palette.buildingEdge,
        },
    }),
    buildings('ruined-buildings', 'line', {minzoom: 14, filter: IS_RUIN, paint: lineLook(palette, LINE_LOOKS.ruins)}),
    fieldDetail('ruined-walls', 'line', {minzoom: 14, filter: all(IS_OUTLINE, isKind('ruins')), paint: lineLook(palette, LINE_LOOKS.ruins)}),
    fieldDetail('obstacles', 'line', {
        minzoom: 13,
        filter: all(IS_OUTLINE, isKind(...Object.values(OBSTACLES).flat())),
        paint: {'line-color': byObstacle(({color}) => palette[color], palette.barrier), 'line-width': scaled(byObstacle(({width}) => width, 1))},
    }),
    ...['earthwork', 'fence', 'powerLine'].map((look) => ticks(fieldDetail, look, OBSTACLES[look], palette)),
    roads('cableways', 'line', {minzoom: 13, filter: isKind('aerialway'), paint: lineLook(palette, LINE_LOOKS.powerLine)}),
];
