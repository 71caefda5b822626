import {differenceInHours} from 'date-fns/differenceInHours';
import {isSameDay} from 'date-fns/isSameDay';

const HOUR_AND_MINUTE = {hour: 'numeric', minute: '2-digit'};
const DAY = {day: 'numeric', month: 'short'};
const WEEKDAY = {weekday: 'short'};
const YEAR = {year: 'numeric'};

const formatters = new Map();

// Building an Intl formatter is slow on Hermes, so each is built once.
const formatter = (Kind, locale, options) => {
    const key = `${locale}${JSON.stringify(options)}`;

    if (!formatters.has(key)) {
        formatters.set(key, new Kind(locale, options));
    }

    return formatters.get(key);
};

/** Times in the device's zone and locale, and numbers, distances and sizes in the language of `t`. */
export const createFormat = ({t, locale, clock}) => {
    const date = (when, ...parts) => formatter(Intl.DateTimeFormat, locale, Object.assign({}, ...parts)).format(new Date(when));
    const number = (value, maximumFractionDigits = 0) => formatter(Intl.NumberFormat, locale, {maximumFractionDigits}).format(value);

    return {
        number,
        day: (when) => date(when, WEEKDAY, DAY),
        dateTime: (when) => date(when, WEEKDAY, DAY, YEAR, HOUR_AND_MINUTE),

        /** "14:05" today; with the day on other days, and with the weekday in an event longer than a day. */
        time: (when, event) => {
            if (!isSameDay(when, clock.serverNow())) {
                return date(when, WEEKDAY, DAY, HOUR_AND_MINUTE);
            }

            return date(when, HOUR_AND_MINUTE, event && differenceInHours(event.endsAt, event.startsAt) >= 24 && WEEKDAY);
        },

        period: (from, to) => `${date(from, WEEKDAY, DAY, YEAR, HOUR_AND_MINUTE)} – ${date(to, HOUR_AND_MINUTE, !isSameDay(from, to) && {...WEEKDAY, ...DAY})}`,

        /** "40 s", "12 min", "3 h" or "2 days". */
        duration: (ms) => {
            const seconds = Math.max(0, Math.floor(ms / 1000));
            const [unit, length] = [
                ['days', 86400],
                ['hours', 3600],
                ['minutes', 60],
            ].find(([, size]) => seconds >= size) ?? ['seconds', 1];

            return t(`duration.${unit}`, {count: Math.floor(seconds / length)});
        },

        distance: (metres) => (metres < 999.5 ? `${number(metres)} m` : `${number(metres / 1000, metres < 100000 ? 1 : 0)} km`),
        bytes: (bytes) => (bytes < 1024 ** 2 ? `${number(Math.ceil(bytes / 1024))} kB` : `${number(bytes / 1024 ** 2, 1)} MB`),
    };
};
