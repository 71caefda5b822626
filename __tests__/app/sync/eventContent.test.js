import fc from 'fast-check';
import {applyLiveChanges, applyPage, NO_CONTENT} from '../../../src/utils/eventContent.js';

const IDS = ['a', 'b', 'c', 'd'];

const step = fc.record({
    kind: fc.constantFrom('write', 'write', 'delete', 'hear', 'hear', 'ask', 'askAnew', 'answer', 'answer'),
    pick: fc.nat(1000),
});

/** A server of one collection: a log of changes, whose length is the cursor. */
const createModel = () => {
    const log = [];
    const records = {};

    const page = (since, size = Infinity) => {
        const cursor = Math.min(log.length, (since ?? 0) + size);
        const ids = [...new Set(log.slice(since ?? 0, cursor).map(({id}) => id))];

        return {
            cursor,
            reset: since === null,
            more: cursor < log.length,
            changed: {notes: ids.map((id) => records[id]).filter(Boolean)},
            removed: {notes: ids.filter((id) => !records[id])},
        };
    };

    const change = (id, record) => {
        records[id] = record;
        log.push({collection: 'notes', id, record});
    };

    return {log, records, page, change};
};

test('whatever live messages are lost, late or repeated, a finished catching up leaves what the server has', () => {
    const play = (steps) => {
        const server = createModel();
        let content = NO_CONTENT;
        let underWay = null;

        const ask = (since, size) => ({page: server.page(since, size), asked: {collections: ['notes'], unconfirmed: content.unconfirmed}});

        for (const {kind, pick} of steps) {
            const id = IDS[pick % IDS.length];

            if (kind === 'write' || kind === 'delete') {
                server.change(id, kind === 'write' ? {id, text: pick % 3} : undefined);
            } else if (kind === 'hear' && server.log.length > 0) {
                content = applyLiveChanges(content, [server.log[pick % server.log.length]]);
            } else if (kind === 'ask' || kind === 'askAnew') {
                underWay = ask(kind === 'ask' ? content.cursor : null, 1 + (pick % 6));
            } else if (kind === 'answer' && underWay) {
                content = applyPage(content, underWay.page, underWay.asked);
                underWay = null;
            }
        }

        const last = ask(content.cursor);

        content = applyPage(content, last.page, last.asked);

        expect(content.tables.notes ?? {}).toEqual(server.records);
        expect(content.unconfirmed.notes ?? {}).toEqual({});
    };

    fc.assert(fc.property(fc.array(step, {minLength: 10, maxLength: 60}), play), {seed: 11, numRuns: 1000});
});

test('a reset keeps the old records in sight until its last page, and drops those that were not asked for at once', () => {
    const held = {...NO_CONTENT, tables: {notes: {a: {id: 'a'}, b: {id: 'b'}}, members: {m: {id: 'm'}}}};
    const take = (content, page) => applyPage(content, {changed: {}, removed: {}, ...page}, {collections: ['notes'], unconfirmed: content.unconfirmed});
    const midway = take(held, {reset: true, more: true, changed: {notes: [{id: 'a'}]}});

    expect(midway.tables).toEqual({notes: {a: {id: 'a'}, b: {id: 'b'}}, members: {}});
    expect(take(midway, {more: false}).tables).toEqual({notes: {a: {id: 'a'}}, members: {}});
});
