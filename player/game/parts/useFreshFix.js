import {STALE_AFTER_MS} from '../../../rules/positions.js';
import {useApp} from '../../parts/AppContext.js';

/** The device's position, unless it is so old that it would mislead. */
export const useFreshFix = () => {
    const {clock, state} = useApp();

    return state.fix && clock.now() - state.fix.recordedAt < STALE_AFTER_MS ? state.fix : null;
};
