const CALL_FIELDS = ['id', 'eventId', 'membershipId', 'callsign', 'kind', 'note', 'byTracker', 'calledAt', 'lastCalledAt', 'revision'];
const POSITION_FIELDS = ['lat', 'lng', 'accuracyM', 'recordedAt'];
const HANDLING_FIELDS = ['state', 'takenAt', 'takenByName', 'closedAt', 'withdrawn'];
const FIELDS = [...CALL_FIELDS, ...POSITION_FIELDS, ...HANDLING_FIELDS];

/** What a call no longer holds once it is closed. */
export const ERASED_ON_CLOSING = {note: '', lat: null, lng: null, accuracyM: null, recordedAt: null};

export const helpCalls = {
    name: 'helpCalls',
    table: 'helpCalls',
    path: 'help-calls',
    order: ['calledAt', 'id'],
    flagColumns: ['withdrawn'],
    computed: {byTracker: ({alarmAt}) => alarmAt !== null},
    audience: [
        {group: 'staff', fields: [...FIELDS, 'takenByUserId', 'closedByName']},
        {group: 'self', key: 'membershipId', fields: FIELDS},
    ],
    messages: {update: 'help:call', remove: 'help:remove', idField: 'helpCallId'},
    neverCached: true,
    personal: [
        {key: 'takenByUserId', erase: {takenByName: null}},
        {key: 'closedByUserId', erase: {closedByName: null}},
    ],
};
