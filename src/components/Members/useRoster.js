import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {sees} from '../../../rules/access';
import {compareNames} from '../../utils/people';
import {searchFor} from '../../utils/search';
import {ROLES} from '../../../rules/terms';
import {selectEvent, selectFactions, selectMembers} from '../../reducers/selectors';

const ORGANISERS = 'organisers';

export const sideIdOf = (member) => member.factionId ?? ORGANISERS;

/** A value that changes when the screen comes to the front, and when the members change while it is there. For useServerData. */
export const useRosterInView = (eventId) => {
    const focused = useIsFocused();

    return useSelector((state) => focused && selectMembers(state, eventId));
};

/** An event's sides (the factions, then the organisers) and its members, sorted and narrowed by `{query, sideId, role}`. */
export const useRoster = (eventId, filter) => {
    const {t} = useTranslation();
    const event = useSelector((state) => selectEvent(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const members = useSelector((state) => selectMembers(state, eventId));
    const {query, sideId, role} = useDeferredValue(filter);

    const sides = useMemo(
        () => (event ? [...factions, {id: ORGANISERS, name: t('organisers'), color: event.orgaColor, organisers: true}] : []),
        [event, factions, t],
    );

    const headcounts = useMemo(() => {
        const counts = new Map(sides.filter((side) => sees(event.membership, 'members', side.organisers ? null : side.id)).map(({id}) => [id, 0]));

        members.map(sideIdOf).forEach((id) => counts.has(id) && counts.set(id, counts.get(id) + 1));

        return counts;
    }, [event, sides, members]);

    const sorted = useMemo(
        () => [...members].sort((one, other) => ROLES.indexOf(one.role) - ROLES.indexOf(other.role) || compareNames(one.callsign, other.callsign)),
        [members],
    );

    const shown = useMemo(() => {
        const matches = searchFor(query);

        return sorted.filter(
            (member) =>
                (!sideId || sideIdOf(member) === sideId) &&
                (!role || member.role === role) &&
                (!query || matches(member.callsign, member.squad, member.email, member.specialRole === 'none' ? '' : t(`specialRole.${member.specialRole}`))),
        );
    }, [sorted, query, sideId, role, t]);

    return {event, factions, sides, headcounts, total: members.length, shown};
};
