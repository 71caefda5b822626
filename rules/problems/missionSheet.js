import {LIMITS} from '../terms.js';
import {PLACE_FAULTS} from '../places/faults.js';
import {defineProblems} from './problem.js';

const quoted = (names) => names.map((name) => `"${name}"`).join(', ');

const refusals = (catalogue) => defineProblems(Object.fromEntries(Object.entries(catalogue).map(([code, wordings]) => [code, {status: 400, ...wordings}])));

/** What stops a file from being read at all. */
export const fileProblems = refusals({
    sheetEncoding: {
        en: () => 'The file is not text in the expected encoding. Save it as "CSV UTF-8" or .xlsx, or say which encoding it has.',
        de: () => 'Die Datei ist kein Text in der erwarteten Kodierung. Speichere sie als "CSV UTF-8" oder .xlsx, oder gib ihre Kodierung an.',
    },
    oldWorkbook: {
        en: () => 'This is an old .xls workbook, or one with a password. Save it as .xlsx without a password.',
        de: () => 'Das ist eine alte .xls-Arbeitsmappe oder eine mit Passwort. Speichere sie als .xlsx ohne Passwort.',
    },
    notAWorkbook: {
        en: () => 'This is not a readable .xlsx workbook. Open it in Excel, LibreOffice or Numbers, and save or export it as .xlsx.',
        de: () => 'Das ist keine lesbare .xlsx-Arbeitsmappe. Öffne sie in Excel, LibreOffice oder Numbers und speichere oder exportiere sie als .xlsx.',
    },
    sheetTooLarge: {
        en: () => 'A sheet reaches too far down or to the right. Copy the missions into a new workbook.',
        de: () => 'Ein Blatt reicht zu weit nach unten oder rechts. Kopiere die Missionen in eine neue Arbeitsmappe.',
    },
    noHeader: {
        en: () => 'No header row was found. One row must name the columns, such as title, faction and points, as in the template.',
        de: () => 'Keine Kopfzeile gefunden. Eine Zeile muss die Spalten nennen, etwa Titel, Fraktion und Punkte, wie in der Vorlage.',
    },
});

const aboutCell = ({en, de}) => ({en: ({value}) => `"${value}" ${en}.`, de: ({value}) => `"${value}" ${de}.`});

