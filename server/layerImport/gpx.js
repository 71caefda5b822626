import {androidColor} from './colors.js';
import {textOfHtml} from './htmlText.js';
import {childNamed, childrenNamed, textAt} from './xmlRecords.js';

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

// Where Garmin, OsmAnd, Locus and the gpx_style schema put a colour, somewhere inside <extensions>.
const COLOR_TAGS = ['color', 'colour', 'DisplayColor', 'lsColorBase'];
const EXTENSIONS = ['extensions', 'TrackExtension', 'RouteExtension', 'WaypointExtension', 'line', 'gpx_style'];

const colorIn = (element) =>
    element?.children.map((child) => (COLOR_TAGS.includes(child.tag) ? androidColor(child.text.trim()) : colorIn(child))).find(Boolean);

const colorOf = (element) => colorIn(childNamed(element, 'extensions'));

// OsmAnd writes the colour of all tracks at the end of the file.
const colorOfFile = (root) => (own) => ({color: own.color ?? colorOf(root)});

export const gpx = {
    records: new Set(Object.keys(SHAPES)),
    groups: new Set(['gpx']),
    parts: new Set(['trkseg', 'trkpt', 'rtept', ...EXTENSIONS]),
    texts: new Set(['name', 'desc', 'cmt', 'type', 'ele', 'hidden', ...COLOR_TAGS]),
    // A long track's elements take several times the memory of its positions.
    condense: (part) => (part.tag === 'trkpt' || part.tag === 'rtept') && {tag: part.tag, position: positionOf(part)},
    read: (record, {spendPoints}) => {
        const isWaypoint = record.tag === 'wpt';

        spendPoints(countPoints(record));

        return {
            name: textAt(record, 'name'),
            geometry: SHAPES[record.tag](record),
            properties: {
                description: textOfHtml(textAt(record, 'desc') || textAt(record, 'cmt')),
                color: colorOf(record),
                // OsmAnd's groups of favourites.
                folder: isWaypoint ? textAt(record, 'type') : undefined,
                hidden: textAt(record, 'extensions', 'hidden') === 'true',
            },
            complete: isWaypoint ? undefined : colorOfFile(record.group),
        };
    },
};
