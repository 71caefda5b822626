export const createNetwork = () => ({
    // A browser reports its link by itself, and probes nothing.
    pointAt: () => {},
    subscribe: (listener) => {
        const report = () => listener(navigator.onLine);

        window.addEventListener('online', report);
        window.addEventListener('offline', report);
        report();

        return () => {
            window.removeEventListener('online', report);
            window.removeEventListener('offline', report);
        };
    },
});
