import {withSplitValues} from '../../src/device/splitValues.js';

// As Android's: text passes through UTF-8, and a row over 2 MB cannot be read.
const createAndroidStorage = () => {
    const rows = new Map();

    const read = (key) => {
        if (rows.get(key)?.length > 2 * 1024 * 1024) {
            throw new Error('Row too big to fit into CursorWindow');
        }

        return rows.get(key)?.toString() ?? null;
    };

    return {
        rows,
        getAllKeys: async () => [...rows.keys()],
        getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, read(key)])),
        setMany: async (values) => Object.entries(values).forEach(([key, value]) => rows.set(key, Buffer.from(value))),
        removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
    };
};

test('a value of 4 MB is read whole after a restart, and leaves nothing behind when it is shortened and removed', async () => {
    const android = createAndroidStorage();
    const long = `x${'🌲'.repeat(1000000)}`;

    await android.setMany({earlier: 'from the first release'});
    await withSplitValues(android).setItem('forest', long);

    const restarted = withSplitValues(android);

    expect(await restarted.getAllKeys()).toEqual(['earlier', 'forest']);
    expect((await restarted.getItem('forest')) === long).toBe(true);

    await restarted.setItem('forest', 'clearing');
    expect(await withSplitValues(android).getMany(['forest', 'earlier', 'none'])).toEqual({forest: 'clearing', earlier: 'from the first release', none: null});

    await restarted.removeItem('forest');
    expect([...android.rows.keys()]).toEqual(['earlier']);
});
