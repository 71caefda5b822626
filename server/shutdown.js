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
