import {isStaff} from '../../rules/access.js';
import {notices} from '../../rules/collections/notices.js';
import {noticeProblems as problems} from '../../rules/problems/notices.js';
import {answerWith} from '../collections/records.js';
import {countRows} from '../database/queries.js';
import {requireFaction} from './factions.js';
import {storeReceipts} from './noticeReceipts.js';
import {insertNew, writeInEvent} from './scope.js';

const FACTION_SHARE = 0.1;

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

// The messages of a deleted faction's generals count as staff's, so that an event's total stays bounded.
const countStaffNotices = async (trx, eventId) => {
    const {count} = await trx
        .selectFrom('notices')
        .select(trx.fn.countAll().as('count'))
        .where('eventId', '=', eventId)
        .where((eb) => eb.or([eb('byRole', '!=', 'general'), eb('factionId', 'is', null)]))
        .executeTakeFirst();

    return count;
};

/** Staff and each faction's generals have a limit of their own, so that no general can silence the others. */
const requireRoomForMessage = async ({trx, event, membership}, staffLimit) => {
    const factionLimit = Math.ceil(staffLimit * FACTION_SHARE);

    if (isStaff(membership)) {
        if ((await countStaffNotices(trx, event.id)) >= staffLimit) {
            throw problems.tooManyNotices({count: staffLimit});
        }
    } else if ((await countRows(trx, 'notices', {factionId: membership.factionId, byRole: 'general'})) >= factionLimit) {
        throw problems.tooManyFactionNotices({count: factionLimit});
    }
};

const storeMessage = async (scope, fields, staffLimit) => {
    const {trx, now, membership} = scope;
    const factionId = fields.visibility === 'faction' ? fields.factionId : null;

    if (!isStaff(membership) && factionId !== membership.factionId) {
        throw problems.ownFactionOnly();
    }
    if (factionId) {
        await requireFaction(scope, factionId);
    }
    await requireRoomForMessage(scope, staffLimit);

    const {id} = await insertNew(trx, 'notices', noticeRow(membership, now, {...fields, factionId}));

    await acknowledgeAsSender(scope, id);

    return answerWith(scope, notices, id);
};

/** An event's messages reach the database one at a time, so that a flood of them cannot line up there ahead of a cease-fire. */
export const sendMessage = (context, actor, eventId, fields) =>
    context.crowdQueues.run(`notices ${eventId.toLowerCase()}`, () =>
        writeInEvent(context, actor, {eventId, action: 'sendNotices'}, (scope) => storeMessage(scope, fields, context.settings.noticesPerEvent)),
    );
