// The strip below a map: north arrow, scale bar, the grid's name and the data's credits.

import {overlaps} from '../../../rules/boxes.js';
import {BOLD, INK, SOFT_INK, writeLine} from '../text.js';

export const MARGIN_HEIGHT = 42;

const LONGEST_BAR = 130;

const drawNorthArrow = (doc, words, {x, y}) => {
    writeLine(doc, words.map.north, {x, y, width: 14, font: BOLD, size: 9, align: 'center'});
    doc.polygon([x + 7, y + 11], [x + 13, y + 31], [x + 7, y + 26], [x + 1, y + 31]).fill(INK);
};

const drawScaleBar = (doc, words, {scale, metresPerPoint}, {x, y}) => {
    const most = LONGEST_BAR * metresPerPoint;
    const power = 10 ** Math.floor(Math.log10(most));
    const metres = power * [5, 2, 1].find((factor) => factor * power <= most);
    const half = metres / metresPerPoint / 2;

    doc.lineWidth(0.6);
    doc.rect(x, y + 11, half, 4).fillAndStroke(INK, INK);
    doc.rect(x + half, y + 11, half, 4).stroke(INK);
    writeLine(doc, '0', {x: x - 2, y: y + 1, width: 10, size: 7});
    writeLine(doc, `${words.number(metres)} m`, {x: x + 2 * half - 30, y: y + 1, width: 60, size: 7, align: 'center'});
    writeLine(doc, words.map.scale(scale), {x, y: y + 20, width: LONGEST_BAR + 30, size: 8});
};

const creditsOf = (words, archives, {box}) => {
    const used = archives.filter(({bbox}) => overlaps(bbox, box));

    return [...new Set(used.map(({fictional, attribution}) => (fictional ? words.map.fictional : attribution)).filter(Boolean))].join(' · ');
};

export const drawMargin = ({doc, words, view}, {grid, archives, hasTiles}, {x, y, width}) => {
    const right = {x: x + 190, width: width - 190, align: 'right'};

    drawNorthArrow(doc, words, {x, y});
    drawScaleBar(doc, words, view, {x: x + 28, y});
    if (grid) {
        writeLine(doc, words.map.grid(grid.squares, grid.metres), {...right, y: y + 1, size: 8});
    }
    doc.fontSize(7).fillColor(SOFT_INK);
    doc.text(hasTiles ? creditsOf(words, archives, view) : words.map.noData, right.x, y + 13, {...right, height: 26, ellipsis: true});
};
