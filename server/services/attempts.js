import {LRUCache} from 'lru-cache';
import {codeProblems} from '../../rules/problems/codes.js';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {MINUTE_MS} from './time.js';

const WINDOW_MS = 15 * MINUTE_MS;
const WRONG_CODES = 100;

/** Counts attempts by key, such as an account and an address, so that people who share an address do not lock each other out. */
export const createAttemptLimiter = (clock) => {
    const windows = new LRUCache({max: 100000});

    const count = (keyParts, limit = 10) => {
        const key = keyParts.join(' ');
        const known = windows.get(key);
        const window = known?.endsAt > clock.now() ? known : {attempts: 0, endsAt: clock.now() + WINDOW_MS};

        if (window.attempts >= limit) {
            throw problems.tooManyAttempts({seconds: Math.ceil((window.endsAt - clock.now()) / 1000)});
        }
        window.attempts += 1;
        windows.set(key, window);

        return window;
    };

    /** Only a guess that fails stays counted. It is counted beforehand, so that a burst cannot pass the limit. */
    const guess = async (keyParts, work, limit) => {
        const window = count(keyParts, limit);
        const result = await work();

        window.attempts -= 1;

        return result;
    };

    return {count, guess};
};

/** The refusal for a wrong code. Only wrong codes are throttled, so a right one works however much others on that address have guessed. */
export const refuseCode = ({attempts}, ...guesser) => {
    attempts.count(['code', ...guesser], WRONG_CODES);

    return codeProblems.invalidCode();
};
