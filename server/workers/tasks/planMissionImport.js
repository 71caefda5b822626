import {planImport} from '../../missionSheet/plan.js';
import {readTables} from '../../missionSheet/tables.js';
import {collectMissions} from '../missions.js';
import {handOverPages} from '../pages.js';

// Whole missions cross as text, which the main thread reads a page at a time.
const packEntry = ({mission, stored, ...entry}) => {
    const text = JSON.stringify(mission);
    const head = stored && {id: stored.id, revision: stored.revision, status: stored.status, factionId: stored.factionId};

    return {...entry, mission: {number: mission.number, factionId: mission.factionId}, stored: head, text, bytes: text.length};
};

export default async ({bytes, encoding, columns, language, ...options}, call) => {
    const loadStored = async (missions) => {
        const stored = await collectMissions(
            call,
            missions.map(({number}) => number),
        );

        return new Map(stored.map((mission) => [mission.number, mission]));
    };

    const {entries, ...plan} = await planImport(await readTables(bytes, {encoding, columns}), {...options, loadStored});

    const worded = (list) => list.map(({row, column, problem}) => ({row, column, ...problem.toBody(language)}));

    await handOverPages(call, 'entries', entries.map(packEntry));

    return {...plan, problems: worded(plan.problems), warnings: worded(plan.warnings)};
};
