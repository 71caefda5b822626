import {boundsOfFeatures, sidesOf} from '../../../rules/boxes';
import {offsetM} from '../../../rules/geo';
import {LIMITS} from '../../../rules/terms';

// Enough to find the car park and the way in.
const MARGIN_M = 500;

const SMALLEST_SIDE_M = 100;

// Web Mercator ends here.
const FARTHEST_LAT = 85.05;

export const USUAL_ZOOMS = {minZoom: 8, maxZoom: LIMITS.regionZoom};

const within = (limit, value) => Number(Math.max(-limit, Math.min(limit, value)).toFixed(6));

export const widened = ([west, south, east, north], metres) => {
    const [from, to] = [offsetM({lng: west, lat: south}, -metres, -metres), offsetM({lng: east, lat: north}, metres, metres)];

    return [within(180, from.lng), within(FARTHEST_LAT, from.lat), within(180, to.lng), within(FARTHEST_LAT, to.lat)];
};

/** A drawn box as the server takes it: on the map, and with an area even after two taps on one spot. */
export const regionBox = (bbox) => widened(bbox, Math.min(...sidesOf(bbox)) < SMALLEST_SIDE_M ? SMALLEST_SIDE_M : 0);

/** The box around the playing field, the headquarters and the objectives, else around the terrain features. Null while the event has none of them. */
export const eventArea = (features, missions) => {
    const objectives = missions.flatMap((mission) => mission.objectives).map(({lat, lng}) => ({geometry: {type: 'Point', coordinates: [lng, lat]}}));
    const played = features.filter(({properties}) => properties.layer !== 'terrain');
    const bounds = boundsOfFeatures([...played, ...objectives]) ?? boundsOfFeatures(features);

    return bounds && widened(bounds, MARGIN_M);
};

/** Whether a region holds all that another would. */
export const includesRegion = ({bbox: [west, south, east, north], minZoom, maxZoom}, other) =>
    west <= other.bbox[0] && south <= other.bbox[1] && east >= other.bbox[2] && north >= other.bbox[3] && minZoom <= other.minZoom && maxZoom >= other.maxZoom;
