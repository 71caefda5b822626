import {changeSinceOffer, groupOf, newsBetween, suggestNumber} from '../../rules/missionList.js';

const at = (minute) => `2027-05-01T09:${String(minute).padStart(2, '0')}:00.000Z`;

const missionAfter = (statuses, fields) => ({
    id: 'one',
    status: statuses.at(-1),
    statusHistory: statuses.map((status, index) => ({status, at: at(index * 10)})),
    changes: [],
    calledOff: null,
    openedAt: null,
    ...fields,
});

const editAt = (minute, ...fields) => ({kind: 'edited', fields, at: at(minute)});

test.each([
    ['the first of an empty block', [2001, 5], 1001],
    ['one past the highest, so that a deleted number is not reused', [1001, 1007], 1008],
    ['a gap once the block has run out', [1001, 1999], 1002],
])('the suggested number is %s', (_name, taken, expected) => {
    const missions = taken.map((number) => ({number}));

    expect(suggestNumber({numberBlock: 1000}, missions)).toBe(expected);
});

test.each([
    ['gameMaster', 'active', {status: 'declined'}, 'needsAction'],
    ['gameMaster', 'ended', {status: 'declined'}, 'finished'],
    ['gameMaster', 'ended', {status: 'verified'}, 'needsAction'],
    ['gameMaster', 'active', {status: 'verified', waiting: {to: 'released'}}, 'finished'],
    ['gameMaster', 'active', {status: 'offered'}, 'underWay'],
    ['general', 'active', {status: 'offered'}, 'needsAction'],
    ['general', 'active', {status: 'offered', calledOff: {}}, 'finished'],
    ['general', 'active', {status: 'accepted'}, 'underWay'],
    ['general', 'active', {status: 'accepted', changes: [editAt(25, 'briefing')]}, 'needsAction'],
    ['orga', 'active', {status: 'inVerification'}, 'needsAction'],
])('for a %s in an event that is %s, %j is under %s', (role, state, fields, group) => {
    expect(groupOf(missionAfter(['planned', 'offered'], fields), {state, membership: {role}})).toBe(group);
});

test('a new offer starts with no changes', () => {
    const statuses = ['planned', 'offered', 'declined', 'offered'];

    expect(changeSinceOffer(missionAfter(statuses, {changes: [editAt(25, 'points')]}))).toBeNull();
    expect(changeSinceOffer(missionAfter(statuses, {changes: [editAt(25, 'points'), editAt(35, 'title')]}))).toEqual({fields: ['title'], at: at(35)});
});

test('news is what the other side did, also across steps that were missed', () => {
    const offered = missionAfter(['planned', 'offered']);
    const kinds = (before, after, role) => newsBetween(before, [after], {role}).map(({kind}) => kind);

    expect(kinds([], offered, 'general')).toEqual(['offered']);
    expect(kinds([offered], missionAfter(['planned', 'offered', 'declined', 'offered']), 'general')).toEqual(['offered']);
    expect(kinds([offered], {...offered, openedAt: at(11)}, 'general')).toEqual([]);
    expect(kinds([], {...offered, calledOff: {}}, 'general')).toEqual([]);
    expect(kinds([offered], missionAfter(['planned', 'offered', 'accepted', 'inVerification']), 'gameMaster')).toEqual(['accepted']);
    expect(kinds([offered], missionAfter(['planned', 'offered', 'accepted']), 'orga')).toEqual([]);
});
