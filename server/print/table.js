import {BOLD, heightOfBlock, INK, oneLine, RULE, SOFT_INK, writeBlock} from './text.js';

const PADDING = 4;
const SIZE = 9;

const HEADING = [{font: BOLD, size: SIZE}];
const CELL = [{size: SIZE}, {size: SIZE - 1, color: SOFT_INK}];

/**
 * Draws rows from the top of `body`, with the headings again on each page. No row is split.
 * A column is `{heading, share}`, with shares of the width that add up to 1. A cell is a text, or `[text, note]`.
 */
export const drawTable = (doc, body, {columns, rows}) => {
    const widths = columns.map(({share}) => share * body.width);
    const lefts = widths.map((_width, index) => widths.slice(0, index).reduce((sum, width) => sum + width, body.x));
    let y = body.y;

    const layOut = (cells, types) => {
        const blocksOf = (cell, column) =>
            [cell].flat().flatMap((text, index) => (text ? {text: oneLine(text), x: lefts[column], width: widths[column] - 2 * PADDING, ...types[index]} : []));
        const stacks = cells.map(blocksOf);
        const heights = stacks.map((blocks) => blocks.reduce((sum, {text, ...look}) => sum + heightOfBlock(doc, text, look), 0));

        return {stacks, height: Math.max(...heights) + 2 * PADDING};
    };

    const drawRow = ({stacks, height}, ruleColor) => {
        for (const blocks of stacks) {
            doc.y = y + PADDING;
            blocks.forEach(({text, ...look}) => writeBlock(doc, text, look));
        }
        y += height;
        doc.rect(body.x, y, body.width, 0.5).fill(ruleColor);
    };

    const headings = layOut(
        columns.map(({heading}) => heading),
        HEADING,
    );

    drawRow(headings, INK);
    for (const cells of rows) {
        const row = layOut(cells, CELL);

        if (y + row.height > body.y + body.height) {
            doc.addPage();
            y = body.y;
            drawRow(headings, INK);
        }
        drawRow(row, RULE);
    }
};
