// Makes the missions of a contest and of later rounds. A game's `sides` are its missions: one, or one for each rival.
// `known` is `{factions, missions, newId}`. Every round gets its own numbers, ids and contest label.
import {contestKey, rivalsOf} from '../../rules/contests';
import {isUnderWay, statusSince, suggestNumber} from '../../rules/missionList';
import {LIMITS} from '../../rules/terms';
import {UNSCHEDULED} from '../../rules/timetable';
import {isScored} from '../../rules/workflow';

const MINUTE_MS = 60000;
const BLOCK_SIZE = 1000;
const ROUND_SUFFIX = / \((\d{1,4})\)$/;

const isoOf = (ms) => new Date(ms).toISOString();

const stemOf = (name) => name.replace(ROUND_SUFFIX, '');

const roundOf = (name) => Number(name.match(ROUND_SUFFIX)?.[1] ?? 1);

const inRound = (name, round) => `${stemOf(name).slice(0, LIMITS.nameLength - ` (${round})`.length)} (${round})`;

const freeLabel = (wanted, missions) => {
    const taken = new Set(missions.filter(({contest}) => contest).map(({contest}) => contestKey(contest)));
    let label = wanted;

    for (let round = roundOf(wanted) + 1; taken.has(contestKey(label)); round++) {
        label = inRound(wanted, round);
    }

    return label;
};

// A faction that is still waiting to be sent has no block of numbers yet.
const nextNumber = (factionId, {factions, missions}) => {
    const place = factions.findIndex(({id}) => id === factionId);

    return suggestNumber({numberBlock: factions[place].numberBlock ?? (place + 1) * BLOCK_SIZE}, missions);
};

const copyOf = (mission, changes, known) => {
    const {title, factionId, points, briefing, objectives, verifyWhen, staffNote, offerAt, dueAt} = {...UNSCHEDULED, ...mission, ...changes};

    return {
        ...{title, factionId, points, briefing, verifyWhen, staffNote, offerAt, dueAt, contest: changes.contest},
        id: known.newId(),
        number: nextNumber(factionId, known),
        objectives: objectives.map(({label, lat, lng, radiusM, requiresCheck}) => ({id: known.newId(), label, lat, lng, radiusM, requiresCheck})),
    };
};

/** The mission once for each faction, as rivals. */
export const forEveryFaction = (mission, known) => {
    const contest = mission.contest ?? freeLabel(mission.title, known.missions);
    const sides = [];

    for (const {id: factionId} of known.factions) {
        sides.push(copyOf(mission, {factionId, contest}, {...known, missions: [...known.missions, ...sides]}));
    }

    return sides;
};

export const sidesOf = (mission, missions) => [mission, ...rivalsOf(mission, missions)];

/** When a mission began or will begin. One that waits to be offered by hand begins at `fallback`. */
const startOf = ({offerAt, statusHistory = []}, fallback) => {
    const time = offerAt ?? statusHistory.find(({status}) => status === 'offered')?.at;

    return time ? Date.parse(time) : fallback;
};

const roundsSoFar = (sides, missions) =>
    missions.filter(({title, factionId}) => sides.some((side) => side.factionId === factionId && stemOf(side.title) === stemOf(title)));

const dueAfter = (start, side, now) => {
    const length = Date.parse(side.dueAt) - startOf(side, now);

    return length > 0 ? isoOf(start + length) : null;
};

/** One round for each of the `starts`, as long as the first and offered by the timetable. */
export const laterRounds = (sides, {starts, now}, known) => {
    const lastRound = Math.max(1, ...roundsSoFar(sides, known.missions).map(({title}) => roundOf(title)));
    const missions = [...known.missions];

    starts.forEach((start, index) => {
        const round = lastRound + index + 1;
        const contest = sides[0].contest ? freeLabel(inRound(sides[0].contest, round), missions) : null;

        for (const side of sides) {
            const dueAt = dueAfter(start, side, now);
            const verifyWhen = side.verifyWhen === 'due' && !dueAt ? 'manual' : (side.verifyWhen ?? 'manual');

            missions.push(copyOf(side, {title: inRound(side.title, round), contest, offerAt: isoOf(start), dueAt, verifyWhen}, {...known, missions}));
        }
    });

    return missions.slice(known.missions.length);
};

/** When `count` more rounds begin: at the interval after the last one so far, and never in the past. */
export const startsOfRounds = (sides, {count, everyMinutes, now}, missions) => {
    const interval = everyMinutes * MINUTE_MS;
    const latest = Math.max(...[...sides, ...roundsSoFar(sides, missions)].map((mission) => startOf(mission, now)));
    const first = Math.max(latest + interval, now);

    return Array.from({length: count}, (_, index) => first + index * interval);
};

/** The same game once more, to be offered by hand and now. */
export const replayOf = (sides, now, known) => laterRounds(sides, {starts: [now], now}, known).map((mission) => ({...mission, offerAt: null}));

export const isOver = (mission) => isScored(mission) || Boolean(mission.calledOff);

// Releasing may come much later, and in any order.
const endOf = (mission) => mission.calledOff?.at ?? mission.statusHistory.find(({status}) => status === 'verified')?.at ?? statusSince(mission);

/** The mission that ended last, while nothing else is planned or under way. */
export const lastGame = (missions) =>
    missions.some((mission) => mission.status === 'planned' || isUnderWay(mission))
        ? undefined
        : missions.filter(isOver).reduce((last, mission) => (last && endOf(last) >= endOf(mission) ? last : mission), undefined);
