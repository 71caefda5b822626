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
export const boundsOf = (positions) =>
    positions.length === 0
        ? null
        : positions.reduce(
              ([west, south, east, north], [lng, lat]) => [Math.min(west, lng), Math.min(south, lat), Math.max(east, lng), Math.max(north, lat)],
              [180, 90, -180, -90],
          );

/** Every `[lng, lat]` of a GeoJSON geometry. */
export const positionsOf = (geometry) => {
    const positions = [];
    const addCoordinates = (coordinates) => (typeof coordinates[0] === 'number' ? positions.push(coordinates) : coordinates.forEach(addCoordinates));
    const addShape = ({geometries, coordinates}) => (geometries ? geometries.forEach(addShape) : addCoordinates(coordinates));

    addShape(geometry);

    return positions;
};
