import {ApiError} from './api';

// The server drops a photo whose check does not follow, so an old upload is repeated.
const PHOTO_KEPT_MS = 30 * 60 * 1000;

/** Sends one outbox item, and gives the server's answer or throws an ApiError. */
export const createDelivery = ({api, realtime, files, clock, translator}) => {
    const uploadedAt = new Map();

    const readPhoto = async (path) => {
        const bytes = await files.read(path);

        if (!bytes) {
            throw new ApiError({kind: 'refused', status: 400, code: 'photoUnreadable', message: translator.t('sync:problem.photoUnreadable')});
        }

        return bytes;
    };

    const sendPhoto = async ({id, photo}, signal) => {
        if (clock.now() - uploadedAt.get(id) < PHOTO_KEPT_MS) {
            return;
        }

        try {
            await api.request({method: 'PUT', url: photo.url, data: await readPhoto(photo.path), headers: {'Content-Type': 'image/jpeg'}, signal});
            uploadedAt.set(id, clock.now());
        } catch (error) {
            // The check may be stored already, its reply lost. Sending it again finds out.
            if (error.status !== 409) {
                throw error;
            }
        }
    };

    /** The mission, or null where REST has to take over. Both ways share the idempotency key. */
    const respond = async ({id, targetId, request}) => {
        const answer = await realtime.ask('mission:respond', {...request.data, missionId: targetId, idempotencyKey: id}).catch(() => null);

        if (answer?.ok === false && answer.status !== 401) {
            throw new ApiError({...answer, kind: 'refused'});
        }

        return answer?.mission ?? null;
    };

    return async (item, signal) => {
        if (item.photo) {
            await sendPhoto(item, signal);
        }

        try {
            return (item.isAnswer && (await respond(item))) || (await api.request({...item.request, headers: {'Idempotency-Key': item.id}, signal}));
        } catch (error) {
            // What was to go is gone, perhaps by an earlier attempt.
            if (error.status === 404 && item.effect === 'remove') {
                return null;
            }

            throw error;
        }
    };
};
