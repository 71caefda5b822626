import {addProtocol} from 'maplibre-gl';
import {createChannel} from '../rules/map/channel.js';
import {createBaseTiles} from './baseTiles.js';
import {listenToApp, postToApp, startWorker} from './link.js';
import {createView} from './view.js';

const COMMANDS = ['scene', 'people', 'reloadTiles', 'goHome', 'startOver', 'show', 'showArea'];
const READY_AGAIN_MS = 500;

/** Connects the page to the app, and shows the map once the app has sent its scene. */
export const startPage = ({createDrawing}) => {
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
            view = createView(state, channel, {tiles, createDrawing});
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

    const tiles = createBaseTiles(channel);

    // Android may add its side of the bridge after the page has first said this.
    const announcing = setInterval(() => channel.send('ready'), READY_AGAIN_MS);

    // While the map has the keyboard's focus, the app hears no keys.
    document.addEventListener('keydown', ({key}) => key === 'Escape' && channel.send('escape'));

    startWorker();
    addProtocol('tile', tiles.load);
    listenToApp(channel.receive);
    channel.send('ready');
};
