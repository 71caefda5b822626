// Heavy work runs in worker threads, since the main thread carries every event's messages.
//
// A task that passes its cap on time or memory loses its thread and is refused; other tasks go on. Threads start on first
// use and end when idle. A task never opens the database: stopping a thread inside SQLite's addon can end the process.

import {MessageChannel} from 'node:worker_threads';
import pLimit from 'p-limit';
import {Piscina} from 'piscina';
import {workerProblems as problems} from '../../rules/problems/workers.js';
import {unpackProblem} from './problems.js';

const THREAD_FILE = new URL('thread.js', import.meta.url).href;
const TASKS_FOLDER = new URL('tasks/', import.meta.url);
const IDLE_MS = 20000;

// Each waiting task holds its upload in memory.
const MOST_WAITING = 16;

/** Imports, exports and prints, for which someone is waiting. */
export const SHORT_TASKS = {threads: 2, seconds: 60, heapMb: 512};

/** Work of minutes has threads of its own, so that it holds up no import. */
export const LONG_TASKS = {threads: 1, seconds: 30 * 60, heapMb: 1024};

export const createWorkerPool = ({threads, seconds, heapMb, folder = TASKS_FOLDER}, log) => {
    // Tasks wait here and not inside Piscina, so that the time cap counts only their own work.
    const queue = pLimit(threads);
    const unfinished = new Set();
    let piscina;

    const startPiscina = () =>
        new Piscina({
            filename: THREAD_FILE,
            minThreads: 0,
            maxThreads: threads,
            idleTimeout: IDLE_MS,
            resourceLimits: {maxOldGenerationSizeMb: heapMb},
            atomics: 'disabled',
            recordTiming: false,
        }).on('error', (err) => log.error({err}, 'A worker thread failed'));

    const runInThread = async (task, calls, stop) => {
        stop.signal.throwIfAborted();
        piscina ??= startPiscina();

        const {port1: inbox, port2: port} = new MessageChannel();
        const timer = setTimeout(() => stop.abort(problems.tookTooLong({seconds})), seconds * 1000);

        inbox.on('message', async ({name, argument, replyPort}) => {
            try {
                replyPort.postMessage(await calls[name](argument));
            } catch (error) {
                stop.abort(error);
            }
        });

        try {
            return await piscina.run({...task, port}, {transferList: [port], signal: stop.signal});
        } catch (error) {
            throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? problems.neededTooMuchMemory() : error;
        } finally {
            clearTimeout(timer);
            inbox.close();
            await Promise.allSettled(Object.values(calls).map((call) => call.close?.()));
        }
    };

    /**
     * Runs the default export of tasks/NAME.js as `task(input, call)`, and gives its result or throws its Problem.
     * `input` is an object of plain data and Buffers. `await call(name, argument)` in the task runs `calls[name]` on this
     * thread, to report progress or to fetch a page of rows. A call's `close`, if it has one, is run at the end.
     * Aborting `signal` rejects at once, with its reason.
     */
    const run = async (name, input, {calls = {}, signal} = {}) => {
        signal?.throwIfAborted();
        if (queue.pendingCount >= MOST_WAITING) {
            throw problems.serverBusy();
        }

        const stop = new AbortController();
        const cancel = () => stop.abort(signal.reason);
        const stopped = new Promise((_resolve, reject) => stop.signal.addEventListener('abort', () => reject(stop.signal.reason)));
        const task = {file: new URL(`${name}.js`, folder).href, input};

        signal?.addEventListener('abort', cancel);
        unfinished.add(stop);
        try {
            const {result, problem} = await Promise.race([stopped, queue(runInThread, task, calls, stop)]);

            if (problem) {
                throw unpackProblem(problem);
            }

            return result;
        } finally {
            signal?.removeEventListener('abort', cancel);
            unfinished.delete(stop);
        }
    };

    const close = async () => {
        unfinished.forEach((stop) => stop.abort(problems.serverBusy()));
        await piscina?.destroy();
    };

    return {run, close};
};
