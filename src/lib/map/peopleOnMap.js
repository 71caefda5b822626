import {NO_FILTER, matchesFilter} from '../../utils/people';
import {freshnessOf} from '../../../rules/positions';

const AGE_CHECK_MS = 1000;

/**
 * Decides who is drawn, and who in grey, from the position feed, the filter and the passing of time.
 * `onChange({changed, removed})` gives only the differences; `onCounts({live, stale, hidden})` fires when a count changes.
 */
export const createPeopleOnMap = ({positions, clock, eventId, onChange, onCounts}) => {
    const drawn = new Map();
    let filter = NO_FILTER;
    let lastCounts = null;
    let stopWatching = null;

    const review = () => {
        const now = clock.serverNow();
        const counts = {live: 0, stale: 0, hidden: 0};
        const gone = new Set(drawn.keys());
        const changed = [];

        for (const person of positions.people(eventId).values()) {
            if (matchesFilter(person, filter)) {
                const freshness = freshnessOf(person.recordedAt, now);
                const known = drawn.get(person.membershipId);
                const stale = freshness === 'stale';

                counts[freshness]++;

                if (freshness !== 'hidden') {
                    gone.delete(person.membershipId);

                    if (known?.person !== person || known.stale !== stale) {
                        drawn.set(person.membershipId, {person, stale});
                        changed.push({...person, stale});
                    }
                }
            }
        }

        gone.forEach((membershipId) => drawn.delete(membershipId));

        if (changed.length + gone.size > 0) {
            onChange({changed, removed: [...gone]});
        }
        if (JSON.stringify(counts) !== lastCounts) {
            lastCounts = JSON.stringify(counts);
            onCounts(counts);
        }
    };

    const watch = () => {
        const unsubscribe = positions.subscribe(eventId, review);
        const timer = setInterval(review, AGE_CHECK_MS);

        return () => {
            unsubscribe();
            clearInterval(timer);
            // No one is kept out of sight, as the user may meanwhile lose the right to see them.
            onChange({changed: [], removed: [...drawn.keys()]});
            drawn.clear();
        };
    };

    return {
        all: () => [...drawn.values()].map(({person, stale}) => ({...person, stale})),

        /** Positions are asked for only while this is on. */
        setWatching: (on) => {
            if (on !== Boolean(stopWatching)) {
                stopWatching?.();
                stopWatching = on ? watch() : null;
            }
        },

        setFilter: (chosen) => {
            filter = chosen;

            return stopWatching && review();
        },
    };
};
