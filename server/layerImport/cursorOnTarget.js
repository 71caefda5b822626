// The markers, routes and drawings of a TAK data package: one Cursor on Target event a file.
import {skipReasons} from '../../rules/problems/layers.js';
import {isClosed} from '../../rules/schemas/layers.js';
import {takColor} from './colors.js';
import {childNamed, childrenNamed, textAt} from './xmlRecords.js';

const RECTANGLE = 'u-d-r';
const ROUTE = 'b-m-r';

const shapeOf = (event, detail) => {
    const {type = ''} = event.attributes;
    const point = childNamed(event, 'point')?.attributes;
    const corners = childrenNamed(detail, 'link')
        .filter(({attributes}) => attributes.point)
        .map(({attributes}) => attributes.point.split(',', 2).reverse());

    if (corners.length > 1) {
        const isArea = type === RECTANGLE || (type !== ROUTE && corners.length > 3 && isClosed(corners));

        return {geometry: isArea ? {type: 'Polygon', coordinates: [corners]} : {type: 'LineString', coordinates: corners}};
    }
    // Circles and other drawings would shrink to their centre.
    if (type.startsWith('u-') && type !== 'u-d-p') {
        return {reason: skipReasons.otherShape()};
    }

    return {geometry: point && {type: 'Point', coordinates: [point.lon, point.lat]}};
};

const COLOR_TAGS = ['strokeColor', 'link_attr', 'color', 'fillColor'];

// White is what TAK writes when nobody chose.
const colorOf = (detail) =>
    COLOR_TAGS.map((tag) => childNamed(detail, tag)?.attributes ?? {})
        .map(({value, argb, color}) => takColor(value ?? argb ?? color))
        .find((color) => color && color !== '#ffffff');

export const cursorOnTarget = {
    records: new Set(['event']),
    parts: new Set(['point', 'detail', 'contact', 'link', ...COLOR_TAGS]),
    texts: new Set(['remarks']),
    read: (event, {spendPoints}) => {
        const detail = childNamed(event, 'detail');

        spendPoints(childrenNamed(detail, 'link').length);

        return {
            name: childNamed(detail, 'contact')?.attributes.callsign,
            properties: {description: textAt(detail, 'remarks'), color: colorOf(detail)},
            ...shapeOf(event, detail),
        };
    },
};
