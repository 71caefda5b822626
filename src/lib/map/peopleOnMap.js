import {NO_FILTER, matchesFilter} from '../../utils/people';
import {freshnessOf} from '../../../rules/positions';

const AGE_CHECK_MS = 1000;
const NOBODY = {live: 0, stale: 0, hidden: 0};

const isDrawn = (entry) => entry && entry.freshness !== 'hidden';

const toMarker = ({person, freshness}) => ({...person, stale: freshness === 'stale'});

/**
 * Decides who is drawn, and who in grey, from the position feed, the filter and the passing of time.
 * `onChange({changed, removed})` gives only the differences; `onCounts({live, stale, hidden})` fires when a count changes.
 */
export const createPeopleOnMap = ({positions, clock, eventId, onChange, onCounts}) => {
    // `{person, freshness}` of all whom the filter lets through.
    const known = new Map();
    let counts = {...NOBODY};
    let filter = NO_FILTER;
    let lastCounts = null;
    let stopWatching = null;

    const review = (membershipIds) => {
        const now = clock.serverNow();
        const people = positions.people(eventId);
        const [changed, removed] = [[], []];

        for (const membershipId of membershipIds) {
            const [before, person] = [known.get(membershipId), people.get(membershipId)];
            const after = person && matchesFilter(person, filter) && {person, freshness: freshnessOf(person.recordedAt, now)};

            if (before) {
                counts[before.freshness]--;
            }
            if (after) {
                counts[after.freshness]++;
                known.set(membershipId, after);
            } else {
                known.delete(membershipId);
            }
            if (isDrawn(after) && (before?.person !== person || before.freshness !== after.freshness)) {
                changed.push(toMarker(after));
            } else if (isDrawn(before) && !isDrawn(after)) {
                removed.push(membershipId);
            }
        }

        if (changed.length + removed.length > 0) {
            onChange({changed, removed});
        }
        if (JSON.stringify(counts) !== lastCounts) {
            lastCounts = JSON.stringify(counts);
            onCounts({...counts});
        }
    };

    const reviewAll = () => review(new Set([...known.keys(), ...positions.people(eventId).keys()]));

    // A crowd arrives in many batches, so each must cost only its own size.
    const takeNews = ({reset, changed, removed}) => (reset ? reviewAll() : review([...changed.map(({membershipId}) => membershipId), ...removed]));

    const all = () => [...known.values()].filter(isDrawn).map(toMarker);

    const watch = () => {
        const unsubscribe = positions.subscribe(eventId, takeNews);
        const timer = setInterval(reviewAll, AGE_CHECK_MS);

        return () => {
            unsubscribe();
            clearInterval(timer);
            // No one is kept out of sight, as the user may meanwhile lose the right to see them.
            onChange({changed: [], removed: all().map(({membershipId}) => membershipId)});
            known.clear();
            counts = {...NOBODY};
        };
    };

    return {
        all,

        /** Positions are asked for only while this is on. */
        setWatching: (on) => {
            if (on !== Boolean(stopWatching)) {
                stopWatching?.();
                stopWatching = on ? watch() : null;
            }
        },

        setFilter: (chosen) => {
            filter = chosen;

            return stopWatching && reviewAll();
        },
    };
};
