import {isStaff} from '../../rules/access.js';
import {notices} from '../../rules/collections/notices.js';
import {noticeProblems as problems} from '../../rules/problems/notices.js';
import {answerWith} from '../collections/records.js';
import {countRows} from '../database/queries.js';
import {requireFaction} from './factions.js';
import {storeReceipts} from './noticeReceipts.js';
import {insertNew, writeInEvent} from './scope.js';

/** Whoever sends a notice knows of it, and is not missing from its roll call. */
export const acknowledgeAsSender = ({trx, now, membership}, noticeId) =>
    storeReceipts(trx, now, [{noticeId, membershipId: membership.id, state: 'acknowledged'}]);

export const noticeRow = (sender, now, {writtenAt = now, ...fields}) => ({
    eventId: sender.eventId,
    visibility: 'everyone',
    byUserId: sender.userId,
    byName: sender.callsign,
    byRole: sender.role,
    writtenAt: writtenAt < now ? writtenAt : now,
    createdAt: now,
    ...fields,
});

const storeMessage = async (scope, fields, count) => {
    const {trx, now, event, membership} = scope;
    const factionId = fields.visibility === 'faction' ? fields.factionId : null;

    if (!isStaff(membership) && factionId !== membership.factionId) {
        throw problems.ownFactionOnly();
    }
    if (factionId) {
        await requireFaction(scope, factionId);
    }
    if ((await countRows(trx, 'notices', {eventId: event.id})) >= count) {
        throw problems.tooManyNotices({count});
    }

    const {id} = await insertNew(trx, 'notices', noticeRow(membership, now, {...fields, factionId}));

    await acknowledgeAsSender(scope, id);

    return answerWith(scope, notices, id);
};

/** An event's messages reach the database one at a time, so that a flood of them cannot line up there ahead of a cease-fire. */
export const sendMessage = (context, actor, eventId, fields) =>
    context.crowdQueues.run(`notices ${eventId.toLowerCase()}`, () =>
        writeInEvent(context, actor, {eventId, action: 'sendNotices'}, (scope) => storeMessage(scope, fields, context.settings.noticesPerEvent)),
    );
