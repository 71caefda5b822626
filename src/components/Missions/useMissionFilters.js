import {use, useMemo, useState} from 'react';
import {filterStatusOf, GROUPS, groupOf} from '../../../rules/missionList';
import {DeskContext} from '../../contexts/DeskContext';
import {searchFor} from '../../utils/search';

const NO_FILTERS = {query: '', status: null};

/** `matching` passes all filters but the status, for its counts. `shown` passes all, and `items` is `shown` under `{group, count}` headings. */
export const useMissionFilters = (missions, event, factionsById) => {
    // The faction is Event home's, since the desk shows the score apart from the list.
    const {factionId: chosenFactionId, chooseFaction} = use(DeskContext);
    const [ownFilters, setFilters] = useState(NO_FILTERS);
    const filters = useMemo(() => ({...ownFilters, factionId: chosenFactionId}), [ownFilters, chosenFactionId]);

    const lists = useMemo(() => {
        const found = searchFor(filters.query);
        const isFound = ({number, title, factionId, objectives}) =>
            found(number, title, factionsById.get(factionId)?.name, ...objectives.map(({label}) => label));
        const matching = missions.filter((mission) => (!filters.factionId || mission.factionId === filters.factionId) && isFound(mission));
        const shown = matching.filter((mission) => !filters.status || filterStatusOf(mission) === filters.status);
        const items = GROUPS.flatMap((group) => {
            const members = shown.filter((mission) => groupOf(mission, event) === group);

            return members.length > 0 ? [{group, count: members.length}, ...members] : [];
        });

        return {matching, shown, items};
    }, [missions, event, factionsById, filters]);

    const clear = () => {
        setFilters(NO_FILTERS);
        chooseFaction(null);
    };

    return {...lists, filters, change: (changes) => setFilters((current) => ({...current, ...changes})), clear};
};
