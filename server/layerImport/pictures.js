// Turns the pictures of an upload into WebP files that a phone can draw, without their metadata.
// This runs outside the worker pool: libvips has threads of its own, and memory that the pool's cap does not see.
// So the header must show that a picture needs less than 300 MB, and only one is decoded at a time.

import pLimit from 'p-limit';
import {cornersOf, fromPlane, geometryOfCorners, toPlane} from '../../rules/pictureCorners.js';
import {brokenPicture, pictureTooHeavy, pictureTooLarge, pictureTooLong, tooManyPictures} from '../../rules/problems/layers.js';
import {LIMITS} from '../../rules/terms.js';
import {isPicture} from '../files/signatures.js';
import {sha256} from '../services/secrets.js';

// The decoder holds a few hundred rows of an ordinary JPEG or PNG at a time, and any other picture whole.
const LONGEST_EDGE = 16384;
const MOST_PIXELS_HELD_WHOLE = 16000000;

// What the pictures of one file may take together. A phone holds each pixel in 4 bytes of graphics memory.
const MOST_STORED_PIXELS = 12000000;
const MAP_EDGE_LATITUDE = 85;
const LONGEST_SECONDS = 30;

const oneAtATime = pLimit(1);

const open = async (bytes) => {
    // Loaded on first use, since libvips costs memory that a server without pictures need not spend.
    const {default: sharp} = await import('sharp');
    // Nothing else reaches libvips, which would also draw an SVG file with all that it links to.
    const image = isPicture(bytes) && sharp(bytes, {failOn: 'error', limitInputPixels: false, autoOrient: true});
    const header = image && (await image.metadata().catch(() => null));

    return header && {sharp, image: image.timeout({seconds: LONGEST_SECONDS}), header, ...header.autoOrient};
};

const requireDecodable = ({header: {width, height, format, isProgressive, depth}}) => {
    const isReadInRows = ['jpeg', 'png'].includes(format) && !isProgressive && depth === 'uchar';

    if (Math.max(width, height) > LONGEST_EDGE) {
        throw pictureTooLong({limit: LONGEST_EDGE});
    }
    if (!isReadInRows && width * height > MOST_PIXELS_HELD_WHOLE) {
        throw pictureTooHeavy({limit: MOST_PIXELS_HELD_WHOLE});
    }
};

// KML spaces a picture's rows evenly by latitude, and the map does not. Within a site the difference is under a pixel.
const needsReprojecting = ([lowerLeft, lowerRight, , upperLeft]) => lowerLeft[1] === lowerRight[1] && upperLeft[1] - lowerLeft[1] > 0.1;

const reproject = async (sharp, image, corners) => {
    const {data, info} = await image.raw().toBuffer({resolveWithObject: true});
    const onMap = corners.map(([lng, lat]) => [lng, Math.max(-MAP_EDGE_LATITUDE, Math.min(MAP_EDGE_LATITUDE, lat))]);
    const [south, north] = [corners[0][1], corners[3][1]];
    const [bottom, top] = [onMap[0], onMap[3]].map((corner) => toPlane(corner)[1]);
    const rowBytes = info.width * info.channels;

    const rows = Array.from({length: info.height}, (_, row) => {
        const [, lat] = fromPlane([0, top - ((row + 0.5) / info.height) * (top - bottom)]);
        const start = Math.floor(((north - lat) / (north - south)) * info.height) * rowBytes;

        return data.subarray(start, start + rowBytes);
    });

    return {image: sharp(Buffer.concat(rows), {raw: {width: info.width, height: info.height, channels: info.channels}}), corners: onMap};
};

const convert = async ({sharp, image, width, height}, scale, geometry) => {
    const edge = Math.max(1, Math.min(LIMITS.pictureEdge, Math.floor(Math.max(width, height) * scale)));
    const resized = image.resize(edge, edge, {fit: 'inside'});
    const corners = geometry && cornersOf(geometry);
    const placed = corners && needsReprojecting(corners) ? await reproject(sharp, resized, corners) : {image: resized, corners};
    const bytes = await placed.image.webp({quality: 82, effort: 2}).toBuffer();

    return {id: sha256(bytes), bytes, width, height, geometry: corners && geometryOfCorners(placed.corners)};
};

/**
 * For each `{bytes, geometry?}`, `{id, bytes, width, height, geometry}`, or `{reason}` for one that cannot be read.
 * Too many pixels are refused by the pictures' headers, before any is decoded.
 */
export const preparePictures = async (pictures) => {
    if (pictures.length > LIMITS.pictures) {
        throw tooManyPictures();
    }

    const opened = await Promise.all(pictures.map(({bytes}) => open(bytes)));
    const pixels = opened.filter(Boolean).reduce((sum, {width, height}) => sum + width * height, 0);
    const scale = Math.min(1, Math.sqrt(MOST_STORED_PIXELS / pixels));

    if (pixels > LIMITS.picturePixels) {
        throw pictureTooLarge({pixels});
    }
    opened.filter(Boolean).forEach(requireDecodable);

    const prepare = async (picture, index) => {
        const converted = picture && (await oneAtATime(convert, picture, scale, pictures[index].geometry).catch(() => null));

        return converted || {reason: brokenPicture()};
    };

    return Promise.all(opened.map(prepare));
};
