// Create, change and delete for a collection that declares `plainWrites`.

import {deleteRows, updateRows} from '../database/queries.js';
import {factionRules, requireFaction} from '../services/factions.js';
import {layerFeatureRules} from '../services/layers.js';
import {insertNew, writeInEvent} from '../services/scope.js';
import {requireRoom} from './limits.js';
import {answerWith, asColumns} from './records.js';

// What is particular to a collection. `onCreate(scope, fields)` and `onChange(scope, change)` may give further fields. They and `onDelete(scope)` may refuse.
const RULES = {factions: factionRules, layerFeatures: layerFeatureRules};

const requireNamedFaction = (scope, {factionId}) => factionId && requireFaction(scope, factionId);

const targetOf = (collection, id) => ({collection, id, action: collection.plainWrites.action});

export const createRecord = (context, actor, collection, eventId, fields) =>
    writeInEvent(context, actor, {eventId, action: collection.plainWrites.action}, async (scope) => {
        await requireNamedFaction(scope, fields);

        const further = await RULES[collection.name]?.onCreate?.(scope, fields);
        const row = asColumns(collection, {...fields, ...further, eventId: scope.event.id});

        await requireRoom(scope, collection, {rows: [row]});

        const {id} = await insertNew(scope.trx, collection.table, row);

        return answerWith(scope, collection, id);
    });

export const changeRecord = (context, actor, collection, id, change) =>
    writeInEvent(context, actor, targetOf(collection, id), async (scope) => {
        const {trx, record} = scope;
        const further = await RULES[collection.name]?.onChange?.(scope, change);
        const columns = asColumns(collection, {...change, ...further});

        await requireNamedFaction(scope, change);
        await requireRoom(scope, collection, {rows: [{...record, ...columns}], replacing: [record]});
        if (Object.keys(columns).length > 0) {
            await updateRows(trx, collection.table, {id: record.id}, columns);
        }

        return answerWith(scope, collection, record.id);
    });

export const deleteRecord = (context, actor, collection, id) =>
    writeInEvent(context, actor, targetOf(collection, id), async (scope) => {
        await RULES[collection.name]?.onDelete?.(scope);
        await deleteRows(scope.trx, collection.table, {id: scope.record.id});
    });
