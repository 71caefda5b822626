import {isStaff} from '../../../rules/access.js';
import {followBreach} from '../../../rules/outOfBounds.js';

const isSameFix = (held, fix) => held?.recordedAt === fix.recordedAt && held.lat === fix.lat && held.lng === fix.lng;

/**
 * Follows who in one event is out of bounds, in memory only. Every node has every position, and so comes to the same list.
 * No fix is judged until staff first ask. Each person's last two fixes then give the answer at once.
 */
export class BoundsWatch {
    #breaches = new WeakMap();
    #previousFixes = new WeakMap();
    #reasonAt = null;
    #zones = null;

    /** Call it while `person.fix` is still the one before. */
    noteMove(person, fix) {
        if (isSameFix(person.fix, fix)) {
            return;
        }
        this.#previousFixes.set(person, person.fix);
        if (this.#reasonAt) {
            this.#breaches.set(person, followBreach(this.#breaches.get(person), this.#reasonAt, fix));
        }
    }

    #judgeAgain(person) {
        const follow = (breach, fix) => (fix ? followBreach(breach, this.#reasonAt, fix) : null);
        const breach = follow(follow(null, this.#previousFixes.get(person)), person.fix);
        const known = this.#breaches.get(person);

        this.#breaches.set(person, breach?.isConfirmed && known ? {...breach, since: Math.min(known.since, breach.since)} : breach);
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

    /** `{reason, since}`, or undefined. Staff go where they must. */
    breachOf(person) {
        const breach = this.#breaches.get(person);

        return breach?.isConfirmed && !isStaff(person.member) ? breach : undefined;
    }
}
