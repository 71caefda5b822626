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

    return {
        async readAll() {
            const entries = await records.readAll('');

            return entries.map(({key, data, damagedText}) => (isWhole(data) ? data : asDamaged(key, damagedText ?? JSON.stringify(data))));
        },

        read: records.read,
        remove: records.remove,

        // The user's words go first, where they outlive a record that is cut short.
        write: ({label, typed, ...rest}) => records.write(rest.id, {label, typed, ...rest}),
    };
};
