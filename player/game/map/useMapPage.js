import {useCallback, useEffect, useRef, useState} from 'preact/hooks';
import {createMapBridge} from '../../../src/lib/map/mapBridge.js';
import {appState, listen} from '../../lib/page.js';
import {useApp} from '../../parts/AppContext.js';

const night = matchMedia('(prefers-color-scheme: dark)');

export const useTheme = () => {
    const [isNight, setNight] = useState(night.matches);

    useEffect(() => listen(night, 'change', () => setNight(night.matches)), []);

    return isNight ? 'dark' : 'light';
};

// The device knows better where its own player is. The server's copy stands in when only a tracker app does.
const withoutOwnEcho = ({positions, store}) => ({
    ...positions,
    people: (eventId) => {
        const people = new Map(positions.people(eventId));
        const {fix, membership} = store.get();

        people.delete(fix && membership?.membershipId);

        return people;
    },
});

/** Runs the staff app's own map page. `status` is loading, shown or failed; positions are asked for only while `shown`. */
export const useMapPage = ({scene, shown, handlers}) => {
    const {session} = useApp().state;
    const frame = useRef(null);
    const latestHandlers = useRef(null);
    const [bridge, setBridge] = useState(null);
    const [attempt, setAttempt] = useState(0);
    const [status, setStatus] = useState('loading');
    const restart = useCallback(() => setAttempt((count) => count + 1), []);
    const frameKey = `${scene.theme} ${attempt}`;

    latestHandlers.current = {...handlers, restart, shown: () => setStatus('shown'), failed: () => setStatus('failed')};

    useEffect(() => {
        const opened = createMapBridge({
            ...session,
            appState,
            positions: withoutOwnEcho(session),
            post: (text) => frame.current?.postMessage(text),
            onEvent: (name, data) => latestHandlers.current[name]?.(data),
        });

        setBridge(opened);

        return opened.close;
    }, [session]);

    useEffect(() => {
        setStatus('loading');
        bridge?.expectPage();
    }, [bridge, frameKey]);

    useEffect(() => {
        bridge?.update(scene);
        bridge?.wantPeople(shown);
    });

    return {bridge, status, restart, frameKey, frame};
};
