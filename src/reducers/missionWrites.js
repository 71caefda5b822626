// The writes that concern several missions at once. Those of a single one are in writes.js.
import {contentOrder, eventOrder, lane, words, write} from './writeParts';
import {moveMission} from './writes';

/** All of `missions` or none. Each has its id. `entered` is the form's content, with which a refusal reopens it. */
export const createMissions = write('createMissions', ({eventId, missions, entered}) => ({
    collection: 'missions',
    effect: 'create',
    targetId: missions[0].id,
    targetIds: missions.map(({id}) => id),
    request: {method: 'POST', url: `/events/${eventId}/missions/batch`, data: {missions}},
    ...contentOrder(eventId, ...missions.flatMap(({id, number}) => [id, lane(eventId, `number/${number}`)])),
    label: missions[0].title,
    typed: words(missions[0].briefing, missions[0].staffNote),
    entered,
}));

/** Offers missions that were just made. `made` is the outcome of that write, and the answer is the worst of the offers'. */
export const offerNewMissions = (eventId, missionIds, made) => async (dispatch) => {
    // A mission that is still waiting to be sent has revision 0.
    const revisionOf = (missionId) => [made.result].flat().find((mission) => mission?.id === missionId)?.revision ?? 0;
    const offer = (missionId) => dispatch(moveMission({eventId, missionId, to: 'offered', revision: revisionOf(missionId)}));
    const outcomes = await Promise.all(missionIds.map(offer));

    return outcomes.find(({state}) => state === 'refused') ?? outcomes.find(({state}) => state === 'waiting') ?? outcomes[0];
};

// `since` is the moment of the tap, so that a time which passes while this waits for a signal is still moved.
export const delayTimetable = write('delayTimetable', ({eventId, minutes}, _state, {clock, translator}) => ({
    request: {method: 'POST', url: `/events/${eventId}/timetable/delay`, data: {minutes, since: new Date(clock.serverNow()).toISOString()}},
    ...eventOrder(eventId),
    label: translator.t('common:duration.minutes', {count: minutes}),
    changesMore: true,
}));
