// The native halves of XMLHttpRequest and WebSocket, on Node's. React Native's own JavaScript runs on top of them.
import assert from 'node:assert/strict';

export const createNetwork = ({platform, emit, readFile}) => {
    const sockets = new Map();
    const requests = new Map();

    const bodyOf = ({string, base64, formData}, headers) => {
        if (!formData) {
            return base64 ? Buffer.from(base64, 'base64') : string;
        }

        const form = new FormData();

        // Android refuses any other type, and both phones add the boundary themselves.
        assert.equal(headers.get('content-type') ?? 'multipart/form-data', 'multipart/form-data');
        headers.delete('content-type');
        formData.forEach(({fieldName, uri, name}) => form.append(fieldName, new Blob([readFile(uri)]), name));

        return form;
    };

    const exchange = async (id, {method, url, headers: given, data, responseType}) => {
        const headers = new Headers(given);

        requests.set(id, new AbortController());

        try {
            const response = await fetch(url, {method, headers, body: bodyOf(data, headers), signal: requests.get(id).signal});
            const bytes = Buffer.from(await response.arrayBuffer());

            emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url]);
            emit('didReceiveNetworkData', [id, bytes.toString(responseType === 'base64' ? 'base64' : 'utf8')]);
            emit('didCompleteNetworkResponse', [id, null]);
        } catch (error) {
            emit('didCompleteNetworkResponse', [id, error.message]);
        }
    };

    const sendRequest = {
        android: (method, url, id, headers, data, responseType) => exchange(id, {method, url, headers, data, responseType}),
        ios: (request, tellId) => {
            const id = requests.size + 1;

            tellId(id);
            exchange(id, request);
        },
    };

    return {
        Networking: {sendRequest: sendRequest[platform], abortRequest: (id) => requests.get(id).abort()},
        WebSocketModule: {
            connect: (url, _protocols, _options, id) =>
                sockets.set(
                    id,
                    Object.assign(new WebSocket(url), {
                        onopen: () => emit('websocketOpen', {id, protocol: ''}),
                        onmessage: ({data}) => emit('websocketMessage', {id, type: 'text', data}),
                        onclose: ({code}) => emit('websocketClosed', {id, code, reason: ''}),
                    }),
                ),
            send: (text, id) => sockets.get(id).send(text),
            close: (_code, _reason, id) => sockets.get(id).close(),
        },
    };
};
