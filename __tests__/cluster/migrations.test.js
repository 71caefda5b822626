import {openDatabase} from '../../server/database/index.js';
import {createLog} from '../../server/log.js';
import {createTestDatabase} from '../support/database.js';

test.each([1, 2, 3])('nodes that start together on an empty database all come up (round %d)', async () => {
    const database = await createTestDatabase();
    const starts = await Promise.allSettled(Array.from({length: 6}, () => openDatabase({databaseUrl: database.url}, createLog({logLevel: 'silent'}))));

    await Promise.all(starts.map(({value}) => value?.destroy()));
    await database.drop();
    expect(starts.map(({reason}) => reason?.message)).toEqual(Array(6).fill(undefined));
});
