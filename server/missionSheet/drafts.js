// Rows to missions. Each fault is reported with its row and column, and reading goes on.
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {Problem} from '../../rules/problems/problem.js';
import {MISSION_COLUMNS, TIMETABLE_COLUMNS} from '../../rules/sheetColumns.js';
import {LIMITS} from '../../rules/terms.js';
import {decimalMarkOf, middleOfCells} from './cells.js';
import {FIELDS, readField} from './fields.js';

// Stands for a cell that has been reported, so that it is not also reported as missing.
const FAULTY = Symbol('faulty');

// A radius or a "no" that was filled down a whole column makes no objective.
const hasObjective = (cells) => ['objective', 'lat', 'lng', 'place'].some((column) => column in cells);

const isSame = (one, other) => String(one) === String(other);

const createCellReader = (rows, event, report) => {
    const decimalMark = decimalMarkOf(rows.flatMap(({cells}) => [cells.lat, cells.lng]));
    const sheet = {...event, decimalMark, near: event.near ?? middleOfCells(rows.map(({cells}) => cells.place))};

    return (row, column, cell) => {
        try {
            return readField(column, cell, sheet);
        } catch (error) {
            if (!(error instanceof Problem)) {
                throw error;
            }
            report(row, column, error);

            return FAULTY;
        }
    };
};

/** With the fields that the table has columns for, and its `row`. */
const readObjective = (read, has, {row, cells}) => {
    const fieldsOf = (columns) => Object.fromEntries(columns.filter(has).map((column) => [FIELDS[column].field, read(row, column, cells[column])]));
    const objective = {row, ...fieldsOf(['objective', 'lat', 'lng', 'radius', 'check'])};
    const place = has('place') && read(row, 'place', cells.place);

    return {...objective, ...(place === FAULTY ? {lat: FAULTY} : place)};
};

const keyOf = (values) => `${String(values.faction)} ${String(values.title).toLowerCase()}`;

/** Without numbers, a row adds to an earlier mission only if it repeats that mission and brings another place. Otherwise it is a later game of the same name. */
const addsTo = (draft, values, objective) =>
    Boolean(draft && objective) &&
    Object.entries(values).every(([column, value]) => isSame(value, draft.values[column])) &&
    draft.objectives.length > 0 &&
    draft.objectives.every(({lat, lng}) => lat !== objective.lat || lng !== objective.lng);

/** `[{row, mission, factionIds}]`. A mission has only the fields that the table has columns for, and no faction yet. */
export const readDrafts = (rows, columns, event, {report, isFull}) => {
    const isNumbered = rows.some(({cells}) => 'number' in cells);
    const has = (column) => columns.includes(column) && (column !== 'number' || isNumbered);
    const missionColumns = MISSION_COLUMNS.filter(has);
    const timetableColumns = TIMETABLE_COLUMNS.filter(has);
    const read = createCellReader(rows, event, report);
    const drafts = [];
    const draftsByKey = new Map();
    let draft = null;

    const draftFor = (row, values, objective) => {
        const key = isNumbered ? values.number : keyOf(values);
        const earlier = draftsByKey.get(key);

        if (isNumbered ? earlier : addsTo(earlier, values, objective)) {
            return earlier;
        }

        const started = {row, values: {}, rowOf: {}, objectives: []};

        if (key !== FAULTY) {
            drafts.push(started);
            draftsByKey.set(key, started);
        }

        return started;
    };

    const takeValue = (row, column, value) => {
        draft.values[column] ??= value;
        draft.rowOf[column] ??= row;
        if (![draft.values[column], value].includes(FAULTY) && !isSame(draft.values[column], value)) {
            report(row, column, sheetProblems.contradictsRow({number: draft.values.number, row: draft.rowOf[column]}));
        }
    };

    for (const {row, cells} of rows) {
        // One mission over the limit is enough to refuse the sheet.
        if (isFull() || drafts.length > LIMITS.missions) {
            break;
        }

        // Merged cells are saved as one value and then blanks, so a row with only an objective belongs to the mission above.
        const namesMission = draft === null || missionColumns.some((column) => column in cells);
        const naming = namesMission ? missionColumns.filter((column) => column in cells || column === 'number') : [];
        const given = [...naming, ...timetableColumns.filter((column) => column in cells)];
        const values = Object.fromEntries(given.map((column) => [column, read(row, column, cells[column])]));
        const objective = hasObjective(cells) && readObjective(read, has, {row, cells});

        draft = namesMission ? draftFor(row, values, objective) : draft;
        given.forEach((column) => takeValue(row, column, values[column]));
        if (objective && draft.objectives.push(objective) === LIMITS.objectives + 1) {
            report(row, 'objective', sheetProblems.tooManyObjectives());
        }
    }

    const complete = ({row, values, objectives}) => {
        const fields = [...missionColumns, ...timetableColumns].map((column) => [FIELDS[column].field, values[column] ?? read(row, column, undefined)]);
        const {factionId: factionIds, ...mission} = Object.fromEntries(fields);

        return {row, factionIds, mission: has('lat') || has('place') ? {...mission, objectives} : mission};
    };
    const isFaulty = ({factionIds, mission}) => [{factionIds}, mission, ...(mission.objectives ?? [])].flatMap(Object.values).includes(FAULTY);

    return drafts.map(complete).filter((each) => !isFaulty(each));
};
