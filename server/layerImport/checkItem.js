import * as v from 'valibot';
import {skipReasons} from '../../rules/problems/layers.js';
import {TOO_MANY_POINTS, geometry as geometrySchema, isClosed} from '../../rules/schemas/layers.js';
import {LIMITS} from '../../rules/terms.js';

const DEEPEST_COLLECTION = 8;

const each = (tidy) => (list) => (Array.isArray(list) ? list.map(tidy) : list);

const tidyPosition = (position) => (Array.isArray(position) ? position.slice(0, Number.isFinite(position[2]) ? 3 : 2) : position);

const tidyLine = each(tidyPosition);

const tidyRing = (ring) => tidyLine(Array.isArray(ring) && !isClosed(ring) ? [...ring, ring[0]] : ring);

const TIDY = new Map([
    ['Point', tidyPosition],
    ['MultiPoint', tidyLine],
    ['LineString', tidyLine],
    ['MultiLineString', each(tidyLine)],
    ['Polygon', each(tidyRing)],
    ['MultiPolygon', each(each(tidyRing))],
]);

const partsOf = (shape, depth = 0) =>
    Array.isArray(shape?.geometries) && depth < DEEPEST_COLLECTION ? shape.geometries.flatMap((part) => partsOf(part, depth + 1)) : [shape];

const tidyPart = (part) => ({type: part?.type, coordinates: TIDY.get(part?.type)?.(part.coordinates)});

/** Mends what has only one meaning: an open ring, a missing height, collections in a collection, empty parts. */
const tidyShape = (shape) => {
    const parts = partsOf(shape)
        .filter((part) => part && part.coordinates?.length !== 0)
        .map(tidyPart);

    return parts.length > 1 ? {type: 'GeometryCollection', geometries: parts} : parts[0];
};

const reasonFor = (issue) => {
    if (issue.message === TOO_MANY_POINTS) {
        return skipReasons.tooManyPoints();
    }

    const byType = {variant: 'otherShape', min_length: 'tooFewPoints', min_value: 'offTheGlobe', max_value: 'offTheGlobe'};

    return skipReasons[byType[issue.type] ?? 'badCoordinates']();
};

const tidyName = (name = '') =>
    String(name)
        .replace(/[\s\0]+/g, ' ')
        .trim()
        .slice(0, LIMITS.nameLength)
        .toWellFormed()
        .trimEnd();

/** An item of a file with a clean name, and either a valid geometry or the reason to skip it. */
export const checkItem = (item) => {
    const name = tidyName(item.name);
    const shape = item.reason ? null : tidyShape(item.geometry);

    if (!shape) {
        return {name, reason: item.reason ?? skipReasons.noGeometry()};
    }

    const {success, output, issues} = v.safeParse(geometrySchema, shape, {abortEarly: true});

    return success ? {name, geometry: output, properties: item.properties ?? {}} : {name, reason: reasonFor(issues[0])};
};
