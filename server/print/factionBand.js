import {inkOn} from '../../rules/color.js';
import {BOLD, INK, writeLine} from './text.js';

/** A faction's name on its colour. */
export const drawFactionBand = (doc, {name, color}, {x, y, width, height, align}) => {
    const size = height * 0.55;

    doc.rect(x, y, width, height).lineWidth(0.5).fillAndStroke(color, INK);
    writeLine(doc, name, {x: x + 8, y: y + (height - size * 1.17) / 2, width: width - 16, font: BOLD, size, color: inkOn(color), align});
};
