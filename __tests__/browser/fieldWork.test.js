import sharp from 'sharp';
import {offsetM} from '../../rules/geo.js';
import {launchBrowser, openApp, see, seeNo, tap, type} from '../support/browser.js';
import {until} from '../support/live.js';
import {waitForDrawn} from '../support/map.js';
import {picture} from '../support/photos.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

const ON_THE_FIELD = {latitude: FIELD.lat, longitude: FIELD.lng, accuracy: 5};

let server;
let browser;
let seeded;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

afterAll(() => Promise.all([browser.close(), server.close()]));

beforeEach(async () => {
    seeded = await seedEvent(server);
});

afterEach(async () => {
    const errors = browser.contexts().flatMap((context) => context.pages().flatMap((page) => page.errors));

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(errors).toEqual([]);
});

const addCheckpoint = (title, metres) =>
    seeded.addMission({status: 'inVerification', title, objectives: [{label: 'Flag', ...offsetM(FIELD, 0, metres), requiresCheck: true}]});
const checksOf = (mission) => ok(seeded.gameMaster.get(`/missions/${mission.id}/verifications`));
const rows = (page) => page.getByRole('button', {name: /, Flag/}).evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
const openOnField = (as) => openApp(browser, server, {as, event: seeded.event, geolocation: ON_THE_FIELD, permissions: ['geolocation']});

const helperOnTab = async () => {
    const page = await openOnField(seeded.helper);

    await tap(page, 'Verification', 'tab');
    await tap(page, 'Use my location');
    await tap(page, 'I agree');

    return page;
};

test('acceptance check 6: checkpoints are listed nearest first, with their distances', async () => {
    await addCheckpoint('Tower', 1200);
    await addCheckpoint('Bridge', 40);
    await addCheckpoint('Bunker', 340);

    const page = await helperOnTab();

    await see(page, '340 m');
    expect(await rows(page)).toEqual(['1002 Bridge, Red, Flag, 40 m', '1003 Bunker, Red, Flag, 340 m', '1001 Tower, Red, Flag, 1.2 km']);
});

test('acceptance check 7: a check made offline is queued, and passes the checkpoint when the connection returns', async () => {
    const mission = await addCheckpoint('Bridge', 10);
    const page = await helperOnTab();

    await see(page, '10 m');
    await page.context().setOffline(true);
    await tap(page, /, Flag/);
    await tap(page, 'Pass');

    await see(page, '1 queued');
    expect(await rows(page)).toEqual([]);
    expect(await checksOf(mission)).toEqual([]);

    await page.context().setOffline(false);
    await seeNo(page, '1 queued');
    expect(await ok(seeded.gameMaster.get(`/missions/${mission.id}`))).toMatchObject({checkpoints: [{state: 'passed'}]});
});

test('acceptance check 8: a pass from 200 m is stored as a fail with the note "out of range"', async () => {
    const mission = await addCheckpoint('Bridge', 200);
    const page = await helperOnTab();

    await tap(page, /, Flag/);
    await type(page, 'Note (optional)', 'Seen from the ridge');
    await tap(page, 'Pass');
    await tap(page, 'Send anyway');

    await see(page, /Last check failed: out of range/);
    expect(await checksOf(mission)).toMatchObject([{result: 'fail', note: 'out of range', remark: 'Seen from the ridge'}]);
});

test('a photo leaves the device upright, at 1600 px and without its EXIF data', async () => {
    const mission = await addCheckpoint('Bridge', 0);
    const page = await helperOnTab();
    const buffer = await picture(4000, 3000)
        .withExif({IFD0: {Make: 'Secret phone'}})
        .withMetadata({orientation: 6})
        .jpeg()
        .toBuffer();

    await tap(page, /, Flag/);

    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photo')]);

    await chooser.setFiles({name: 'flag.jpg', mimeType: 'image/jpeg', buffer});
    await see(page, 'Remove photo');

    const [upload] = await Promise.all([page.waitForRequest(/\/photo\?/), tap(page, 'Pass')]);
    const {format, width, height, exif} = await sharp(upload.postDataBuffer()).metadata();

    expect({format, width, height, exif}).toEqual({format: 'jpeg', width: 1200, height: 1600, exif: undefined});
    await until(async () => (await checksOf(mission)).length > 0);
    expect(await checksOf(mission)).toMatchObject([{result: 'pass', photoUrl: expect.any(String)}]);
});

test('a file that is no photo is refused within sight', async () => {
    await addCheckpoint('Bridge', 0);

    const page = await helperOnTab();

    await tap(page, /, Flag/);

    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photo')]);

    await chooser.setFiles({name: 'flag.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture')});

    const message = page.getByText(/^The photo could not be taken/);
    const footer = await page.getByRole('button', {name: 'Pass'}).boundingBox();

    await until(async () => {
        const {y, height} = await message.boundingBox();

        return y + height < footer.y;
    });
    expect(await message.isVisible()).toBe(true);
});

test('acceptance check 10: switching sharing off takes the marker away for others', async () => {
    await addCheckpoint('Bridge', 40);

    const viewer = await openApp(browser, server, {as: seeded.secondRedGeneral, event: seeded.event});
    const page = await openOnField(seeded.redGeneral);

    await tap(page, 'Share my location', 'switch');
    await tap(page, 'I agree');
    expect((await waitForDrawn(viewer, 'leaders'))[0].callsign).toBe('Rhea');

    await tap(page, 'Share my location', 'switch');
    await waitForDrawn(viewer, 'leaders', (people) => people.length === 0);
    await until(async () => (await ok(seeded.gameMaster.get(`/events/${seeded.event.id}/positions`))).length === 0);
});
