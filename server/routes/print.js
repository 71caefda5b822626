import {PrintQuery} from '../../rules/schemas/reports.js';
import {route} from '../http/route.js';
import {printPack} from '../services/print.js';

const PDF = 'application/pdf';

export default async (app, {context}) => {
    app.get(
        '/events/:id/print.pdf',
        route('The print pack: posters, order cards, timetable, checkpoints and map', {query: PrintQuery, produces: PDF}),
        async ({actor, params, query, protocol, host}, reply) => {
            const address = (query.address ?? `${protocol}://${host}`).replace(/\/+$/, '');
            const pdf = await printPack(context, actor, params.id, {...query, address});

            return reply.type(PDF).header('content-disposition', 'attachment; filename="print.pdf"').send(pdf);
        },
    );
};
