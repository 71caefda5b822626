export const NO_FILTER = {sides: [], ranks: [], specialRoles: [], squads: []};

export const ORGANISERS = 'organisers';

/** A faction's id, or ORGANISERS. */
export const sideOf = ({factionId}) => factionId ?? ORGANISERS;

const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);

/** Positions name no squad, so a filter with `squads` also has the set `squadMemberIds`. */
export const matchesFilter = (person, {sides, ranks, specialRoles, squadMemberIds}) =>
    allows(sides, sideOf(person)) &&
    allows(ranks, person.rank) &&
    allows(specialRoles, person.specialRole) &&
    (squadMemberIds?.has(person.membershipId) ?? true);

export const isFiltering = (filter) => Object.keys(NO_FILTER).some((key) => filter[key].length > 0);

export const compareNames = new Intl.Collator(undefined, {numeric: true}).compare;

/** Two factions may each have an "Alpha". */
export const squadKeyOf = (member) => `${sideOf(member)} ${member.squad}`;

/** The squads among these members, as `{key, name, sideId}` by name. */
export const squadsOf = (members) => {
    const squads = new Map(members.filter(({squad}) => squad).map((member) => [squadKeyOf(member), member]));

    return [...squads].map(([key, member]) => ({key, name: member.squad, sideId: sideOf(member)})).sort((one, other) => compareNames(one.name, other.name));
};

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
