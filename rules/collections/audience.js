// Who gets a record, and which of its fields. Both are allow-lists: whoever and whatever is not named gets nothing.
//
// A collection's `audience` is a list of lines, `{group, key?, when?, fields, trim?}`, the widest view first.
// A viewer gets the `fields` of the first line that includes them.
//   group  one of GROUPS
//   key    the column that names the group's faction or member
//   when   narrows the line to some records; like `key`, it may read stored columns only
//   trim   functions that cut a field down, by the field's name; each gets the value and the record

import {isAdmitted, isStaff} from '../access.js';

const isGeneral = ({role}) => role === 'general';

/** `by` names the part of the viewer's membership that must equal the record's `key`. */
export const GROUPS = {
    everyone: {includes: () => true},
    staff: {includes: isStaff},
    gameMasters: {includes: ({role}) => role === 'gameMaster'},
    generals: {includes: isGeneral},
    faction: {includes: (viewer) => !isStaff(viewer), by: 'factionId'},
    factionGenerals: {includes: isGeneral, by: 'factionId'},
    factionAdmittedPlayers: {includes: isAdmitted, by: 'factionId'},
    self: {includes: () => true, by: 'id'},
};

/**
 * All about a member that decides their view, as text. Whatever is kept for a viewer, or shared between viewers, is keyed on it.
 * Leave `self` out only where nothing that is meant for one member alone can be involved.
 */
export const viewpointOf = (membership, {self = false} = {}) => {
    if (!membership) {
        return 'outsider';
    }

    const parts = [membership.role, membership.factionId ?? ''];

    return [...parts, ...(isAdmitted(membership) ? ['admitted'] : []), ...(self ? [membership.id] : [])].join(' ');
};

// An audience is one group with its faction or member filled in, such as `staff` or `factionGenerals:<id>`.
const audienceName = (group, value) => (GROUPS[group].by ? `${group}:${value}` : group);

/** The audience that a line gives this record to, or null. */
export const audienceOfLine = ({group, key, when}, record) => ((when && !when(record)) || (key && !record[key]) ? null : audienceName(group, record[key]));

/** The audiences that a member is in, among those that a collection uses or else among all. */
export const audiencesOf = (membership, collection) =>
    Object.keys(GROUPS)
        .filter((group) => GROUPS[group].includes(membership))
        .filter((group) => !collection || collection.audience.some((line) => line.group === group))
        .map((group) => audienceName(group, membership[GROUPS[group].by]));

/** Whether any record of the collection could be for this member. */
export const readsCollection = (membership, collection) => audiencesOf(membership, collection).length > 0;

/** The line by which the member gets the record, or undefined. */
export const lineFor = (collection, membership, record) =>
    collection.audience.find((line) => {
        const {includes, by} = GROUPS[line.group];

        return includes(membership) && audienceOfLine(line, record) === audienceName(line.group, membership[by]);
    });

/** The fields of a record that a line lists. */
export const pickFields = ({fields, trim}, record) => {
    const picked = {};

    for (const field of fields) {
        picked[field] = trim?.[field] ? trim[field](record[field], record) : record[field];
    }

    return picked;
};

const isWhole = ({group, key, fields}) => group in GROUPS && Boolean(key) === Boolean(GROUPS[group].by) && fields?.includes('id');

/** Gives the declaration back, or throws if it does not say who gets what. */
export const requireAudience = (collection) => {
    if (!collection.audience?.length || !collection.audience.every(isWhole)) {
        throw new Error(`The collection "${collection.name}" needs an audience: lines with a known group, its key, and fields that include "id".`);
    }

    return collection;
};
