import {PRINT_PARTS} from '../../../rules/print.js';
import {printProblems} from '../../../rules/problems/print.js';
import {drawMaps} from '../../print/map/sheets.js';
import {drawOrderCards} from '../../print/orderCards.js';
import {createPack} from '../../print/pack.js';
import {drawPosters} from '../../print/posters.js';
import {drawCheckpointList, drawTimetable} from '../../print/staffLists.js';
import {collectPages} from '../pages.js';

const DRAWERS = {posters: drawPosters, orders: drawOrderCards, timetable: drawTimetable, checkpoints: drawCheckpointList, map: drawMaps};

export default async (input, call) => {
    const rows = await collectPages(call, 'missions');
    const features = input.parts.includes('map') ? await collectPages(call, 'features') : [];
    const pack = createPack(input);
    const content = {
        ...input,
        missions: rows.map((row) => ({...row, objectives: JSON.parse(row.objectives ?? '[]')})),
        features: features.map((row) => ({...row, geometry: JSON.parse(row.geometry)})),
        readPicture: (id) => call('picture', id),
        readTile: (tile) => call('tile', tile),
    };

    for (const part of PRINT_PARTS.filter((each) => input.parts.includes(each))) {
        await DRAWERS[part](pack, content);
    }
    if (pack.isEmpty()) {
        throw printProblems.nothingToPrint();
    }

    return pack.finish();
};
