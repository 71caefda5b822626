// A table with one point or one WKT shape in each row, from a CSV file or a workbook.
import {wktToGeoJSON} from '@terraformer/wkt';
import {notAMapFile, skipReasons, unclosedQuote} from '../../rules/problems/layers.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {Problem} from '../../rules/problems/problem.js';
import {isEmpty, middleOfCells, readDegrees, readPlaceCell, readText, refuseFaultyCell} from '../missionSheet/cells.js';
import {arePlaces, ROWS_ABOVE_HEADER, sampleOf, simplify} from '../missionSheet/columns.js';
import {HEADINGS} from '../missionSheet/headings.js';
import {swapBeyondPole} from '../missionSheet/strays.js';
import {readXlsx, splitCsv} from '../missionSheet/tables.js';
import {describeItem, readValues} from './properties.js';

// The parser's time grows with the square of a shape's length. A spreadsheet's cell holds about 1,500 points.
const MOST_POINTS_IN_WKT = 5000;

const words = (text) => text.split(', ');

const ofMissionSheets = ({en, de, also}) => [en, de, ...also];

// Each column's headings, the best first.
const COLUMNS = Object.entries({
    shape: words('WKT, geometry, geom, the_geom, wkt_geom, shape, Geometrie'),
    lat: [...ofMissionSheets(HEADINGS.lat), 'y'],
    lng: [...ofMissionSheets(HEADINGS.lng), 'x'],
    place: HEADINGS.place.guesses,
    name: [...words('name, title, label, callsign, Titel'), ...HEADINGS.objective.guesses, ...HEADINGS.title.guesses],
    description: words('description, desc, notes, note, remarks, comment, Beschreibung, Notiz, Bemerkung, Kommentar'),
    color: words('color, colour, marker-color, fill, stroke, Farbe'),
    folder: words('folder, category, group, Ordner, Kategorie, Gruppe'),
    kind: words('kind, zone, Art'),
    layer: words('layer, Ebene'),
    visibility: words('visibility, visible, Sichtbarkeit, sichtbar'),
    hidden: words('hidden, secret, versteckt, geheim'),
    factionName: words('factionName, faction, Fraktion'),
}).map(([column, headings]) => [column, headings.map(simplify)]);

/** By column, its position in the row. */
const columnsOf = (cells) => {
    const headings = cells.map(simplify);
    const found = COLUMNS.map(([column, wanted]) => [column, wanted.map((heading) => headings.indexOf(heading)).find((at) => at >= 0)]);

    return Object.fromEntries(found.filter(([, at]) => at !== undefined));
};

// A title such as "Map" is a heading too, so the header is the row that names the most columns.
const findHeader = (rows) =>
    rows
        .slice(0, ROWS_ABOVE_HEADER)
        .map((cells, index) => ({index, columns: columnsOf(cells)}))
        .filter(({columns}) => 'shape' in columns || 'place' in columns || ('lat' in columns && 'lng' in columns))
        .map((header) => ({...header, width: Object.keys(header.columns).length}))
        .sort((one, other) => other.width - one.width)[0];

/** "Place" or "Location" may hold names, and then a later heading holds the coordinates. */
const withSuitingPlace = (rows, {index, columns}) => {
    const headings = rows[index].map(simplify);
    const candidates = HEADINGS.place.guesses.map((heading) => headings.indexOf(simplify(heading))).filter((at) => at >= 0);
    const place = candidates.find((at) => arePlaces(sampleOf(rows, index, at)));

    return place === undefined ? columns : {...columns, place};
};

const readWkt = (cell, spendPoints) => {
    const text = String(cell)
        .trim()
        .toUpperCase()
        .replace(/^SRID=4326;/, '');
    const points = text.split(',', MOST_POINTS_IN_WKT + 1).length;

    spendPoints(points);
    if (points > MOST_POINTS_IN_WKT) {
        throw skipReasons.wktTooLong({limit: MOST_POINTS_IN_WKT});
    }
    try {
        return wktToGeoJSON(text);
    } catch {
        throw skipReasons.notWkt();
    }
};

const geometryOf = (cells, {spendPoints, near, swap}) => {
    const pointAt = (at) => ({type: 'Point', coordinates: [at.lng, at.lat]});
    const swapped = swapBeyondPole(cells);
    const {shape, lat, lng, place} = swapped ?? cells;

    if (!isEmpty(shape)) {
        return readWkt(shape, spendPoints);
    }
    if (swapped && !swap) {
        throw sheetProblems.swappedBeyondPole();
    }
    if (!isEmpty(lat) && !isEmpty(lng)) {
        [lat, lng].forEach(refuseFaultyCell);

        return pointAt({lat: readDegrees(lat, 'NS'), lng: readDegrees(lng, 'EW')});
    }

    return isEmpty(place) ? null : pointAt(readPlaceCell(place, {near}));
};

const readRow = (cells, file) => {
    const valueAt = readValues(Object.fromEntries(Object.entries(cells).map(([column, cell]) => [column, readText(cell ?? '')])));

    try {
        const geometry = geometryOf(cells, file);

        return {geometry, ...describeItem(valueAt, geometry, {isPlainText: true})};
    } catch (error) {
        if (!(error instanceof Problem) || error.status === 413) {
            throw error;
        }

        return {name: valueAt('name'), reason: error};
    }
};

const readSheet = ({name, rows, header, brokenRow}, folder, onItem, file) => {
    const columns = withSuitingPlace(rows, header);
    const headings = rows[header.index];
    const inTable = {...file, near: file.near ?? middleOfCells(sampleOf(rows, header.index, columns.place))};

    if (brokenRow) {
        throw unclosedQuote({row: brokenRow});
    }
    rows.forEach((row, index) => {
        const repeatsHeader = Object.values(columns).every((at) => row[at] === headings[at]);

        if (index > header.index && !repeatsHeader && !row.every(isEmpty)) {
            const cells = Object.fromEntries(Object.entries(columns).map(([column, at]) => [column, row[at]]));
            // In a CSV file, a comma outside quotation marks moves all cells after it.
            const isShifted = name === null && !row.slice(headings.length).every(isEmpty);
            const item = isShifted ? {name: cells.name, reason: sheetProblems.extraCells()} : readRow({folder, ...cells}, inTable);

            onItem({...item, row: index + 1});
        }
    });
};

const readSheets = (sheets, onItem, file) => {
    const tables = sheets.map((sheet) => ({...sheet, header: findHeader(sheet.rows)})).filter(({header}) => header);

    if (tables.length === 0) {
        throw notAMapFile();
    }
    tables.forEach((table) => readSheet(table, tables.length > 1 ? table.name : '', onItem, file));
};

export const readCsvTable = (text, onItem, file) => {
    const sheet = splitCsv(text, (topRows) => findHeader(topRows)?.width ?? 0);

    readSheets(sheet ? [sheet] : [], onItem, file);
};

export const readWorkbookTables = async (bytes, onItem, file) => readSheets(await readXlsx(bytes), onItem, file);
