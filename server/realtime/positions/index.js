import {isStaff} from '../../../rules/access.js';
import {dateFix, predatesSharing} from '../../../rules/positions.js';
import {positionProblems as problems} from '../../../rules/problems/positions.js';
import {loadSharers} from '../../database/positions.js';
import {hasUnstoredStop} from '../../services/sharing.js';
import {Audience} from './audience.js';
import {Field} from './field.js';
import {createWriteBehind, reportOf} from './writeBehind.js';

// Players are many and pay for their data, so they get a batch every fifth tick.
const PLAYER_TICKS_PER_BATCH = 5;

const viewpointOf = ({role, factionId, seesTeam}) => (role === 'player' ? {role, factionId, seesTeam} : {role, factionId});

/**
 * The latest position of everyone who shares, in memory, and the open maps that follow them.
 * `refresh`, `open` and `addViewer` read the database or rely on what was read, so they are called in the event's queue.
 */
export const createPositions = (context, {queues, emitTo, isPaused, sendToPeers}) => {
    const {db, clock} = context;
    const fields = new Map();
    const audienceOf = new Map();
    const writeBehind = createWriteBehind(context);

    const reconcile = async (field, membershipId) => {
        const rows = (await loadSharers(db, field.eventId, membershipId)).filter((row) => !hasUnstoredStop(context, row));

        field.reconcile(membershipId ? [membershipId] : [...field.people.keys()], rows);
    };

    const open = async (eventId) => {
        if (!fields.has(eventId)) {
            const field = new Field(eventId);

            await reconcile(field);
            fields.set(eventId, field);
        }

        return fields.get(eventId);
    };

    /** Reads again who shares: one membership, or the whole event. */
    const refresh = async (eventId, membershipId) => {
        const field = fields.get(eventId);

        if (field) {
            await reconcile(field, membershipId);
        }
    };

    /** Says whether the actor is known to be sharing. If not, nothing is stored. */
    const record = (actor, eventId, {lat, lng, accuracyM, recordedAt}, arrivedAt) => {
        const field = fields.get(eventId);
        const person = field?.personOf(actor);

        if (!person || arrivedAt >= person.lapsesAt) {
            return false;
        }
        // A tracker sends its backlog oldest first, so a limit would keep out the one fix that matters.
        if (!actor.isTracker && !person.allowance.take(arrivedAt)) {
            throw problems.tooManyPositions();
        }

        const dated = dateFix(recordedAt, arrivedAt);

        if (predatesSharing(dated.recordedAt, person.sharingSince, arrivedAt)) {
            return true;
        }
        if (field.move(person, {lat, lng, accuracyM, recordedAt: dated.recordedAt, replaceableFrom: dated.replaceableFrom})) {
            field.markUnsaved(person);
            if (sendToPeers) {
                field.untold.add(person);
            }
        }

        return true;
    };

    const openCurrent = (eventId) =>
        queues.run(eventId, async () => {
            if (isPaused()) {
                await refresh(eventId);
            }

            return open(eventId);
        });

    const isShown = ({fix, lapsesAt}) => fix !== null && clock.now() < lapsesAt;

    const tellPeers = () => {
        for (const field of [...fields.values()].filter(({untold}) => untold.size > 0)) {
            sendToPeers(field.eventId, [...field.untold].map(reportOf));
            field.untold.clear();
        }
    };

    /** Takes in positions that reached another node, which also saves them. */
    const adopt = (eventId, reports) =>
        queues.run(eventId, async () => {
            const field = await open(eventId);

            for (const {membershipId, sharingSince, fix} of reports) {
                const person = field.people.get(membershipId);

                if (person?.sharingSince === sharingSince) {
                    field.move(person, fix);
                }
            }
        });

    const removeViewer = (socket) => {
        const {audience, leave} = audienceOf.get(socket) ?? {};

        audienceOf.delete(socket);
        audience?.remove(socket);
        if (audience?.isEmpty) {
            leave();
        }
    };

    /** Starts a snapshot, and batches after it. The event must be open. */
    const addViewer = (socket, viewer) => {
        const {eventId, role, factionId} = viewer;
        const viewpoint = viewpointOf(viewer);
        const field = fields.get(eventId);
        const room = isStaff(viewer) ? 'staff' : `${role} ${factionId}`;
        const ticksPerBatch = role === 'player' ? PLAYER_TICKS_PER_BATCH : 1;

        removeViewer(socket);
        if (!field.audiences.has(room)) {
            field.audiences.set(room, new Audience({eventId, viewpoint, people: field.people.values(), ticksPerBatch, emitTo, isPaused}));
        }
        audienceOf.set(socket, {audience: field.audiences.get(room), leave: () => field.audiences.delete(room)});
        field.audiences.get(room).add(socket, viewpoint);
    };

    return {
        open,
        refresh,
        adopt,
        addViewer,
        removeViewer,
        hasViewer: (socket) => audienceOf.has(socket),
        /** A snapshot of nobody, for a map that may no longer follow anyone. */
        emptyMap: (socket, viewer) => {
            socket.emit('position:snapshot', {eventId: viewer.eventId, viewer: viewpointOf(viewer)});
            socket.emit('position:synced', {eventId: viewer.eventId});
        },
        eventIds: () => [...fields.keys()],
        /** Frees an event that has nothing but what the database holds. */
        closeIfIdle: (eventId) => {
            const field = fields.get(eventId);

            if (field && field.audiences.size === 0 && field.unsaved.size === 0 && field.isQuiet(clock.now())) {
                fields.delete(eventId);
            }
        },
        tick: () => {
            if (!isPaused()) {
                fields.forEach((field) => field.audiences.forEach((audience) => audience.tick()));
            }
            tellPeers();
            writeBehind.saveDue(fields);
        },
        close: () => {
            tellPeers();

            return writeBehind.saveAll(fields);
        },
        /** What services use, as `context.positions`. */
        store: {
            record,
            /** As `record`, for a membership that shares according to the database but was not known to. */
            recordAfterReading: (actor, {id, eventId}, position, arrivedAt) =>
                queues.run(eventId, async () => {
                    const person = (await open(eventId)).people.get(id);

                    if (!person || arrivedAt >= person.lapsesAt) {
                        await refresh(eventId, id);
                    }

                    return record(actor, eventId, position, arrivedAt);
                }),
            /** Everyone in the event who has a position, as `{member, fix}`. */
            list: async (eventId) => [...(await openCurrent(eventId)).people.values()].filter(isShown).map(({member, fix}) => ({member, fix})),
            /** Those of them who are out of bounds, as `{member, fix, breach}`. See BoundsWatch for the zones. */
            listBreaches: async (eventId, zonesTag, loadZones) => {
                const field = await openCurrent(eventId);

                await field.bounds.useZones(zonesTag, loadZones, field.people);

                return field.bounds.confirmed.filter(([person]) => isShown(person)).map(([{member, fix}, breach]) => ({member, fix, breach}));
            },
        },
    };
};
