import {readdirSync} from 'node:fs';
import {Problem} from '../../rules/problems/problem.js';
import {MISSION_STATUSES} from '../../rules/terms.js';

const FOLDER = new URL('../../rules/problems/', import.meta.url);
const NOT_CATALOGUES = ['problem.js'];
const TWO_TIMES = ['2027-05-01T14:30', '2027-05-02T14:30'];

// Any other detail is a list of one number, which serves as a list, a number and a word.
const detailsFor = (status) =>
    new Proxy({status, to: status, encoding: 'utf-8', wallTimes: TWO_TIMES, exactly: TWO_TIMES}, {get: (known, name) => (name in known ? known[name] : [7])});

const makersIn = (exported) => Object.values(exported).flatMap((value) => (typeof value === 'function' ? [value] : makersIn(value)));

test.each(readdirSync(FOLDER).filter((file) => !NOT_CATALOGUES.includes(file)))('every refusal in %s is worded in English and in German', async (file) => {
    const makers = makersIn(await import(new URL(file, FOLDER).href));

    expect(makers.length).toBeGreaterThan(0);
    for (const problem of makers.flatMap((make) => MISSION_STATUSES.map((status) => make(detailsFor(status))))) {
        const [english, german] = ['en', 'de'].map((language) => problem.toBody(language).message);

        expect(problem).toBeInstanceOf(Problem);
        expect(german).not.toBe(english);
        expect(`${english} ${german}`).not.toMatch(/undefined|NaN|\[object|inVerification/);
    }
});
