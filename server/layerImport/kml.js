import {skipReasons} from '../../rules/problems/layers.js';
import {MOST_POINTS_IN_A_SHAPE} from '../../rules/schemas/layers.js';
import {childNamed, childrenNamed} from './xmlRecords.js';

// More than three numbers means decimal commas, which must not pass for a longitude and a latitude.
const toPosition = (numbers) => (numbers.length > 3 ? [NaN, NaN] : numbers);

// Google Earth allows spaces beside the commas of one position, so files have them.
const coordinatesOf = (element) =>
    (childNamed(element, 'coordinates')?.text ?? '')
        .replace(/\s+/g, ' ')
        .replace(/ ?, ?/g, ',')
        .split(' ', MOST_POINTS_IN_A_SHAPE + 2)
        .filter(Boolean)
        .map((tuple) => toPosition(tuple.split(',', 4)));

const ringsOf = (polygon, boundary) => childrenNamed(polygon, boundary).flatMap((element) => childrenNamed(element, 'LinearRing').map(coordinatesOf));

const pointsOf = (positions) => positions.map((coordinates) => ({type: 'Point', coordinates}));

const lineOf = (element) => [{type: 'LineString', coordinates: coordinatesOf(element)}];

const shapesIn = (element) => element.children.flatMap((child) => SHAPES.get(child.tag)?.(child) ?? []);

const SHAPES = new Map(
    Object.entries({
        Point: (element) => pointsOf(coordinatesOf(element)),
        LineString: lineOf,
        LinearRing: lineOf,
        Polygon: (element) => {
            const [outline = [], ...moreOutlines] = ringsOf(element, 'outerBoundaryIs');

            return [[outline, ...ringsOf(element, 'innerBoundaryIs')], ...moreOutlines.map((ring) => [ring])].map((coordinates) => ({
                type: 'Polygon',
                coordinates,
            }));
        },
        Track: (element) => {
            const coordinates = childrenNamed(element, 'coord')
                .map(({text}) => text.trim())
                .filter(Boolean)
                .map((text) => toPosition(text.split(/\s+/, 4)));

            return coordinates.length > 1 ? [{type: 'LineString', coordinates}] : pointsOf(coordinates);
        },
        MultiGeometry: shapesIn,
        MultiTrack: shapesIn,
    }),
);

const readPlacemark = (placemark) => {
    const geometries = shapesIn(placemark);

    if (geometries.length === 0 && childNamed(placemark, 'Model')) {
        return {reason: skipReasons.otherShape()};
    }

    return {geometry: geometries.length > 1 ? {type: 'GeometryCollection', geometries} : geometries[0]};
};

const readLink = (link) => ({reason: skipReasons.link(), href: childNamed(childNamed(link, 'Link') ?? childNamed(link, 'Url'), 'href')?.text.trim()});

const readPicture = () => ({reason: skipReasons.picture()});

const READERS = {Placemark: readPlacemark, NetworkLink: readLink, GroundOverlay: readPicture, ScreenOverlay: readPicture, PhotoOverlay: readPicture};

export const kml = {
    records: new Set(Object.keys(READERS)),
    parts: new Set([...SHAPES.keys(), 'name', 'coordinates', 'coord', 'outerBoundaryIs', 'innerBoundaryIs', 'Model', 'Link', 'Url', 'href']),
    read: (record) => ({name: childNamed(record, 'name')?.text, ...READERS[record.tag](record)}),
};
