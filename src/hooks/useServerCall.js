import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from './useServices';

/** For the few requests that need a connection. `call(request)` gives the same outcomes as a write, but never waits. */
export const useServerCall = () => {
    const {api} = useServices();
    const {t} = useTranslation();
    const [{busy, problem}, setState] = useState({busy: false, problem: null});

    const call = useCallback(
        async (request) => {
            setState({busy: true, problem: null});

            try {
                const result = await api.request(request);

                setState({busy: false, problem: null});

                return {state: 'sent', result};
            } catch ({kind, status, code, field, message}) {
                const worded = {kind, status, code, field, message: {offline: t('needsConnection'), timeout: t('timedOut')}[kind] ?? message};

                setState({busy: false, problem: worded});

                return {state: 'refused', problem: worded};
            }
        },
        [api, t],
    );

    return {call, busy, problem};
};
