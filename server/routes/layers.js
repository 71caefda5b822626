import {LayerFeatureIds, LayerImportQuery} from '../../rules/schemas/layers.js';
import {readUpload, registerUploads} from '../files/upload.js';
import {sendPages} from '../http/etags.js';
import {route} from '../http/route.js';
import {importLayerFeatures} from '../services/layerImport.js';
import {deleteLayerFeatures} from '../services/layers.js';
import {getPicture} from '../services/pictures.js';

const WEBP = 'image/webp';

export default async (app, {context}) => {
    await registerUploads(app);

    app.get('/events/:id/pictures/:pictureId', route("A layer feature's picture", {access: 'player', produces: WEBP}), async ({actor, params}, reply) => {
        const bytes = await getPicture(context, actor, params.id, params.pictureId);

        return reply.type(WEBP).send(bytes);
    });

    app.post('/events/:id/layers/delete', route('Delete many layer features', {body: LayerFeatureIds, status: 204}), ({actor, params, body}) =>
        deleteLayerFeatures(context, actor, params.id, body.featureIds),
    );

    app.post(
        '/events/:id/layers/import',
        route('Import GeoJSON, KML, KMZ, GPX, a table, a picture or a TAK data package', {query: LayerImportQuery, consumes: 'multipart/form-data'}),
        async (request, reply) => {
            const {actor, params, query} = request;

            return sendPages(reply, await importLayerFeatures(context, actor, params.id, query, () => readUpload(request)));
        },
    );
};
