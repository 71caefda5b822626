// A table's header checked, and the rows below it by column.
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {OBJECTIVE_COLUMNS, SHEET_COLUMNS} from '../../rules/sheetColumns.js';
import {isDash, isEmpty} from './cells.js';
import {areHeadings, areInOrder} from './columns.js';

const REQUIRED = ['title', 'faction', 'points'];

const checkHeader = ({index, columns}, report) => {
    const has = (column) => columns.includes(column);
    const needed = OBJECTIVE_COLUMNS.some(has) && !has('place') ? [...REQUIRED, 'lat', 'lng'] : REQUIRED;
    const missing = needed.filter((column) => !has(column));
    const isRepeated = (column) => columns.indexOf(column) !== columns.lastIndexOf(column) || (column === 'place' && has(column) && (has('lat') || has('lng')));
    const repeated = SHEET_COLUMNS.filter(isRepeated);

    missing.forEach((column) => report(index + 1, column, sheetProblems.missingColumn()));
    repeated.forEach((column) => report(index + 1, column, sheetProblems.repeatedColumn()));

    return missing.length + repeated.length === 0;
};

/** `{row, cells: {column: cell}}` for each row that holds something, less empty cells. None if the header will not do. */
export const dataRows = (table, {report, isFull}) => {
    const {name, rows, header, brokenRow} = table;

    if (brokenRow) {
        report(brokenRow, null, sheetProblems.brokenQuotes());
    }
    if (!checkHeader(header, report) || brokenRow) {
        return [];
    }

    const positions = SHEET_COLUMNS.map((column) => [column, header.columns.indexOf(column)]).filter(([, position]) => position >= 0);
    const found = [];

    for (let index = header.index + 1; index < rows.length && !isFull(); index++) {
        const line = rows[index];
        const cells = {};

        for (const [column, position] of positions) {
            if (!isEmpty(line[position]) && !(column === 'place' && isDash(line[position]))) {
                cells[column] = line[position];
            }
        }
        if (name === null && !line.slice(header.columns.length).every(isEmpty)) {
            report(index + 1, null, sheetProblems.extraCells());
        } else if (areHeadings(cells, table)) {
            if (!areInOrder(cells, table)) {
                report(index + 1, null, sheetProblems.otherHeader({row: header.index + 1}));
            }
        } else if (Object.keys(cells).length > 0) {
            found.push({row: index + 1, cells});
        }
    }
    if (found.length === 0) {
        report(header.index + 1, null, sheetProblems.noMissions());
    }

    return found;
};
