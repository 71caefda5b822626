import {Problem} from '../../rules/problems/problem.js';
import {createWorkerPool} from '../../server/workers/pool.js';
import {ok, seedEvent, startServer} from '../support/server.js';

describe('the pool', () => {
    const pools = [];
    const echo = (pool) => pool.run('behave', {as: 'echo', bytes: Buffer.from('still here')});

    const createPool = (caps) => {
        pools.push(createWorkerPool({threads: 1, seconds: 300, heapMb: 64, folder: new URL('fixtures/tasks/', import.meta.url), ...caps}, console));

        return pools.at(-1);
    };

    afterAll(() => Promise.all(pools.map((pool) => pool.close())));

    test('a refusal arrives whole, in every language', async () => {
        const problem = await createPool()
            .run('behave', {as: 'refuse'})
            .catch((error) => error);

        expect(problem).toBeInstanceOf(Problem);
        expect(problem.status).toBe(400);
        expect(problem.toBody('de')).toEqual({code: 'notText', field: 'file', line: 3, message: expect.stringContaining('kein UTF-8-Text')});
        expect(problem.describe('en')).toContain('not UTF-8 text');
    });

    test('a task calls back, and a fault in the call ends it', async () => {
        const pool = createPool();
        const report = (progress) => pool.run('behave', {as: 'report'}, {calls: {progress}});

        expect(await report((share) => share * 100)).toEqual([50, 100]);
        await expect(report(() => Promise.reject(new Error('No database')))).rejects.toThrow('No database');
    });

    test('a task past the memory cap is refused, and the next one runs', async () => {
        const pool = createPool();

        await expect(pool.run('behave', {as: 'hoard'})).rejects.toMatchObject({code: 'neededTooMuchMemory'});
        expect(await echo(pool)).toBe('still here');
    });

    test('a task past the time cap is refused', async () => {
        const spinning = createPool({seconds: 0.5}).run('behave', {as: 'spin'}, {calls: {started: () => {}}});

        await expect(spinning).rejects.toMatchObject({code: 'tookTooLong'});
    });

    test('a running and a waiting task can be cancelled, and a full queue refuses at once', async () => {
        const pool = createPool();
        const [first, second] = [new AbortController(), new AbortController()];
        let running;

        await new Promise((started) => (running = pool.run('behave', {as: 'spin'}, {calls: {started}, signal: first.signal})));

        const waiting = pool.run('behave', {as: 'spin'}, {signal: second.signal});
        const others = Array.from({length: 15}, () => echo(pool));

        await expect(echo(pool)).rejects.toMatchObject({code: 'serverBusy', status: 503});
        second.abort('second');
        await expect(waiting).rejects.toBe('second');
        first.abort('first');
        await expect(running).rejects.toBe('first');
        expect(await Promise.all(others)).toEqual(Array(15).fill('still here'));
    });
});

test('a mission that is offered while its sheet is being read is not overwritten', async () => {
    const server = await startServer();

    try {
        const {event, red, gameMaster, addMission} = await seedEvent(server);
        const mission = await addMission({status: 'planned'});
        const {workers} = server.context;
        const {run} = workers;
        const form = new FormData();

        workers.run = async (...task) => {
            const plan = await run(...task);

            workers.run = run;
            await ok(gameMaster.post(`/missions/${mission.id}/transitions`, {to: 'offered'}));

            return plan;
        };
        form.append('file', new Blob([`number,title,faction,points\n${mission.number},Another title,${red.name},5`]), 'missions.csv');

        expect((await gameMaster.post(`/events/${event.id}/missions/import`, form)).body).toMatchObject({problems: [{code: 'noLongerPlanned'}]});
        expect(await ok(gameMaster.get(`/missions/${mission.id}`))).toMatchObject({title: mission.title, status: 'offered'});
    } finally {
        await server.close();
    }
});
