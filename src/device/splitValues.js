// Android cannot read a stored value over 2 MB, which one detailed map feature can be. So a long value is stored in parts,
// which are written, read and removed in one call each and thus never mix with those of another version.

// Three bytes a character at most.
const PART_LENGTH = 500000;
const PART_MARK = '#part';

const endsInsideCharacter = (text, end) => text.codePointAt(end - 1) > 0xffff;

const split = (text) => {
    const parts = [];
    let start = 0;

    do {
        const end = start + PART_LENGTH - Number(endsInsideCharacter(text, start + PART_LENGTH));

        parts.push(text.slice(start, end));
        start = end;
    } while (start < text.length);

    return parts;
};

const countParts = (storedKeys) => {
    const counts = new Map();

    storedKeys
        .filter((stored) => stored.includes(PART_MARK))
        .map((stored) => stored.split(PART_MARK)[0])
        .forEach((key) => counts.set(key, (counts.get(key) ?? 1) + 1));

    return counts;
};

/** An AsyncStorage that takes values of any length. */
export const withSplitValues = (storage) => {
    let loading = null;

    const partCounts = () => {
        loading ??= storage.getAllKeys().then(countParts);
        loading.catch(() => (loading = null));

        return loading;
    };

    const keysOf = (key, count = 1) => Array.from({length: count}, (_, index) => (index === 0 ? key : `${key}${PART_MARK}${index}`));

    const getMany = async (keys) => {
        const counts = await partCounts();
        const partKeys = keys.map((key) => keysOf(key, counts.get(key)));
        const found = await storage.getMany(partKeys.flat());
        const join = (parts) => (typeof found[parts[0]] === 'string' ? parts.map((part) => found[part]).join('') : null);

        return Object.fromEntries(keys.map((key, index) => [key, join(partKeys[index])]));
    };

    const setMany = async (values) => {
        const counts = await partCounts();

        const entries = Object.entries(values).flatMap(([key, value]) => {
            const parts = split(value);

            if (parts.length > (counts.get(key) ?? 1)) {
                counts.set(key, parts.length);
            }

            // The parts that a longer version had are emptied.
            return keysOf(key, counts.get(key)).map((partKey, index) => [partKey, parts[index] ?? '']);
        });

        await storage.setMany(Object.fromEntries(entries));
    };

    const removeMany = async (keys) => {
        const counts = await partCounts();

        await storage.removeMany(keys.flatMap((key) => keysOf(key, counts.get(key))));
    };

    return {
        getMany,
        setMany,
        removeMany,
        getItem: async (key) => (await getMany([key]))[key],
        setItem: (key, value) => setMany({[key]: value}),
        removeItem: (key) => removeMany([key]),
        getAllKeys: async () => (await storage.getAllKeys()).filter((key) => !key.includes(PART_MARK)),
    };
};
