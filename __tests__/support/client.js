// Talks to a server by its address alone, so it also serves suites that run the server as a process.

import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';

export const PASSWORD = 'correct horse battery';

const isRaw = (body) => ArrayBuffer.isView(body) || typeof body === 'string' || body instanceof FormData;

const readBody = async (response) => {
    const type = response.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await response.arrayBuffer());

    if (bytes.length === 0) {
        return undefined;
    }

    return /json/.test(type) ? JSON.parse(bytes) : /^text\//.test(type) ? bytes.toString() : bytes;
};

/** The body of an answer that must have been a success. */
export const ok = async (pending) => {
    const {status, body} = await pending;

    if (status >= 300) {
        throw new Error(`Expected a success, got ${status}: ${JSON.stringify(body)}`);
    }

    return body;
};

/** Paths are below /api/v1. Each call takes `(path, body, headers)` and gives `{status, body, headers}`. */
export const createClient = (url, {token, user, sockets = []} = {}) => {
    const request = async (method, path, body, headers) => {
        const isJson = body !== undefined && !isRaw(body);
        const response = await fetch(`${url}/api/v1${path}`, {
            method,
            headers: {...(token && {authorization: `Bearer ${token}`}), ...(isJson && {'content-type': 'application/json'}), ...headers},
            body: isJson ? JSON.stringify(body) : body,
        });

        return {status: response.status, body: await readBody(response), headers: Object.fromEntries(response.headers)};
    };

    const connect = (options) =>
        new Promise((resolve, reject) => {
            const socket = io(url, {transports: ['websocket'], auth: {token}, forceNew: true, reconnection: false, ...options});

            sockets.push(socket);
            socket.once('connect', () => resolve(socket)).once('connect_error', reject);
        });

    const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, (...args) => request(verb.toUpperCase(), ...args)]);

    return {token, user, request, connect, ...Object.fromEntries(verbs)};
};

/** `anonymous`, `withToken(token)` and `signUp(name)` for the server at an address. `hangUp()` closes their sockets. */
export const clientsOf = (url) => {
    const sockets = [];
    const anonymous = createClient(url, {sockets});
    const withSession = (session) => createClient(url, {...session, sockets});

    return {
        anonymous,
        withSession,
        withToken: (token) => withSession({token}),
        signUp: async (displayName = 'Alex', email = `${randomUUID()}@example.org`) =>
            withSession(await ok(anonymous.post('/auth/sign-up', {email, password: PASSWORD, displayName}))),
        hangUp: () => sockets.splice(0).forEach((socket) => socket.close()),
    };
};
