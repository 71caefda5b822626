import {createSelector, createSlice} from '@reduxjs/toolkit';
import {refreshEvents} from './events';
import {selectEvent, selectEvents, selectOutbox} from './selectors';
import {setSharing} from './writes';

const STORE_KEY = 'location';

export const selectLocation = (state) => state.location;

/** The event that this device shares with. The server's flag has to agree, as it is or as a waiting write will leave it. */
export const selectSharedEvent = (state) => {
    const event = selectEvent(state, state.location.eventId);

    return event?.membership.sharing && event.state !== 'ended' ? event : null;
};

const selectChoices = createSelector(
    [
        (state) => state.location.consent,
        (state) => state.location.mode,
        (state) => state.location.since,
        selectSharedEvent,
        (state) => selectOutbox(state).some(({kind, eventId}) => kind === 'setSharing' && eventId === state.location.eventId),
    ],
    (consent, mode, since, event, waiting) => ({
        consent,
        mode,
        shared: event && {id: event.id, state: event.state, endsAt: event.endsAt, since, confirmed: !waiting},
    }),
);

/** A choice holds at once, and is stored afterwards. */
const choose =
    (changes) =>
    async (dispatch, getState, {userStore}) => {
        dispatch(chosen(changes));

        const {consent, mode, eventId, since} = getState().location;

        await userStore.write(STORE_KEY, {consent, mode, eventId, since}).catch(() => dispatch(noticeRaised({kind: 'notSaved'})));
    };

export const answerConsent = (agreed) => (dispatch, _getState, services) => {
    dispatch(promptChanged(null));

    if (agreed) {
        dispatch(choose({consent: true}));
    }

    services.location.answerConsent(agreed);
};

/** Asks for consent, and only then for the system's permission. Gives whether location may be read. */
export const allowLocation =
    () =>
    async (dispatch, getState, {location}) => {
        if (!getState().location.consent) {
            dispatch(promptChanged('consent'));

            if (!(await location.awaitConsent())) {
                return false;
            }
        }

        const allowed = await location.requestPermission();

        if (!allowed && getState().location.consent) {
            dispatch(promptChanged('denied'));
        }

        return allowed;
    };

/** For a "my position" action. Gives a fix, or null. */
export const requestFix = () => async (dispatch, _getState, services) => ((await dispatch(allowLocation())) ? services.location.freshFix() : null);

const stopSharingAnd = (changes) => async (dispatch, getState) => {
    const {eventId} = getState().location;
    const [, outcome] = await Promise.all([dispatch(choose({...changes, eventId: null})), eventId && dispatch(setSharing({eventId, on: false}))]);

    if (outcome && !getState().location.eventId) {
        dispatch(noticeRaised({kind: outcome.state === 'sent' ? 'stopped' : 'stoppedOffline'}));
    }
};

export const stopSharing = () => stopSharingAnd({});

export const withdrawConsent = () => stopSharingAnd({consent: false, mode: 'off'});

export const chooseMode = (mode) => async (dispatch) => {
    if (mode === 'off') {
        await dispatch(stopSharingAnd({mode}));
    } else if (await dispatch(allowLocation())) {
        await dispatch(choose({mode}));
    }
};

/** Says that the user is on the map only when there is a fix to put them there, and else waits for it. */
const announceStart =
    () =>
    (dispatch, getState, {location}) => {
        const {hasFix, trouble} = location.status();
        const {mode} = getState().location;
        const waitsForStart = mode === 'background' && selectSharedEvent(getState())?.state === 'draft';

        dispatch(searchChanged(!hasFix));

        // Trouble has a notice of its own, which says more.
        if (!trouble) {
            dispatch(noticeRaised({kind: hasFix ? `started.${waitsForStart ? 'draft' : mode}` : 'searching'}));
        }
    };

export const startSharing = (eventId) => async (dispatch, getState, services) => {
    if (!(await dispatch(allowLocation()))) {
        return;
    }

    const mode = getState().location.mode === 'off' ? 'foreground' : getState().location.mode;
    const others = selectEvents(getState()).filter(({id, membership}) => membership.sharing && id !== eventId);

    dispatch(choose({mode, eventId, since: services.clock.serverNow()}));
    others.forEach(({id}) => dispatch(setSharing({eventId: id, on: false})));

    const outcome = await dispatch(setSharing({eventId, on: true}));

    if (getState().location.eventId !== eventId) {
        return;
    }
    if (outcome.state === 'refused') {
        dispatch(choose({eventId: null}));
        dispatch(noticeRaised({kind: 'refused', message: outcome.problem.message}));
    } else if (outcome.state === 'sent') {
        dispatch(announceStart());
    } else if (!getState().location.notice) {
        dispatch(noticeRaised({kind: 'startedOffline'}));
    }
};

const restoreChoices = () => async (dispatch, getState, services) => {
    const {account} = services;
    // Choices that cannot be read count as never made, so nothing is collected.
    const stored = await services.userStore.read(STORE_KEY).catch(() => null);

    if (stored && !account.closed && !getState().location.consent) {
        dispatch(chosen(stored));

        // Otherwise this device would join in, unasked, when another one switches sharing on.
        if (stored.eventId && !selectSharedEvent(getState())) {
            dispatch(choose({eventId: null}));
        }
    }
};

/** Keeps the location service in line with the store, whose `subscribe` it takes. Returns the function that stops it. */
export const followLocation =
    (subscribe) =>
    (dispatch, getState, {location}) => {
        let userId;
        let choices;
        let trouble = null;

        const followStore = () => {
            const state = getState();
            const [userBefore, before] = [userId, choices];

            userId = state.session.user?.id;
            choices = selectChoices(state);

            if (choices !== before) {
                location.choose(choices);
            }
            if (userId !== userBefore) {
                location.answerConsent(false);

                if (userId) {
                    dispatch(restoreChoices());
                }
            } else if (before?.shared && !choices.shared && before.shared.id === state.location.eventId) {
                // The event ended, the user was removed, or another device switched sharing off.
                dispatch(choose({eventId: null}));
                dispatch(noticeRaised({kind: 'lapsed'}));
            }
        };

        const followStatus = () => {
            const before = trouble;
            const status = location.status();

            trouble = status.trouble;

            if (status.trouble && status.trouble !== before) {
                dispatch(noticeRaised({kind: status.trouble}));

                // The server lets it lapse by the same rule, so it needs no "off".
                if (status.trouble === 'expired') {
                    dispatch(choose({eventId: null}));
                }
            }
            if (status.hasFix && getState().location.searching && selectSharedEvent(getState())) {
                dispatch(announceStart());
            }
        };

        const stops = [subscribe(followStore), location.on('change', followStatus), location.on('refused', () => dispatch(refreshEvents())), location.start()];

        return () => stops.forEach((stop) => stop());
    };

const locationSlice = createSlice({
    name: 'location',
    initialState: {consent: false, mode: 'off', eventId: null, since: 0, searching: false, prompt: null, notice: null},
    reducers: {
        chosen: (state, {payload}) => ({...state, ...('eventId' in payload && {searching: false}), ...payload}),
        searchChanged: (state, {payload}) => ({...state, searching: payload}),
        /** 'consent', 'denied' or null */
        promptChanged: (state, {payload}) => ({...state, prompt: payload}),
        noticeRaised: (state, {payload}) => ({...state, notice: payload}),
        noticeShown: (state) => ({...state, notice: null}),
    },
});

const {chosen, noticeRaised, searchChanged} = locationSlice.actions;

export const {promptChanged, noticeShown} = locationSlice.actions;

export default locationSlice.reducer;
