import {execFile} from 'node:child_process';
import {readdir} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {line, sketchOf, toXml, createScratch} from '../support/tiles.js';

const {folder, save} = createScratch();

const tiles = (...args) =>
    new Promise((done) => {
        execFile(process.execPath, [resolve('server/cli.js'), 'tiles', ...args], {cwd: folder, env: {}}, (error, stdout, stderr) =>
            done({status: error?.code ?? 0, stdout, stderr}),
        );
    });

beforeAll(() => save('region.osm', toXml(sketchOf((sketch) => sketch.line(line(-900, -900, 900, 900), {highway: 'track'})))));

test("builds into the server's tiles folder, one file for each field, and shows its progress", async () => {
    const first = await tiles('--osm', 'region.osm', '--bbox', '-8.51,50.49,-8.5,50.5');

    await tiles('--osm', 'region.osm', '--bbox=-8.5,50.5,-8.49,50.51');

    expect(first).toEqual({status: 0, stdout: expect.stringMatching(/^Wrote .*\.pmtiles/), stderr: expect.stringMatching(/^Writing tiles.* 100%$/m)});
    expect((await readdir(join(folder, 'data/tiles'))).sort()).toEqual(['region_-8.51_50.49_-8.5_50.5.pmtiles', 'region_-8.5_50.5_-8.49_50.51.pmtiles']);
});

test.each([
    [[], 'Name an OpenStreetMap extract'],
    [['--osm', 'region.osm', '--bbox', '-8.4,50.4,-8.6,50.6'], 'west and east swapped'],
    [['--osm', 'neighbour.osm', '--osm', 'region.osm'], 'one extract'],
    [['--osm', 'region.osm', '--out', 'region.osm'], 'ends in .pmtiles'],
])('%j fails in one line', async (args, cause) => {
    const {status, stderr} = await tiles(...args);

    expect(status).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
});
