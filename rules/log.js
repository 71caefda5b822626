export const MISSION_LOG_KINDS = ['status', 'edited', 'calledOff', 'reinstated'];

export const LOG_KINDS = [...MISSION_LOG_KINDS, 'check', 'notice', 'helpCall'];

export const LOG_PAGE_SIZE = 100;

const NOTHING = '–';

/**
 * An edit as one line a field, such as "Points 100 → 150". `nameOf(field)` and `textOf(field, value)` give the words.
 * Edits from release 0.1.0 have no values, and give no lines.
 */
export const describeEdit = ({values}, {nameOf, textOf}) =>
    Object.entries(values ?? {}).map(([field, {from, to}]) => {
        const [before, after] = [from, to].map((value) => (value === null || value === '' ? NOTHING : textOf(field, value)));

        return before === after ? `${nameOf(field)} ${after}` : `${nameOf(field)} ${before} → ${after}`;
    });
