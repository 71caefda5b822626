export const NO_FILTER = {sides: [], ranks: [], specialRoles: []};

export const ORGANISERS = 'organisers';

/** A faction's id, or ORGANISERS. */
export const sideOf = ({factionId}) => factionId ?? ORGANISERS;

const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);

export const matchesFilter = (person, {sides, ranks, specialRoles}) =>
    allows(sides, sideOf(person)) && allows(ranks, person.rank) && allows(specialRoles, person.specialRole);

export const isFiltering = (filter) => Object.values(filter).some((chosen) => chosen.length > 0);
