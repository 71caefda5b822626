import {LayerFeatureChange, LayerFeatureIds, LayerImportQuery, NewLayerFeature} from '../../rules/schemas/layers.js';
import {LIMITS} from '../../rules/terms.js';
import {readUpload, registerUploads} from '../files/upload.js';
import {sendList} from '../http/etags.js';
import {route} from '../http/route.js';
import {importLayerFeatures} from '../services/layerImport.js';
import {createLayerFeature, deleteLayerFeature, deleteLayerFeatures, listLayerFeatures, updateLayerFeature} from '../services/layers.js';

export default async (app, {context}) => {
    await registerUploads(app);

    app.get('/events/:id/layers', route("An event's layer features, as a GeoJSON FeatureCollection"), async ({actor, params}, reply) =>
        sendList(reply, await listLayerFeatures(context, actor, params.id), 'features', {type: 'FeatureCollection'}),
    );

    app.post('/events/:id/layers', route('Add a layer feature', {body: NewLayerFeature, bodyLimit: LIMITS.importBytes, status: 201}), ({actor, params, body}) =>
        createLayerFeature(context, actor, params.id, body),
    );

    app.patch('/layers/:id', route('Edit a layer feature', {body: LayerFeatureChange, bodyLimit: LIMITS.importBytes}), ({actor, params, body}) =>
        updateLayerFeature(context, actor, params.id, body),
    );

    app.delete('/layers/:id', route('Delete a layer feature', {status: 204}), ({actor, params}) => deleteLayerFeature(context, actor, params.id));

    app.post('/events/:id/layers/delete', route('Delete many layer features', {body: LayerFeatureIds, status: 204}), ({actor, params, body}) =>
        deleteLayerFeatures(context, actor, params.id, body.featureIds),
    );

    app.post(
        '/events/:id/layers/import',
        route('Import GeoJSON, KML, KMZ, GPX or a TAK data package', {query: LayerImportQuery, consumes: 'multipart/form-data'}),
        (request) => importLayerFeatures(context, request.actor, request.params.id, request.query, async () => (await readUpload(request)).bytes),
    );
};
