import {EventChange, EventCopy, NewEvent} from '../../rules/schemas/events.js';
import {sendList} from '../http/etags.js';
import {route} from '../http/route.js';
import {copyEvent} from '../services/eventCopy.js';
import {createEvent, deleteEvent, getEvent, getSnapshot, listEvents, updateEvent} from '../services/events.js';

export default async (app, {context}) => {
    app.get('/events', route("The user's events"), ({actor}) => listEvents(context, actor));

    app.post('/events', route('Create a draft event', {body: NewEvent, status: 201}), ({actor, body}) => createEvent(context, actor, body));

    app.get('/events/:id', route('One event', {access: 'player'}), ({actor, params}) => getEvent(context, actor, params.id));

    app.get('/events/:id/snapshot', route('An event with its factions and missions', {access: 'player'}), async ({actor, params}, reply) => {
        const {missions, ...rest} = await getSnapshot(context, actor, params.id);

        return sendList(reply, missions, {field: 'missions', rest});
    });

    app.post('/events/:id/copy', route('Copy factions, layers and missions into a new draft', {body: EventCopy, status: 201}), ({actor, params, body}) =>
        copyEvent(context, actor, params.id, body),
    );

    app.patch('/events/:id', route('Edit, start, end or reopen an event', {body: EventChange}), ({actor, params, body}) =>
        updateEvent(context, actor, params.id, body),
    );

    app.delete('/events/:id', route('Delete an event and all that it holds', {status: 204}), ({actor, params}) => deleteEvent(context, actor, params.id));
};
