import {randomUUID} from 'node:crypto';
import {factions} from '../../rules/collections/factions.js';
import {EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {EventOptions} from '../../rules/schemas/events.js';
import {addDaysInZone, daysBetween} from '../../rules/timeZones.js';
import {requireRoomFor} from '../collections/limits.js';
import {sizesOfEvent} from '../collections/records.js';
import {groupIntoPages, idsOf, STEP_SIZE} from '../database/pages.js';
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

const INSERTERS = {missions: insertMissionCopies};
const STEP_SIZES = {missions: PLANNED_PER_STEP};

// It starts like the original's, so that a step's rows lie together in each index of ids and few blocks go to the disk.
const idForCopyOf = ({id}) => id.slice(0, 4) + randomUUID().slice(4);

const startCopy = async (scope, fields) => {
    const {event: original, noteUndo} = scope;
    const event = await insertEvent(scope, {gameType: original.gameType, mapId: original.mapId, mapBox: original.mapBox, ...optionsOf(original), ...fields});

    await noteUndo({table: 'events', ids: [event.id]});
    await chargeStorage({...scope, event}, await measureOwnMap(scope.trx, event.id));

    return event;
};

/** Refuses a collection that would not fit, before any page is written. */
const planPages = async (scope, copy, collection) => {
    const sizes = await sizesOfEvent(scope.trx, collection, scope.event.id);
    const bytes = sizes.reduce((sum, size) => sum + size.bytes, 0);

    await requireRoomFor({...scope, event: copy}, collection, {count: sizes.length, bytes});
    await requireStorage({...scope, event: copy}, bytes);

    return groupIntoPages(sizes, STEP_SIZES[collection.name] ?? STEP_SIZE).map((page) => ({collection, ids: idsOf(page)}));
};

/** A new draft with each collection of another event that is declared as `copied`, and none of its people or history. */
export const copyEvent = (context, actor, eventId, fields) =>
    writeInSteps(context, actor, {eventId, action: 'manageEvent', afterEnd: true}, async (step) => {
        const event = await step((scope) => startCopy(scope, fields));
        const factionIds = new Map();
        const pages = [];

        const copyOf = (row, collection) => {
            const id = idForCopyOf(row);

            if (collection === factions) {
                factionIds.set(row.id, id);
            }

            return {...row, id, eventId: event.id, ...(row.factionId && {factionId: factionIds.get(row.factionId)})};
        };

        const copyPage = async (scope, {collection, ids}) => {
            const rows = await scope.trx.selectFrom(collection.table).selectAll().where('id', 'in', ids).execute();
            const copies = rows.map((row) => copyOf(row, collection));

            scope.publish({type: 'bulk', eventId: event.id});
            await (INSERTERS[collection.name] ?? insertPlainCopies)({...scope, event, original: scope.event}, copies, collection);
        };

        for (const collection of EVENT_COLLECTIONS.filter(({copied}) => copied)) {
            pages.push(...(await step((scope) => planPages(scope, event, collection))));
        }
        for (const page of pages) {
            await step((scope) => copyPage(scope, page));
        }

        return (scope) => enterAsGameMaster(scope, event);
    });
