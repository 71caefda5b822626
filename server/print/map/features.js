// The event's own part of a sheet: its layer features, zones and objectives.

import {boundsOfFeatures, overlaps} from '../../../rules/boxes.js';
import {formatCoordinates} from '../../../rules/coordinates.js';
import {positionsOf} from '../../../rules/geo.js';
import {looksOf, middleOf, partsOf} from '../../../rules/map/featureLooks.js';
import {strokesOf} from '../../../rules/map/samples.js';
import {headquartersSymbol, objectiveSymbol, objectiveWidth, pinSymbol, spotSymbol, zoneSymbol} from '../../../rules/map/symbols.js';
import {BOLD} from '../text.js';
import {PALETTE, POINTS_PER_PIXEL, strokePaths, trace} from './drawing.js';

const STRIPE_GAP = 7;

// From the middle of a symbol to the place that it marks, in pixels.
const FLAG_FOOT = [-8, 13];
const TAG_TIP = [0, 14];
const PIN_TIP = [0, 4];

const standingOn = ([x, y], [across, down]) => [x - across * POINTS_PER_PIXEL, y - down * POINTS_PER_PIXEL];

const linesOf = ({type, coordinates}) => ({LineString: [coordinates], MultiLineString: coordinates, Polygon: coordinates})[type] ?? coordinates.flat();

const isPoint = ({type}) => type.endsWith('Point');
const isArea = ({type}) => type.endsWith('Polygon');

/** The single geometries that reach into the view, each with its feature's `name`, `kind` and looks. */
export const shapesIn = (view, features, factionColors) =>
    features.flatMap((feature) =>
        partsOf(feature.geometry)
            .filter((geometry) => overlaps(boundsOfFeatures([{geometry}]), view.box))
            .map((geometry) => ({geometry, name: feature.name, kind: feature.kind, ...looksOf(feature, factionColors, PALETTE)})),
    );

const hatch = (doc, paths, {x, y, width, height}) => {
    const stripes = Array.from({length: Math.ceil((width + height) / STRIPE_GAP)}, (_stripe, index) => [
        [x + index * STRIPE_GAP, y],
        [x + index * STRIPE_GAP - height, y + height],
    ]);

    trace(doc.save(), paths, true).clip('even-odd');
    strokePaths(doc, stripes, [{stroke: PALETTE.noGo, width: 1.2}]);
    doc.restore();
};

export const drawShapes = ({doc, view, legend}, shapes) => {
    for (const {geometry, kind, look, color, tintOpacity, casing} of shapes.filter((shape) => !isPoint(shape.geometry))) {
        const paths = linesOf(geometry).map((positions) => positions.map(view.pointOf));
        const [line] = strokesOf(look === 'field' ? 'field' : 'terrain', PALETTE);

        if (isArea(geometry) && tintOpacity > 0) {
            trace(doc.save().fillColor(color, tintOpacity), paths, true).fill('even-odd').restore();
        }
        if (isArea(geometry) && kind === 'noGo') {
            hatch(doc, paths, view.frame);
        }
        strokePaths(doc, paths, [casing && {stroke: casing, width: line.width + 2}, {...line, stroke: color}].filter(Boolean));
        legend.note(kind ? 'zones' : 'event', kind ?? look);
    }
};

const addSign = ({marks, legend}, {geometry, kind, look, color}, point) => {
    if (kind) {
        legend.note('zones', kind);

        return marks.addSign(zoneSymbol(kind), point, {isNeeded: true});
    }
    if (look === 'hq') {
        legend.note('event', look);

        return marks.addSign(headquartersSymbol({color}), standingOn(point, FLAG_FOOT), {isNeeded: true});
    }

    return isPoint(geometry) && marks.addSign(spotSymbol({color}), point, {reach: [5, 5]});
};

const placesOf = (geometry) => (isPoint(geometry) ? positionsOf(geometry) : [middleOf(geometry)].map(({lng, lat}) => [lng, lat]));

const comesFirst = ({look}) => look === 'zone' || look === 'hq';

/** Adds the signs, and gives the function that adds the names once everything else that matters has its room. */
export const markShapes = (sheet, shapes) => {
    const spots = shapes
        .filter(({look, geometry}) => look !== 'field' || isPoint(geometry))
        .sort((one, other) => comesFirst(other) - comesFirst(one))
        .flatMap((shape) => placesOf(shape.geometry).map((position) => ({shape, point: sheet.view.pointOf(position)})))
        .map((spot) => ({...spot, hasSign: addSign(sheet, spot.shape, spot.point)}));

    return () => {
        for (const {shape, point, hasSign} of spots.filter((spot) => spot.shape.name && (spot.hasSign || !isPoint(spot.shape.geometry)))) {
            sheet.marks.addName(shape.name, point, {font: BOLD, size: 7.5, color: shape.ink, clearance: hasSign ? 8 : 0});
        }
    };
};

const groupByPlace = (objectives) => {
    const places = new Map();

    for (const objective of objectives) {
        const key = formatCoordinates(objective);

        places.get(key)?.push(objective) ?? places.set(key, [objective]);
    }

    return [...places.values()];
};

const describePlace = (view, objectives) => {
    const [{lng, lat, color}] = objectives;

    return {
        point: view.pointOf([lng, lat]),
        numbers: [...new Set(objectives.map(({number}) => number))],
        radii: new Set(objectives.map(({radiusM}) => radiusM / view.metresPerPoint)),
        color: objectives.every((objective) => objective.color === color) ? color : PALETTE.ink,
    };
};

const addTag = (marks, {point, color, numbers: [number]}) =>
    marks.addSign(objectiveSymbol({color, number}), standingOn(point, TAG_TIP), {reach: [(objectiveWidth({number}) / 2) * POINTS_PER_PIXEL, 4.9]});

/** Each objective's circle, pin and mission number. A place of several missions, or without room for a tag, has its numbers beside the pin. */
export const markObjectives = ({doc, view, marks, legend}, objectives) => {
    const places = groupByPlace(objectives)
        .map((here) => describePlace(view, here))
        .filter(({point}) => view.contains(point));

    // All pins come first, so that no tag covers another objective.
    for (const {point, radii, color} of places) {
        radii.forEach((radius) => doc.lineWidth(0.7).circle(point[0], point[1], radius).stroke(color));
        marks.addSign(pinSymbol({color}), standingOn(point, PIN_TIP), {reach: [3, 0.9], isNeeded: true});
        legend.note('event', 'objective');
    }
    for (const {point, numbers} of places.filter((place) => place.numbers.length > 1 || !addTag(marks, place))) {
        marks.addName(numbers.join(', '), point, {font: BOLD, size: 7, color: PALETTE.ink, clearance: 5});
    }
};
