import {SetupError} from './settings.js';

const GRACE_MS = 15000;

/** Lets running requests finish when the process is asked to stop. */
export const closeOnSignal = (close) => {
    let closing;

    // npm passes Ctrl-C on to its child, so one key press can arrive twice.
    const stop = () => {
        setTimeout(() => process.exit(1), GRACE_MS).unref();
        closing ??= close().then(() => process.exit(0));
    };

    process.on('SIGINT', stop);
    process.on('SIGTERM', stop);
};

/** Runs `work(signal)` and aborts the signal on Ctrl-C, so that a command can remove its unfinished files before it ends. */
export const runInterruptibly = async (work, stoppedMessage) => {
    const interruption = new AbortController();

    ['SIGINT', 'SIGTERM'].forEach((name) => process.on(name, () => interruption.abort()));

    try {
        return await work(interruption.signal);
    } catch (error) {
        throw interruption.signal.aborted ? new SetupError(stoppedMessage) : error;
    }
};
