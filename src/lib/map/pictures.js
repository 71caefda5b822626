// The site's pictures on the device. A picture's id is the hash of its bytes, so a stored one is never out of date.
// They are fetched as soon as their features are known, so that they are there offline, and go when those go.

import {toByteArray} from 'base64-js';
import pLimit from 'p-limit';

export const createPictures = (services) => {
    const {api, connection, device} = services;
    const enqueue = pLimit(1);
    let previews = {};
    // By folder, the events whose pictures did not all arrive.
    const retries = new Map();

    const folderOf = (account, eventId) => `${account.folder}/pictures/${eventId}`;

    const download = async (account, eventId, pictureId) => {
        const path = `${folderOf(account, eventId)}/${pictureId}`;
        const bytes = new Uint8Array(await api.request({url: `/events/${eventId}/pictures/${pictureId}`, responseType: 'arraybuffer'}));

        // A full disk must not keep the picture off the map.
        if (!account.closed) {
            await device.files
                .write(`${path}.part`, bytes)
                .then(() => device.files.move(`${path}.part`, path))
                .catch(() => {});
        }

        return bytes;
    };

    const get = async (eventId, pictureId) => {
        const {account} = services;
        const readStored = () => device.files.read(`${folderOf(account, eventId)}/${pictureId}`);

        if (Object.hasOwn(previews, pictureId)) {
            return toByteArray(previews[pictureId]);
        }

        // It may arrive while this waits in the queue.
        return (await readStored()) ?? enqueue(async () => (await readStored()) ?? download(account, eventId, pictureId));
    };

    const align = async (account, eventId, pictureIds) => {
        const folder = folderOf(account, eventId);
        const stored = await device.files.list(folder);

        for (const name of stored.filter((each) => !pictureIds.has(each))) {
            await device.files.remove(`${folder}/${name}`);
        }
        for (const pictureId of [...pictureIds].filter((each) => !stored.includes(each))) {
            if (!account.closed) {
                await download(account, eventId, pictureId);
            }
        }
    };

    const keep = (account, eventId, pictureIds) =>
        enqueue(async () => {
            const folder = folderOf(account, eventId);

            retries.delete(folder);
            if (!account.closed) {
                await align(account, eventId, pictureIds).catch(() => retries.set(folder, () => keep(account, eventId, pictureIds)));
            }
        });

    connection.subscribe((online) => {
        if (online) {
            [...retries.values()].forEach((retry) => retry());
        }
    });

    return {
        get,

        /** Has the device hold the pictures of these layer features, which are all of the event's, and no others. */
        keepFor: (eventId, featuresById = {}) => {
            const pictureIds = new Set(Object.values(featuresById).flatMap(({properties}) => properties.pictureId ?? []));

            retries.delete(folderOf(services.account, eventId));

            return keep(services.account, eventId, pictureIds);
        },

        /** The pictures of an import that is not saved yet, in base64 by id. */
        setPreviews: (pictures = {}) => (previews = pictures),
    };
};
