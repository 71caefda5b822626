export const NO_FILTER = {sides: [], ranks: [], specialRoles: []};

export const ORGANISERS = 'organisers';

/** A faction's id, or ORGANISERS. */
export const sideOf = ({factionId}) => factionId ?? ORGANISERS;

const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);

export const matchesFilter = (person, {sides, ranks, specialRoles}) =>
    allows(sides, sideOf(person)) && allows(ranks, person.rank) && allows(specialRoles, person.specialRole);

export const isFiltering = (filter) => Object.values(filter).some((chosen) => chosen.length > 0);

const inOneLine = (parts) => [...new Set(parts)].filter(Boolean).join(' · ');

/** What sets a person apart, such as "Squad · Medic". Most people are players of the rank unit, so those two words are left out. */
export const describePerson = (t, {role, rank, specialRole}) =>
    inOneLine([
        role !== 'player' && t(`common:role.${role}`),
        rank !== 'unit' && t(`common:rank.${rank}`),
        specialRole !== 'none' && t(`common:specialRole.${specialRole}`),
    ]);

/** "General · Blue", for a membership or an invite. */
export const describeRole = (t, {role, factionId}, factions) => inOneLine([t(`common:role.${role}`), factions.find(({id}) => id === factionId)?.name]);
