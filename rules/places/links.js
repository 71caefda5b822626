// The place that a map's link spells out. Nothing is ever fetched.
import {parseDegrees, tidy} from './degrees.js';

const LINK = /\b(?:https?:\/\/|geo:|www\.|[a-z\d-]{1,63}\.[a-z]{2,10}\/)\S+(?: [+-]?\d\S*)?/i;
const SHORT_LINK =
    /(^|[/.])(goo\.gl|g\.co|g\.page|share\.google|maps\.apple|bit\.ly|t\.co|tinyurl\.com|w3w\.co|omaps\.app|(osm|openstreetmap)\.org\/go|mapy\.\w+\/s)\//i;

const DEGREES = String.raw`([+-]?\d+(?:\.\d+)?)`;

// A marked place comes before the middle of the view, which is only where the map happened to be.
const MARK_PARAMETERS = ['q', 'query', 'destination', 'daddr', 'pin', 'marker', 'coordinate'];
const VIEW_PARAMETERS = ['ll', 'center', 'cp'];

const decode = (link) => {
    try {
        return decodeURIComponent(link);
    } catch {
        return link;
    }
};

// Google writes "loc:" before a place, and Android a name in brackets after it.
const placeIn = (text = '') => parseDegrees(tidy(text.replace(/^loc:|\(.*/g, '').replace(/[+~]/g, ' ')));

const parameter = (name) => (link) => new RegExp(`[?&#]${name}=([^&#]*)`, 'i').exec(link)?.[1];

const inParameter = (name) => (link) => placeIn(parameter(name)(link));

const inParameters = (latName, lngName) => (link) => placeIn([latName, lngName].map((name) => parameter(name)(link)).join(', '));

// Google lists each place that was opened on the way, and the chosen one last.
const inLastMatch = (pattern) => (link) => placeIn([...link.matchAll(new RegExp(pattern, 'gi'))].at(-1)?.slice(1).join(', '));

const READERS = [
    inParameters('mlat', 'mlon'),
    inLastMatch(`!3d${DEGREES}!4d${DEGREES}`),
    inLastMatch(`sp=point\\.${DEGREES}_${DEGREES}`),
    ...MARK_PARAMETERS.map(inParameter),
    inLastMatch('/(?:place|search)/([^/?@]+)'),
    inParameters('lat(?:itude)?', '(?:lng|lon|longitude)'),
    // "0,0" stands in a link that only has a name to look up.
    inLastMatch(String.raw`^geo:(?![0.]+, ?[0.]+(?:\?|$))${DEGREES}, ?${DEGREES}`),
    inLastMatch(`/@${DEGREES},${DEGREES}`),
    inLastMatch(String.raw`#(?:map=|marker=)?[\d.]+/${DEGREES}/${DEGREES}`),
    ...VIEW_PARAMETERS.map(inParameter),
    // Other maps have tiles or metres under these names.
    (link) => (/\bmapy\.(cz|com)\//i.test(link) ? inParameters('y', 'x')(link) : null),
];

// A route's view is neither of its ends, and these maps write the longitude first.
const MISLEADING = /\/maps\/dir\/[^?]|\/directions\?|yandex\.|2gis\./i;

/** Without what a mail or a sentence puts around it. */
export const linkIn = (text) =>
    LINK.exec(text)?.[0]
        .replace(/[>.,]$/, '')
        .replaceAll('&amp;', '&');

export const isShortLink = (link) => SHORT_LINK.test(link);

export const parseLink = (link) => {
    const plain = decode(link);

    return MISLEADING.test(plain) ? null : READERS.reduce((place, read) => place ?? read(plain), null);
};
