const onScreen = (screen) => (item) => [screen, {eventId: item.eventId}];

const missionForm = ({eventId, effect, targetId}) => ['MissionForm', {eventId, missionId: effect === 'edit' ? targetId : undefined}];

// The screen, and its parameters, for each kind of write that comes from a form. The screen also gets `refusedId`.
const FORMS = {
    createEvent: () => ['EventForm', {}],
    // A copy is ordered under its original first.
    copyEvent: ({marks}) => ['EventForm', {mode: 'copy', eventId: marks[0]}],
    updateEvent: ({eventId, request: {data}}) => (data.state || data.orgaColor || 'restored' in data ? null : ['EventForm', {mode: 'edit', eventId}]),
    createNotice: onScreen('Notices'),
    createFaction: onScreen('Members'),
    updateFaction: onScreen('Members'),
    addMember: onScreen('Members'),
    updateMember: onScreen('Members'),
    createLayerFeature: onScreen('Layers'),
    updateLayerFeature: onScreen('Layers'),
    createMission: missionForm,
    createMissions: (item) => item.entered && missionForm(item),
    updateMission: missionForm,
};

/** Where a refused write can be taken up again, as `{labelKey, screen, params}`, or null. */
export const placeToReopen = (item) => {
    const isTargetGone = item.problem.status === 404 && item.effect !== 'create';
    const [screen, params] = FORMS[item.kind]?.(item) ?? [];

    if (isTargetGone) {
        return null;
    }
    if (screen) {
        return {labelKey: 'edit', screen, params: {...params, refusedId: item.id}};
    }

    return item.kind === 'moveMission' ? {labelKey: 'openMission', screen: 'MissionDetail', params: {eventId: item.eventId, missionId: item.targetId}} : null;
};
