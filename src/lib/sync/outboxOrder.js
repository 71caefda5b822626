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

const isMissionEdit = ({collection, effect}) => collection === 'missions' && (effect === 'create' || effect === 'edit');

const targetsOf = ({targetId, targetIds = [targetId]}) => targetIds;

/** The waiting steps that were taken on a mission as this edit showed it. Without the edit they would offer or award something else. */
export const stepsBehind = (edit, items) =>
    isMissionEdit(edit) ? items.filter((item) => !item.refused && item.to && targetsOf(edit).includes(item.targetId) && item.order > edit.order) : [];

/** The refusals that say nothing more, now that the server has taken `sent`: the same write, with nothing entered that it lacks. */
export const refusalsSettledBy = (sent, items) =>
    items.filter((item) => {
        if (!item.refused || !item.targetId || item.targetId !== sent.targetId || item.kind !== sent.kind || item.order > sent.order) {
            return false;
        }

        const hasSameText = !item.typed || item.typed === sent.typed;
        const hasAllFields = Object.keys(item.request.data ?? {}).every((field) => field in sent.request.data);

        return (item.isAnswer && sent.isAnswer) || (item.to === sent.to && hasSameText && hasAllFields && (sent.hasPhoto || !item.hasPhoto));
    });

/** Remembers which revisions of a mission this user's own edits made, so that those never count as someone else's. */
export const createOwnRevisions = () => {
    const stepsByMission = new Map();

    return {
        /** Notes an edit that the server took, unless it may have been merged with someone else's. */
        note(item, answer) {
            const {revision: from = 0, base} = item.request.data ?? {};

            for (const mission of isMissionEdit(item) ? [answer].flat() : []) {
                if (!(base && mission.revision > from + 1)) {
                    stepsByMission.set(mission.id, [...(stepsByMission.get(mission.id) ?? []), {from, to: mission.revision}]);
                }
            }
        },

        /** The item, based on the last of the user's own edits. */
        rebase(item) {
            const based = item.request.data?.revision;
            const steps = stepsByMission.get(item.targetId) ?? [];
            const revision = steps.reduce((current, {from, to}) => (current >= from && current < to ? to : current), based);

            return revision === based ? item : {...item, request: {...item.request, data: {...item.request.data, revision}}};
        },
    };
};
