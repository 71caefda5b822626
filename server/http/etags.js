// A client that reads whole lists reads them again on every reconnect, and most of them have not changed.

import {Readable} from 'node:stream';
import {sha256} from '../services/secrets.js';

const COMMA = Buffer.from(',');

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

/** Sends `pages`, buffers of JSON items with commas between them, as an array, or with `field` as that field of an object that also has the `rest`. */
export const sendPages = async (reply, {pages, field, rest}) => {
    const [opening, closing] = field ? [JSON.stringify({...rest, [field]: []}).slice(0, -']}'.length), ']}'] : ['[', ']'];
    const [first, second] = [await pages.next(), await pages.next()];

    const parts = async function* () {
        let isEmpty = true;

        yield Buffer.from(opening);
        for (const source of [[first.value, second.value], pages]) {
            for await (const page of source) {
                yield* isEmpty || page.length === 0 ? [page] : [COMMA, page];
                isEmpty &&= page.length === 0;
            }
        }
        yield Buffer.from(closing);
    };

    reply.type('application/json; charset=utf-8');

    // A stream holds one page at a time, but is compressed however short it is.
    return reply.send(second.done ? `${opening}${first.value ?? ''}${closing}` : Readable.from(parts()));
};

export const sendList = async (reply, {tag, pages}, wrapping = {}) =>
    isKnown(reply, JSON.stringify(wrapping) + tag) ? reply.send() : sendPages(reply, {pages, ...wrapping});
