import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {LIMITS} from '../../../rules/terms';
import {selectOnline} from '../../reducers/selectors';
import {selectRegions, watchRegions} from '../../reducers/regions';
import {isOfCurrentMap, ownMapIn, servesScope} from '../../utils/ownMaps';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';

/** The user's offline regions with their progress, or null until they are read. */
export const useRegions = () => {
    const dispatch = useDispatch();

    useEffect(() => dispatch(watchRegions()), [dispatch]);

    return useSelector(selectRegions);
};

/** Gives the function that words a region's problem. A refusal comes worded by the server. */
export const useRegionProblem = () => {
    const {t} = useTranslation('regions');
    const format = useFormat();

    return (problem) => problem && (problem.message ?? t(`problem.${problem.code}`, {size: format.bytes(LIMITS.regionBytes), most: LIMITS.regions}));
};

/** The server's estimate for `{bbox, minZoom, maxZoom}`: `{sizeBytes}` or `{problem}`, and neither while it is being asked. */
export const useRegionEstimate = ({bbox, minZoom, maxZoom}, scope) => {
    const {regions} = useServices();
    const [attempt, setAttempt] = useState(0);
    const [estimate, setEstimate] = useState({});

    useEffect(() => {
        const asking = new AbortController();
        const show = (answer) => asking.signal.aborted || setEstimate(answer);

        if (bbox) {
            regions.estimate({bbox, minZoom, maxZoom, ...ownMapIn(scope, bbox)}, asking.signal).then(
                (sizeBytes) => show({sizeBytes, problem: sizeBytes > LIMITS.regionBytes ? {code: 'tooLarge'} : null}),
                (problem) => show({problem}),
            );
        }

        return () => {
            asking.abort();
            setEstimate({});
        };
    }, [regions, bbox, minZoom, maxZoom, scope, attempt]);

    return {...estimate, retry: () => setAttempt(attempt + 1)};
};

/** Whether a ready region no longer has what the event's map would show. The server is asked, and a new own map needs no asking. */
export const useIsOutdated = (region, scope) => {
    const {regions} = useServices();
    const online = useSelector(selectOnline);
    const [hasChanged, setHasChanged] = useState(false);
    const {bbox, minZoom, maxZoom, etag} = region;
    const applies = region.state === 'ready' && servesScope(region, scope);

    useEffect(() => {
        const asking = new AbortController();

        if (applies && online) {
            const asked = {bbox, minZoom, maxZoom, etag, ...ownMapIn(scope, bbox)};

            regions.hasChanged(asked, asking.signal).then((answer) => asking.signal.aborted || setHasChanged(answer));
        }

        return () => asking.abort();
    }, [regions, applies, online, scope, bbox, minZoom, maxZoom, etag]);

    return applies && (hasChanged || !isOfCurrentMap(region, scope));
};
