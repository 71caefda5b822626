// The queries of the log and the print pack.

import * as v from 'valibot';
import {LOG_KINDS, LOG_PAGE_SIZE} from '../log.js';
import {PAPERS, PRINT_PARTS} from '../print.js';
import {says} from '../validation.js';
import {id, text, wholeBetween} from './fields.js';

const MOST_LOG_ENTRIES = 500;

const NOT_AN_ENTRY = says({en: 'must be the id of a log entry', de: 'muss die ID eines Protokolleintrags sein'});
const NOT_AN_ADDRESS = says({en: 'must be an address such as https://game.example.org', de: 'muss eine Adresse wie https://game.example.org sein'});

const ENTRY_ID = /^\d{4}-\d\d-\d\dT[\d:.]{12}Z_(mission_[\da-f-]{36}_\d{1,9}_\d{1,9}|(check|notice|called|taken|closed)_[\da-f-]{36})$/;

const listOf = (names) =>
    v.pipe(
        text(200),
        v.check(
            (list) => list.split(',').every((name) => names.includes(name)),
            says({en: `must be a list of ${names.join(', ')}`, de: `muss eine Liste aus ${names.join(', ')} sein`}),
        ),
        v.transform((list) => list.split(',')),
    );

export const LogFilters = v.partial(v.object({factionId: id, missionId: id, kind: listOf(LOG_KINDS)}));

export const LogQuery = v.object({
    ...LogFilters.entries,
    before: v.optional(v.pipe(v.string(), v.regex(ENTRY_ID, NOT_AN_ENTRY))),
    limit: v.optional(v.pipe(v.string(), v.transform(Number), wholeBetween(1, MOST_LOG_ENTRIES)), String(LOG_PAGE_SIZE)),
});

export const PrintQuery = v.object({
    paper: v.optional(v.picklist(PAPERS), 'a4'),
    parts: v.optional(listOf(PRINT_PARTS)),
    factionId: v.optional(id),
    address: v.optional(v.pipe(text(200), v.regex(/^https?:\/\/[^\s?#]+$/i, NOT_AN_ADDRESS))),
});
