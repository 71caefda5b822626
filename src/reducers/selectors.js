import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {sees} from '../../rules/access';
import {computeScores} from '../../rules/workflow';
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
            (state, eventId) => state.records.content[eventId]?.[collection] ?? NOTHING,
            createSelector(
                [selectOutbox, eventIdArgument],
                (items, eventId) => items.filter((item) => item.collection === collection && item.eventId === eventId),
                stableList,
            ),
        ],
        (table, writes) => overlay(table, writes),
    );

const listSelector = (selectTable, order) => createSelector([selectTable], (table) => (order ? Object.values(table).sort(order) : Object.values(table)));

const selectMissionTable = tableSelector('missions');

export const selectMissions = listSelector(
    selectMissionTable,
    ascending(({number}) => number),
);

export const selectMission = (state, eventId, missionId) => selectMissionTable(state, eventId)[missionId];

export const selectFactions = listSelector(
    tableSelector('factions'),
    ascending(({name}) => name.toLowerCase()),
);

export const selectMembers = listSelector(tableSelector('members'));

export const selectLayerFeatures = listSelector(tableSelector('layerFeatures'));

/** From what the server has confirmed: a waiting change of points is not a score yet. */
export const selectScores = createSelector(
    [selectEvent, selectFactions, (state, eventId) => state.records.content[eventId]?.missions ?? NOTHING],
    (event, factions, missions) =>
        computeScores(
            factions.filter(({id}) => event && sees(event.membership, 'scores', id)),
            Object.values(missions),
        ),
);

const selectCheckedIds = createSelector([selectOutbox], (items) => items.filter(({kind}) => kind === 'submitCheck').map(({targetId}) => targetId), stableList);

export const selectOpenCheckpoints = createSelector([selectMissions, selectCheckedIds], (missions, checkedIds) =>
    missions
        .filter(({status, calledOff}) => status === 'inVerification' && !calledOff)
        .flatMap((mission) =>
            (mission.checkpoints ?? [])
                .filter(({id, state}) => state !== 'passed' && !checkedIds.includes(id))
                .map(({id, objectiveId, lastFailure}) => ({
                    id,
                    mission,
                    objective: mission.objectives.find((objective) => objective.id === objectiveId),
                    lastFailure,
                })),
        )
        .filter(({objective}) => objective),
);

export const selectLoad = createSelector([(state, key) => state.loads.byKey[key], (state, key) => state.records.fetchedAt[key]], (load, fetchedAt) => ({
    loading: false,
    problem: null,
    ...load,
    fetchedAt: fetchedAt ?? null,
}));
