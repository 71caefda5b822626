import * as v from 'valibot';
import {isStaff} from '../access.js';
import {EVENT_STATES, GAME_TYPES, LIMITS, RANKS, ROLES, SPECIAL_ROLES} from '../terms.js';
import {says} from '../validation.js';
import {callsign, color, email, id, name, text, time, timeZone} from './fields.js';

const eventFields = {name, gameType: v.picklist(GAME_TYPES), startsAt: time, endsAt: time};

const NOT_A_NUMBER = says({en: 'must be one telephone number, such as +49 170 1234567', de: 'muss eine Telefonnummer wie +49 170 1234567 sein'});

// A number that is copied from a phone's contacts brings invisible direction marks, and dashes of several kinds.
const phoneNumber = v.pipe(
    text(40),
    v.transform((typed) => typed.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '').replace(/[\u2010-\u2015]/g, '-')),
    v.check((number) => number === '' || /^\(?\+?([\s()./-]*\d){3,20}\)?$/.test(number), NOT_A_NUMBER),
);

/** What an event need not have. "Copy event" keeps these. */
export const EventOptions = v.partial(
    v.object({
        orgaColor: color,
        timeZone,
        controlPhone: phoneNumber,
        rules: text(LIMITS.rulesLength),
        playersSeeTeam: v.boolean(),
    }),
);

const endsAfterStart = v.forward(
    v.partialCheck(
        [['startsAt'], ['endsAt']],
        ({startsAt, endsAt}) => endsAt > startsAt,
        says({en: 'must be after the start', de: 'muss nach dem Beginn liegen'}),
    ),
    ['endsAt'],
);

export const NewEvent = v.pipe(v.object({id: v.optional(id), ...eventFields, ...EventOptions.entries}), endsAfterStart);

export const EventCopy = v.pipe(v.object({id: v.optional(id), name, startsAt: time, endsAt: time}), endsAfterStart);

export const EventChange = v.partial(
    v.object({...eventFields, state: v.picklist(EVENT_STATES), resultsPublished: v.boolean(), restored: v.boolean(), ...EventOptions.entries}),
);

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

const squad = v.nullable(
    v.pipe(
        text(LIMITS.squadLength),
        v.transform((label) => label || null),
    ),
);

/** What a general may change of their faction's players. */
export const TeamChange = v.partial(v.object({admitted: v.boolean(), squad}));

export const MemberChange = v.partial(v.object({...memberFields, ...TeamChange.entries}));

export const PlayersChange = v.object({membershipIds: v.pipe(v.array(id), v.maxLength(LIMITS.members)), ...TeamChange.entries});

export const AccountLookup = v.object({email});
