// One valid request for every route. `ids` names a record of each kind, and the result is `[path, body]`.
// Reads come first and removals last, so that each call finds its record still there.

import {randomUUID} from 'node:crypto';
import {fixAt} from '../../support/live.js';
import {geoJsonOf, POINT} from '../../support/mapFiles.js';
import {picture} from '../../support/photos.js';
import {eventFields, PASSWORD} from '../../support/server.js';

const JPEG = await picture(8, 8).jpeg().toBuffer();
const REGION = 'bbox=9.51,47.09,9.53,47.11&minZoom=12&maxZoom=13';
const STRANGER = {email: 'stranger@example.org', password: PASSWORD, displayName: 'Stranger'};

let lastNumber = 500000;

const upload = (content, name) => {
    const form = new FormData();

    form.append('file', new Blob([content]), name);

    return form;
};

/** The routes that work without a token. Any other must answer 401. */
export const PUBLIC_CALLS = {
    'GET /health': () => ['/health'],
    'GET /openapi.json': () => ['/openapi.json'],
    'GET /osmand': ({member}) => [`/osmand?id=${member}&lat=47&lon=9`],
    'POST /osmand': ({member}) => ['/osmand', {id: member, lat: 47, lon: 9}],
    'POST /auth/sign-up': () => ['/auth/sign-up', {...STRANGER, email: `${randomUUID()}@example.org`}],
    'POST /auth/sign-in': () => ['/auth/sign-in', STRANGER],
    'POST /auth/forgot': () => ['/auth/forgot', STRANGER],
    'POST /auth/reset': () => ['/auth/reset', {...STRANGER, code: 'WRONG'}],
    'POST /player/redeem': ({token}) => ['/player/redeem', {token}],
    'POST /player/orders': ({token}) => ['/player/orders', {orders: [{token}]}],
    'POST /player/look-up': ({joinCode}) => ['/player/look-up', {code: joinCode}],
    'POST /player/join': ({joinCode}) => ['/player/join', {code: joinCode, callsign: 'Stranger'}],
};

const READS = {
    'GET /tiles/coverage': () => ['/tiles/coverage'],
    'GET /tiles/:z/:x/:y.mvt': () => ['/tiles/0/0/0.mvt'],
    'GET /events/:id/map': ({event}) => [`/events/${event}/map`],
    'GET /me': () => ['/me'],
    'GET /me/sole-events': () => ['/me/sole-events'],
    'GET /me/help-calls': () => ['/me/help-calls'],
    'GET /events': () => ['/events'],
    'GET /events/:id': ({event}) => [`/events/${event}`],
    ...Object.fromEntries(
        [
            'changes',
            'snapshot',
            'factions',
            'members',
            'team',
            'missions',
            'scores',
            'results',
            'log',
            'log.csv',
            'print.pdf',
            'checkpoints',
            'help-calls',
            'out-of-bounds',
            'positions',
            'layers',
            'missions/template.csv',
            'missions/export.csv',
            'missions/results.csv',
        ].map((part) => [`GET /events/:id/${part}`, ({event}) => [`/events/${event}/${part}`]]),
    ),
    'GET /events/:id/pictures/:pictureId': ({event, feature}) => [`/events/${event}/pictures/${feature}`],
    'GET /events/:id/invites': ({event}) => [`/events/${event}/invites`],
    'GET /factions/:id/join-codes': ({faction}) => [`/factions/${faction}/join-codes`],
    'GET /events/:id/notices': ({event}) => [`/events/${event}/notices`],
    'GET /events/:id/notice-counts': ({event, notice}) => [`/events/${event}/notice-counts?ids=${notice}`],
    'GET /notices/:id/roll-call': ({notice}) => [`/notices/${notice}/roll-call`],
    'GET /missions/:id': ({mission}) => [`/missions/${mission}`],
    'GET /missions/:id/tokens': ({mission}) => [`/missions/${mission}/tokens`],
    'GET /missions/:id/verifications': ({mission}) => [`/missions/${mission}/verifications`],
    'GET /verifications/:id/photo': ({check}) => [`/verifications/${check}/photo`],
    'GET /regions/estimate': () => [`/regions/estimate?${REGION}`],
    'GET /regions/archive': () => [`/regions/archive?${REGION}`],
};