/** What is wrong at one place in a sheet. A preview lists them all. */
export const sheetProblems = refusals({
    ...Object.fromEntries(Object.entries(PLACE_FAULTS).map(([code, wordings]) => [code, aboutCell(wordings)])),
    severalSheets: {
        en: ({names}) => `Several sheets hold missions: ${quoted(names)}. Choose one.`,
        de: ({names}) => `Mehrere Blätter enthalten Missionen: ${quoted(names)}. Wähle eines.`,
    },
    noSuchSheet: {
        en: ({name, names}) => `No sheet "${name}" holds missions. Choose from ${quoted(names)}.`,
        de: ({name, names}) => `Kein Blatt "${name}" enthält Missionen. Wähle aus ${quoted(names)}.`,
    },
    missingColumn: {
        en: () => 'No heading names this column. Say which one it is, or add it.',
        de: () => 'Keine Überschrift nennt diese Spalte. Ordne sie zu oder ergänze sie.',
    },
    repeatedColumn: {en: () => 'The header names this column twice. Remove one.', de: () => 'Die Kopfzeile nennt diese Spalte zweimal. Entferne eine.'},
    otherHeader: {
        en: ({row}) => `This header has its columns in another order than the one in row ${row}. Use one order, or a sheet for each table.`,
        de: ({row}) => `Diese Kopfzeile ordnet die Spalten anders als die in Zeile ${row}. Nimm dieselbe Reihenfolge oder für jede Tabelle ein Blatt.`,
    },
    noMissions: {en: () => 'There is no mission below the header.', de: () => 'Unter der Kopfzeile steht keine Mission.'},
    brokenQuotes: {
        en: () => 'A quotation mark is not closed, or stands alone inside a quoted cell. Write it twice ("") there.',
        de: () => 'Ein Anführungszeichen ist nicht geschlossen oder steht einzeln in einer Zelle. Schreibe es dort doppelt ("").',
    },
    extraCells: {
        en: () => 'The row has more cells than the header. Put quotation marks around a text or number that holds the separator.',
        de: () => 'Die Zeile hat mehr Zellen als die Kopfzeile. Setze Text oder Zahlen, die das Trennzeichen enthalten, in Anführungszeichen.',
    },
    formulaError: {
        en: ({value}) => `The formula gives the error ${value}. Correct it, or type the value.`,
        de: ({value}) => `Die Formel ergibt den Fehler ${value}. Korrigiere sie oder gib den Wert ein.`,
    },
    formulaNotComputed: {
        en: () => 'The formula has no stored result. Open the file in Excel or LibreOffice and save it again.',
        de: () => 'Die Formel hat kein gespeichertes Ergebnis. Öffne die Datei in Excel oder LibreOffice und speichere sie neu.',
    },
    dateInCell: {
        en: () => 'The spreadsheet has turned this cell into a date. Format it as text or a number and type it again.',
        de: () => 'Die Tabelle hat aus dieser Zelle ein Datum gemacht. Formatiere sie als Text oder Zahl und gib sie neu ein.',
    },
    notWholeNumber: {en: ({value}) => `"${value}" is not a whole number.`, de: ({value}) => `"${value}" ist keine ganze Zahl.`},
    ambiguousNumber: {
        en: ({value, digits}) => `"${value}" can be read in two ways. If you mean ${digits}, write it without the separator.`,
        de: ({value, digits}) => `"${value}" lässt sich auf zwei Arten lesen. Wenn du ${digits} meinst, schreibe es ohne Trennzeichen.`,
    },
    notDegrees: {
        en: ({value, isLatitude}) =>
            `"${value}" is not ${isLatitude ? `one latitude, such as 42.53591 or 42°32'09"N` : `one longitude, such as 1.49126 or 1°29'29"E`}.`,
        de: ({value, isLatitude}) =>
            `"${value}" ist keine einzelne ${isLatitude ? `Breite wie 42,53591 oder 42°32'09"N` : `Länge wie 1,49126 oder 1°29'29"O`}.`,
    },
    lostDecimalMark: {
        en: ({value}) => `"${value}" has lost its decimal mark: the spreadsheet took it for a thousands separator. Type it again with the other mark.`,
        de: ({value}) =>
            `"${value}" hat sein Dezimalzeichen verloren: Die Tabelle hielt es für einen Tausenderpunkt. Gib den Wert mit dem anderen Zeichen neu ein.`,
    },
    notYesOrNo: {en: ({value}) => `"${value}" is neither yes nor no.`, de: ({value}) => `"${value}" ist weder ja noch nein.`},
    unknownFaction: {
        en: ({value, names}) => `This event has no faction "${value}". ${names.length > 0 ? `It has ${quoted(names)}.` : 'Add its factions first.'}`,
        de: ({value, names}) => `Dieses Event hat keine Fraktion "${value}". ${names.length > 0 ? `Es gibt ${quoted(names)}.` : 'Lege zuerst Fraktionen an.'}`,
    },
    ambiguousFaction: {
        en: ({value}) => `Several factions are called "${value}". Rename one.`,
        de: ({value}) => `Mehrere Fraktionen heißen "${value}". Benenne eine um.`,
    },
    notTwoFactions: {
        en: ({value, names}) => `"${value}" needs two factions, and this event has ${quoted(names)}. Name them, or write "All".`,
        de: ({value, names}) => `"${value}" setzt zwei Fraktionen voraus, und dieses Event hat ${quoted(names)}. Nenne sie oder schreibe "Alle".`,
    },
    farPlace: {
        en: ({label, km}) => `"${label}" lies ${km} km from the rest. Check its coordinates.`,
        de: ({label, km}) => `"${label}" liegt ${km} km vom Rest entfernt. Prüfe die Koordinaten.`,
    },
    swappedPlace: {
        en: ({label, km}) => `"${label}" lies ${km} km from the rest. Its latitude and longitude seem to be swapped.`,
        de: ({label, km}) => `"${label}" liegt ${km} km vom Rest entfernt. Breite und Länge scheinen vertauscht zu sein.`,
    },
    swappedBeyondPole: {
        en: () => 'A latitude is at most 90. Latitude and longitude seem to be swapped.',
        de: () => 'Eine Breite ist höchstens 90. Breite und Länge scheinen vertauscht zu sein.',
    },
    previewOutdated: {
        status: 409,
        en: () => 'The missions have changed since the preview, so nothing was imported. Check the new preview.',
        de: () => 'Die Missionen haben sich seit der Vorschau geändert, deshalb wurde nichts importiert. Prüfe die neue Vorschau.',
    },
    invalidCell: {en: ({en}) => `The value ${en}.`, de: ({de}) => `Der Wert ${de}.`},
    contradictsRow: {
        en: ({number, row}) => `Mission ${number} has another value in row ${row}. Leave this cell empty to add an objective, or use a new number.`,
        de: ({number, row}) =>
            `Mission ${number} hat in Zeile ${row} einen anderen Wert. Lass die Zelle für ein weiteres Ziel leer oder nimm eine neue Nummer.`,
    },
    tooManyObjectives: {
        en: () => `The mission has more than ${LIMITS.objectives} objectives.`,
        de: () => `Die Mission hat mehr als ${LIMITS.objectives} Ziele.`,
    },
    tooManyMissions: {
        en: () => `With this row the event would have more than ${LIMITS.missions} missions.`,
        de: () => `Mit dieser Zeile hätte das Event mehr als ${LIMITS.missions} Missionen.`,
    },
    noLongerPlanned: {
        en: ({number}) => `Mission ${number} has been offered, and this differs from it. Change it in the app, or take its rows out of the sheet.`,
        de: ({number}) => `Mission ${number} wurde schon angeboten und weicht hier ab. Ändere sie in der App oder nimm ihre Zeilen aus der Tabelle.`,
    },
    sheetHasProblems: {
        en: ({row, column, message, count}) =>
            `Nothing was imported. ${row ? `Row ${row}${column ? `, column ${column}` : ''}: ` : ''}${message}${count > 1 ? ` There are ${count} problems in all.` : ''}`,
        de: ({row, column, message, count}) =>
            `Nichts wurde importiert. ${row ? `Zeile ${row}${column ? `, Spalte ${column}` : ''}: ` : ''}${message}${count > 1 ? ` Insgesamt gibt es ${count} Probleme.` : ''}`,
    },
    moreProblems: {en: () => 'There are more problems. Correct these first.', de: () => 'Es gibt weitere Probleme. Korrigiere zuerst diese.'},
});
