import {eventProblems} from '../problems/events.js';
import {FactionChange, NewFaction} from '../schemas/events.js';
import {LIMITS} from '../terms.js';

const FIELDS = ['id', 'eventId', 'name', 'color'];

export const factions = {
    name: 'factions',
    table: 'factions',
    path: 'factions',
    order: ['numberBlock'],
    audience: [
        {group: 'staff', fields: [...FIELDS, 'numberBlock']},
        {group: 'generals', fields: FIELDS},
        {group: 'faction', key: 'id', fields: FIELDS},
    ],
    messages: {update: 'faction:update', field: 'faction', remove: 'faction:remove', idField: 'factionId'},
    plainWrites: {action: 'manageEvent', create: NewFaction, change: FactionChange},
    limit: {count: LIMITS.factions, problem: eventProblems.tooManyFactions},
    copied: true,
};
