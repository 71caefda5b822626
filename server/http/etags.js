// A phone refetches whole lists on every reconnect, and most of them have not changed.

import {Readable} from 'node:stream';
import {sha256} from '../services/secrets.js';

/** Tags the answer by its content, and makes it a 304 if the client has that already. */
const isKnown = (reply, content) => {
    const etag = `W/"${sha256(content).slice(0, 32)}"`;
    const isUnchanged = reply.request.headers['if-none-match'] === etag;

    reply.header('etag', etag).code(isUnchanged ? 304 : 200);

    return isUnchanged;
};

/** An `onSend` hook for JSON reads. */
export const skipUnchanged = async (request, reply, payload) => {
    const isUntagged = request.method === 'GET' && reply.statusCode === 200 && typeof payload === 'string' && !reply.hasHeader('etag');

    return isUntagged && isKnown(reply, payload) ? null : payload;
};

/** Sends shared `items` as an array, or with `field` as that field of an object that also has the `rest`. */
export const sendList = (reply, {chunks, digest}, field, rest) => {
    const [opening, closing] = field ? [JSON.stringify({...rest, [field]: []}).slice(0, -']}'.length), ']}'] : ['[', ']'];

    if (isKnown(reply, opening + digest)) {
        return reply.send();
    }

    const parts = [Buffer.from(opening), ...chunks, Buffer.from(closing)];

    // A stream spares each reader a copy of a long list, but is compressed however short it is.
    return reply.type('application/json; charset=utf-8').send(chunks.length > 1 ? Readable.from(parts) : Buffer.concat(parts));
};
