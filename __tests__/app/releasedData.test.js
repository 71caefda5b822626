import {randomUUID} from 'node:crypto';
import {selectOpenCheckpoints} from '../../src/reducers/checks.js';
import {openEvent} from '../../src/reducers/events.js';
import * as selectors from '../../src/reducers/selectors.js';
import {createDisk} from '../support/fakeDevice.js';
import {createLink} from '../support/link.js';
import {ok, startPhone, stopPhones} from '../support/phone.js';
import {drained} from '../support/syncScene.js';

let notes;
let phones;
let server;
let link;
let gameMaster;

beforeAll(async () => {
    const released = await global.importNatively('./released.js');

    ({notes, phones} = released);
    server = await released.startUpgradedServer();
    link = await createLink(server.url);
    gameMaster = server.withToken(notes.accounts.gameMaster.token);
});

afterAll(async () => {
    await stopPhones();
    await link.close();
    await server.close();
});

/** Today's app, with no signal, on the disk that release 0.1.0 left. */
const startUpgradedPhone = async (name, editRecords) => {
    const withPort = (text) => text.replaceAll('PORT', new URL(link.url).port);
    const asMap = (table, read = withPort) => new Map(Object.entries(table).map(([key, value]) => [withPort(key), read(value)]));
    const {records, secrets, files} = phones[name];
    const disk = {
        ...createDisk(),
        records: asMap(records),
        secrets: asMap(secrets),
        files: asMap(files, (base64) => new Uint8Array(Buffer.from(base64, 'base64'))),
    };

    editRecords?.(disk.records);
    link.cut();

    const phone = await startPhone(server, {link, rendered: false, clock: server.clock, device: {disk}});

    await phone.dispatch(openEvent(notes.eventId));

    return {phone, select: (selector) => phone.select(selector, notes.eventId)};
};

const read = (path = '') => ok(gameMaster.get(`/events/${notes.eventId}${path}`));
const readMission = (name) => ok(gameMaster.get(`/missions/${notes.missionIds[name]}`));
const sorted = (records, field) => records.map((record) => record[field]).sort();

test("a general's phone shows its orders offline, and then sends its answers", async () => {
    const {phone, select} = await startUpgradedPhone('redGeneral');
    const orders = notes.accounts.redGeneral.answers[`/events/${notes.eventId}/missions`];

    expect(select(selectors.selectUser).displayName).toBe('Rhea');
    expect(select(selectors.selectMissions)).toMatchObject(orders.map(({id, title, briefing, objectives}) => ({id, title, briefing, objectives})));
    expect(select(selectors.selectOutbox)).toHaveLength(2);

    phone.goOnline();
    await drained(phone);

    expect(select(selectors.selectRefusedWrites)).toEqual([]);
    expect(await readMission('offered')).toMatchObject({status: 'accepted'});
    expect(await readMission('secondOffer')).toMatchObject({status: 'declined', declineReason: 'No ammunition'});
});

test("a game master's phone keeps its settings, cache and refused write, and every waiting write arrives", async () => {
    const {phone, select} = await startUpgradedPhone('gameMaster');
    const refused = [{label: '1001 Taken number', typed: expect.stringContaining('Typed and refused'), problem: {code: 'duplicateNumber'}}];

    expect(select(selectors.selectSettings)).toMatchObject({theme: 'dark', language: 'de'});
    expect(select(selectors.selectEvent)).toMatchObject({membership: {role: 'gameMaster'}});
    expect(select(selectors.selectLayerFeatures).map(({properties}) => properties.name)).toEqual(expect.arrayContaining(['Red HQ', 'Blue HQ']));
    expect(select(selectOpenCheckpoints).filter(({early}) => !early)).toMatchObject([{objective: {label: 'Tower'}}]);
    expect(select(selectors.selectRefusedWrites)).toMatchObject(refused);
    expect(select(selectors.selectOutbox)).toHaveLength(phones.gameMaster.waiting.length);

    phone.goOnline();
    await drained(phone);

    const titles = sorted(await read('/missions'), 'title');
    const checks = await ok(gameMaster.get(`/missions/${notes.missionIds.inVerification}/verifications`));
    const check = checks.find(({note}) => note === 'Checked offline');

    expect(select(selectors.selectRefusedWrites)).toMatchObject(refused);
    expect(sorted(await ok(gameMaster.get('/events')), 'name')).toEqual(['Last year', 'Planned offline', 'Renamed offline']);
    expect(sorted(await read('/factions'), 'name')).toEqual(['Navy', 'Red', 'Yellow']);
    expect(sorted(await read('/members'), 'callsign')).toEqual(['Badger', 'Bruno', 'Hawk', 'Jäger', 'Morgan', 'Pia', 'Rhea', 'Rolf']);
    expect((await read('/layers')).features.map(({properties}) => properties.name).sort()).toEqual(['Blue HQ', 'Red HQ', 'Well', 'Whole field']);
    expect([titles.includes('Made offline'), titles.includes('Spare')]).toEqual([true, false]);
    expect(await readMission('planned')).toMatchObject({status: 'offered', briefing: 'Typed in the forest', objectives: [{label: 'Ford', radiusM: 40}]});
    expect(await readMission('verified')).toMatchObject({status: 'released'});
    expect(await readMission('toCallOff')).toMatchObject({calledOff: {reason: 'Hunters'}});
    expect(await readMission('calledOff')).toMatchObject({calledOff: null});
    expect((await server.anonymous.post('/player/redeem', {token: notes.codes.orderToRevoke})).status).toBeGreaterThanOrEqual(400);
    expect(check.result).toBe('pass');
    expect((await ok(gameMaster.get(`/verifications/${check.id}/photo`))).toString('base64')).toBe(Object.values(phones.gameMaster.files)[0]);
});

