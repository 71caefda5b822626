const TEAM_FIELDS = ['id', 'eventId', 'role', 'factionId', 'rank', 'specialRole', 'callsign', 'squad'];
const FIELDS = [...TEAM_FIELDS, 'userId', 'hasAccount', 'admitted'];

export const members = {
    name: 'members',
    table: 'memberships',
    path: 'members',
    order: ['createdAt', 'id'],
    accountColumns: ['email'],
    flagColumns: ['admitted'],
    computed: {hasAccount: ({userId}) => userId !== null, sharing: ({sharingSince}) => sharingSince !== null},
    audience: [
        {group: 'gameMasters', fields: [...FIELDS, 'email']},
        {group: 'staff', fields: FIELDS},
        {group: 'factionGenerals', key: 'factionId', fields: FIELDS},
        // Catching up sends a member their event again when this line changes, so it lists all of the event's `membership`.
        {group: 'self', key: 'id', fields: [...FIELDS, 'sharing']},
        {group: 'factionAdmittedPlayers', key: 'factionId', fields: TEAM_FIELDS},
    ],
    messages: {update: 'member:update', field: 'member', remove: 'member:remove', idField: 'membershipId', paced: true},
};
