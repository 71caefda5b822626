import axios from 'axios';
import {strFromU8} from 'fflate';
import {createEmitter} from '../emitter';
import {TIMEOUT_MS} from '../scheduling';

// An upload's progress counts what the system has taken into its buffer, which a weak link then needs time to empty.
const SEND_BUFFER_BYTES = 512 * 1024;
const SLOWEST_BYTES_PER_MS = 4;

/** `kind` is 'refused' (the server said no), 'offline' or 'timeout'. The message is worded for the user. */
export class ApiError extends Error {
    constructor({kind, status, code, message, field}) {
        super(message);
        Object.assign(this, {name: 'ApiError', kind, status, code, field});
    }
}

// axios sends a view's whole buffer, which may hold more than the view.
const exactBody = (data) => (ArrayBuffer.isView(data) ? new Uint8Array(data).buffer : data);

// The refusal of a download arrives as bytes or text. Hermes has no TextDecoder, which fflate does without.
const refusalBody = (data) => {
    const body = data?.byteLength === undefined ? data : strFromU8(new Uint8Array(data));

    try {
        return (typeof body === 'string' ? JSON.parse(body) : body) ?? {};
    } catch {
        return {};
    }
};

export const createApi = ({clock, connection, translator}) => {
    const {on, fire} = createEmitter();
    const underWay = new Set();
    let target = {serverUrl: null, token: null};

    const failure = (kind, code = kind) => new ApiError({kind, code, message: translator.t(`sync:problem.${code}`)});

    const exchange = async ({method = 'GET', url, data, params, headers, responseType, signal, onProgress, extraWaitMs, token = target.token}) => {
        const controller = new AbortController();
        let timer;
        let stoppedBy;

        const stop = (error) => {
            stoppedBy ??= error;
            controller.abort();
        };
        const cancel = () => stop(failure('offline', 'cancelled'));
        const keepAlive = (extraMs = 0) => {
            clearTimeout(timer);
            timer = setTimeout(() => stop(failure('timeout')), TIMEOUT_MS + extraMs);
        };
        const progress = (direction) => (step) => {
            // axios can report once more after the answer.
            if (underWay.has(cancel)) {
                keepAlive(direction === 'up' ? Math.min(step.loaded, SEND_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS : 0);
                onProgress?.({direction, loaded: step.loaded, total: step.total});
            }
        };

        underWay.add(cancel);
        signal?.addEventListener('abort', cancel);
        keepAlive(extraWaitMs);

        if (signal?.aborted) {
            cancel();
        }

        try {
            const response = await axios.request({
                method,
                url: `${target.serverUrl}/api/v1${url}`,
                data: exactBody(data),
                params,
                responseType,
                headers: {
                    'Accept-Language': translator.language,
                    ...(token ? {Authorization: `Bearer ${token}`} : {}),
                    ...(data === undefined ? {'Content-Type': false} : {}),
                    ...headers,
                },
                signal: controller.signal,
                validateStatus: null,
                onUploadProgress: data === undefined ? undefined : progress('up'),
                onDownloadProgress: progress('down'),
            });

            if (stoppedBy) {
                throw stoppedBy;
            }

            return response;
        } catch {
            throw stoppedBy ?? failure('offline');
        } finally {
            clearTimeout(timer);
            underWay.delete(cancel);
            signal?.removeEventListener('abort', cancel);
        }
    };

    const raw = async (request) => {
        const sentAt = clock.now();
        const signedInAs = request.token === undefined ? target.token : null;
        const response = await exchange(request).catch((error) => {
            if (error.code !== 'cancelled') {
                connection.report(false);
            }

            throw error;
        });
        const {status, headers, data} = response;
        const serverTime = Number(headers['x-server-time']);

        // A Wi-Fi login page or a proxy can answer with any status. Only our server sends its time.
        if (!serverTime) {
            connection.report(false);

            throw failure('offline');
        }

        // Anything else may have come from the system's HTTP cache.
        if (headers['cache-control']?.includes('no-store')) {
            clock.observe({serverTime, sentAt, receivedAt: clock.now()});
            connection.report(true);
        }

        if (status < 400) {
            return response;
        }

        const {code = 'failed', message = translator.t('sync:problem.failed'), field} = refusalBody(data);
        const error = new ApiError({kind: 'refused', status, code, message, field});

        if (status === 401 && signedInAs && signedInAs === target.token) {
            fire('unauthorised', error);
        }

        throw error;
    };

    return {
        raw,
        serverUrl: () => target.serverUrl,
        request: async (request) => (await raw(request)).data,
        onUnauthorised: (listener) => on('unauthorised', listener),

        /** Switches server or user. What is under way is cancelled, so that no answer for one reaches the next. */
        use({serverUrl, token = null}) {
            target = {serverUrl, token};
            [...underWay].forEach((cancel) => cancel());
        },
    };
};
