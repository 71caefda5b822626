import * as mgrsModule from 'mgrs';

// Node loads this package as CommonJS and the bundlers as a module.
export const mgrs = mgrsModule.forward ? mgrsModule : Reflect.get(mgrsModule, 'default');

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
