import {randomUUID as newId} from 'node:crypto';
import {NewMissions} from '../../../rules/schemas/missions.js';
import {LIMITS} from '../../../rules/terms.js';
import {parse} from '../../../rules/validation.js';
import {groupByPlace} from '../../../src/utils/contestedPlaces.js';
import {forEveryFaction, laterRounds, replayOf, startsOfRounds} from '../../../src/utils/rounds.js';
import {timetableSections} from '../../../src/utils/timetableRows.js';

const at = (time) => `2027-05-02T${time}:00.000Z`;
const ms = (time) => Date.parse(at(time));

const factions = [1000, 2000].map((numberBlock) => ({id: newId(), numberBlock}));
const place = {label: 'Bridge', lat: 50, lng: 8, radiusM: 25, requiresCheck: true};
const order = {title: 'Bridge', points: 10, briefing: '', objectives: [place], contest: null, offerAt: at('10:00'), dueAt: at('10:20')};

const repeat = (sides, missions, count, now) =>
    laterRounds(sides, {starts: startsOfRounds(sides, {count, everyMinutes: 30, now}, missions), now}, {factions, missions, newId});

test('repeating twice goes on after the last round, and never plans one in the past', () => {
    const first = forEveryFaction(order, {factions, missions: [], newId});
    const second = repeat(first, first, 1, ms('09:00'));
    const third = repeat(first, [...first, ...second], 1, ms('09:00'));

    expect([...first, ...second, ...third].map(({number, contest, offerAt, dueAt}) => [number, contest, offerAt, dueAt])).toEqual([
        [1001, 'Bridge', at('10:00'), at('10:20')],
        [2001, 'Bridge', at('10:00'), at('10:20')],
        [1002, 'Bridge (2)', at('10:30'), at('10:50')],
        [2002, 'Bridge (2)', at('10:30'), at('10:50')],
        [1003, 'Bridge (3)', at('11:00'), at('11:20')],
        [2003, 'Bridge (3)', at('11:00'), at('11:20')],
    ]);
    expect(repeat(first, first, 1, ms('15:00'))[0]).toMatchObject({offerAt: at('15:00'), dueAt: at('15:20')});
});

test('a new contest never joins an old one of the same title, and the longest title still fits', () => {
    const long = {...order, title: 'x'.repeat(LIMITS.nameLength)};
    const old = forEveryFaction(long, {factions, missions: [], newId});
    const fresh = forEveryFaction({...long, title: long.title.toUpperCase()}, {factions, missions: old, newId});
    const replay = replayOf(old, ms('12:00'), {factions, missions: [...old, ...fresh], newId});
    const {missions} = parse(NewMissions, {missions: [...old, ...fresh, ...replay]});

    expect(new Set(missions.map(({contest}) => contest.toLowerCase())).size).toBe(3);
    expect(replay[0]).toMatchObject({offerAt: null, dueAt: at('12:20')});
});

test('only rivals at the same place share a row', () => {
    const side = (id, faction, contest, lat) => ({id, mission: {factionId: factions[faction].id, contest}, objective: {...place, lat}});
    const places = groupByPlace([
        side('red bridge', 0, 'Noon', 50),
        side('red mill', 0, 'Noon', 50.01),
        side('blue mill', 1, 'noon', 50.0101),
        side('blue bridge', 1, 'noon', 50),
        side('later', 1, 'Dusk', 50),
        side('red alone', 0, null, 50),
        side('blue alone', 1, null, 50),
    ]);

    expect(places.map((sides) => sides.map(({id}) => id).join())).toEqual(['red bridge,blue bridge', 'red mill,blue mill', 'later', 'red alone', 'blue alone']);
});

test('the timetable sorts what is late, running and next, and leaves out what is over or has no time', () => {
    const missions = [
        {status: 'planned', offerAt: at('13:00')},
        {status: 'planned', offerAt: at('12:30')},
        {status: 'planned', offerAt: at('10:00'), dueAt: at('11:00')},
        {status: 'accepted', offerAt: at('09:00'), dueAt: at('11:30')},
        {status: 'accepted'},
        {status: 'offered', dueAt: at('14:00')},
        {status: 'declined', dueAt: at('14:00')},
        {status: 'planned'},
        {status: 'verified', dueAt: at('11:00')},
        {status: 'accepted', dueAt: at('11:00'), calledOff: {}},
    ].map((mission, number) => ({...mission, number}));

    expect(timetableSections(missions, ms('12:00')).map(({section, missions: rows}) => [section, ...rows.map(({number}) => number)])).toEqual([
        ['late', 2, 3, 6],
        ['running', 5, 4],
        ['next', 1, 0],
    ]);
});
