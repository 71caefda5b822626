import {tooManyLayerFeatures} from '../problems/layers.js';
import {storageProblems} from '../problems/storage.js';
import {LayerFeatureChange, NewLayerFeature} from '../schemas/layers.js';
import {LIMITS} from '../terms.js';

const DETAILS = ['kind', 'color', 'description', 'folder', 'pictureId', 'opacityPercent'];
const FIELDS = ['id', 'eventId', 'layer', 'name', 'geometry', 'visibility', 'factionId', ...DETAILS];

const isFor = (wanted) => (feature) => feature.visibility === wanted;

export const layerFeatures = {
    name: 'layerFeatures',
    table: 'layerFeatures',
    path: 'layers',
    order: ['id'],
    jsonColumns: ['geometry'],
    longColumns: ['geometry', 'description'],
    audience: [
        {group: 'everyone', when: isFor('everyone'), fields: FIELDS},
        {group: 'staff', when: ({visibility}) => visibility !== 'everyone', fields: FIELDS},
        {group: 'factionGenerals', key: 'factionId', when: isFor('faction'), fields: FIELDS},
        {group: 'factionAdmittedPlayers', key: 'factionId', when: isFor('faction'), fields: FIELDS},
    ],
    shape: ({id, geometry, ...properties}) => ({type: 'Feature', id, geometry, properties}),
    listedIn: {field: 'features', rest: {type: 'FeatureCollection'}},
    messages: {update: 'layer:update', field: 'feature', remove: 'layer:remove', idField: 'featureId'},
    plainWrites: {action: 'manageLayers', create: NewLayerFeature, change: LayerFeatureChange, bodyLimit: LIMITS.importBytes},
    limit: {count: LIMITS.layerFeatures, problem: tooManyLayerFeatures, size: {setting: 'layerBytes', problem: storageProblems.layersTooLarge}},
    copied: true,
};
