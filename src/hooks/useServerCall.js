import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from './useServices';

/**
 * For the few requests that need a connection. Both functions give the same outcomes as a queued write, but never wait.
 * `call(request)` sends once. `callWithKey(request)` is for a write that must happen once although its reply may get lost:
 * it tries again when the connection breaks, and so does its user's next tap, under the same idempotency key.
 */
export const useServerCall = () => {
    const {api, newId} = useServices();
    const {t} = useTranslation();
    const [{busy, problem}, setState] = useState({busy: false, problem: null});
    const unansweredKeys = useRef(new Map());

    const run = useCallback(
        async (send) => {
            setState({busy: true, problem: null});

            try {
                const result = await send();

                setState({busy: false, problem: null});

                return {state: 'sent', result};
            } catch ({kind, status, code, field, message}) {
                const worded = {kind, status, code, field, message: {offline: t('needsConnection'), timeout: t('timedOut')}[kind] ?? message};

                setState({busy: false, problem: worded});

                return {state: 'refused', problem: worded};
            }
        },
        [t],
    );

    const call = useCallback((request) => run(() => api.request(request)), [api, run]);

    const callWithKey = async (request) => {
        const name = JSON.stringify(request);
        const key = unansweredKeys.current.get(name) ?? newId();
        const send = () => api.request({...request, headers: {...request.headers, 'Idempotency-Key': key}});

        unansweredKeys.current.set(name, key);

        const outcome = await run(() => send().catch((error) => (error.code === 'offline' ? send() : Promise.reject(error))));

        if (outcome.state === 'sent' || outcome.problem.status < 500) {
            unansweredKeys.current.delete(name);
        }

        return outcome;
    };

    return {call, callWithKey, busy, problem};
};
