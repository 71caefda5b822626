// The page's first script. The app and the worker get ready while the renderer's megabyte of script is still being read.
import {createChannel} from '../rules/map/channel.js';
import {listenToApp, postToApp, workerUrl} from './link.js';

const inbox = [];
let receive = (text) => inbox.push(text);

listenToApp((text) => receive(text));
createChannel({post: postToApp, handlers: {}}).send('ready');

window.headStart = {
    workers: [new Worker(workerUrl())],

    /** Gives the listener the app's messages, from the first on. */
    listen: (listener) => {
        receive = listener;
        inbox.splice(0).forEach((text) => listener(text));
    },
};
