import {FactionChange, NewFaction} from '../../rules/schemas/events.js';
import {route} from '../http/route.js';
import {createFaction, deleteFaction, listFactions, updateFaction} from '../services/factions.js';

export default async (app, {context}) => {
    app.get('/events/:id/factions', route("An event's factions"), ({actor, params}) => listFactions(context, actor, params.id));

    app.post('/events/:id/factions', route('Add a faction', {body: NewFaction, status: 201}), ({actor, params, body}) =>
        createFaction(context, actor, params.id, body),
    );

    app.patch('/factions/:id', route('Edit a faction', {body: FactionChange}), ({actor, params, body}) => updateFaction(context, actor, params.id, body));

    app.delete('/factions/:id', route('Delete a faction that nothing uses', {status: 204}), ({actor, params}) => deleteFaction(context, actor, params.id));
};
