import {sees} from '../../../rules/access';
import {UnreadableText} from '../../../rules/packedText';
import {unpackBatch} from '../../../rules/positionBatch';
import {retryDelayMs} from '../scheduling';

/** Who is where, kept from the socket's position events. It lives outside the store, so that a moving marker re-renders no screen. */
export const createPositionFeed = ({realtime, clock}) => {
    const fields = new Map();
    // The run of batches that the last `position:snapshot` began. Slots mean something only within one run.
    let run = null;
    let wanted = false;
    let unreadableRuns = 0;
    let retryTimer;

    const fieldOf = (eventId) => {
        if (!fields.has(eventId)) {
            fields.set(eventId, {people: new Map(), listeners: new Set(), heardAt: null});
        }

        return fields.get(eventId);
    };

    const tell = (field, news) => field.listeners.forEach((listener) => listener({reset: false, changed: [], removed: [], ...news}));

    const remove = (field, membershipIds) => {
        const removed = membershipIds.filter((membershipId) => field.people.delete(membershipId));

        if (removed.length > 0) {
            tell(field, {removed});
        }
    };

    const keepOnly = (field, isKept) =>
        remove(
            field,
            [...field.people.values()].filter((person) => !isKept(person)).map((person) => person.membershipId),
        );

    const keepVisibleTo = (field, viewer) => keepOnly(field, (person) => sees(viewer, 'positions', person.factionId));

    const empty = (field) => {
        run = run?.field === field ? null : run;
        field.people.clear();
        field.heardAt = null;
        tell(field, {reset: true});
    };

    const forget = () => fields.forEach(empty);

    const askForBatches = () => {
        const anyListener = [...fields.values()].some((field) => field.listeners.size > 0);

        if (anyListener !== wanted) {
            wanted = anyListener;
            realtime.wantPositions(wanted);
        }
    };

    // A server that writes a format unknown here would otherwise be asked for snapshots without pause.
    const startOver = () => {
        const askAgain = () => realtime.wantPositions(wanted);

        run = null;
        realtime.wantPositions(false);
        clearTimeout(retryTimer);
        if (unreadableRuns === 0) {
            askAgain();
        } else {
            retryTimer = setTimeout(askAgain, retryDelayMs(unreadableRuns));
        }
        unreadableRuns += 1;
    };

    const applyEntries = ({field, slots, unconfirmed}, entries) => {
        const changed = [];

        for (const {slot, fix, member} of entries) {
            const known = member ?? field.people.get(slots.get(slot));

            if (member) {
                slots.set(slot, member.membershipId);
                unconfirmed.delete(member.membershipId);
            }
            if (known) {
                const person = {...known, ...fix};

                field.people.set(person.membershipId, person);
                changed.push(person);
            }
        }
        field.heardAt = clock.serverNow();
        tell(field, {changed});
    };

    const handlers = {
        // Known people stay until the snapshot is complete, since that takes seconds on a weak link and the map would go blank.
        'position:snapshot': ({eventId, viewer}) => {
            const field = fieldOf(eventId);

            keepVisibleTo(field, viewer);
            run = {field, slots: new Map(), unconfirmed: new Set(field.people.keys())};
        },
        'position:update': (batch) => {
            try {
                return run && applyEntries(run, unpackBatch(batch));
            } catch (error) {
                if (!(error instanceof UnreadableText)) {
                    throw error;
                }

                // A batch may have introduced people whom later ones name only by slot.
                return startOver();
            }
        },
        'position:synced': () => {
            if (run) {
                run.field.heardAt = clock.serverNow();
                remove(run.field, [...run.unconfirmed]);
                run.unconfirmed.clear();
            }
        },
        'position:clear': ({eventId, membershipId}) => remove(fieldOf(eventId), [membershipId]),
        'event:update': ({eventId, event}) =>
            event.state === 'ended' ? keepOnly(fieldOf(eventId), () => false) : keepVisibleTo(fieldOf(eventId), event.membership),
        'event:remove': ({eventId}) => empty(fieldOf(eventId)),
        'session:revoked': forget,
        disconnect: () => {
            run = null;
            unreadableRuns = 0;
        },
    };
    const stopListening = Object.entries(handlers).map(([name, handler]) => realtime.on(name, handler));

    return {
        /** Calls `listener({reset, changed, removed})` at once with everyone known, then at each change. */
        subscribe: (eventId, listener) => {
            const field = fieldOf(eventId);

            field.listeners.add(listener);
            listener({reset: true, changed: [...field.people.values()], removed: []});
            askForBatches();

            return () => {
                field.listeners.delete(listener);
                askForBatches();
            };
        },
        people: (eventId) => fieldOf(eventId).people,
        /** When positions last came from the server, on its clock, or null. */
        heardAt: (eventId) => fieldOf(eventId).heardAt,
        /** Drops everyone: for a sign-out or a change of server. */
        forget,
        stop: () => {
            clearTimeout(retryTimer);
            stopListening.forEach((stop) => stop());
        },
    };
};
