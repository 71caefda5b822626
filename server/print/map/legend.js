import {areaSample, lineSample, zoneSample} from '../../../rules/map/samples.js';
import {headquartersSymbol, landmarkSymbol, objectiveSymbol} from '../../../rules/map/symbols.js';
import {SOFT_INK, writeLine} from '../text.js';
import {drawSymbol, PALETTE} from './drawing.js';

const COLUMNS = 7;
const ROW_HEIGHT = 13;
const SAMPLE_SCALE = 0.42;
const SAMPLE_WIDTH = 44 * SAMPLE_SCALE;

/** Room for all that a sheet can show. */
export const LEGEND_HEIGHT = 7 * ROW_HEIGHT;

const EVENT_SYMBOLS = {hq: headquartersSymbol({color: PALETTE.hq}), objective: objectiveSymbol({color: SOFT_INK, number: '#'})};

const SAMPLES = {
    event: (name) => EVENT_SYMBOLS[name] ?? lineSample(name, PALETTE),
    zones: (kind) => zoneSample(kind, PALETTE),
    lines: (name) => lineSample(name, PALETTE),
    symbols: (name) => landmarkSymbol(name, PALETTE),
    areas: (name) => areaSample(name, PALETTE),
};

/** A legend of only what the sheet shows, which its parts `note(group, name)` as they draw. */
export const createLegend = (doc, words) => {
    const shown = new Set();

    const entriesOf = (group) =>
        Object.entries(words[group])
            .filter(([name]) => shown.has(`${group} ${name}`))
            .map(([name, label]) => ({label, parts: SAMPLES[group](name)}));

    return {
        note: (group, name) => shown.add(`${group} ${name}`),

        draw: ({x, y, width}) => {
            const columnWidth = width / COLUMNS;

            Object.keys(SAMPLES)
                .flatMap(entriesOf)
                .forEach(({label, parts}, index) => {
                    const [left, top] = [x + (index % COLUMNS) * columnWidth, y + Math.floor(index / COLUMNS) * ROW_HEIGHT];

                    drawSymbol(doc, parts, [left + SAMPLE_WIDTH / 2, top + ROW_HEIGHT / 2], SAMPLE_SCALE);
                    writeLine(doc, label, {x: left + SAMPLE_WIDTH + 2, y: top + 3, width: columnWidth - SAMPLE_WIDTH - 2, size: 6.3});
                });
        },
    };
};
