import * as v from 'valibot';
import {defineProblems} from './problems/problem.js';

const REQUIRED = {en: 'is required', de: 'wird benötigt'};
const NOT_NULL = {en: 'must not be null', de: 'darf nicht null sein'};

const EXPECTED = {
    string: {en: 'must be text', de: 'muss ein Text sein'},
    number: {en: 'must be a number', de: 'muss eine Zahl sein'},
    finite: {en: 'must be a number', de: 'muss eine Zahl sein'},
    integer: {en: 'must be a whole number', de: 'muss eine ganze Zahl sein'},
    boolean: {en: 'must be true or false', de: 'muss true oder false sein'},
    array: {en: 'must be a list', de: 'muss eine Liste sein'},
    object: {en: 'must be an object', de: 'muss ein Objekt sein'},
    email: {en: 'must be an e-mail address', de: 'muss eine E-Mail-Adresse sein'},
    uuid: {en: 'must be a UUID', de: 'muss eine UUID sein'},
    non_empty: REQUIRED,
};

const BOUNDS = {
    min_value: (limit) => ({en: `must be at least ${limit}`, de: `muss mindestens ${limit} sein`}),
    max_value: (limit) => ({en: `must be at most ${limit}`, de: `darf höchstens ${limit} sein`}),
    min_length: (limit, isList) => ({
        en: `must have at least ${limit} ${isList ? 'entries' : 'characters'}`,
        de: `braucht mindestens ${limit} ${isList ? 'Einträge' : 'Zeichen'}`,
    }),
    max_length: (limit, isList) => ({
        en: `must have at most ${limit} ${isList ? 'entries' : 'characters'}`,
        de: `darf höchstens ${limit} ${isList ? 'Einträge' : 'Zeichen'} haben`,
    }),
};

const ownWordings = new Map();

/** The message of a rule that has its own words, written to follow the field's name: `v.check(test, says({en, de}))`. */
export const says = (wording) => {
    ownWordings.set(wording.en, wording);

    return wording.en;
};

// In a form null is an empty field. From a program it may stand in an optional one, which "is required" would misdescribe.
const wordingOf = (issue, ofNull = REQUIRED) => {
    if (ownWordings.has(issue.message)) {
        return ownWordings.get(issue.message);
    }
    if (issue.input === undefined || issue.input === null || issue.input === '') {
        return issue.input === null ? ofNull : REQUIRED;
    }
    if (issue.type === 'picklist') {
        return {en: `must be one of ${issue.expected}`, de: `muss eines von ${issue.expected} sein`};
    }

    return EXPECTED[issue.type] ?? BOUNDS[issue.type]?.(issue.requirement, Array.isArray(issue.input)) ?? {en: 'is not valid', de: 'ist ungültig'};
};

const fieldOf = (issue) => v.getDotPath(issue) ?? 'body';

/** For forms: `{value}`, or `{errors}` with one wording per field path, such as `{'objectives.0.label': 'is required'}`. */
export const validate = (schema, input, language = 'en') => {
    const result = v.safeParse(schema, input, {abortPipeEarly: true});

    return result.success
        ? {value: result.output}
        : {errors: Object.fromEntries([...result.issues].reverse().map((issue) => [fieldOf(issue), wordingOf(issue)[language]]))};
};

export const {badInput} = defineProblems({
    badInput: {status: 400, en: ({field, en}) => `${field} ${en}.`, de: ({field, de}) => `${field} ${de}.`},
});

/** For the server: the clean value, or a thrown Problem that names the first bad field. */
export const parse = (schema, input) => {
    const result = v.safeParse(schema, input, {abortEarly: true});

    if (!result.success) {
        throw badInput({field: fieldOf(result.issues[0]), ...wordingOf(result.issues[0], NOT_NULL)});
    }

    return result.output;
};
