// An event in which everything carries a mark of who it belongs to, and the means to find marks in what a client received.

import {randomUUID} from 'node:crypto';
import {unpackBatch} from '../../../rules/positionBatch.js';
import {appear} from '../../support/live.js';
import {POINT} from '../../support/mapFiles.js';
import {picture, putPhoto} from '../../support/photos.js';
import {ok, seedEvent} from '../../support/server.js';

// Whose marks each viewer may find, written out from the table of who sees what. No one sees `foreign`, which is another event.
// `redTeam` is what red's admitted players get too, and `red` what stays with its generals.
const STAFF_SEES = ['event', 'redEntry', 'blueEntry', 'shared', 'red', 'redTeam', 'blue', 'blueTeam', 'planned', 'staff'];

export const MAY_SEE = {
    gameMaster: [...STAFF_SEES, 'gameMasters'],
    helper: STAFF_SEES,
    redGeneral: ['event', 'redEntry', 'blueEntry', 'shared', 'red', 'redTeam'],
    blueGeneral: ['event', 'redEntry', 'blueEntry', 'shared', 'blue', 'blueTeam'],
    redPlayer: ['event', 'redEntry', 'shared'],
    anonymousPlayer: ['event', 'redEntry', 'shared'],
    admittedPlayer: ['event', 'redEntry', 'shared', 'redTeam'],
    outsider: [],
    nobody: [],
};

let lastLatitude = 4710000;

// Five decimals survive the packing of a position batch, and the last is never a zero, which JSON would drop.
const nextLatitude = () => (lastLatitude += lastLatitude % 10 === 9 ? 2 : 1) / 100000;

