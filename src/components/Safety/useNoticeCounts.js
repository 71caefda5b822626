import {useServices} from '../../hooks/useServices';
import {usePolling} from '../../hooks/usePolling';

const PAUSE_MS = 3000;

/** Gives `countsOf(noticeId)`: `{total, reached, acknowledged}`, or nothing while the server does not answer, since old figures would mislead. */
export const useNoticeCounts = (eventId, noticeIds) => {
    const {api} = useServices();
    const ids = noticeIds.join();
    const {data, problem} = usePolling(ids, PAUSE_MS, () => api.request({url: `/events/${eventId}/notice-counts`, params: {ids}}));

    return (id) => (problem ? undefined : data?.find(({noticeId}) => noticeId === id));
};
