import pLimit from 'p-limit';
import {v4 as uuid} from 'uuid';
import {toProblem} from '../../utils/toProblem';
import {createEmitter} from '../emitter';
import {createOwnRevisions, refusalsSettledBy, replaced, stepsBehind, unblocked} from './outboxOrder';
import {createRetries, orAfter} from '../scheduling';

const PARALLEL_SENDS = 3;
const CALLER_WAITS_MS = 3000;
const WORTH_RETRYING = [401, 408, 429];

const isFinal = ({kind, status}) => kind === 'refused' && status < 500 && !WORTH_RETRYING.includes(status);

const inOrder = (items) => items.sort((a, b) => a.order - b.order);

/**
 * One user's durable writes; docs/developers/offline.md describes an item. `send(item, signal)` delivers one and takes in the answer,
 * and the item leaves the disk only after that. Fires `change` with all items, and `refused` with one that was refused or taken back.
 */
export const createOutbox = ({records, files, clock, connection, exclusively, send, describeProblem, callerWaitsMs = CALLER_WAITS_MS}) => {
    const {on, fire} = createEmitter();
    const enqueue = pLimit(1);
    const ownRevisions = createOwnRevisions();
    const sending = new Map();
    const retries = createRetries(() => drain());
    const callers = new Map();
    const addedHere = new Set();
    let items = [];
    let closed = false;
    let draining = false;
    let sendNext = () => startWithoutLock();

    const find = (id) => items.find((item) => item.id === id);
    const waiting = () => items.filter((item) => !item.refused);
    const due = () => (closed ? [] : unblocked(waiting()).filter(({id}) => !sending.has(id) && !retries.isWaiting(id)));

    const show = (next) => {
        items = next;

        if (!closed) {
            fire('change', items);
        }
    };

    const hide = (id) => show(items.filter((item) => item.id !== id));

    const replace = (changed) => show(items.map((item) => (item.id === changed.id ? changed : item)));

    const save = async (changed) => {
        await records.write(changed);
        replace(changed);
    };

    // A photo left behind goes at sign-out, with the user's folder.
    const deletePhoto = ({photo}) => photo && files.remove(photo.path).catch(() => {});

    const remove = async (item) => {
        await records.remove(item.id);
        retries.forget(item.id);
        hide(item.id);
        await deletePhoto(item);
    };

    // One that is on its way cannot be taken back, so its successor follows it. One that cannot be removed is sent in order.
    const dropReplaced = async () => {
        for (const item of replaced(items).filter(({id}) => !sending.has(id))) {
            await remove(item).catch(() => {});
        }
    };

    const settleSent = async (item, result) => {
        ownRevisions.note(item, result);

        for (const later of waiting()) {
            if (later.id !== item.id && ownRevisions.rebase(later) !== later) {
                await save(ownRevisions.rebase(later));
            }
        }

        for (const settled of [...refusalsSettledBy(item, items), item]) {
            await remove(settled);
        }

        callers.get(item.id)?.({state: 'sent', result});
    };

    // Before the edit itself leaves the queue, so that a crash cannot let them through.
    const refuseStepsBehind = async (edit) => {
        for (const step of stepsBehind(edit, items)) {
            await settleRefused(step, describeProblem('editNotSaved'));
        }
    };

    // Stored as refused before anyone is told, so that a crash can neither send it after all nor hide the refusal.
    const settleRefused = async (item, problem) => {
        const refused = {...item, refused: true, problem};
        const isQuiet = item.quiet || item.quietRefusal;

        await refuseStepsBehind(item);
        await (isQuiet || records.write(refused));

        const caller = callers.get(item.id);

        caller?.({state: 'refused', problem});
        await (isQuiet || (caller && !item.alwaysListed) ? remove(item) : replace(refused));
        fire('refused', item);
    };

    const settleFailed = async (item, problem) => {
        retries.failed(item.id, {backOff: !item.urgent});
        callers.get(item.id)?.({state: 'waiting'});
        replace({...item, problem});
        // Only the count of attempts is lost if the disk is full.
        await records.write({...item, problem}).catch(() => {});
    };

    const hasExpired = ({expiresAfterMs, createdAt, requeuedAt = createdAt}) => clock.now() - Date.parse(requeuedAt) > expiresAfterMs;

    const attempt = async (id, signal) => {
        const settle = (step, outcome) => enqueue(() => !closed && find(id) && step({...find(id), attempts: find(id).attempts + 1}, outcome));

        try {
            // Another tab may have sent, changed or cancelled it since.
            const stored = await records.read(id);

            if (!stored || stored.refused) {
                await reload();
            } else if (hasExpired(stored)) {
                await settle(settleRefused, describeProblem('expired'));
            } else if (!closed) {
                await settle(settleSent, await send({...stored, restored: !addedHere.has(id)}, signal));
            }
        } catch (error) {
            const problem = toProblem(error);

            if (!signal.aborted) {
                await settle(isFinal(problem) ? settleRefused : settleFailed, problem).catch(() => settle(settleFailed, problem));
            }
        }
    };

    // A photo can fill a weak link for minutes. It starts again once the urgent write is through.
    const interruptPhotos = () => sending.forEach((controller, id) => find(id)?.photo && controller.abort());

    const startDue = (candidates = due()) => {
        for (const item of candidates) {
            const urgentUnderWay = [...sending.keys()].some((id) => find(id)?.urgent);

            // Not for a write that the server keeps failing on, or no photo would ever finish.
            if (item.urgent && item.problem?.kind !== 'refused') {
                interruptPhotos();
            }

            if (item.urgent || (!urgentUnderWay && sending.size < PARALLEL_SENDS)) {
                const controller = new AbortController();

                sending.set(item.id, controller);
                attempt(item.id, controller.signal).finally(() => {
                    enqueue(async () => {
                        sending.delete(item.id);
                        await (closed || dropReplaced());
                        sendNext();
                    });
                });
            }
        }
    };

    // Another tab may hold the lock for a whole photo. An urgent write that follows no other is safe without it, by its key.
    const startWithoutLock = () => startDue(due().filter(({urgent, after}) => urgent && after.length === 0));

    const sendWhileDue = () =>
        new Promise((finish) => {
            sendNext = () => {
                startDue();

                if (sending.size === 0) {
                    draining = false;
                    sendNext = startWithoutLock;
                    finish();
                }
            };
            sendNext();
        });

    const drain = () => {
        if (draining) {
            sendNext();
        } else if (due().length > 0) {
            draining = true;
            startWithoutLock();
            exclusively(sendWhileDue);
        }
    };

    const reload = () =>
        enqueue(async () => {
            show(inOrder(await records.readAll()));
            await dropReplaced();
        });

    const store = async (write) => {
        if (closed) {
            throw new Error('The user has signed out.');
        }

        const now = clock.now();
        const item = ownRevisions.rebase({
            ...write,
            id: uuid(),
            createdAt: new Date(now).toISOString(),
            order: Math.max(now, (items.at(-1)?.order ?? 0) + 1),
            attempts: 0,
            hasPhoto: Boolean(write.photo),
        });

        await records.write(item);
        addedHere.add(item.id);
        show([...items, item]);
        await dropReplaced();

        return item;
    };

    const requeue = async (item) => {
        await save({...item, refused: false, problem: undefined, requeuedAt: new Date(clock.now()).toISOString()});
        retries.forget(item.id);
    };

    return {
        on,
        reload,

        /** Rejects if the write cannot be stored. Otherwise resolves to `{state: 'sent' | 'waiting' | 'refused', result?, problem?}`. */
        async add(write) {
            const {id} = await enqueue(() => store(write));
            const answered = new Promise((resolve) => callers.set(id, resolve));

            drain();

            try {
                return connection.isOnline() ? await orAfter(callerWaitsMs, {state: 'waiting'}, answered) : {state: 'waiting'};
            } finally {
                callers.delete(id);
            }
        },

        /** Ends the back-off of the items that match. */
        wake(matches = () => true) {
            items.filter(matches).forEach(({id}) => (sending.has(id) ? retries.excuse(id) : retries.end(id)));
            drain();
        },

        dismiss: (id) => enqueue(() => find(id)?.refused && remove(find(id))),

        /** Takes a waiting write out of the queue. An attempt whose reply was lost may have reached the server all the same. */
        takeBack: (id) =>
            enqueue(async () => {
                const item = find(id);

                if (item) {
                    await refuseStepsBehind(item);
                    await remove(item);
                    sending.get(id)?.abort();
                    fire('refused', item);
                    drain();
                }
            }),

        /** Queues a refused write again. The server keeps no refusal, so its idempotency key is still unused. */
        async sendAgain(id) {
            await enqueue(() => find(id)?.refused && requeue(find(id)));
            drain();
        },

        async sendWithoutPhoto(id) {
            await enqueue(async () => {
                const item = find(id);

                if (item?.photo) {
                    await requeue({...item, photo: undefined, hasPhoto: false});
                    sending.get(id)?.abort();
                    await deletePhoto(item);
                }
            });
            drain();
        },

        /** Resolves once nothing more will be written. */
        close() {
            closed = true;
            sending.forEach((controller) => controller.abort());
            retries.forgetAll();
            callers.forEach((caller) => caller({state: 'waiting'}));

            return enqueue(() => {});
        },
    };
};
