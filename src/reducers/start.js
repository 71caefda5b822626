import {toProblem} from '../../rules/problems/toProblem';
import {connectionChanged} from './connection';
import {catchUp, refreshEvents} from './events';
import {EVENT_LIST} from './loads';
import {sendNow} from './outbox';
import {outcomeOf} from './outcome';
import {endExpiredSession, leave, refreshUser, rememberClockOffset, restoreSession, revokeRetiredTokens} from './session';
import {storageRead} from './sessionState';
import {restoreSettings} from './settings';
import {followSocket} from './socketEvents';

/** Repeats failed reads with a back-off, which also finds a server that came back unannounced. */
const retryReads = () => (dispatch, getState, services) => {
    let failures = 0;

    const failed = (key) => {
        const problem = getState().loads.byKey[key]?.problem;

        return Boolean(problem) && !(problem.status < 500 && problem.status !== 429);
    };

    const retry = async () => {
        const {openEventId} = getState().loads;
        const needsList = services.account && (failed(EVENT_LIST) || !services.connection.isOnline());
        const needsEvent = failed(openEventId);

        failures = needsList || needsEvent ? failures + 1 : 0;
        timer = setTimeout(retry, services.retryDelayMs(Math.min(failures, 3) + 1));

        if (needsList && !services.account.fetches.underWay(EVENT_LIST)) {
            dispatch(refreshEvents());
        }
        if (needsEvent) {
            dispatch(catchUp(openEventId));
        }
    };
    let timer = setTimeout(retry, services.retryDelayMs(1));

    return () => clearTimeout(timer);
};

/** Connects the services to the store and opens the stored session. Returns the function that stops the app. */
export const startApp = () => (dispatch, _getState, services) => {
    const {api, connection, device, realtime} = services;

    const tryAgainNow = ({newLink = false} = {}) => {
        realtime.reconnect({force: newLink});
        dispatch(sendNow());
        dispatch(revokeRetiredTokens());
    };

    const stops = [
        dispatch(followSocket()),
        dispatch(retryReads()),
        api.onUnauthorised((error) => dispatch(endExpiredSession(toProblem(error)))),
        // REST says whether the session is really over, and in what words.
        realtime.on('session:revoked', () => dispatch(refreshUser())),
        realtime.on('turnedAway', () => dispatch(refreshUser())),
        realtime.on('connect', async () => {
            connection.report(true);
            services.account.outbox.wake();
            await dispatch(refreshEvents());
            dispatch(rememberClockOffset());
        }),
        realtime.on('disconnect', () => services.account && !services.account.closed && dispatch(refreshEvents())),
        connection.subscribe((online) => {
            dispatch(connectionChanged(online));

            if (online) {
                services.account?.outbox.wake();
            }
        }),
        device.appState.subscribe((active) => (active ? tryAgainNow() : services.account?.cache.flush())),
    ];

    const started = outcomeOf(() => dispatch(restoreSettings()), services)
        .then(() => dispatch(restoreSession()))
        .then(() => {
            let networkUp = true;

            stops.push(
                device.network.subscribe((up) => {
                    if (up !== networkUp) {
                        connection.report(up);
                    }
                    if (up) {
                        tryAgainNow({newLink: !networkUp});
                    }

                    networkUp = up;
                }),
            );
            dispatch(storageRead());
        });

    return async () => {
        await started;
        stops.forEach((stop) => stop());
        await services.inSessionTurn(() => dispatch(leave()));
        await services.stop();
    };
};
