import {useCallback, useEffect, useState} from 'react';
import {useServerCall} from './useServerCall';

/** Reads something that is not cached, such as issued tokens. `load` fits LoadState. */
export const useServerData = (url) => {
    const {call, busy, problem} = useServerCall();
    const [loaded, setLoaded] = useState(null);

    const reload = useCallback(async () => {
        const outcome = await call({method: 'GET', url});

        if (outcome.state === 'sent') {
            setLoaded({url, data: outcome.result});
        }
    }, [call, url]);

    useEffect(() => {
        reload();
    }, [reload]);

    return {data: loaded?.url === url ? loaded.data : undefined, load: {loading: busy, problem}, reload};
};
