import {randomUUID} from 'node:crypto';
import {factions} from '../../rules/collections/factions.js';
import {EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {requireRoom} from '../collections/limits.js';
import {pagesOfEvent} from '../collections/records.js';
import {insertRows} from '../database/queries.js';
import {foundEvent} from './events.js';
import {insertMissions} from './missions.js';
import {writeInEvent} from './scope.js';

const withoutId = ({id, ...fields}) => fields;

const insertPlainCopies = async (scope, rows, collection) => {
    await requireRoom(scope, collection, {rows});
    await insertRows(scope.trx, collection.table, rows);
};

// A copied mission starts again as planned.
const INSERTERS = {
    missions: (scope, rows) =>
        insertMissions(
            scope,
            rows.map((row) => ({...row, objectives: JSON.parse(row.objectives).map(withoutId)})),
        ),
};

/** A new draft with each collection of another event that is declared as `copied`, and none of its people or history. */
export const copyEvent = (context, actor, eventId, fields) =>
    writeInEvent(context, actor, {eventId, action: 'manageEvent', afterEnd: true}, async (scope) => {
        const {trx, event: original} = scope;
        const event = await foundEvent(scope, {gameType: original.gameType, orgaColor: original.orgaColor, ...fields});
        const factionIds = new Map();

        const copyOf = (row, collection) => {
            const id = randomUUID();

            if (collection === factions) {
                factionIds.set(row.id, id);
            }

            return {...row, id, eventId: event.id, ...(row.factionId && {factionId: factionIds.get(row.factionId)})};
        };

        for (const collection of EVENT_COLLECTIONS.filter(({copied}) => copied)) {
            for await (const ids of pagesOfEvent(trx, collection, original.id)) {
                const rows = await trx.selectFrom(collection.table).selectAll().where('id', 'in', ids).execute();
                const copies = rows.map((row) => copyOf(row, collection));

                await (INSERTERS[collection.name] ?? insertPlainCopies)({...scope, event}, copies, collection);
            }
        }

        return event;
    });
