import {once} from 'node:events';
import {createServer, request as httpRequest} from 'node:http';
import {connect} from 'node:net';
import {Transform} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';

const PACKET_BYTES = 1400;
const MISSION_ACKNOWLEDGEMENT = /43\d+\[\{"ok":true,"mission"/;

const clearLink = () => ({cut: false, stalled: false, loginStatus: null, sockets: true, breaks: () => false, repliesToLose: 0, speed: null});

/** The network between one phone and a server: a proxy on loopback that a test can spoil. `restore()` undoes everything. */
export const createLink = async (serverUrl) => {
    const {hostname: host, port} = new URL(serverUrl);
    const connections = new Set();
    const webSockets = new Set();
    const requests = [];
    const holds = [];
    const busyUntil = {up: 0, down: 0};
    let state = clearLink();

    // All connections share the bandwidth of their direction, as on a radio.
    const wire = (direction) => {
        let delivered = Promise.resolve();

        return new Transform({
            transform(chunk, _encoding, next) {
                for (let start = 0; start < chunk.length && !state.stalled; start += PACKET_BYTES) {
                    const packet = chunk.subarray(start, start + PACKET_BYTES);
                    const {bitsPerSecond = Infinity, delayMs = 0} = state.speed ?? {};

                    busyUntil[direction] = Math.max(busyUntil[direction], Date.now()) + (packet.length * 8000) / bitsPerSecond;

                    const waitMs = busyUntil[direction] + delayMs / 2 - Date.now();
                    const arrival = waitMs > 0 && sleep(waitMs, null, {ref: false});

                    delivered = delivered.then(() => arrival).then(() => this.push(packet));
                }

                next();
            },
            flush: (done) => delivered.then(() => done()),
        });
    };

    const losesReply = () => state.repliesToLose > 0 && state.repliesToLose-- > 0;

    const forward = (incoming, outgoing, seen) => {
        const hangUp = () => incoming.socket.destroy();
        const onward = httpRequest({host, port, method: incoming.method, path: incoming.url, headers: incoming.headers, agent: false}, async (reply) => {
            reply.on('error', hangUp);
            await Promise.all(holds.filter((hold) => hold.matches(seen)).map((hold) => hold.wait()));

            if (seen.method !== 'GET' && losesReply()) {
                hangUp();
            } else {
                outgoing.writeHead(reply.statusCode, reply.headers);
                reply.pipe(wire('down')).pipe(outgoing);
            }
        });

        onward.on('error', hangUp);
        outgoing.on('close', () => onward.destroy());
        incoming.pipe(wire('up')).pipe(onward);
    };

    const proxy = createServer((incoming, outgoing) => {
        const seen = {method: incoming.method, path: incoming.url.replace('/api/v1', ''), headers: incoming.headers};

        requests.push(seen);

        if (state.breaks(seen)) {
            incoming.socket.destroy();
        } else if (state.loginStatus) {
            outgoing.writeHead(state.loginStatus, {'content-type': 'text/html'}).end('<h1>Welcome to the camp Wi-Fi</h1>');
        } else if (!state.stalled) {
            forward(incoming, outgoing, seen);
        }
    });

    // Closing an idle connection could cross with the phone's next request on it.
    proxy.keepAliveTimeout = 0;

    proxy.on('connection', (socket) => {
        connections.add(socket);
        socket.on('close', () => connections.delete(socket)).on('error', () => {});

        if (state.cut) {
            socket.destroy();
        }
    });

    proxy.on('upgrade', (incoming, socket) => {
        if (state.loginStatus || !state.sockets) {
            socket.destroy();

            return;
        }

        const onward = connect({host, port, noDelay: true});
        const [up, down] = [wire('up'), wire('down')];
        const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}\r\n`);

        webSockets.add(socket);
        socket.on('end', () => socket.destroy()).on('close', () => webSockets.delete(socket) && onward.destroy());
        onward.on('error', () => socket.destroy()).on('data', (chunk) => MISSION_ACKNOWLEDGEMENT.test(chunk) && losesReply() && socket.destroy());
        up.write(`GET ${incoming.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
        socket.pipe(up).pipe(onward).pipe(down).pipe(socket);
    });

    await once(proxy.listen(0, '127.0.0.1'), 'listening');

    const drop = (sockets) => [...sockets].forEach((socket) => socket.destroy());

    const spoil = (changes, dropped = []) => {
        Object.assign(state, changes);
        drop(dropped);
    };

    return {
        url: `http://127.0.0.1:${proxy.address().port}`,
        /** Every HTTP request so far, as `{method, path, headers}`. */
        requests,
        openSockets: () => webSockets.size,
        cut: () => spoil({cut: true}, connections),
        /** Takes everything and answers nothing. */
        stall: () => spoil({stalled: true}),
        /** `delayMs` is for the round trip. */
        slow: (speed) => spoil({speed}),
        showLoginPage: (status = 200) => spoil({loginStatus: status}, connections),
        refuseSockets: () => spoil({sockets: false}, webSockets),
        dropSockets: () => drop(webSockets),
        breakRequests: (matches) => spoil({breaks: matches}),
        /** The next writes reach the server, and the connection breaks before their answers. */
        loseReplies: (count = 1) => spoil({repliesToLose: count}),

        /** Keeps back the server's answers to matching requests. `held` resolves when the first is in. */
        holdReplies(matches) {
            const hold = {matches};
            const released = new Promise((resolve) => (hold.release = resolve));
            const held = new Promise((resolve) => {
                hold.wait = () => {
                    resolve();

                    return released;
                };
            });

            holds.push(hold);

            return {held, release: hold.release};
        },

        restore() {
            drop(state.stalled ? connections : []);
            state = clearLink();
            holds.splice(0).forEach((hold) => hold.release());
        },

        async close() {
            spoil({cut: true}, connections);
            await once(proxy.close(), 'close');
        },
    };
};
