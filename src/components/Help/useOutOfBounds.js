import {usePolling} from '../../hooks/usePolling';
import {useServices} from '../../hooks/useServices';

/** Whether anybody could be out of bounds among these layer features. */
export const hasBounds = (features) => features.some(({properties: {layer, kind}}) => layer === 'field' || kind === 'noGo');

/** Asks for the out-of-bounds list while the screen is in front, and with no `eventId` not at all. `load` fits LoadState. */
export const useOutOfBounds = (eventId, pauseMs = 5000) => {
    const {api} = useServices();
    const {data, fetchedAt, problem, retry} = usePolling(eventId, pauseMs, () => api.request({url: `/events/${eventId}/out-of-bounds`}));

    // An old count would pass for a current one.
    return {rows: data ?? [], count: problem ? 0 : (data?.length ?? 0), load: {fetchedAt, problem}, retry};
};
