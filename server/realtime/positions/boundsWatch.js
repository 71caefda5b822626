import {isStaff} from '../../../rules/access.js';
import {followBreach} from '../../../rules/outOfBounds.js';

const isSameFix = (held, fix) => held?.recordedAt === fix.recordedAt && held.lat === fix.lat && held.lng === fix.lng;

/**
 * Follows who in one event is out of bounds, in memory only. Every node has every position, and so comes to the same list.
 * No fix is judged until staff first ask. Each person's last two fixes then give the answer at once.
 */
export class BoundsWatch {
    #breaches = new Map();
    #reasonAt = null;
    #zones = null;

    #note(person, breach) {
        if (breach) {
            this.#breaches.set(person, breach);
        } else {
            this.forget(person);
        }
    }

    forget(person) {
        this.#breaches.delete(person);
    }

    /** Call it while `person.fix` is still the one before. */
    noteMove(person, fix) {
        if (isSameFix(person.fix, fix)) {
            return;
        }
        person.previousFix = person.fix;
        if (this.#reasonAt) {
            this.#note(person, followBreach(this.#breaches.get(person), this.#reasonAt, fix));
        }
    }

    #judgeAgain(person) {
        const follow = (breach, fix) => (fix ? followBreach(breach, this.#reasonAt, fix) : null);
        const breach = follow(follow(null, person.previousFix), person.fix);
        const known = this.#breaches.get(person);

        this.#note(person, breach?.isConfirmed && known ? {...breach, since: Math.min(known.since, breach.since)} : breach);
    }

    /** Takes the zones that `tag` names, unless it has them. `load()` gives their check, and runs once for all who ask together. */
    async useZones(tag, load, people) {
        if (this.#zones?.tag !== tag) {
            this.#zones = {tag, loading: load()};
        }

        const zones = this.#zones;
        const reasonAt = await zones.loading.catch((error) => {
            zones.tag = null;
            throw error;
        });

        if (this.#reasonAt !== reasonAt && (zones === this.#zones || !this.#reasonAt)) {
            this.#reasonAt = reasonAt;
            people.forEach((person) => this.#judgeAgain(person));
        }
    }

    /** `[person, {reason, since}]` for each who is out. Staff go where they must. */
    get confirmed() {
        return [...this.#breaches].filter(([person, breach]) => breach.isConfirmed && !isStaff(person.member));
    }
}
