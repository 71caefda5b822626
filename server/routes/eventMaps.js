import multipart from '@fastify/multipart';
import {EventMapQuery, EventMapRemoval} from '../../rules/schemas/tiles.js';
import {saveMapUpload} from '../eventMaps/upload.js';
import {route} from '../http/route.js';
import {buildEventMap, deleteEventMap, describeEventMap} from '../services/eventMaps.js';

export default async (app, {context}) => {
    await app.register(multipart);

    app.get('/events/:id/map', route("The state of an event's own map", {access: 'player'}), ({actor, params}) => describeEventMap(context, actor, params.id));

    app.post(
        '/events/:id/map',
        route("Build an event's own map, from a file or the operator's source", {query: EventMapQuery, consumes: 'multipart/form-data', status: 202}),
        (request) =>
            buildEventMap(context, request.actor, request.params.id, {
                bbox: request.query.bbox,
                announcedBytes: Number(request.headers['content-length']),
                saveUpload: (options) => saveMapUpload(request, options),
            }),
    );

    app.delete('/events/:id/map', route("Cancel the build of an event's map, or else remove the map", {query: EventMapRemoval, status: 204}), (request) =>
        deleteEventMap(context, request.actor, request.params.id, {onlyBuild: request.query.only === 'build'}),
    );
};
