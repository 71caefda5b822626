// What a list of missions tells each member: what is theirs to do, and what is new.
import {may} from './access.js';
import {canCallOff, nextSteps} from './workflow.js';

const BLOCK_SIZE = 1000;

export const GROUPS = ['needsAction', 'underWay', 'planned', 'finished'];

export const statusSince = (mission) => mission.statusHistory?.at(-1)?.at ?? mission.updatedAt;

/** The next free number in the faction's own block, so that gaps tell a general nothing about the enemy. */
export const suggestNumber = ({numberBlock}, missions) => {
    const taken = new Set(missions.map(({number}) => number));
    const highest = Math.max(numberBlock, ...[...taken].filter((number) => number > numberBlock && number < numberBlock + BLOCK_SIZE));
    // Past the end of the block, its gaps are used first.
    let number = highest + 1 < numberBlock + BLOCK_SIZE ? highest + 1 : numberBlock + 1;

    while (taken.has(number)) {
        number++;
    }

    return number;
};

const offersOf = (mission) => (mission.statusHistory ?? []).filter(({status}) => status === 'offered');

const editsOf = (mission) => (mission.changes ?? []).filter(({kind}) => kind === 'edited');

/** Grows whenever a general has to read the order again. */
export const orderVersion = (mission) => offersOf(mission).length + editsOf(mission).length;

/** `{fields, at}` of the edits since the current offer, or null if there are none. */
export const changeSinceOffer = (mission) => {
    const offeredAt = offersOf(mission).at(-1)?.at;
    const edits = editsOf(mission).filter(({at}) => offeredAt && at >= offeredAt);

    return edits.length > 0 ? {fields: [...new Set(edits.flatMap(({fields}) => fields))], at: edits.at(-1).at} : null;
};

export const isUnderWay = (mission) => !mission.calledOff && ['offered', 'accepted', 'inVerification'].includes(mission.status);

/** No general has opened the current offer, or its latest edit. */
export const isUnread = (mission) => isUnderWay(mission) && !mission.openedAt && (mission.status === 'offered' || changeSinceOffer(mission) !== null);

/** Whether a step, a call-off or a deletion is waiting to be sent. The mission is then no longer what it shows. */
export const hasWaitingStep = ({waiting}) => Boolean(waiting && (waiting.to || !['createMission', 'updateMission'].includes(waiting.kind)));

/** The steps that a member can take, less any while one of theirs is waiting to be sent. */
export const openSteps = (mission, event) => (mission.waiting?.to ? [] : nextSteps(mission, event.membership, event));

export const BATCH_ACTIONS = ['callOff', 'offered', 'accepted', 'inVerification', 'released'];

/** What a member can do with a mission as part of a selection. An offer is accepted that way only once it has been read. */
export const batchActionsOf = (mission, event) => {
    const steps = openSteps(mission, event).map(({to}) => to);
    const manages = may(event.membership, 'manageMissions') && event.state !== 'ended';
    const allowed = manages && canCallOff(mission) ? [...steps, 'callOff'] : steps;
    const suitsBatch = (action) => BATCH_ACTIONS.includes(action) && !(action === 'accepted' && isUnread(mission));

    return hasWaitingStep(mission) ? [] : allowed.filter(suitsBatch);
};

/** What the list's filter counts a mission as. */
export const filterStatusOf = ({status, calledOff}) => (calledOff ? 'calledOff' : status);

const needsAction = (mission, event) => {
    if (may(event.membership, 'manageMissions')) {
        // Planned and accepted missions have a next step too, but nobody is held up by it.
        return ['declined', 'verified'].includes(mission.status) && openSteps(mission, event).length > 0;
    }
    if (may(event.membership, 'answerMissions')) {
        return openSteps(mission, event).length > 0 || (event.state !== 'ended' && mission.status !== 'offered' && isUnread(mission));
    }

    return mission.status === 'inVerification' && !mission.calledOff;
};

export const groupOf = (mission, event) => {
    if (needsAction(mission, event)) {
        return 'needsAction';
    }
    if (isUnderWay(mission)) {
        return 'underWay';
    }

    return mission.status === 'planned' ? 'planned' : 'finished';
};

const newsForGeneral = (before, after) => {
    if (Boolean(after.calledOff) !== Boolean(before?.calledOff)) {
        return before && (after.calledOff ? 'calledOff' : 'reinstated');
    }
    if (after.status === 'offered' && (!before || offersOf(after).length > offersOf(before).length)) {
        return 'offered';
    }

    return before && editsOf(after).length > editsOf(before).length ? 'changed' : null;
};

const newsForGameMaster = (before, after) =>
    before && after.statusHistory?.slice(before.statusHistory?.length ?? 0).findLast(({status}) => status === 'accepted' || status === 'declined')?.status;

/** `[{kind, mission}]` for what a member should be told about, between two states of their list. */
export const newsBetween = (earlier, later, membership) => {
    const known = new Map(earlier.map((mission) => [mission.id, mission]));
    const newsOf = (may(membership, 'answerMissions') && newsForGeneral) || (may(membership, 'manageMissions') && newsForGameMaster) || (() => null);

    return later
        .filter((mission) => mission !== known.get(mission.id))
        .map((mission) => ({kind: newsOf(known.get(mission.id), mission), mission}))
        .filter(({kind}) => kind);
};

/** Status changes, edits and call-offs in one line of time, newest first. */
export const historyOf = (mission) =>
    [...(mission.statusHistory ?? []), ...(mission.changes ?? [])].sort((one, other) => Date.parse(one.at) - Date.parse(other.at)).reverse();
