import {deviceTimeOfFix, STALE_AFTER_MS} from '../../../rules/positions';
import {createBackgroundTracker} from './backgroundTracker';
import {createEmitter} from '../emitter';
import {planLocation} from './locationPlan';
import {createPositionSender} from './positionSender';

const TICK_MS = 5000;
const QUIET_RECEIVER_MS = 10000;

const NO_CHOICES = {consent: false, mode: 'off', shared: null};

/**
 * The only user of the device's location. It feeds the user's choices and the device's state to `planLocation`, and does as the plan says.
 * Fires `change` when `status()` differs, and `refused` when the server will not take a position.
 */
export const createLocationSharing = ({device, realtime, api, clock, translator}) => {
    const {location, appState} = device;
    const {on, fire} = createEmitter();
    const inputs = {...NO_CHOICES, permission: null, onScreen: false, watchers: 0};
    let plan = planLocation({...inputs, now: 0});
    let status = {fix: null, hasFix: false, state: 'noConsent', trouble: null, onScreen: false};
    let fix = null;
    let noReception = false;
    let polling = false;
    let stopWatching = null;
    let ticker = null;
    let consentQuestion = null;

    const isCollecting = () => plan.foreground || plan.backgroundUntil !== null;
    const ageOf = ({recordedAt}) => clock.now() - recordedAt;
    const onDeviceClock = (reading) => ({...reading, recordedAt: deviceTimeOfFix(reading.recordedAt, clock.now(), clock.offsetMs())});

    const stateNow = () => {
        if (!inputs.consent || inputs.permission === 'denied') {
            return inputs.consent ? 'denied' : 'noConsent';
        }
        if (!isCollecting() || (noReception && !fix)) {
            return 'off';
        }

        return inputs.permission === 'approximate' ? 'approximate' : 'on';
    };

    const troubleNow = () => {
        if (plan.expired) {
            return 'expired';
        }
        if (inputs.shared && ['denied', 'approximate'].includes(inputs.permission)) {
            return inputs.permission;
        }

        return tracker.wasRefused() ? 'backgroundRefused' : null;
    };

    const endWatch = () => {
        stopWatching?.();
        stopWatching = null;
    };

    const update = (changes) => {
        plan = planLocation({...Object.assign(inputs, changes), now: clock.serverNow()});

        if (!isCollecting()) {
            clearInterval(ticker);
            ticker = null;
            noReception = false;
        } else {
            ticker ??= setInterval(tick, TICK_MS);
        }
        // Once the device's clock was put back, the age of a fix is unknown.
        if (!isCollecting() || (fix && (ageOf(fix) > STALE_AFTER_MS || ageOf(fix) < 0))) {
            fix = null;
        }
        if (plan.foreground) {
            stopWatching ??= location.watch(takeFix, takeFailure);
        } else {
            endWatch();
        }

        tracker.follow({until: plan.backgroundUntil, onScreen: inputs.onScreen});
        sender.offer({eventId: plan.sendTo, fix, onScreen: inputs.onScreen});

        const next = {fix, hasFix: fix !== null, state: stateNow(), trouble: troubleNow(), onScreen: inputs.onScreen};

        if (Object.keys(next).some((key) => next[key] !== status[key])) {
            status = next;
            fire('change');
        }
    };

    const takeFix = (reading) => {
        const taken = onDeviceClock(reading);

        // A fix that lies ahead now is from before the device's clock was put back.
        if (!fix || taken.recordedAt >= fix.recordedAt || ageOf(fix) < 0) {
            fix = taken;
        }

        noReception = ageOf(fix) > STALE_AFTER_MS;
        update();
    };

    const takeFailure = (failure) => {
        noReception = true;
        update(failure === 'denied' ? {permission: 'denied'} : {});
    };

    /** Gives this reading's fix, or null. */
    const readOnce = async () => {
        const {fix: reading, failure} = await location.currentFix();

        if (!plan.allowed) {
            return null;
        }
        if (failure) {
            takeFailure(failure);

            return null;
        }
        // A watch begun while the system's location was off never delivers on Android, so it is begun again.
        if (noReception) {
            endWatch();
        }

        takeFix(reading);

        return onDeviceClock(reading);
    };

    // Some receivers report only movement, so someone who stands still has to be asked for.
    const tick = async () => {
        update();

        if (plan.foreground && !polling && (!fix || ageOf(fix) >= QUIET_RECEIVER_MS)) {
            polling = true;
            await readOnce();
            polling = false;
        }
    };

    const learnPermission = async (ask) => {
        const permission = await ask().catch(() => 'denied');

        update({permission});

        return permission;
    };

    const answerConsent = (agreed) => {
        consentQuestion?.resolve(agreed);
        consentQuestion = null;
    };

    const sender = createPositionSender({realtime, api, clock, onRefused: () => fire('refused')});
    const tracker = createBackgroundTracker({background: location.background, clock, translator, onFix: takeFix, onChange: update});

    return {
        on,
        answerConsent,

        /** `{fix, hasFix, state, trouble, onScreen}`, the same object until something in it changes. */
        status: () => status,

        /** Takes the user's `{consent, mode, shared}`. */
        choose: (choices) => update(choices),

        /** Settles when the consent dialog is answered. */
        awaitConsent() {
            if (!consentQuestion) {
                consentQuestion = {};
                consentQuestion.answer = new Promise((resolve) => (consentQuestion.resolve = resolve));
            }

            return consentQuestion.answer;
        },

        /** Shows the system's prompt if need be, and never before consent. Gives whether location may now be read. */
        async requestPermission() {
            if (inputs.consent && (await learnPermission(location.permission)) === 'denied') {
                await learnPermission(location.requestPermission);
            }

            return plan.allowed;
        },

        /** Reads location until the returned function is called. */
        watch() {
            update({watchers: inputs.watchers + 1});

            // A moment later, so that the fix survives the step from one such screen to the next.
            return () => Promise.resolve().then(() => update({watchers: inputs.watchers - 1}));
        },

        /** Asks the device for a fix now. Gives the newest there is, which can be up to two minutes old, or null. */
        async freshFix() {
            if (!plan.allowed) {
                return null;
            }

            const askedAt = clock.now();
            let stopListening;
            // A running watch is often seconds quicker than a single reading.
            const watched = new Promise((resolve) => (stopListening = on('change', () => fix?.recordedAt >= askedAt && resolve(fix))));
            const reading = await Promise.race([readOnce(), watched]).finally(stopListening);

            const newest = fix ?? reading;

            return newest && ageOf(newest) <= STALE_AFTER_MS ? newest : null;
        },

        /** Returns the function that stops it. */
        start() {
            const appeared = (onScreen) => {
                if (onScreen !== inputs.onScreen) {
                    update({onScreen});

                    // The user may be back from the system's settings.
                    if (onScreen) {
                        learnPermission(location.permission).then(tracker.revive);
                    }
                }
            };
            const stops = [appState.subscribe(appeared), realtime.on('connect', sender.repeat)];

            appeared(appState.current());

            return () => {
                stops.forEach((stop) => stop());
                answerConsent(false);
                update(NO_CHOICES);
            };
        },
    };
};
