import {openDatabase} from '../../server/database/index.js';
import {createLog} from '../../server/log.js';
import {startPostgres} from '../support/postgres.js';

test('eight nodes that start together on an empty database all come up', async () => {
    const postgres = await startPostgres();
    const starts = await Promise.allSettled(Array.from({length: 8}, () => openDatabase({databaseUrl: postgres.url}, createLog({logLevel: 'silent'}))));

    await Promise.all(starts.map(({value}) => value?.destroy()));
    await postgres.close();
    expect(starts.map(({reason}) => reason?.message)).toEqual(Array(8).fill(undefined));
});
