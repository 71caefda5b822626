import {setImmediate} from 'node:timers/promises';
import {contours} from 'd3-contour';
import {overlaps} from '../../rules/boxes.js';
import {formatBox, intersection} from '../boxes.js';
import {clipLine, clipRing} from '../geometry.js';
import {MapError} from '../mapError.js';
import {MARGIN, sampleHeights, shadeOf} from './heightGrid.js';
import {listCells} from './hgt.js';

const FINEST_STEP = 0.5 / 3600;
const MOST_SAMPLES = 1500000;

// Tracing visits every sample once per level, and a patch spans few levels.
const PATCH = 128;

const INTERVALS = [
    {upToRelief: 150, metres: 5},
    {upToRelief: 600, metres: 10},
    {upToRelief: Infinity, metres: 20},
];
const MAJOR_EVERY = 5;

const SHADES = [
    {kind: 'shadow', sign: -1, levels: 7},
    {kind: 'light', sign: 1, levels: 3},
];
const SHADE_STEP = 0.08;

const rangeOf = (values) => ({
    low: values.reduce((low, value) => Math.min(low, value)),
    high: values.reduce((high, value) => Math.max(high, value)),
});

/** Yields overlapping patches of a grid. `above(level)` gives a patch's polygons in degrees, which are true within its `box`. */
function* patchesOf({box, west, north, step, width, height, values}, sign = 1) {
    for (let top = 0; top < height - 2 * MARGIN - 1; top += PATCH) {
        for (let left = 0; left < width - 2 * MARGIN - 1; left += PATCH) {
            const [columns, rows] = [width - left, height - top].map((rest) => Math.min(rest, PATCH + 2 * MARGIN + 1));
            const patch = Float32Array.from({length: columns * rows}, (_, i) => sign * values[(top + Math.floor(i / columns)) * width + left + (i % columns)]);
            const tracer = contours().size([columns, rows]);
            const toPath = (ring) => {
                const path = [];

                ring.forEach(([x, y]) => path.push(west + (left + x - 0.5) * step, north - (top + y - 0.5) * step));

                return path;
            };

            yield {
                ...rangeOf(patch),
                box: intersection(box, [box[0] + left * step, box[3] - (top + PATCH) * step, box[0] + (left + PATCH) * step, box[3] - top * step]),
                above: (level) => tracer.contour(patch, level).coordinates.map((polygon) => polygon.map(toPath)),
            };
        }
    }
}

function* contourLines({low, high, box, above}, interval) {
    for (let ele = (Math.floor(low / interval) + 1) * interval; ele < high; ele += interval) {
        const major = ele % (interval * MAJOR_EVERY) === 0;
        const parts = above(ele).flatMap((rings) => rings.flatMap((ring) => clipLine(ring, box)));

        yield {layer: 'contours', shape: 'line', properties: {kind: 'contour', ele, major, min_zoom: major ? 11 : 13}, parts};
    }
}

function* reliefAreas({high, box, above}, {kind, levels}) {
    for (let level = 1; level <= levels && (level - 0.5) * SHADE_STEP < high; level++) {
        const clipped = above((level - 0.5) * SHADE_STEP).map((rings) => rings.map((ring) => clipRing(ring, box)));
        const parts = clipped.filter(([shell]) => shell).map((rings) => rings.filter(Boolean));

        yield {layer: 'relief', shape: 'area', properties: {kind, level, min_zoom: 11}, parts};
    }
}

/** The tracing of a grid in small steps, each an iterator of features that does its work when it is read. */
const tracingSteps = (grid, interval) => {
    const shade = shadeOf(grid);

    return [
        ...[...patchesOf(grid)].map((patch) => contourLines(patch, interval)),
        ...SHADES.flatMap((look) => [...patchesOf(shade, look.sign)].map((patch) => reliefAreas(patch, look))),
    ];
};

const cellName = ([west, south]) => {
    const part = (degrees, [positive, negative], digits) => `${degrees < 0 ? negative : positive}${String(Math.abs(degrees)).padStart(digits, '0')}`;

    return `${part(south, 'NS', 2)}${part(west, 'EW', 3)}.hgt`;
};

const namesUnder = ([west, south, east, north]) => {
    const degrees = (from, to) => Array.from({length: Math.ceil(to) - Math.floor(from)}, (_, i) => Math.floor(from) + i);

    return degrees(south, north).flatMap((lat) => degrees(west, east).map((lng) => cellName([lng, lat])));
};

/** The cells, among the given files, that lie under a box: the finest one for each degree. */
export const findCells = async (sources, bbox, job) => {
    const all = [];

    for (const source of sources) {
        all.push(...(await listCells(source, job)));
    }

    const cells = new Map(all.sort((a, b) => a.size - b.size).map((cell) => [cellName(cell.bbox), cell]));
    const needed = sources.length > 0 ? namesUnder(bbox) : [];
    const missing = needed.filter((name) => !cells.has(name));

    if (missing.length > 0) {
        if (missing.length === needed.length) {
            throw new MapError(`The elevation files do not cover ${formatBox(bbox)}. That area needs ${missing.join(', ')}.`, {
                kind: 'elevationElsewhere',
                details: {missing: missing.join(', ')},
            });
        }
        job.warn(`A part of the map has no contours. Add ${missing.map((name) => `--dem ${name}`).join(' ')} for it.`, 'noContours');
    }

    return [...cells.values()];
};

/** Contour lines and relief shading within a box. */
export const buildTerrain = async (cells, box, {stage, warn}) => {
    const step = Math.max(FINEST_STEP, Math.sqrt(((box[2] - box[0]) * (box[3] - box[1])) / MOST_SAMPLES));
    const grids = [];

    for (const cell of cells.filter(({bbox}) => overlaps(bbox, box))) {
        const grid = await sampleHeights(cell, intersection(cell.bbox, box), step);

        if (grid) {
            grids.push(grid);
        } else {
            warn(`${cell.name} has no heights in this area, so there are no contours.`, 'noContours');
        }
    }

    const ranges = grids.map(({values}) => rangeOf(values));
    const relief = Math.max(...ranges.map(({high}) => high)) - Math.min(...ranges.map(({low}) => low));
    const {metres} = INTERVALS.find(({upToRelief}) => relief <= upToRelief);
    const onProgress = stage('Tracing contours');
    const steps = grids.flatMap((grid) => tracingSteps(grid, metres));
    const features = [];

    for (const [i, traced] of steps.entries()) {
        features.push(...traced);
        onProgress((i + 1) / steps.length);
        // Lets Ctrl-C through.
        await setImmediate();
    }

    return features.filter(({parts}) => parts.length > 0);
};
