import * as v from 'valibot';
import {isStaff} from '../access.js';
import {EVENT_STATES, GAME_TYPES, RANKS, ROLES, SPECIAL_ROLES} from '../terms.js';
import {says} from '../validation.js';
import {callsign, color, email, id, name, time} from './fields.js';

const eventFields = {name, gameType: v.picklist(GAME_TYPES), startsAt: time, endsAt: time};

const endsAfterStart = v.forward(
    v.partialCheck(
        [['startsAt'], ['endsAt']],
        ({startsAt, endsAt}) => endsAt > startsAt,
        says({en: 'must be after the start', de: 'muss nach dem Beginn liegen'}),
    ),
    ['endsAt'],
);

export const NewEvent = v.pipe(v.object({id: v.optional(id), ...eventFields, orgaColor: v.optional(color)}), endsAfterStart);

export const EventCopy = v.pipe(v.object({id: v.optional(id), name, startsAt: time, endsAt: time}), endsAfterStart);

export const EventChange = v.partial(v.object({...eventFields, state: v.picklist(EVENT_STATES), orgaColor: color}));

export const NewFaction = v.object({id: v.optional(id), name, color});

export const FactionChange = v.partial(v.object({name, color}));

const memberFields = {
    role: v.picklist(ROLES),
    factionId: v.nullish(id),
    rank: v.optional(v.picklist(RANKS)),
    specialRole: v.optional(v.picklist(SPECIAL_ROLES)),
    callsign: v.optional(callsign),
};

export const factionWhereNeeded = v.forward(
    v.partialCheck(
        [['role'], ['factionId']],
        (member) => isStaff(member) || Boolean(member.factionId),
        says({en: 'is required for a general or a player', de: 'wird für Generäle und Spieler benötigt'}),
    ),
    ['factionId'],
);

export const Member = v.pipe(v.object(memberFields), factionWhereNeeded);

export const NewMember = v.pipe(v.object({id: v.optional(id), email, ...memberFields}), factionWhereNeeded);

export const MemberChange = v.partial(v.object(memberFields));

export const AccountLookup = v.object({email});
