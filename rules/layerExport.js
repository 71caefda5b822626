/** Layer features as the text of a GeoJSON file. A faction goes by name too, so that the file imports into another event with factions of the same names. */
export const exportLayers = (features, factions) => {
    const factionNames = new Map(factions.map(({id, name}) => [id, name]));

    const lines = features.map(({geometry, properties: {name, layer, visibility, factionId}}) =>
        JSON.stringify({
            type: 'Feature',
            properties: {name, layer, visibility, ...(factionId && {factionId, factionName: factionNames.get(factionId)})},
            geometry,
        }),
    );

    return `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`;
};
