import {toProblem} from '../utils/toProblem';
import {connectionChanged} from './connection';
import {refreshEvent, refreshEvents} from './events';
import {followInviteLinks} from './invite';
import {followHelpCalls} from './helpCalls';
import {sendNow} from './outbox';
import {outcomeOf} from './outcome';
import {retryReads} from './retryReads';
import {endExpiredSession, leave, refreshUser, rememberClockOffset, restoreSession, revokeRetiredTokens} from './session';
import {storageRead} from './sessionState';
import {restoreSettings} from './settings';
import {followSocket} from './socketEvents';

/** Connects the services to the store and opens the stored session. Returns the function that stops the app. */
export const startApp = () => (dispatch, getState, services) => {
    const {api, connection, device, realtime} = services;

    let restored = true;

    // The keychain can be locked when the system starts the app in the background.
    const restore = async () => {
        restored = true;
        restored = (await dispatch(restoreSession())).state === 'sent';
    };

    const tryAgainNow = ({newLink = false} = {}) => {
        if (!restored && !services.account) {
            restore();
        }

        realtime.reconnect({force: newLink});
        dispatch(sendNow());
        dispatch(revokeRetiredTokens());
    };

    // A socket can look connected for a while after the system has frozen it.
    const returnToForeground = () => {
        const {loads, records} = getState();

        tryAgainNow();

        if (records.events[loads.openEventId]) {
            dispatch(refreshEvent(loads.openEventId));
        }
    };

    const stops = [
        dispatch(followSocket()),
        dispatch(followInviteLinks()),
        dispatch(followHelpCalls()),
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

            // If the socket stayed up all along, it was the upload that failed and not the link.
            if (online) {
                services.account?.outbox.wake((item) => !item.photo || !realtime.isConnected());
            }
        }),
        device.appState.subscribe((active) => (active ? returnToForeground() : services.account?.cache.flush())),
    ];

    const started = outcomeOf(() => dispatch(restoreSettings()), services)
        .then(restore)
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
        await services.sessionQueue(() => dispatch(leave()));
        await services.stop();
    };
};
