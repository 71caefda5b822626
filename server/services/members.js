import {isStaff, may, reach} from '../../rules/access.js';
import {eventProblems as problems} from '../../rules/problems/events.js';
import {generalProblems} from '../../rules/problems/general.js';
import {Member} from '../../rules/schemas/events.js';
import {LIMITS} from '../../rules/terms.js';
import {parse} from '../../rules/validation.js';
import {countRows, deleteRows, findRow, findRows, updateRows} from '../database/queries.js';
import {findAccountToAdd, findAccountToShow} from './accountLookup.js';
import {requireFaction} from './factions.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';
import {memberFor, seesMember} from './views.js';

const memberTarget = (id, action) => ({table: 'memberships', id, visible: seesMember, action, afterEnd: true});

/** Memberships with their account's `email`. `where` names columns of the membership. */
export const loadMembers = (db, where) =>
    db
        .selectFrom('memberships')
        .selectAll()
        .select((eb) => eb.selectFrom('users').select('email').whereRef('users.id', '=', 'memberships.userId').as('email'))
        .where((eb) => eb.and(where))
        .orderBy('createdAt')
        .orderBy('id')
        .execute();

export const listMembers = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId, kind: 'members'});
    const members = await loadMembers(context.db, reach(membership, 'members') === 'all' ? {eventId: event.id} : {factionId: membership.factionId});

    return members.map((member) => memberFor(membership, member));
};

export const defaultRank = (role) => (role === 'general' ? 'general' : 'unit');

/** The faction that goes with a role: none for staff, else one of this event. */
export const factionOfRole = async (scope, member) => {
    if (isStaff(member)) {
        return null;
    }
    await requireFaction(scope, member.factionId);

    return member.factionId;
};

const announce = (publish, member, rest) => publish({type: 'member', eventId: member.eventId, membershipId: member.id, userId: member.userId, ...rest});

const standingOf = ({role, factionId}) => ({role, factionId});

/** Adds an account, or with no `user` an anonymous player, to the scope's event. */
export const enrol = async (scope, user, fields) => {
    const {trx, now, event, publish} = scope;
    const factionId = await factionOfRole(scope, fields);

    if (user && (await findRow(trx, 'memberships', {eventId: event.id, userId: user.id}))) {
        throw problems.alreadyMember();
    }
    if (fields.role === 'player' && (await countRows(trx, 'memberships', {eventId: event.id})) >= LIMITS.members) {
        throw problems.eventFull();
    }

    const member = await insertNew(trx, 'memberships', {
        callsign: user?.displayName,
        rank: defaultRank(fields.role),
        specialRole: 'none',
        ...fields,
        factionId,
        eventId: event.id,
        userId: user?.id ?? null,
        sharingSince: null,
        createdAt: now,
    });

    announce(publish, member, {before: null});

    return member;
};

export const lookUpAccount = async (context, actor, eventId, {email}) => {
    await readInEvent(context, actor, {eventId, action: 'manageMembers'});

    const {displayName, shortCode, emailConfirmed} = await findAccountToShow(context, actor, email);

    return {displayName, shortCode, emailConfirmed: Boolean(emailConfirmed), ...(context.mailer && {mustConfirm: !emailConfirmed})};
};

export const addMember = (context, actor, eventId, {email, ...fields}) =>
    writeInEvent(context, actor, {eventId, action: 'manageMembers', afterEnd: true}, async (scope) => {
        const user = await findAccountToAdd(context, scope.trx, actor, email);

        if (context.settings.mail && !user.emailConfirmed) {
            throw problems.emailUnconfirmed();
        }

        return memberFor(scope.membership, {...(await enrol(scope, user, fields)), email});
    });

/** Before a game master steps down: another must remain, and the longest-serving one inherits an owner's event. */
const relieve = async ({trx, event, publish}, member) => {
    if (member.role !== 'gameMaster') {
        return;
    }

    const gameMasters = await findRows(trx, 'memberships', {eventId: event.id, role: 'gameMaster'}, 'createdAt', 'id');
    const heir = gameMasters.find(({id}) => id !== member.id);

    if (!heir) {
        throw problems.lastGameMaster();
    }
    if (event.ownerId === member.userId) {
        await updateRows(trx, 'events', {id: event.id}, {ownerId: heir.userId});
        publish({type: 'event', eventId: event.id});
    }
    // An invite kept in a pocket would otherwise be a way back in.
    await deleteRows(trx, 'invites', {eventId: event.id, createdBy: member.userId});
};

export const changeMember = async (scope, member, change) => {
    const fields = parse(Member, {...member, ...change});

    fields.factionId = await factionOfRole(scope, fields);
    if (!member.userId && fields.role !== 'player') {
        throw problems.needsAccount();
    }

    // Announced first, so that nothing else of this write reaches the member in their old role.
    announce(scope.publish, member, {before: standingOf(member)});
    if (fields.role !== 'gameMaster') {
        await relieve(scope, member);
    }
    await updateRows(scope.trx, 'memberships', {id: member.id}, fields);
};

export const updateMember = (context, actor, id, change) =>
    writeInEvent(context, actor, memberTarget(id, 'manageMembers'), async (scope) => {
        await changeMember(scope, scope.record, change);

        const [member] = await loadMembers(scope.trx, {id: scope.record.id});

        return memberFor(member.id === scope.membership.id ? member : scope.membership, member);
    });

export const expel = async (scope, member) => {
    announce(scope.publish, member, {before: standingOf(member), removed: true});
    await relieve(scope, member);
    await deleteRows(scope.trx, 'memberships', {id: member.id});
};

/** A game master removes anyone, and anyone may leave. */
export const removeMember = (context, actor, id) =>
    writeInEvent(context, actor, memberTarget(id), (scope) => {
        if (scope.record.id !== scope.membership.id && !may(scope.membership, 'manageMembers')) {
            throw generalProblems.notAllowed();
        }

        return expel(scope, scope.record);
    });
