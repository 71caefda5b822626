import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {LOG_PAGE_SIZE} from '../../../rules/log';
import {useServerCall} from '../../hooks/useServerCall';
import {selectOnline, selectRecords} from '../../reducers/selectors';

// Every entry comes with a change to one of these, which the app follows anyway.
const WATCHED = ['missions', 'notices', 'helpCalls'];

/** The newest page on top of what is shown. If the two do not meet, the older entries are read again when they are wanted. */
const withNewest = (shown, page) => {
    const meeting = shown && page.length === LOG_PAGE_SIZE ? shown.entries.findIndex(({id}) => id === page.at(-1).id) : -1;

    return meeting < 0 ? {entries: page, hasOlder: page.length === LOG_PAGE_SIZE} : {...shown, entries: [...page, ...shown.entries.slice(meeting + 1)]};
};

const withOlder = (shown, page, before) =>
    shown?.entries.at(-1)?.id === before ? {entries: [...shown.entries, ...page], hasOlder: page.length === LOG_PAGE_SIZE} : shown;

/** An event's log, kept up to date. `filters` must keep its identity while it is the same. */
export const useLog = (eventId, filters) => {
    const {call, busy, problem} = useServerCall();
    const online = useSelector(selectOnline);
    const records = useSelector((state) => WATCHED.map((name) => selectRecords(state, eventId, name)), shallowEqual);
    const [loaded, setLoaded] = useState(null);
    const currentFilters = useRef(filters);
    const shown = loaded?.filters === filters ? loaded : null;

    const read = useCallback(
        async (merge, before) => {
            const {result} = await call({url: `/events/${eventId}/log`, params: {...filters, before}});

            if (result && currentFilters.current === filters) {
                setLoaded((last) => ({...merge(last?.filters === filters ? last : null, result, before), filters}));
            }
        },
        [call, eventId, filters],
    );

    // One request at a time, and one more after it if anything changed meanwhile.
    const refresh = useMemo(() => {
        const state = {isReading: false, isOutdated: false};

        return async () => {
            state.isOutdated = true;
            while (state.isOutdated && !state.isReading) {
                Object.assign(state, {isReading: true, isOutdated: false});
                await read(withNewest);
                state.isReading = false;
            }
        };
    }, [read]);

    useEffect(() => {
        currentFilters.current = filters;
        refresh();
    }, [refresh, filters, records, online]);

    return {
        entries: shown?.entries,
        hasOlder: shown?.hasOlder,
        load: {loading: busy, problem},
        refresh,
        readOlder: () => read(withOlder, shown.entries.at(-1).id),
    };
};
