// The player's consent to be shown. `membership.sharing` is unset, 'starting' or 'stopping' until the server has heard, or 'on'.
// No position leaves the page unless it is 'on', and a stop is repeated until it arrives, since a tracker app reports until then.
import {sharingLapsesAt} from '../../../rules/positions.js';
import {createPositionSender} from '../../../src/lib/location/positionSender.js';
import {createSingleFlight} from '../../../src/lib/scheduling.js';
import {isPassing} from '../../lib/api.js';
import {appState, keepTrying} from '../../lib/page.js';
import {t} from '../../lib/words.js';

const RETRY_MS = 5000;

export const createSharing = ({store, api, clock, realtime, locating, eventId, onClose}) => {
    // One request after the other, so that a late "off" cannot overtake a new "on".
    const flights = createSingleFlight();
    let checkedEvent = null;
    let wasRefused = false;

    const status = () => store.get().membership?.sharing;

    const endWith = (message) => {
        store.saveMembership({sharing: undefined});
        store.set({problem: message});
    };

    const tellServer = async (wish) => {
        const on = wish === 'starting';
        const refusal = await api.request({method: 'PUT', url: `/events/${eventId}/sharing`, data: {on}}).then(
            () => null,
            (error) => (on && !isPassing(error) && error.status !== 429 ? error : Promise.reject(error)),
        );

        if (status() === wish && refusal) {
            endWith(refusal.message);
        } else if (status() === wish) {
            store.saveMembership({sharing: on ? 'on' : undefined, sharingSince: clock.serverNow()});
            store.set({hasStopped: !on, sentAt: null});
        }
    };

    // The event that is held may be older than the last switch, so the server is asked before anything is concluded.
    const checkWithServer = async (before, event) => {
        const {membership} = await api.request({url: `/events/${eventId}`});

        [checkedEvent, wasRefused] = [event, false];

        if (status() === before && before === 'on' && !membership.sharing) {
            endWith(t('sharing.ended'));
        } else if (status() === before && !before && membership.sharing) {
            store.saveMembership({sharing: 'stopping'});
        }
    };

    const step = async () => {
        const {event} = store.get();
        const disagrees = event && event !== checkedEvent && event.membership.sharing !== (status() === 'on');

        if (status() === 'starting' || status() === 'stopping') {
            await tellServer(status());
        } else if (disagrees || wasRefused) {
            await checkWithServer(status(), event);
        }
    };

    const settle = () => flights.run('sharing', step).catch(() => {});

    const lapseIfDue = () => {
        const {membership, event} = store.get();

        // Release 0.1.0 did not note since when.
        if (status() === 'on' && !membership.sharingSince) {
            store.saveMembership({sharingSince: clock.serverNow()});
        } else if (status() === 'on' && event && clock.serverNow() >= sharingLapsesAt(event.endsAt, membership.sharingSince)) {
            endWith(t('sharing.lapsed'));
        }
    };

    const handleRefusal = () => {
        wasRefused = true;
        settle();
    };

    const sender = createPositionSender({realtime, api, clock, onRefused: handleRefusal, onSent: () => store.set({sentAt: clock.serverNow()})});

    const offer = () => {
        lapseIfDue();
        sender.offer({eventId: status() === 'on' ? eventId : null, fix: store.get().fix, onScreen: appState.current()});
    };

    const handleStatus = () => {
        locating.want('sharing', status() === 'on' || status() === 'starting');
        offer();
        settle();
    };

    onClose(
        store.watch(status, handleStatus),
        store.watch(({fix}) => fix, offer),
        store.watch(({event}) => event, settle),
        realtime.on('connect', sender.repeat),
        keepTrying(RETRY_MS, () => {
            lapseIfDue();

            return flights.underWay('sharing') ?? settle();
        }),
        () => sender.offer({eventId: null}),
        () => locating.want('sharing', false),
    );

    return {
        start: () => store.saveMembership({sharing: 'starting'}),

        /** Collection has stopped by the time this returns. */
        stop() {
            locating.want('asked', false);
            store.saveMembership({sharing: 'stopping'});
            settle();
        },
    };
};
