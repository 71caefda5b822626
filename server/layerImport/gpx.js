import {childNamed, childrenNamed} from './xmlRecords.js';

const positionOf = (point) => [point.attributes.lon, point.attributes.lat, childNamed(point, 'ele')?.text];

const trackOf = (track) => {
    const segments = childrenNamed(track, 'trkseg').map((segment) => childrenNamed(segment, 'trkpt').map(positionOf));
    // Receivers start a segment at each pause, and some of those never get a second point.
    const lines = segments.filter((segment) => segment.length > 1);

    return lines.length > 1 ? {type: 'MultiLineString', coordinates: lines} : {type: 'LineString', coordinates: lines[0] ?? segments.flat().slice(0, 1)};
};

const countPoints = ({attributes, children}) => children.reduce((count, child) => count + countPoints(child), 'lat' in attributes ? 1 : 0);

const SHAPES = {
    wpt: (point) => ({type: 'Point', coordinates: positionOf(point)}),
    rte: (route) => ({type: 'LineString', coordinates: childrenNamed(route, 'rtept').map(positionOf)}),
    trk: trackOf,
};

export const gpx = {
    records: new Set(Object.keys(SHAPES)),
    parts: new Set(['name', 'trkseg', 'trkpt', 'rtept', 'ele']),
    read: (record, spendPoints) => {
        spendPoints(countPoints(record));

        return {name: childNamed(record, 'name')?.text, geometry: SHAPES[record.tag](record)};
    },
};
