import {readMapFile} from '../../layerImport/readMapFile.js';

// Only these of a feature's properties are used, and a file may hold any amount of others.
const ownProperties = ({layer, visibility, factionId, factionName}) => ({layer, visibility, factionId, factionName});

export default async ({bytes, language}) => {
    const {shapes, skipped} = await readMapFile(bytes);

    return {
        // As text, a million points reach the main thread at once.
        shapes: shapes.map((shape) => ({...shape, geometry: JSON.stringify(shape.geometry), properties: ownProperties(shape.properties)})),
        skipped: skipped.map(({name, reason}) => ({name, code: reason.code, reason: reason.describe(language)})),
    };
};
