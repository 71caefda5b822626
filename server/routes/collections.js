import * as v from 'valibot';
import {COLLECTIONS, EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {readChanges} from '../collections/catchUp.js';
import {listCollection} from '../collections/lists.js';
import {changeRecord, createRecord, deleteRecord} from '../collections/plainWrites.js';
import {sendList} from '../http/etags.js';
import {route} from '../http/route.js';

const collectionNames = v.pipe(
    v.string(),
    v.transform((names) => names.split(',').filter(Boolean)),
    v.array(v.picklist(COLLECTIONS.map(({name}) => name))),
);

const ChangesQuery = v.object({since: v.optional(v.string()), collections: v.optional(collectionNames)});

const addPlainWrites = (app, context, collection) => {
    const {name, path, plainWrites} = collection;
    const {create, change, bodyLimit} = plainWrites;

    app.post(`/events/:id/${path}`, route(`Add to an event's ${name}`, {body: create, bodyLimit, status: 201}), ({actor, params, body}) =>
        createRecord(context, actor, collection, params.id, body),
    );

    app.patch(`/${path}/:id`, route(`Edit one of the ${name}`, {body: change, bodyLimit}), ({actor, params, body}) =>
        changeRecord(context, actor, collection, params.id, body),
    );

    app.delete(`/${path}/:id`, route(`Delete one of the ${name}`, {status: 204}), ({actor, params}) => deleteRecord(context, actor, collection, params.id));
};

export default async (app, {context}) => {
    app.get('/events/:id/changes', route('What changed since a cursor', {query: ChangesQuery, access: 'player'}), async ({actor, params, query}, reply) => {
        const answer = await readChanges(context, actor, params.id, query);

        return reply.type('application/json; charset=utf-8').send(answer);
    });

    for (const collection of EVENT_COLLECTIONS) {
        const {name, path, listedIn, plainWrites} = collection;

        app.get(`/events/:id/${path}`, route(`An event's ${name}`, {access: 'player'}), async ({actor, params}, reply) =>
            sendList(reply, await listCollection(context, actor, params.id, collection), listedIn),
        );
        if (plainWrites) {
            addPlainWrites(app, context, collection);
        }
    }
};
