import {setWorkerCount, setWorkerUrl} from 'maplibre-gl';

/** Starts the renderer's worker from the copy inside the page. The suffix makes it a classic worker, the only kind that a page without an origin may start. */
export const installWorker = () => {
    setWorkerUrl(`${URL.createObjectURL(new Blob([document.getElementById('worker').textContent], {type: 'text/javascript'}))}#.cjs`);
    setWorkerCount(1);
};

export const postToApp = (text) => (window.ReactNativeWebView ? window.ReactNativeWebView.postMessage(text) : window.parent.postMessage(text, '*'));

export const listenToApp = (receive) => {
    // A WebView's messages have no source, and come to the document on Android and to the window on iOS.
    const listen = ({source, data}) => (source === null || source === window.parent) && receive(data);

    document.addEventListener('message', listen);
    window.addEventListener('message', listen);
};
