import {strFromU8, strToU8, zipSync} from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import {fileProblems} from '../../rules/problems/missionSheet.js';
import {isOldWorkbook} from '../files/signatures.js';
import {decodeText} from '../files/text.js';
import {isZip, unzipBounded} from '../files/unzip.js';
import {UNCOMPUTED_FORMULA} from './cells.js';
import {findHeaderRow, guessHeaderRow, headerAt, headerWidthOf, ROWS_ABOVE_HEADER} from './columns.js';

const SEPARATORS = [',', ';', '\t', '|'];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const MAX_CELLS = 10000000;
// A spreadsheet has 1,048,576 rows, and may save them all.
const MAX_LINES = 1100000;

const readText = (bytes, encoding) => {
    try {
        return decodeText(bytes, encoding);
    } catch {
        throw fileProblems.sheetEncoding();
    }
};

// A title or decimal commas mislead a count of separators. The right one is the one that reveals the header.
const separatorOf = (headerWidthBy) => {
    const widths = SEPARATORS.map(headerWidthBy);
    const widest = Math.max(...widths);

    return widest > 0 && SEPARATORS[widths.indexOf(widest)];
};

/** `{name, rows, brokenRow}`, or null if no separator reveals a header. `headerWidthIn(topRows)` tells how much of one there is. */
export const splitCsv = (csv, headerWidthIn) => {
    const whole = csv.replace(/\r\n?/g, '\n');
    // Excel shows no row for a "sep=" line, so it is not counted here either.
    const text = whole.replace(SEPARATOR_LINE, '');
    const parse = (delimiter, preview) => Papa.parse(text, {delimiter, newline: '\n', preview});
    const separator = SEPARATOR_LINE.exec(whole)?.[1] ?? separatorOf((candidate) => headerWidthIn(parse(candidate, ROWS_ABOVE_HEADER).data));

    if (!separator) {
        return null;
    }

    const {data, errors} = parse(separator, MAX_LINES);

    if (data.length >= MAX_LINES) {
        throw fileProblems.sheetTooLarge();
    }

    return {name: null, rows: data, brokenRow: errors.length > 0 ? errors[0].row + 1 : null};
};

const missionHeaderWidth = (rows) => (findHeaderRow(rows) >= 0 ? Infinity : Math.max(0, ...rows.map(headerWidthOf)));

const readCsv = (bytes, encoding) => [splitCsv(readText(bytes, encoding), missionHeaderWidth)].filter(Boolean);

const columnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

// Formatting alone makes Excel and LibreOffice write cells and rows, down to the last one.
const dropEmptyCells = (xml) => xml.replace(/<c\s[^<>]*\/>/g, '').replace(/<row\s[^<>]*(\/>|><\/row>)/g, '');

const extentOf = (xml) => {
    let [rows, columns] = [0, 1];

    for (const [, letters, row] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)["']/gi)) {
        rows = Math.max(rows, Number(row));
        columns = Math.max(columns, columnNumber(letters));
    }

    return rows * columns;
};

// The reader gives an empty cell for a formula that failed or was never computed. As text, both can be reported.
const revealFormulaFaults = (xml) =>
    xml
        .replace(/(<c\s[^<>]*\bt=)"e"/g, '$1"str"')
        .replace(/<c\s([^<>]*)><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(<v\s*\/>|<v><\/v>)?<\/c>/g, (cell, attributes, emptyValue) =>
            emptyValue && attributes.includes('t="str"') ? cell : `<c ${attributes.replace(/\bt="\w+"/, '')} t="str"><v>${UNCOMPUTED_FORMULA}</v></c>`,
        );

export const readXlsx = async (bytes) => {
    // The reader unpacks without a limit, so it gets only what has passed ours.
    const unpacked = await unzipBounded(bytes, {wanted: (path) => /\.(xml|rels)$/.test(path)});
    const parts = [...unpacked].map(([path, part]) => ({path, xml: revealFormulaFaults(dropEmptyCells(strFromU8(part)))}));
    const sheetCount = parts.reduce((count, {xml}) => count + (xml.match(/[<:]sheet\s/g)?.length ?? 0), 0);

    // It also fills each sheet's whole rectangle, so one stray value in a far corner would exhaust the memory.
    if (parts.some(({xml}) => xml.includes('sheetData') && extentOf(xml) * sheetCount > MAX_CELLS)) {
        throw fileProblems.sheetTooLarge();
    }

    try {
        const workbook = zipSync(Object.fromEntries(parts.map(({path, xml}) => [path, strToU8(xml)])), {level: 0});

        // A sheet that is only a chart has no data.
        return (await readWorkbook(workbook)).map(({sheet, data = []}) => ({name: sheet, rows: data}));
    } catch {
        throw fileProblems.notAWorkbook();
    }
};

/**
 * The tables of a CSV file or a workbook that have a missions header, each as `{name, rows, header, brokenRow?}`.
 * If none has, those with any header, so that the user can say which of its `columns` is which.
 */
export const readTables = async (bytes, {encoding, columns}) => {
    if (isOldWorkbook(bytes)) {
        throw fileProblems.oldWorkbook();
    }

    const all = isZip(bytes) ? await readXlsx(bytes) : readCsv(bytes, encoding);
    const findRow = all.some(({rows}) => findHeaderRow(rows) >= 0) ? findHeaderRow : guessHeaderRow;
    const tables = all.filter(({rows}) => findRow(rows) >= 0).map((table) => ({...table, header: headerAt(table.rows, findRow(table.rows), columns)}));

    if (tables.length === 0) {
        throw fileProblems.noHeader();
    }

    return tables;
};
