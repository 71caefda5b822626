// The legend's samples of lines, zones and ground, as lists of paths like those of symbols.js.
import {LINE_LOOKS} from './palette.js';
import {zoneSymbol} from './symbols.js';

const PATCH = 'M-22 -13H22V13H-22Z';
const STRIPES = 'M-22 -1L-10 -13M-22 11L2 -13M-12 13L14 -13M0 13L22 -9M12 13L22 3';

/** The strokes that make up a look of line, the lowest first, each `{stroke, width, dash?, offset?}`. */
export const strokesOf = (name, palette) => {
    const {color, width, dash, bed, bedWidth, ticks} = LINE_LOOKS[name];
    const inked = (look) => ({...look, stroke: palette[color], dash: look.dash?.map((part) => part * look.width)});

    return [bed && {stroke: palette[bed], width: bedWidth}, inked({width, dash}), ticks && inked(ticks)].filter(Boolean);
};

export const lineSample = (name, palette) => [
    {path: PATCH, fill: palette.forest},
    ...strokesOf(name, palette).map(({offset = 0, ...stroke}) => ({path: `M-19 ${offset}H19`, ...stroke})),
];

export const zoneSample = (kind, palette) => [...(kind === 'noGo' ? [{path: PATCH + STRIPES, stroke: palette.noGo, width: 1.6}] : []), ...zoneSymbol(kind)];

export const areaSample = (name, palette) => [{path: PATCH, fill: palette[name], stroke: palette.power, width: 0.5}];
