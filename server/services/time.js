export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The clock's time, or one so many milliseconds from it, as it is stored. */
export const timestamp = (clock, offsetMs = 0) => new Date(clock.now() + offsetMs).toISOString();
