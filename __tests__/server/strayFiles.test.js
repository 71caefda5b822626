import {cp, mkdtemp, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {startProcess} from '../support/processes.js';

const STRAY_FILES = ['.DS_Store', '._events.js', 'Thumbs.db', 'events.js~', 'events.js.orig', 'events copy.js'];

test('what Finder, Explorer and editors leave beside the code stops neither the command line nor the server', async () => {
    const copy = await mkdtemp(join(tmpdir(), 'stray-files-'));
    const run = (args, ready) => startProcess(process.execPath, [join(copy, 'server/cli.js'), ...args], {ready});

    try {
        await cp('server', join(copy, 'server'), {recursive: true});
        await Promise.all(['node_modules', 'package.json', 'rules', 'tiles'].map((name) => symlink(resolve(name), join(copy, name))));
        for (const folder of ['routes', 'commands', 'database/migrations']) {
            await Promise.all(STRAY_FILES.map((name) => writeFile(join(copy, 'server', folder, name), '\0\0\0\x01Bud1')));
        }

        const [help, server] = await Promise.all([run(['help'], /Usage/), run(['serve', '--port', '0', '--data', join(copy, 'data')], /is running at/)]);

        await Promise.all([help.stop(), server.stop()]);
        expect(help.output()).toContain('restore --from');
    } finally {
        await rm(copy, {recursive: true});
    }
});
