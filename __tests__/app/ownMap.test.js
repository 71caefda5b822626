import {buildFieldMap, osmOf, postMap, tileAt} from '../support/fieldMap.js';
import {eventually, FIELD, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {press} from '../support/touch.js';
import {selectEvent} from '../../src/reducers/selectors.js';

const TILE = tileAt(FIELD, 14);

let map;
let server;

beforeAll(async () => {
    map = await buildFieldMap({trackCount: 10});
    server = await startServer({env: {TILES_DIR: map.folder}});
});

afterAll(() => Promise.all([server.close(), map.remove()]));

const hexOf = (bytes) => bytes && Buffer.from(bytes).toString('hex');

test('a new own map shows at once over an earlier region, which updates with one tap and then serves that event alone', async () => {
    const {event, gameMaster, redGeneral, addMission} = await seedEvent(server);
    const served = async (query = '') => hexOf(await ok(redGeneral.get(`/tiles/${TILE.z}/${TILE.x}/${TILE.y}.mvt${query}`)));

    await addMission({status: 'offered'});

    const phone = await startPhone(server, {as: redGeneral});
    const ownMap = () => phone.select(selectEvent, event.id).map;
    const shown = async (scope) => hexOf(await phone.services.tiles.of(scope).getTile(TILE));

    await press(phone, new RegExp(event.name));
    await press(phone, 'Map layers');
    await press(phone, /^Download region/);
    await press(phone, 'Download event area');
    await phone.screen.findByText('Ready');

    await ok(postMap(gameMaster, event.id, {file: osmOf(20, 2)}));
    await phone.screen.findByText('Out of date');

    const own = await served(`?eventId=${event.id}`);

    expect(own).not.toBe(await served());
    expect(await shown({eventId: event.id, ownMap: ownMap()})).toBe(own);

    await press(phone, 'Update');
    await eventually(async () => expect(await phone.services.regions.list()).toMatchObject([{state: 'ready', mapId: ownMap().id}]));
    phone.goOffline();
    await phone.restart();

    expect(await shown({eventId: event.id, ownMap: ownMap()})).toBe(own);
    expect(await shown({eventId: 'another', ownMap: null})).toBeNull();
});
