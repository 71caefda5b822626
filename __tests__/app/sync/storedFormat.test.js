import {createRecords} from '../../../src/database/records.js';
import {selectOpenCheckpoints} from '../../../src/reducers/checks.js';
import {openEvent} from '../../../src/reducers/events.js';
import * as selectors from '../../../src/reducers/selectors.js';
import stored from '../../fixtures/device-storage-1.json';
import {createDisk, createFakeDevice} from '../../support/fakeDevice.js';
import {createLink} from '../../support/link.js';
import {eventFields, ok, startPhone, startServer} from '../../support/phone.js';
import {drained, noisePhoto} from '../../support/syncScene.js';

// The fixture is what the first release left on a phone. Never regenerate it: add a migration, and a further fixture for the new format.
test('what the first release stored still opens, and its waiting writes still arrive', async () => {
    const server = await startServer();
    const link = await createLink(server.url);

    try {
        const {token} = await server.signUp('Morgan');
        const gameMaster = server.withToken(token);
        const {port} = new URL(link.url);
        const onDisk = (table) =>
            new Map(
                Object.entries(table).map(([key, value]) => [
                    key.replace('PORT', port),
                    JSON.stringify(value).replace('PORT', port).replace('not-a-real-token', token),
                ]),
            );
        const disk = {...createDisk(), records: onDisk(stored.records), secrets: onDisk(stored.secrets)};

        disk.files.set(
            Object.values(stored.records)
                .find(({data}) => data.photo)
                .data.photo.path.replace('PORT', port),
            await noisePhoto(),
        );
        link.cut();

        const phone = await startPhone(server, {link, rendered: false, device: {disk}});
        const [{id: eventId}] = phone.select(selectors.selectEvents);
        const select = (selector) => phone.select(selector, eventId);

        await phone.dispatch(openEvent(eventId));

        expect(select(selectors.selectUser).displayName).toBe('Morgan');
        expect(select(selectors.selectSettings).theme).toBe('dark');
        expect(select(selectors.selectEvent)).toMatchObject({name: 'Operation Nightfall', membership: {role: 'gameMaster'}});
        expect(select(selectors.selectLoad).fetchedAt).toEqual(expect.any(Number));
        expect(select(selectors.selectMembers)).toHaveLength(6);
        expect(select(selectors.selectLayerFeatures)).toMatchObject([{properties: {name: 'Flag'}}]);
        expect(select(selectOpenCheckpoints)).toMatchObject([{objective: {label: 'Mill'}}]);
        expect(select(selectors.selectRefusedWrites)).toMatchObject([{label: '1001 Taken number', problem: {code: 'duplicateNumber'}}]);
        expect(select(selectors.selectOutbox)).toMatchObject([{kind: 'updateMission'}, {kind: 'moveMission'}, {typed: 'Flag is up', hasPhoto: true}]);

        const [, planned] = select(selectors.selectMissions);

        await ok(gameMaster.post('/events', eventFields({id: eventId})));
        await ok(gameMaster.post(`/events/${eventId}/factions`, select(selectors.selectFactions)[1]));
        await ok(gameMaster.post(`/events/${eventId}/missions`, {...planned, briefing: ''}));
        phone.goOnline();
        await drained(phone);

        expect(await ok(gameMaster.get(`/missions/${planned.id}`))).toMatchObject({status: 'offered', briefing: 'Typed in the forest'});
        await phone.close();
    } finally {
        await link.close();
        await server.close();
    }
});

describe('versioned records', () => {
    const renameField = ({name, ...rest}) => ({...rest, title: name});
    const addPoints = (data) => ({...data, points: 0});

    test('are migrated from the version that they were written in', async () => {
        const {storage} = createFakeDevice();

        await createRecords(storage, '', []).write('first', {name: 'A'});
        await createRecords(storage, '', [renameField]).write('second', {title: 'B'});

        expect(await createRecords(storage, '', [renameField, addPoints]).readAll('')).toEqual([
            {key: 'first', data: {title: 'A', points: 0}},
            {key: 'second', data: {title: 'B', points: 0}},
        ]);
    });

    test('from a newer release are reported, and left as they are', async () => {
        const {storage} = createFakeDevice();
        const newer = createRecords(storage, '', [renameField]);

        await newer.write('key', {title: 'B'});

        expect(await createRecords(storage, '', []).readAll('')).toEqual([{key: 'key', damagedText: expect.stringContaining('"B"')}]);
        expect(await newer.read('key')).toEqual({title: 'B'});
    });

    test('are read one by one when the platform fails on one of them', async () => {
        const {storage} = createFakeDevice();
        const tooBig = () => Promise.reject(new Error('Row too big to fit into CursorWindow'));
        const records = createRecords({...storage, getMany: tooBig, getItem: (key) => (key === 'big' ? tooBig() : storage.getItem(key))}, '');

        await records.writeMany(Object.entries({big: 1, small: 2}));

        expect(await records.readAll('')).toEqual([
            {key: 'big', damagedText: ''},
            {key: 'small', data: 2},
        ]);
    });
});
