import {defineProblems} from './problem.js';

const plain = (wallTime) => wallTime.slice(0, 16).replace('T', ' ');

const WORDINGS = {
    notATime: {
        en: ({value}) => `"${value}" is not a time such as 14:30, Sat 14:30 or 2027-05-01 14:30.`,
        de: ({value}) => `"${value}" ist keine Zeit wie 14:30, Sa 14:30 oder 01.05.2027 14:30.`,
    },
    noTimeOfDay: {
        en: ({value}) => `"${value}" is a date without a time of day. Add one. For midnight, write it as text, such as Sat 24:00.`,
        de: ({value}) => `"${value}" ist ein Datum ohne Uhrzeit. Ergänze sie. Schreibe Mitternacht als Text, etwa Sa 24:00.`,
    },
    ambiguousDay: {
        en: ({value, wallTimes: [one, other]}) => `"${value}" could mean more than one day. Write it as ${plain(one)} or ${plain(other)}, or add the weekday.`,
        de: ({value, wallTimes: [one, other]}) =>
            `"${value}" kann mehr als einen Tag meinen. Schreibe ${plain(one)} oder ${plain(other)}, oder ergänze den Wochentag.`,
    },
    notAnEventDay: {
        en: ({value}) => `"${value}" names no day of this event. Correct the day, or write the whole date.`,
        de: ({value}) => `"${value}" nennt keinen Tag dieses Events. Korrigiere den Tag oder schreibe das ganze Datum.`,
    },
    wrongWeekday: {
        en: ({value}) => `In "${value}" the weekday does not fit the date.`,
        de: ({value}) => `In "${value}" passt der Wochentag nicht zum Datum.`,
    },
    morningOrAfternoon: {
        en: ({value}) => `"${value}" is hours before the event starts. For the afternoon, use the 24-hour clock or add "pm". Otherwise add the date.`,
        de: ({value}) => `"${value}" liegt Stunden vor dem Beginn des Events. Nimm für den Nachmittag die 24-Stunden-Zeit. Ergänze sonst das Datum.`,
    },
    skippedTime: {
        en: ({value, timeZone}) => `"${value}" does not exist in ${timeZone}: the clocks go forward then. Choose a time before or after.`,
        de: ({value, timeZone}) => `"${value}" gibt es in ${timeZone} nicht: Die Uhren werden dann vorgestellt. Wähle eine Zeit davor oder danach.`,
    },
    repeatedTime: {
        en: ({value, timeZone, exactly: [first, second]}) =>
            `"${value}" comes twice in ${timeZone}: the clocks go back then. Write ${first} for the first, or ${second} for the second.`,
        de: ({value, timeZone, exactly: [first, second]}) =>
            `"${value}" gibt es in ${timeZone} zweimal: Die Uhren werden dann zurückgestellt. Schreibe ${first} für das erste Mal oder ${second} für das zweite.`,
    },
    timeOutsideEvent: {
        en: ({value}) => `${value} lies outside the days of this event. Check the date.`,
        de: ({value}) => `${value} liegt außerhalb der Tage dieses Events. Prüfe das Datum.`,
    },
    notVerifyWhen: {
        en: ({value}) => `"${value}" is none of "by hand", "when accepted" and "when due".`,
        de: ({value}) => `"${value}" ist weder "von Hand" noch "bei Annahme" noch "bei Fristende".`,
    },
};

/** What is wrong with a cell of the timetable in a sheet. */
export const sheetTimeProblems = defineProblems(Object.fromEntries(Object.entries(WORDINGS).map(([code, wordings]) => [code, {status: 400, ...wordings}])));
