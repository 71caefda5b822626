// An event's results. They are computed from its missions as they now stand, so corrections and late checks always count.

import {isStaff} from './access.js';
import {computeScores, isScored} from './workflow.js';

export const seesResults = (membership, event) => isStaff(membership) || Boolean(event.resultsPublished);

/** `[{factionId, name, color, points, place}]`, the winner first. Equal totals share a place. */
export const rankFactions = (factions, missions) => {
    const totals = computeScores(factions, missions).map(({points}) => points);
    const placeOf = (points) => 1 + totals.filter((other) => other > points).length;

    return factions
        .map(({id, name, color}, index) => ({factionId: id, name, color, points: totals[index], place: placeOf(totals[index])}))
        .sort((one, other) => one.place - other.place || one.name.localeCompare(other.name));
};

/** What became of a mission. `times` says when it last entered each status that it has had. */
export const outcomeOf = (mission) => {
    const {id, number, title, factionId, status, points, calledOff, statusHistory = []} = mission;
    const times = Object.fromEntries(statusHistory.map((entry) => [entry.status, entry.at]));

    return {missionId: id, number, title, factionId, status, calledOff, points, scored: isScored(mission) ? points : 0, times};
};

/** `[{at, factionId, points}]`: a faction's total after each of its verified missions. Corrected points count from the verification. */
export const scoreOverTime = (outcomes) => {
    const verified = outcomes.filter(isScored).sort((one, other) => Date.parse(one.times.verified) - Date.parse(other.times.verified));
    const totals = new Map();

    return verified.map(({factionId, scored, times}) => {
        totals.set(factionId, (totals.get(factionId) ?? 0) + scored);

        return {at: times.verified, factionId, points: totals.get(factionId)};
    });
};

/** The results as staff get them. */
export const fullResults = (factions, missions) => {
    const outcomes = missions.map(outcomeOf).sort((one, other) => one.number - other.number);

    return {factions: rankFactions(factions, missions), scoreOverTime: scoreOverTime(outcomes), missions: outcomes};
};
