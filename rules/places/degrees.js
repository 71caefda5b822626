// Latitude and longitude in degrees, with or without minutes, seconds, hemispheres and labels.

export const LONGEST_TEXT = 160;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = new RegExp(`^([NSEW]?) ?([+-]?)(${NUMBER})(?:(?: ?° ?| )(?:(${NUMBER})(?:(?: ?' ?| )(?:(${NUMBER}) ?"?)?)?)?)? ?([NSEW]?)$`);

// In order of trust. A bare comma may be a decimal mark, and the last kind is any gap, for "42.5N1.5E".
const SEPARATORS = [/[;/]|, /g, / /g, /,/g, /(?=[^NSEW]*[NSEW][^NSEW]*$)/g];

/** Capitals, plain marks and single spaces, which is what the parsers of this folder take. */
export const tidy = (text) =>
    text
        .toUpperCase()
        .replace(/[º˚]/g, '°')
        .replace(/[′’‘´`]/g, "'")
        .replace(/[″”“]|''/g, '"')
        .replace(/[−–]/g, '-')
        // Brackets, and the invisible marks that come along with copied text.
        .replace(/[()[\]{}\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
        .replace(/\s+/g, ' ')
        .trim();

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

const placeOf = (lat, lng) => {
    const isOnItsAxis = !/[EW]/.test(lat.hemisphere) && !/[NS]/.test(lng.hemisphere);

    return isOnItsAxis && Math.abs(lat.degrees) <= 90 && Math.abs(lng.degrees) <= 180 ? {lat: lat.degrees, lng: lng.degrees} : null;
};

const parsePair = (firstText, secondText) => {
    const angles = [parseAngle(firstText), parseAngle(secondText)];

    if (angles.includes(null) || Boolean(angles[0].hemisphere) !== Boolean(angles[1].hemisphere)) {
        return null;
    }

    const [lat, lng] = /[EW]/.test(angles[0].hemisphere) ? [angles[1], angles[0]] : angles;
    const isMarked = Boolean(lat.hemisphere) || secondText.includes('°');

    return isMarked || lat.parts === lng.parts ? placeOf(lat, lng) : null;
};

/** Every way to cut the text in two at one kind of separator. */
const readingsAt = (text, separator) =>
    [...text.matchAll(separator)].map(({0: found, index}) => parsePair(text.slice(0, index), text.slice(index + found.length))).filter(Boolean);

const parseUnlabelled = (text) => {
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

const LATITUDE_LABEL = /\b(?:LAT(?:ITUDE)?|BREITE(?:NGRAD)?)(?![A-Z])"?\.? ?[:=]?/;
const LONGITUDE_LABEL = /\b(?:LON(?:G(?:ITUDE)?)?|LNG|L(?:Ä|AE)NGE(?:NGRAD)?)(?![A-Z])"?\.? ?[:=]?/;
// A value ends at the next word, such as "Alt". A single letter is a hemisphere.
const NEXT_WORD = /"?[A-ZÄÖÜ]{2}/;

const valueAfter = (label, text) => {
    const [, rest = ''] = text.split(label);

    return withEnglishEast(rest.split(NEXT_WORD)[0].replace(/^[ "]+|[ ,;/|&]+$/g, ''));
};

const parseLabelled = (text) => {
    const [lat, lng] = [LATITUDE_LABEL, LONGITUDE_LABEL].map((label) => parseAngle(valueAfter(label, text)));

    return lat && lng ? placeOf(lat, lng) : null;
};

// Well-known text, as GIS programs copy it, has the longitude first.
const WKT_POINT = /^POINT ?(?:Z )?(\S+) (\S+)(?: \S+)?$/;

// A name in front, unless it speaks of the axes. Then the marks of a map's view, an accuracy, and a sentence's end.
const NAME_IN_FRONT = /^(?!.*\b(?:LAT|LATITUDE|LONG?|LONGITUDE|LNG|BREITE(?:NGRAD)?|L(?:Ä|AE)NGE(?:NGRAD)?|X|XY|LONG?LAT|LNGLAT)\b)[^\d:]{3,}: ?/;
const AROUND_A_PLACE = /^@|,[\d.]+[ZM]$|,? ?±.*|\.$/g;
const HEMISPHERE_WORDS = /\b(?:NORTH|SOUTH|EAST|WEST|NORD|SÜD|OST)\b/g;

const barePlace = (text) =>
    text
        .replace(NAME_IN_FRONT, '')
        .replace(AROUND_A_PLACE, '')
        .replace(HEMISPHERE_WORDS, (word) => word[0]);

/** The place, or null if the text is not in degrees or could mean two places. */
export const parseDegrees = (text) => {
    const point = WKT_POINT.exec(text);

    return point ? parsePair(point[2], point[1]) : (parseLabelled(text) ?? parseUnlabelled(barePlace(text)));
};