const WRITES = {
    'POST /auth/confirm': () => ['/auth/confirm', {code: 'WRONG'}],
    'POST /auth/confirm/resend': () => ['/auth/confirm/resend'],
    'PATCH /me': () => ['/me', {displayName: 'Renamed'}],
    'PUT /me/email': () => ['/me/email', {email: `${randomUUID()}@example.org`, password: 'not the password'}],
    'PUT /me/password': () => ['/me/password', {password: 'not the password', newPassword: PASSWORD}],
    'POST /invites/redeem': ({event}) => ['/invites/redeem', {code: event}],
    'POST /events': () => ['/events', eventFields()],
    'PATCH /events/:id': ({event}) => [`/events/${event}`, {name: 'Renamed'}],
    'POST /events/:id/copy': ({event}) => [`/events/${event}/copy`, eventFields()],
    'POST /events/:id/factions': ({event}) => [`/events/${event}/factions`, {name: randomUUID(), color: '#00aa00'}],
    'PATCH /factions/:id': ({faction}) => [`/factions/${faction}`, {color: '#00aa00'}],
    'POST /factions/:id/join-codes': ({faction}) => [`/factions/${faction}/join-codes`],
    'POST /events/:id/codes': ({event}) => [`/events/${event}/codes`],
    'POST /events/:id/invites': ({event, faction}) => [`/events/${event}/invites`, {role: 'general', factionId: faction}],
    'POST /events/:id/members': ({event, faction}) => [`/events/${event}/members`, {...STRANGER, role: 'general', factionId: faction}],
    'POST /events/:id/members/lookup': ({event}) => [`/events/${event}/members/lookup`, STRANGER],
    'PATCH /members/:id': ({member}) => [`/members/${member}`, {rank: 'squad'}],
    'PATCH /factions/:id/players': ({faction, member}) => [`/factions/${faction}/players`, {membershipIds: [member], squad: 'Alpha'}],
    'POST /events/:id/missions': ({event, faction}) => [`/events/${event}/missions`, {number: ++lastNumber, title: 'New', factionId: faction, points: 1}],
    'POST /events/:id/missions/batch': ({event, faction}) => [
        `/events/${event}/missions/batch`,
        {missions: [{number: ++lastNumber, title: 'New', factionId: faction, points: 1, contest: 'Bridge'}]},
    ],
    'POST /events/:id/timetable/delay': ({event}) => [`/events/${event}/timetable/delay`, {minutes: 5}],
    'POST /events/:id/missions/import': ({event}) => [
        `/events/${event}/missions/import?preview=true`,
        upload('number,title,faction,points\n1001,New,Blue,1\n', 'script.csv'),
    ],
    'PATCH /missions/:id': ({mission}) => [`/missions/${mission}`, {revision: 2, points: 1}],
    'POST /missions/:id/opened': ({mission}) => [`/missions/${mission}/opened`],
    'POST /missions/:id/transitions': ({mission}) => [`/missions/${mission}/transitions`, {to: 'accepted'}],
    'POST /missions/:id/tokens': ({mission}) => [`/missions/${mission}/tokens`],
    'POST /missions/:id/call-off': ({mission}) => [`/missions/${mission}/call-off`, {reason: 'Storm'}],
    'DELETE /missions/:id/call-off': ({mission}) => [`/missions/${mission}/call-off`],
    'PUT /verifications/:id/photo': ({checkpoint}) => [`/verifications/${randomUUID()}/photo?checkpointId=${checkpoint}`, JPEG],
    'PUT /verifications/:id': ({checkpoint}) => [
        `/verifications/${randomUUID()}`,
        {checkpointId: checkpoint, result: 'fail', capturedAt: new Date().toISOString()},
    ],
    'POST /events/:id/notices': ({event, faction}) => [`/events/${event}/notices`, {kind: 'message', text: 'Lunch', visibility: 'faction', factionId: faction}],
    'POST /notices/:id/delivered': ({notice}) => [`/notices/${notice}/delivered`],
    'POST /notices/:id/acknowledge': ({notice}) => [`/notices/${notice}/acknowledge`],
    'POST /events/:id/help-calls': ({event}) => [`/events/${event}/help-calls`, {kind: 'lost'}],
    'PATCH /help-calls/:id': ({helpCall}) => [`/help-calls/${helpCall}`, {state: 'taken'}],
    'PUT /events/:id/sharing': ({event}) => [`/events/${event}/sharing`, {on: true}],
    'PUT /events/:id/position': ({event}) => [`/events/${event}/position`, fixAt()],
    'POST /events/:id/layers': ({event, faction}) => [`/events/${event}/layers`, {layer: 'hq', geometry: POINT, visibility: 'faction', factionId: faction}],
    'POST /events/:id/layers/import': ({event, faction}) => [
        `/events/${event}/layers/import?layer=hq&visibility=faction&factionId=${faction}`,
        upload(geoJsonOf([{geometry: POINT}]), 'camp.geojson'),
    ],
    'POST /events/:id/map': ({event}) => [`/events/${event}/map?bbox=9.51,47.09,9.53,47.11`],
    'DELETE /events/:id/map': ({event}) => [`/events/${event}/map`],
    'PATCH /layers/:id': ({feature}) => [`/layers/${feature}`, {layer: 'terrain'}],
    'DELETE /layers/:id': ({feature}) => [`/layers/${feature}`],
    'POST /events/:id/layers/delete': ({event, feature}) => [`/events/${event}/layers/delete`, {featureIds: [feature]}],
    'DELETE /invites/:id': ({invite}) => [`/invites/${invite}`],
    'DELETE /tokens/:id': ({token}) => [`/tokens/${token}`],
    'DELETE /missions/:id': ({mission}) => [`/missions/${mission}`],
    'DELETE /members/:id': ({member}) => [`/members/${member}`],
    'DELETE /join-codes/:id/members': ({joinCode}) => [`/join-codes/${joinCode}/members`],
    'DELETE /factions/:id': ({faction}) => [`/factions/${faction}`],
    'DELETE /me/sole-events': () => ['/me/sole-events'],
    'POST /auth/sign-out': () => ['/auth/sign-out'],
    'DELETE /me': ({event}) => ['/me', {events: [{eventId: event, delete: true}]}],
    'DELETE /events/:id': ({event}) => [`/events/${event}`],
};

export const CALLS = {...PUBLIC_CALLS, ...READS, ...WRITES};
