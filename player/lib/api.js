import {TIMEOUT_MS} from '../../src/lib/scheduling.js';
import {NO_MEMBERSHIP} from './store.js';
import {language, t} from './words.js';

const CLOCK_STEP_MS = 1000;

/** Any text that no other request has. `crypto.randomUUID` needs HTTPS. */
export const newKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** Whether the same request may succeed later. */
export const isPassing = ({status}) => !status || status >= 500;

/** Rejects after 15 s without progress, and not after 15 s in all, which a picture on a weak link would outlast. */
const download = async (address, options, signal) => {
    // Safari has AbortSignal.timeout only from version 16.
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, TIMEOUT_MS);

    signal?.addEventListener('abort', abort);

    try {
        const response = await fetch(address, {...options, signal: controller.signal});
        const reader = response.body?.getReader();
        const chunks = [];

        for (let step = await reader?.read(); step && !step.done; step = await reader.read()) {
            chunks.push(step.value);
            clearTimeout(timer);
            timer = setTimeout(abort, TIMEOUT_MS);
        }

        return {response, body: new Blob(chunks)};
    } finally {
        clearTimeout(timer);
    }
};

/** `request` takes what the staff app's does, so that their shared code works with both. Only a refusal has a `status`. */
export const createApi = ({store, clock, connection}) => {
    const setClock = (serverTime, sentAt) => {
        clock.observe({serverTime, sentAt, receivedAt: clock.now()});

        // Kept for countdowns after a reload with no connection.
        if (Math.abs(clock.offsetMs() - store.get().clockOffsetMs) > CLOCK_STEP_MS) {
            store.save({clockOffsetMs: clock.offsetMs()});
        }
    };

    const refusal = async (status, body, token) => {
        const {
            code,
            field,
            message = t('failed'),
        } = await body
            .text()
            .then(JSON.parse)
            .catch(() => ({}));

        if (status === 401 && token && token === store.get().membership?.token) {
            store.save(NO_MEMBERSHIP);
            store.set({problem: t('join.removed')});
        }

        return Object.assign(new Error(message), {status, code, field});
    };

    const request = async ({method = 'GET', url, params = {}, data, headers, responseType, signal, token = store.get().membership?.token}) => {
        const query = String(new URLSearchParams(Object.entries(params).filter(([, value]) => value)));
        const allHeaders = {
            'accept-language': language,
            ...(data && {'content-type': 'application/json'}),
            ...(token && {authorization: `Bearer ${token}`}),
            ...headers,
        };
        const options = {method, headers: allHeaders, body: data && JSON.stringify(data)};
        const sentAt = clock.now();
        const {response, body} = await download(`/api/v1${url}${query && `?${query}`}`, options, signal).catch(() => ({}));
        // A Wi-Fi login page answers too, but without this header.
        const serverTime = Number(response?.headers.get('x-server-time'));

        if (!serverTime) {
            if (!signal?.aborted) {
                connection.report(false);
            }

            throw new Error(t('offline'));
        }

        // Anything else may have come from the browser's cache.
        if (response.headers.get('cache-control')?.includes('no-store')) {
            setClock(serverTime, sentAt);
            connection.report(true);
        }
        if (!response.ok) {
            throw await refusal(response.status, body, token);
        }

        return responseType === 'arraybuffer' ? body.arrayBuffer() : JSON.parse((await body.text()) || 'null');
    };

    clock.setOffset(store.get().clockOffsetMs);
    connection.subscribe((online) => store.set({offline: !online}));
    window.addEventListener('offline', () => connection.report(false));

    return {request};
};
