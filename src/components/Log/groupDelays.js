const isDelay = ({kind, byTimetable}) => kind === 'edited' && byTimetable;

/** "Delay the rest" edits many missions at once. Their entries become one, of the kind `delay`, with their `count`. */
export const groupDelays = (entries) => {
    const grouped = [];

    for (const entry of entries) {
        const last = grouped.at(-1);

        if (isDelay(entry) && last?.at === entry.at && (last.kind === 'delay' || isDelay(last))) {
            const {id, at, byName, values, count = 1} = last;

            grouped[grouped.length - 1] = {id, at, byName, values, kind: 'delay', count: count + 1};
        } else {
            grouped.push(entry);
        }
    }

    return grouped;
};
