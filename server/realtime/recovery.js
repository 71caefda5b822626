import {watchOtherWriters} from '../database/index.js';

const REVIEW_EVERY_MS = 30000;
const CHECK_SESSIONS_EVERY_MS = 2000;

/**
 * A change can be missed: the database was away, or a node died between its commit and telling the others.
 * From then on no positions are sent, until every socket has been checked against the database and told to refetch.
 */
export const createRecovery = (context, {queues, connections, authority, positions, roster}) => {
    const ifOthersWrote = watchOtherWriters(context);
    let rechecksRequested = 0;
    let rechecksDone = 0;
    let reviewedAt = performance.now();
    let sessionsCheckedAt = reviewedAt;
    let running = null;

    const needsRecheck = () => rechecksRequested > rechecksDone;

    const reviewEvents = async () => {
        for (const eventId of new Set([...connections.eventIds(), ...positions.eventIds()])) {
            await queues.run(eventId, () => authority.review(eventId));
        }
    };

    const recheck = async () => {
        const known = rechecksRequested;

        await connections.checkAccountSessions();
        await connections.checkPlayerSessions();
        await reviewEvents();
        rechecksDone = known;
        connections.eventIds().forEach((eventId) => roster.markStale(connections.watching(eventId), eventId));
    };

    // Catches what no change announces: sessions that expire, and a password reset from the command line.
    const reviewRoutinely = async () => {
        sessionsCheckedAt = performance.now();
        await connections.checkAccountSessions();

        if (performance.now() - reviewedAt > REVIEW_EVERY_MS) {
            reviewedAt = performance.now();
            await ifOthersWrote(reviewEvents);
            await Promise.all(positions.eventIds().map((eventId) => queues.run(eventId, () => positions.closeIfIdle(eventId))));
        }
    };

    return {
        needsRecheck,
        requestRecheck: () => {
            rechecksRequested += 1;
        },
        tick: () => {
            if (!running && (needsRecheck() || performance.now() - sessionsCheckedAt > CHECK_SESSIONS_EVERY_MS)) {
                running = (needsRecheck() ? recheck() : reviewRoutinely())
                    .catch((err) => context.log.warn({err}, 'Open sockets could not be checked against the database'))
                    .then(() => {
                        running = null;
                    });
            }
        },
        finished: () => running,
    };
};
