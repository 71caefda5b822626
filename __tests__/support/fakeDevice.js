import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {createLocalLock} from '../../src/device/localLock.js';
import {createFakeCamera, createFakeLocation} from './fakeSensors.js';

/** What a phone keeps when the app is killed. Hand one to a second device to restart the app. */
export const createDisk = () => ({records: new Map(), secrets: new Map(), files: new Map(), capacityBytes: 10e9});

const storageOn = (records) => ({
    getItem: async (key) => records.get(key) ?? null,
    setItem: async (key, value) => {
        records.set(key, value);
    },
    removeItem: async (key) => {
        records.delete(key);
    },
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, records.get(key) ?? null])),
    setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => records.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => records.delete(key)),
    getAllKeys: async () => [...records.keys()],
    clear: async () => records.clear(),
});

const filesOn = (disk) => {
    const freeBytes = () => [...disk.files.values()].reduce((free, bytes) => free - bytes.length, disk.capacityBytes);
    const below = (folder) => [...disk.files.keys()].filter((path) => path.startsWith(`${folder}/`));
    const store = (path, kept, added) => {
        if (added.length > freeBytes()) {
            throw Object.assign(new Error('The disk is full'), {code: 'ENOSPC'});
        }

        disk.files.set(path, new Uint8Array(Buffer.concat([...(kept ? [kept] : []), added])));
    };

    return {
        write: async (path, bytes) => store(path, null, bytes),
        append: async (path, bytes) => store(path, disk.files.get(path), bytes),
        read: async (path, {offset = 0, length = Infinity} = {}) => disk.files.get(path)?.slice(offset, offset + length) ?? null,
        size: async (path) => disk.files.get(path)?.length ?? null,
        move: async (from, to) => {
            const bytes = disk.files.get(from);

            if (!bytes) {
                throw new Error(`No such file: ${from}`);
            }

            disk.files.delete(from);
            disk.files.set(to, bytes);
        },
        remove: async (path) => [path, ...below(path)].forEach((file) => disk.files.delete(file)),
        list: async (folder) => [...new Set(below(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))],
        uri: async (path) => `file:///store/${path}`,
        freeBytes: async () => freeBytes(),
    };
};

const createSwitch = (on) => {
    const listeners = new Set();

    return {
        current: () => on,
        subscribe: (listener) => {
            listeners.add(listener);

            return () => listeners.delete(listener);
        },
        set: (value) => {
            on = value;
            [...listeners].forEach((listener) => listener(on));
        },
    };
};

/**
 * A phone in memory, shaped like `createDevice()`. Tests work it through `disk`, `network.setOnline`, `appState.setActive`,
 * `documents.next` and `documents.saved`, `clipboard.text`, `links.open`, and the controls in fakeSensors.js. Any other option replaces that part.
 */
export const createFakeDevice = ({disk = createDisk(), now = Date.now, online = true, ...replacements} = {}) => {
    const link = createSwitch(online);
    const screen = createSwitch(true);
    const opener = createSwitch(null);
    const secrets = storageOn(disk.secrets);
    const clipboard = {
        text: null,
        copy: async (text) => {
            clipboard.text = text;
        },
    };
    const documents = {
        next: null,
        saved: [],
        pick: async () => documents.next && {name: documents.next.name, size: documents.next.size, part: documents.next},
        save: async (document) => documents.saved.push(document) > 0,
    };

    return {
        disk,
        clipboard,
        documents,
        defaultServerUrl: '',
        locale: 'en-GB',
        storage: storageOn(disk.records),
        files: filesOn(disk),
        keychain: {read: secrets.getItem, write: secrets.setItem, remove: secrets.removeItem},
        network: {
            setOnline: link.set,
            subscribe: (listener) => {
                listener(link.current());

                return link.subscribe(listener);
            },
        },
        appState: {current: screen.current, subscribe: screen.subscribe, setActive: screen.set},
        links: {subscribe: opener.subscribe, open: opener.set, forget: () => {}, openInPhoneApp: null},
        tabLock: createLocalLock(),
        bundled: {read: async (name) => new Uint8Array(await readFile(resolve('public/tiles', name)))},
        location: createFakeLocation(now),
        camera: createFakeCamera(),
        signIn: {providers: ['apple', 'google'], supports: () => true, apple: async () => null, google: async () => null},
        MapFrame: () => null,
        Siren: () => null,
        ...replacements,
    };
};
