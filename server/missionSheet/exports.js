import Papa from 'papaparse';
import {statusSince, suggestNumber} from '../../rules/missionList.js';
import {MISSION_COLUMNS, OBJECTIVE_COLUMNS} from '../../rules/sheetColumns.js';
import {DEFAULT_RADIUS_M, MISSION_STATUSES} from '../../rules/terms.js';
import {isScored} from '../../rules/workflow.js';
import {protectText} from './cells.js';
import {HEADINGS} from './headings.js';

// Without it Excel reads UTF-8 as the system's own encoding.
const BYTE_ORDER_MARK = '\ufeff';

// A double click opens a CSV file with the separators of the computer's language.
const DIALECTS = {
    en: {
        delimiter: ',',
        decimalMark: '.',
        yes: 'yes',
        no: 'no',
        results: ['number', 'title', 'faction', 'status', 'points', 'scored', 'checks passed', 'checks', 'status since', 'declined for', 'called off for'],
        statuses: ['Planned', 'Offered', 'Accepted', 'Declined', 'In verification', 'Verified', 'Released'],
        example: {faction: 'Red', title: 'Hold the bridge', briefing: 'Take both ends and hold them until 14:00.', labels: ['North end', 'South end']},
    },
    de: {
        delimiter: ';',
        decimalMark: ',',
        yes: 'ja',
        no: 'nein',
        results: ['Nummer', 'Titel', 'Fraktion', 'Status', 'Punkte', 'Gewertet', 'Bestanden', 'Prüfpunkte', 'Status seit', 'Abgelehnt wegen', 'Abgesagt wegen'],
        statuses: ['Geplant', 'Angeboten', 'Angenommen', 'Abgelehnt', 'In Prüfung', 'Bestätigt', 'Freigegeben'],
        example: {faction: 'Rot', title: 'Brücke halten', briefing: 'Nehmt beide Enden ein und haltet sie bis 14:00.', labels: ['Nordende', 'Südende']},
    },
};

const toCsv = (rows, language) => {
    const {delimiter, decimalMark, yes, no} = DIALECTS[language];
    const writers = {string: protectText, number: (value) => String(value).replace('.', decimalMark), boolean: (value) => (value ? yes : no)};
    const cells = rows.map((row) => row.map((value) => writers[typeof value]?.(value) ?? value));

    // Quoting either separator keeps a formula inside its cell when the file is opened with the other one.
    return `${BYTE_ORDER_MARK}${Papa.unparse(cells, {delimiter, quotes: (cell) => /[;\t]|,(?!\d+$)/.test(cell)})}\r\n`;
};

const factionNames = (factions) => new Map(factions.map(({id, name}) => [id, name]));

const inOrder = (missions) => [...missions].sort((one, other) => one.number - other.number);

export const missionsCsv = ({missions, factions}, language) => {
    const names = factionNames(factions);
    const rows = inOrder(missions).flatMap(({number, title, factionId, points, briefing, objectives}) =>
        (objectives.length > 0 ? objectives : [{}]).map(({label, lat, lng, radiusM, requiresCheck}, index) => [
            number,
            ...(index === 0 ? [title, names.get(factionId), points, briefing] : ['', '', '', '']),
            ...[label, lat, lng, radiusM, requiresCheck],
        ]),
    );

    return toCsv([[...MISSION_COLUMNS, ...OBJECTIVE_COLUMNS].map((column) => HEADINGS[column][language]), ...rows], language);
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

    return missionsCsv(
        {factions: [faction], missions: [{number: suggestNumber(faction, missions), title, factionId: faction.id, points: 100, briefing, objectives}]},
        language,
    );
};

export const resultsCsv = ({missions, factions}, language) => {
    const names = factionNames(factions);
    const {results, statuses} = DIALECTS[language];
    const rows = inOrder(missions).map((mission) => [
        mission.number,
        mission.title,
        names.get(mission.factionId),
        statuses[MISSION_STATUSES.indexOf(mission.status)],
        mission.points,
        isScored(mission) ? mission.points : 0,
        mission.progress.passed,
        mission.progress.total,
        statusSince(mission).replace(/\.\d+Z$/, 'Z'),
        mission.declineReason,
        mission.calledOff?.reason,
    ]);

    return toCsv([results, ...rows], language);
};
