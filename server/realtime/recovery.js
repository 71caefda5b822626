const REVIEW_EVERY_MS = 30000;

/**
 * A change can be missed: the database was away, or a node died between its commit and telling the others.
 * From the first doubt no positions are sent, until every socket has been checked against the database and told to refetch.
 */
export const createRecovery = ({log}, {turns, connections, authority, positions, roster}) => {
    let doubts = 0;
    let settledDoubts = 0;
    let reviewedAt = performance.now();
    let running = null;

    const inDoubt = () => doubts > settledDoubts;

    const reviewEvents = async () => {
        for (const eventId of new Set([...connections.eventIds(), ...positions.eventIds()])) {
            await turns.take(eventId, async () => {
                await authority.review(eventId);
                positions.closeIfIdle(eventId);
            });
        }
    };

    const settle = async () => {
        const known = doubts;

        await connections.checkSessions(() => true);
        await reviewEvents();
        settledDoubts = known;
        connections.eventIds().forEach((eventId) => roster.markStale(connections.watching(eventId), eventId));
    };

    // Catches what no change announces: sessions that expire, and a password reset from the command line.
    const reviewRoutinely = async () => {
        reviewedAt = performance.now();
        await connections.checkSessions(({userId}) => userId);
        await reviewEvents();
    };

    return {
        inDoubt,
        doubt: () => {
            doubts += 1;
        },
        tick: () => {
            if (!running && (inDoubt() || performance.now() - reviewedAt > REVIEW_EVERY_MS)) {
                running = (inDoubt() ? settle() : reviewRoutinely())
                    .catch((err) => log.warn({err}, 'Open sockets could not be checked against the database'))
                    .then(() => {
                        running = null;
                    });
            }
        },
        finished: () => running,
    };
};
