import * as v from 'valibot';
import {skipReasons} from '../../rules/problems/layers.js';
import {TOO_MANY_POINTS, geometry as geometrySchema, isClosed} from '../../rules/schemas/layers.js';
import {LIMITS} from '../../rules/terms.js';

const DEEPEST_COLLECTION = 8;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

const each = (tidy) => (list) => (Array.isArray(list) ? list.map(tidy) : list);

// Anything but a plain decimal stays as it is and fails the check, where parseFloat would read "42,53" as 42.
const toNumber = (value) => (typeof value === 'string' && DECIMAL.test(value.trim()) ? Number(value) : value);

const tidyPosition = (position) => {
    const [lng, lat, height] = Array.isArray(position) ? [toNumber(position[0]), toNumber(position[1]), toNumber(position[2])] : [];

    return Number.isFinite(height) ? [lng, lat, height] : [lng, lat];
};

const tidyLine = each(tidyPosition);

const close = (ring) => (Array.isArray(ring) && !isClosed(ring) ? [...ring, ring[0]] : ring);

const tidyRing = (ring) => close(tidyLine(ring));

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

/** Mends what has only one meaning: numbers as text, an open ring, a missing height, collections in a collection, empty parts. */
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

// The cut comes before normalising, which is slow on endless text, and may split a character in two.
const cut = (text, length) =>
    text
        .slice(0, 2 * length)
        .normalize('NFC')
        .slice(0, length)
        .replace(/\p{Surrogate}/gu, '')
        .trimEnd();

export const tidyName = (name = '') => cut(name.replace(/[\s\p{Cc}]+/gu, ' ').trim(), LIMITS.nameLength);

const tidyDescription = (description = '') => {
    const lines = description.split(/\r\n|[\r\n]/).map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ').trim());
    const text = lines
        .join('\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim();
    const isShortened = text.length > LIMITS.noteLength;

    return {description: isShortened ? `${cut(text, LIMITS.noteLength - 1)}…` : cut(text, LIMITS.noteLength), isShortened};
};

/** An item of a file with a clean name, and either a valid geometry or the reason to skip it. */
export const checkItem = (item) => {
    const name = tidyName(item.name);
    const shape = item.reason ? null : tidyShape(item.geometry);

    if (!shape) {
        return {name, reason: item.reason ?? skipReasons.noGeometry()};
    }

    const {success, issues} = v.safeParse(geometrySchema, shape, {abortEarly: true});

    if (!success) {
        return {name, reason: reasonFor(issues[0])};
    }

    return {name, geometry: shape, properties: {...item.properties, ...tidyDescription(item.properties?.description)}};
};
