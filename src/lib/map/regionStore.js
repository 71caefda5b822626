import {v4 as uuid} from 'uuid';
import {LIMITS} from '../../../rules/terms';
import {downloadRegion, problemOf, regionProblem} from './regionDownload';
import {openArchiveFile} from './tileArchive';

const RECORDS_KEY = 'regions';
const RETRY_MS = 30000;
const PROGRESS_MS = 200;

/** A region that only lacks a connection goes on by itself. Other failures wait for the user. */
const isInterrupted = ({state, problem}) => state === 'downloading' || problem?.passes;

/** The regions of one user on one server. */
export const openRegionStore = async ({api, device: {files, tabLock}, clock, account: {store, folder}, onChange, onReadyChange}) => {
    const downloads = new Map();
    const archives = new Map();
    const received = new Map();
    let records = (await store.read(RECORDS_KEY)) ?? [];
    let closed = false;
    let retryTimer = null;
    let reportedAt = 0;

    const pathOf = (id) => `${folder}/regions/${id}.pmtiles`;
    const ready = () => records.filter(({state}) => state === 'ready');
    const list = () => records.map((region) => ({...region, receivedBytes: region.state === 'ready' ? region.sizeBytes : (received.get(region.id) ?? 0)}));
    const report = () => !closed && onChange(list());

    const show = (next) => {
        const before = ready().map(({id}) => id);

        records = next;
        report();
        if (
            before.join() !==
            ready()
                .map(({id}) => id)
                .join()
        ) {
            onReadyChange();
        }
    };

    // Another tab of the same user may have changed the list, so each change starts from what is stored.
    const change = (edit) =>
        tabLock.run(`${folder}/regions`, async () => {
            if (!closed) {
                const next = edit((await store.read(RECORDS_KEY)) ?? []);

                await store.write(RECORDS_KEY, next);
                show(next);
            }
        });

    const patching = (id, fields) => (regions) => regions.map((region) => (region.id === id ? {...region, ...fields} : region));

    const noteProgress = (id, bytes) => {
        received.set(id, bytes);
        if (clock.now() - reportedAt >= PROGRESS_MS) {
            reportedAt = clock.now();
            report();
        }
    };

    const fill = async (id, signal) => {
        await change((regions) => regions.map((each) => (each.id === id && each.state === 'failed' ? {...each, state: 'downloading', problem: null} : each)));

        const region = records.find((each) => each.id === id);

        if (region?.state === 'downloading' && !signal.aborted) {
            const onStart = (fields) => change(patching(id, fields));
            const stored = await downloadRegion({api, files, clock, region, path: pathOf(id), signal, onStart, onProgress: (bytes) => noteProgress(id, bytes)});

            await change(patching(id, {state: 'ready', stored}));
            await (region.replaces && remove(region.replaces));
        }
    };

    const fail = async (id, error) => {
        const failure = patching(id, {state: 'failed', problem: problemOf(error)});

        received.set(id, (await files.size(pathOf(id))) ?? 0);
        // A full disk may refuse this write too, and the user must still be told.
        await change(failure).catch(() => show(failure(records)));
        clearTimeout(retryTimer);
        retryTimer = !closed && records.some(isInterrupted) ? setTimeout(resumeInterrupted, RETRY_MS) : null;
    };

    const resume = (id) => {
        if (!downloads.has(id) && !closed) {
            const controller = new AbortController();
            const done = tabLock
                .run(pathOf(id), () => fill(id, controller.signal))
                .catch((error) => !controller.signal.aborted && fail(id, error))
                .finally(() => downloads.delete(id));

            downloads.set(id, {controller, done});
        }
    };

    const resumeInterrupted = () => records.filter(isInterrupted).forEach(({id}) => resume(id));

    const halt = (id) => {
        downloads.get(id)?.controller.abort();

        return downloads.get(id)?.done;
    };

    const remove = async (id) => {
        await halt(id);
        await files.remove(pathOf(id));
        await change((regions) => regions.filter((region) => region.id !== id));
        archives.delete(id);
        received.delete(id);
    };

    const archiveOf = ({id, sizeBytes}) => {
        if (!archives.has(id)) {
            archives.set(id, openArchiveFile(files, pathOf(id), sizeBytes));
        }

        return archives.get(id);
    };

    for (const region of records) {
        const size = (await files.size(pathOf(region.id))) ?? 0;

        received.set(region.id, size);
        // A restored backup or a cleaner app can leave the record without its file.
        if (region.state === 'ready' && size !== region.sizeBytes) {
            await change(patching(region.id, {state: 'failed', problem: {code: 'damaged'}, etag: null}));
        }
    }

    resumeInterrupted();

    return {
        list,
        resume,
        resumeInterrupted,
        remove,

        async add(fields) {
            const region = {...fields, id: uuid(), state: 'downloading', problem: null, etag: null};

            await change((regions) => {
                if (regions.filter(({id}) => id !== region.replaces).length >= LIMITS.regions) {
                    throw regionProblem('tooMany');
                }

                return [...regions, region];
            });
            resume(region.id);

            return region.id;
        },

        async getTile(tile, isWanted = () => true) {
            for (const region of ready().filter(isWanted).reverse()) {
                // An unreadable region must not keep the others, or the server, from drawing the tile.
                const bytes = await archiveOf(region)
                    .getTile(tile)
                    .catch(() => archives.delete(region.id) && null);

                if (bytes) {
                    return bytes;
                }
            }

            return null;
        },

        coverage: (isWanted = () => true) =>
            ready()
                .filter(isWanted)
                .map(({id, name, bbox, stored: {minZoom, maxZoom}, attribution, fictional}) => ({id, name, bbox, minZoom, maxZoom, attribution, fictional})),

        async close() {
            closed = true;
            clearTimeout(retryTimer);
            await Promise.all([...downloads.keys()].map(halt));
        },
    };
};
