import {shallowEqual, useSelector} from 'react-redux';
import {selectLoad, selectOnline, selectOutbox, selectPartlyLoaded, selectRefusedWrites} from '../reducers/selectors';

export const useConnection = (eventId) =>
    useSelector(
        (state) => ({
            online: selectOnline(state),
            fetchedAt: selectLoad(state, eventId ?? 'events').fetchedAt,
            partlyLoaded: selectPartlyLoaded(state, eventId),
            waiting: selectOutbox(state).length,
            refused: selectRefusedWrites(state).length,
        }),
        shallowEqual,
    );
