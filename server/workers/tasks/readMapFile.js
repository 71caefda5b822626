import {readMapFile} from '../../layerImport/readMapFile.js';

export default async ({bytes, language}) => {
    const {shapes, skipped} = await readMapFile(bytes);

    return {shapes, skipped: skipped.map(({name, reason}) => ({name, code: reason.code, reason: reason.describe(language)}))};
};
