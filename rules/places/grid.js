// Grid references and UTM coordinates.
import Utm, {LatLon} from 'geodesy/utm.js';
import {gridReferenceOf, mgrs} from '../coordinates.js';
import {distanceM, offsetM} from '../geo.js';

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const ZONE_AND_BAND = String.raw`0?([1-9]|[1-5]\d|60) ?([${BANDS}])`;
const SQUARE = '[A-HJ-NP-Z] ?[A-HJ-NP-V]';
const METRES = String.raw`(\d{6,8}(?:[.,]\d+)?)`;

const GRID_REFERENCE = new RegExp(String.raw`^${ZONE_AND_BAND} ?(${SQUARE}) ?(\d+)(?: (\d+))?$`);
// With fewer figures it would be whole degrees, and a kilometre wide.
const SHORT_REFERENCE = new RegExp(String.raw`^(${SQUARE})? ?(\d{3,10})(?:[ /-](\d{3,5}))?$`);
const UTM = new RegExp(
    String.raw`^${ZONE_AND_BAND}[ ,;]*(?:(?:EASTING|[EO]):? ?)?${METRES}(?: ?M? ?[EO]| ?M)?[ ,;/]+(?:N(?:ORTHING)?:? ?)?${METRES}(?: ?M? ?[NS]| ?M)?$`,
);

const ZONE_AT_THE_END = /^(.*?)[ ,;]+(?:ZONE )?(\d\d? ?[A-Z])$/;

const CELL_M = 100;
const SQUARE_M = 100000;
const EQUATOR_FROM_SOUTH_M = 10000000;

const isInBand = ({lat}, band) => {
    const south = -80 + 8 * BANDS.indexOf(band);

    return lat > south - 0.1 && lat < south + (band === 'X' ? 12 : 8) + 0.1;
};

const figuresOf = (first, second = '') => {
    const figures = first + second;

    return figures.length % 2 === 0 && figures.length <= 10 && (!second || second.length === first.length) ? figures : null;
};

const centreOf = (reference) => {
    const [lng, lat] = mgrs.toPoint(reference);

    return {lat, lng: ((lng + 540) % 360) - 180};
};

const nearest = (places, near) => places.sort((one, other) => distanceM(one, near) - distanceM(other, near))[0] ?? null;

export const parseGridReference = (text) => {
    const [, zone, band, square, first, second] = GRID_REFERENCE.exec(text) ?? [];
    const figures = zone && figuresOf(first, second);

    // Each zone uses eight of the column letters. The library answers for a mistyped square too, hundreds of kilometres away.
    if (!figures || !['STUVWXYZ', 'ABCDEFGH', 'JKLMNPQR'][zone % 3].includes(square[0])) {
        return null;
    }

    const place = centreOf(zone + band + square.replace(' ', '') + figures);

    return isInBand(place, band) ? place : null;
};

/** `{letters, figures}` of a reference that leaves out its zone, and perhaps its square, as on the radio. */
export const shortReferenceOf = (text) => {
    const [, letters = '', first, second] = SHORT_REFERENCE.exec(text) ?? [];
    const figures = first && figuresOf(first, second);

    return figures?.length >= 6 ? {letters: letters.replace(' ', ''), figures} : null;
};

const fromUtm = (zone, hemisphere, easting, northing) => {
    try {
        const {lat, lng} = new Utm(zone, hemisphere, easting, northing).toLatLon();

        return {lat, lng};
    } catch {
        return null;
    }
};

/** The metres closest to `metres` that end in these figures, at the middle of the cell that they name. */
const closestWith = (figures, metres) => {
    const inSquare = (Number(figures) + 0.5) * 10 ** (5 - figures.length);

    return inSquare + Math.round((metres - inSquare) / SQUARE_M) * SQUARE_M;
};

const closestInZone = (wantedZone, figures, near) => {
    const {zone, easting, northing, hemisphere} = new LatLon(near.lat, near.lng).toUtm(wantedZone);
    const east = closestWith(figures.slice(0, figures.length / 2), easting);
    const north = closestWith(figures.slice(figures.length / 2), hemisphere === 'S' ? northing - EQUATOR_FROM_SOUTH_M : northing);

    return north < 0 ? fromUtm(zone, 'S', east, north + EQUATOR_FROM_SOUTH_M) : fromUtm(zone, 'N', east, north);
};

/** The place with these figures that is closest to `near`, since a field may lie across the edge of a square or a zone. */
export const placeOfShortReference = ({letters, figures}, near) => {
    const zoneOf = (place) => parseInt(gridReferenceOf(place)?.square, 10);
    const zones = new Set([-0.5, 0, 0.5].map((step) => zoneOf({lat: near.lat, lng: near.lng + step})).filter(Boolean));
    const found = [...zones].map((zone) => ({zone, place: closestInZone(zone, figures, near)}));
    // The edge of a zone cuts through cells, and figures beyond it name nothing.
    const touchesZone = ({zone, place}) => [-CELL_M, CELL_M].some((east) => zoneOf(offsetM(place, east, 0)) === zone);
    const fitting = found.filter(({zone, place}) => place && touchesZone({zone, place}) && gridReferenceOf(place).square.endsWith(letters));

    return nearest(
        fitting.map(({place}) => place),
        near,
    );
};

/** The letter is a band, so S lies in the north. N and S are taken for a hemisphere where the band does not fit, or `near` says so. */
export const parseUtm = (text, near) => {
    const [, zone, letter, ...typedMetres] = UTM.exec(text.replace(ZONE_AT_THE_END, '$2 $1')) ?? [];

    if (!zone) {
        return null;
    }

    const [easting, northing] = typedMetres.map((metres) => Number(metres.replace(',', '.')));
    const byBand = fromUtm(Number(zone), letter >= 'N' ? 'N' : 'S', easting, northing);
    const byHemisphere = 'NS'.includes(letter) && fromUtm(Number(zone), letter, easting, northing);
    const readings = [byBand && isInBand(byBand, letter) && byBand, byHemisphere].filter(Boolean);

    return near ? nearest(readings, near) : (readings[0] ?? null);
};
