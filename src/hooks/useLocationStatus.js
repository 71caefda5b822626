import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from './useServices';

/** One part of the location service's status, so that a new fix re-renders only what shows it. */
export const useLocationStatus = (part) => {
    const {location} = useServices();
    const subscribe = useCallback((listener) => location.on('change', listener), [location]);

    return useSyncExternalStore(subscribe, () => location.status()[part]);
};
