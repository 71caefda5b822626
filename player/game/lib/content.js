// The event and what the player may read of it, as the store's `event`, `tables`, `members` and `score`. All but the members is kept for offline use.
import {factions} from '../../../rules/collections/factions.js';
import {helpCalls} from '../../../rules/collections/helpCalls.js';
import {layerFeatures} from '../../../rules/collections/layerFeatures.js';
import {members} from '../../../rules/collections/members.js';
import {missions} from '../../../rules/collections/missions.js';
import {notices} from '../../../rules/collections/notices.js';
import {createSingleFlight} from '../../../src/lib/scheduling.js';
import {NO_CONTENT} from '../../../src/utils/eventContent.js';
import {keepTrying} from '../../lib/page.js';
import {accessOf, createFollower} from './follower.js';

const KEY = 'content';
const RETRY_MS = 20000;

const scoreChangesOf = ({tables}) => Object.values(tables.missions ?? {}).flatMap(({scoreChangedAt}) => scoreChangedAt ?? []);

export const followContent = (session) => {
    const {store, api, clock, database, realtime, eventId, onClose} = session;
    const writes = createSingleFlight();
    let access = accessOf(store.get().event);
    let held = {access, content: NO_CONTENT};
    let isBehind = true;
    let isClosed = false;
    let isMapShown = false;

    const takeEvent = (event) => {
        const {callsign, specialRole} = event.membership;

        store.save({event, membership: {...store.get().membership, callsign, specialRole, eventName: event.name}});
    };

    const refreshScore = async () => {
        const asker = access;
        const scores = store.get().event?.membership.admitted && (await api.request({url: `/events/${eventId}/scores`}).catch(() => null));

        return scores && asker === access && store.save({score: scores[0]?.points ?? 0});
    };

    const keep = (content) => {
        const faction = content.tables.factions?.[store.get().event?.membership.factionId];

        held = {access, content};
        store.set({tables: content.tables});
        writes.run(KEY, async () => isClosed || database.write(KEY, held));

        return faction && store.saveMembership({faction: {name: faction.name, color: faction.color}});
    };

    const main = createFollower(session, {collections: [factions, missions, layerFeatures, notices, helpCalls], takeEvent, onChange: keep});
    const team = createFollower(session, {collections: [members], takeEvent, onChange: ({tables}) => store.set({members: tables.members})});

    const restoring = database.read(KEY).then((stored) => {
        if (!isClosed && stored?.access === access && held.content === NO_CONTENT) {
            main.setContent(stored.content);
        } else if (stored && held.content === NO_CONTENT) {
            database.remove(KEY);
        }
    });

    const noteCurrent = () => !isBehind && store.save({syncedAt: clock.serverNow()});

    const catchUp = async () => {
        await restoring;
        isBehind = !(await main.catchUp());
        noteCurrent();
    };

    const dropOnNewAccess = (current) => {
        if (current !== access) {
            access = current;
            main.setContent(NO_CONTENT);
            store.save({score: null});
        }
    };

    // Positions name no squad, so the members are fetched for that alone, and only while the map is on screen.
    const findSquad = () => isMapShown && store.get().event?.membership.squad && store.get().event.membership.seesTeam && team.catchUp();

    const handleWatching = ({joined, positions}) => {
        isMapShown = positions;
        findSquad();

        return joined && catchUp();
    };

    const renewTeam = () => {
        team.setContent(NO_CONTENT);
        findSquad();
    };

    store.set({tables: {}});
    onClose(
        () => {
            isClosed = true;
            store.set({tables: {}, members: undefined});
        },
        store.watch(({event}) => accessOf(event), dropOnNewAccess),
        store.watch(({event}) => [accessOf(event), event?.membership.seesTeam, event?.membership.squad].join(), renewTeam),
        store.watch((state) => [access, ...scoreChangesOf(state)].join(), refreshScore),
        realtime.on('event:update', ({event}) => takeEvent(event)),
        realtime.on('watching', handleWatching),
        realtime.on('alive', noteCurrent),
        realtime.on('event:stale', () => Promise.all([catchUp(), findSquad()])),
        // A removed player learns it from the 401 that this brings.
        ...['turnedAway', 'watchRefused', 'event:remove'].map((name) => realtime.on(name, catchUp)),
        // Also for a network that lets requests through and no sockets.
        keepTrying(RETRY_MS, () => (isBehind || !realtime.isWatching(eventId)) && catchUp()),
    );

    return {refreshScore};
};
