import {openServerTiles} from '../../src/lib/map/serverTiles.js';
import {createFakeDevice} from '../support/fakeDevice.js';

test('a map that gave up waiting while the first coverage was being stored hears of it', async () => {
    const onChange = jest.fn();
    const tiles = await openServerTiles({
        api: {request: async () => ({version: '1', archives: []})},
        files: createFakeDevice().files,
        account: {folder: 'user', store: {read: async () => null, write: async () => tiles.noteMissed()}},
        hasNetwork: true,
        onChange,
    });

    await tiles.check();

    expect(onChange).toHaveBeenCalledTimes(1);
    expect(tiles.isTroubled()).toBe(false);
});
