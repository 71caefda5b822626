import {useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectCheckpoints} from '../../reducers/checks';

/** A checkpoint as selectCheckpoints has it. One that vanishes stays as last seen, 'closed', so that what the helper has entered stays too. */
export const useCheckpoint = (eventId, checkpointId) => {
    const current = useSelector((state) => selectCheckpoints(state, eventId).get(checkpointId));
    const lastSeen = useRef(current);

    lastSeen.current = current ?? lastSeen.current;

    return current ?? (lastSeen.current && {...lastSeen.current, state: 'closed'});
};
