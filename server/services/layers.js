import {seesLayerFeature} from '../../rules/access.js';
import {tooManyLayerFeatures} from '../../rules/problems/layers.js';
import {Audience, startingVisibility} from '../../rules/schemas/layers.js';
import {LIMITS} from '../../rules/terms.js';
import {parse} from '../../rules/validation.js';
import {countRows, deleteRows, findRows, updateRows} from '../database/queries.js';
import {requireFaction} from './factions.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';

// Both engines limit the parameters of one statement.
const IDS_PER_DELETE = 5000;

export const layersTarget = (eventId) => ({eventId, kind: 'layers', action: 'manageLayers'});

const featureTarget = (id) => ({table: 'layerFeatures', id, visible: seesLayerFeature, action: 'manageLayers'});

export const asFeature = ({id, eventId, layer, name, geometry, visibility, factionId}) => ({
    type: 'Feature',
    id,
    geometry,
    properties: {eventId, layer, name, visibility, factionId},
});

export const featureFor = (row) => asFeature({...row, geometry: JSON.parse(row.geometry)});

export const asRow = (fields) => ({...fields, geometry: JSON.stringify(fields.geometry)});

const audienceOf = ({visibility, factionId}) => ({visibility, factionId});

/** Tells of many features that came or went. Generals who see none of them hear nothing. */
export const publishBulk = (publish, rows) => {
    const factionIds = [...new Set(rows.filter(({visibility}) => visibility === 'faction').map(({factionId}) => factionId))];

    if (rows.length > 0) {
        publish({type: 'bulk', ...(!rows.some(({visibility}) => visibility === 'everyone') && {factionIds})});
    }
};

export const requireRoom = async (db, eventId, count) => {
    if ((await countRows(db, 'layerFeatures', {eventId})) + count > LIMITS.layerFeatures) {
        throw tooManyLayerFeatures();
    }
};

export const listLayerFeatures = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId, kind: 'layers'});
    const rows = await findRows(context.db, 'layerFeatures', {eventId: event.id}, 'id');

    return {type: 'FeatureCollection', features: rows.filter((row) => seesLayerFeature(membership, row)).map(featureFor)};
};

export const createLayerFeature = (context, actor, eventId, fields) =>
    writeInEvent(context, actor, layersTarget(eventId), async (scope) => {
        const {trx, event, publish} = scope;
        const {factionId = null, visibility = startingVisibility(fields)} = fields;

        if (factionId) {
            await requireFaction(scope, factionId);
        }
        await requireRoom(trx, event.id, 1);

        const row = await insertNew(trx, 'layerFeatures', asRow({...fields, eventId: event.id, visibility, factionId}));

        publish({type: 'layer', featureId: row.id, before: null});

        return featureFor(row);
    });

export const updateLayerFeature = (context, actor, id, change) =>
    writeInEvent(context, actor, featureTarget(id), async (scope) => {
        const {trx, record, publish} = scope;
        const row = {...record, ...(change.geometry ? asRow(change) : change)};

        parse(Audience, row);
        if (change.factionId) {
            await requireFaction(scope, change.factionId);
        }
        await updateRows(trx, 'layerFeatures', {id: row.id}, {layer: row.layer, name: row.name, geometry: row.geometry, ...audienceOf(row)});
        publish({type: 'layer', featureId: row.id, before: audienceOf(record)});

        return featureFor(row);
    });

export const deleteLayerFeature = (context, actor, id) =>
    writeInEvent(context, actor, featureTarget(id), async ({trx, record, publish}) => {
        await deleteRows(trx, 'layerFeatures', {id: record.id});
        publish({type: 'layer', featureId: record.id, removed: true, before: audienceOf(record)});
    });

/** Ids that are already gone, or of another event, are passed over. */
export const deleteLayerFeatures = (context, actor, eventId, featureIds) =>
    writeInEvent(context, actor, layersTarget(eventId), async ({trx, event, publish}) => {
        const deleted = [];

        for (let start = 0; start < featureIds.length; start += IDS_PER_DELETE) {
            const ids = featureIds.slice(start, start + IDS_PER_DELETE);
            const query = trx.deleteFrom('layerFeatures').where('eventId', '=', event.id).where('id', 'in', ids);

            deleted.push(...(await query.returning(['visibility', 'factionId']).execute()));
        }
        publishBulk(publish, deleted);
    });
