import {winnerOver} from '../../rules/contests.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {sheetTimeProblems} from '../../rules/problems/sheetTimes.js';
import {timetableProblems} from '../../rules/problems/timetable.js';
import {MISSION_COLUMNS, TIMETABLE_COLUMNS} from '../../rules/sheetColumns.js';
import {DEFAULT_RADIUS_M, LIMITS} from '../../rules/terms.js';
import {findScheduleProblem, UNSCHEDULED} from '../../rules/timetable.js';
import {protectText, readLine, readText} from './cells.js';
import {describeColumns} from './columns.js';
import {readDrafts} from './drafts.js';
import {FIELDS} from './fields.js';
import {numberMissions} from './numbering.js';
import {dataRows} from './rows.js';
import {checkStrays, orderCoordinates} from './strays.js';
import {isFarFromEvent, writeTime} from './times.js';

const LISTED_PROBLEMS = 200;
const TIME_COLUMNS = ['offerAt', 'dueAt'];

// About 10 cm. Spreadsheets round coordinates when they save them.
const SAME_DEGREES = 1e-6;

const sameValue = (one, other) => one === other || (typeof one === 'string' && [readText, readLine].some((read) => read(protectText(one)) === other));

const sameObjective = (stored, read) =>
    ['label', 'radiusM', 'requiresCheck'].every((field) => sameValue(stored[field], read[field])) &&
    ['lat', 'lng'].every((field) => Math.abs(stored[field] - read[field]) < SAME_DEGREES);

const sameObjectives = (stored, read) => stored.length === read.length && stored.every((objective, index) => sameObjective(objective, read[index]));

const changedColumn = (stored, read) => {
    const differs = (column) => !sameValue(stored[FIELDS[column].field], read[FIELDS[column].field]);

    return [...MISSION_COLUMNS, ...TIMETABLE_COLUMNS].find(differs) ?? (sameObjectives(stored.objectives, read.objectives) ? null : 'objective');
};

// An objective without a label goes by its mission's title.
const completeObjective = ({row: _row, ...read}, index, title, stored) => {
    const before = read.label === undefined ? stored[index] : stored.find(({label}) => sameValue(label, read.label));
    const numberedTitle = index === 0 ? title : `${title.slice(0, LIMITS.nameLength - 3)} ${index + 1}`;
    const {label = numberedTitle, radiusM = DEFAULT_RADIUS_M, requiresCheck = false} = before ?? {};

    return {label, radiusM, requiresCheck, ...read};
};

// An export writes whole minutes.
const isSameMinute = (stored, read) => Boolean(stored) && read === `${stored.slice(0, 16)}:00.000Z`;

const completeTimetable = (read, stored) => {
    const keepsStored = (column) => read[column] === undefined || (TIME_COLUMNS.includes(column) && isSameMinute(stored[column], read[column]));

    return Object.fromEntries(TIMETABLE_COLUMNS.map((column) => [column, (keepsStored(column) ? stored : read)[column]]));
};

/** A sheet without a column leaves that part of a mission as it is. Unchanged objectives keep their ids. */
const completeMission = (read, stored = {...UNSCHEDULED, briefing: '', objectives: []}) => {
    const objectives = read.objectives?.map((objective, index) => completeObjective(objective, index, read.title, stored.objectives));

    return {
        briefing: stored.briefing,
        ...read,
        ...completeTimetable(read, stored),
        objectives: !objectives || sameObjectives(stored.objectives, objectives) ? stored.objectives : objectives,
    };
};

const checkTimetable = (row, mission, event, {report, warn}) => {
    const winner = mission.contest && winnerOver({...mission, id: null}, event.heads);
    const problem = winner ? timetableProblems.contestDecided(winner) : findScheduleProblem(mission);

    if (problem) {
        report(row, problem.field, problem);
    }
    for (const column of TIME_COLUMNS.filter((each) => mission[each] && isFarFromEvent(mission[each], event))) {
        warn(row, column, sheetTimeProblems.timeOutsideEvent({value: writeTime(mission[column], event.timeZone)}));
    }
};

const chooseTable = (tables, wanted, report) => {
    const names = tables.map(({name}) => name);

    if (names[0] === null || (wanted === undefined && tables.length === 1)) {
        return tables[0];
    }
    if (!names.includes(wanted)) {
        report(null, null, wanted === undefined ? sheetProblems.severalSheets({names}) : sheetProblems.noSuchSheet({name: wanted, names}));
    }

    return tables.find(({name}) => name === wanted);
};

const collectProblems = () => {
    const found = [];
    const isFull = () => found.length > LISTED_PROBLEMS;

    return {
        isFull,
        report: (row, column, problem) => isFull() || found.push({row, column, problem}),
        list: () => [
            ...found.sort((one, other) => one.row - other.row).slice(0, LISTED_PROBLEMS),
            ...(isFull() ? [{row: null, column: null, problem: sheetProblems.moreProblems()}] : []),
        ],
    };
};

/**
 * What importing would do to an event's missions. Each of `entries` is `{effect: 'created' | 'updated' | 'unchanged', mission, stored?}`,
 * and each of `problems` and `warnings` is `{row, column, problem}`. The `event` has its times and zone, its `factions`, its missions' `heads` and perhaps a place `near` it.
 * `loadStored(missions)` gives the event's missions that have their numbers, by number.
 */
export const planImport = async (tables, {sheet, swap, event, loadStored}) => {
    const [problems, warnings] = [collectProblems(), collectProblems()];
    const {report} = problems;
    const table = chooseTable(tables, sheet, report);
    const rows = table && orderCoordinates(dataRows(table, problems), {swap}, report);
    const drafts = table ? readDrafts(rows, table.header.columns, event, problems) : [];

    checkStrays(drafts, {near: event.near, swap}, warnings.report);

    const found = numberMissions(drafts, event);
    const columns = table ? describeColumns(table) : [];
    const storedByNumber = await loadStored(found.map(({mission}) => mission));
    let total = event.heads.length;

    const entries = found.map(({row, mission: read}) => {
        const stored = storedByNumber.get(read.number);
        const mission = completeMission(read, stored);
        const column = stored && changedColumn(stored, mission);

        if (!stored || (column && stored.status === 'planned')) {
            checkTimetable(row, mission, event, {report, warn: warnings.report});
        }
        if (!stored) {
            if (++total === LIMITS.missions + 1) {
                report(row, 'number', sheetProblems.tooManyMissions());
            }

            return {effect: 'created', mission};
        }

        if (column && stored.status !== 'planned') {
            report(row, column, sheetProblems.noLongerPlanned({number: stored.number}));
        }

        return {effect: column ? 'updated' : 'unchanged', mission, stored};
    });

    return {
        entries,
        problems: problems.list(),
        warnings: warnings.list(),
        sheets: tables.map(({name}) => name).filter((name) => name !== null),
        columns,
        ignoredColumns: columns.filter(({column}) => !column).map(({heading}) => heading),
    };
};
