import {childNamed, childrenNamed} from './xmlRecords.js';

const positionOf = (point) => [point.attributes.lon, point.attributes.lat, childNamed(point, 'ele')?.text];

const positionsIn = (element, tag) => childrenNamed(element, tag).map(({position}) => position);

const trackOf = (track) => {
    const segments = childrenNamed(track, 'trkseg').map((segment) => positionsIn(segment, 'trkpt'));
    // Receivers start a segment at each pause, and some of those never get a second point.
    const lines = segments.filter((segment) => segment.length > 1);

    return lines.length > 1 ? {type: 'MultiLineString', coordinates: lines} : {type: 'LineString', coordinates: lines[0] ?? segments.flat().slice(0, 1)};
};

const countPoints = ({position, children}) => (position ? 1 : children.reduce((count, child) => count + countPoints(child), 0));

const SHAPES = {
    wpt: (point) => ({type: 'Point', coordinates: positionOf(point)}),
    rte: (route) => ({type: 'LineString', coordinates: positionsIn(route, 'rtept')}),
    trk: trackOf,
};

export const gpx = {
    records: new Set(Object.keys(SHAPES)),
    parts: new Set(['name', 'trkseg', 'trkpt', 'rtept', 'ele']),
    // A long track's elements take several times the memory of its positions.
    condense: (part) => (part.tag === 'trkpt' || part.tag === 'rtept' ? {tag: part.tag, position: positionOf(part)} : part),
    read: (record, spendPoints) => {
        spendPoints(countPoints(record));

        return {name: childNamed(record, 'name')?.text, geometry: SHAPES[record.tag](record)};
    },
};
