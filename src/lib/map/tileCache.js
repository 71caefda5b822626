const MAX_BYTES = 30 * 1024 * 1024;

// The least that a file takes on disk. Counting it also bounds the number of tiles.
const BLOCK_BYTES = 4096;

const costOf = (size) => Math.max(size, BLOCK_BYTES);

/**
 * The tiles last seen of one version of the server's maps, as files named `z-x-y_size`. Those of other versions are removed.
 * A cache only saves requests, so a disk that refuses is a miss and never an error.
 */
export const openTileCache = async ({files, folder, version, maxBytes = MAX_BYTES}) => {
    const ownName = `v${encodeURIComponent(version)}`;
    const sizes = new Map();
    let total = 0;
    let closed = false;

    const pathOf = (key, size) => `${folder}/${ownName}/${key}_${size}`;
    const namesIn = (path) => files.list(path).catch(() => []);
    const discard = (path) => files.remove(path).catch(() => {});

    const remember = (key, size) => {
        sizes.set(key, size);
        total += costOf(size);
    };

    const forget = (key) => {
        total -= costOf(sizes.get(key));
        sizes.delete(key);
    };

    await Promise.all((await namesIn(folder)).filter((name) => name !== ownName).map((name) => discard(`${folder}/${name}`)));
    for (const name of await namesIn(`${folder}/${ownName}`)) {
        const [key, size] = name.split('_');

        remember(key, Number(size));
    }

    return {
        /** The tile's bytes, which are empty where the server has none, or null when it is not cached. */
        async read({z, x, y}) {
            const key = `${z}-${x}-${y}`;
            const size = sizes.get(key);

            if (size === undefined) {
                return null;
            }
            forget(key);
            remember(key, size);

            const bytes = size === 0 ? new Uint8Array(0) : await files.read(pathOf(key, size)).catch(() => null);

            if (bytes?.length === size) {
                return bytes;
            }
            if (sizes.has(key)) {
                forget(key);
            }

            return null;
        },

        async write({z, x, y}, bytes) {
            const key = `${z}-${x}-${y}`;

            if (closed || sizes.has(key)) {
                return;
            }
            remember(key, bytes.length);

            const removals = [];

            for (const [oldest, size] of sizes) {
                if (total <= maxBytes) {
                    break;
                }
                forget(oldest);
                removals.push(discard(pathOf(oldest, size)));
            }
            await Promise.all([...removals, bytes.length > 0 && files.write(pathOf(key, bytes.length), bytes).catch(() => {})]);
        },

        close() {
            closed = true;
        },
    };
};
