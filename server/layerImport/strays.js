import {positionsOf} from '../../rules/geo.js';
import {middleOf} from '../../rules/places/middle.js';
import {describeStray} from '../missionSheet/strays.js';

const placeOf = ({geometry}) => {
    const [lng, lat] = positionsOf(geometry)[0];

    return {lat, lng};
};

const swapInPlace = (geometry) => new Set(positionsOf(geometry)).forEach((position) => position.splice(0, 2, position[1], position[0]));

/**
 * Marks each shape that a swap of latitude and longitude would bring near the rest as `isSwapped`, or with `swap` mends it.
 * A table's row that lies far off for another reason `isFar`. Other formats are not typed by hand, and may well cover a whole country.
 */
export const markStrays = (shapes, {near, swap}) => {
    const drawn = shapes.filter(({picture}) => !picture);
    const places = drawn.map(placeOf);
    const middle = near ?? middleOf(places);

    drawn.forEach(({geometry, properties, row}, index) => {
        const stray = describeStray(places[index], middle);

        if (stray?.isSwapped && swap) {
            swapInPlace(geometry);
        } else if (stray?.isSwapped || (stray && row)) {
            properties[stray.isSwapped ? 'isSwapped' : 'isFar'] = true;
        }
    });

    return shapes;
};
