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

    const estimate = async (area, signal) => {
        const {sizeBytes} = await api.request({url: '/regions/estimate', params: regionQuery(area), signal});

        return sizeBytes;
    };

    const download = async ({name, bbox, minZoom, maxZoom}) => {
        const regions = await store();
        const [sizeBytes, coverage] = await Promise.all([estimate({bbox, minZoom, maxZoom}), api.request({url: '/tiles/coverage'})]);
        const sources = coverage.archives.filter((archive) => overlaps(archive.bbox, bbox));

        if (sources.length === 0 || sizeBytes === 0) {
            throw regionProblem('noData');
        }
        await checkRoom(device.files, sizeBytes);

        // Offline there is nobody to ask whose data this is.
        const attribution = [...new Set(sources.map((archive) => archive.attribution))].join(' · ');

        return regions.add({name, bbox, minZoom, maxZoom, sizeBytes, attribution, fictional: sources.every(({fictional}) => fictional)});
    };

    const resumeInterrupted = async () => (await store())?.resumeInterrupted();

    const unsubscribes = [realtime.on('connect', resumeInterrupted), device.appState.subscribe((active) => active && resumeInterrupted())];

    return {
        /** This and `download` reject with `{code, message?}`. */
        estimate: (area, signal) => estimate(area, signal).catch(rejectAsProblem),
        download: (area) => download(area).catch(rejectAsProblem),
        resume: async (id) => (await store())?.resume(id),
        remove: async (id) => (await store())?.remove(id),
        list: async () => (await store())?.list() ?? [],
        getTile: async (tile) => (await store())?.getTile(tile) ?? null,
        coverage: async () => (await store())?.coverage() ?? [],
        subscribe: (listener) => on('change', listener),
        onReadyChange: (listener) => on('ready', listener),
        close,

        stop() {
            unsubscribes.forEach((unsubscribe) => unsubscribe());

            return close();
        },
    };
};
