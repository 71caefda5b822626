/** The device's time, and the server's as far as its answers have shown it. */
export const createClock = (source = Date) => {
    let offsetMs = 0;

    return {
        now: () => source.now(),
        serverNow: () => source.now() + offsetMs,
        offsetMs: () => offsetMs,

        setOffset(value) {
            offsetMs = value;
        },

        /** The server read its clock between our sending and receiving. Moving only as far as that proves, a slow answer never spoils a good estimate. */
        observe({serverTime, sentAt, receivedAt}) {
            offsetMs = Math.min(Math.max(offsetMs, serverTime - receivedAt), serverTime - sentAt);
        },
    };
};
