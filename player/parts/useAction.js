import {useState} from 'preact/hooks';

/** Runs one piece of work at a time, and keeps the error of the last. */
export const useAction = () => {
    const [{busy, error}, setStatus] = useState({busy: false, error: null});

    const run = async (work) => {
        if (!busy) {
            setStatus({busy: true, error: null});

            try {
                await work();
                setStatus({busy: false, error: null});
            } catch (failure) {
                setStatus({busy: false, error: failure});
            }
        }
    };

    return {busy, error, run};
};
