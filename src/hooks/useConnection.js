import {shallowEqual, useSelector} from 'react-redux';
import {selectLoad, selectOnline, selectOutbox, selectRefusedWrites} from '../reducers/selectors';

export const useConnection = (eventId) =>
    useSelector(
        (state) => ({
            online: selectOnline(state),
            fetchedAt: selectLoad(state, eventId ?? 'events').fetchedAt,
            waiting: selectOutbox(state).length,
            refused: selectRefusedWrites(state).length,
        }),
        shallowEqual,
    );
