import * as v from 'valibot';
import {SHEET_COLUMNS} from '../../rules/sheetColumns.js';
import {says} from '../../rules/validation.js';
import {readUpload, registerUploads} from '../files/upload.js';
import {sendPages} from '../http/etags.js';
import {route} from '../http/route.js';
import {exportMissions, exportResults, exportTemplate, importMissions} from '../services/missionSheets.js';

const NOT_COLUMNS = says({en: `must be a list of ${SHEET_COLUMNS.join(', ')}`, de: `muss eine Liste aus ${SHEET_COLUMNS.join(', ')} sein`});

const namesColumns = (list) => list.split(',').every((name) => name === '' || SHEET_COLUMNS.includes(name));

const ImportOptions = v.object({
    preview: v.optional(v.picklist(['true', 'false'])),
    sheet: v.optional(v.pipe(v.string(), v.maxLength(200))),
    encoding: v.optional(v.picklist(['utf-8', 'windows-1252', 'utf-16'])),
    columns: v.optional(v.pipe(v.string(), v.maxLength(2000), v.check(namesColumns, NOT_COLUMNS))),
    swap: v.optional(v.picklist(['true', 'false'])),
    fingerprint: v.optional(v.pipe(v.string(), v.maxLength(64))),
});

const DOWNLOADS = {
    template: {summary: 'A spreadsheet to fill with missions', write: exportTemplate},
    export: {summary: "An event's missions, in the form that imports again", write: exportMissions},
    results: {summary: "Each mission's status and score", write: exportResults},
};

export default async (app, {context}) => {
    await registerUploads(app);

    app.post(
        '/events/:id/missions/import',
        route('Import missions from CSV or .xlsx, all or nothing', {query: ImportOptions, consumes: 'multipart/form-data'}),
        async (request, reply) => {
            const {actor, params, query} = request;
            const options = {...query, preview: query.preview === 'true', swap: query.swap === 'true', columns: query.columns?.split(',')};

            return sendPages(reply, await importMissions(context, actor, params.id, options, () => readUpload(request)));
        },
    );

    for (const [name, {summary, write}] of Object.entries(DOWNLOADS)) {
        app.get(`/events/:id/missions/${name}.csv`, route(summary, {produces: 'text/csv'}), async ({actor, params}, reply) => {
            const csv = await write(context, actor, params.id);

            return reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="missions-${name}.csv"`).send(csv);
        });
    }
};
