// The site's own pictures, laid on a sheet by their corners.

import {boundsOfFeatures, overlaps} from '../../../rules/boxes.js';
import {cornersOf} from '../../../rules/pictureCorners.js';

/** Gives `openPicture(id)`, or nothing for one that is gone. The PDF embeds a picture once for each address, so it is given as one. */
export const createPictureLoader = (readPicture) => {
    const opened = new Map();

    return async (id) => {
        if (!opened.has(id)) {
            const picture = await readPicture(id);

            opened.set(id, picture && `data:${picture.type};base64,${Buffer.from(picture.bytes).toString('base64')}`);
        }

        return opened.get(id);
    };
};

export const drawPictures = async ({doc, view}, features, openPicture) => {
    for (const feature of features.filter((each) => each.pictureId && overlaps(boundsOfFeatures([each]), view.box))) {
        const picture = await openPicture(feature.pictureId);
        const [lowerLeft, , upperRight, upperLeft] = cornersOf(feature.geometry).map(view.pointOf);
        const [across, down] = [upperRight, lowerLeft].map(([x, y]) => [x - upperLeft[0], y - upperLeft[1]]);

        if (picture) {
            doc.save().opacity((feature.opacityPercent ?? 100) / 100);
            doc.transform(...across, ...down, ...upperLeft);
            doc.image(picture, 0, 0, {width: 1, height: 1}).restore();
        }
    }
};
