import {isStaff, may} from '../../rules/access.js';
import {members} from '../../rules/collections/members.js';
import {eventProblems as problems} from '../../rules/problems/events.js';
import {generalProblems} from '../../rules/problems/general.js';
import {Member, TeamChange} from '../../rules/schemas/events.js';
import {LIMITS} from '../../rules/terms.js';
import {parse} from '../../rules/validation.js';
import {answerWith} from '../collections/records.js';
import {countRows, deleteRows, findRow, findRows, updateRows} from '../database/queries.js';
import {findAccountToAdd, findAccountToShow} from './accountLookup.js';
import {requireFaction} from './factions.js';
import {handBackCalls} from './helpCalls.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';

const memberTarget = (id, action) => ({collection: members, id, action, afterEnd: true});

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

const viewpointFields = ({role, factionId, admitted}) => ({role, factionId, admitted});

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

        return answerWith(scope, members, (await enrol(scope, user, fields)).id);
    });

/** Before a game master steps down: another must remain, and the longest-serving one inherits an owner's event. */
const relieve = async ({trx, event}, member) => {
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
    }
    // An invite kept in a pocket would otherwise be a way back in.
    await deleteRows(trx, 'invites', {eventId: event.id, createdBy: member.userId});
};

// A change of side takes admission back even if the request says otherwise: a script may send back the whole record that it read.
const teamColumns = (member, fields, {admitted = member.admitted, squad = member.squad}) => {
    if (fields.role !== member.role || fields.factionId !== member.factionId) {
        const keepsOldSquad = squad === member.squad && fields.factionId !== member.factionId;

        return {admitted: 0, squad: keepsOldSquad ? null : squad};
    }
    if (admitted && member.role !== 'player') {
        throw problems.notAPlayer();
    }

    return {admitted: Number(admitted), squad};
};

export const changeMember = async (scope, member, change) => {
    const fields = parse(Member, {...member, ...change});

    fields.factionId = await factionOfRole(scope, fields);
    if (!member.userId && fields.role !== 'player') {
        throw problems.needsAccount();
    }
    Object.assign(fields, teamColumns(member, fields, change));

    // Announced first, so that nothing else of this write reaches the member in their old role.
    announce(scope.publish, member, {before: viewpointFields(member)});
    if (fields.role !== 'gameMaster') {
        await relieve(scope, member);
    }
    if (isStaff(member) && !isStaff(fields)) {
        await handBackCalls(scope, member);
    }
    await updateRows(scope.trx, 'memberships', {id: member.id}, fields);
};

const isTeamChange = (change) => Object.keys(change).every((field) => field in TeamChange.entries);

export const updateMember = (context, actor, id, change) =>
    writeInEvent(context, actor, memberTarget(id, isTeamChange(change) ? 'managePlayers' : 'manageMembers'), async (scope) => {
        if (scope.record.role !== 'player' && !may(scope.membership, 'manageMembers')) {
            throw generalProblems.notAllowed();
        }
        await changeMember(scope, scope.record, change);

        // A game master who steps down gets the answer in their new role.
        const membership = await findRow(scope.trx, 'memberships', {id: scope.membership.id});

        return answerWith({...scope, membership}, members, scope.record.id);
    });

export const expel = async (scope, member) => {
    announce(scope.publish, member, {before: viewpointFields(member), removed: true});
    await relieve(scope, member);
    if (isStaff(member)) {
        await handBackCalls(scope, member);
    }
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
