// Staff's record of an event, merged from what is stored anyway.
//
// An entry's id is its place in the order: time, source and the source's keys. Paging by it neither skips nor repeats an entry,
// however many share an instant and whatever is added meanwhile.

import {sql} from 'kysely';
import {LOG_KINDS} from '../../rules/log.js';
import {streamRows} from '../database/stream.js';
import {servePages} from '../workers/pages.js';
import {loadFactions} from './factions.js';
import {LOG_SOURCES} from './logSources.js';
import {readInEvent} from './scope.js';

const rankOf = (name) => LOG_SOURCES.findIndex((source) => source.name === name);

const olderThan = (query, {name, time, keys}, entryId) => {
    const [at, sourceName, ...keyTexts] = entryId.split('_');

    if (sourceName !== name) {
        return query.where(time, rankOf(name) > rankOf(sourceName) ? '<=' : '<', at);
    }

    const columns = [time, ...keys].map((column) => sql.ref(column));
    const values = [at, ...keyTexts].map((text) => (/^\d+$/.test(text) ? Number(text) : text));

    return query.where(sql`(${sql.join(columns)}) < (${sql.join(values)})`);
};

const columnsOf = ({time, keys}) => [time, ...keys];

const newestFirst = (query, source) =>
    columnsOf(source).reduce((rest, column, index) => rest.select(`${column} as key${index}`).orderBy(column, 'desc'), query);

const readSource = async (db, source, filters, {before, limit}) => {
    const query = source.select(db, filters);

    if (!query) {
        return [];
    }

    const ordered = newestFirst(query, source);
    const rows = await (before ? olderThan(ordered, source, before) : ordered).limit(limit).execute();

    return rows.map((row) => {
        const [at, ...keys] = columnsOf(source).map((_column, index) => row[`key${index}`]);

        return {id: [at, source.name, ...keys].join('_'), at, source, row};
    });
};

const readPage = async (db, eventId, {factionId, missionId, kind: kinds = LOG_KINDS, ...page}) => {
    const found = [];

    for (const source of LOG_SOURCES) {
        found.push(...(await readSource(db, source, {eventId, factionId, missionId, kinds}, page)));
    }

    // The sort is stable, so entries of one instant stay in the order of their sources and keys.
    return found
        .sort((one, other) => Date.parse(other.at) - Date.parse(one.at))
        .slice(0, page.limit)
        .map(({id, at, source, row}) => ({id, at, ...source.entryOf(row)}));
};

/** The entries of one source after the other. */
const streamEntries = async function* (context, eventId, {kind: kinds = LOG_KINDS, ...filters}) {
    const select = (db, source) => source.select(db, {...filters, eventId, kinds});

    for (const source of LOG_SOURCES.filter((each) => select(context.db, each))) {
        for await (const rows of streamRows(context, (db) => newestFirst(select(db, source), source))) {
            yield rows.map((row) => ({at: row.key0, ...source.entryOf(row)}));
        }
    }
};

/** One page, newest first. The next one is `before` the id of its last entry. */
export const listLog = async (context, actor, eventId, query) => {
    const {event} = await readInEvent(context, actor, {eventId, kind: 'log'});

    return readPage(context.db, event.id, query);
};

export const exportLog = async (context, actor, eventId, filters) => {
    const {db, workers} = context;
    const {event} = await readInEvent(context, actor, {eventId, kind: 'log'});
    const input = {factions: await loadFactions(db, event.id), timeZone: event.timeZone, language: actor.language};

    return workers.run('writeLogSheet', input, {calls: {entries: servePages(() => streamEntries(context, event.id, filters))}});
};
