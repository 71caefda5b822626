import {openTileCache} from '../../src/lib/map/tileCache.js';
import {createFakeDevice} from '../support/fakeDevice.js';

const TILE_BYTES = 10000;

const tile = (x) => ({z: 15, x, y: 1});
const bytesOf = (x) => new Uint8Array(TILE_BYTES).fill(x);
const open = ({files}, version) => openTileCache({files, folder: 'cache', version, maxBytes: 3 * TILE_BYTES});

test('the cache drops the tile that was used longest ago, and keeps its bound across a restart', async () => {
    const device = createFakeDevice();
    const cache = await open(device, 'a');

    await Promise.all([1, 2, 3].map((x) => cache.write(tile(x), bytesOf(x))));
    await cache.read(tile(1));
    await cache.write(tile(4), bytesOf(4));
    expect(await Promise.all([1, 2].map((x) => cache.read(tile(x))))).toEqual([bytesOf(1), null]);

    const reopened = await open(device, 'a');

    await reopened.write(tile(5), bytesOf(5));
    expect(await reopened.read(tile(4))).toEqual(bytesOf(4));
    expect(device.disk.files.size).toBe(3);

    await open(device, 'b');
    expect(device.disk.files.size).toBe(0);
});

test('a full disk or a half-written file is only a miss', async () => {
    const device = createFakeDevice();
    const cache = await open(device, 'a');

    await cache.write(tile(1), bytesOf(1));
    device.disk.files.forEach((bytes, path) => device.disk.files.set(path, bytes.slice(1)));
    device.disk.capacityBytes = 0;
    await cache.write(tile(2), bytesOf(2));

    expect(await Promise.all([1, 2].map((x) => cache.read(tile(x))))).toEqual([null, null]);
});
