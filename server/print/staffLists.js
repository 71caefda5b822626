import {formatCoordinates, formatGridReference} from '../../rules/coordinates.js';
import {isScored} from '../../rules/workflow.js';
import {drawTable} from './table.js';

const TICK_BOX = '☐';

const addList = async (pack, {title, headings}, shares, rows) => {
    const columns = headings.map((heading, index) => ({heading, share: shares[index]}));

    if (rows.length > 0) {
        await pack.addSection({title, audience: pack.words.forStaff}, (body) => drawTable(pack.doc, body, {columns, rows}));
    }
};

const factionNameOf = (factions, {factionId}) => factions.find(({id}) => id === factionId).name;

const startOf = ({offerAt, dueAt}) => Date.parse(offerAt ?? dueAt) || Number.MAX_SAFE_INTEGER;

/** Every mission in the order of its times. Those without any come last, with room to write some in. */
export const drawTimetable = (pack, {factions, missions}) => {
    const {words} = pack;
    const rows = missions
        .toSorted((one, other) => startOf(one) - startOf(other))
        .map((mission) => [
            mission.offerAt && words.time(mission.offerAt),
            mission.dueAt && words.time(mission.dueAt),
            [`${mission.number} ${mission.title}`, mission.staffNote],
            [factionNameOf(factions, mission), mission.contest && words.contest(mission.contest)],
            String(mission.points),
        ]);

    return addList(pack, words.timetable, [0.18, 0.18, 0.38, 0.17, 0.09], rows);
};

/** Every objective that a helper may still have to check. */
export const drawCheckpointList = (pack, {factions, missions}) => {
    const {words} = pack;

    const rowOf = (mission, objective) => [
        [`${mission.number} ${mission.title}`, factionNameOf(factions, mission)],
        [objective.label, words.radius(objective.radiusM)],
        [formatGridReference(objective), formatCoordinates(objective)],
        mission.dueAt && words.time(mission.dueAt),
        TICK_BOX,
    ];

    const rows = missions
        .filter((mission) => !isScored(mission))
        .flatMap((mission) => mission.objectives.filter(({requiresCheck}) => requiresCheck).map((objective) => rowOf(mission, objective)));

    return addList(pack, words.checkpoints, [0.31, 0.23, 0.22, 0.18, 0.06], rows);
};
