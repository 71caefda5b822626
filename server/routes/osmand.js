import formBody from '@fastify/formbody';
import {route} from '../http/route.js';
import {reportFromTracker} from '../services/trackers.js';

const SUMMARY = "Positions from a tracker app, in the OsmAnd protocol or as OwnTracks messages. The device id is a player's token";
const NEEDED_HEADERS = ['cache-control', 'x-server-time'];
// Room for a backlog of about 2,000 fixes in one batch.
const BODY_LIMIT = 1024 * 1024;

/** Headers meant for browsers would be four fifths of the answer, every few seconds on a weak link. */
const trimHeaders = async (request, reply, payload) => {
    if (reply.statusCode === 200 && !request.headers.origin) {
        Object.keys(reply.getHeaders())
            .filter((name) => !NEEDED_HEADERS.includes(name))
            .forEach((name) => reply.removeHeader(name));
        reply.header('content-type', 'application/json');
        reply.raw.sendDate = false;
    }

    return payload;
};

export default async (app, {context}) => {
    await app.register(formBody);

    const options = {access: 'public', compress: false, onSend: trimHeaders};
    const report = (request) => reportFromTracker(context, request);

    app.get('/osmand', route(SUMMARY, {...options, exposeHeadRoute: false}), report);
    app.post('/osmand', route(SUMMARY, {...options, bodyLimit: BODY_LIMIT}), report);
};
