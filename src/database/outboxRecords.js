const isWhole = (item) =>
    typeof item?.id === 'string' &&
    typeof item.kind === 'string' &&
    typeof item.request?.url === 'string' &&
    Array.isArray(item.marks) &&
    Array.isArray(item.after);

const salvage = (text, field) => {
    const [, found = ''] = text.match(new RegExp(`"${field}":"((?:[^"\\\\]|\\\\["\\\\nt])*)`)) ?? [];

    return found.replace(/\\(.)/g, (_escape, letter) => ({n: '\n', t: '\t'})[letter] ?? letter);
};

/** A user's waiting and refused writes. One that cannot be read comes back as a refusal, with whatever words are left of it. */
export const createOutboxRecords = (records, describeDamage) => {
    const asDamaged = (id, text) => ({
        id,
        kind: 'damaged',
        eventId: salvage(text, 'eventId') || null,
        label: salvage(text, 'label'),
        typed: salvage(text, 'typed'),
        createdAt: null,
        order: 0,
        attempts: 0,
        hasPhoto: false,
        refused: true,
        problem: describeDamage(),
    });

    // Stopping the sharing of a position has to work on a full disk too.
    const inMemoryOnly = new Map();

    return {
        async readAll() {
            const entries = (await records.readAll('')).filter(({key}) => !inMemoryOnly.has(key));

            return [
                ...entries.map(({key, data, damagedText}) => (isWhole(data) ? data : asDamaged(key, damagedText ?? JSON.stringify(data)))),
                ...inMemoryOnly.values(),
            ];
        },

        read: async (id) => inMemoryOnly.get(id) ?? records.read(id),

        async remove(id) {
            await records.remove(id);
            inMemoryOnly.delete(id);
        },

        async write({label, typed, ...rest}, {evenOnFullDisk = rest.urgent} = {}) {
            // The user's words go first, where they outlive a record that is cut short.
            const item = {label, typed, ...rest};

            try {
                await records.write(item.id, item);
                inMemoryOnly.delete(item.id);
            } catch (error) {
                if (!evenOnFullDisk) {
                    throw error;
                }

                inMemoryOnly.set(item.id, item);
            }
        },
    };
};
