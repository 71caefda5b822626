import {factions} from '../../rules/collections/factions.js';
import {eventProblems as problems} from '../../rules/problems/events.js';
import {countRows, findRow, findRows} from '../database/queries.js';

const BLOCK_SIZE = 1000;

export const factionTarget = (id, rest) => ({collection: factions, id, ...rest});

export const loadFactions = (db, eventId) => findRows(db, 'factions', {eventId}, 'numberBlock');

/** Refuses a `factionId` in a body that is not of this event. */
export const requireFaction = async ({trx, event}, id) => {
    if (!(await findRow(trx, 'factions', {id, eventId: event.id}))) {
        throw problems.unknownFaction();
    }
};

// A spreadsheet names factions, so two of one name could not be told apart.
const requireFreeName = (stored, {id, name}) => {
    if (stored.some((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase())) {
        throw problems.duplicateFactionName({name});
    }
};

export const factionRules = {
    onCreate: async ({trx, event}, fields) => {
        const stored = await loadFactions(trx, event.id);
        const firstGap = stored.findIndex(({numberBlock}, index) => numberBlock !== (index + 1) * BLOCK_SIZE);

        requireFreeName(stored, fields);

        return {numberBlock: ((firstGap < 0 ? stored.length : firstGap) + 1) * BLOCK_SIZE};
    },
    onChange: async ({trx, event, record}, change) => requireFreeName(await loadFactions(trx, event.id), {...record, ...change}),
    onDelete: async ({trx, record}) => {
        const uses = (table) => countRows(trx, table, {factionId: record.id});
        const counts = {members: await uses('memberships'), missions: await uses('missions'), features: await uses('layerFeatures')};

        if (Object.values(counts).some(Boolean)) {
            throw problems.factionInUse(counts);
        }
    },
};
