import {eventFor} from '../../rules/collections/events.js';
import {deleteRows, findRow, lockRow} from '../database/queries.js';
import {refuseCode} from './attempts.js';
import {defaultRank, enrol, factionOfRole} from './members.js';
import {insertNew, writeInEvent, writeIntoEvent} from './scope.js';
import {randomCode, sha256} from './secrets.js';
import {DAY_MS, timestamp} from './time.js';

const INVITE_LIFE_MS = 3 * DAY_MS;

export const createInvite = (context, actor, eventId, fields) =>
    writeInEvent(context, actor, {eventId, action: 'manageMembers', afterEnd: true, secret: true}, async (scope) => {
        const code = randomCode();
        const {expiresAt} = await insertNew(scope.trx, 'invites', {
            eventId: scope.event.id,
            codeHash: sha256(code),
            role: fields.role,
            factionId: await factionOfRole(scope, fields),
            rank: fields.rank ?? defaultRank(fields.role),
            createdBy: actor.userId,
            expiresAt: timestamp(context.clock, INVITE_LIFE_MS),
        });

        return {code, expiresAt};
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
