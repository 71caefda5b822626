import {describeEdit} from '../../rules/log.js';
import {factionNames, sheetTime, statusName, toCsv} from './exports.js';

const WORDS = {
    en: {
        headings: (timeZone) => [`time (${timeZone})`, 'what', 'faction', 'number', 'mission', 'details', 'reason or note', 'by'],
        kinds: {edited: 'Edited', calledOff: 'Called off', reinstated: 'Call-off undone'},
        fields: {
            ...{number: 'Number', title: 'Title', factionId: 'Faction', points: 'Points', briefing: 'Briefing', objectives: 'Objectives'},
            ...{offerAt: 'Offer', dueAt: 'Due', verifyWhen: 'Verification', staffNote: 'Staff note', contest: 'Contest'},
        },
        verifyWhen: {manual: 'by hand', accepted: 'when accepted', due: 'when due'},
        results: {pass: 'Check passed', fail: 'Check failed'},
        notices: {message: 'Notice', ceaseFire: 'Cease-fire', resume: 'Cease-fire ended'},
        audiences: {everyone: 'to everyone', faction: 'to the faction', staff: 'to staff'},
        helpSteps: {called: 'Help call', taken: 'Help call taken', closed: 'Help call closed', withdrawn: 'Help call withdrawn'},
        helpKinds: {injury: 'injury', lost: 'lost', marshal: 'marshal needed'},
        away: (metres) => `${metres} m away`,
        checkedAt: (time) => `checked ${time}`,
        late: "after the event's end",
        byTimetable: (name) => `${name}, by the timetable`,
    },
    de: {
        headings: (timeZone) => [`Zeit (${timeZone})`, 'Was', 'Fraktion', 'Nummer', 'Mission', 'Details', 'Grund oder Notiz', 'Von'],
        kinds: {edited: 'Geändert', calledOff: 'Abgesagt', reinstated: 'Absage aufgehoben'},
        fields: {
            ...{number: 'Nummer', title: 'Titel', factionId: 'Fraktion', points: 'Punkte', briefing: 'Briefing', objectives: 'Ziele'},
            ...{offerAt: 'Angebot', dueAt: 'Frist', verifyWhen: 'Prüfung', staffNote: 'Orga-Notiz', contest: 'Wettstreit'},
        },
        verifyWhen: {manual: 'von Hand', accepted: 'bei Annahme', due: 'bei Fristende'},
        results: {pass: 'Prüfung bestanden', fail: 'Prüfung nicht bestanden'},
        notices: {message: 'Durchsage', ceaseFire: 'Feuerpause', resume: 'Feuerpause beendet'},
        audiences: {everyone: 'an alle', faction: 'an die Fraktion', staff: 'an die Orga'},
        helpSteps: {called: 'Hilferuf', taken: 'Hilferuf übernommen', closed: 'Hilferuf erledigt', withdrawn: 'Hilferuf zurückgezogen'},
        helpKinds: {injury: 'Verletzung', lost: 'verlaufen', marshal: 'Orga gebraucht'},
        away: (metres) => `${metres} m entfernt`,
        checkedAt: (time) => `geprüft ${time}`,
        late: 'nach dem Ende des Events',
        byTimetable: (name) => `${name}, nach Zeitplan`,
    },
};

const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** The log as a spreadsheet, with its times in the event's zone. */
export const logCsv = ({entries, factions, timeZone}, language) => {
    const words = WORDS[language];
    const names = factionNames(factions);
    const time = (at) => sheetTime(at, timeZone);
    const nameOf = (field) => words.fields[field];
    const writers = {factionId: (id) => names.get(id) ?? '?', offerAt: time, dueAt: time, verifyWhen: (when) => words.verifyWhen[when]};
    const textOf = (field, value) => writers[field]?.(value) ?? value;

    // Each gives the cells "what", "details" and "reason or note".
    const describers = {
        status: ({status, reason}) => [statusName(status, language), '', reason],
        edited: (entry) => [words.kinds.edited, joined(...(entry.values ? describeEdit(entry, {nameOf, textOf}) : entry.fields.map(nameOf))), entry.reason],
        calledOff: ({reason}) => [words.kinds.calledOff, '', reason],
        reinstated: () => [words.kinds.reinstated, '', ''],
        check: ({result, objective, distanceM, capturedAt, late, note, remark}) => [
            words.results[result],
            joined(objective, distanceM !== null && words.away(Math.round(distanceM)), words.checkedAt(time(capturedAt)), late && words.late),
            joined(note, remark),
        ],
        notice: ({noticeKind, visibility, text}) => [words.notices[noticeKind], words.audiences[visibility], text],
        helpCall: ({step, callsign, helpKind}) => [words.helpSteps[step], joined(callsign, words.helpKinds[helpKind]), ''],
    };

    const rows = entries.map((entry) => {
        const {at, kind, factionId, number, title, byName, byTimetable} = entry;
        const [what, details, note] = describers[kind](entry);

        return [{time: time(at)}, what, names.get(factionId), number, title, details, note, byTimetable ? words.byTimetable(byName) : byName];
    });

    return toCsv([words.headings(timeZone), ...rows], language);
};
