import {EventEmitter} from 'node:events';
import {LRUCache} from 'lru-cache';
import {codeProblems} from '../../rules/problems/codes.js';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {createQueues} from '../queues.js';
import {MINUTE_MS} from './time.js';

const WINDOW_MS = 15 * MINUTE_MS;
const WRONG_GUESSES = 10;
const WRONG_CODES = 100;

/**
 * Counts attempts by key, such as an account and an address, so that people who share an address do not lock each other out.
 * Nodes count together: what one reports by `onCounted`, the others `adopt`.
 */
export const createAttemptLimiter = (clock) => {
    const windows = new LRUCache({max: 100000});
    const queues = createQueues();
    const events = new EventEmitter();

    const windowOf = (keyParts, windowMs = WINDOW_MS) => {
        const key = keyParts.join(' ');

        if (!(windows.get(key)?.endsAt > clock.now())) {
            windows.set(key, {attempts: 0, endsAt: clock.now() + windowMs});
        }

        return windows.get(key);
    };

    const adopt = (keyParts, windowMs) => {
        windowOf(keyParts, windowMs).attempts += 1;
    };

    const note = (keyParts, windowMs = WINDOW_MS) => {
        adopt(keyParts, windowMs);
        events.emit('counted', keyParts, windowMs);
    };

    const requireRoom = ({attempts, endsAt}, limit, refusal = problems.tooManyAttempts) => {
        if (attempts >= limit) {
            throw refusal({seconds: Math.max(1, Math.ceil((endsAt - clock.now()) / 1000))});
        }
    };

    const count = (keyParts, limit, refusal) => {
        requireRoom(windowOf(keyParts), limit, refusal);
        note(keyParts);
    };

    /** Counts `work` only if it is refused. Guesses under one key are queued, so that a burst cannot pass the limit. */
    const guess = (keyParts, work) =>
        queues.run(keyParts.join(' '), async () => {
            requireRoom(windowOf(keyParts), WRONG_GUESSES);

            return work().catch((error) => {
                if (error.status < 500) {
                    note(keyParts);
                }
                throw error;
            });
        });

    /**
     * Counts a question about an account if `counts` says so. Past the limit every question is refused,
     * or the refusal itself would give the answer away.
     */
    const probe = (keyParts, {limit, windowMs, counts}) => {
        requireRoom(windowOf(keyParts, windowMs), limit);
        if (counts) {
            note(keyParts, windowMs);
        }
    };

    return {count, guess, probe, adopt, onCounted: (listener) => events.on('counted', listener)};
};

/** The refusal for a wrong code. Only wrong codes are throttled, so a right one works however much others on that address have guessed. */
export const refuseCode = ({attempts}, ...guesser) => {
    attempts.count(['code', ...guesser], WRONG_CODES, codeProblems.tooManyWrongCodes);

    return codeProblems.invalidCode();
};
