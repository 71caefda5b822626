import {eventFor, events} from '../../rules/collections/events.js';
import {factions} from '../../rules/collections/factions.js';
import {missions} from '../../rules/collections/missions.js';
import {eventProblems as problems} from '../../rules/problems/events.js';
import {NewEvent} from '../../rules/schemas/events.js';
import {DEFAULT_ORGA_COLOR} from '../../rules/terms.js';
import {localTimeZone} from '../../rules/timeZones.js';
import {parse} from '../../rules/validation.js';
import {readList} from '../collections/lists.js';
import {asColumns, asRecord, viewFor} from '../collections/records.js';
import {deleteRows, findRows, updateRows} from '../database/queries.js';
import {eraseEventInSteps} from './eventRemoval.js';
import {loadFactions} from './factions.js';
import {enrol} from './members.js';
import {insertNew, readInEvent, writeInEvent, writeIntoEvent} from './scope.js';
import {writeInSteps} from './steps.js';
import {chargeEvent} from './storage.js';

const DEFAULTS = {timeZone: localTimeZone(), orgaColor: DEFAULT_ORGA_COLOR, controlPhone: '', rules: '', playersSeeTeam: true};

export const listEvents = async ({db}, {userId}) => {
    const rows = await db
        .selectFrom('events')
        .innerJoin('memberships', 'memberships.eventId', 'events.id')
        .selectAll('events')
        .where('memberships.userId', '=', userId)
        .orderBy('startsAt', 'desc')
        .orderBy('events.id')
        .execute();
    const memberships = new Map((await findRows(db, 'memberships', {userId})).map((membership) => [membership.eventId, membership]));

    return rows.filter(({id}) => memberships.has(id)).map((event) => eventFor(memberships.get(event.id), event));
};

export const getEvent = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId});

    return eventFor(membership, event);
};

export const getSnapshot = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId});
    const views = (await loadFactions(context.db, event.id)).map((faction) => viewFor(factions, membership, faction));

    return {event: eventFor(membership, event), factions: views.filter(Boolean), missions: await readList(context, membership, missions)};
};

/** A draft that the acting user owns. Nobody sees it before `enterAsGameMaster`. */
export const insertEvent = async (scope, fields) => {
    const {trx, now, user} = scope;
    const event = await insertNew(trx, 'events', {...asColumns(events, {...DEFAULTS, ...fields}), state: 'draft', ownerId: user.id, createdAt: now});

    await chargeEvent(scope, event.id);

    return event;
};

export const enterAsGameMaster = async (scope, event) => eventFor(await enrol({...scope, event}, scope.user, {role: 'gameMaster'}), event);

export const createEvent = (context, actor, fields) =>
    writeIntoEvent(context, actor, async (scope) => enterAsGameMaster(scope, await insertEvent(scope, fields)));

const CHANGEABLE_AFTER_END = ['state', 'resultsPublished', 'restored'];

/** What follows from the state: an event that is not ended has no end and no published results. */
const columnsOfState = (event, state, now) => {
    if (state !== 'ended') {
        return {endedAt: null, resultsPublished: false};
    }

    return event.state === 'ended' ? {} : {endedAt: now};
};

export const updateEvent = (context, actor, eventId, change) => {
    const afterEnd = change.state === 'active' || Object.keys(change).every((field) => CHANGEABLE_AFTER_END.includes(field));

    return writeInEvent(context, actor, {eventId, action: 'manageEvent', afterEnd}, async ({trx, now, event, membership, publish}) => {
        const {state = event.state} = change;
        const fields = {...change, state, ...columnsOfState(event, state, now)};
        const changed = asRecord(events, {...event, ...fields});
        const ends = state === 'ended';

        parse(NewEvent, changed);
        if (changed.state === 'draft' && event.state !== 'draft') {
            throw problems.invalidEventState();
        }
        // A script may reopen an event by sending back all that it read.
        if (change.resultsPublished && !ends && !event.resultsPublished) {
            throw problems.resultsBeforeEnd();
        }
        await updateRows(trx, 'events', {id: event.id}, asColumns(events, fields));
        if (ends) {
            await updateRows(trx, 'memberships', {eventId: event.id}, {sharingSince: null});
            await deleteRows(trx, 'positions', {eventId: event.id});
        }
        publish({type: 'event'});

        return eventFor(ends ? {...membership, sharingSince: null} : membership, changed);
    });
};

export const deleteEvent = (context, actor, eventId) =>
    writeInSteps(context, actor, {eventId, action: 'manageEvent', afterEnd: true}, async (step) => {
        const id = await step(async ({event, noteUndo}) => {
            if (event.ownerId !== actor.userId) {
                throw problems.ownerOnly();
            }
            // What is deleted cannot be put back, so a deletion that breaks off is finished instead.
            await noteUndo({table: 'events', ids: [event.id]});

            return event.id;
        });

        return eraseEventInSteps(context, step, id);
    });
