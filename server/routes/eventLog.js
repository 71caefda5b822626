import {LogFilters, LogQuery} from '../../rules/schemas/reports.js';
import {route} from '../http/route.js';
import {exportLog, listLog} from '../services/eventLog.js';

export default async (app, {context}) => {
    app.get('/events/:id/log', route("A page of an event's log, newest first", {query: LogQuery}), ({actor, params, query}) =>
        listLog(context, actor, params.id, query),
    );

    app.get('/events/:id/log.csv', route("An event's whole log, oldest first", {query: LogFilters, produces: 'text/csv'}), async (request, reply) => {
        const csv = await exportLog(context, request.actor, request.params.id, request.query);

        return reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="log.csv"').send(csv);
    });
};