export const createWorld = async (server) => {
    // Tests put the clock forward by days, and sharing must not lapse meanwhile.
    const game = await seedEvent(server, {endsAt: '2099-01-01T00:00:00Z'});
    const {event, gameMaster, helper} = game;
    const path = `/events/${event.id}`;
    const marks = new Map();

    const mark = (owner, ...values) => values.forEach((value) => marks.set(String(value), owner));

    const word = (owner) => {
        const text = `${owner}-${randomUUID().slice(0, 13)}`;

        mark(owner, text);

        return text;
    };

    const latitude = (owner) => {
        const lat = nextLatitude();

        mark(owner, lat);

        return lat;
    };

    const plantMission = async (owner, faction, status) => {
        const objectives = [{label: word(owner), lat: latitude(owner), lng: 9.52, requiresCheck: true}];
        const mission = await game.addMission({status, factionId: faction.id, title: word(owner), briefing: word(owner), objectives});
        const token = await ok(gameMaster.post(`/missions/${mission.id}/tokens`));

        mark(owner, mission.id, mission.objectives[0].id);
        mark('staff', ...mission.checkpoints.map(({id}) => id));
        mark('gameMasters', token.id, token.token);

        return {mission, token};
    };

    const plantCheck = async ({checkpoints: [checkpoint]}) => {
        const id = randomUUID();

        mark('staff', id);
        await ok(putPhoto(helper, id, checkpoint, await picture(8, 8).jpeg().toBuffer()));
        await ok(helper.put(`/verifications/${id}`, game.checkFields(checkpoint, {lat: latitude('staff'), result: 'fail', note: word('staff')})));

        return {checkpoint: checkpoint.id, check: id};
    };

    const plantFeature = async (owner, visibility, faction) => {
        const {id} = await ok(gameMaster.post(`${path}/layers`, {layer: 'hq', name: word(owner), geometry: POINT, visibility, factionId: faction?.id}));

        mark(owner, id);

        return id;
    };

    const plantNotice = async (owner, visibility, faction) => {
        const {id} = await ok(gameMaster.post(`${path}/notices`, {kind: 'message', text: word(owner), visibility, factionId: faction?.id}));

        mark(owner, id);

        return id;
    };

    const plantHelpCall = async (caller) => {
        const {id} = await ok(caller.post(`${path}/help-calls`, {kind: 'injury', note: word('staff'), lat: latitude('staff'), lng: 9.52}));

        mark('staff', id);

        return id;
    };

    const plantPosition = async (owner, client) => {
        const lat = latitude(owner);

        await appear(client, event.id, {lat});

        return lat;
    };

    /** One of everything for a faction. Gives the ids, for a route's path and body. */
    const plantFaction = async (side) => {
        const faction = game[side];
        const team = `${side}Team`;
        const {mission, token} = await plantMission(side, faction, 'offered');
        const checking = (await plantMission(team, faction, 'inVerification')).mission;
        const player = await game.joinPlayer(faction, word(team));
        const [joinCode] = await ok(gameMaster.get(`/factions/${faction.id}/join-codes`));
        const invite = await ok(gameMaster.post(`${path}/invites`, {role: 'general', factionId: faction.id}));

        mark(team, player.membership.id);
        await ok(gameMaster.patch(`/members/${player.membership.id}`, {squad: word(team)}));
        mark('gameMasters', joinCode.id, joinCode.code, invite.id, invite.code);
        await ok(gameMaster.post(`/missions/${checking.id}/call-off`, {reason: word(side)}));
        await ok(gameMaster.delete(`/missions/${checking.id}/call-off`));

        return {
            event: event.id,
            faction: faction.id,
            mission: mission.id,
            token: token.id,
            joinCode: joinCode.id,
            invite: invite.id,
            member: player.membership.id,
            feature: await plantFeature(team, 'faction', faction),
            notice: await plantNotice(team, 'faction', faction),
            helpCall: await plantHelpCall(player),
            ...(await plantCheck(checking)),
            lat: await plantPosition(team, player),
        };
    };

    const plantEverything = async () => {
        const [red, blue] = await Promise.all([plantFaction('red'), plantFaction('blue')]);
        const {mission, token} = await plantMission('planned', game.red, 'planned');

        await plantFeature('shared', 'everyone');
        await plantNotice('staff', 'staff');
        await plantPosition('staff', helper);

        return {
            red,
            blue,
            planned: {
                ...red,
                notice: await plantNotice('shared', 'everyone'),
                mission: mission.id,
                token: token.id,
                member: helper.membership.id,
                feature: await plantFeature('staff', 'staff'),
            },
        };
    };

    mark('event', event.id);
    mark('redEntry', game.red.id);
    mark('blueEntry', game.blue.id);
    mark('staff', gameMaster.membership.id, helper.membership.id);
    for (const [side, clients] of Object.entries({red: [game.redGeneral, game.secondRedGeneral, game.redPlayer], blue: [game.blueGeneral]})) {
        clients.forEach(({membership}) => mark(`${side}Team`, membership.id));
        mark(side, ...clients.map(({user}) => user.id));
        mark('gameMasters', ...clients.map(({user}) => user.email));
    }

    /** The marks that a client may not know, with their owners. What names the client itself is no secret to it. */
    const secretsFrom = (client, owners, foreign) => {
        const own = [client.membership?.id, client.user?.id, client.user?.email];

        return [
            ...[...marks].filter(([text, owner]) => !owners.includes(owner) && !own.includes(text)),
            ...[...(foreign?.marks.keys() ?? [])].map((text) => [text, 'foreign']),
        ];
    };

    return {...game, path, marks, word, mark, plantMission, plantFeature, plantPosition, plantFaction, plantEverything, secretsFrom};
};

export const findIn = (received, marks) => {
    const text = JSON.stringify(received);

    return marks.filter(([mark]) => text.includes(mark)).map(([mark, owner]) => `${owner}: ${mark}`);
};

/** A socket's log with its position batches unpacked, since a mark cannot be found in the packed form. */
export const decoded = (log) => log.map(({name, payload}) => ({name, payload: name === 'position:update' ? unpackBatch(payload) : payload}));
