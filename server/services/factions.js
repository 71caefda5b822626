import {eventProblems as problems} from '../../rules/problems/events.js';
import {LIMITS} from '../../rules/terms.js';
import {countRows, deleteRows, findRow, findRows, updateRows} from '../database/queries.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';
import {factionFor, seesFaction} from './views.js';

const BLOCK_SIZE = 1000;

export const factionTarget = (id, rest) => ({table: 'factions', id, visible: seesFaction, ...rest});

export const loadFactions = (db, eventId) => findRows(db, 'factions', {eventId}, 'numberBlock');

export const factionsFor = async (db, membership) =>
    (await loadFactions(db, membership.eventId)).filter((faction) => seesFaction(membership, faction)).map((faction) => factionFor(membership, faction));

/** Refuses a `factionId` in a body that is not of this event. */
export const requireFaction = async ({trx, event}, id) => {
    if (!(await findRow(trx, 'factions', {id, eventId: event.id}))) {
        throw problems.unknownFaction();
    }
};

// A spreadsheet names factions, so two of one name could not be told apart.
const requireFreeName = (factions, {id, name}) => {
    if (factions.some((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase())) {
        throw problems.duplicateFactionName({name});
    }
};

export const listFactions = async (context, actor, eventId) => factionsFor(context.db, (await readInEvent(context, actor, {eventId})).membership);

export const createFaction = (context, actor, eventId, fields) =>
    writeInEvent(context, actor, {eventId, action: 'manageEvent'}, async ({trx, event, publish}) => {
        const factions = await loadFactions(trx, event.id);

        if (factions.length >= LIMITS.factions) {
            throw problems.tooManyFactions();
        }
        requireFreeName(factions, fields);

        const firstGap = factions.findIndex(({numberBlock}, index) => numberBlock !== (index + 1) * BLOCK_SIZE);
        const numberBlock = ((firstGap < 0 ? factions.length : firstGap) + 1) * BLOCK_SIZE;
        const faction = await insertNew(trx, 'factions', {...fields, eventId: event.id, numberBlock});

        publish({type: 'faction', factionId: faction.id});

        return faction;
    });

export const updateFaction = (context, actor, id, change) =>
    writeInEvent(context, actor, factionTarget(id, {action: 'manageEvent'}), async ({trx, event, record, publish}) => {
        const faction = {...record, ...change};

        requireFreeName(await loadFactions(trx, event.id), faction);
        await updateRows(trx, 'factions', {id: faction.id}, {name: faction.name, color: faction.color});
        publish({type: 'faction', factionId: faction.id});

        return faction;
    });

export const deleteFaction = (context, actor, id) =>
    writeInEvent(context, actor, factionTarget(id, {action: 'manageEvent'}), async ({trx, record, publish}) => {
        const uses = (table) => countRows(trx, table, {factionId: record.id});
        const counts = {members: await uses('memberships'), missions: await uses('missions'), features: await uses('layerFeatures')};

        if (Object.values(counts).some(Boolean)) {
            throw problems.factionInUse(counts);
        }
        await deleteRows(trx, 'factions', {id: record.id});
        publish({type: 'faction', factionId: record.id, removed: true});
    });
