import {randomUUID} from 'node:crypto';
import {eventFor} from '../../rules/collections/events.js';
import {generalProblems} from '../../rules/problems/general.js';
import {deleteRows, findRow, lockRow} from '../database/queries.js';
import {refuseCode} from './attempts.js';
import {defaultRank, enrol, factionOfRole} from './members.js';
import {insertNew, readInEvent, writeInEvent, writeIntoEvent} from './scope.js';
import {derivedCode, sha256} from './secrets.js';
import {DAY_MS, timestamp} from './time.js';

const INVITE_LIFE_MS = 3 * DAY_MS;

const openInvites = ({db, clock}, where, moreColumns = []) =>
    db
        .selectFrom('invites')
        .select(['id', 'role', 'factionId', 'expiresAt', ...moreColumns])
        .where((eb) => eb.and(where))
        .where('expiresAt', '>', timestamp(clock))
        .orderBy('expiresAt')
        .orderBy('id')
        .execute();

export const listInvites = async (context, actor, eventId) => {
    const {event} = await readInEvent(context, actor, {eventId, kind: 'codes'});

    return openInvites(context, {eventId: event.id});
};

// The code follows from its maker's session token, so that they can be shown it again although only its hash is stored.
const codeOf = (sessionToken, id) => derivedCode(sessionToken, `invite ${id}`);

/** The open invites that this session has made, with their codes. */
export const invitesOfSession = async (context, sessionToken, where) => {
    const invites = await openInvites(context, where, ['codeHash']);

    return invites
        .filter(({id, codeHash}) => codeHash === sha256(codeOf(sessionToken, id)))
        .map(({codeHash: _hash, ...invite}) => ({...invite, code: codeOf(sessionToken, invite.id)}));
};

/** Gives the new invite's id. */
export const addInvite = async (scope, {clock, actor, sessionToken}, fields) => {
    const id = randomUUID();

    await insertNew(scope.trx, 'invites', {
        id,
        eventId: scope.event.id,
        codeHash: sha256(codeOf(sessionToken, id)),
        role: fields.role,
        factionId: await factionOfRole(scope, fields),
        rank: fields.rank ?? defaultRank(fields.role),
        createdBy: actor.userId,
        expiresAt: timestamp(clock, INVITE_LIFE_MS),
    });

    return id;
};

/** A repeat after a lost reply gets the same code, while the invite is open. */
export const createInvite = async (context, {actor, sessionToken}, eventId, fields) => {
    const id = await writeInEvent(context, actor, {eventId, action: 'manageMembers', afterEnd: true}, (scope) =>
        addInvite(scope, {clock: context.clock, actor, sessionToken}, fields),
    );
    const [invite] = await invitesOfSession(context, sessionToken, {id});

    if (!invite) {
        throw generalProblems.notFound();
    }

    return invite;
};

export const revokeInvite = (context, actor, id) =>
    writeInEvent(context, actor, {table: 'invites', id, kind: 'codes', action: 'manageMembers', afterEnd: true}, async ({trx, record}) => {
        await deleteRows(trx, 'invites', {id: record.id});
    });

export const redeemInvite = (context, actor, {code}) =>
    writeIntoEvent(context, actor, async (scope) => {
        const {trx, now, user} = scope;
        const findInvite = () => findRow(trx, 'invites', {codeHash: sha256(code)});
        const seen = await findInvite();
        const event = seen && (await lockRow(trx, 'events', seen.eventId));
        // Read again under the lock, since it is for one person only.
        const invite = event && (await findInvite());

        if (!invite || invite.expiresAt <= now) {
            throw refuseCode(context, user.id, actor.address);
        }
        await deleteRows(trx, 'invites', {id: invite.id});

        return eventFor(await enrol({...scope, event}, user, {role: invite.role, factionId: invite.factionId, rank: invite.rank}), event);
    });
