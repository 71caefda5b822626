import {planImport} from '../../missionSheet/plan.js';
import {readTables} from '../../missionSheet/tables.js';
import {collectPages} from '../pages.js';

export default async ({bytes, encoding, columns, language, ...options}, call) => {
    const loadStored = async (missions) => {
        const stored = await collectPages(call, 'missions', new Set(missions.map(({number}) => number)));

        return new Map(stored.map((mission) => [mission.number, mission]));
    };

    const plan = await planImport(await readTables(bytes, {encoding, columns}), {...options, loadStored});

    const worded = (list) => list.map(({row, column, problem}) => ({row, column, ...problem.toBody(language)}));

    return {...plan, problems: worded(plan.problems), warnings: worded(plan.warnings)};
};
