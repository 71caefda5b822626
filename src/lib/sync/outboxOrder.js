/**
 * The items that no earlier one holds back. An item waits while an earlier one `marks` a name in its `after`.
 * Urgent ones lead.
 */
export const unblocked = (waiting) => {
    const marked = new Set();
    const free = waiting.filter((item) => {
        const isFree = !item.after.some((name) => marked.has(name));

        item.marks.forEach((name) => marked.add(name));

        return isFree;
    });

    return [...free.filter((item) => item.urgent), ...free.filter((item) => !item.urgent)];
};

/** The items that a later one with the same `replaces` has made pointless. */
export const replaced = (items) => {
    const newest = new Map(items.map((item) => [item.replaces, item]));

    return items.filter((item) => item.replaces && newest.get(item.replaces) !== item);
};

/** Remembers which revisions of a mission this user's own edits made, so that those never count as someone else's. */
export const createOwnRevisions = () => {
    const stepsByMission = new Map();

    return {
        /** The server took this edit, so no other lies between the revision that it was based on and the one that it made. */
        note({collection, effect, targetId, request}, mission) {
            if (collection === 'missions' && (effect === 'create' || effect === 'edit')) {
                stepsByMission.set(targetId, [...(stepsByMission.get(targetId) ?? []), {from: request.data.revision ?? 0, to: mission.revision}]);
            }
        },

        /** The item, based on the last of the user's own edits. */
        rebase(item) {
            const based = item.request.data?.revision;
            const steps = item.effect === 'edit' ? (stepsByMission.get(item.targetId) ?? []) : [];
            const revision = steps.reduce((current, {from, to}) => (current >= from && current < to ? to : current), based);

            return revision === based ? item : {...item, request: {...item.request, data: {...item.request.data, revision}}};
        },
    };
};
