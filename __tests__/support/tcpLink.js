import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** A proxy on loopback in front of a database. It can go silent as a power cut does: nothing is closed, and nothing arrives. */
export const createTcpLink = async (targetUrl) => {
    const url = new URL(targetUrl);
    const target = {host: url.hostname, port: Number(url.port)};
    const pairs = new Set();
    let isSilent = false;

    const proxy = createServer((near) => {
        const pair = {near, far: connect(target), isLost: isSilent};

        pairs.add(pair);
        for (const [from, to] of [
            [pair.near, pair.far],
            [pair.far, pair.near],
        ]) {
            from.setNoDelay().on('error', () => {});
            from.on('data', (bytes) => pair.isLost || to.write(bytes)).on('close', () => pair.isLost || to.destroy());
        }
    });

    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    url.port = proxy.address().port;

    return {
        url: url.href,
        silence: () => {
            isSilent = true;
            for (const pair of pairs) {
                pair.isLost = true;
                pair.far.destroy();
            }
        },
        /** New connections work again. Those from before stay silent. */
        restore: () => {
            isSilent = false;
        },
        close: async () => {
            pairs.forEach(({near, far}) => [near, far].forEach((socket) => socket.destroy()));
            await once(proxy.close(), 'close');
        },
    };
};
