// The drawing library edits only plain points, lines and rings, without heights and to seven decimals.
// So a shape is taken apart into those, and put together again afterwards.

const DECIMALS = 7;

const round = ([lng, lat]) => [Number(lng.toFixed(DECIMALS)), Number(lat.toFixed(DECIMALS))];

/** A copy of the geometry in which the positions of each point, line and ring are replaced by `change(type, positions)`. */
const mapParts = (geometry, change) => {
    const point = (position) => change('Point', [position])[0];
    const line = (positions) => change('LineString', positions);
    const polygon = (rings) => rings.map((ring) => change('Polygon', ring));

    if (geometry.type === 'GeometryCollection') {
        return {type: geometry.type, geometries: geometry.geometries.map((member) => mapParts(member, change))};
    }

    const one = {Point: point, LineString: line, Polygon: polygon}[geometry.type.replace('Multi', '')];

    return {type: geometry.type, coordinates: geometry.type.startsWith('Multi') ? geometry.coordinates.map(one) : one(geometry.coordinates)};
};

const asPart = (type, positions) => ({type, coordinates: {Point: positions[0], LineString: positions, Polygon: [positions]}[type]});

const positionsOfPart = ({type, coordinates}) => ({Point: [coordinates], LineString: coordinates, Polygon: coordinates[0]})[type];

const samePlace = (one, other) => one[0] === other[0] && one[1] === other[1];

/** An untouched corner is the original again. A moved or new one takes the height of the nearest original. */
const withHeights = (edited, originals) => {
    const rounded = originals.map(round);

    const nearestTo = ([lng, lat]) => {
        const distances = rounded.map((other) => Math.hypot(other[0] - lng, other[1] - lat));

        return distances.indexOf(Math.min(...distances));
    };

    return edited.map((position, index) => {
        const source = rounded[index] && samePlace(position, rounded[index]) ? index : nearestTo(position);

        return samePlace(position, rounded[source]) ? originals[source] : [...position, ...originals[source].slice(2)];
    });
};

export const takeApart = (geometry) => {
    const parts = [];

    mapParts(geometry, (type, positions) => {
        parts.push(asPart(type, positions.map(round)));

        return positions;
    });

    return parts;
};

export const putTogether = (geometry, parts) => {
    let next = 0;

    return mapParts(geometry, (_type, originals) => withHeights(positionsOfPart(parts[next++]), originals));
};
