import {boundsOfFeatures} from './boxes.js';
import {offsetM} from './geo.js';
import {LIMITS} from './terms.js';

// Enough to find the car park and the way in.
const MARGIN_M = 500;

// Web Mercator ends here.
const FARTHEST_LAT = 85.05;

export const USUAL_ZOOMS = {minZoom: 8, maxZoom: LIMITS.regionZoom};

const within = (limit, value) => Number(Math.max(-limit, Math.min(limit, value)).toFixed(6));

/** A box as the server takes it: on the map, and to about 10 cm. */
export const regionBox = ([west, south, east, north]) => [within(180, west), within(FARTHEST_LAT, south), within(180, east), within(FARTHEST_LAT, north)];

/** The box around the playing field, the headquarters and the objectives, else around the terrain features. Null while the event has none of them. */
export const eventArea = (features, missions) => {
    const objectives = missions.flatMap((mission) => mission.objectives).map(({lat, lng}) => ({geometry: {type: 'Point', coordinates: [lng, lat]}}));
    const played = features.filter(({properties}) => properties.layer !== 'terrain');
    const bounds = boundsOfFeatures([...played, ...objectives]) ?? boundsOfFeatures(features);

    if (!bounds) {
        return null;
    }

    const southWest = offsetM({lng: bounds[0], lat: bounds[1]}, -MARGIN_M, -MARGIN_M);
    const northEast = offsetM({lng: bounds[2], lat: bounds[3]}, MARGIN_M, MARGIN_M);

    return regionBox([southWest.lng, southWest.lat, northEast.lng, northEast.lat]);
};

/** Whether a region holds all that another would. */
export const includesRegion = ({bbox: [west, south, east, north], minZoom, maxZoom}, other) =>
    west <= other.bbox[0] && south <= other.bbox[1] && east >= other.bbox[2] && north >= other.bbox[3] && minZoom <= other.minZoom && maxZoom >= other.maxZoom;
