const filled = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

/** GeoJSON cannot hold a picture. */
export const isExportable = ({properties}) => !properties.pictureId;

/** Layer features as the text of a GeoJSON file. A faction goes by name too, so that the file imports into another event with factions of the same names. */
export const exportLayers = (features, factions) => {
    const factionNames = new Map(factions.map(({id, name}) => [id, name]));

    const lineOf = ({geometry, properties: {name, layer, visibility, factionId, kind, color, description, folder}}) => {
        // Other programs know a colour by simplestyle's names.
        const style = geometry.type.endsWith('Point') ? {'marker-color': color} : {stroke: color, fill: color};
        const further = filled({factionId, factionName: factionNames.get(factionId), kind, description, folder, color, ...style});

        return JSON.stringify({type: 'Feature', properties: {name, layer, visibility, ...further}, geometry});
    };

    return `{"type":"FeatureCollection","features":[\n${features.filter(isExportable).map(lineOf).join(',\n')}\n]}\n`;
};
