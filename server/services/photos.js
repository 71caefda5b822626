import {checkProblems as problems} from '../../rules/problems/checks.js';
import {generalProblems} from '../../rules/problems/general.js';
import {LIMITS} from '../../rules/terms.js';
import {deleteRows, findRow, updateRows} from '../database/queries.js';
import {findCheckTarget, isOwnAttempt} from './checks.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';
import {sha256} from './secrets.js';
import {chargeStorage} from './storage.js';
import {DAY_MS, timestamp} from './time.js';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// Long enough for a helper whose signal went between the photo and the check, and came back after the event.
const ORPHAN_LIFE_MS = 7 * DAY_MS;

const refuseAsUnreadable = () => Promise.reject(problems.notJpeg());

/** The photo, proved to be a JPEG within the limits, and without its metadata. */
const cleanJpeg = async (bytes) => {
    if (!Buffer.isBuffer(bytes) || !bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
        throw problems.notJpeg();
    }

    // Loaded on first use, since libvips costs memory that a server without photos need not spend.
    const {default: sharp} = await import('sharp');
    const image = sharp(bytes, {failOn: 'error', limitInputPixels: false});
    const {width, height, exif, xmp, iptc, comments} = await image.metadata().catch(refuseAsUnreadable);

    if (Math.max(width, height) > LIMITS.photoEdge) {
        throw problems.photoTooWide();
    }

    const encoded = await image.autoOrient().jpeg({quality: 80}).toBuffer().catch(refuseAsUnreadable);

    return exif || xmp || iptc || comments ? encoded : bytes;
};

const assignPhoto = async (scope, photo, verificationId) => {
    const {trx, record} = scope;
    const check = await findRow(trx, 'verifications', {id: verificationId});
    const earlier = await findRow(trx, 'photos', {verificationId});

    if ([check, earlier].some((row) => row && !isOwnAttempt(row, scope))) {
        throw generalProblems.idTaken();
    }
    if (check && earlier?.digest !== photo.digest) {
        throw problems.photoFixed();
    }
    if (!check) {
        await updateRows(trx, 'photos', {verificationId}, {verificationId: null});
        await updateRows(trx, 'photos', {id: photo.id}, {verificationId, checkpointId: record.id});
    }
};

export const uploadPhoto = async (context, actor, verificationId, named, bytes) => {
    const {db, clock, photos, settings} = context;
    const target = await findCheckTarget(context, actor, named);
    const {event} = await readInEvent(context, actor, target);
    const jpeg = await cleanJpeg(bytes);

    await db.transaction().execute((trx) => chargeStorage({trx, event, limits: settings.limits}, jpeg.length));

    // The row comes before the file, so that a crash in between leaves nothing that the sweep cannot find.
    const photo = await insertNew(db, 'photos', {
        checkpointId: target.id,
        userId: actor.userId,
        digest: sha256(bytes),
        sizeBytes: jpeg.length,
        createdAt: timestamp(clock),
    });

    await photos.write(photo.id, jpeg);
    await writeInEvent(context, actor, target, (scope) => assignPhoto(scope, photo, verificationId));
};

export const getPhoto = async (context, actor, id) => {
    const {record} = await readInEvent(context, actor, {table: 'verifications', id, kind: 'checks'});
    const photo = await findRow(context.db, 'photos', {verificationId: record.id, attached: 1});
    const bytes = photo && (await context.photos.read(photo.id));

    if (!bytes) {
        throw generalProblems.notFound();
    }

    return bytes;
};

/** Removes the photos of deleted events and accounts, and those whose check never came. */
export const sweepPhotos = async ({db, clock, photos}) => {
    await photos.moveIn?.();

    const unwanted = await db
        .updateTable('photos')
        .set({verificationId: null, attached: 0})
        .where((eb) =>
            eb.or([eb('checkpointId', 'is', null), eb('userId', 'is', null), eb('attached', '=', 0).and('createdAt', '<', timestamp(clock, -ORPHAN_LIFE_MS))]),
        )
        .returning('id')
        .execute();

    for (const {id} of unwanted) {
        await photos.remove(id);
        await deleteRows(db, 'photos', {id});
    }
};
