// A list can be larger than the heap, and after a lost link every phone asks for it at once.
// So it is read in pages that are counted in bytes, and viewers who read the same feeds at the same versions share each page.

import {LRUCache} from 'lru-cache';
import {readsCollection} from '../../rules/collections/audience.js';
import {generalProblems} from '../../rules/problems/general.js';
import {splitIntoPages} from '../database/pages.js';
import {readInEvent} from '../services/scope.js';
import {MINUTE_MS} from '../services/time.js';
import {digestOf} from './feeds.js';
import {readHeads} from './heads.js';
import {loadRecords, textFor} from './records.js';

const CACHE_BYTES = 64 * 1024 * 1024;
const RECORDS_PER_PAGE = 5000;

export const createPageCache = () =>
    new LRUCache({
        maxSize: CACHE_BYTES,
        sizeCalculation: (page) => page.length + 1,
        ttl: MINUTE_MS,
        ttlAutopurge: true,
        ignoreFetchAbort: true,
        fetchMethod: (_key, _stale, {context: load}) => load(),
    });

/** The page under this key, which `load()` gives if nobody has asked for it lately. */
export const sharePage = ({listPages}, collection, key, load) => (collection.neverCached ? load() : listPages.fetch(digestOf(key), {context: load}));

const loadSizes = async (db, eventId, {name, table, order = ['id']}, audiences, where) => {
    const visible = db
        .selectFrom('feedEntries as entry')
        .innerJoin(table, `${table}.id`, 'entry.recordId')
        .select(['entry.recordId as id', 'entry.bytes'])
        .where((eb) => eb.and({'entry.eventId': eventId, 'entry.collection': name, ...where}))
        .where('entry.audience', 'in', audiences)
        .where('entry.digest', 'is not', null);
    const entries = await order.reduce((query, column) => query.orderBy(`${table}.${column}`), visible).execute();

    // A record can be in several of a viewer's feeds.
    return new Map(entries.map((entry) => [entry.id, entry])).values();
};

/**
 * What a member gets of a collection, as `{tag, pages}`: a tag that changes when the list does, and buffers of JSON items with
 * commas between them. A `variant`, `{name, where, textsOf(record)}`, makes another list from the same records.
 */
export const readList = async (context, membership, collection, variant = {}) => {
    const {db} = context;
    const {eventId} = membership;
    const {name = 'list', where, textsOf = (record) => [textFor(collection, membership, record)]} = variant;
    const {headsOf, tagOf} = await readHeads(context, membership);
    const audiences = headsOf(collection).map(({audience}) => audience);
    const tag = `${name} ${tagOf(collection)}`;

    const loadPage = async (ids) => {
        const records = await loadRecords(db, collection, eventId, ids);
        const texts = ids.filter((id) => records.has(id)).flatMap((id) => textsOf(records.get(id)));

        return Buffer.from(texts.filter(Boolean).join(','));
    };

    const pages = async function* () {
        const sizes = audiences.length > 0 ? await loadSizes(db, eventId, collection, audiences, where) : [];

        for await (const ids of splitIntoPages(sizes, {rows: RECORDS_PER_PAGE})) {
            yield await sharePage(context, collection, tag + ids.join(), () => loadPage(ids));
        }
    };

    return {tag, pages: pages()};
};

export const listCollection = async (context, actor, eventId, collection) => {
    const {membership} = await readInEvent(context, actor, {eventId});

    if (!readsCollection(membership, collection)) {
        throw generalProblems.notFound();
    }

    return readList(context, membership, collection);
};
