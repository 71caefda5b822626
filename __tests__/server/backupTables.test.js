import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {copyContents} from '../../server/backup/contents.js';
import {readSqlite} from '../../server/backup/tables.js';
import {openDatabase} from '../../server/database/index.js';
import {findRows, insertRows, updateRows} from '../../server/database/queries.js';
import {startServer} from '../support/server.js';

const addTables = async ({schema}) => {
    const withId = (name) => schema.createTable(name).addColumn('id', 'text', (column) => column.primaryKey());

    await withId('threads').execute();
    await withId('replies')
        .addColumn('threadId', 'text', (column) => column.notNull().references('threads.id'))
        .addColumn('nextId', 'text', (column) => column.references('replies.id'))
        .execute();
};

test('tables of a later migration are copied with no edit, also one that refers to itself', async () => {
    const dataDir = await mkdtemp(join(tmpdir(), 'backup-tables-'));
    const [backup, server] = await Promise.all([openDatabase({dataDir}), startServer()]);
    const target = server.context.db;

    try {
        await Promise.all([backup, target].map(addTables));
        await insertRows(backup, 'threads', [{id: 'thread'}]);
        await insertRows(
            backup,
            'replies',
            Array.from({length: 1200}, (_, index) => ({id: String(1000 + index), threadId: 'thread'})),
        );
        await updateRows(backup, 'replies', {id: '1000'}, {nextId: '2199'});
        await copyContents({backup, read: (table) => readSqlite(backup, table), target});

        expect(await findRows(target, 'replies', {}, 'id')).toEqual(await findRows(backup, 'replies', {}, 'id'));
    } finally {
        await Promise.all([backup.destroy(), server.close()]);
        await rm(dataDir, {recursive: true});
    }
});
