import {sees} from '../../rules/access.js';
import {lineFor} from '../../rules/collections/audience.js';
import {notices} from '../../rules/collections/notices.js';
import {isAddressedTo} from '../../rules/notices.js';
import {freshnessOf} from '../../rules/positions.js';
import {readInEvent} from './scope.js';

const STATES = ['waiting', 'delivered', 'acknowledged'];

// All about a member that decides whether a notice is for them.
const AUDIENCE_COLUMNS = ['memberships.role', 'memberships.factionId', 'memberships.admitted'];

const isListedFor = (viewer, notice, member) => sees(viewer, 'members', member.factionId) && isAddressedTo(notice, member);

const stateOf = ({deliveredAt, acknowledgedAt}) => (acknowledgedAt ? 'acknowledged' : deliveredAt ? 'delivered' : 'waiting');

const latestOf = (...times) => times.reduce((latest, time) => (time && (latest === null || time > latest) ? time : latest), null);

const loadAnswers = (db, notice, onlyUnanswered) => {
    const latest = (table, column) => (eb) =>
        eb
            .selectFrom(`${table} as own`)
            .select(eb.fn.max(`own.${column}`).as('at'))
            .whereRef('own.membershipId', '=', 'memberships.id');

    return db
        .selectFrom('memberships')
        .leftJoin('noticeReceipts', (join) => join.onRef('membershipId', '=', 'memberships.id').on('noticeId', '=', notice.id))
        .select(['memberships.id', ...AUDIENCE_COLUMNS, 'deliveredAt', 'acknowledgedAt', 'inPerson'])
        .select((eb) => [latest('noticeReceipts', 'deliveredAt')(eb).as('lastReceiptAt'), latest('sessions', 'lastUsedAt')(eb).as('lastRequestAt')])
        .where('memberships.eventId', '=', notice.eventId)
        .$if(onlyUnanswered, (query) => query.where('acknowledgedAt', 'is', null))
        .orderBy('memberships.id')
        .execute();
};

/** Everyone whom the notice is for and the actor may know of, the unanswered first. */
export const readRollCall = async (context, actor, id, {unanswered}) => {
    const {membership: viewer, record: notice} = await readInEvent(context, actor, {collection: notices, id, action: 'sendNotices', whileBusy: true});
    const answers = await loadAnswers(context.db, notice, unanswered === 'true');
    const positions = await context.positions.list(notice.eventId);
    const fixes = new Map(positions.map(({member, fix}) => [member.membershipId, fix]));
    const now = context.clock.now();

    const rowOf = (answer) => {
        const fix = fixes.get(answer.id);
        const isOnMap = Boolean(fix) && freshnessOf(fix.recordedAt, now) !== 'hidden';
        const ownAnswerAt = answer.inPerson ? null : answer.acknowledgedAt;

        return {
            membershipId: answer.id,
            state: stateOf(answer),
            inPerson: Boolean(answer.inPerson),
            lastHeardAt: latestOf(ownAnswerAt, answer.lastReceiptAt, answer.lastRequestAt, fix && new Date(fix.recordedAt).toISOString()),
            position: isOnMap ? {lat: fix.lat, lng: fix.lng} : null,
        };
    };

    const rows = answers.filter((answer) => isListedFor(viewer, notice, answer)).map(rowOf);

    return STATES.flatMap((state) => rows.filter((row) => row.state === state));
};

/** The size of each notice's roll call, and how many on it have the notice and have acknowledged it. Unknown ids are left out. */
export const countReceipts = async (context, actor, eventId, ids) => {
    const {db} = context;
    const {event, membership: viewer} = await readInEvent(context, actor, {eventId, action: 'sendNotices', whileBusy: true});
    const stored = await db.selectFrom('notices').selectAll().where('eventId', '=', event.id).where('id', 'in', ids).execute();
    const groups = db.selectFrom('memberships').select(AUDIENCE_COLUMNS).where('eventId', '=', event.id).groupBy(AUDIENCE_COLUMNS);
    const members = await groups.select(db.fn.countAll().as('count')).execute();
    const receipts = await groups
        .innerJoin('noticeReceipts', 'membershipId', 'memberships.id')
        .select(['noticeId', db.fn.countAll().as('count'), db.fn.count('acknowledgedAt').as('acknowledged')])
        .where('noticeId', 'in', ids)
        .groupBy('noticeId')
        .execute();

    const countsOf = (notice) => {
        const sum = (rows, field) => rows.filter((row) => isListedFor(viewer, notice, row)).reduce((total, row) => total + row[field], 0);
        const own = receipts.filter(({noticeId}) => noticeId === notice.id);

        return {noticeId: notice.id, total: sum(members, 'count'), reached: sum(own, 'count'), acknowledged: sum(own, 'acknowledged')};
    };

    return stored.filter((notice) => lineFor(notices, viewer, notice)).map(countsOf);
};
