// The base map of a sheet, from the same vector tiles as the screen's. Relief shading is left out, since printers turn it to mud.

import {gunzipSync} from 'node:zlib';
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {tileIdToZxy} from 'pmtiles';
import {overlaps} from '../../../rules/boxes.js';
import {COVERS, LANDMARK_KINDS, OBSTACLES} from '../../../rules/map/kinds.js';
import {strokesOf} from '../../../rules/map/samples.js';
import {landmarkSymbol} from '../../../rules/map/symbols.js';
import {tileIdsIn} from '../../../tiles/grid.js';
import {MAX_ZOOM} from '../../../tiles/schema.js';
import {POINTS, POLYGONS} from '../../../tiles/vectorTile.js';
import {BOLD} from '../text.js';
import {PALETTE, POINTS_PER_PIXEL, strokePaths, trace} from './drawing.js';

// A tile is at least this wide on paper, which bounds how many a sheet needs.
const SMALLEST_TILE = 160;

// Lines have their full width up to this scale, and get thinner beyond it.
const FULL_WIDTH_SCALE = 4000;

// Neighbouring tiles overlap by this much, so that no seam shows.
const SEAM = 0.5;

const groupOf = (groups, kind) => Object.keys(groups).find((name) => groups[name].includes(kind));

const wayOf = ({kind, kind_detail: detail}) => {
    if (kind === 'path') {
        return detail === 'track' ? 'track' : 'path';
    }

    return ['highway', 'major_road', 'minor_road'].includes(kind) ? 'road' : {aerialway: 'powerLine'}[kind];
};

const isDitch = ({kind, kind_detail: detail, intermittent}) => intermittent || [kind, detail].some((name) => name === 'ditch' || name === 'drain');

// By the tile's layer, lowest first: the `area` or `line` that a feature is drawn as. Both are names in the legend.
const LOOKS = {
    landuse: ({kind}, isArea) => isArea && {area: groupOf(COVERS, kind)},
    contours: () => ({line: 'contour'}),
    water: (properties, isArea) => (isArea ? {area: 'water'} : {line: isDitch(properties) ? 'ditch' : 'stream'}),
    earth: ({kind}) => kind === 'cliff' && {line: 'cliff'},
    roads: (properties) => ({line: wayOf(properties)}),
    buildings: ({kind_detail: detail}, isArea) => isArea && (detail === 'ruins' ? {line: 'ruins'} : {area: 'building'}),
    field_detail: ({kind}) => ({line: kind === 'ruins' ? kind : groupOf(OBSTACLES, kind)}),
};

/** A tile's features that reach into the frame, by layer, as `{type, properties, paths}` in the page's points. */
const placeFeatures = (bytes, {x, y, size}, frame) => {
    const {layers} = new VectorTile(new PbfReader(gunzipSync(bytes)));
    const frameBox = [frame.x, frame.y, frame.x + frame.width, frame.y + frame.height];

    return (name) => {
        const layer = layers[name];
        const pointOf = (across, down) => [x + (across * size) / layer.extent, y + (down * size) / layer.extent];
        const isInFrame = ([left, top, right, bottom]) => overlaps([...pointOf(left, top), ...pointOf(right, bottom)], frameBox);

        return Array.from({length: layer?.length ?? 0}, (_feature, index) => layer.feature(index))
            .filter((feature) => !feature.properties.is_tunnel && isInFrame(feature.bbox()))
            .map((feature) => ({
                type: feature.type,
                properties: feature.properties,
                paths: feature.loadGeometry().map((points) => points.map((point) => pointOf(point.x, point.y))),
            }));
    };
};

