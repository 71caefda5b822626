export const KIND_ICONS = {injury: 'medical-bag', lost: 'map-marker-question', marshal: 'whistle'};

/** The ink for each status of the user's own call. */
export const OWN_TONES = {unsent: 'warning', withdrawing: 'warning', open: 'info', taken: 'success', closed: 'secondary'};

/** "Injury · Fox". A tracker's button says nothing of the kind. */
export const titleOf = (t, {kind, byTracker, callsign}) => `${t(byTracker && kind === 'marshal' ? 'help:kind.alarm' : `help:kind.${kind}`)} · ${callsign}`;

export const hasPlace = ({lat}) => typeof lat === 'number';

/** A call as one of MapView's `marks`. */
export const markOf = (t, call) => {
    const {id, state, lat, lng, accuracyM} = call;

    return {id, kind: state === 'taken' ? 'helpTaken' : 'help', label: titleOf(t, call), lat, lng, accuracyM};
};

/** Where a call stands, as a Badge's props. */
export const badgeOf = (t, call, userId) => {
    if (call.waitingTo) {
        return {icon: 'cloud-upload-outline', tone: 'warning', label: t(`help:waitingTo.${call.waitingTo}`)};
    }
    if (call.state === 'taken') {
        const name = call.takenByName ?? t('common:deletedUser');

        return {icon: 'walk', tone: 'info', label: call.takenByUserId === userId ? t('help:state.mine') : t('help:state.taken', {name})};
    }

    return call.state === 'open'
        ? {icon: 'alert-circle', tone: 'danger', label: t('help:state.open')}
        : {icon: 'check', label: t(call.withdrawn ? 'help:state.withdrawn' : 'help:state.closed')};
};
