import {seesLayerFeature} from '../../rules/access.js';
import {tooManyLayerFeatures} from '../../rules/problems/layers.js';
import {Audience, startingVisibility} from '../../rules/schemas/layers.js';
import {LIMITS} from '../../rules/terms.js';
import {parse} from '../../rules/validation.js';
import {countRows, deleteRows, pagesOfIds, updateRows} from '../database/queries.js';
import {requireFaction} from './factions.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';

// Both engines limit the parameters of one statement.
const IDS_PER_DELETE = 5000;
const FEATURES_PER_PAGE = 2000;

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

// The geometry is stored as JSON, and reading it only to write it again would be most of a list's cost.
const featureText = (row) => `${JSON.stringify(asFeature({...row, geometry: undefined})).slice(0, -1)},"geometry":${row.geometry}}`;

export const listLayerFeatures = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId, kind: 'layers'});
    const heads = context.db.selectFrom('layerFeatures').select(['id', 'eventId', 'visibility', 'factionId']).orderBy('id');
    const isSeen = (row) => row.eventId === event.id && seesLayerFeature(membership, row);

    return context.lists.read('layers', {event, membership}, async function* () {
        for await (const ids of pagesOfIds((await heads.where('eventId', '=', event.id).execute()).filter(isSeen), FEATURES_PER_PAGE)) {
            const rows = await heads.select(['layer', 'name', 'geometry']).where('id', 'in', ids).execute();

            // Asked again, since a feature may have been hidden meanwhile.
            yield rows.filter(isSeen).map(featureText);
        }
    });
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
