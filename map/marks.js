import {circle, feature, point} from './geojson.js';
import {imageId} from './images.js';
import {faded} from './style/expressions.js';

const lineBetween = (...places) => ({type: 'LineString', coordinates: places.map(({lat, lng}) => [lng, lat])});

/** Help calls, and the place that the user goes to. One that is the `destination` gets a straight line from the user. */
export const drawMarks = ({marks = [], me}, palette) =>
    marks.flatMap(({id, kind, label, destination, ...place}) => {
        const color = kind === 'place' ? palette.draft : palette.help;

        return [
            ...(place.accuracyM > 0 ? [circle(place, place.accuracyM, {color, tint: faded(color, 0.12), width: 1.5})] : []),
            ...(destination && me ? [feature(lineBetween(me, place), {color, width: 2.5})] : []),
            point(place, {id, label, icon: imageId('mark', kind)}),
        ];
    });
