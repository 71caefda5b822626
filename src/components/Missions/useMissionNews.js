import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {newsBetween} from '../../../rules/missionList';
import {accessOf} from '../../reducers/records';
import {selectEvent, selectFactions, selectLoad, selectMissions, selectOpenEventId} from '../../reducers/selectors';

// Missions that are offered together arrive one by one. They make one alert, which grows until they pause.
const GATHER_MS = 500;
const PAUSE_MS = 3000;

const readOpenEvent = (state) => {
    const event = selectEvent(state, selectOpenEventId(state));

    // With no factions the cached records are not read yet, and would all look new.
    if (!event || !selectLoad(state, event.id).fetchedAt || selectFactions(state, event.id).length === 0) {
        return null;
    }

    return {viewpoint: accessOf(event), membership: event.membership, missions: selectMissions(state, event.id)};
};

/** Calls `onNews([{kind, mission}], isUpdate)`. It watches the store and not the socket, so what was missed in a dead zone is news too. */
export const useMissionNews = (onNews) => {
    const store = useStore();

    useEffect(() => {
        const gathered = new Map();
        let seen = readOpenEvent(store.getState());
        let timer = null;
        let pause = null;

        const announce = () => {
            const news = [...gathered.values()].filter(({mission}) => seen?.missions.some(({id}) => id === mission.id));

            if (news.length > 0) {
                onNews(news, pause !== null);
            }

            timer = null;
            pause = setTimeout(() => {
                gathered.clear();
                pause = null;
            }, PAUSE_MS);
        };

        const unsubscribe = store.subscribe(() => {
            const current = readOpenEvent(store.getState());

            if (current && current.viewpoint === seen?.viewpoint && current.missions !== seen.missions) {
                for (const item of newsBetween(seen.missions, current.missions, current.membership)) {
                    clearTimeout(pause);
                    gathered.set(item.mission.id, item);
                    timer ??= setTimeout(announce, GATHER_MS);
                }
            }
            seen = current;
        });

        return () => {
            unsubscribe();
            clearTimeout(timer);
            clearTimeout(pause);
        };
    }, [store, onNews]);
};
