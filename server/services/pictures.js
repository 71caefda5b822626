// The site's pictures. Each is a row under the hash of its bytes, so it reaches every node and the backup as all rows do,
// and an event shares it with its copies. It is given only to those who see a layer feature that shows it.

import {lineFor} from '../../rules/collections/audience.js';
import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {generalProblems} from '../../rules/problems/general.js';
import {findRow, findRows, overwriteRows} from '../database/queries.js';
import {readInEvent} from './scope.js';
import {chargeStorage} from './storage.js';
import {timestamp} from './time.js';

// An import that is still running has stored a picture, but not yet its feature.
const GRACE_MS = 10 * 60 * 1000;

export const storePicture = ({trx, now}, {id, bytes}) => overwriteRows(trx, 'pictures', [{id, storedAt: now, sizeBytes: bytes.length, bytes}]);

/** Counts the pictures of these new layer features against the scope's event. */
export const chargePictures = async (scope, rows) => {
    for (const {pictureId} of rows.filter((row) => row.pictureId)) {
        const picture = await scope.trx.selectFrom('pictures').select('sizeBytes').where('id', '=', pictureId).executeTakeFirst();

        await chargeStorage(scope, picture?.sizeBytes ?? 0);
    }
};

export const getPicture = async (context, actor, eventId, pictureId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId});
    const features = /^[\da-f]+$/.test(pictureId) ? await findRows(context.db, layerFeatures.table, {eventId: event.id, pictureId}) : [];
    const isShown = features.some((feature) => lineFor(layerFeatures, membership, feature));
    const picture = isShown && (await findRow(context.db, 'pictures', {id: pictureId}));

    if (!picture) {
        throw generalProblems.notFound();
    }

    return picture.bytes;
};

/** Removes the pictures that no layer feature shows any more. */
export const sweepPictures = ({db, clock}) =>
    db
        .deleteFrom('pictures')
        .where('storedAt', '<', timestamp(clock, -GRACE_MS))
        .where('id', 'not in', db.selectFrom(layerFeatures.table).select('pictureId').where('pictureId', 'is not', null))
        .execute();
