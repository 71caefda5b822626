// What was edited in the app outlasts a new import of the feature's file.
//
// An edited feature's `editedFields` is `{fields, name, geometry}`: the fields that were edited, and the name and the start of the
// shape that the file gave it. By those two it is found in the file again, whatever it is called now and wherever it lies.

import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {asColumns} from '../collections/records.js';
import {KEPT_FIELDS, keysOf, shapeStartOf} from './replacing.js';

const describeEdits = (fields, fromFile) => JSON.stringify({fields, name: fromFile.name, geometry: shapeStartOf(fromFile)});

/** The further columns for an edit of a stored feature. */
export const noteEdit = (feature, change) => {
    const columns = asColumns(layerFeatures, change);
    const earlier = JSON.parse(feature.editedFields);
    const edited = KEPT_FIELDS.filter((field) => earlier?.fields.includes(field) || (field in columns && columns[field] !== feature[field]));

    return feature.sourceFile && edited.length > 0 ? {editedFields: describeEdits(edited, earlier ?? feature)} : {};
};

/** By the index of a row, the edited feature that it succeeds. A name or shape that several rows share decides nothing. */
const matchEdited = (earlier, rows) => {
    const unchanged = new Set(earlier.map((old) => keysOf(old).exact));
    const candidates = new Map();
    const matches = new Map();

    rows.forEach((row, index) => {
        const {exact, loose} = keysOf(row);

        (unchanged.has(exact) ? [exact] : loose).forEach((key) => candidates.get(key)?.push(index) ?? candidates.set(key, [index]));
    });
    for (const old of earlier.filter(({edits}) => edits)) {
        const {exact, loose} = keysOf(old);
        const alike = loose.map((key) => candidates.get(key) ?? []).filter((indexes) => indexes.length === 1);
        const fits = (index) => !matches.has(index) && Boolean(rows[index].pictureId) === Boolean(old.pictureId);
        const found = [candidates.get(exact) ?? [], ...alike].flat().find(fits);

        if (found !== undefined) {
            matches.set(found, old);
        }
    }

    return matches;
};

const withEdits = (row, {edits, geometry: earlierShape}) => ({
    ...row,
    ...edits,
    // A picture with new corners may show another stretch of ground.
    ...(row.pictureId && shapeStartOf(row) !== earlierShape && {geometry: row.geometry}),
    editedFields: describeEdits(Object.keys(edits), row),
});

/** Gives the `rows` with their edits, and the earlier features that are `replaced`. An edited one that the file no longer has stays. */
export const keepEdits = (earlier, rows) => {
    const matches = matchEdited(earlier, rows);
    const succeeded = new Set(matches.values());

    return {
        rows: rows.map((row, index) => (matches.has(index) ? withEdits(row, matches.get(index)) : row)),
        replaced: earlier.filter((old) => !old.edits || succeeded.has(old)),
    };
};
