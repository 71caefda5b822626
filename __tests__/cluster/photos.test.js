import {randomUUID} from 'node:crypto';
import {ok} from '../support/client.js';
import {picture, putPhoto} from '../support/photos.js';
import {startPostgres} from '../support/postgres.js';
import {seedEvent, startServer} from '../support/server.js';

test("two nodes with separate data folders and no bucket serve each other's photos", async () => {
    const postgres = await startPostgres();
    const [first, second] = await Promise.all([1, 2].map(() => startServer({env: {DATABASE_URL: postgres.url}})));

    try {
        const {helper, addMission, checkFields} = await seedEvent(first);
        const [checkpoint] = (await addMission({status: 'inVerification'})).checkpoints;
        const [id, photo] = [randomUUID(), await picture().jpeg().toBuffer()];

        await ok(putPhoto(helper, id, checkpoint, photo));
        await ok(helper.put(`/verifications/${id}`, checkFields(checkpoint)));

        expect(await ok(second.withToken(helper.token).get(`/verifications/${id}/photo`))).toEqual(photo);
    } finally {
        await Promise.all([first.close(), second.close()]);
        await postgres.close();
    }
});
