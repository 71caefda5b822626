import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectEvent} from '../reducers/selectors';

/** Whose tiles a map shows, as `{eventId, ownMap}`. It changes only with the event's own map. */
export const useMapScope = (eventId) => {
    const map = useSelector(
        (state) => selectEvent(state, eventId)?.map ?? null,
        (one, other) => one?.id === other?.id,
    );

    return useMemo(() => ({eventId, ownMap: map}), [eventId, map]);
};
