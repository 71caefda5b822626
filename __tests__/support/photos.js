import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';

export const picture = (width = 320, height = 240, background = '#446622') => sharp({create: {width, height, channels: 3, background}});

export const putPhoto = (client, verificationId, checkpoint, bytes) =>
    client.put(`/verifications/${verificationId}/photo?checkpointId=${checkpoint.id}`, bytes, {'content-type': 'image/jpeg'});

/** One name for each photo in a server's folder and database. */
export const storedPhotos = async ({context: {db, settings}}) => [
    ...(await readdir(join(settings.dataDir, 'photos')).catch(() => [])),
    ...(await db.selectFrom('photoFiles').select('id').execute()).map(({id}) => id),
];
