// Every kind of record that an event holds is declared once, and server and app derive the rest.
//
//   name, table     its name in `changed` and `removed`; its table, which has `id` and `eventId`
//   path            it is listed and created at /events/:id/<path>, and changed and deleted at /<path>/:id
//   audience        who gets a record, and which fields: see audience.js
//   messages        its socket messages: `update` has the record in `field` (with no `field`, as the payload) and whatever
//                   `alongside` gives; `remove` has the id in `idField`; `paced` ones wait for room on a slow link;
//                   a record for which `sentApart` holds is sent by its service instead
// Optional:
//   order           the columns that sort its list
//   plainWrites     `{action, create, change}`: who may write, and the schemas; without it, a service has its own routes
//   limit           `{count, problem}`: how many an event holds
//   copied          whether "Copy event" takes it
//   neverCached     its records hold something that must be gone once erased, so no list page keeps a copy
//   personal        `[{key, erase, table?, unless?}]`: what to erase where the column `key` names a deleted account
//   parts           `[{table, key}]`: other tables whose rows are part of a record
//   accountColumns  columns that a record takes from the account in its `userId`
//   computed        functions that give further fields from a row, by the field's name
//   jsonColumns, flagColumns, longColumns   stored as JSON text; stored as 0 or 1; long enough to count towards a page
//   shape, listedIn the form of a record and of the list, where these are not a flat object and a plain array

import {requireAudience} from './audience.js';
import {events} from './events.js';
import {factions} from './factions.js';
import {helpCalls} from './helpCalls.js';
import {layerFeatures} from './layerFeatures.js';
import {members} from './members.js';
import {missions} from './missions.js';
import {notices} from './notices.js';

/** What an event holds, in the order of a first load. Factions lead, since they are few and the rest refers to them. */
export const EVENT_COLLECTIONS = [factions, helpCalls, missions, notices, layerFeatures, members];

export const COLLECTIONS = [events, ...EVENT_COLLECTIONS].map(requireAudience);

export const collectionNamed = (name) => COLLECTIONS.find((collection) => collection.name === name);
