// Which row is the header, and which column each of its cells names.
import {readPlace} from '../../rules/places/readPlace.js';
import {isEmpty, isYesOrNo} from './cells.js';
import {HEADINGS} from './headings.js';
import {swapBeyondPole} from './strays.js';
import {looksLikeTime} from './times.js';

export const ROWS_ABOVE_HEADER = 100;

const LONGEST_HEADING = 60;
const COLUMNS_OF_A_HEADER = 3;
const LISTED_COLUMNS = 50;
const SAMPLE_ROWS = 200;

// Letter case, spaces, punctuation and a unit in brackets do not matter.
export const simplify = (heading) =>
    typeof heading === 'string' && heading.length <= LONGEST_HEADING
        ? heading
              .normalize('NFC')
              .toLowerCase()
              .replace(/^\s*#\s*$/, 'id')
              .replace(/\(.*\)|\[.*\]|[^\p{L}\d]/gu, '')
        : '';

const COLUMN_BY_HEADING = new Map(
    Object.entries(HEADINGS).flatMap(([column, {en, de, also = []}]) => [en, de, ...also].filter(Boolean).map((name) => [simplify(name), column])),
);

const GUESSES = Object.entries(HEADINGS).flatMap(([column, {guesses = []}]) => guesses.map((name) => ({column, heading: simplify(name)})));

const GUESSED_HEADINGS = new Set(GUESSES.map(({heading}) => heading));

const isWhole = (cell) => /^\s*\d+\s*$/.test(cell);

const areTimes = (cells) => cells.length > 0 && cells.every(looksLikeTime);

export const arePlaces = (cells) => cells.some((cell) => readPlace(cell).fault !== 'notAPlace' || swapBeyondPole({place: cell}));

// A guess must suit what stands below it: "Location" may hold coordinates or a name, and "Mission" a title or a number.
const SUITS = {
    number: (cells) => cells.length > 0 && cells.every(isWhole),
    title: (cells) => !cells.every(isWhole),
    place: arePlaces,
    offerAt: areTimes,
    dueAt: areTimes,
};

const columnOf = (cell) => COLUMN_BY_HEADING.get(simplify(cell));

const isKnown = (heading) => COLUMN_BY_HEADING.has(heading) || GUESSED_HEADINGS.has(heading);

const isHeader = (cells) => new Set(cells.map(simplify).filter(isKnown)).size >= COLUMNS_OF_A_HEADER;

const hasPlace = (columns) => ['lat', 'lng', 'place'].some((column) => columns.includes(column));

// Without a place a sheet has no objectives, so a guess must not make it lack one.
const isWanted = (column, columns) =>
    !columns.includes(column) && (column === 'place' ? !hasPlace(columns) : !HEADINGS[column].needsPlace || hasPlace(columns));

/** What stands in one column below the header, less empty cells and repeats of the heading. */
export const sampleOf = (rows, index, position) =>
    rows
        .slice(index + 1, index + 1 + SAMPLE_ROWS)
        .map((row) => row[position])
        .filter((cell) => !isEmpty(cell) && cell !== rows[index][position]);

const columnsAt = (rows, index) => {
    const headings = rows[index].map(simplify);
    const columns = headings.map((heading) => COLUMN_BY_HEADING.get(heading));
    const contests = columns.includes('contest') ? sampleOf(rows, index, columns.indexOf('contest')) : [];

    // Ticks are no labels. Read as such, they would make rivals of all the ticked missions. Numbers may well be labels.
    if (contests.some((cell) => /\p{L}|[✓✔]/u.test(cell)) && contests.every(isYesOrNo)) {
        columns[columns.indexOf('contest')] = undefined;
    }
    for (const {column, heading} of GUESSES) {
        const position = headings.findIndex((other, at) => other === heading && !columns[at]);

        if (position >= 0 && isWanted(column, columns) && (SUITS[column]?.(sampleOf(rows, index, position)) ?? true)) {
            columns[position] = column;
        }
    }

    return columns;
};

/** The index of the first row with known headings, below any title, or -1. */
export const findHeaderRow = (rows) => rows.slice(0, ROWS_ABOVE_HEADER).findIndex(isHeader);

/** How many words a row has if it could be a header in the organiser's own words, else 0. A row with a number in it is a mission. */
export const headerWidthOf = (cells) => {
    const filled = cells.filter((cell) => !isEmpty(cell));
    const areWords = filled.every((cell) => typeof cell === 'string' && cell.length <= LONGEST_HEADING && /[\p{L}#]/u.test(cell));

    return areWords && filled.length >= COLUMNS_OF_A_HEADER ? filled.length : 0;
};

/** The index of the widest row of words at the top, or -1. */
export const guessHeaderRow = (rows) => {
    const widths = rows.slice(0, ROWS_ABOVE_HEADER).map(headerWidthOf);
    const widest = Math.max(0, ...widths);

    return widest > 0 ? widths.indexOf(widest) : -1;
};

/** `{index, columns}`, with each cell's column or undefined. `chosen` is the user's own list of them, by position. */
export const headerAt = (rows, index, chosen) => ({
    index,
    columns: chosen ? rows[index].map((_, position) => chosen[position] || undefined) : columnsAt(rows, index),
});

/** Whether a further row's `{column: cell}` are headings too. A mission may well be called "Kontrolle", but it has a number or coordinates. */
export const areHeadings = (cells, {rows, header}) => {
    const values = Object.values(cells);

    return values.length >= COLUMNS_OF_A_HEADER && values.every((cell) => rows[header.index].includes(cell) || isKnown(simplify(cell)));
};

export const areInOrder = (headings, {rows, header}) =>
    Object.entries(headings).every(
        ([column, heading]) => columnOf(heading) === column || simplify(heading) === simplify(rows[header.index][header.columns.indexOf(column)]),
    );

const lettersOf = (position) => (position < 0 ? '' : lettersOf(Math.floor(position / 26) - 1) + (10 + (position % 26)).toString(36).toUpperCase());

// A time without a date stands on the spreadsheet's first day.
const exampleOf = (cell) =>
    cell instanceof Date
        ? new Date(Math.round(cell / 1000) * 1000)
              .toISOString()
              .replace(/^(1899|190\d).{7}|:\d\d\.000Z$/g, '')
              .replace('T', ' ')
        : String(cell);

/** The columns that hold something, as `{position, heading, example, column}`. One without a heading goes by its letter. */
export const describeColumns = ({rows, header: {index, columns}}) => {
    const positions = new Set(columns.flatMap((column, position) => (column ? [position] : [])).slice(0, LISTED_COLUMNS));
    const most = positions.size + LISTED_COLUMNS;

    for (const row of rows.slice(index)) {
        row.forEach((cell, position) => positions.size < most && !isEmpty(cell) && positions.add(position));
    }

    return [...positions]
        .sort((one, other) => one - other)
        .map((position) => ({
            position,
            heading: isEmpty(rows[index][position]) ? lettersOf(position) : String(rows[index][position]).slice(0, LONGEST_HEADING),
            example: exampleOf(sampleOf(rows, index, position)[0] ?? '').slice(0, LONGEST_HEADING),
            column: columns[position] ?? null,
        }));
};
