// A picture lies on the map by four corners, each `[lng, lat]`: lower left, lower right, upper right, upper left.
import {applyToPoint, compose, rotate, scale, translate} from 'transformation-matrix';
import {offsetM} from './geo.js';

const RADIANS = Math.PI / 180;
const USUAL_SITE_M = 1000;

export const geometryOfCorners = (corners) => ({type: 'Polygon', coordinates: [[...corners, corners[0]]]});

export const cornersOf = (geometry) => geometry.coordinates[0].slice(0, 4).map(([lng, lat]) => [lng, lat]);

export const hasFourCorners = ({type, coordinates}) => type === 'Polygon' && coordinates.length === 1 && coordinates[0].length === 5;

/** Onto the map's own plane (Mercator), where turning and scaling keep a picture's shape. */
export const toPlane = ([lng, lat]) => [lng * RADIANS, Math.asinh(Math.tan(lat * RADIANS))];

export const fromPlane = ([x, y]) => [x / RADIANS, Math.atan(Math.sinh(y)) / RADIANS];

const transformed = (corners, ...steps) => corners.map((corner) => fromPlane(applyToPoint(compose(steps), toPlane(corner))));

const cornersOfBox = ([west, south, east, north]) => [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
];

/** A box's corners, turned anticlockwise about its middle. */
export const turnedBox = (box, degrees) => {
    const middle = toPlane([(box[0] + box[2]) / 2, (box[1] + box[3]) / 2]);

    return degrees === 0 ? cornersOfBox(box) : transformed(cornersOfBox(box), rotate(degrees * RADIANS, ...middle));
};

/** Where a picture that has no place yet starts: upright around `center`, and about as large as a site. */
export const startingCorners = (center, {width, height}) => {
    const halfPixelM = USUAL_SITE_M / Math.max(width, height) / 2;
    const [lowerLeft, upperRight] = [-halfPixelM, halfPixelM].map((step) => offsetM(center, width * step, height * step));

    return cornersOfBox([lowerLeft.lng, lowerLeft.lat, upperRight.lng, upperRight.lat]);
};

/** Slides a picture so that its spot at `from` lies at `to`. */
export const slid = (corners, from, to) => {
    const [[fromX, fromY], [toX, toY]] = [from, to].map(toPlane);

    return transformed(corners, translate(toX - fromX, toY - fromY));
};

/** Turns and scales a picture about `pin` so that its spot at `from` lies at `to`. Neither may be the pin itself. */
export const swung = (corners, pin, from, to) => {
    const [x, y] = toPlane(pin);
    const [before, after] = [from, to].map(toPlane).map(([endX, endY]) => [endY - y, endX - x]);
    const factor = Math.hypot(...after) / Math.hypot(...before);

    return transformed(corners, rotate(Math.atan2(...after) - Math.atan2(...before), x, y), scale(factor, factor, x, y));
};
