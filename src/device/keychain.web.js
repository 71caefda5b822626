// Each tab has its own secrets in sessionStorage, so that one laptop can be signed in as several people.
// So that a sign-in outlasts its tab, localStorage has a copy for each owner. A new tab takes over the newest copy
// that no open tab uses, and otherwise starts signed out.

import {claim, isClaimed} from './tabClaims.web';

const releaseByKey = new Map();

const copyPrefix = (key) => `keychain/${key}/`;

// Where a tab notes the name of its copy. The note stays after a sign-out, so that a reload brings no other user.
const noteKey = (key) => `copyOf/${key}`;

const readCopy = (name) => JSON.parse(localStorage.getItem(name));

const claimCopy = (key, name) => {
    releaseByKey.get(key)?.();
    releaseByKey.set(key, name && claim(name));
};

const takeOverUnusedCopy = async (key) => {
    const names = Object.keys(localStorage).filter((name) => name.startsWith(copyPrefix(key)));
    const claimed = await Promise.all(names.map(isClaimed));
    const [newest] = names
        .filter((_name, index) => !claimed[index])
        .map((name) => ({name, ...readCopy(name)}))
        .sort((one, other) => other.savedAt - one.savedAt);

    if (newest?.secret) {
        sessionStorage.setItem(key, newest.secret);
        sessionStorage.setItem(noteKey(key), newest.name);
    }
};

export const keychain = {
    read: async (key) => {
        if (!releaseByKey.has(key)) {
            if (!sessionStorage.getItem(key) && !sessionStorage.getItem(noteKey(key))) {
                await takeOverUnusedCopy(key);
            }
            claimCopy(key, sessionStorage.getItem(key) && sessionStorage.getItem(noteKey(key)));
        }

        return sessionStorage.getItem(key);
    },

    /** A secret with no `owner` is what a sign-out leaves to be revoked. */
    write: async (key, secret, owner = '') => {
        const name = copyPrefix(key) + owner;

        localStorage.removeItem(sessionStorage.getItem(noteKey(key)) ?? name);
        localStorage.setItem(name, JSON.stringify({secret, savedAt: owner ? Date.now() : 0}));
        sessionStorage.setItem(key, secret);
        sessionStorage.setItem(noteKey(key), name);
        claimCopy(key, name);

        if (owner) {
            // Otherwise the browser may clear unsent writes and maps to make room. It decides, or asks the user.
            navigator.storage?.persist?.().catch(() => {});
        }
    },

    remove: async (key) => {
        const name = sessionStorage.getItem(noteKey(key));

        // The owner may have signed in afresh in another tab.
        if (name && readCopy(name)?.secret === sessionStorage.getItem(key)) {
            localStorage.removeItem(name);
        }
        sessionStorage.removeItem(key);
        sessionStorage.setItem(noteKey(key), copyPrefix(key));
        claimCopy(key, null);
    },
};
