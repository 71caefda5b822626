import {geometryOfCorners} from '../../rules/pictureCorners.js';
import {tooManyPictures} from '../../rules/problems/layers.js';
import {LIMITS} from '../../rules/terms.js';
import {isPicture} from '../files/signatures.js';
import {tidyName} from './checkItem.js';
import {readMapFile} from './readMapFile.js';

const STARTING_OPACITY_PERCENT = 80;

const describeSkipped = ({name, reason, row}, language) => ({name, row, code: reason.code, reason: reason.describe(language)});

const withTextGeometry = ({name, geometry, properties}) => ({name, geometry: JSON.stringify(geometry), properties});

const withPicture = ({name, properties}, {id, geometry}) => withTextGeometry({name, geometry, properties: {...properties, pictureId: id}});

const readPlainPicture = async ({name, bytes}, {corners, preparePictures}) => {
    const [picture] = await preparePictures([{bytes}]);
    const shape = {name: tidyName(name).replace(/\.\w{1,4}$/, ''), properties: {opacityPercent: STARTING_OPACITY_PERCENT}};

    if (picture.reason) {
        throw picture.reason;
    }
    if (!corners) {
        return {shapes: [], skipped: [], unplacedPicture: {pictureId: picture.id, width: picture.width, height: picture.height}};
    }

    return {shapes: [withPicture(shape, {id: picture.id, geometry: geometryOfCorners(corners)})], skipped: []};
};

/**
 * `{shapes, skipped, unplacedPicture?}` of an uploaded file. A shape's geometry is text, and a picture's shape has its
 * `pictureId`. A plain picture has a shape only once it is given `corners`. `preparePictures` answers as that of pictures.js, less the bytes.
 */
export const readUploadedMap = async (upload, {corners, near, swap, language, preparePictures}) => {
    if (isPicture(upload.bytes)) {
        return readPlainPicture(upload, {corners, preparePictures});
    }

    const {shapes: all, skipped} = await readMapFile(upload.bytes, {near, swap});
    const shapes = all.filter(({picture}) => !picture).map(withTextGeometry);
    const overlays = all.filter(({picture}) => picture);

    if (overlays.length > LIMITS.pictures) {
        throw tooManyPictures();
    }

    const prepared = await preparePictures(overlays.map(({picture, geometry}) => ({bytes: picture, geometry})));

    prepared.forEach((picture, index) => {
        if (picture.reason) {
            skipped.push({name: overlays[index].name, reason: picture.reason});
        } else {
            shapes.push(withPicture(overlays[index], picture));
        }
    });

    return {shapes, skipped: skipped.map((item) => describeSkipped(item, language))};
};
