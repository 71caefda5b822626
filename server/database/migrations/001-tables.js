// One schema for SQLite and PostgreSQL: times are ISO text, flags are 0 or 1, and JSON is text.

const required = (column) => column.notNull();
const unique = (column) => column.notNull().unique();

const KEY = ['text', (column) => column.notNull().primaryKey()];
const TEXT = ['text', required];
const OPTIONAL_TEXT = ['text'];
const INTEGER = ['integer', required];
const COUNTER = ['integer', (column) => column.notNull().defaultTo(0)];
const NUMBER = ['double precision', required];
const OPTIONAL_NUMBER = ['double precision'];

const link = (table, onDelete) => ['text', (column) => column.references(`${table}.id`).onDelete(onDelete)];
const partOf = (table) => ['text', (column) => column.notNull().references(`${table}.id`).onDelete('cascade')];

const TABLES = {
    users: {
        id: KEY,
        email: ['text', unique],
        displayName: TEXT,
        passwordHash: OPTIONAL_TEXT,
        shortCode: TEXT,
        emailConfirmed: COUNTER,
        createdAt: TEXT,
    },
    identities: {id: KEY, userId: partOf('users'), provider: TEXT, clientId: TEXT, refreshToken: OPTIONAL_TEXT},
    usedIdentityTokens: {id: KEY, expiresAt: TEXT},
    mailCodes: {id: KEY, userId: partOf('users'), purpose: TEXT, codeHash: TEXT, expiresAt: TEXT},
    events: {
        id: KEY,
        name: TEXT,
        gameType: TEXT,
        startsAt: TEXT,
        endsAt: TEXT,
        state: TEXT,
        ownerId: TEXT,
        orgaColor: TEXT,
        missionsStamp: TEXT,
        layersStamp: TEXT,
        createdAt: TEXT,
    },
    factions: {id: KEY, eventId: partOf('events'), name: TEXT, color: TEXT, numberBlock: INTEGER},
    joinCodes: {id: KEY, eventId: partOf('events'), factionId: partOf('factions'), code: ['text', unique], active: INTEGER, createdAt: TEXT},
    invites: {
        id: KEY,
        eventId: partOf('events'),
        codeHash: ['text', unique],
        role: TEXT,
        factionId: link('factions', 'cascade'),
        rank: TEXT,
        createdBy: partOf('users'),
        expiresAt: TEXT,
    },
    memberships: {
        id: KEY,
        eventId: partOf('events'),
        userId: link('users', 'cascade'),
        callsign: TEXT,
        role: TEXT,
        factionId: link('factions', 'cascade'),
        rank: TEXT,
        specialRole: TEXT,
        sharingSince: ['bigint'],
        joinCodeId: link('joinCodes', 'set null'),
        createdAt: TEXT,
    },
    sessions: {id: KEY, tokenHash: ['text', unique], userId: link('users', 'cascade'), membershipId: link('memberships', 'cascade'), lastUsedAt: TEXT},
    positions: {
        membershipId: ['text', (column) => partOf('memberships')[1](column).primaryKey()],
        eventId: partOf('events'),
        lat: NUMBER,
        lng: NUMBER,
        accuracyM: NUMBER,
        recordedAt: ['bigint', required],
    },
    missions: {
        id: KEY,
        eventId: partOf('events'),
        factionId: partOf('factions'),
        number: INTEGER,
        title: TEXT,
        points: INTEGER,
        status: TEXT,
        declineReason: OPTIONAL_TEXT,
        calledOffAt: OPTIONAL_TEXT,
        calledOffReason: OPTIONAL_TEXT,
        openedAt: OPTIONAL_TEXT,
        revision: INTEGER,
        editedInRevision: COUNTER,
        offeredInRevision: COUNTER,
        updatedAt: TEXT,
        // Long texts come last, since SQLite reads through them to reach any later column.
        objectives: TEXT,
        briefing: TEXT,
    },
    missionLog: {
        missionId: partOf('missions'),
        eventId: partOf('events'),
        revision: INTEGER,
        step: INTEGER,
        kind: TEXT,
        status: OPTIONAL_TEXT,
        fields: OPTIONAL_TEXT,
        reason: OPTIONAL_TEXT,
        byUserId: link('users', 'set null'),
        byName: OPTIONAL_TEXT,
        at: TEXT,
    },
    checkpoints: {
        id: KEY,
        eventId: partOf('events'),
        missionId: partOf('missions'),
        objectiveId: TEXT,
        place: INTEGER,
        state: TEXT,
        verifiedBy: link('users', 'set null'),
        verifiedAt: OPTIONAL_TEXT,
        lastFailureId: OPTIONAL_TEXT,
    },
    verifications: {
        id: KEY,
        eventId: partOf('events'),
        missionId: partOf('missions'),
        checkpointId: partOf('checkpoints'),
        userId: link('users', 'set null'),
        byName: OPTIONAL_TEXT,
        lat: OPTIONAL_NUMBER,
        lng: OPTIONAL_NUMBER,
        accuracyM: OPTIONAL_NUMBER,
        distanceM: OPTIONAL_NUMBER,
        result: TEXT,
        note: TEXT,
        remark: OPTIONAL_TEXT,
        late: COUNTER,
        capturedAt: TEXT,
        receivedAt: TEXT,
    },
    // A row outlives what it belonged to, until its file is gone too.
    photos: {
        id: KEY,
        verificationId: OPTIONAL_TEXT,
        checkpointId: link('checkpoints', 'set null'),
        userId: link('users', 'set null'),
        digest: TEXT,
        attached: COUNTER,
        createdAt: TEXT,
    },
    qrTokens: {
        id: KEY,
        eventId: partOf('events'),
        missionId: partOf('missions'),
        token: ['text', unique],
        revoked: COUNTER,
        redeemedCount: COUNTER,
        createdAt: TEXT,
    },
    layerFeatures: {
        id: KEY,
        eventId: partOf('events'),
        layer: TEXT,
        name: TEXT,
        visibility: TEXT,
        factionId: link('factions', 'cascade'),
        geometry: TEXT,
    },
    idempotencyKeys: {userId: partOf('users'), key: TEXT, operation: TEXT, eventId: OPTIONAL_TEXT, viewpoint: TEXT, answer: OPTIONAL_TEXT, createdAt: TEXT},
};

