/** Whether the page is on screen, in the shape of the staff app's `appState`. */
export const appState = {
    current: () => !document.hidden,
    subscribe: (listener) => listen(document, 'visibilitychange', () => listener(!document.hidden)),
};

/** Gives the function that stops listening. */
export const listen = (target, type, listener) => {
    target.addEventListener(type, listener);

    return () => target.removeEventListener(type, listener);
};

/** Runs `work` now, at an interval, when the network returns and when the page comes back on screen. Gives the function that stops it. */
export const keepTrying = (intervalMs, work) => {
    const timer = setInterval(work, intervalMs);
    const stops = [() => clearInterval(timer), listen(window, 'online', () => work()), appState.subscribe((visible) => visible && work())];

    work();

    return () => stops.forEach((stop) => stop());
};
