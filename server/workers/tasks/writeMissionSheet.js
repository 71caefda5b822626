import {missionsCsv, resultsCsv} from '../../missionSheet/exports.js';
import {collectPages} from '../pages.js';

const WRITERS = {missions: missionsCsv, results: resultsCsv};

export default async ({kind, factions, timeZone, language}, call) => {
    const missions = await collectPages(call, 'missions');

    return new TextEncoder().encode(WRITERS[kind]({factions, missions, timeZone}, language));
};
