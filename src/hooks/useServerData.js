import {useCallback, useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectOnline, selectServerUrl} from '../reducers/selectors';
import {useServerCall} from './useServerCall';

/** Reads something that is not cached, such as issued tokens, and again when the connection returns or `dependsOn` changes. `load` fits LoadState. */
export const useServerData = (url, dependsOn, method = 'GET') => {
    const {call, busy, problem} = useServerCall();
    const online = useSelector(selectOnline);
    const source = `${useSelector(selectServerUrl)}${url}`;
    const [loaded, setLoaded] = useState(null);
    const requests = useRef(0);

    const reload = useCallback(async () => {
        const asked = ++requests.current;
        const outcome = await call({method, url});

        if (outcome.state === 'sent') {
            // Answers can overtake each other.
            setLoaded((shown) => (shown?.asked > asked ? shown : {asked, source, data: outcome.result}));
        }
    }, [call, method, url, source]);

    useEffect(() => {
        reload();
    }, [reload, online, dependsOn]);

    return {data: loaded?.source === source ? loaded.data : undefined, load: {loading: busy, problem}, reload};
};
