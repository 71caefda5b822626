import {LONGEST_TEXT, parseDegrees, tidy} from './degrees.js';
import {parseGridReference, parseUtm, placeOfShortReference, shortReferenceOf} from './grid.js';
import {isShortLink, linkIn, parseLink} from './links.js';

const LONGEST_LINK = 2000;

const LEADING_WORDS = /^(?:(?:UTM|MGRS|UTMREF|USNG|ZONE|GRID|GR|REF|GPS|WGS ?84|POSITION|LOCATION|[CK]OORDINATE[NS]|LAT ?[/,] ?(?:LONG?|LNG))[ .:=]+)+/;

const outcomeOf = (place, fault) => (place ? {place} : {fault});

/**
 * Reads a place as people copy it or hear it on the radio, for forms, sheets and the map alike: degrees, a map's link, UTM or a grid reference.
 * `near` is any `{lat, lng}` of the event, which a reference without its square needs.
 * Gives `{place: {lat, lng}}`, or `{fault}` as a key of PLACE_FAULTS, and never a guess.
 */
export const readPlace = (typed, near) => {
    const whole = String(typed ?? '');

    if (whole.length > LONGEST_LINK) {
        return outcomeOf(null, 'notAPlace');
    }

    const link = linkIn(whole);

    if (link) {
        return outcomeOf(parseLink(link), isShortLink(link) ? 'shortLink' : 'linkWithoutPlace');
    }

    const text = tidy(whole).replace(LEADING_WORDS, '');
    const shortReference = shortReferenceOf(text);

    if (shortReference) {
        return outcomeOf(near && placeOfShortReference(shortReference, near), 'unknownSquare');
    }

    return outcomeOf(text.length <= LONGEST_TEXT && (parseGridReference(text) ?? parseUtm(text, near) ?? parseDegrees(text)), 'notAPlace');
};
