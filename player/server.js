import {deviceTimeOfFix} from '../rules/positions.js';
import {language, t} from './words.js';

const TIMEOUT_MS = 15000;

let clockOffsetMs = 0;

export const serverTimeOfFix = (timestamp) => deviceTimeOfFix(timestamp, Date.now(), clockOffsetMs) + clockOffsetMs;

// Safari has AbortSignal.timeout only from version 16.
const abortAfter = (delayMs) => {
    const controller = new AbortController();

    setTimeout(() => controller.abort(), delayMs);

    return controller.signal;
};

/** Gives the answer's body. A refusal throws with the server's message and `status`; no connection throws without a status. */
export const ask = async (method, path, body, token, headers) => {
    const response = await fetch(`/api/v1${path}`, {
        method,
        headers: {'content-type': 'application/json', 'accept-language': language, ...(token && {authorization: `Bearer ${token}`}), ...headers},
        body: JSON.stringify(body),
        signal: abortAfter(TIMEOUT_MS),
    }).catch(() => null);
    // A Wi-Fi login page answers too, but without this header.
    const serverTime = Number(response?.headers.get('x-server-time'));

    if (!serverTime) {
        throw new Error(t('offline'));
    }

    clockOffsetMs = serverTime - Date.now();

    const answer = response.status === 204 ? null : await response.json();

    if (!response.ok) {
        throw Object.assign(new Error(answer.message), {status: response.status});
    }

    return answer;
};
