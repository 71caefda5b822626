// The rows of one table to missions. Each fault is reported with its row and column, and reading goes on.
import {Problem} from '../../rules/problems/problem.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {NewMission, Objective} from '../../rules/schemas/missions.js';
import {LIMITS} from '../../rules/terms.js';
import {validate} from '../../rules/validation.js';
import {decimalMarkOf, isEmpty, readDegrees, readFaction, readLine, readMetres, readText, readWholeNumber, readYesOrNo, refuseFaultyCell} from './cells.js';
import {areHeadings, areInOrder, COLUMNS, MISSION_COLUMNS, OBJECTIVE_COLUMNS} from './columns.js';

export const FIELDS = {
    number: {field: 'number', read: readWholeNumber, required: true},
    title: {field: 'title', read: readLine, required: true},
    faction: {field: 'factionId', read: readFaction, required: true},
    points: {field: 'points', read: readWholeNumber, required: true},
    briefing: {field: 'briefing', read: readText},
    objective: {field: 'label', read: readLine, required: true},
    lat: {field: 'lat', read: (cell) => readDegrees(cell, 'NS'), required: true},
    lng: {field: 'lng', read: (cell) => readDegrees(cell, 'EW'), required: true},
    radius: {field: 'radiusM', read: readMetres},
    check: {field: 'requiresCheck', read: readYesOrNo},
};

// Stands for a cell that has been reported, so that it is not also reported as missing.
const FAULTY = Symbol('faulty');

const checkValue = (column, value) => {
    const {field} = FIELDS[column];
    const schema = NewMission.entries[field] ?? Objective.entries[field];
    const {value: clean, errors} = validate(schema, value);

    if (errors) {
        throw sheetProblems.invalidCell({en: errors.body, de: validate(schema, value, 'de').errors.body});
    }

    return clean;
};

const checkHeader = ({index, columns}, report) => {
    const expected = OBJECTIVE_COLUMNS.some((column) => columns.includes(column)) ? COLUMNS : MISSION_COLUMNS;
    const missing = expected.filter((column) => FIELDS[column].required && !columns.includes(column));
    const repeated = COLUMNS.filter((column) => columns.indexOf(column) !== columns.lastIndexOf(column));

    missing.forEach((column) => report(index + 1, column, sheetProblems.missingColumn()));
    repeated.forEach((column) => report(index + 1, column, sheetProblems.repeatedColumn()));

    return missing.length + repeated.length === 0;
};

/** `{row, cells: {column: cell}}` for each row that holds something, less empty cells. */
const dataRows = ({name, rows, header}, {report, isFull}) => {
    const positions = COLUMNS.map((column) => [column, header.columns.indexOf(column)]).filter(([, position]) => position >= 0);
    const found = [];

    for (let index = header.index + 1; index < rows.length && !isFull(); index++) {
        const line = rows[index];
        const cells = {};

        for (const [column, position] of positions) {
            if (!isEmpty(line[position])) {
                cells[column] = line[position];
            }
        }
        if (name === null && !line.slice(header.columns.length).every(isEmpty)) {
            report(index + 1, null, sheetProblems.extraCells());
        } else if (areHeadings(cells)) {
            if (!areInOrder(cells)) {
                report(index + 1, null, sheetProblems.otherHeader({row: header.index + 1}));
            }
        } else if (Object.keys(cells).length > 0) {
            found.push({row: index + 1, cells});
        }
    }

    return found;
};

/** `[{row, mission}]`, where a mission has only the fields that the table has columns for. */
export const readRows = (table, factions, problems) => {
    const {report, isFull} = problems;
    const {header, brokenRow} = table;

    if (brokenRow) {
        report(brokenRow, null, sheetProblems.brokenQuotes());
    }
    if (!checkHeader(header, report) || brokenRow) {
        return [];
    }

    const rows = dataRows(table, problems);
    const sheet = {factions, decimalMark: decimalMarkOf(rows.flatMap(({cells}) => [cells.lat, cells.lng]))};
    const drafts = new Map();
    let draft = null;

    const readCell = (row, column, cell) => {
        try {
            refuseFaultyCell(cell);

            return checkValue(column, cell === undefined ? undefined : FIELDS[column].read(cell, sheet));
        } catch (error) {
            if (!(error instanceof Problem)) {
                throw error;
            }
            report(row, column, error);

            return FAULTY;
        }
    };

    const takeMissionCell = (row, column, cell) => {
        const value = readCell(row, column, cell);
        const first = (draft.given[column] ??= {row, value});

        if (first.value !== value && first.value !== FAULTY && value !== FAULTY) {
            report(row, column, sheetProblems.contradictsRow({number: draft.number, row: first.row}));
        }
    };

    const takeObjective = (row, cells) => {
        draft.objectives.push(Object.fromEntries(OBJECTIVE_COLUMNS.map((column) => [FIELDS[column].field, readCell(row, column, cells[column])])));
        if (draft.objectives.length === LIMITS.objectives + 1 && draft.number !== FAULTY) {
            report(row, 'objective', sheetProblems.tooManyObjectives({number: draft.number}));
        }
    };

    for (const {row, cells} of rows) {
        // One mission over the limit is enough to refuse the sheet.
        if (isFull() || drafts.size > LIMITS.missions) {
            break;
        }
        // Merged cells are saved as one value and then blanks, so a row with only an objective belongs to the mission above.
        if (draft === null || MISSION_COLUMNS.some((column) => column in cells)) {
            const number = readCell(row, 'number', cells.number);

            draft = drafts.get(number) ?? {row, number, given: {number: {row, value: number}}, objectives: []};
            if (number !== FAULTY) {
                drafts.set(number, draft);
            }
        }
        MISSION_COLUMNS.filter((column) => column !== 'number' && column in cells).forEach((column) => takeMissionCell(row, column, cells[column]));
        // A radius or a "no" that was filled down a whole column makes no objective.
        if (OBJECTIVE_COLUMNS.some((column) => FIELDS[column].required && column in cells)) {
            takeObjective(row, cells);
        }
    }

    if (rows.length === 0) {
        report(header.index + 1, null, sheetProblems.noMissions());
    }

    return [...drafts.values()]
        .map(({row, given, objectives}) => {
            const fields = MISSION_COLUMNS.filter((column) => header.columns.includes(column)).map((column) => [
                FIELDS[column].field,
                column in given ? given[column].value : readCell(row, column, undefined),
            ]);

            return {row, mission: {...Object.fromEntries(fields), ...(header.columns.includes('objective') ? {objectives} : {})}};
        })
        .filter(({mission}) => ![mission, ...(mission.objectives ?? [])].flatMap(Object.values).includes(FAULTY));
};
