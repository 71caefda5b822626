import formBody from '@fastify/formbody';
import {route} from '../http/route.js';
import {reportFromTracker} from '../services/trackers.js';

const SUMMARY = "A position in the OsmAnd protocol, as query, form or JSON. The device id is a player's token";

export default async (app, {context}) => {
    await app.register(formBody);

    const report = ({query, body}) => reportFromTracker(context, {...query, ...body});

    app.get('/osmand', route(SUMMARY, {access: 'public', exposeHeadRoute: false}), report);
    app.post('/osmand', route(SUMMARY, {access: 'public', bodyLimit: 64 * 1024}), report);
};