const FORM_FIELDS = {
    updateMember: ['role', 'factionId', 'rank', 'specialRole', 'callsign'],
    updateFaction: ['name', 'color'],
    updateEvent: ['name', 'gameType', 'startsAt', 'endsAt'],
};

/** Leaves only these edits waiting on a disk of release 0.1.0. Each is its record with `changes`, as that release's forms sent it. */
const queueWholeForms = (records, edits) => {
    const queued = [...records].filter(([key]) => key.includes('/outbox/')).map(([key, text]) => ({key, ...JSON.parse(text).data}));
    const [folder] = queued[0].key.split('/outbox/');
    const store = (key, data) => records.set(`${folder}/${key}`, JSON.stringify({version: 1, data}));

    queued.forEach(({key}) => records.delete(key));
    edits.forEach(({kind, record, changes, isCached = true}, order) => {
        const {key: _key, ...model} = queued.find((item) => item.kind === kind);
        const data = {...Object.fromEntries(FORM_FIELDS[kind].map((field) => [field, record[field]])), ...changes};
        const id = randomUUID();

        store(`outbox/${id}`, {...model, id, order, targetId: record.id, request: {method: 'PATCH', url: `/${model.collection}/${record.id}`, data}});
        if (kind === 'updateMember' && isCached) {
            store(`cache/content/${notes.eventId}/members/${record.id}`, record);
        }
    });
};

test('a whole form that release 0.1.0 queued undoes nothing that others changed, and is held back where that cannot be told', async () => {
    const answerOf = (path) => notes.accounts.gameMaster.answers[`/events/${notes.eventId}${path}`];
    const [rhea, rolf, bruno] = ['Rhea', 'Rolf', 'Bruno'].map((name) => answerOf('/members').find(({callsign}) => callsign === name));
    const [red, blue] = [rhea.factionId, bruno.factionId];
    const edits = [
        {kind: 'updateMember', record: rhea, changes: {callsign: 'Raven'}},
        {kind: 'updateMember', record: rolf, changes: {factionId: blue}},
        {kind: 'updateMember', record: rolf, changes: {rank: 'squad'}},
        {kind: 'updateMember', record: bruno, changes: {callsign: 'Bear'}, isCached: false},
        {kind: 'updateFaction', record: answerOf('/factions').find(({id}) => id === red), changes: {name: 'Crimson'}},
        {kind: 'updateEvent', record: answerOf(''), changes: {gameType: 'paintball'}},
    ];

    await ok(gameMaster.patch(`/members/${rhea.id}`, {factionId: blue}));
    await ok(gameMaster.patch(`/members/${bruno.id}`, {factionId: red}));
    await ok(gameMaster.patch(`/factions/${red}`, {color: '#112233'}));
    await ok(gameMaster.patch(`/events/${notes.eventId}`, {name: 'Renamed by a colleague'}));

    const {phone, select} = await startUpgradedPhone('gameMaster', (records) => queueWholeForms(records, edits));

    await phone.restart();
    phone.goOnline();
    await drained(phone);

    const members = await read('/members');

    expect([rhea, rolf, bruno].map(({id}) => members.find((member) => member.id === id))).toMatchObject([
        {callsign: 'Raven', factionId: blue},
        {rank: 'squad', factionId: red},
        {callsign: 'Bruno', factionId: red},
    ]);
    expect(await read('/factions')).toContainEqual(expect.objectContaining({name: 'Crimson', color: '#112233'}));
    expect(await read()).toMatchObject({name: 'Renamed by a colleague', gameType: 'paintball'});
    expect(select(selectors.selectRefusedWrites)).toMatchObject([{problem: {code: 'checkOldEdit'}, request: {data: {callsign: 'Bear'}}}]);
});
