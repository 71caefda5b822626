import {useEffect, useImperativeHandle, useRef, useState} from 'react';

// The app and the player app each have their own.
const PAGE = `${import.meta.env.BASE_URL}map.html`;
const RETRY_MS = 3000;
const FILL = {position: 'absolute', width: '100%', height: '100%', border: 0};

const downloadPage = () =>
    fetch(PAGE)
        .then((response) => (response.ok ? response.text() : Promise.reject(new Error(`The map page answered ${response.status}`))))
        .catch(() => new Promise((resolve) => setTimeout(resolve, RETRY_MS)).then(downloadPage));

let download;

// Kept in memory, as a phone keeps it in its bundle, so that a map can open after the network has gone.
const preload = () => (download ??= downloadPage());

/** The map page in a frame with an origin of its own, so it can reach neither the app's storage nor its token. */
export const MapFrame = ({ref, label, onMessage}) => {
    const frame = useRef(null);
    const [page, setPage] = useState(null);

    useImperativeHandle(ref, () => ({postMessage: (text) => frame.current?.contentWindow?.postMessage(text, '*')}), []);

    useEffect(() => {
        preload().then(setPage);
    }, []);

    useEffect(() => {
        const listen = ({source, data}) => source && source === frame.current?.contentWindow && onMessage(data);

        window.addEventListener('message', listen);

        return () => window.removeEventListener('message', listen);
    }, [onMessage]);

    return page && <iframe ref={frame} title={label} sandbox="allow-scripts" srcDoc={page} style={FILL} />;
};

MapFrame.preload = preload;
