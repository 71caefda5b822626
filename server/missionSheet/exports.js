import Papa from 'papaparse';
import {statusSince, suggestNumber} from '../../rules/missionList.js';
import {MISSION_COLUMNS, OBJECTIVE_COLUMNS, TIMETABLE_COLUMNS} from '../../rules/sheetColumns.js';
import {DEFAULT_RADIUS_M, MISSION_STATUSES} from '../../rules/terms.js';
import {UNSCHEDULED} from '../../rules/timetable.js';
import {wallTimeOf} from '../../rules/timeZones.js';
import {isScored} from '../../rules/workflow.js';
import {protectText} from './cells.js';
import {HEADINGS} from './headings.js';
import {writeTime} from './times.js';

// Without it Excel reads UTF-8 as the system's own encoding.
const BYTE_ORDER_MARK = '\ufeff';

// A double click opens a CSV file with the separators of the computer's language.
const DIALECTS = {
    en: {
        delimiter: ',',
        decimalMark: '.',
        yes: 'yes',
        no: 'no',
        verifyWhen: {accepted: 'when accepted', due: 'when due'},
        results: ['number', 'title', 'faction', 'status', 'points', 'scored', 'checks passed', 'checks', 'status since', 'declined for', 'called off for'],
        statuses: ['Planned', 'Offered', 'Accepted', 'Declined', 'In verification', 'Verified', 'Released'],
        calledOff: 'Called off',
        example: {faction: 'Red', title: 'Hold the bridge', briefing: 'Take both ends and hold them until 14:00.', labels: ['North end', 'South end']},
    },
    de: {
        delimiter: ';',
        decimalMark: ',',
        yes: 'ja',
        no: 'nein',
        verifyWhen: {accepted: 'bei Annahme', due: 'bei Fristende'},
        results: ['Nummer', 'Titel', 'Fraktion', 'Status', 'Punkte', 'Gewertet', 'Bestanden', 'Prüfpunkte', 'Status seit', 'Abgelehnt wegen', 'Abgesagt wegen'],
        statuses: ['Geplant', 'Angeboten', 'Angenommen', 'Abgelehnt', 'In Prüfung', 'Bestätigt', 'Freigegeben'],
        calledOff: 'Abgesagt',
        example: {faction: 'Rot', title: 'Brücke halten', briefing: 'Nehmt beide Enden ein und haltet sie bis 14:00.', labels: ['Nordende', 'Südende']},
    },
};

export const toCsv = (rows, language) => {
    const {delimiter, decimalMark, yes, no} = DIALECTS[language];
    const writers = {
        string: protectText,
        number: (value) => String(value).replace('.', decimalMark),
        boolean: (value) => (value ? yes : no),
        // A time is not protected, so that the spreadsheet can sort and add to it.
        object: (value) => value?.time,
    };
    const cells = rows.map((row) => row.map((value) => writers[typeof value]?.(value) ?? value));

    // Quoting either separator keeps a formula inside its cell when the file is opened with the other one.
    return `${BYTE_ORDER_MARK}${Papa.unparse(cells, {delimiter, quotes: (cell) => /[;\t]|,(?!\d+$)/.test(cell)})}\r\n`;
};

export const factionNames = (factions) => new Map(factions.map(({id, name}) => [id, name]));

const inOrder = (missions) => [...missions].sort((one, other) => one.number - other.number);

const usesTimetable = (mission) => TIMETABLE_COLUMNS.some((column) => mission[column] !== UNSCHEDULED[column]);

const timetableCells = ({offerAt, dueAt, verifyWhen, contest, staffNote}, timeZone, language) => [
    ...[offerAt, dueAt].map((instant) => instant && {time: writeTime(instant, timeZone)}),
    DIALECTS[language].verifyWhen[verifyWhen],
    contest,
    staffNote,
];

/** The timetable's columns come last, and only if a mission uses them. */
export const missionsCsv = ({missions, factions, timeZone, withTimetable = missions.some(usesTimetable)}, language) => {
    const names = factionNames(factions);
    const columns = [...MISSION_COLUMNS, ...OBJECTIVE_COLUMNS, ...(withTimetable ? TIMETABLE_COLUMNS : [])];

    const rowsOf = (mission) => {
        const {number, title, factionId, points, briefing, objectives} = mission;
        const described = [title, names.get(factionId), points, briefing];
        const timetable = withTimetable ? timetableCells(mission, timeZone, language) : [];

        return (objectives.length > 0 ? objectives : [{}]).map(({label, lat, lng, radiusM, requiresCheck}, index) => {
            const inFirstRow = (cells) => cells.map((cell) => (index === 0 ? cell : ''));

            return [number, ...inFirstRow(described), label, lat, lng, radiusM, requiresCheck, ...inFirstRow(timetable)];
        });
    };

    return toCsv([columns.map((column) => HEADINGS[column][language]), ...inOrder(missions).flatMap(rowsOf)], language);
};

/** One mission with two objectives, for the event's first faction, so that the file imports as it is. */
export const templateCsv = ({missions, factions}, language) => {
    const {faction: name, title, briefing, labels} = DIALECTS[language].example;
    const faction = factions[0] ?? {id: null, name, numberBlock: 1000};
    const objectives = labels.map((label, index) => ({
        label,
        lat: [50.9405, 50.9391][index],
        lng: 10.3125,
        radiusM: DEFAULT_RADIUS_M,
        requiresCheck: index === 0,
    }));

    const mission = {number: suggestNumber(faction, missions), title, factionId: faction.id, points: 100, briefing, objectives};

    return missionsCsv({factions: [faction], missions: [mission], withTimetable: true}, language);
};

export const statusName = (status, language) => DIALECTS[language].statuses[MISSION_STATUSES.indexOf(status)];

/** A time to the second as the zone's clocks showed it. The column's heading names the zone. */
export const sheetTime = (instant, timeZone) => wallTimeOf(instant, timeZone).replace('T', ' ');

const TIME_COLUMN = DIALECTS.en.results.indexOf('status since');

export const resultsCsv = ({missions, factions, timeZone}, language) => {
    const names = factionNames(factions);
    const {results, calledOff} = DIALECTS[language];
    const rows = inOrder(missions).map((mission) => [
        mission.number,
        mission.title,
        names.get(mission.factionId),
        mission.calledOff ? calledOff : statusName(mission.status, language),
        mission.points,
        isScored(mission) ? mission.points : 0,
        mission.progress.passed,
        mission.progress.total,
        {time: sheetTime(mission.calledOff?.at ?? statusSince(mission), timeZone)},
        mission.declineReason,
        mission.calledOff?.reason,
    ]);

    return toCsv([results.with(TIME_COLUMN, `${results[TIME_COLUMN]} (${timeZone})`), ...rows], language);
};
