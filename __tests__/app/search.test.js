import {searchFor} from '../../src/utils/search';

test('a search ignores case, accents and the order of words', () => {
    expect(searchFor(' los JAGER ')('Jäger 4', 'Łoś')).toBe(true);
    expect(searchFor('los fox')('Jäger 4', 'Łoś')).toBe(false);
    expect(searchFor('')(null)).toBe(true);
});
