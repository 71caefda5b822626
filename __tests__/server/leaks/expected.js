// Who gets which fields of which record, written by hand from the table of who sees what. Nothing here comes from the declarations.
// For each collection, every kind of record has `write(scene)`, which makes or changes one and gives it, and the fields by viewer.

import {randomUUID} from 'node:crypto';
import {POINT} from '../../support/mapFiles.js';
import {ok} from '../../support/server.js';

export const VIEWERS = ['gameMaster', 'helper', 'redGeneral', 'blueGeneral', 'redAdmitted', 'blueAdmitted', 'redWaiting'];

const to = (viewers, fields) => Object.fromEntries(viewers.map((viewer) => [viewer, fields.split(' ')]));
const STAFF = ['gameMaster', 'helper'];
const GENERALS = ['redGeneral', 'blueGeneral'];

const rename = (client, path, field = 'name') => ok(client.patch(path, {[field]: randomUUID()}));

const EVENT =
    'id name gameType startsAt endsAt timeZone state orgaColor controlPhone rules playersSeeTeam resultsPublished map membership ceaseFire ceaseFireChangedAt';
const FACTION = 'id eventId name color';
const ORDER = 'id eventId factionId number title briefing status calledOff objectives dueAt';
const MISSION = `${ORDER} points declineReason revision updatedAt openedAt statusHistory changes progress`;
const TEAMMATE = 'id eventId role factionId rank specialRole callsign squad';
const MEMBER = `${TEAMMATE} userId hasAccount admitted`;
const FEATURE = 'type id geometry eventId layer name visibility factionId kind color description folder pictureId opacityPercent';

const faction = (side, players) => ({
    write: (scene) => rename(scene.gameMaster, `/factions/${scene[side].id}`),
    gets: {...to(STAFF, `${FACTION} numberBlock`), ...to([...GENERALS, ...players], FACTION)},
});

const mission = (side, status, gets) => ({
    write: (scene) => scene.addMission({status, factionId: scene[side].id}),
    gets: {...to(STAFF, `${MISSION} checkpoints offerAt verifyWhen staffNote contest`), ...gets},
});

const member = (who, gets) => ({
    write: (scene) => rename(scene.gameMaster, `/members/${scene[who].membership.id}`, 'callsign'),
    gets: {...to(['gameMaster'], `${MEMBER} email`), ...to(['helper'], MEMBER), ...gets},
});

const feature = (visibility, side, viewers) => ({
    write: (scene) => ok(scene.gameMaster.post(`/events/${scene.event.id}/layers`, {layer: 'hq', geometry: POINT, visibility, factionId: scene[side]?.id})),
    gets: to(viewers, FEATURE),
});

const NOTICE = 'id eventId kind text visibility factionId ends byName byRole writtenAt createdAt';

const notice = (sender, visibility, side, viewers) => ({
    write: (scene) => ok(scene[sender].post(`/events/${scene.event.id}/notices`, {kind: 'message', text: 'Lunch', visibility, factionId: scene[side]?.id})),
    gets: to(viewers, NOTICE),
});

const HELP_CALL = `id eventId membershipId callsign kind note byTracker calledAt lastCalledAt revision lat lng accuracyM recordedAt
    state takenAt takenByName closedAt withdrawn`.replace(/\s+/g, ' ');

const helpCall = (caller) => ({
    write: (scene) => ok(scene[caller].post(`/events/${scene.event.id}/help-calls`, {kind: 'injury', note: randomUUID()})),
    gets: {...to([caller], HELP_CALL), ...to(STAFF, `${HELP_CALL} takenByUserId closedByName`)},
});

export const EXPECTED = {
    events: {
        'the event': {
            write: (scene) => rename(scene.gameMaster, `/events/${scene.event.id}`),
            gets: {...to(VIEWERS, EVENT), ...to(GENERALS, `${EVENT} ownerId`), ...to(STAFF, `${EVENT} ownerId restored`)},
        },
    },
    factions: {
        red: faction('red', ['redAdmitted', 'redWaiting']),
        blue: faction('blue', ['blueAdmitted']),
    },
    missions: {
        'planned for red': mission('red', 'planned'),
        'offered to red': mission('red', 'offered', to(['redGeneral'], MISSION)),
        'declined by red': mission('red', 'declined', to(['redGeneral'], MISSION)),
        'accepted by blue': mission('blue', 'accepted', {...to(['blueGeneral'], MISSION), ...to(['blueAdmitted'], `${ORDER} scoreChangedAt`)}),
    },
    members: {
        'a helper': member('helper'),
        "red's general": member('redGeneral', {...to(['redGeneral'], MEMBER), ...to(['redAdmitted'], TEAMMATE)}),
        'a waiting red player': member('redWaiting', {
            ...to(['redGeneral'], MEMBER),
            ...to(['redAdmitted'], TEAMMATE),
            ...to(['redWaiting'], `${MEMBER} sharing`),
        }),
        'an admitted blue player': member('blueAdmitted', {...to(['blueGeneral'], MEMBER), ...to(['blueAdmitted'], `${MEMBER} sharing`)}),
    },
    helpCalls: {
        "an admitted player's": helpCall('redAdmitted'),
        "a waiting player's": helpCall('redWaiting'),
        "a general's": helpCall('blueGeneral'),
    },
    notices: {
        'to everyone': notice('helper', 'everyone', null, VIEWERS),
        'to red': notice('gameMaster', 'faction', 'red', [...STAFF, 'redGeneral', 'redAdmitted']),
        "from blue's general": notice('blueGeneral', 'faction', 'blue', [...STAFF, 'blueGeneral', 'blueAdmitted']),
        'to staff': notice('gameMaster', 'staff', 'red', STAFF),
    },
    layerFeatures: {
        'for everyone': feature('everyone', null, VIEWERS),
        'for red': feature('faction', 'red', [...STAFF, 'redGeneral', 'redAdmitted']),
        "for staff, though red's": feature('staff', 'red', STAFF),
    },
};
