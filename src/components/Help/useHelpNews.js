import {useEffect, useEffectEvent, useRef} from 'react';
import {useHelpCalls} from './useHelpCalls';

const newsOf = (call, before, userId) => {
    if (call.isOwn) {
        return null;
    }
    if (call.state === 'open' && (before?.state !== 'open' || before.lastCalledAt !== call.lastCalledAt)) {
        return 'called';
    }
    if (!before || before.state === 'closed') {
        return null;
    }
    if (call.state === 'closed') {
        return call.withdrawn ? 'withdrawn' : null;
    }
    if (call.takenByUserId === userId) {
        return call.kind === before.kind ? null : 'called';
    }

    return before.state === 'open' && call.state === 'taken' ? 'taken' : null;
};

const IMPORTANCE = ['called', 'withdrawn', 'taken'];

/** Calls `onNews(kind, call)` for the most important thing that has just happened to the calls that the user sees as staff. */
export const useHelpNews = (onNews) => {
    const {calls, userId} = useHelpCalls();
    const known = useRef(new Map());
    const tell = useEffectEvent(onNews);

    useEffect(() => {
        const news = calls.map((call) => ({call, kind: newsOf(call, known.current.get(call.id), userId)})).filter(({kind}) => kind);
        const [first] = news.sort((a, b) => IMPORTANCE.indexOf(a.kind) - IMPORTANCE.indexOf(b.kind));

        known.current = new Map(calls.map((call) => [call.id, call]));

        if (first) {
            tell(first.kind, first.call);
        }
    }, [calls, userId]);
};
