import {buildServer} from '../app.js';
import {readSettings} from '../settings.js';
import {closeOnSignal} from '../shutdown.js';

export const usage = 'serve [--port N] [--host H] [--data DIR] [--tiles DIR]';

export const options = {port: {type: 'string'}, host: {type: 'string'}, data: {type: 'string'}, tiles: {type: 'string'}};

export const run = async (flags) => {
    const server = await buildServer({settings: readSettings(process.env, flags)});
    const url = await server.listen();

    closeOnSignal(server.close);
    console.log(`Tactical Event Companion is running at ${url}`);
};
