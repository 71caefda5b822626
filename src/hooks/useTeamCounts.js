import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectLoad} from '../reducers/selectors';
import {useServerData} from './useServerData';
import {useServices} from './useServices';

const RECOUNT_AFTER_MS = 3000;
const NO_COUNTS = {players: 0, waiting: 0, inSquads: 0};

/** `{players, waiting, inSquads}` as the server counts them, so that no phone loads thousands of members for a number. Not for a player's role. */
export const useTeamCounts = (eventId) => {
    const {realtime} = useServices();
    const caughtUpAt = useSelector((state) => selectLoad(state, eventId).fetchedAt);
    const {data = NO_COUNTS, reload} = useServerData(`/events/${eventId}/team`, caughtUpAt);

    useEffect(() => {
        let timer = null;

        const recountSoon = () => {
            timer ??= setTimeout(() => {
                timer = null;
                reload();
            }, RECOUNT_AFTER_MS);
        };
        const stops = ['member:update', 'member:remove'].map((name) => realtime.on(name, recountSoon));

        return () => {
            clearTimeout(timer);
            stops.forEach((stop) => stop());
        };
    }, [realtime, reload]);

    return data;
};
