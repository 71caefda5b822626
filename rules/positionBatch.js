// The payload of `position:update` from the server. docs/developers/realtime.md describes the format.
import {createTextReader, packId, packNumber, packWords} from './packedText.js';

const FORMAT = 1;
const STEPS_PER_DEGREE = 100000;
const MS_PER_TICK = 100;

const combinations = (roles, ranks, specialRoles) =>
    roles.flatMap((role) => ranks.flatMap((rank) => specialRoles.map((specialRole) => ({role, rank, specialRole}))));

// A place in this table is a number on the wire, so these 80 never change: a new role or rank appends its combinations.
// Players and generals come first, so that nearly everyone's traits take one character.
const TRAITS = combinations(
    ['player', 'general', 'orga', 'gameMaster'],
    ['unit', 'squad', 'platoon', 'general'],
    ['none', 'medic', 'shield', 'mg', 'engineer'],
);

const traitsIndex = ({role, rank, specialRole}) =>
    TRAITS.findIndex((traits) => traits.role === role && traits.rank === rank && traits.specialRole === specialRole);

const northSteps = ({lat}) => Math.round((lat + 90) * STEPS_PER_DEGREE);
const eastSteps = ({lng}) => Math.round((lng + 180) * STEPS_PER_DEGREE);
const ticks = ({recordedAt}) => Math.floor(recordedAt / MS_PER_TICK);

const packMember = (member, factionIds) => {
    if (member.factionId !== null && !factionIds.includes(member.factionId)) {
        factionIds.push(member.factionId);
    }

    return packId(member.membershipId) + packNumber(traitsIndex(member)) + packNumber(factionIds.indexOf(member.factionId) + 1) + packWords(member.callsign);
};

/**
 * Packs one or more `{slot, fix: {lat, lng, accuracyM, recordedAt}, member?}`, each with a slot of its own.
 * `member` is `{membershipId, callsign, role, rank, specialRole, factionId}`. It tells the reader who has that slot from now on.
 */
export const packBatch = (entries) => {
    const factionIds = [];
    let south = Infinity;
    let west = Infinity;
    let newest = 0;
    let nextSlot = 0;
    let body = '';

    for (const {fix} of entries) {
        south = Math.min(south, northSteps(fix));
        west = Math.min(west, eastSteps(fix));
        newest = Math.max(newest, ticks(fix));
    }
    for (const {slot, fix, member} of [...entries].sort((first, second) => first.slot - second.slot)) {
        body +=
            packNumber((slot - nextSlot) * 2 + (member ? 1 : 0)) +
            packNumber(northSteps(fix) - south) +
            packNumber(eastSteps(fix) - west) +
            packNumber(Math.round(fix.accuracyM)) +
            packNumber(newest - ticks(fix)) +
            (member ? packMember(member, factionIds) : '');
        nextSlot = slot + 1;
    }

    return [FORMAT, south, west, newest, factionIds.length].map(packNumber).join('') + factionIds.map(packId).join('') + packNumber(entries.length) + body;
};

/** The entries of a batch, by slot. Throws UnreadableText when it is damaged. */
export const unpackBatch = (text) => {
    const read = createTextReader(text);

    read.demand(read.number() === FORMAT);

    const [south, west, newest] = [read.number(), read.number(), read.number()];
    const factionIds = [null, ...read.list(read.id)];
    let nextSlot = 0;

    const readMember = () => {
        const [membershipId, traits, factionId, callsign] = [read.id(), TRAITS[read.number()], factionIds[read.number()], read.words()];

        read.demand(traits !== undefined && factionId !== undefined);

        return {membershipId, callsign, ...traits, factionId};
    };

    const entries = read.list(() => {
        const head = read.number();
        const slot = nextSlot + Math.floor(head / 2);
        const fix = {
            lat: (south + read.number() - 90 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
            lng: (west + read.number() - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
            accuracyM: read.number(),
            recordedAt: (newest - read.number()) * MS_PER_TICK,
        };

        read.demand(fix.lat <= 90 && fix.lng <= 180 && fix.recordedAt >= 0);
        nextSlot = slot + 1;

        return head % 2 === 1 ? {slot, fix, member: readMember()} : {slot, fix};
    });

    read.demand(entries.length > 0 && read.atEnd());

    return entries;
};
