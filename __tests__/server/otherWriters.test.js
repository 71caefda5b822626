import {openDatabase, watchOtherWriters} from '../../server/database/index.js';
import {updateRows} from '../../server/database/queries.js';
import {startServer} from '../support/server.js';

test("the routine review runs after another process's write, and again after it failed", async () => {
    const server = await startServer();
    const {settings, log} = server.context;
    const ifOthersWrote = watchOtherWriters(server.context);
    const review = jest.fn();

    await ifOthersWrote(() => {});

    const {user} = await server.signUp();

    await ifOthersWrote(review);
    expect(review).toHaveBeenCalledTimes(settings.databaseUrl ? 1 : 0);

    const other = await openDatabase(settings, log);

    await updateRows(other, 'users', {id: user.id}, {displayName: 'Changed elsewhere'});
    await other.destroy();
    await expect(ifOthersWrote(() => Promise.reject(new Error('Away')))).rejects.toThrow('Away');
    await ifOthersWrote(review.mockClear());
    expect(review).toHaveBeenCalledTimes(1);
    await server.close();
});
