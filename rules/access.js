// What each role does, and how much it sees of what is no declared collection. The server enforces this table, and the app mirrors it.
// `members` and `missions` only decide which screens the app offers: rules/collections says who gets the records.

const STAFF_SEES = {members: 'all', missions: 'all', checks: 'all', scores: 'all', positions: 'all', log: 'all'};

const EVERYONE = ['sharePosition', 'callForHelp'];

const STAFF_SAFETY = ['sendNotices', 'callCeaseFire', 'giveHelp'];

const ACCESS = {
    gameMaster: {
        sees: {...STAFF_SEES, codes: 'all'},
        does: [
            'manageEvent',
            'manageMembers',
            'managePlayers',
            'manageMissions',
            'manageLayers',
            'issueCodes',
            ...STAFF_SAFETY,
            'endCeaseFire',
            'check',
            'readLog',
            ...EVERYONE,
        ],
    },
    orga: {sees: STAFF_SEES, does: [...STAFF_SAFETY, 'check', 'readLog', ...EVERYONE]},
    general: {
        sees: {members: 'own', missions: 'own', scores: 'own', positions: 'own'},
        does: ['answerMissions', 'managePlayers', 'sendNotices', ...EVERYONE],
    },
    player: {sees: {}, does: EVERYONE},
};

export const STAFF_ROLES = ['gameMaster', 'orga'];

export const isStaff = ({role}) => STAFF_ROLES.includes(role);

export const isAdmitted = ({role, admitted}) => role === 'player' && Boolean(admitted);

/** A stored membership with `seesTeam`: whether it is a player's whom the event lets see their faction's positions. */
export const viewerIn = (event, membership) => ({...membership, seesTeam: isAdmitted(membership) && Boolean(event.playersSeeTeam)});

const playerSeesOwn = (membership, kind) => (kind === 'scores' && isAdmitted(membership)) || (kind === 'positions' && membership.seesTeam);

export const may = (membership, action) => ACCESS[membership.role].does.includes(action);

/** How much of one kind of thing a member reads: 'all', 'own' (their faction's) or 'none'. */
export const reach = (membership, kind) => ACCESS[membership.role].sees[kind] ?? (playerSeesOwn(membership, kind) ? 'own' : 'none');

/** Whether a member reads a thing of this kind that belongs to the faction. The organisers' things have no faction. */
export const sees = (membership, kind, factionId = null) => {
    const scope = reach(membership, kind);

    return scope === 'all' || (scope === 'own' && factionId !== null && factionId === membership.factionId);
};
