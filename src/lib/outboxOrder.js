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

/** Remembers which revisions of a mission this user's own writes made, so that they never count as someone else's edit. */
export const createOwnRevisions = () => {
    const steps = new Map();

    const latest = (missionId, revision) => (steps.has(`${missionId}/${revision}`) ? latest(missionId, steps.get(`${missionId}/${revision}`)) : revision);

    return {
        note(item, mission) {
            if (item.collection === 'missions' && mission?.revision > 0) {
                steps.set(`${mission.id}/${mission.revision - 1}`, mission.revision);
            }
        },

        /** The item, based on the last of the user's own revisions. An answer keeps the revision that the general read. */
        rebase(item) {
            const based = item.request.data?.revision;
            const revision = based === undefined || item.isAnswer ? based : latest(item.targetId, based);

            return revision === based ? item : {...item, request: {...item.request, data: {...item.request.data, revision}}};
        },
    };
};
