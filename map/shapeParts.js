// The drawing library edits only plain points, lines and rings. So a shape is taken apart into those, and put together again afterwards.

const DECIMALS = 7;

const round = ([lng, lat]) => [Number(lng.toFixed(DECIMALS)), Number(lat.toFixed(DECIMALS))];

const asPoint = (position) => ({type: 'Point', coordinates: round(position)});
const asLine = (line) => ({type: 'LineString', coordinates: line.map(round)});
const asRing = (ring) => ({type: 'Polygon', coordinates: [ring.map(round)]});

/** A copy of the geometry in which each point, line and ring is replaced by `change(part)`. */
const mapParts = (geometry, change) => {
    const point = (position) => change(asPoint(position)).coordinates;
    const line = (positions) => change(asLine(positions)).coordinates;
    const polygon = (rings) => rings.map((ring) => change(asRing(ring)).coordinates[0]);

    if (geometry.type === 'GeometryCollection') {
        return {type: geometry.type, geometries: geometry.geometries.map((member) => mapParts(member, change))};
    }

    const one = {Point: point, LineString: line, Polygon: polygon}[geometry.type.replace('Multi', '')];

    return {type: geometry.type, coordinates: geometry.type.startsWith('Multi') ? geometry.coordinates.map(one) : one(geometry.coordinates)};
};

export const takeApart = (geometry) => {
    const parts = [];

    mapParts(geometry, (part) => parts[parts.push(part) - 1]);

    return parts;
};

export const putTogether = (geometry, parts) => {
    let next = 0;

    return mapParts(geometry, () => parts[next++]);
};
