import {STAFF_ROLES} from '../../rules/access.js';
import {lineFor, pickFields} from '../../rules/collections/audience.js';
import {helpCalls} from '../../rules/collections/helpCalls.js';
import {loadRecords} from '../collections/records.js';

const loadStaffAndCaller = (db, {eventId, membershipId}) =>
    db
        .selectFrom('memberships')
        .selectAll()
        .where('eventId', '=', eventId)
        .where((eb) => eb('role', 'in', STAFF_ROLES).or('id', '=', membershipId))
        .execute();

/**
 * Sends a call to those sockets of the event's staff and of the caller that watch another event, or none.
 * Those that watch this one get it as they get any record. Run it in the event's queue.
 */
export const createHelpCallDelivery =
    ({db}, {connections, emitTo}) =>
    async ({eventId, id}) => {
        const call = (await loadRecords(db, helpCalls, eventId, [id])).get(id);
        const isElsewhere = (connection) => connection.membership?.eventId !== eventId;

        for (const membership of call ? await loadStaffAndCaller(db, call) : []) {
            const elsewhere = connections.heldBy(membership.userId ?? membership.id).filter(isElsewhere);

            emitTo(elsewhere, helpCalls.messages.update, pickFields(lineFor(helpCalls, membership, call), call));
        }
    };
