import {addProtocol, prewarm} from 'maplibre-gl';
import {createChannel} from '../rules/map/channel.js';
import {tileLoader} from './baseTiles.js';
import {loadFont} from './fonts.js';
import {installWorker, listenToApp, postToApp} from './link.js';
import {createView} from './view.js';

const COMMANDS = ['scene', 'people', 'reloadTiles', 'goHome', 'show'];
const READY_AGAIN_MS = 500;

let view = null;
let lost = false;

const giveUp = (reason) => {
    lost = true;
    channel.send(reason);
};

const start = (state) => {
    if (view || lost) {
        return;
    }

    clearInterval(announcing);

    try {
        view = createView(state, channel.send);
    } catch (error) {
        console.error(error);
        giveUp('failed');

        return;
    }

    // For tests and the inspector.
    window.map = view.map;
    view.map.once('render', () => channel.send('shown'));
    // The system may never give the context back, so the app starts a new page.
    view.map.once('webglcontextlost', () => giveUp('lost'));
};

const forward = (command) => [command, (data) => view?.ready.then(() => lost || view.commands[command](data))];

const channel = createChannel({post: postToApp, handlers: {start, ping: () => !lost, ...Object.fromEntries(COMMANDS.map(forward))}});

// Android may add its side of the bridge after this script has run.
const announcing = setInterval(() => channel.send('ready'), READY_AGAIN_MS);

listenToApp(channel.receive);
channel.send('ready');
installWorker();
addProtocol('tile', tileLoader(channel));
addProtocol('font', loadFont);
prewarm();
