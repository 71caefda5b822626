// A time as organisers type it, in the event's zone. What could mean two moments is refused with its cause, never guessed.
import {sheetTimeProblems as problems} from '../../rules/problems/sheetTimes.js';
import {time as IsoTime} from '../../rules/schemas/fields.js';
import {dayOf, instantsOf, wallTimeOf} from '../../rules/timeZones.js';
import {validate} from '../../rules/validation.js';
import {isDash, quote} from './cells.js';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const LONGEST_TEXT = 60;

// Over a year, so that a longer event would add no other reading.
const MOST_DAYS = 400;

// An offer this long before the start is more likely an afternoon's time without its "pm".
const EARLY_MS = 4 * HOUR_MS;

// A spreadsheet keeps a time without a date on its first day, which is in 1899 or 1904.
const LAST_YEAR_OF_BARE_TIMES = 1904;

// From Sunday and from January. A word may be cut short.
const WEEKDAYS = [
    'sunday sonntag',
    'monday montag',
    'tuesday dienstag',
    'wednesday mittwoch',
    'thursday donnerstag',
    'friday freitag',
    'saturday samstag sonnabend',
];
const MONTHS =
    'january januar jänner,february februar,march märz maerz mrz,april,may mai,june juni,july juli,august,september,october oktober,november,december dezember'.split(
        ',',
    );

const TIME_AT_END = new RegExp(
    String.raw`(?:^|[\s,]|(?<=\d)t)(?<hour>\d{1,2})(?:(?<mark>[:.h])?(?<minute>\d\d)(?::(?<second>\d\d))?)?` +
        String.raw`\s?(?:(?<half>[ap])\.?\s?m\.?|(?<unit>uhr|h|hrs?\.?|o'clock))?$`,
);

const pad = (number) => String(number).padStart(2, '0');
const isoOf = (ms) => new Date(ms).toISOString();
const indexOfName = (names, word) => names.findIndex((each) => each.split(' ').some((name) => name.startsWith(word)));

/** `{day, ms, hasHalf}`: the text before the time of day, and that time as milliseconds after midnight. Null if there is none. */
const splitTime = (text) => {
    const match = text.length <= LONGEST_TEXT && TIME_AT_END.exec(text);
    const {hour, mark, minute, second = 0, half, unit} = match?.groups ?? {};
    const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
    const ms = hours * HOUR_MS + Number(minute ?? 0) * MINUTE_MS + Number(second) * 1000;

    if (!(minute || half || unit) || minute > 59 || second > 59 || ms > DAY_MS || (half && hour > 12)) {
        return null;
    }

    const day = text.slice(0, match.index).replace(/[\s,]*(\s(at|um|-))?[\s,]*$/, '');
    // In "2 May 2027" the last number is the year, and in "Sat 02.05" it may be the date.
    const isYear = !mark && !half && !unit && /\d/.test(day) && /^20[2-5]/.test(`${hour}${minute}`) && !/\d{4}/.test(day);

    return isYear ? null : {day, ms, hasHalf: Boolean(half)};
};

