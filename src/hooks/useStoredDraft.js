import {useEffect, useMemo, useState} from 'react';
import {useServices} from './useServices';

/**
 * A form's text on the device, for when the app is closed or the session ends in the middle of it.
 * `stored` is what was there when the screen opened: undefined while it is read, null if there was nothing.
 */
export const useStoredDraft = (key) => {
    const {userStore} = useServices();
    const [stored, setStored] = useState(undefined);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
        userStore.read(key).then(
            (draft) => setStored(draft ?? null),
            () => setStored(null),
        );
    }, [userStore, key]);

    const store = useMemo(() => {
        let last = Promise.resolve();

        // In turn, so that a slow write cannot bring back a draft that was removed after it.
        const queue = (work) =>
            (last = last.then(work).then(
                () => setFailed(false),
                () => setFailed(true),
            ));

        return {keep: (draft) => queue(() => userStore.write(key, draft)), drop: () => queue(() => userStore.remove(key))};
    }, [userStore, key]);

    return {stored, failed, ...store};
};
