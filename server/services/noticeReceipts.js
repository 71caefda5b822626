// Who has a notice. A receipt only moves forward, from delivered to acknowledged, so a repeat or a late one changes nothing.
//
// A whole field answers within a second. Those receipts are checked and stored in groups, with three queries a group, and take
// no lock on the event. They hold one database connection at most, and are confirmed only once they are on disk.

import {isStaff} from '../../rules/access.js';
import {lineFor} from '../../rules/collections/audience.js';
import {notices} from '../../rules/collections/notices.js';
import {isAddressedTo} from '../../rules/notices.js';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {findRow} from '../database/queries.js';
import {readInEvent} from './scope.js';
import {timestamp} from './time.js';

const GROUP_SIZE = 250;

/** Stores `{noticeId, membershipId, state, inPerson?}`. */
export const storeReceipts = async (db, now, receipts) => {
    const rows = new Map();

    for (const {noticeId, membershipId, state, inPerson = false} of receipts) {
        const key = `${noticeId} ${membershipId}`;
        const times = {deliveredAt: inPerson ? null : now, acknowledgedAt: state === 'acknowledged' ? now : null};

        // PostgreSQL refuses a statement that changes one row twice.
        if (!rows.get(key)?.acknowledgedAt) {
            rows.set(key, {noticeId, membershipId, ...times, inPerson: Number(inPerson)});
        }
    }
    if (rows.size === 0) {
        return;
    }

    const keepFirst = (eb, column) => eb.fn.coalesce(`noticeReceipts.${column}`, `excluded.${column}`);

    await db
        .insertInto('noticeReceipts')
        // In one order, so that two nodes cannot each hold a row that the other waits for.
        .values([...rows.keys()].sort().map((key) => rows.get(key)))
        .onConflict((conflict) =>
            conflict.columns(['noticeId', 'membershipId']).doUpdateSet((eb) => ({
                deliveredAt: keepFirst(eb, 'deliveredAt'),
                acknowledgedAt: keepFirst(eb, 'acknowledgedAt'),
                inPerson: eb
                    .case()
                    .when('noticeReceipts.acknowledgedAt', 'is', null)
                    .then(eb.ref('excluded.inPerson'))
                    .else(eb.ref('noticeReceipts.inPerson'))
                    .end(),
            })),
        )
        .execute();
};

const loadMembershipsOf = async (db, eventId, actors) => {
    const matches = (eb, column, field) => {
        const ids = actors.map((actor) => actor[field]).filter(Boolean);

        return ids.length > 0 ? [eb(column, 'in', ids)] : [];
    };
    const memberships = await db
        .selectFrom('memberships')
        .select(['id', 'userId', 'role', 'factionId', 'admitted'])
        .where('eventId', '=', eventId)
        .where((eb) => eb.or([...matches(eb, 'id', 'membershipId'), ...matches(eb, 'userId', 'userId')]))
        .execute();
    const byHolder = new Map(memberships.map((membership) => [membership.userId ?? membership.id, membership]));

    return actors.map((actor) => byHolder.get(actor.userId ?? actor.membershipId));
};

/**
 * Stores and gives what `findReceipts` allows: a list of receipts, with null for each that is refused.
 * With no lock held, a member or the notice can be deleted in between, which fails the whole insert. The rest are then stored anew.
 */
const storeAllowed = (context, findReceipts) => {
    const store = async (receipts) => {
        try {
            await storeReceipts(context.db, timestamp(context.clock), receipts.filter(Boolean));

            return receipts;
        } catch (error) {
            const remaining = await findReceipts();

            if (remaining.filter(Boolean).length >= receipts.filter(Boolean).length) {
                throw error;
            }

            return store(remaining);
        }
    };

    return context.diskReserve.spendOn(async () => store(await findReceipts()));
};

/** The receipt of each report, or null where its sender may not see the notice. */
const receiptsOfReports = async (db, noticeId, reports) => {
    const notice = await findRow(db, 'notices', {id: noticeId});
    const actors = reports.map(({actor}) => actor);
    const memberships = notice ? await loadMembershipsOf(db, notice.eventId, actors) : [];

    return memberships.map((membership, index) =>
        membership && lineFor(notices, membership, notice) ? {noticeId, membershipId: membership.id, state: reports[index].state} : null,
    );
};

/** The actor's own device has the notice (`delivered`), or they have confirmed it (`acknowledged`). */
export const reportReceipt = async (context, actor, noticeId, state) => {
    const store = (reports) => storeAllowed(context, () => receiptsOfReports(context.db, noticeId, reports));
    const receipt = await context.crowdQueues.runGrouped(`receipts ${noticeId}`, {actor, state}, store, GROUP_SIZE);

    if (!receipt) {
        throw problems.notFound();
    }

    return receipt;
};

/** Staff have seen that a member knows of the notice. */
export const tickOff = async (context, actor, id, membershipId) => {
    const {event, membership, record: notice} = await readInEvent(context, actor, {collection: notices, id, whileBusy: true});

    if (membershipId === membership.id) {
        return reportReceipt(context, actor, notice.id, 'acknowledged');
    }
    if (!isStaff(membership)) {
        throw problems.notAllowed();
    }

    const receipt = {noticeId: notice.id, membershipId, state: 'acknowledged'};

    const [stored] = await storeAllowed(context, async () => {
        const member = await findRow(context.db, 'memberships', {id: membershipId, eventId: event.id});

        return member && isAddressedTo(notice, member) ? [{...receipt, inPerson: true}] : [];
    });

    if (!stored) {
        throw problems.notFound();
    }

    return receipt;
};
