// Keeps the files of one page (`self.BUILD`, put in front by scripts/build.js), and never an answer of the API.
// `files` are kept at once. Each of the `parts` is kept once the page has asked for it, and from then on in every later build too.
const {scope} = self.registration;
const CACHE = `${scope} ${self.BUILD.at}`;
const WISHES = `${scope}:parts`;
const {files, parts} = self.BUILD;
const addressOf = (file) => new URL(`/${file}`, scope).href;
const KEPT = [files, ...Object.values(parts)].flat().map(addressOf);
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

const keepFiles = async (wanted) => {
    const cache = await caches.open(CACHE);
    const held = (await cache.keys()).map(({url}) => url);

    await cache.addAll(wanted.map(addressOf).filter((address) => !held.includes(address)));
};

const keepPart = async (name) => {
    await (await caches.open(WISHES)).put(addressOf(name), new Response());
    await keepFiles(parts[name]);
};

const install = async () => {
    const wished = await Promise.all(Object.keys(parts).map(async (name) => ((await caches.match(addressOf(name), {cacheName: WISHES})) ? parts[name] : [])));

    await keepFiles([files, ...wished].flat());
    await self.skipWaiting();
};

const activate = async () => {
    await dropOlderBuilds();
    await self.clients.claim();
    (await self.clients.matchAll()).forEach((page) => page.postMessage('activated'));
};

self.addEventListener('install', (event) => event.waitUntil(install()));

self.addEventListener('activate', (event) => event.waitUntil(activate()));

// One after the other, so that asking again on a slow link downloads nothing twice. The page asks again after a failure.
let keeping = Promise.resolve();

self.addEventListener('message', (event) => {
    keeping = keeping.then(() => keepPart(event.data.keep)).catch(() => {});
    event.waitUntil(keeping);
});

self.addEventListener('fetch', (event) => {
    const address = event.request.url.split(/[?#]/)[0];
    const file = [address, `${address}index.html`, `${address}/index.html`].find((candidate) => KEPT.includes(candidate));

    if (event.request.method === 'GET' && file) {
        event.respondWith(answer(event.request, file));
    }
});
