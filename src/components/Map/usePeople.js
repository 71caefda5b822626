import {freshnessOf} from '../../../rules/positions';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';

const REFRESH_MS = 1000;

/** A look at the position feed once a second, for the small panels that show people. It asks the server for nothing. */
export const usePeople = (eventId) => {
    const {positions} = useServices();
    const now = useNow(REFRESH_MS);
    const known = positions.people(eventId);

    const aged = (person) => person && {...person, ageMs: now - person.recordedAt, freshness: freshnessOf(person.recordedAt, now)};

    return {
        find: (membershipId) => aged(known.get(membershipId)),
        where: (test) => [...known.values()].filter(test).map(aged),
    };
};
