import {useCallback, useEffect, useState} from 'react';
import {useConnection} from '../../hooks/useConnection';
import {useServerCall} from '../../hooks/useServerCall';

/** A mission's stored checks, newest first. They are not cached, and are read again when a checkpoint changes or the connection returns. */
export const useAttempts = ({id, eventId, revision, checkpoints}) => {
    const {call, problem} = useServerCall();
    const {online} = useConnection(eventId);
    const [attempts, setAttempts] = useState([]);
    const hasAny = Boolean(checkpoints?.some(({state, lastFailure}) => state === 'passed' || lastFailure));

    // A failed check leaves the revision as it is.
    const lastFailures = checkpoints?.map(({lastFailure}) => lastFailure?.id).join();

    const reload = useCallback(async () => {
        const {result} = await call({method: 'GET', url: `/missions/${id}/verifications`});

        // Checks are only ever added, so a shorter list is an older answer.
        setAttempts((shown) => (result?.length >= shown.length ? [...result].sort((one, other) => other.capturedAt.localeCompare(one.capturedAt)) : shown));
    }, [call, id]);

    useEffect(() => {
        if (hasAny) {
            reload();
        }
    }, [hasAny, revision, lastFailures, online, reload]);

    return {attempts, problem, reload};
};
