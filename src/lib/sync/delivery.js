import {ApiError} from './api';

// The server drops a photo whose check does not follow, so an old upload is repeated.
const PHOTO_KEPT_MS = 30 * 60 * 1000;

// Deleting an event, or leaving it. Either has done its job once the event answers 404.
const isOwnExit = ({collection, eventId, marks}) => collection === 'events' || (collection === 'members' && marks.includes(eventId));

/** Sends one outbox item, and gives the server's answer or throws an ApiError. */
export const createDelivery = ({api, realtime, files, clock, translator}) => {
    const uploadedAt = new Map();

    const refusal = (status, code) => new ApiError({kind: 'refused', status, code, message: translator.t(`sync:problem.${code}`)});

    const readPhoto = async (path) => {
        const bytes = await files.read(path);

        if (!bytes) {
            throw refusal(400, 'photoUnreadable');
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

    // A 404 means "gone" or "not yours to see". Only a game master sees everything, so only for one is it sure to mean "gone".
    const requireGone = async (item, signal) => {
        if (isOwnExit(item)) {
            return;
        }

        const event = await api.request({url: `/events/${item.eventId}`, signal}).catch((error) => (error.status === 404 ? null : Promise.reject(error)));

        if (event?.membership.role !== 'gameMaster') {
            throw refusal(404, 'rightsLost');
        }
    };

    const sendRequest = (item, signal) => api.request({...item.request, headers: {'Idempotency-Key': item.id}, signal});

    return async (item, signal) => {
        if (item.photo) {
            await sendPhoto(item, signal);
        }

        try {
            return (item.isAnswer && (await respond(item))) || (await sendRequest(item, signal));
        } catch (error) {
            if (error.kind === 'refused') {
                uploadedAt.delete(item.id);
            }
            if (error.status !== 404 || item.effect !== 'remove') {
                throw error;
            }

            await requireGone(item, signal);

            return null;
        }
    };
};
