import {sidesOf} from '../../rules/boxes.js';
import {eventMapProblems} from '../../rules/problems/eventMaps.js';

// A box is wider at the edge that faces the equator, and its degrees are rounded.
const LEEWAY = 1.02;

export const checkBox = (bbox, {mapKm}) => {
    if (bbox[2] - bbox[0] > 180 || Math.max(...sidesOf(bbox)) > mapKm * 1000 * LEEWAY) {
        throw eventMapProblems.mapAreaTooLarge({km: mapKm});
    }
};
