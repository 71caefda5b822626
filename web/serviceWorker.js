// Keeps the files of one page (`self.BUILD`, put in front by scripts/build.js), and never an answer of the API.
const {scope} = self.registration;
const CACHE = `${scope} ${self.BUILD.at}`;
const KEPT = self.BUILD.files.map((file) => new URL(`/${file}`, scope).href);
const SLOW_MS = 3000;

const dropOlderBuilds = async () =>
    Promise.all((await caches.keys()).filter((name) => name.startsWith(`${scope} `) && name !== CACHE).map((name) => caches.delete(name)));

// The server's copy wins, so that an upgrade shows at the next load. The kept one stands in when the server is away or slow.
const answer = async (request, file) => {
    const kept = await caches.match(file, {cacheName: CACHE, ignoreVary: true});

    if (!kept || request.url.includes('/assets/')) {
        return kept ?? fetch(request);
    }

    const fresh = fetch(request).then((response) => (response.status < 500 ? response : kept));

    return Promise.race([fresh.catch(() => kept), new Promise((resolve) => setTimeout(resolve, SLOW_MS, kept))]);
};

self.addEventListener('install', (event) =>
    event.waitUntil(
        caches
            .open(CACHE)
            .then((cache) => cache.addAll(KEPT))
            .then(() => self.skipWaiting()),
    ),
);

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds().then(() => self.clients.claim())));

self.addEventListener('fetch', (event) => {
    const address = event.request.url.split(/[?#]/)[0];
    const file = [address, `${address}index.html`, `${address}/index.html`].find((candidate) => KEPT.includes(candidate));

    if (event.request.method === 'GET' && file) {
        event.respondWith(answer(event.request, file));
    }
});
