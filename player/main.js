import {homeView, sharingStatus} from './homeView.js';
import {joinView} from './joinView.js';
import {orderView} from './orderView.js';
import {stopScanning} from './scanner.js';
import {keepSharing} from './sharing.js';
import {language} from './words.js';

const main = document.querySelector('main');

let shown;

const show = (view, subject) => {
    shown = view;
    stopScanning();
    main.replaceChildren(...view(go, subject).flat(Infinity).filter(Boolean));
};

const go = {
    home: () => show(homeView),
    order: (order) => show(orderView, order),
    join: (code) => show(joinView, code),
};

const redrawHome = () => shown === homeView && go.home();

document.documentElement.lang = language;
go.home();
keepSharing({onStatus: (text) => (sharingStatus.textContent = text), onEnded: redrawHome});
window.addEventListener('storage', redrawHome);

// Without it (on plain HTTP, or in a private window) the page still runs, and only a reload needs the server.
// The worker lies beside the folder, so that its scope takes in the address without a slash.
navigator.serviceWorker?.register('/play-sw.js', {scope: '/play'}).catch(() => {});
