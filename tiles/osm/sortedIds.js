/** The first index, among the first `count` ascending values, whose value is not below the wanted one. */
export const lowerBound = (values, wanted, count = values.length) => {
    let low = 0;
    let high = count;

    while (low < high) {
        const middle = (low + high) >>> 1;

        if (values[middle] < wanted) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }

    return low;
};

/** A set of ids in 8 bytes each, made from lists of them. Look-ups are quickest in ascending order. */
export const createIdSet = (lists) => {
    const all = new Float64Array(lists.reduce((sum, list) => sum + list.length, 0));
    let size = 0;
    let cursor = 0;

    lists.reduce((offset, list) => {
        all.set(list, offset);

        return offset + list.length;
    }, 0);
    for (const id of all.sort()) {
        if (size === 0 || id !== all[size - 1]) {
            all[size++] = id;
        }
    }

    const ids = all.subarray(0, size);
    const isAt = (index, id) => (index === size || id <= ids[index]) && (index === 0 || id > ids[index - 1]);

    return {
        size,
        hasBetween: ({first, last}) => ids[lowerBound(ids, first)] <= last,
        indexOf: (id) => {
            if (!isAt(cursor, id)) {
                cursor = cursor < size && isAt(cursor + 1, id) ? cursor + 1 : lowerBound(ids, id);
            }

            return cursor < size && ids[cursor] === id ? cursor : -1;
        },
    };
};
