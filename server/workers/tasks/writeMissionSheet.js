import {missionsCsv, resultsCsv} from '../../missionSheet/exports.js';
import {collectMissions} from '../missions.js';

const WRITERS = {missions: missionsCsv, results: resultsCsv};

export default async ({kind, factions, timeZone, language}, call) => {
    const missions = await collectMissions(call);

    return new TextEncoder().encode(WRITERS[kind]({factions, missions, timeZone}, language));
};
