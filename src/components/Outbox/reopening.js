const missionForm = ({eventId, effect, targetId}) => ['MissionForm', {eventId, missionId: effect === 'edit' ? targetId : undefined}];

// The screen and its parameters for each kind of write that comes from a form. The screen also gets `refusedId`.
const FORMS = {
    createMission: missionForm,
    updateMission: missionForm,
};

/** Where a refused write can be taken up again, as `{labelKey, screen, params}`, or null. */
export const placeToReopen = (item) => {
    const [screen, params] = FORMS[item.kind]?.(item) ?? [];

    if (screen) {
        return {labelKey: 'edit', screen, params: {...params, refusedId: item.id}};
    }

    return item.kind === 'moveMission' ? {labelKey: 'openMission', screen: 'MissionDetail', params: {eventId: item.eventId, missionId: item.targetId}} : null;
};
