import * as v from 'valibot';
import {accuracyM, id, lat, lng, time} from './fields.js';

export const Sharing = v.object({on: v.boolean()});

export const Position = v.object({lat, lng, accuracyM, recordedAt: time});

export const PositionMessage = v.object({eventId: id, ...Position.entries});

export const Watch = v.object({eventId: id, positions: v.optional(v.boolean(), false)});
