// Uses a release bundle against a real server, through every library that only a phone's build holds. scripts/check-native.js runs it.
import assert from 'node:assert/strict';
import {toTileUnits} from '../../tiles/grid.js';
import {TRAINING_BBOX} from '../../tiles/trainingGround/landmarks.js';
import {kmlOf, placemarkAt} from '../support/mapFiles.js';
import {picture} from '../support/photos.js';
import {FIELD, ok, PASSWORD, seedEvent, startServer} from '../support/server.js';
import {startBundle} from './phone.js';

const [platform, script] = process.argv.slice(2);
const server = await startServer();
const {event, gameMaster, addMission} = await seedEvent(server);
const {see, tap, type, askFromMap, files} = startBundle({script, platform, position: FIELD, jpeg: await picture().jpeg().toBuffer()});
let mission;

const STEPS = {
    async 'sign in'() {
        await tap(/^Server/);
        await type('Server address', server.url);
        await tap('Save');
        await see(server.url);
        await type('E-mail', gameMaster.user.email);
        await type('Password', PASSWORD);
        await tap('Sign in');
        await tap(new RegExp(event.name));
    },

    async 'share the position and hear it back'() {
        await tap('Share my location');
        await tap('I agree');
        await see('1 live');
    },

    async 'draw the legend'() {
        await tap('Map layers');
        await tap(/^Legend/);
        await tap('Close');
    },

    async 'import a file'() {
        files.set('/picked', Buffer.from(kmlOf(placemarkAt('Jägerstand'))));
        await tap('Map layers');
        await tap(/^Edit layers/);
        await tap('Import a file');
        await tap('Import 1');
        await see('Jägerstand');
        await tap('Back');
    },

    async 'hear of a mission and issue its QR code'() {
        await tap('Missions');
        mission = await addMission({status: 'inVerification'});
        await tap(/^1001 Hold the bridge/);
        await tap('Issue QR');
        await tap('New QR code');
        await see(/^[\w-]{22}$/);
        await tap('Back');
        await tap('Back');
        await tap('Back');
    },

    async 'open the date picker'() {
        await tap('Event menu');
        await tap('Edit event');
        await tap('Start');
        await tap('Back');
    },

    async 'pass a checkpoint with a photo'() {
        await tap(/^Verification/);
        await tap(/Bridge/);
        await tap('Add photo');
        await tap('Take photo');
        await see('Retake');
        await tap('Pass');
        await see('Checkpoint passed.');
        assert.ok((await ok(gameMaster.get(`/missions/${mission.id}/verifications`)))[0].photoUrl);
    },

    async 'read a tile from the server, and the same from the bundled archive'() {
        const [x, y] = toTileUnits(TRAINING_BBOX, 14).map(Math.ceil);
        const served = await askFromMap('tile', {z: 14, x, y});

        assert.ok(served);
        await server.stop();
        // Without its cached copy.
        files.clear();
        assert.equal(await askFromMap('tile', {z: 14, x, y}), served);
    },
};

for (const [title, step] of Object.entries(STEPS)) {
    try {
        await step();
    } catch (error) {
        console.error(`Could not ${title}:`, error);
        process.exitCode = 1;
        break;
    }
}

await server.close();
// The app's timers would run for ever.
process.exit();