/** The tiles of a view that hold data, each with its square on the page and `featuresOf(layer)`. */
export const loadTiles = async (view, readTile) => {
    const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.floor(Math.log2(view.worldWidth / SMALLEST_TILE))));
    const size = view.worldWidth / 2 ** zoom;
    const [left, equator] = view.pointOf([-180, 0]);
    const tiles = [];

    for (const [z, x, y] of tileIdsIn(view.box, zoom).map(tileIdToZxy)) {
        const bytes = await readTile({z, x, y});
        const square = {x: left + x * size, y: equator - view.worldWidth / 2 + y * size, size};

        if (bytes) {
            tiles.push({...square, featuresOf: placeFeatures(bytes, square, view.frame)});
        }
    }

    return tiles;
};

const drawLines = (doc, name, features, scale) => {
    const pathsOf = (some) => some.flatMap(({paths}) => paths);

    if (name === 'contour') {
        const strokes = strokesOf(name, PALETTE);

        doc.save().strokeOpacity(0.6);
        strokePaths(doc, pathsOf(features), strokes, scale * 0.5);
        strokePaths(doc, pathsOf(features.filter(({properties}) => properties.major)), strokes, scale * 1.2);
        doc.restore();
    } else {
        strokePaths(doc, pathsOf(features), strokesOf(name, PALETTE), scale);
    }
};

const drawLayer = (doc, features, lookOf, {scale, legend}) => {
    const lines = new Map();

    for (const feature of features.filter(({type}) => type !== POINTS)) {
        const {area, line} = lookOf(feature.properties, feature.type === POLYGONS) || {};

        if (area) {
            trace(doc.fillColor(PALETTE[area]), feature.paths, true).fill('even-odd');
            legend.note('areas', area);
        } else if (line) {
            lines.get(line)?.push(feature) ?? lines.set(line, [feature]);
            legend.note('lines', line);
        }
    }
    // Roads lie over the paths that meet them.
    for (const name of [...lines.keys()].sort((one, other) => (one === 'road') - (other === 'road'))) {
        drawLines(doc, name, lines.get(name), scale);
    }
};

export const drawGround = ({doc, view, legend}, tiles) => {
    const scale = POINTS_PER_PIXEL * Math.max(0.3, Math.min(1, Math.sqrt(FULL_WIDTH_SCALE / view.scale)));

    for (const {x, y, size, featuresOf} of tiles) {
        doc.save()
            .rect(x - SEAM, y - SEAM, size + 2 * SEAM, size + 2 * SEAM)
            .clip();
        Object.entries(LOOKS).forEach(([layer, lookOf]) => drawLayer(doc, featuresOf(layer), lookOf, {scale, legend}));
        doc.restore();
    }
};

/** Adds the names of places, the landmarks and the contours' heights, wherever the event's own marks have left room. */
export const markGround = ({marks, legend}, tiles) => {
    const featuresOf = (...layers) => tiles.flatMap((tile) => layers.flatMap(tile.featuresOf));
    const pointsOf = (...layers) => featuresOf(...layers).filter(({type}) => type === POINTS);
    const soft = {size: 6.5, color: PALETTE.softInk};

    for (const {properties, paths} of pointsOf('places').filter((place) => place.properties.name)) {
        marks.addName(properties.name, paths[0][0], {font: BOLD, size: 8, color: PALETTE.ink});
    }
    for (const {properties, paths} of pointsOf('field_detail', 'pois')) {
        const {kind, name} = properties;
        const landmark = groupOf(LANDMARK_KINDS, kind);
        const hasSign = landmark && marks.addSign(landmarkSymbol(landmark, PALETTE), paths[0][0], {reach: [4, 4]});

        if (hasSign) {
            legend.note('symbols', landmark);
        }
        if (name && (hasSign || ['area', 'water', 'saddle'].includes(kind))) {
            marks.addName(name, paths[0][0], {...soft, clearance: hasSign ? 5 : 0});
        }
    }

    const majorContours = featuresOf('contours').filter(({properties}) => properties.major);
    const named = new Set();

    for (const {properties, paths} of majorContours) {
        const middle = paths[0][paths[0].length >> 1];

        if (!named.has(properties.ele) && marks.addName(properties.ele, middle, {size: 5.5, color: PALETTE.contourInk})) {
            named.add(properties.ele);
        }
    }
};
