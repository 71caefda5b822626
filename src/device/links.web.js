const KEY = 'link';

// Storage that is blocked or full costs only the link's way through a reload.
const withStorage = (work) => {
    try {
        return work(sessionStorage);
    } catch {
        return null;
    }
};

// A fragment may hold a secret, so it leaves the address bar and the history at once.
const takeFromAddressBar = () => {
    const {href, hash, pathname, search} = window.location;

    if (hash) {
        withStorage((storage) => storage.setItem(KEY, href));
        window.history.replaceState(window.history.state, '', pathname + search);
    }

    return hash ? href : withStorage((storage) => storage.getItem(KEY));
};

/** A tab keeps its link through reloads, until `forget`. */
export const links = {
    subscribe: (listener) => {
        const report = () => {
            const link = takeFromAddressBar();

            return link && listener(link);
        };

        window.addEventListener('hashchange', report);
        report();

        return () => window.removeEventListener('hashchange', report);
    },
    forget: () => withStorage((storage) => storage.removeItem(KEY)),
    openInPhoneApp: /Android|iPhone|iPad/.test(navigator.userAgent) ? (link) => window.location.assign(link) : null,
};
