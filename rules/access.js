// Who sees and does what. Every query and every broadcast of the server goes through this table, and the app mirrors it.

const STAFF_SEES = {event: 'all', factions: 'all', members: 'all', missions: 'all', checks: 'all', scores: 'all', positions: 'all', layers: 'all'};

const ACCESS = {
    gameMaster: {
        sees: {...STAFF_SEES, emails: 'all', codes: 'all'},
        does: ['manageEvent', 'manageMembers', 'manageMissions', 'manageLayers', 'issueCodes', 'check', 'sharePosition'],
    },
    orga: {sees: STAFF_SEES, does: ['check', 'sharePosition']},
    general: {
        sees: {event: 'all', factions: 'all', members: 'own', missions: 'own', scores: 'own', positions: 'own', layers: 'own'},
        does: ['answerMissions', 'sharePosition'],
    },
    player: {sees: {event: 'all', factions: 'own'}, does: ['sharePosition']},
};

export const isStaff = ({role}) => role === 'gameMaster' || role === 'orga';

export const may = (membership, action) => ACCESS[membership.role].does.includes(action);

/** How much of one kind of thing a member reads: 'all', 'own' (their faction's) or 'none'. */
export const reach = (membership, kind) => ACCESS[membership.role].sees[kind] ?? 'none';

/** Whether a member reads a thing of this kind that belongs to the faction. The organisers' things have no faction. */
export const sees = (membership, kind, factionId = null) => {
    const scope = reach(membership, kind);

    return scope === 'all' || (scope === 'own' && factionId !== null && factionId === membership.factionId);
};
