import {act} from '@testing-library/react-native';
import {selectOutbox, selectUser} from '../../src/reducers/selectors.js';
import {deleteAccount} from '../../src/reducers/session.js';
import {eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {doubleTap, enter, gone, openFromMenu, press} from '../support/touch.js';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

const writesOf = (phone, path) => phone.link.requests.filter((request) => request.method !== 'GET' && request.path.endsWith(path));

describe('a double tap', () => {
    test('on Delete event leaves the question open', async () => {
        const {gameMaster, event} = await seedEvent(server);
        const phone = await startPhone(server, {as: gameMaster});

        await press(phone, new RegExp(event.name));
        await press(phone, 'Event menu');
        await doubleTap(phone, 'Delete event');
        await press(phone, 'Cancel');

        expect(phone.select(selectOutbox)).toEqual([]);
        expect((await gameMaster.get(`/events/${event.id}`)).status).toBe(200);
    });

    test('on an offer does not accept it', async () => {
        const {redGeneral, event, addMission} = await seedEvent(server);
        const mission = await addMission({status: 'offered'});
        const phone = await startPhone(server, {as: redGeneral});

        await press(phone, new RegExp(event.name));
        await press(phone, /^Missions/, 'tab');
        await doubleTap(phone, new RegExp(mission.title), 'Accept');
        await press(phone, 'Decline');

        expect((await ok(redGeneral.get(`/missions/${mission.id}`))).status).toBe('offered');
    });
});

describe('Cancel', () => {
    const fillInNewMember = async () => {
        const {gameMaster, event} = await seedEvent(server);
        const {user} = await server.signUp('Nova');
        const phone = await startPhone(server, {as: gameMaster});

        await openFromMenu(phone, event, 'Members & factions');
        await press(phone, 'Add member');
        await enter(phone, 'E-mail', user.email);
        await press(phone, 'Helper', 'radio');

        return phone;
    };

    test('adds nobody while the account is being looked up', async () => {
        const phone = await fillInNewMember();
        const {request} = phone.services.api;
        const lookUp = phone.link.holdReplies(({path}) => path.endsWith('/lookup'));
        // As on a server with mail, where nothing is left to compare.
        const confirmed = jest.spyOn(phone.services.api, 'request').mockImplementationOnce(async (sent) => ({...(await request(sent)), emailConfirmed: true}));

        await press(phone, 'Add');
        await lookUp.held;
        await press(phone, 'Cancel');
        await gone(phone, 'Special role');
        lookUp.release();
        await act(() => confirmed.mock.results[0].value);
        await press(phone, 'Add faction');
        await enter(phone, 'Faction name', 'Foxes');
        await press(phone, 'Save');
        await eventually(() => expect(writesOf(phone, '/factions')).toHaveLength(1));

        expect(writesOf(phone, '/members')).toEqual([]);
    });

    test('is not offered once the write is on its way', async () => {
        const phone = await fillInNewMember();
        const adding = phone.link.holdReplies(({method, path}) => method === 'POST' && path.endsWith('/members'));

        await press(phone, 'Add');
        await press(phone, 'It matches');
        await adding.held;
        await gone(phone, 'It matches');

        expect(phone.screen.queryAllByRole('button', {name: /^(Cancel|Close)$/, disabled: false}).length).toBe(0);

        adding.release();
        await gone(phone, 'Special role');
    });
});

test('deleting an account shows no error when only the reply is lost', async () => {
    const phone = await startPhone(server, {as: await server.signUp(), rendered: false});

    phone.link.loseReplies();

    expect(await phone.dispatch(deleteAccount())).toMatchObject({state: 'sent'});
    expect(phone.select(selectUser)).toBeFalsy();
});

describe('a form that was open during a colleague’s change', () => {
    test.each(['online', 'offline'])('does not move a general back to their old side, saved %s', async (state) => {
        const {gameMaster, event, redGeneral, blue} = await seedEvent(server);
        const {id, callsign} = redGeneral.membership;
        const phone = await startPhone(server, {as: gameMaster});
        const onServer = async () => (await ok(gameMaster.get(`/events/${event.id}/members`))).find((member) => member.id === id);

        await openFromMenu(phone, event, 'Members & factions');
        await press(phone, new RegExp(`^${callsign}, General`));
        await (state === 'offline' && phone.goOffline());
        await ok(gameMaster.patch(`/members/${id}`, {factionId: blue.id}));
        await enter(phone, 'Callsign', 'Vixen');
        await press(phone, 'Save');
        await gone(phone, 'Special role');
        phone.goOnline();
        await eventually(async () => expect((await onServer()).callsign).toBe('Vixen'));

        expect((await onServer()).factionId).toBe(blue.id);
    });

    test('keeps their game type and their colour', async () => {
        const {gameMaster, event, red} = await seedEvent(server);
        const phone = await startPhone(server, {as: gameMaster});
        const read = (path) => ok(gameMaster.get(`/events/${event.id}${path}`));

        await openFromMenu(phone, event, 'Edit event');
        await enter(phone, 'Name', 'Renamed');
        await ok(gameMaster.patch(`/events/${event.id}`, {gameType: 'larp'}));
        await press(phone, 'Save');
        await gone(phone, 'Game type');

        expect(await read('')).toMatchObject({name: 'Renamed', gameType: 'larp'});

        await press(phone, 'Event menu');
        await press(phone, 'Members & factions');
        await press(phone, /^Red, \d/);
        await enter(phone, 'Faction name', 'Foxes');
        await ok(gameMaster.patch(`/factions/${red.id}`, {color: '#112233'}));
        await press(phone, 'Save');
        await gone(phone, 'Faction name');

        expect(await read('/factions')).toContainEqual(expect.objectContaining({name: 'Foxes', color: '#112233'}));
    });
});
