import {pickFields} from '../../rules/collections/audience.js';
import {notices} from '../../rules/collections/notices.js';
import {findRow} from '../database/queries.js';

/**
 * Sends a cease-fire or its ending to every socket of the event's members, whatever it watches, encoded once.
 * It has a queue of its own, since the event's may hold a whole import, and it does not wait for room on a link.
 */
export const createCeaseFireDelivery = ({db}, {queues, connections, emitTo}) => {
    const deliver = async ({eventId, noticeId}) => {
        const [notice, members] = await Promise.all([
            findRow(db, 'notices', {id: noticeId}),
            db.selectFrom('memberships').select(['id', 'userId']).where('eventId', '=', eventId).execute(),
        ]);
        const recipients = members.flatMap(({id, userId}) => connections.heldBy(userId ?? id));

        if (notice) {
            emitTo(recipients, notices.messages.update, pickFields(notices.audience[0], notice));
        }
    };

    return (change) => queues.run(`ceaseFire ${change.eventId}`, () => deliver(change));
};
