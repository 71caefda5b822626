// The events whose last game master a user is. Anyone can make a stranger that, so giving them all up is one step.

import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {countRows, findRow, findRows, lockRow} from '../database/queries.js';
import {eraseEvent} from './eventRemoval.js';
import {changeMember, expel} from './members.js';
import {transactAs} from './scope.js';

const SUCCESSION = ['orga', 'general', 'player'];

/** Who inherits when the user names no one: of the highest role, the member who has been there longest. */
const successorAmong = (members) => {
    const bySeniority = members.filter(({userId}) => userId).sort((one, other) => (one.createdAt + one.id).localeCompare(other.createdAt + other.id));

    return SUCCESSION.map((role) => bySeniority.find((member) => member.role === role)).find(Boolean);
};

const isSoleGameMaster = async (db, {eventId, role}) => role === 'gameMaster' && (await countRows(db, 'memberships', {eventId, role})) === 1;

/** Each with the members who could take it over. */
export const listSoleEvents = async ({db}, {userId}) => {
    const led = db.selectFrom('memberships').select('eventId').where('role', '=', 'gameMaster');
    const sole = led
        .where('eventId', 'in', led.where('userId', '=', userId))
        .groupBy('eventId')
        .having(db.fn.countAll(), '=', 1);
    const events = await db.selectFrom('events').select(['id', 'name']).where('id', 'in', sole).orderBy('startsAt').execute();
    const others = await db.selectFrom('memberships').selectAll().where('eventId', 'in', sole).where('userId', '!=', userId).orderBy('callsign').execute();

    return events.map((event) => {
        const members = others.filter(({eventId}) => eventId === event.id);

        return {
            ...event,
            candidates: members.map(({id, callsign, role}) => ({id, callsign, role})),
            successorId: successorAmong(members)?.id ?? null,
        };
    });
};

const decisionFor = async ({trx, event}, {events, otherEvents}) => {
    const named = events.find(({eventId}) => eventId === event.id);

    if (named || !otherEvents) {
        return named ?? {};
    }

    const successor = otherEvents === 'leave' && successorAmong(await findRows(trx, 'memberships', {eventId: event.id}));

    return successor ? {handOverTo: successor.id} : {delete: true};
};

const giveUpEvent = async (scope, membership, decisions) => {
    const {trx, event} = scope;
    const decision = await decisionFor(scope, decisions);

    if (decision.delete && !decision.handOverTo) {
        return eraseEvent(scope, event.id);
    }

    const heir = decision.handOverTo && (await findRow(trx, 'memberships', {id: decision.handOverTo, eventId: event.id}));

    if (!heir?.userId || heir.id === membership.id) {
        throw problems.soleGameMaster(event);
    }
    await changeMember(scope, heir, {role: 'gameMaster'});

    return expel(scope, membership);
};

/** Takes the scope's user out of their events, all or nothing. */
export const leaveEvents = async (scope, decisions, {soleOnly = false} = {}) => {
    const {trx, user} = scope;

    // In the order of their ids, so that two users cannot each hold an event that the other waits for.
    for (const {id, eventId} of await findRows(trx, 'memberships', {userId: user.id}, 'eventId')) {
        const inEvent = {...scope, event: await lockRow(trx, 'events', eventId)};
        const membership = await findRow(trx, 'memberships', {id});

        if (membership && (await isSoleGameMaster(trx, membership))) {
            await giveUpEvent(inEvent, membership, decisions);
        } else if (membership && !soleOnly) {
            await expel(inEvent, membership);
        }
    }
};

export const giveUpSoleEvents = (context, actor, decisions) => transactAs(context, actor, (scope) => leaveEvents(scope, decisions, {soleOnly: true}));