const plainText = (cell) =>
    String(cell)
        .normalize()
        .replace(/\p{Cf}/gu, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^'/, '')
        .toLowerCase();

/** A date cell that has lost its format shows the days since the spreadsheet's first. Null for any other text. */
const dateOfSerial = (text) => (/^[4-7]\d{4}[.,]\d+$/.test(text) ? new Date(Date.UTC(1899, 11, 30) + Number(text.replace(',', '.')) * DAY_MS) : null);

const splitDateCell = (cell) => {
    // The spreadsheet's fraction of a day is a hair off the second.
    const ms = Math.round(cell.getTime() / 1000) * 1000;
    const day = isoOf(ms).slice(0, 10);
    const isBareTime = cell.getUTCFullYear() <= LAST_YEAR_OF_BARE_TIMES;

    if (!isBareTime && ms === Date.parse(day)) {
        throw problems.noTimeOfDay({value: day});
    }

    return {
        day: isBareTime ? '' : day,
        ms: ms - Date.parse(day),
        value: isoOf(ms)
            .slice(isBareTime ? 11 : 0, 16)
            .replace('T', ' '),
    };
};

const daysOf = ({startsAt, endsAt, timeZone}) => {
    const [first, last] = [startsAt, isoOf(Date.parse(endsAt) - 1)].map((instant) => Date.parse(dayOf(instant, timeZone)));

    return Array.from({length: Math.min((last - first) / DAY_MS + 1, MOST_DAYS)}, (_, index) => isoOf(first + index * DAY_MS).slice(0, 10));
};

/** Each `[year, month, day]` that a date can stand for. The year may be missing. */
const readingsOf = (text) => {
    const word = /\p{L}{3,}/u.exec(text)?.[0];
    const numbers = text.match(/\d+/g) ?? [];
    const [first, second, third] = numbers;

    if (word) {
        return numbers.length <= 2 ? [[second, indexOfName(MONTHS, word) + 1, first]] : [];
    }
    if (/^\d{4}[./-]\d\d?[./-]\d\d?$/.test(text)) {
        return [numbers];
    }
    if (/^\d\d?\. ?\d\d?(\. ?(\d\d|\d{4})?)?$/.test(text)) {
        return [[third, second, first]];
    }

    const eitherWay = [
        [third, second, first],
        [third, first, second],
    ];

    return /^\d\d?[/-]\d\d?([/-](\d\d|\d{4}))?$/.test(text) ? eitherWay : [];
};

const isRealDay = (day) => /^\d{4}-/.test(day) && !Number.isNaN(Date.parse(day)) && isoOf(Date.parse(day)).startsWith(day);

const daysOfDate = (text, eventDays) => {
    const eventYears = [...new Set(eventDays.map((day) => day.slice(0, 4)))];
    const yearsOf = (year) => (year ? [year.length === 2 ? `20${year}` : year] : eventYears);
    const days = readingsOf(text).flatMap(([year, month, day]) => yearsOf(year).map((each) => `${each}-${pad(month)}-${pad(day)}`));

    return [...new Set(days)].filter(isRealDay);
};

/** The days that the text before a time can mean. With several, those of the event go first. */
const findDays = (text, eventDays, details) => {
    const [, dayNumber] = /^(?:day|tag) ?(\d+)[.:]?$/.exec(text) ?? [];
    const [, word, afterWord] = /^(\p{L}{2,})[.,\s]*(.*)$/u.exec(text) ?? [];
    const weekday = word ? indexOfName(WEEKDAYS, word) : -1;
    const date = weekday >= 0 ? afterWord : text;

    if (dayNumber) {
        return eventDays.filter((_day, index) => index + 1 === Number(dayNumber));
    }

    const days = date ? daysOfDate(date, eventDays) : eventDays;
    const onWeekday = days.filter((day) => weekday < 0 || new Date(day).getUTCDay() === weekday);
    const inEvent = onWeekday.filter((day) => eventDays.includes(day));

    if (days.length === 0) {
        throw problems.notATime(details);
    }
    if (date && onWeekday.length === 0) {
        throw problems.wrongWeekday(details);
    }

    return inEvent.length > 0 ? inEvent : onWeekday;
};

const wallTimeOn = (day, ms) => isoOf(Date.parse(day) + ms).slice(0, 19);

/** Every moment that the parts of a cell can mean, as wall times. */
const findWallTimes = ({day, ms, hasHalf}, event, details) => {
    const [start, end] = [event.startsAt, event.endsAt].map((instant) => wallTimeOf(instant, event.timeZone));
    const isDuringEvent = (wallTime) => wallTime >= start && wallTime <= end;
    const days = findDays(day, daysOf(event), details);
    const wallTimes = days.map((each) => wallTimeOn(each, ms));

    if (day) {
        return wallTimes;
    }

    const isFarTooEarly = days.length === 1 && wallTimeOn(days[0], ms + EARLY_MS) < start;

    if (isFarTooEarly && !hasHalf && isDuringEvent(wallTimeOn(days[0], ms + 12 * HOUR_MS))) {
        throw problems.morningOrAfternoon(details);
    }

    // A night game has two days, but each time of day only once.
    const isNightGame = Date.parse(event.endsAt) - Date.parse(event.startsAt) < DAY_MS;

    return isNightGame && wallTimes.some(isDuringEvent) ? wallTimes.filter(isDuringEvent) : wallTimes;
};

export const looksLikeTime = (cell) => cell instanceof Date || isDash(cell) || splitTime(plainText(cell)) !== null;

/** The instant of a cell, or null for a dash. The `event` has `startsAt`, `endsAt` and `timeZone`. */
export const readTime = (cell, event) => {
    const {value: exact, errors} = validate(IsoTime, plainText(cell).toUpperCase().replace(' ', 'T'));

    if (isDash(cell) || !errors) {
        return errors ? null : exact;
    }

    const date = cell instanceof Date ? cell : dateOfSerial(plainText(cell));
    const parts = date ? splitDateCell(date) : splitTime(plainText(cell));
    const details = {...quote(parts?.value ?? cell), timeZone: event.timeZone};

    if (!parts) {
        throw problems.notATime(details);
    }

    const wallTimes = findWallTimes(parts, event, details);

    if (wallTimes.length !== 1) {
        throw wallTimes.length === 0 ? problems.notAnEventDay(details) : problems.ambiguousDay({...details, wallTimes});
    }

    const instants = instantsOf(wallTimes[0], event.timeZone);

    if (instants.length !== 1) {
        const exactly = instants.map((instant) => writeTime(instant, event.timeZone));

        throw instants.length === 0 ? problems.skippedTime(details) : problems.repeatedTime({...details, exactly});
    }

    return instants[0];
};

/** A time to the minute, as `readTime` reads it back. It has its offset where a clock change repeats it, and at midnight, which a spreadsheet would cut to a date. */
export const writeTime = (instant, timeZone) => {
    const wallTime = wallTimeOf(instant, timeZone);
    const toTheMinute = wallTime.slice(0, 16);
    const offsetMs = Math.round((Date.parse(`${wallTime}Z`) - Date.parse(instant)) / MINUTE_MS) * MINUTE_MS;
    const offset = `${offsetMs < 0 ? '-' : '+'}${isoOf(Math.abs(offsetMs)).slice(11, 16)}`;
    const isPlain = instantsOf(wallTime, timeZone).length === 1 && !toTheMinute.endsWith('00:00');

    return isPlain ? toTheMinute.replace('T', ' ') : `${toTheMinute}${offset}`;
};

/** Whether an instant lies more than a day outside the event, as those of last year's sheet do. */
export const isFarFromEvent = (instant, {startsAt, endsAt}) =>
    Date.parse(instant) < Date.parse(startsAt) - DAY_MS || Date.parse(instant) > Date.parse(endsAt) + DAY_MS;
