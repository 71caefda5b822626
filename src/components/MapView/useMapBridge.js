import {useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {useMapScope} from '../../hooks/useMapScope';
import {useServices} from '../../hooks/useServices';

/**
 * Keeps a bridge open to a map page, and replaces the page when it has gone or the theme changes.
 * `frameKey` and `frameProps` are for the device's MapFrame; `state` is loading, shown or failed.
 */
export const useMapBridge = ({eventId, scene, people, filter, handlers}) => {
    const services = useServices();
    const {openMap} = services;
    const scope = useMapScope(eventId);
    const tiles = services.tiles.of(scope);
    const currentTiles = useEffectEvent(() => tiles);
    const frame = useRef(null);
    const latestHandlers = useRef(handlers);
    const [bridge, setBridge] = useState(null);
    const [attempt, setAttempt] = useState(0);
    const [state, setState] = useState('loading');
    const frameKey = `${eventId} ${scene.theme} ${attempt}`;
    const restart = useCallback(() => setAttempt((count) => count + 1), []);

    useLayoutEffect(() => {
        latestHandlers.current = handlers;
    });

    useEffect(() => {
        const own = {restart, shown: () => setState('shown'), failed: () => setState('failed')};
        const opened = openMap({
            eventId,
            tiles: currentTiles(),
            post: (text) => frame.current?.postMessage(text),
            onEvent: (name, data) => (own[name] ?? latestHandlers.current[name])?.(data),
        });

        setBridge(opened);

        return opened.close;
    }, [openMap, eventId, restart]);

    useEffect(() => {
        setState('loading');
        bridge?.expectPage();
    }, [bridge, frameKey]);

    useEffect(() => {
        bridge?.update(scene);
    });

    useEffect(() => {
        bridge?.setTiles(tiles, scope.ownMap);
    }, [bridge, tiles, scope]);

    useEffect(() => {
        bridge?.setFilter(filter);
        bridge?.wantPeople(people);
    }, [bridge, filter, people]);

    return {bridge, state, restart, frameKey, frameProps: bridge && {ref: frame, onMessage: bridge.receive, onGone: bridge.pageGone}};
};
