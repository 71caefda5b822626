// Sockets for tests and benchmarks: what one hears, and the map that its batches add up to.

import {setTimeout} from 'node:timers/promises';
import {unpackBatch} from '../../rules/positionBatch.js';
import {ok} from './client.js';
import {FIELD} from './seed.js';

/** Waits for `check` to give something, and gives that. */
export const until = async (check, timeoutMs = 30000) => {
    const deadline = Date.now() + timeoutMs;
    let result = await check();

    while (!result) {
        if (Date.now() > deadline) {
            throw new Error(`Still not so after ${timeoutMs} ms: ${check}`);
        }
        await setTimeout(15);
        result = await check();
    }

    return result;
};

export const fixAt = (fields) => ({...FIELD, accuracyM: 5, recordedAt: new Date().toISOString(), ...fields});

/** Switches a client's sharing on and sends one position, dated by the server's clock. */
export const appear = async (client, eventId, fields) => {
    const answer = await client.put(`/events/${eventId}/sharing`, {on: true});
    const recordedAt = new Date(Number(answer.headers['x-server-time'])).toISOString();

    await ok(answer);
    await ok(client.put(`/events/${eventId}/position`, fixAt({recordedAt, ...fields})));
};

/** Keeps `people`, by membership id, from the socket's position events. `onMove` hears of each. */
export const followPositions = (socket, onMove) => {
    const map = {people: new Map(), synced: false};
    const slots = new Map();

    socket.on('position:snapshot', () => {
        map.synced = false;
        map.people.clear();
        slots.clear();
    });
    socket.on('position:synced', () => (map.synced = true));
    socket.on('position:clear', ({membershipId}) => map.people.delete(membershipId));
    socket.on('position:update', (batch) => {
        for (const {slot, fix, member = slots.get(slot)} of unpackBatch(batch)) {
            slots.set(slot, member);
            map.people.set(member.membershipId, {...member, ...fix});
            onMove?.(member, fix);
        }
    });

    return map;
};

/** A connected socket that records what it hears. With an `eventId` it watches that event, map included unless `positions` is false. */
export const listen = async (client, eventId, {positions = true, ...options} = {}) => {
    const socket = await client.connect(options);
    const log = [];
    const map = followPositions(socket);
    const heard = (name) => log.filter((entry) => entry.name === name).map(({payload}) => payload);

    socket.onAny((name, payload) => log.push({name, payload}));
    if (eventId) {
        const answer = await socket.emitWithAck('event:watch', {eventId, positions});

        if (!answer.ok) {
            throw new Error(`Could not watch: ${answer.message}`);
        }
    }

    return {
        socket,
        log,
        map,
        heard,
        person: ({membership}) => map.people.get(membership.id),
        /** Resolves once everything that the server sent until now has arrived. */
        drain: () => socket.emitWithAck('event:watch', null),
    };
};
