import * as v from 'valibot';
import {LIMITS} from '../terms.js';
import {isTimeZone} from '../timeZones.js';
import {says} from '../validation.js';

const NO_NUL = says({en: 'must not contain a NUL character', de: 'darf kein NUL-Zeichen enthalten'});
const NOT_A_TIME = says({en: 'must be a date and time such as 2027-05-01T09:00:00Z', de: 'muss ein Zeitpunkt wie 2027-05-01T09:00:00Z sein'});
const ISO_TIME = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/;

// ISO 8601 also writes an offset as +0200 or +02, which Date need not read.
const withFullOffset = (value) => value.replace(/([+-]\d\d)(\d\d)?$/, (_offset, hours, minutes = '00') => `${hours}:${minutes}`);

// Date.parse rolls 30 February over into March, so the day is compared after a round trip.
const isRealTime = (value) => !Number.isNaN(Date.parse(value)) && new Date(value.slice(0, 10)).toISOString().startsWith(value.slice(0, 10));

// PostgreSQL cannot store a NUL in text.
export const text = (maxLength) => v.pipe(v.string(), v.trim(), v.maxLength(maxLength), v.excludes('\0', NO_NUL));

export const requiredText = (maxLength) => v.pipe(text(maxLength), v.nonEmpty());

export const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const wholeBetween = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const id = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const name = requiredText(LIMITS.nameLength);
export const callsign = requiredText(LIMITS.callsignLength);
export const email = v.pipe(
    text(254),
    v.toLowerCase(),
    v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, says({en: 'must be an e-mail address', de: 'muss eine E-Mail-Adresse sein'})),
);
export const color = v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^#[0-9a-fA-F]{6}$/, says({en: 'must be a colour such as #d32f2f', de: 'muss eine Farbe wie #d32f2f sein'})),
);
export const idParams = v.object({id});
export const lat = between(-90, 90);
export const lng = between(-180, 180);
export const accuracyM = between(0, 1000000);

/** A code as a person types it: in any case, with spaces or dashes, and with the letters that look like 0 and 1. */
export const typedCode = v.pipe(
    requiredText(100),
    v.transform((code) => code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1')),
);

export const time = v.pipe(
    v.string(),
    v.regex(ISO_TIME, NOT_A_TIME),
    v.transform(withFullOffset),
    v.check(isRealTime, NOT_A_TIME),
    v.transform((value) => new Date(value).toISOString()),
    // Times are compared as text, and an offset can carry the year past four digits.
    v.check((value) => ISO_TIME.test(value), NOT_A_TIME),
);

export const timeZone = v.pipe(
    requiredText(64),
    v.check(isTimeZone, says({en: 'must be a time zone such as Europe/Berlin', de: 'muss eine Zeitzone wie Europe/Berlin sein'})),
);

/** A time as milliseconds, for fixes: they come by the thousand, and one that is off by a day does no harm. */
export const instant = v.pipe(
    v.string(),
    v.regex(ISO_TIME, NOT_A_TIME),
    v.transform((value) => Date.parse(value.endsWith('Z') ? value : withFullOffset(value))),
    v.number(NOT_A_TIME),
);
