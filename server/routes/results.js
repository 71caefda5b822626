import {route} from '../http/route.js';
import {getResults} from '../services/results.js';

export default async (app, {context}) => {
    app.get('/events/:id/results', route("Each faction's total and place", {access: 'player'}), ({actor, params}) => getResults(context, actor, params.id));
};
