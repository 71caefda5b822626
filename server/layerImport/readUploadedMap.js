import {geometryOfCorners} from '../../rules/pictureCorners.js';
import {isPicture} from '../files/signatures.js';
import {tidyName} from './checkItem.js';
import {preparePictures} from './pictures.js';

const STARTING_OPACITY_PERCENT = 80;

export const describeSkipped = ({name, reason, row}, language) => ({name, row, code: reason.code, reason: reason.describe(language)});

const withPicture = ({name, properties}, {id, geometry}) => ({name, geometry: JSON.stringify(geometry), properties: {...properties, pictureId: id}});

const readPlainPicture = async ({name, bytes}, corners) => {
    const [picture] = await preparePictures([{bytes}]);
    const shape = {name: tidyName(name).replace(/\.\w{1,4}$/, ''), properties: {opacityPercent: STARTING_OPACITY_PERCENT}};

    if (picture.reason) {
        throw picture.reason;
    }
    if (!corners) {
        return {shapes: [], skipped: [], pictures: [picture], unplacedPicture: {pictureId: picture.id, width: picture.width, height: picture.height}};
    }

    return {shapes: [withPicture(shape, {id: picture.id, geometry: geometryOfCorners(corners)})], skipped: [], pictures: [picture]};
};

/**
 * `{shapes, skipped, pictures, unplacedPicture?}` of an uploaded file. A shape's geometry is text, and a picture's shape has its
 * `pictureId`. A plain picture has a shape only once it is given `corners`.
 */
export const readUploadedMap = async (workers, upload, {corners, near, swap, language}) => {
    if (isPicture(upload.bytes)) {
        return readPlainPicture(upload, corners);
    }

    const {shapes, overlays, skipped} = await workers.run('readMapFile', {bytes: upload.bytes, near, swap, language});
    const prepared = await preparePictures(overlays.map(({picture, geometry}) => ({bytes: picture, geometry})));

    prepared.forEach((picture, index) => {
        if (picture.reason) {
            skipped.push(describeSkipped({name: overlays[index].name, reason: picture.reason}, language));
        } else {
            shapes.push(withPicture(overlays[index], picture));
        }
    });

    return {shapes, skipped, pictures: prepared.filter(({reason}) => !reason)};
};
