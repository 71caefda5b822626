import {isEmpty} from './cells.js';

export const MISSION_COLUMNS = ['number', 'title', 'faction', 'points', 'briefing'];
export const OBJECTIVE_COLUMNS = ['objective', 'lat', 'lng', 'radius', 'check'];
export const COLUMNS = [...MISSION_COLUMNS, ...OBJECTIVE_COLUMNS];

/** The header that exports write, and further names that imports know. */
export const HEADINGS = {
    number: {en: 'number', de: 'Nummer', also: ['no', 'nr', 'mission number', 'mission no', 'Missionsnummer', 'Missionsnr']},
    title: {en: 'title', de: 'Titel', also: ['mission title', 'Missionstitel']},
    faction: {en: 'faction', de: 'Fraktion', also: ['Partei']},
    points: {en: 'points', de: 'Punkte', also: []},
    briefing: {en: 'briefing', de: 'Briefing', also: ['description', 'Befehl', 'Auftrag', 'Einweisung', 'Beschreibung']},
    objective: {en: 'objective', de: 'Ziel', also: ['objectives', 'label', 'Zielpunkt', 'Missionsziel']},
    lat: {en: 'lat', de: 'Breite', also: ['latitude', 'Breitengrad']},
    lng: {en: 'lng', de: 'Länge', also: ['lon', 'long', 'longitude', 'Laenge', 'Längengrad', 'Laengengrad']},
    radius: {en: 'radius', de: 'Radius', also: ['radiusM']},
    check: {en: 'check', de: 'Prüfung', also: ['requiresCheck', 'Pruefung', 'prüfen', 'Kontrolle']},
};

// Letter case, spaces, punctuation and a unit in brackets do not matter.
const simplify = (heading) =>
    heading
        .normalize('NFC')
        .toLowerCase()
        .replace(/\(.*\)|\[.*\]|[^\p{L}\d]/gu, '');

const COLUMN_BY_HEADING = new Map(Object.entries(HEADINGS).flatMap(([column, {en, de, also}]) => [en, de, ...also].map((name) => [simplify(name), column])));

const LONGEST_HEADING = 60;
export const ROWS_ABOVE_HEADER = 100;
const COLUMNS_OF_A_HEADER = 3;
const LISTED_COLUMNS = 50;

const columnOf = (cell) => (cell && typeof cell === 'string' && cell.length <= LONGEST_HEADING ? COLUMN_BY_HEADING.get(simplify(cell)) : undefined);

const isHeader = (cells) => new Set(cells.map(columnOf).filter(Boolean)).size >= COLUMNS_OF_A_HEADER;

/** The header row, below any title: its `index`, and each cell's column or undefined. Null if there is none. */
export const findHeader = (rows) => {
    const index = rows.slice(0, ROWS_ABOVE_HEADER).findIndex(isHeader);

    return index < 0 ? null : {index, columns: rows[index].map(columnOf)};
};

/** Whether a further row's `{column: cell}` are headings too. A mission may well be called "Kontrolle", but it has a number or coordinates. */
export const areHeadings = (cells) => Object.values(cells).every(columnOf) && isHeader(Object.values(cells));

export const areInOrder = (headings) => Object.entries(headings).every(([column, heading]) => columnOf(heading) === column);

const lettersOf = (position) => (position < 0 ? '' : lettersOf(Math.floor(position / 26) - 1) + (10 + (position % 26)).toString(36).toUpperCase());

/** The first columns that hold something and are not read, by their heading or else by their letter. */
export const ignoredColumnsOf = ({rows, header: {index, columns}}) => {
    const positions = new Set();

    for (const row of rows.slice(index)) {
        row.forEach((cell, position) => positions.size < LISTED_COLUMNS && !columns[position] && !isEmpty(cell) && positions.add(position));
    }

    return [...positions].map((position) => (isEmpty(rows[index][position]) ? lettersOf(position) : String(rows[index][position])));
};
