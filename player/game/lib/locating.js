import {deviceTimeOfFix} from '../../../rules/positions.js';
import {createLocation} from '../../../src/device/location.web.js';

/** Reads the device's position into the store's `fix` and `fixFailure`, but only while there is a reason for it. */
export const createLocating = ({store, clock}) => {
    const receiver = createLocation();
    const reasons = new Set();
    let stopReading = null;

    const takeFix = (fix) => store.set({fix: {...fix, recordedAt: deviceTimeOfFix(fix.recordedAt, clock.now(), clock.offsetMs())}, fixFailure: null});

    const follow = () => {
        if (reasons.size > 0 && !stopReading) {
            stopReading = receiver.watch(takeFix, (fixFailure) => store.set({fixFailure}));
            store.set({isLocating: true});
        } else if (reasons.size === 0 && stopReading) {
            stopReading();
            stopReading = null;
            store.set({isLocating: false, fix: null, fixFailure: null});
        }
    };

    return {
        want(reason, wanted = true) {
            reasons[wanted ? 'add' : 'delete'](reason);
            follow();
        },
    };
};
