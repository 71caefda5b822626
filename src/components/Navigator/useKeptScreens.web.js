import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {may} from '../../../rules/access';
import {readContent} from '../../reducers/cached';
import {openEvent} from '../../reducers/events';
import {selectEvent, selectMission} from '../../reducers/selectors';

const KEY = 'screens';

// Storage that is blocked, full or damaged costs only the way back.
const read = (userId) => {
    try {
        const kept = JSON.parse(sessionStorage.getItem(KEY));

        return userId && kept.userId === userId ? [...kept.routes] : [];
    } catch {
        return [];
    }
};

const write = (kept) => {
    try {
        sessionStorage.setItem(KEY, JSON.stringify(kept));
    } catch {}
};

// Up to the first screen that is no longer this user's to see. A code or a position is never stored, since it may be withdrawn by the next load.
const reopenable = (routes, state, neededRights) => {
    const end = routes.findIndex(({name, params: {eventId, missionId} = {}}) => {
        const membership = eventId && selectEvent(state, eventId)?.membership;
        const allowed = !eventId || (membership && (!neededRights[name] || may(membership, neededRights[name])));

        return ['Code', 'PersonMap'].includes(name) || !allowed || (missionId && !selectMission(state, eventId, missionId));
    });

    return routes.slice(0, end < 0 ? undefined : end).map(({name, params}) => ({name, params}));
};

/**
 * Brings a tab back to its user's screens after a reload, as far as the user has each screen's right in `neededRights`.
 * Once `ready`, `initialState` and `onStateChange` are for the NavigationContainer. Mount it anew for each user.
 */
export const useKeptScreens = (userId, neededRights) => {
    const {dispatch, getState} = useStore();
    const [kept] = useState(() => read(userId));
    const [routes, setRoutes] = useState(kept.length > 0 ? null : kept);

    useEffect(() => {
        const reopen = async () => {
            const eventId = kept.findLast(({params}) => params?.eventId)?.params.eventId;

            await (eventId && dispatch(readContent(eventId)));

            const allowed = reopenable(kept, getState(), neededRights);

            setRoutes(allowed);

            // Event home opens its event only when it is in front.
            if (allowed.some(({name}) => name === 'EventHome') && allowed.at(-1).name !== 'EventHome') {
                dispatch(openEvent(eventId));
            }
        };

        if (kept.length > 0) {
            reopen();
        } else {
            write(null);
        }
    }, [kept, neededRights, dispatch, getState]);

    const onStateChange = (state) => write({userId, routes: reopenable(state.routes, getState(), neededRights)});

    return {ready: routes !== null, initialState: routes?.length > 0 ? {routes} : undefined, onStateChange};
};
