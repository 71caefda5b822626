export const NO_FILTER = {sides: [], ranks: [], specialRoles: []};

/** The organisers' side in a filter. The others are faction ids. */
export const ORGANISERS = 'organisers';

const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);

export const matchesFilter = (person, {sides, ranks, specialRoles}) =>
    allows(sides, person.factionId ?? ORGANISERS) && allows(ranks, person.rank) && allows(specialRoles, person.specialRole);

export const isFiltering = (filter) => Object.values(filter).some((chosen) => chosen.length > 0);
