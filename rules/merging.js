// Joins two edits of one mission that began from the same `base`.
// Whatever only one of them changed is kept: a field, a field of an objective, an added or removed objective, or their order.
// What both changed, and differently, is a conflict. The server refuses an edit that has one, and the form asks about it.

// Half of one person's place and half of another's would be a third place, so its keys count as one field.
const objectiveFields = (placeKeys) => ({label: ['label'], position: placeKeys, radiusM: ['radiusM'], requiresCheck: ['requiresCheck']});

const same = (one, other) => JSON.stringify(one) === JSON.stringify(other);

const pick = (record, keys) => Object.fromEntries(keys.map((key) => [key, record?.[key]]));

const idsOf = (objectives) => objectives.map(({id}) => id);

const mapSides = ({base, mine, theirs}, map) => ({base: map(base), mine: map(mine), theirs: map(theirs)});

/** The side whose value counts: 'mine' or 'theirs'. */
const sideOf = ({base, mine, theirs}, resolve) => {
    if (same(mine, base) || same(mine, theirs)) {
        return 'theirs';
    }

    return same(theirs, base) ? 'mine' : resolve();
};

/** One objective after both edits, or undefined if it is removed. */
const mergeObjective = (id, lists, {fields, resolve}) => {
    const sides = mapSides(lists, (list) => list.find((objective) => objective.id === id));
    const {mine, theirs} = sides;

    const choose = (field, keys) => {
        const values = mapSides(sides, (objective) => objective && pick(objective, keys));

        return sides[sideOf(values, () => resolve({field, objectiveId: id, mine, theirs}))];
    };

    if (!mine || !theirs) {
        return choose('removal', Object.values(fields).flat());
    }

    return Object.assign({id}, ...Object.entries(fields).map(([field, keys]) => pick(choose(field, keys), keys)));
};

/** Every id of both lists. One that the leading list lacks follows its predecessor, and whatever that list has added there. */
const mergeOrder = (lists, resolve) => {
    const ids = mapSides(lists, idsOf);
    const isInAll = (id) => Object.values(ids).every((list) => list.includes(id));
    const orders = mapSides(ids, (list) => list.filter(isInAll));
    const leader = sideOf(orders, () => resolve({field: 'order', mine: lists.mine, theirs: lists.theirs}));
    const others = ids[leader === 'mine' ? 'theirs' : 'mine'];
    const merged = [...ids[leader]];

    others.forEach((id, index) => {
        if (!merged.includes(id)) {
            const predecessorAt = merged.indexOf(others[index - 1]);
            const successorAt = merged.findIndex((other, place) => place > predecessorAt && others.includes(other));

            merged.splice(successorAt === -1 ? merged.length : successorAt, 0, id);
        }
    });

    return merged;
};

const mergeObjectives = (lists, options) =>
    mergeOrder(lists, options.resolve)
        .map((id) => mergeObjective(id, lists, options))
        .filter(Boolean);

/**
 * Merges the fields that `mine` has, and gives `{merged, conflicts}`. A conflict is `{field, objectiveId?, mine, theirs}`, where
 * `field` may also be 'removal' (one removed what the other changed) or 'order'. `choose(conflict)` names the side to take for it.
 * `placeKeys` hold an objective's place.
 */
export const mergeEdits = (sides, {choose = () => 'mine', placeKeys = ['lat', 'lng']} = {}) => {
    const conflicts = [];

    const resolve = (conflict) => {
        conflicts.push(conflict);

        return choose(conflict);
    };

    const mergeField = (field) => {
        const values = mapSides(sides, (mission) => mission[field]);

        return field === 'objectives'
            ? mergeObjectives(values, {fields: objectiveFields(placeKeys), resolve})
            : values[sideOf(values, () => resolve({field, mine: values.mine, theirs: values.theirs}))];
    };

    return {merged: Object.fromEntries(Object.keys(sides.mine).map((field) => [field, mergeField(field)])), conflicts};
};
