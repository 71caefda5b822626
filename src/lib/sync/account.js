import {createOutboxRecords} from '../../database/outboxRecords';
import {trimWholeForms} from '../../database/wholeFormEdits';
import {createCache} from './cache';
import {createDelivery} from './delivery';
import {createEmitter} from '../emitter';
import {createOutbox} from './outbox';
import {createSingleFlight} from '../scheduling';

/** A server's address as part of a key or a file name. No two addresses share one. */
export const serverKey = (serverUrl) => serverUrl.replace(/[^a-z0-9.-]/g, (letter) => `_${letter.charCodeAt(0).toString(16)}_`);

/**
 * Everything that belongs to one user on one server. Work that began for it checks `closed` before it touches the store.
 * `track(item, deliver)` wraps each send, to take its answer in.
 */
export const openAccount = ({serverUrl, userId, track, callerWaitsMs}, {device, deviceStore, api, realtime, clock, connection, translator}) => {
    const {on, fire} = createEmitter();
    const folder = `users/${serverKey(serverUrl)}/${userId}`;
    const records = deviceStore.within(`${folder}/`);
    const deliver = createDelivery({api, realtime, files: device.files, clock, translator});
    const describeProblem = (code) => ({kind: 'device', code, message: translator.t(`sync:problem.${code}`)});
    const outboxRecords = createOutboxRecords(records.within('outbox/'), () => describeProblem('damaged'));

    const account = {
        on,
        folder,
        closed: false,
        store: records.within('own/'),
        drafts: records.within('cache/content/'),
        fetches: createSingleFlight(),
        cache: createCache({records: records.within('cache/'), onHealth: (healthy) => fire('cacheHealth', healthy)}),
        outbox: createOutbox({
            records: outboxRecords,
            describeProblem,
            files: device.files,
            clock,
            connection,
            callerWaitsMs,
            exclusively: (work) => device.tabLock.run(`${folder}/outbox`, work),
            send: (item, signal) => track(item, () => deliver(item, signal)),
        }),

        async loadOutbox() {
            await trimWholeForms(records, outboxRecords, describeProblem('checkOldEdit'));
            await account.outbox.reload();
        },

        close() {
            account.closed = true;

            return Promise.all([account.outbox.close(), account.cache.close()]);
        },

        wipeCache: () => account.cache.wipe(),
        wipe: () => Promise.all([account.cache.wipe().finally(() => records.removeAll()), device.files.remove(folder)]),
    };

    return account;
};
