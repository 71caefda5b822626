import {toProblem} from '../utils/toProblem';
import {commit} from './cached';
import {loadEnded, loadStarted} from './loads';
import {foundCurrent} from './records';

const sameObjects = (a, b) => a.length === b.length && a.every((object, index) => object === b[index]);

/**
 * Makes `get(url, {held, take})`. It gives what `take({body, changedSince, took})` gives, or true if the server has nothing new.
 * `held()` lists the store's objects that the answer fills. An ETag is sent only while those are exactly as its answer left them.
 */
const createGet =
    (account, api) =>
    async (url, {held = () => [], take}) => {
        const before = held();
        const last = account.etags.get(url);
        const asked = account.freshness.mark();
        const {status, headers, data} = await api.raw({url, headers: last && sameObjects(last.held, before) ? {'If-None-Match': last.etag} : {}});

        if (account.closed || status === 304) {
            return true;
        }

        let undisturbed = before.length > 0 && sameObjects(before, held());

        const changedSince = (id) => {
            undisturbed &&= !asked.changedSince(id);

            return asked.changedSince(id);
        };
        const isCurrent = take({...asked, body: data, changedSince});

        account.etags.set(url, undisturbed && isCurrent && headers.etag ? {etag: headers.etag, held: held()} : null);

        return isCurrent;
    };

/** One fetch per key at a time, with its loading state. `work(get)` gives false if its answer was out of date on arrival. Never throws. */
export const load = (key, work) => async (dispatch, getState, services) => {
    const {account, api, clock, realtime} = services;
    const isFollowUp = Boolean(account?.fetches.underWay(key));

    await account?.fetches.run(key, async () => {
        // A second silent wait straight after the first would hide the time-out and its retry action.
        if (account.closed || (isFollowUp && getState().loads.byKey[key].problem?.kind === 'timeout' && !realtime.isConnected())) {
            return;
        }

        let problem;

        dispatch(loadStarted(key));

        try {
            for (let isCurrent = false; !isCurrent && !account.closed;) {
                isCurrent = await work(createGet(account, api));
            }
        } catch (error) {
            problem = toProblem(error);
        }

        if (!account.closed) {
            if (!problem) {
                dispatch(commit(foundCurrent({key, at: clock.now()})));
            }

            dispatch(loadEnded({key, problem}));
        }
    });
};
