import {LANGUAGES} from '../terms.js';

/** A refusal that a user can act on. It is worded when it is sent, in the reader's language. `details.body` adds fields to the answer. */
export class Problem extends Error {
    constructor(code, {status, field, ...wordings}, details = {}) {
        super(wordings.en(details));
        this.name = 'Problem';
        this.code = code;
        this.status = status;
        this.field = details.field ?? field;
        this.details = details;
        this.describe = (language) => wordings[language](details);
    }

    toBody(language) {
        return {code: this.code, message: this.describe(language), ...(this.field ? {field: this.field} : {}), ...this.details.body};
    }
}

/** Turns `{code: {status, field?, en, de}}` into `{code: (details) => Problem}`. */
export const defineProblems = (catalogue) =>
    Object.fromEntries(Object.entries(catalogue).map(([code, entry]) => [code, (details) => new Problem(code, entry, details)]));

/** The first language of ours in a locale or an Accept-Language header. */
export const pickLanguage = (wanted) =>
    String(wanted ?? '')
        .toLowerCase()
        .split(',')
        .map((tag) => tag.trim().slice(0, 2))
        .find((code) => LANGUAGES.includes(code)) ?? 'en';