const UNIQUE_INDEXES = [
    ['memberships', 'eventId', 'userId'],
    ['missions', 'eventId', 'number'],
    ['missionLog', 'missionId', 'revision', 'step'],
    ['photos', 'verificationId'],
    ['idempotencyKeys', 'userId', 'key'],
];

const INDEXED_COLUMNS = {
    identities: ['userId'],
    mailCodes: ['userId'],
    factions: ['eventId'],
    joinCodes: ['factionId'],
    memberships: ['userId', 'factionId', 'joinCodeId'],
    sessions: ['userId', 'membershipId'],
    positions: ['eventId'],
    missions: ['factionId'],
    missionLog: ['eventId', 'byUserId'],
    checkpoints: ['eventId', 'missionId'],
    verifications: ['eventId', 'missionId', 'checkpointId', 'userId'],
    photos: ['checkpointId'],
    qrTokens: ['eventId', 'missionId'],
    layerFeatures: ['eventId', 'factionId'],
    idempotencyKeys: ['eventId'],
};

export const up = async ({schema}) => {
    const index = (table, ...columns) =>
        schema
            .createIndex([table, ...columns].join('_'))
            .on(table)
            .columns(columns);

    for (const [table, columns] of Object.entries(TABLES)) {
        await Object.entries(columns)
            .reduce((builder, [name, definition]) => builder.addColumn(name, ...definition), schema.createTable(table))
            .execute();
        for (const column of INDEXED_COLUMNS[table] ?? []) {
            await index(table, column).execute();
        }
    }
    for (const names of UNIQUE_INDEXES) {
        await index(...names)
            .unique()
            .execute();
    }
};
