// One mission for each faction of a row, each with a number. Importing the same sheet again gives the same numbers.
import {suggestNumber} from '../../rules/missionList.js';
import {LIMITS} from '../../rules/terms.js';

const keyOf = ({factionId, title}) => `${factionId} ${title.toLowerCase()}`;

const blockOf = (number) => number - (number % 1000);

const forEachFaction = ({row, factionIds, mission: {number, ...mission}}, factions) => {
    // A number names one mission, so it goes to the faction in whose block it lies, or else the first.
    const ownerId = factionIds.find((id) => factions.get(id).numberBlock === blockOf(number)) ?? factionIds[0];

    return factionIds.map((factionId) => ({row, mission: {...mission, factionId, number: factionId === ownerId ? number : undefined}}));
};

/** `[{row, mission}]`. One without a number takes that of the event's mission with its faction and title, in order, or else the next free one. */
export const numberMissions = (drafts, {factions, heads}) => {
    const factionsById = new Map(factions.map((faction) => [faction.id, faction]));
    const entries = drafts.flatMap((draft) => forEachFaction(draft, factionsById)).slice(0, LIMITS.missions + 1);
    const numbered = entries.map(({mission}) => mission).filter(({number}) => number !== undefined);
    const named = new Set(numbered.map(({number}) => number));
    const taken = [...heads, ...numbered];
    const numbersByKey = new Map();

    for (const head of heads.filter(({number}) => !named.has(number)).sort((one, other) => one.number - other.number)) {
        numbersByKey.set(keyOf(head), [...(numbersByKey.get(keyOf(head)) ?? []), head.number]);
    }
    for (const {mission} of entries.filter((entry) => entry.mission.number === undefined)) {
        mission.number = numbersByKey.get(keyOf(mission))?.shift() ?? suggestNumber(factionsById.get(mission.factionId), taken);
        taken.push(mission);
    }

    return entries;
};
