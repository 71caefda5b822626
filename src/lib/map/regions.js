import {overlaps} from '../../../rules/boxes';
import {createEmitter} from '../emitter';
import {checkRoom, problemOf, regionProblem, regionQuery} from './regionDownload';
import {openRegionStore} from './regionStore';

const rejectAsProblem = (error) => Promise.reject(problemOf(error));

/** Offline regions: each is one archive, cut by the server and kept as a file. They belong to whoever is signed in. */
export const createRegions = (services) => {
    const {api, device, clock, realtime} = services;
    const {on, fire} = createEmitter();
    let opened = null;

    const store = () => {
        const {account} = services;
        const listeners = {onChange: (list) => fire('change', list), onReadyChange: () => fire('ready')};

        // Storage that cannot be read must not blank an online map. The next call tries again.
        opened ??= account && openRegionStore({api, device, clock, account, ...listeners}).catch(() => (opened = null));

        return opened;
    };

    const close = async () => {
        const closing = opened;

        opened = null;
        await (await closing)?.close();
    };

    const askAbout = (area, signal) => api.request({url: '/regions/estimate', params: regionQuery(area), signal});

    const estimate = async (area, signal) => (await askAbout(area, signal)).sizeBytes;

    /** `eventId` and `mapId` name an event's own map. `replaces` is a region that goes once this one is ready. */
    const download = async ({name, bbox, minZoom, maxZoom, eventId, mapId, replaces}) => {
        const regions = await store();
        const area = {bbox, minZoom, maxZoom, eventId};
        const [sizeBytes, coverage] = await Promise.all([estimate(area), api.request({url: '/tiles/coverage', params: {eventId}})]);
        const sources = coverage.archives.filter((archive) => overlaps(archive.bbox, bbox));

        if (sources.length === 0 || sizeBytes === 0) {
            throw regionProblem('noData');
        }
        await checkRoom(device.files, sizeBytes);

        // Offline there is nobody to ask whose data this is.
        const attribution = [...new Set(sources.map((archive) => archive.attribution))].join(' · ');

        return regions.add({name, ...area, mapId, replaces, sizeBytes, attribution, fictional: sources.every(({fictional}) => fictional)});
    };

    const resumeInterrupted = async () => (await store())?.resumeInterrupted();

    const unsubscribes = [realtime.on('connect', resumeInterrupted), device.appState.subscribe((active) => active && resumeInterrupted())];

    return {
        /** This and `download` reject with `{code, message?}`. */
        estimate: (area, signal) => estimate(area, signal).catch(rejectAsProblem),
        download: (area) => download(area).catch(rejectAsProblem),
        /** Whether the server would now cut other bytes for this region. False if it cannot be asked. */
        hasChanged: (region, signal) =>
            askAbout(region, signal).then(
                ({version}) => `"${version}"` !== region.etag,
                () => false,
            ),
        resume: async (id) => (await store())?.resume(id),
        remove: async (id) => (await store())?.remove(id),
        list: async () => (await store())?.list() ?? [],
        getTile: async (tile, isWanted) => (await store())?.getTile(tile, isWanted) ?? null,
        coverage: async (isWanted) => (await store())?.coverage(isWanted) ?? [],
        subscribe: (listener) => on('change', listener),
        onReadyChange: (listener) => on('ready', listener),
        close,

        stop() {
            unsubscribes.forEach((unsubscribe) => unsubscribe());

            return close();
        },
    };
};
