const EARTH_RADIUS_M = 6371008.8;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine distance between two `{lat, lng}`. */
export const distanceM = (from, to) => {
    const halfChord =
        Math.sin(radians(to.lat - from.lat) / 2) ** 2 + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;

    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChord)));
};

/** Degrees clockwise from true north. */
export const bearing = (from, to) => {
    const east = Math.sin(radians(to.lng - from.lng)) * Math.cos(radians(to.lat));
    const north =
        Math.cos(radians(from.lat)) * Math.sin(radians(to.lat)) -
        Math.sin(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.cos(radians(to.lng - from.lng));

    return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
};

/** The point so many metres east and north of another. Exact enough within a playing field. */
export const offsetM = ({lat, lng}, east, north) => ({
    lat: lat + north / radians(EARTH_RADIUS_M),
    lng: lng + east / (radians(EARTH_RADIUS_M) * Math.cos(radians(lat))),
});

/** `[west, south, east, north]` around `[lng, lat]` pairs, or null when there are none. */
export const boundsOf = (positions) => {
    const box = [180, 90, -180, -90];

    // In place, since a printed map asks this of a million points.
    for (const position of positions) {
        box[0] = Math.min(box[0], position[0]);
        box[1] = Math.min(box[1], position[1]);
        box[2] = Math.max(box[2], position[0]);
        box[3] = Math.max(box[3], position[1]);
    }

    return positions.length === 0 ? null : box;
};

/** Every `[lng, lat]` of a GeoJSON geometry. */
export const positionsOf = (geometry) => {
    const positions = [];
    const addCoordinates = (coordinates) => (typeof coordinates[0] === 'number' ? positions.push(coordinates) : coordinates.forEach(addCoordinates));
    const addShape = ({geometries, coordinates}) => (geometries ? geometries.forEach(addShape) : addCoordinates(coordinates));

    addShape(geometry);

    return positions;
};
