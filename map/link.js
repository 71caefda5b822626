import {prewarm, setWorkerCount, setWorkerUrl} from 'maplibre-gl';

/** Starts the renderer's worker, which the page carries as text. */
export const startWorker = () => {
    const code = new Blob([document.getElementById('worker').textContent], {type: 'text/javascript'});

    // The ending asks for a classic worker. A page with no origin cannot start a module worker from a blob.
    setWorkerUrl(`${URL.createObjectURL(code)}#.cjs`);
    setWorkerCount(1);
    prewarm();
};

export const postToApp = (text) => (window.ReactNativeWebView ? window.ReactNativeWebView.postMessage(text) : window.parent.postMessage(text, '*'));

export const listenToApp = (receive) => {
    // A WebView's messages have no source, and come to the document on Android and to the window on iOS.
    const listen = ({source, data}) => (source === null || source === window.parent) && receive(data);

    document.addEventListener('message', listen);
    window.addEventListener('message', listen);
};
