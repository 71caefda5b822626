// The photo store against SeaweedFS, a real S3-compatible server. Its program `weed` must be on the PATH.

import {randomUUID} from 'node:crypto';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {AwsClient} from 'aws4fetch';
import {createPhotoStore} from '../../server/photoStore.js';
import {until} from '../support/live.js';
import {picture, putPhoto} from '../support/photos.js';
import {freePort, startProcess} from '../support/processes.js';
import {ok, seedEvent, startServer} from '../support/server.js';

const KEYS = {accessKeyId: 'photos', secretAccessKey: randomUUID()};

const s3 = new AwsClient({...KEYS, service: 's3', retries: 0});
let folder;
let seaweed;
let bucketUrl;
let server;

const startSeaweed = async () => {
    const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
    const ports = await Promise.all(names.map(freePort));
    const config = join(folder, 's3.json');
    const identity = {name: 'photos', credentials: [{accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey}], actions: ['Admin']};
    const flags = {
        ...Object.fromEntries(names.map((name, index) => [name, ports[index]])),
        dir: folder,
        ip: '127.0.0.1',
        'ip.bind': '127.0.0.1',
        s3: true,
        's3.config': config,
        's3.port.iceberg': 0,
        'master.telemetry': false,
        'master.volumeSizeLimitMB': 16,
        'volume.minFreeSpace': '50MiB',
    };

    await writeFile(config, JSON.stringify({identities: [identity]}));
    bucketUrl = `http://127.0.0.1:${ports[0]}/photos`;

    return startProcess('weed', ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)], {ready: /S3 API Server/});
};

beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'seaweed-'));
    seaweed = await startSeaweed();
    await until(async () => (await s3.fetch(bucketUrl, {method: 'PUT'}).catch(() => null))?.ok);
    server = await startServer({env: {S3_BUCKET_URL: bucketUrl, S3_ACCESS_KEY_ID: KEYS.accessKeyId, S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey}});
});

afterAll(async () => {
    await server?.close();
    await seaweed?.stop('SIGKILL');
    await rm(folder, {recursive: true, force: true});
});

const countObjects = async () => (await (await s3.fetch(`${bucketUrl}?list-type=2`)).text()).split('<Key>').length - 1;

test('a photo is kept in the bucket, served from it, and deleted with its event', async () => {
    const {event, gameMaster, helper, addMission, checkFields} = await seedEvent(server);
    const [checkpoint] = (await addMission({status: 'inVerification'})).checkpoints;
    const [id, jpeg] = [randomUUID(), await picture().jpeg().toBuffer()];

    await ok(putPhoto(helper, id, checkpoint, jpeg));
    await ok(helper.put(`/verifications/${id}`, checkFields(checkpoint)));
    expect((await ok(gameMaster.get(`/verifications/${id}/photo`))).equals(jpeg)).toBe(true);
    expect(await countObjects()).toBe(1);
    expect(await readdir(server.settings.dataDir)).not.toContain('photos');

    await ok(gameMaster.delete(`/events/${event.id}`));
    await until(async () => (await countObjects()) === 0);
});

test('a missing photo is null, and a wrong key is an error that names the cause', async () => {
    const withWrongKey = createPhotoStore({s3: {...server.settings.s3, secretAccessKey: 'wrong'}});

    expect(await server.context.photos.read(randomUUID())).toBeNull();
    await expect(withWrongKey.write(randomUUID(), Buffer.from('x'))).rejects.toThrow('403 SignatureDoesNotMatch');
});
