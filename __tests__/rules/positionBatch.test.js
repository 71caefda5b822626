import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {distanceM} from '../../rules/geo.js';
import {UnreadableText} from '../../rules/packedText.js';
import {packBatch, unpackBatch} from '../../rules/positionBatch.js';
import {RANKS, ROLES, SPECIAL_ROLES} from '../../rules/terms.js';

const RUNS = {seed: 20270106, numRuns: 500};

const between = (min, max) => fc.double({min, max, noNaN: true});
const anyCharacter = fc.integer({min: 0, max: 0xffff}).map((code) => String.fromCharCode(code));
const anyId = fc.oneof(fc.uuid(), fc.constantFrom('00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'));

const anyMember = fc.record({
    membershipId: anyId,
    callsign: fc.string({unit: fc.oneof(anyCharacter, fc.constantFrom('"', '\\', 'ś', '🦊', '!')), maxLength: 120}),
    role: fc.constantFrom(...ROLES),
    rank: fc.constantFrom(...RANKS),
    specialRole: fc.constantFrom(...SPECIAL_ROLES),
    factionId: fc.option(anyId),
});

const anyFix = fc.record({lat: between(-90, 90), lng: between(-180, 180), accuracyM: between(0, 1e6), recordedAt: fc.integer({min: 0, max: 4e12})});

const anyBatch = fc.uniqueArray(fc.record({slot: fc.nat(1e7), fix: anyFix, member: fc.option(anyMember, {nil: undefined, freq: 2})}), {
    selector: ({slot}) => slot,
    minLength: 1,
});

const isSound = ({slot, fix: {lat, lng, accuracyM, recordedAt}, member}) =>
    [slot, accuracyM, recordedAt].every((number) => Number.isInteger(number) && number >= 0) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    (!member || (ROLES.includes(member.role) && member.membershipId.length === 36));

const outcomeOf = (text) => {
    try {
        return unpackBatch(text).every(isSound) ? 'sound' : 'unsound';
    } catch (error) {
        return error instanceof UnreadableText ? 'refused' : error;
    }
};

// Written by release 0.1.0.
const RELEASED =
    "#TgsR%XoWv%w[eVcz##{];MG*y#!!Vdn|?!!!!!'#!!'!!!!!!*y#!!Vdn|?!!!!!!#%Łoś%{[Q#!'!c{eg%*y#!!Vdn|?!!!!!<!%Łoś%whR$!'!FxKO)*y#!!Vdn|?!!!!!V#!%Łoś%stS%!'!*u28-*y#!!Vdn|?!!!!!q#!%Łoś%oQU&!'!kqv}0*y#!!Vdn|?!!!!!5!%Łoś";

const RELEASED_ENTRIES = [
    {role: 'player', rank: 'unit', specialRole: 'none', factionId: 'a0000000-0000-4000-8000-000000000000'},
    {role: 'general', rank: 'squad', specialRole: 'medic', factionId: null},
    {role: 'orga', rank: 'platoon', specialRole: 'shield', factionId: null},
    {role: 'gameMaster', rank: 'general', specialRole: 'mg', factionId: null},
    {role: 'player', rank: 'general', specialRole: 'engineer', factionId: null},
].map((member, index) => ({
    slot: index * 2,
    fix: {lat: 47 + index, lng: -9.5, accuracyM: 5, recordedAt: 1800000000000},
    member: {membershipId: `${index}0000000-0000-4000-8000-000000000000`, callsign: 'Łoś', ...member},
}));

describe('a position batch', () => {
    it('is read and written as it was released', () => {
        expect(unpackBatch(RELEASED)).toEqual(RELEASED_ENTRIES);
        expect(packBatch(RELEASED_ENTRIES)).toBe(RELEASED);
    });

    it('keeps its numbers when a rank is added', () => {
        const script = `(await import('./rules/terms.js')).RANKS.unshift('recruit');
            console.log(JSON.stringify((await import('./rules/positionBatch.js')).unpackBatch(process.argv[1])))`;

        expect(JSON.parse(execFileSync(process.execPath, ['--input-type=module', '-e', script, RELEASED]))).toEqual(RELEASED_ENTRIES);
    });

    it('has a number for every role, rank and special role', () => {
        const members = ROLES.flatMap((role) => RANKS.flatMap((rank) => SPECIAL_ROLES.map((specialRole) => ({role, rank, specialRole}))));
        const [{fix, member}] = RELEASED_ENTRIES;
        const entries = members.map((traits, slot) => ({slot, fix, member: {...member, ...traits}}));

        expect(unpackBatch(packBatch(entries))).toEqual(entries);
    });

    it('comes back through JSON with its members exact, places within a metre and times within 100 ms', () => {
        const survives = (entries) => {
            const unpacked = unpackBatch(JSON.parse(Buffer.from(JSON.stringify(packBatch(entries))).toString()));

            expect(unpacked).toHaveLength(entries.length);
            for (const {slot, fix, member} of entries) {
                const found = unpacked.find((entry) => entry.slot === slot);

                expect(found.member).toEqual(member && {...member});
                expect(distanceM(found.fix, fix)).toBeLessThan(1);
                expect(Math.abs(found.fix.accuracyM - fix.accuracyM)).toBeLessThanOrEqual(0.5);
                expect(found.fix.recordedAt).toBe(fix.recordedAt - (fix.recordedAt % 100));
            }
        };

        fc.assert(fc.property(anyBatch, survives), RUNS);
    });

    it('is refused when cut short anywhere', () => {
        const isRefused = (text, cut) => expect(outcomeOf(text.slice(0, cut % text.length))).toBe('refused');

        fc.assert(fc.property(anyBatch.map(packBatch), fc.nat(), isRefused), RUNS);
    });

    it('is refused or read as possible positions, whatever is done to it', () => {
        const damage = ([text, at, length, patch]) => text.slice(0, at % text.length) + patch + text.slice((at % text.length) + length);
        const damaged = fc.tuple(anyBatch.map(packBatch), fc.nat(), fc.nat(3), fc.string({maxLength: 3})).map(damage);
        const isHarmless = (text) => expect(['sound', 'refused']).toContain(outcomeOf(text));

        fc.assert(fc.property(fc.oneof({arbitrary: damaged, weight: 4}, fc.string(), fc.anything()), isHarmless), {...RUNS, numRuns: 4000});
    });

    it('refuses a count far beyond its text at once', () => {
        expect(outcomeOf('#!!!!~~~~~~~~#')).toBe('refused');
    });
});
