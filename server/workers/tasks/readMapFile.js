import {readMapFile} from '../../layerImport/readMapFile.js';
import {handOverPages} from '../pages.js';

// Only these of a feature's properties are used, and a file may hold any amount of others.
const ownProperties = ({layer, visibility, factionId, factionName}) => ({layer, visibility, factionId, factionName});

// Text crosses between threads much faster than a million small arrays.
const packShape = (shape) => {
    const geometry = JSON.stringify(shape.geometry);

    return {...shape, geometry, bytes: geometry.length, properties: ownProperties(shape.properties)};
};

export default async ({bytes, language}, call) => {
    const {shapes, skipped} = await readMapFile(bytes);

    await handOverPages(call, 'shapes', shapes.map(packShape));

    return {skipped: skipped.map(({name, reason}) => ({name, code: reason.code, reason: reason.describe(language)}))};
};
