import {distanceM} from './geo.js';

export const OUT_OF_RANGE = 'out of range';

const FRESH_FIX_MS = 30000;
const MAX_ACCURACY_ALLOWANCE_M = 50;

/** Whether a fix is recent enough for a pass. `now` is on the clock of the device that took it. */
export const isFreshFix = (fix, now) => now - fix.recordedAt < FRESH_FIX_MS;

/** How far a fix is from an objective, and whether that is near enough for a pass. */
export const measureRange = (objective, fix) => {
    const distance = distanceM(fix, objective);
    const allowedM = objective.radiusM + Math.min(fix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);

    return {distanceM: distance, allowedM, inRange: distance <= allowedM};
};
