import {idParams} from '../../rules/schemas/fields.js';
import {PhotoTarget} from '../../rules/schemas/missions.js';
import {LIMITS} from '../../rules/terms.js';
import {route} from '../http/route.js';
import {getPhoto, uploadPhoto} from '../services/photos.js';

const JPEG = 'image/jpeg';

export default async (app, {context}) => {
    // The bytes decide whether it is a JPEG, whatever type the device names.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, bytes, done) => done(null, bytes));

    app.put(
        '/verifications/:id/photo',
        route("Upload a check's photo, before the check", {params: idParams, query: PhotoTarget, consumes: JPEG, bodyLimit: LIMITS.photoBytes, status: 204}),
        ({actor, params, query, body}) => uploadPhoto(context, actor, params.id, query, body),
    );

    app.get('/verifications/:id/photo', route("A check's photo", {produces: JPEG}), async ({actor, params}, reply) => {
        const photo = await getPhoto(context, actor, params.id);

        return reply.type(JPEG).send(photo);
    });
};
