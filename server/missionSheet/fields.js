// Each column's field of a mission or an objective, and how its cells are read and checked.
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {NewMission, Objective} from '../../rules/schemas/missions.js';
import {validate} from '../../rules/validation.js';
import {
    readContest,
    readDegrees,
    readFactions,
    readLine,
    readMetres,
    readPlaceCell,
    readPoints,
    readText,
    readVerifyWhen,
    readWholeNumber,
    readYesOrNo,
    refuseFaultyCell,
} from './cells.js';
import {readTime} from './times.js';

export const FIELDS = {
    number: {field: 'number', read: readWholeNumber},
    title: {field: 'title', read: readLine},
    faction: {field: 'factionId', read: readFactions, checksItself: true},
    points: {field: 'points', read: readPoints},
    briefing: {field: 'briefing', read: readText},
    objective: {field: 'label', read: readLine},
    lat: {field: 'lat', read: (cell) => readDegrees(cell, 'NS')},
    lng: {field: 'lng', read: (cell) => readDegrees(cell, 'EW')},
    place: {field: 'lat', read: readPlaceCell, checksItself: true},
    radius: {field: 'radiusM', read: readMetres},
    check: {field: 'requiresCheck', read: readYesOrNo},
    offerAt: {field: 'offerAt', read: readTime, takesDates: true},
    dueAt: {field: 'dueAt', read: readTime, takesDates: true},
    verifyWhen: {field: 'verifyWhen', read: readVerifyWhen},
    contest: {field: 'contest', read: readContest},
    staffNote: {field: 'staffNote', read: readText},
};

const checkValue = (field, value) => {
    const schema = NewMission.entries[field] ?? Objective.entries[field];
    const {value: clean, errors} = validate(schema, value);

    if (errors) {
        throw sheetProblems.invalidCell({en: errors.body, de: validate(schema, value, 'de').errors.body});
    }

    return clean;
};

/** The value of a cell, or the field's default for an empty one, which is `undefined`. Throws a Problem. */
export const readField = (column, cell, sheet) => {
    const {field, read, checksItself, takesDates} = FIELDS[column];

    if (cell === undefined) {
        return checkValue(field, undefined);
    }
    if (!(takesDates && cell instanceof Date)) {
        refuseFaultyCell(cell);
    }

    return checksItself ? read(cell, sheet) : checkValue(field, read(cell, sheet));
};
