import {createMissions, offerNewMissions} from '../../../src/reducers/missionWrites.js';
import {selectMissions, selectRefusedWrites} from '../../../src/reducers/selectors.js';
import {forEveryFaction} from '../../../src/utils/rounds.js';
import {enterEvent, startPhoneOnField} from '../../support/fieldWork.js';
import {eventually, FIELD, ok, seedEvent, startPhone, startServer} from '../../support/phone.js';
import {enter, gone, press} from '../../support/touch.js';

const MINUTE_MS = 60000;

// Far from the phones' own, so that whatever counts on a phone's clock shows.
let aheadMs = 3 * 60 * MINUTE_MS;
const clock = {now: () => Date.now() + aheadMs};

let server;
let game;

beforeAll(async () => {
    server = await startServer({clock});
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const inMinutes = (minutes) => new Date(clock.now() + minutes * MINUTE_MS).toISOString();
const minutesBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
const stored = () => ok(game.gameMaster.get(`/events/${game.event.id}/missions`));
const expectStored = (expected) => eventually(async () => expect(await stored()).toMatchObject(expected));

const letPass = async (minutes) => {
    aheadMs += minutes * MINUTE_MS;
    await server.context.timetable.run();
};

const addContest = async (fields) => [
    await game.addMission({contest: 'Bridge', ...fields}),
    await game.addMission({contest: 'Bridge', factionId: game.blue.id, ...fields}),
];

const openTab = async (client, tab) => {
    const phone = await startPhoneOnField(server, {as: client});

    await enterEvent(phone, game.event);
    await press(phone, tab, 'tab');
    await phone.open(game.event.id);

    return phone;
};

const openChecks = async (client) => {
    const phone = await openTab(client, 'Verification');

    await press(phone, 'Use my location');
    await press(phone, 'I agree');

    return phone;
};

test('a contest in rounds is planned in one step, edited for all rivals, delayed, and offered by the timetable', async () => {
    const phone = await openTab(game.gameMaster, 'Missions');

    await press(phone, 'New mission');
    await enter(phone, 'Title', 'Hill');
    await press(phone, 'Every faction', 'radio');

    expect(phone.screen.queryByLabelText('Staff note')).toBeNull();

    await press(phone, 'Times, rounds and staff note');
    await press(phone, '+15 minutes: Offer time');
    await press(phone, 'When due', 'radio');
    await enter(phone, 'More rounds', '1');
    await press(phone, 'Save');
    await phone.screen.findByText('Due time is required for verification to start then.');
    await press(phone, '+30 minutes: Due time');
    await press(phone, 'By hand', 'radio');
    await press(phone, 'Save');
    await expectStored([1001, 1002, 2001, 2002].map((number) => ({number, contest: number % 2 ? 'Hill' : 'Hill (2)'})));

    const [first, second] = await stored();

    expect(minutesBetween(inMinutes(0), first.offerAt)).toBeGreaterThan(13);
    expect([first.dueAt, second.offerAt, second.dueAt].map((time) => minutesBetween(first.offerAt, time))).toEqual([30, 30, 60]);

    await press(phone, /^1001 Hill/);
    await press(phone, 'Mission menu');
    await press(phone, 'Edit');
    await enter(phone, 'Staff note', 'Count the flags');
    await ok(game.gameMaster.patch(`/missions/${first.id}`, {verifyWhen: 'manual', points: 50, revision: first.revision}));
    await press(phone, 'Save');
    await expectStored([{staffNote: 'Count the flags', points: 50}, {staffNote: ''}, {staffNote: 'Count the flags'}, {staffNote: ''}]);
    await gone(phone, 'Edit 1001');
    await press(phone, 'Back');
    await press(phone, 'Timetable', 'radio');
    await phone.screen.findByText('Next · 4');
    await press(phone, 'Delay the rest');
    await press(phone, '15 min', 'radio');
    await press(phone, 'Delay');
    await phone.screen.findByText('4 missions moved.');

    expect(minutesBetween(first.offerAt, (await stored())[0].offerAt)).toBe(15);

    await letPass(32);
    await phone.screen.findByText('Running · 2');
    await press(phone, /1001 Hill/);
    await phone.screen.findByText(/^Morgan, by the timetable · /);
    await press(phone, 'Mission menu');
    await press(phone, 'Repeat');
    await press(phone, 'Repeat');
    await eventually(async () => expect((await stored()).filter(({contest}) => contest === 'Hill (3)')).toHaveLength(2));
});

test('a general sees a countdown on the server’s clock, an overdue mark and a loss, and no timetable', async () => {
    await game.addMission({status: 'accepted', dueAt: inMinutes(20)});
    await game.addMission({status: 'accepted', dueAt: inMinutes(-12)});
    await game.addMission({status: 'accepted', contest: 'Mill'});
    await game.addMission({status: 'verified', contest: 'Mill', factionId: game.blue.id});

    const phone = await openTab(game.redGeneral, 'Missions');
    const shown = (await phone.screen.findByText(/^1[89]:\d\d min left$/)).props.children;

    await gone(phone, shown);

    expect(phone.screen.getByText(/^Overdue by 1[23] min$/)).toBeTruthy();
    expect(phone.screen.getByText('Lost')).toBeTruthy();
    expect(phone.screen.queryAllByText(/Timetable|Contested|Play again/).length).toBe(0);
});

test('a contested place has one row, its holder wins for good, and the game is played again', async () => {
    const [red] = await addContest({status: 'inVerification', staffNote: 'Count the flags'});
    const phone = await openChecks(game.gameMaster);
    const row = /^\d+\/\d+ Hold the bridge, Contested, Bridge/;

    await press(phone, row);
    await phone.screen.findByText('Count the flags');
    await press(phone, 'Nobody', 'radio');
    await press(phone, 'Nobody holds it');
    await gone(phone, 'Who holds it?');
    await expectStored(Array(2).fill({status: 'inVerification', checkpoints: [{lastFailure: {byName: 'Morgan'}}]}));

    expect(phone.screen.getAllByRole('button', {name: /Bridge/})).toHaveLength(1);

    await press(phone, row);
    await press(phone, 'Blue', 'radio');
    await press(phone, 'Blue holds it');
    await press(phone, 'Play again: Hold the bridge');
    await expectStored([{calledOff: {reason: 'Lost'}}, {status: 'verified'}, ...Array(2).fill({status: 'offered', contest: 'Bridge (2)'})]);
    await press(phone, 'Missions', 'tab');
    await press(phone, new RegExp(`^${red.number} `));
    await phone.screen.findByText(/^Lost, /);

    expect(phone.screen.queryAllByText('Undo call-off').length).toBe(0);
});

test('a helper offline checks an accepted mission, and sends the check again once verification has started', async () => {
    const mission = await game.addMission({status: 'accepted'});
    const phone = await openChecks(game.helper);

    await phone.screen.findByText('No open checkpoints.');
    phone.goOffline();
    await press(phone, /^1001 .*Not started when last online/);
    await press(phone, 'Pass');
    await phone.screen.findByText('No open checkpoints.');
    await phone.screen.findByText('1 queued');
    phone.goOnline();
    await phone.screen.findAllByText(/has not started yet/);
    await ok(game.gameMaster.post(`/missions/${mission.id}/transitions`, {to: 'inVerification'}));
    await press(phone, 'Send again');
    await expectStored([{status: 'verified'}]);
});

test('ending a cease-fire delays the timetable by its length, before anything that fell due can fire', async () => {
    const {offerAt} = await game.addMission({offerAt: inMinutes(5)});

    await ok(game.gameMaster.post(`/events/${game.event.id}/notices`, {kind: 'ceaseFire'}));
    await letPass(12);

    const phone = await startPhoneOnField(server, {as: game.gameMaster});

    await press(phone, 'I have stopped');
    await enterEvent(phone, game.event);
    await press(phone, /^Cease-fire since/);
    await press(phone, 'End cease-fire');

    const minutes = Number((await phone.screen.findByText(/^Delay the timetable by 1[23] min$/)).props.children.match(/\d+/));

    await press(phone, 'Resume the game');
    await gone(phone, /^Cease-fire since/);
    await letPass(0);

    const [mission] = await stored();

    expect([mission.status, minutesBetween(offerAt, mission.offerAt)]).toEqual(['planned', minutes]);
});

test('a contest that is made and offered offline shows at once, and arrives after a restart', async () => {
    const eventId = game.event.id;
    const phone = await startPhone(server, {as: game.gameMaster, rendered: false});
    const order = {title: 'Hill', points: 10, briefing: '', objectives: [{label: 'Top', ...FIELD}], contest: null};
    const missions = forEveryFaction(order, {factions: [game.red, game.blue], missions: [], newId: phone.services.newId});
    const ids = missions.map(({id}) => id);

    await phone.open(eventId);
    phone.goOffline();
    await phone.dispatch(offerNewMissions(eventId, ids, await phone.dispatch(createMissions({eventId, missions}))));

    expect(phone.select(selectMissions, eventId)).toMatchObject([1001, 2001].map((number) => ({number, waiting: {to: 'offered'}})));

    await phone.restart();
    phone.goOnline();
    await expectStored(Array(2).fill({status: 'offered', contest: 'Hill'}));

    expect(phone.select(selectRefusedWrites)).toEqual([]);
});

test('a contest whose number was taken while it waited opens in its form again', async () => {
    const phone = await openTab(game.gameMaster, 'Missions');

    phone.goOffline();
    await press(phone, 'New mission');
    await enter(phone, 'Title', 'Hill');
    await press(phone, 'Every faction', 'radio');
    await press(phone, 'Save');
    await gone(phone, 'Every faction');
    await game.addMission({number: 1001});
    phone.goOnline();
    await phone.screen.findByText('Hold the bridge');
    await press(phone, /1 refused/);
    await press(phone, 'Edit and send');
    await press(phone, 'Save');

    await expectStored([{number: 1001}, {number: 1002, contest: 'Hill'}, {number: 2001, contest: 'Hill'}]);
    await gone(phone, /1 refused/);
});
