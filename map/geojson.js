import {offsetM} from '../rules/geo.js';

const CIRCLE_CORNERS = 48;

export const collection = (features) => ({type: 'FeatureCollection', features});

export const feature = (geometry, properties = {}) => ({type: 'Feature', geometry, properties});

export const point = ({lat, lng}, properties) => feature({type: 'Point', coordinates: [lng, lat]}, properties);

export const circle = (centre, radiusM, properties) => {
    const ring = Array.from({length: CIRCLE_CORNERS + 1}, (_, corner) => {
        const angle = (2 * Math.PI * (corner % CIRCLE_CORNERS)) / CIRCLE_CORNERS;
        const {lat, lng} = offsetM(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle));

        return [lng, lat];
    });

    return feature({type: 'Polygon', coordinates: [ring]}, properties);
};

export const viewOf = (map) => map.getBounds().toArray().flat();
