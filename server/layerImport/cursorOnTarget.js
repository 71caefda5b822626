// The markers, routes and drawings of a TAK data package: one Cursor on Target event a file.
import {skipReasons} from '../../rules/problems/layers.js';
import {isClosed} from '../../rules/schemas/layers.js';
import {childNamed, childrenNamed} from './xmlRecords.js';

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

export const cursorOnTarget = {
    records: new Set(['event']),
    parts: new Set(['point', 'detail', 'contact', 'link']),
    read: (event, spendPoints) => {
        const detail = childNamed(event, 'detail');

        spendPoints(childrenNamed(detail, 'link').length);

        return {name: childNamed(detail, 'contact')?.attributes.callsign, ...shapeOf(event, detail)};
    },
};
