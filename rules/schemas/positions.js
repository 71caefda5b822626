import * as v from 'valibot';
import {accuracyM, id, instant, lat, lng} from './fields.js';

export const Sharing = v.object({on: v.boolean()});

export const Position = v.object({lat, lng, accuracyM, recordedAt: instant});

export const PositionMessage = v.object({eventId: id, ...Position.entries});

export const Watch = v.object({eventId: id, positions: v.optional(v.boolean(), false)});
