const FIELDS = ['id', 'eventId', 'kind', 'text', 'visibility', 'factionId', 'ends', 'byName', 'byRole', 'writtenAt', 'createdAt'];

const isFor = (wanted) => (notice) => notice.visibility === wanted;

/** Messages, cease-fires and their endings. Nobody edits one. Who has it is no part of it, so acknowledgements reach no socket. */
export const notices = {
    name: 'notices',
    table: 'notices',
    path: 'notices',
    order: ['createdAt', 'id'],
    audience: [
        {group: 'everyone', when: isFor('everyone'), fields: FIELDS},
        {group: 'staff', when: ({visibility}) => visibility !== 'everyone', fields: FIELDS},
        {group: 'factionGenerals', key: 'factionId', when: isFor('faction'), fields: FIELDS},
        {group: 'factionAdmittedPlayers', key: 'factionId', when: isFor('faction'), fields: FIELDS},
    ],
    // Paced, so that a flood of messages cannot fill a slow link ahead of a cease-fire.
    messages: {update: 'notice', remove: 'notice:remove', idField: 'noticeId', paced: true, sentApart: ({kind}) => kind !== 'message'},
    personal: [{key: 'byUserId', erase: {byName: null}}],
};
