// Lets a tab see which names other open tabs have claimed. A claim ends with its tab, even in a crash.

const ANSWER_WITHIN_MS = 500;

const withLocks = {
    claim: (name) => {
        let release;
        const released = new Promise((resolve) => (release = resolve));

        navigator.locks.request(name, {mode: 'shared'}, () => released);

        return release;
    },
    isClaimed: async (name) => (await navigator.locks.query()).held.some((lock) => lock.name === name),
};

// Plain HTTP has no Web Locks, so the tabs are asked.
const withMessages = {
    claim: (name) => {
        const channel = new BroadcastChannel(name);

        channel.onmessage = ({data}) => data === 'anyone?' && channel.postMessage('claimed');

        return () => channel.close();
    },
    isClaimed: (name) => {
        const channel = new BroadcastChannel(name);

        return new Promise((resolve) => {
            channel.onmessage = ({data}) => data === 'claimed' && resolve(true);
            channel.postMessage('anyone?');
            setTimeout(resolve, ANSWER_WITHIN_MS, false);
        }).finally(() => channel.close());
    },
};

/** `claim(name)` gives the function that ends the claim. */
export const {claim, isClaimed} = navigator.locks ? withLocks : withMessages;
