import * as v from 'valibot';
import {LIMITS, RANKS, SPECIAL_ROLES} from '../terms.js';
import {factionWhereNeeded} from './events.js';
import {callsign, id, requiredText, typedCode} from './fields.js';

const token = requiredText(200);

export const NewToken = v.object({id: v.optional(id)});

export const Redemption = v.object({token});

const HeldOrder = v.object({token, version: v.nullish(requiredText(100)), scanned: v.optional(v.boolean())});

export const HeldOrders = v.object({orders: v.pipe(v.array(HeldOrder), v.maxLength(LIMITS.ordersAtOnce))});

export const TypedCode = v.object({code: typedCode});

export const Join = v.object({code: typedCode, callsign, specialRole: v.optional(v.picklist(SPECIAL_ROLES)), token: v.nullish(token)});

export const NewInvite = v.pipe(
    v.object({role: v.picklist(['orga', 'general']), factionId: v.nullish(id), rank: v.optional(v.picklist(RANKS))}),
    factionWhereNeeded,
);
