import {randomUUID} from 'node:crypto';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {countRows, insertRows} from '../../server/database/queries.js';
import {runCommand} from '../support/commands.js';
import {until} from '../support/live.js';
import {seedEvent, startServer} from '../support/server.js';

const SMALL_HEAP = {nodeOptions: ['--max-old-space-size=256']};
const FEATURES = 80;

let folder;
let source;
let target;

// 320 MB in rows of 4 MB, which the first release let one event store.
beforeAll(async () => {
    [folder, source, target] = await Promise.all([mkdtemp(join(tmpdir(), 'backups-')), startServer(), startServer()]);

    const {event} = await seedEvent(source);
    const geometry = JSON.stringify({type: 'LineString', coordinates: Array(190000).fill([9.5123456, 47.1234567])});

    for (let count = 0; count < FEATURES; count++) {
        await insertRows(source.context.db, 'layerFeatures', [
            {id: randomUUID(), eventId: event.id, layer: 'terrain', name: '', visibility: 'staff', geometry},
        ]);
    }
    await target.stop();
    target.settings.tmpDir = folder;
});

afterAll(() => Promise.all([source.close(), target.close(), rm(folder, {recursive: true})]));

const interrupt = async (running) => {
    await until(async () => (await readdir(folder, {recursive: true})).some((name) => name.endsWith('database.sqlite')));
    running.child.kill('SIGINT');

    return running;
};

test('Ctrl-C during a backup leaves no copy behind', async () => {
    const outcome = await interrupt(runCommand(source, ['backup', '--out', join(folder, 'large.backup')]));

    expect(await readdir(folder)).toEqual([]);
    expect(outcome).toEqual({code: 1, output: expect.stringContaining('Stopped')});
});

test('more than the heap holds is backed up and restored, also after a restore that Ctrl-C stopped', async () => {
    const file = join(folder, 'large.backup');

    expect(await runCommand(source, ['backup', '--out', file], SMALL_HEAP)).toMatchObject({code: 0});
    expect(await interrupt(runCommand(target, ['restore', '--from', file]))).toEqual({code: 1, output: expect.stringContaining('Stopped')});
    expect(await readdir(folder)).toEqual(['large.backup']);
    expect(await runCommand(target, ['restore', '--from', file], SMALL_HEAP)).toMatchObject({code: 0});

    await target.start();
    expect(await countRows(target.context.db, 'layerFeatures', {})).toBe(FEATURES);
});
