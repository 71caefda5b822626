import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {sees} from '../../rules/access';
import {EVENT_COLLECTIONS} from '../../rules/collections/index';
import {computeScores} from '../../rules/workflow';
import {loadKeyOf} from './loads';
import {overlay} from './overlay';

const NOTHING = {};

const sameEntries = (a, b) => a.length === b.length && a.every((entry, index) => entry === b[index]);

// Gives the previous list again while its entries are the same, so that one write does not recompute every other table.
const stableList = {memoize: lruMemoize, memoizeOptions: {maxSize: 8, resultEqualityCheck: sameEntries}, devModeChecks: {inputStabilityCheck: 'never'}};

const ascending = (keyOf) => (a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));

const eventIdArgument = (_state, eventId) => eventId;

export const selectUser = (state) => state.session.user;
export const selectServerUrl = (state) => state.session.serverUrl;
export const selectReady = (state) => state.session.ready;
/** The server's message if it ended the session, for Sign-in to show. */
export const selectSessionProblem = (state) => state.session.problem;
export const selectSettings = (state) => state.settings;
export const selectOnline = (state) => state.connection.online;
export const selectOpenEventId = (state) => state.loads.openEventId;
/** False while the device cannot store the offline copy. */
export const selectCacheHealthy = (state) => state.loads.cacheHealthy;

export const selectOutbox = createSelector([(state) => state.outbox], (items) => items.filter((item) => !item.refused && !item.quiet), stableList);

export const selectRefusedWrites = createSelector([(state) => state.outbox], (items) => items.filter((item) => item.refused), stableList);

const selectEventWrites = createSelector(
    [selectOutbox],
    (items) => items.filter((item) => item.collection === 'events' || item.kind === 'setSharing'),
    stableList,
);

const selectEventTable = createSelector(
    [(state) => state.records.events, selectEventWrites, selectUser],
    (events, writes, user) => overlay(events, writes, user),
    {
        devModeChecks: {identityFunctionCheck: 'never'},
    },
);

export const selectEvents = createSelector([selectEventTable], (events) => Object.values(events).sort(ascending(({startsAt}) => startsAt)));

export const selectEvent = (state, eventId) => selectEventTable(state)[eventId];

const tableSelector = (collection) =>
    createSelector(
        [
            (state, eventId) => state.records.content[eventId]?.tables[collection] ?? NOTHING,
            createSelector(
                [selectOutbox, eventIdArgument],
                (items, eventId) => items.filter((item) => item.collection === collection && item.eventId === eventId),
                stableList,
            ),
        ],
        (table, writes) => overlay(table, writes),
    );

// The server's order, as far as a record has those fields.
const byFields = (fields) => (a, b) => fields.reduce((order, field) => order || ascending((record) => record[field])(a, b), 0);

const declaredSelectors = ({name, order = []}) => {
    const table = tableSelector(name);

    return [name, {table, list: createSelector([table], (records) => Object.values(records).sort(byFields(order)))}];
};

const DECLARED = Object.fromEntries(EVENT_COLLECTIONS.map(declaredSelectors));

/** Any declared collection of an event, with the waiting writes laid over it. */
export const selectRecords = (state, eventId, collection) => DECLARED[collection].list(state, eventId);

export const selectRecord = (state, eventId, collection, id) => DECLARED[collection].table(state, eventId)[id];

export const selectMissions = DECLARED.missions.list;

export const selectMission = (state, eventId, missionId) => selectRecord(state, eventId, 'missions', missionId);

export const selectFactions = createSelector([DECLARED.factions.table], (factions) => Object.values(factions).sort(ascending(({name}) => name.toLowerCase())));

// Unsorted, since each screen has its own order and there may be thousands.
export const selectMembers = createSelector([DECLARED.members.table], (members) => Object.values(members));

export const selectLayerFeatures = createSelector([DECLARED.layerFeatures.table], (features) => Object.values(features));

/** Whether a first load has begun and not ended, so that the lists are not whole yet. */
export const selectPartlyLoaded = (state, eventId) => Boolean(state.records.content[eventId]?.cursor) && !state.records.fetchedAt[eventId];

/** Missions as the server has confirmed them: a waiting change of points is not a score yet. */
export const selectConfirmedMissions = createSelector([(state, eventId) => state.records.content[eventId]?.tables.missions ?? NOTHING], (missions) =>
    Object.values(missions),
);

export const selectScores = createSelector([selectEvent, selectFactions, selectConfirmedMissions], (event, factions, missions) =>
    computeScores(
        factions.filter(({id}) => event && sees(event.membership, 'scores', id)),
        missions,
    ),
);

export const selectLoad = createSelector(
    [(state, key) => state.loads.byKey[loadKeyOf(key)], (state, key) => state.records.fetchedAt[key]],
    (load, fetchedAt) => ({
        loading: false,
        problem: null,
        ...load,
        fetchedAt: fetchedAt ?? null,
    }),
);
