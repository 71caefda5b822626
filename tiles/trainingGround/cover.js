// Woods, fields and water. A natural outline is traced where some measure of the ground passes zero.
import {contours} from 'd3-contour';
import {ringContains} from '../geometry.js';
import {BROOK, heightAt, HILLS, POND, summitNear, TRIBUTARIES} from './land.js';
import {SITES} from './landmarks.js';
import {blob, closed, distanceTo, gap, noise, rectangle, spots} from './shapes.js';
import {POWER_LINE} from './structures.js';

const REACH_M = 2600;
const STEP_M = 13;

const FIELDS = [
    ['farmland', '-545 -40, -400 -55, -370 95, -450 150, -545 120'],
    ['meadow', '-545 130, -455 160, -570 250, -760 270, -765 110, -670 60, -550 60'],
    ['farmland', '-700 -72, -500 -72, -555 -200, -640 -235, -760 -190'],
    ['orchard', '-470 -75, -385 -92, -385 -235, -440 -270, -520 -195'],
    ['farmland', '-985 60, -800 -5, -815 150, -850 270, -1020 290'],
    ['farmland', '-1340 45, -1000 62, -1035 295, -1360 360'],
    ['meadow', '-1330 0, -1010 18, -940 -10, -990 -200, -1290 -240'],
    ['farmland', '110 -380, 250 -362, 410 -402, 400 -560, 235 -590, 190 -490'],
    ['meadow', '420 -406, 535 -455, 520 -570, 412 -562'],
    ['farmland', '-170 240, -165 150, -50 108, 85 40, 105 215, -20 245'],
    ['meadow', '160 205, 140 20, 320 -62, 430 20, 385 170'],
    ['farmland', '-60 -400, 75 -378, 160 -505, 205 -620, -30 -610'],
    ['farmland', '880 -690, 1180 -935, 1080 -1080, 860 -900'],
    ['farmland', '1230 -935, 1720 -1085, 1720 -930, 1290 -800'],
    ['farmland', '-1790 -80, -1480 10, -1500 380, -1850 470'],
    ['meadow', '-2180 45, -1810 -80, -1870 475, -2230 600'],
    ['farmland', '-300 1830, 120 1880, 60 2150, -480 2110'],
    ['meadow', '465 -1930, 850 -1740, 900 -2080, 505 -2200'],
].map(([landuse, text]) => ({landuse, ring: closed(spots(text))}));

const CLEARINGS = [
    [SITES.village.at, 310],
    [SITES.depot.at, 190],
    [SITES.farm.at, 120],
    [SITES.mill.at, 75],
    [SITES.pond.at, 130],
    [SITES.quarry.at, 120],
    [SITES.ruins.at, 95],
    [SITES.westCamp.at, 115],
    [SITES.eastCamp.at, 115],
    [SITES.watchtower.at, 45],
];

const NAMES = [
    ['Raven Wood', [-430, 1020]],
    ['Larch Hanger', [880, 440]],
    ['Black Wood', [-400, -950]],
    ['Monks’ Wood', [60, 900]],
    ['Heron Marsh', [-700, 345]],
];

const MARSH = blob([-700, 320], -0.15, 300, 110);

const TAKEN = [...FIELDS.map(({ring}) => ring), MARSH].map((ring) => ({ring, path: ring.flat()}));

const wildness = (spot) =>
    Math.min(
        ...CLEARINGS.map(([centre, radius]) => gap(spot, centre) - radius * (1 + 0.42 * noise(spot, 190, 2))),
        ...TAKEN.map(({ring, path}) => distanceTo(ring, spot) * (ringContains(path, spot) ? -1 : 1) - 7),
    );

const bareTop = (spot) =>
    Math.max(
        ...HILLS.slice(0, 3).map(({at}, i) => 125 - gap(spot, at) + (i > 0 ? 40 : 0)),
        ...[SITES.ridgeBunker, SITES.knollBunker].map(({at}) => 115 - gap(spot, at)),
    ) +
    45 * noise(spot, 150, 3);

const woodedness = (spot) =>
    Math.min(55 + 190 * noise(spot, 420, 14), -bareTop(spot), distanceTo(POWER_LINE, spot) - 16, distanceTo(BROOK, spot) - 20 - 70 * noise(spot, 260, 6));

const trace = (measure) => {
    const size = (2 * REACH_M) / STEP_M + 1;
    const spotAt = (column, row) => [column * STEP_M - REACH_M, row * STEP_M - REACH_M];
    const values = Array.from({length: size * size}, (_, i) => measure(spotAt(i % size, Math.floor(i / size))));
    const isLarge = (ring) => ring.length > 16;
    const polygons = contours().size([size, size]).contour(values, 0).coordinates;

    return polygons.filter(([shell]) => isLarge(shell)).map((rings) => rings.filter(isLarge).map((ring) => ring.map(([x, y]) => spotAt(x - 0.5, y - 0.5))));
};

const COVERS = [
    [{landuse: 'forest'}, (spot) => Math.min(wildness(spot), woodedness(spot))],
    [{natural: 'heath'}, bareTop],
    [{natural: 'scrub'}, (spot) => Math.min(wildness(spot), -woodedness(spot), -bareTop(spot), 120 * noise(spot, 240, 9) + 15)],
];

export const drawCover = (sketch) => {
    sketch.line(rectangle([0, 0], 0, 2 * REACH_M, 2 * REACH_M), {natural: 'grassland'});
    COVERS.forEach(([tags, measure]) => trace(measure).forEach((rings) => sketch.area(rings, tags)));
    FIELDS.forEach(({landuse, ring}, i) => {
        sketch.line(ring, {landuse});
        sketch.line(ring.slice(1 + (i % 2), 4 + (i % 2)), {barrier: landuse === 'meadow' ? 'fence' : 'hedge'});
    });
    NAMES.forEach(([name, spot]) => sketch.point(spot, {place: 'locality', name}));

    sketch.line(MARSH, {natural: 'wetland'});
    sketch.line(POND, {natural: 'water', name: SITES.pond.name});
    sketch.line(BROOK, {waterway: 'river', name: 'Alder Brook'});
    TRIBUTARIES.forEach(({name, line}) => sketch.line(line, {waterway: 'stream', name}));
    sketch.line(spots('-1350 200, -1020 175, -835 205, -790 300'), {waterway: 'ditch'});

    for (const {name, at} of HILLS.filter((hill) => hill.name)) {
        const summit = summitNear(at);

        sketch.point(summit, {natural: 'peak', name, ele: String(Math.round(heightAt(summit)))});
    }
};
