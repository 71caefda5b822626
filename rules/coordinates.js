import * as mgrsModule from 'mgrs';

// Node loads this package as CommonJS and the bundlers as a module.
export const mgrs = mgrsModule.forward ? mgrsModule : Reflect.get(mgrsModule, 'default');

const LONGEST_TEXT = 80;
const GRID_REFERENCE = /^0?([1-9]|[1-5]\d|60) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z]) ?([A-HJ-NP-V]) ?(\d+)(?: (\d+))?$/;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = new RegExp(`^([NSEW]?) ?([+-]?)(${NUMBER})(?:(?: ?° ?| )(?:(${NUMBER})(?:(?: ?' ?| )(?:(${NUMBER}) ?"?)?)?)?)? ?([NSEW]?)$`);

// In order of trust. A bare comma may be a decimal mark, and the last kind is any gap, for "42.5N1.5E".
const SEPARATORS = [/[;/]|, /g, / /g, /,/g, /(?=[^NSEW]*[NSEW][^NSEW]*$)/g];

const tidy = (text) =>
    text
        .toUpperCase()
        .replace(/[º˚]/g, '°')
        .replace(/[′’‘´`]/g, "'")
        .replace(/[″”“]|''/g, '"')
        .replace(/[−–]/g, '-')
        // Brackets, and the invisible marks that come along with copied text.
        .replace(/[()[\]\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
        .replace(/\s+/g, ' ')
        .trim();

/** `{square, easting, northing}` of a place with 1 to 5 digits each, or null near the poles, which the grid leaves out. */
export const gridReferenceOf = ({lat, lng}, digits = 5) => {
    if (!(lat >= -80 && lat <= 84 && Math.abs(lng) <= 180)) {
        return null;
    }

    const reference = mgrs.forward([lng, lat], digits);

    return {square: reference.slice(0, -2 * digits), easting: reference.slice(-2 * digits, -digits), northing: reference.slice(-digits)};
};

/** "31T CH 76104 10263", or null near the poles. */
export const formatGridReference = (place, digits = 5) => {
    const reference = gridReferenceOf(place, digits);

    return reference && `${reference.square.slice(0, -2)} ${reference.square.slice(-2)} ${reference.easting} ${reference.northing}`;
};

/** Decimal degrees to about a metre, in the form that other map apps accept. */
export const formatCoordinates = ({lat, lng}) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const parseGridReference = ([, zone, band, column, row, first, second]) => {
    const digits = first + (second ?? '');

    if (digits.length % 2 === 1 || digits.length > 10 || (second && second.length !== first.length)) {
        return null;
    }

    const [lng, lat] = mgrs.toPoint(zone + band + column + row + digits);
    const bandSouth = -80 + 8 * 'CDEFGHJKLMNPQRSTUVWX'.indexOf(band);
    const isInBand = lat > bandSouth - 0.1 && lat < bandSouth + (band === 'X' ? 12 : 8) + 0.1;
    // Each zone uses eight of the column letters. The library answers for a mistyped square too, hundreds of kilometres away.
    const isInZone = ['STUVWXYZ', 'ABCDEFGH', 'JKLMNPQR'][zone % 3].includes(column);

    return isInBand && isInZone ? {lat, lng: ((lng + 540) % 360) - 180} : null;
};

// German writes O for east.
const withEnglishEast = (text) => text.replace(/O/g, 'E');

const parseAngle = (text) => {
    const [matched, before, sign, ...rest] = ANGLE.exec(text.trim()) ?? [];
    const after = rest.pop();
    const hemisphere = before || after;

    if (!matched || (before && after) || (hemisphere && sign)) {
        return null;
    }

    const parts = rest.filter(Boolean);
    const values = parts.map((part) => Number(part.replace(',', '.')));

    if (values.slice(1).some((value) => value >= 60) || parts.slice(0, -1).some((part) => /[.,]/.test(part))) {
        return null;
    }

    const size = values.reduce((sum, value, index) => sum + value / 60 ** index, 0);

    return {degrees: sign === '-' || /[SW]/.test(hemisphere) ? -size : size, hemisphere, parts: parts.length};
};

/** One latitude ('NS') or longitude ('EW') with a degree sign or a hemisphere, in degrees. Null for any other text. */
export const parseMarkedAngle = (typed, hemispheres) => {
    const text = typed.length > LONGEST_TEXT ? '' : withEnglishEast(tidy(typed));
    const angle = parseAngle(text);

    return angle && (angle.hemisphere ? hemispheres.includes(angle.hemisphere) : text.includes('°')) ? angle.degrees : null;
};

const parsePair = (firstText, secondText) => {
    const angles = [parseAngle(firstText), parseAngle(secondText)];

    if (angles.includes(null) || Boolean(angles[0].hemisphere) !== Boolean(angles[1].hemisphere)) {
        return null;
    }

    const [lat, lng] = /[EW]/.test(angles[0].hemisphere) ? [angles[1], angles[0]] : angles;
    const isMarked = Boolean(lat.hemisphere) || secondText.includes('°');
    const fits = !/[EW]/.test(lat.hemisphere) && !/[NS]/.test(lng.hemisphere) && (isMarked || lat.parts === lng.parts);

    return fits && Math.abs(lat.degrees) <= 90 && Math.abs(lng.degrees) <= 180 ? {lat: lat.degrees, lng: lng.degrees} : null;
};

/** Every way to cut the text in two at one kind of separator. */
const readingsAt = (text, separator) =>
    [...text.matchAll(separator)].map(({0: found, index}) => parsePair(text.slice(0, index), text.slice(index + found.length))).filter(Boolean);

/** Reads decimal degrees (with point or comma), degrees with minutes and seconds, or MGRS. Null if the text is none of these or could mean two places. */
export const parseCoordinates = (typed) => {
    const text = tidy(String(typed ?? ''));

    if (text.length > LONGEST_TEXT) {
        return null;
    }

    const gridReference = GRID_REFERENCE.exec(text);

    if (gridReference) {
        return parseGridReference(gridReference);
    }

    // "42,5" is half a coordinate, not a place.
    if (/^[+-]?\d+,\d+$/.test(text)) {
        return null;
    }

    for (const separator of SEPARATORS) {
        const readings = readingsAt(withEnglishEast(text), separator);

        if (readings.length > 0) {
            return readings.every(({lat, lng}) => lat === readings[0].lat && lng === readings[0].lng) ? readings[0] : null;
        }
    }

    return null;
};
