import {useEffect} from 'react';
import {Platform} from 'react-native';

/** Has a browser ask before a reload or a closed tab takes typed text with it. */
export const useUnloadWarning = (dirty) => {
    useEffect(() => {
        if (!dirty || Platform.OS !== 'web') {
            return;
        }

        const ask = (event) => event.preventDefault();

        window.addEventListener('beforeunload', ask);

        return () => window.removeEventListener('beforeunload', ask);
    }, [dirty]);
};
