import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {EVENT_STATES, GAME_TYPES, LANGUAGES, LAYERS, MISSION_STATUSES, RANKS, ROLES, SPECIAL_ROLES} from '../../rules/terms.js';

const flatten = (words, prefix) =>
    Object.entries(words).flatMap(([key, value]) => (typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)));

const wordsOf = (language) => {
    const folder = join('public/locales', language);
    const files = readdirSync(folder).filter((file) => file.endsWith('.json'));

    return new Map(files.flatMap((file) => flatten(JSON.parse(readFileSync(join(folder, file), 'utf8')), file.replace('.json', ':'))));
};

const sourcesIn = (folder) =>
    readdirSync(folder, {recursive: true})
        .filter((file) => file.endsWith('.js'))
        .map((file) => ({file: join(folder, file), code: readFileSync(join(folder, file), 'utf8')}));

const english = wordsOf('en');
const has = (key) => english.has(key) || english.has(`${key}_other`) || [...english.keys()].some((known) => known.startsWith(`${key}.`));

// A singular may spell its count out.
const placeholdersOf = (text) => [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();

test.each(LANGUAGES)('%s has every key, with the same placeholders and no empty text', (language) => {
    const shapeOf = (words) => Object.fromEntries([...words].map(([key, text]) => [key, placeholdersOf(text)]));

    expect(shapeOf(wordsOf(language))).toEqual(shapeOf(english));
    expect([...wordsOf(language)].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every key that the code names exists', () => {
    const uses = [...sourcesIn('src'), ...sourcesIn('player')].flatMap(({file, code}) => {
        const declared = [...code.matchAll(/useTranslation\((?:'(\w+)')?\)/g)].map(([, namespace]) => namespace ?? 'common');
        // A function that is handed `t` may get it for any namespace.
        const namespaces = declared.length > 0 ? declared : [...new Set([...english.keys()].map((key) => key.split(':')[0]))];

        return [...code.matchAll(/\bt\(\s*'([\w.:]+)'/g)].map(([, key]) => ({
            file,
            key,
            found: key.includes(':') ? has(key) : namespaces.some((each) => has(`${each}:${key}`)),
        }));
    });

    expect(uses.length).toBeGreaterThan(300);
    expect(uses.filter(({found}) => !found)).toEqual([]);
});

test('every enum value has a label', () => {
    const enums = {
        status: MISSION_STATUSES,
        role: ROLES,
        rank: RANKS,
        specialRole: SPECIAL_ROLES,
        gameType: GAME_TYPES,
        eventState: EVENT_STATES,
        layer: LAYERS,
    };

    expect(Object.entries(enums).flatMap(([kind, values]) => values.map((value) => `common:${kind}.${value}`).filter((key) => !has(key)))).toEqual([]);
});
