import {factions} from '../../rules/collections/factions.js';
import {EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {EventOptions} from '../../rules/schemas/events.js';
import {addDaysInZone, daysBetween} from '../../rules/timeZones.js';
import {requireRoomFor} from '../collections/limits.js';
import {sizesOfEvent} from '../collections/records.js';
import {groupIntoPages, orderByNewIds, STEP_SIZE} from '../database/pages.js';
import {insertRows} from '../database/queries.js';
import {enterAsGameMaster, insertEvent} from './events.js';
import {PLANNED_PER_STEP} from './missionHistory.js';
import {insertMissions} from './missions.js';
import {chargePictures} from './pictures.js';
import {writeInSteps} from './steps.js';
import {chargeStorage, measureOwnMap, requireStorage, sizeOfRows} from './storage.js';

const optionsOf = (event) => Object.fromEntries(Object.keys(EventOptions.entries).map((field) => [field, event[field]]));

const withoutId = ({id, ...fields}) => fields;

const insertPlainCopies = async (scope, rows, collection) => {
    await chargeStorage(scope, sizeOfRows(rows));
    await chargePictures(scope, rows);
    await insertRows(scope.trx, collection.table, rows);
};

// A copied mission starts again as planned. Its times move with the event's first day, and keep their time of day.
const insertMissionCopies = (scope, rows) => {
    const {event, original} = scope;
    const days = daysBetween(original.startsAt, event.startsAt, event.timeZone);
    const moved = (time) => time && addDaysInZone(time, days, event.timeZone);

    const copyOf = (row) => {
        const [offerAt, dueAt] = [row.offerAt, row.dueAt].map(moved);
        const objectives = JSON.parse(row.objectives).map(withoutId);

        // After its offer, a mission's due time may have been put before the time of that offer.
        return {...row, objectives, dueAt, offerAt: dueAt && dueAt <= offerAt ? null : offerAt};
    };

    return insertMissions(scope, rows.map(copyOf));
};

const PLAINLY = {insert: insertPlainCopies, stepSize: STEP_SIZE};
const OWN_WAYS = {missions: {insert: insertMissionCopies, stepSize: PLANNED_PER_STEP}};

const startCopy = async (scope, fields) => {
    const {event: original, noteUndo} = scope;
    const event = await insertEvent(scope, {gameType: original.gameType, mapId: original.mapId, mapBox: original.mapBox, ...optionsOf(original), ...fields});

    await noteUndo({table: 'events', ids: [event.id]});
    await chargeStorage({...scope, event}, await measureOwnMap(scope.trx, event.id));

    return event;
};

/** Refuses a collection that would not fit, before any page is written. */
const measureOriginals = async (scope, copy, collection) => {
    const sizes = await sizesOfEvent(scope.trx, collection, scope.event.id);
    const bytes = sizes.reduce((sum, size) => sum + size.bytes, 0);

    await requireRoomFor({...scope, event: copy}, collection, {count: sizes.length, bytes});
    await requireStorage({...scope, event: copy}, bytes);

    return sizes.map((size) => ({originalId: size.id, bytes: size.bytes}));
};

const loadCopies = async (trx, {table}, page, {eventId, factionIds}) => {
    const newIds = new Map(page.map(({originalId, id}) => [originalId, id]));
    const rows = await trx
        .selectFrom(table)
        .selectAll()
        .where('id', 'in', [...newIds.keys()])
        .execute();

    return rows.map((row) => Object.assign(row, {id: newIds.get(row.id), eventId}, row.factionId && {factionId: factionIds.get(row.factionId)}));
};

/** A new draft with each collection of another event that is declared as `copied`, and none of its people or history. */
export const copyEvent = (context, actor, eventId, fields) =>
    writeInSteps(context, actor, {eventId, action: 'manageEvent', afterEnd: true}, async (step) => {
        const event = await step((scope) => startCopy(scope, fields));
        const plans = new Map();

        for (const collection of EVENT_COLLECTIONS.filter(({copied}) => copied)) {
            plans.set(collection, orderByNewIds(await step((scope) => measureOriginals(scope, event, collection))));
        }

        const factionIds = new Map(plans.get(factions).map(({originalId, id}) => [originalId, id]));

        for (const [collection, items] of plans) {
            const {insert, stepSize} = OWN_WAYS[collection.name] ?? PLAINLY;

            for (const page of groupIntoPages(items, stepSize)) {
                await step(async (scope) => {
                    const copies = await loadCopies(scope.trx, collection, page, {eventId: event.id, factionIds});

                    scope.publish({type: 'bulk', eventId: event.id});
                    await insert({...scope, event, original: scope.event}, copies, collection);
                });
            }
        }

        return (scope) => enterAsGameMaster(scope, event);
    });
