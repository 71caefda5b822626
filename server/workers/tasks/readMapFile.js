import {tooManyPictures} from '../../../rules/problems/layers.js';
import {LIMITS} from '../../../rules/terms.js';
import {readMapFile} from '../../layerImport/readMapFile.js';
import {describeSkipped} from '../../layerImport/readUploadedMap.js';

export default async ({bytes, near, swap, language}) => {
    const {shapes, skipped} = await readMapFile(bytes, {near, swap});
    const overlays = shapes.filter(({picture}) => picture);

    if (overlays.length > LIMITS.pictures) {
        throw tooManyPictures();
    }

    return {
        // As text, a million points reach the main thread at once.
        shapes: shapes.filter(({picture}) => !picture).map(({name, geometry, properties}) => ({name, geometry: JSON.stringify(geometry), properties})),
        overlays,
        skipped: skipped.map((item) => describeSkipped(item, language)),
    };
};
