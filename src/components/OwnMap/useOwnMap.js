import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {eventMapProblems} from '../../../rules/problems/eventMaps';
import {useServerCall} from '../../hooks/useServerCall';
import {useServerData} from '../../hooks/useServerData';

const POLL_MS = 500;

const formOf = (file, elevation) => {
    const form = new FormData();

    Object.entries({file, elevation}).forEach(([field, chosen]) => chosen && form.append(field, chosen.part));

    return file || elevation ? form : undefined;
};

/** The server's `status` of an event's own map, followed while it builds, and what a game master can do about it. `uploaded` is a share, or null. */
export const useOwnMap = (event) => {
    const url = `/events/${event.id}/map`;
    const {i18n} = useTranslation();
    const {data: status, load, reload} = useServerData(url, event.map?.id);
    const {call} = useServerCall();
    const [uploaded, setUploaded] = useState(null);
    const [problem, setProblem] = useState(null);
    const upload = useRef(null);
    const isWaiting = status?.state === 'building' && uploaded === null && !load.loading;

    useEffect(() => {
        const timer = isWaiting ? setTimeout(reload, POLL_MS) : null;

        return () => clearTimeout(timer);
    }, [isWaiting, reload, status]);

    /** Gives true once the server is building. */
    const build = async ({bbox, file, elevation}) => {
        const bytes = status.limits.uploadBytes;

        if ((file?.size ?? 0) + (elevation?.size ?? 0) > bytes) {
            setProblem(eventMapProblems.mapUploadTooLarge({bytes}).toBody(i18n.language));

            return false;
        }

        const controller = new AbortController();
        const onProgress = ({direction, loaded, total}) => direction === 'up' && total > 0 && setUploaded(loaded / total);

        upload.current = controller;
        setProblem(null);
        setUploaded(0);

        const outcome = await call({method: 'POST', url, params: {bbox: bbox?.join()}, data: formOf(file, elevation), signal: controller.signal, onProgress});

        await reload();
        setProblem(controller.signal.aborted ? null : outcome.problem);
        setUploaded(null);

        return outcome.state === 'sent';
    };

    const undo = async (params) => {
        upload.current?.abort();

        const outcome = await call({method: 'DELETE', url, params});

        setProblem(outcome.problem);
        await reload();
    };

    return {status, load, reload, uploaded, problem, build, cancel: () => undo({only: 'build'}), remove: () => undo()};
};
