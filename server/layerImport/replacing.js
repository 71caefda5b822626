// Importing a file again in place of what it brought before. Nothing is then shown to more people than it was.
//
// Files give their features no lasting ids, so a new one is recognised by its name or its shape. One that matches nothing may be
// an old one renamed and moved: it gets the narrowest audience among those that have vanished.

import {tidyName} from './checkItem.js';

// Enough of a geometry's text to tell shapes apart.
const SHAPE_START = 200;

/** The fields whose edits outlast a new import: see edits.js. */
export const KEPT_FIELDS = ['name', 'geometry', 'layer', 'kind', 'color', 'description', 'folder', 'opacityPercent'];

const EVERYONE = {visibility: 'everyone', factionId: null};
const STAFF = {visibility: 'staff', factionId: null};

/** A file's name without its ending, and without what a second download or a copy adds. */
export const sourceOf = (fileName) =>
    tidyName(fileName)
        .toLowerCase()
        .replace(/\.\w{1,8}$/, '')
        .replace(/( ?\(\d+\)| (- )?(copy|kopie)( \d+)?)+$/, '');

const asImported = (feature) => {
    const {fields, name, geometry} = JSON.parse(feature.editedFields);

    return {name, geometry, edits: Object.fromEntries(fields.map((field) => [field, feature[field]]))};
};

export const longBytesOf = ({geometry, description}) => geometry.length + Buffer.byteLength(description ?? '');

/** A stored feature that the file brought before, with the name and shape that it had there, and with its `edits` if it has any. */
export const asEarlier = (feature) => ({...feature, bytes: longBytesOf(feature), ...(feature.editedFields && asImported(feature))});

/** The audience of those who are in both. */
const narrower = (one, other) => {
    if (other.visibility === 'everyone' || one.visibility === 'staff') {
        return one;
    }

    return one.visibility === 'everyone' || other.visibility === 'staff' || one.factionId === other.factionId ? other : STAFF;
};

export const shapeStartOf = ({geometry}) => geometry.slice(0, SHAPE_START);

export const keysOf = ({name, geometry}) => {
    const shape = shapeStartOf({geometry});

    return {exact: `both ${shape}\n${name}`, loose: [`shape ${shape}`, ...(name ? [`name ${name}`] : [])]};
};

const findVanished = (earlier, rows) => {
    const present = new Set(rows.flatMap((row) => keysOf(row).loose));

    return earlier.filter((old) => !keysOf(old).loose.some((key) => present.has(key)));
};

/** How many of the earlier features are in the file again. Few suggest another file of the same name. */
export const countRecognised = (earlier, rows) => earlier.length - findVanished(earlier, rows).length;

/** Gives `inherit(row)`: the audience for a new row, with the `layer` and `kind` of the feature that it succeeds, if there is one. */
export const createInheritance = (earlier, rows) => {
    const byKey = new Map();
    const isAllRestricted = earlier.every(({visibility}) => visibility !== 'everyone');
    const forUnknown = (isAllRestricted ? earlier : findVanished(earlier, rows)).reduce(narrower, EVERYONE);

    for (const old of earlier) {
        const {exact, loose} = keysOf(old);

        for (const key of [exact, ...loose]) {
            byKey.set(key, {old, audience: narrower(byKey.get(key)?.audience ?? EVERYONE, old)});
        }
    }

    return (row) => {
        const {exact, loose} = keysOf(row);
        const matches = (byKey.has(exact) ? [exact] : loose).flatMap((key) => byKey.get(key) ?? []);
        const {visibility, factionId} = (matches.length > 0 ? matches.map(({audience}) => audience) : [forUnknown]).reduce(narrower, row);
        const old = row.pictureId ? undefined : matches[0]?.old;

        return {visibility, factionId: factionId ?? old?.factionId ?? null, layer: old?.layer, kind: old?.kind};
    };
};
