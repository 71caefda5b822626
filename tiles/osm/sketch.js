/** Draws OpenStreetMap data, for encodePbf. `positionOf(spot)` gives a spot's `{lat, lng}`. Each call gives the new element's id. */
export const createSketch = (positionOf) => {
    const nodes = [];
    const ways = [];
    const relations = [];
    const idsBySpot = new Map();

    const point = (spot, tags) => nodes.push({type: 'node', id: nodes.length + 1, ...positionOf(spot), tags});
    const nodeAt = (spot) => idsBySpot.get(spot.join()) ?? idsBySpot.set(spot.join(), point(spot, {})).get(spot.join());
    const line = (spots, tags) => ways.push({type: 'way', id: ways.length + 1, nodeIds: spots.map(nodeAt), tags});
    const area = (rings, tags) =>
        relations.push({
            type: 'relation',
            id: relations.length + 1,
            members: rings.map((ring, i) => ({type: 'way', id: line(ring, {}), role: i === 0 ? 'outer' : 'inner'})),
            tags: {type: 'multipolygon', ...tags},
        });

    return {point, line, area, batches: [nodes, ways, relations]};
};
