import {mergeEdits} from '../../rules/merging.js';

const objective = (id, fields) => ({id, label: id, lat: 1, lng: 2, radiusM: 25, requiresCheck: true, ...fields});
const listOf = (ids) => ({objectives: [...ids].map((id) => objective(id))});
const withA = (fields) => ({objectives: [objective('a', fields)]});

test.each([
    ['both add', 'ab', 'abm', 'abt', 'abtm'],
    ['both add to nothing', '', 'mn', 't', 'tmn'],
    ['one adds in the middle and the other removes', 'abc', 'ambc', 'ab', 'amb'],
    ['one adds after what the other removes', 'abc', 'abmc', 'ac', 'amc'],
    ['both remove the same', 'abc', 'ac', 'ac', 'ac'],
    ['each removes another', 'abc', 'bc', 'ab', 'b'],
    ['I reorder and they add', 'abc', 'cab', 'atbc', 'catb'],
    ['they reorder and I remove', 'abc', 'ac', 'cba', 'ca'],
    ['both reorder alike', 'abc', 'cba', 'cba', 'cba'],
])('objectives merge when %s', (_name, base, mine, theirs, expected) => {
    expect(mergeEdits({base: listOf(base), mine: listOf(mine), theirs: listOf(theirs)})).toEqual({merged: listOf(expected), conflicts: []});
});

test('different fields of one objective merge', () => {
    expect(mergeEdits({base: withA(), mine: withA({label: 'Mill'}), theirs: withA({lat: 5, radiusM: 60})})).toEqual({
        merged: withA({label: 'Mill', lat: 5, radiusM: 60}),
        conflicts: [],
    });
});

test.each([
    ['title', {title: 'Old'}, {title: 'Mine'}, {title: 'Theirs'}],
    ['label', withA(), withA({label: 'Mine'}), withA({label: 'Theirs'})],
    ['position', withA(), withA({lat: 5}), withA({lng: 6})],
    ['removal', withA(), listOf(''), withA({radiusM: 60})],
    ['removal', withA(), withA({radiusM: 60}), listOf('')],
    ['order', listOf('abc'), listOf('bac'), listOf('acb')],
])('a conflict about the %s takes the chosen side whole', (field, base, mine, theirs) => {
    expect(mergeEdits({base, mine, theirs})).toEqual({merged: mine, conflicts: [expect.objectContaining({field})]});
    expect(mergeEdits({base, mine, theirs}, {choose: () => 'theirs'}).merged).toEqual(theirs);
});
