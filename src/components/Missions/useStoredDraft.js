import {useEffect, useMemo, useState} from 'react';
import pLimit from 'p-limit';
import {useServices} from '../../hooks/useServices';

/**
 * A form's text on the device, for when the app is closed in the middle of it.
 * `stored` is what was there when the screen opened: undefined while it is read, null if there was nothing.
 */
export const useStoredDraft = (eventId, name) => {
    const key = `${eventId}/drafts/${name}`;
    const {draftStore} = useServices();
    const [stored, setStored] = useState(undefined);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
        draftStore.read(key).then(
            (draft) => setStored(draft ?? null),
            () => setStored(null),
        );
    }, [draftStore, key]);

    const store = useMemo(() => {
        const enqueue = pLimit(1);

        // In order, so that a slow write cannot bring back a draft that was removed after it.
        const queue = (work) =>
            enqueue(work).then(
                () => setFailed(false),
                () => setFailed(true),
            );

        return {keep: (draft) => queue(() => draftStore.write(key, draft)), drop: () => queue(() => draftStore.remove(key))};
    }, [draftStore, key]);

    return {stored, failed, ...store};
};
