// Which ground a map sheet shows, and where a place lies on the paper. North is up.

import {boundsOfFeatures, overlaps} from '../../../rules/boxes.js';
import {boundsOf} from '../../../rules/geo.js';
import {fromPlane, toPlane} from '../../../rules/pictureCorners.js';
import {MAX_LATITUDE} from '../../../tiles/boxes.js';

const EQUATOR_RADIUS_M = 6378137;
const METRES_PER_POINT = 0.0254 / 72;

const CLOSEST_SCALE = 1500;
const ROUND_FACTORS = [1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 6, 7.5, 10];

// Leaves room for the signs and names of what lies at the edge.
const INSET = 26;

const clamp = (value, most) => Math.max(-most, Math.min(most, value));

const planeOf = ([lng, lat]) => toPlane([lng, clamp(lat, MAX_LATITUDE)]);

const grown = ([west, south, east, north]) => {
    const [across, up] = [(east - west) / 2, (north - south) / 2];

    return [west - across, south - up, east + across, north + up];
};

/** The box that a sheet must show: the playing field with the zones, HQs and objectives near it, or without a field all there is. */
export const boxToShow = (features, objectives) => {
    const boxesOf = (some) => some.map((feature) => boundsOfFeatures([feature])).filter(Boolean);
    const places = objectives.map(({lng, lat}) => [lng, lat, lng, lat]);
    const field = boundsOfFeatures(features.filter(({layer, kind}) => layer === 'field' && !kind));
    const signs = [...boxesOf(features.filter(({layer, kind}) => layer === 'hq' || kind)), ...places];
    const boxes = field ? [field, ...signs.filter((box) => overlaps(box, grown(field)))] : [...boxesOf(features), ...places];

    return boundsOf(boxes.flatMap((box) => [box.slice(0, 2), box.slice(2)]));
};

const roundScale = (least) => {
    const power = 10 ** Math.floor(Math.log10(least));

    return power * ROUND_FACTORS.find((factor) => factor * power >= least);
};

/** The view of a box inside `frame`, at the closest round scale that holds it. */
export const createView = (box, frame) => {
    const [[left, bottom], [right, top]] = [planeOf(box.slice(0, 2)), planeOf(box.slice(2))];
    const middle = [(left + right) / 2, (bottom + top) / 2];
    const centre = [frame.x + frame.width / 2, frame.y + frame.height / 2];
    const metresPerUnit = EQUATOR_RADIUS_M * Math.cos((fromPlane(middle)[1] * Math.PI) / 180);
    const unitsPerPoint = Math.max((right - left) / (frame.width - 2 * INSET), (top - bottom) / (frame.height - 2 * INSET));
    const scale = roundScale(Math.max(CLOSEST_SCALE, (unitsPerPoint * metresPerUnit) / METRES_PER_POINT));
    const metresPerPoint = scale * METRES_PER_POINT;
    const pointsPerUnit = metresPerUnit / metresPerPoint;

    const placeAt = (x, y) => {
        const [lng, lat] = fromPlane([middle[0] + (x - centre[0]) / pointsPerUnit, middle[1] - (y - centre[1]) / pointsPerUnit]);

        return [clamp(lng, 180), clamp(lat, MAX_LATITUDE)];
    };

    return {
        frame,
        scale,
        metresPerPoint,
        worldWidth: 2 * Math.PI * pointsPerUnit,
        box: [...placeAt(frame.x, frame.y + frame.height), ...placeAt(frame.x + frame.width, frame.y)],

        /** `[x, y]` on the page of a `[lng, lat]`. */
        pointOf: (position) => {
            const [x, y] = planeOf(position);

            return [centre[0] + (x - middle[0]) * pointsPerUnit, centre[1] - (y - middle[1]) * pointsPerUnit];
        },

        contains: ([x, y]) => x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height,
    };
};
