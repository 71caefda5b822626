/** A token bucket: `burst` actions at once, and `perSecond` from then on. */
export class Allowance {
    constructor(limit) {
        this.limit = limit;
        this.left = limit.burst;
        this.countedAt = 0;
    }

    take(now) {
        const earned = (Math.max(0, now - this.countedAt) * this.limit.perSecond) / 1000;

        this.left = Math.min(this.limit.burst, this.left + earned);
        this.countedAt = now;
        if (this.left < 1) {
            return false;
        }
        this.left -= 1;

        return true;
    }
}
