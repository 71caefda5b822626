// Paths, lines and symbols on a map sheet. Looks are given in the screen's pixels, which paper shows smaller.

import {MAP_PALETTES} from '../../../rules/map/palette.js';
import {BOLD, setType} from '../text.js';

export const PALETTE = {...MAP_PALETTES.light, paper: '#ffffff'};

export const POINTS_PER_PIXEL = 0.6;

const SMALLEST_STEP = 0.3;

const rounded = (value) => Math.round(value * 10) / 10;

/** Adds lists of `[x, y]` to the current path, less the points that no printer could tell from the one before. */
export const trace = (doc, paths, isClosed = false) => {
    for (const points of paths.filter(({length}) => length > 0)) {
        let last = points[0];

        doc.moveTo(...last.map(rounded));
        for (const point of points) {
            if (point === points.at(-1) || Math.abs(point[0] - last[0]) + Math.abs(point[1] - last[1]) >= SMALLEST_STEP) {
                doc.lineTo(...point.map(rounded));
                last = point;
            }
        }
        if (isClosed) {
            doc.closePath();
        }
    }

    return doc;
};

const setStroke = (doc, {stroke, width, dash}, scale) => {
    doc.strokeColor(stroke)
        .lineWidth(width * scale)
        .lineJoin('round')
        .lineCap(dash ? 'butt' : 'round');

    return dash ? doc.dash(dash.map((length) => length * scale)) : doc.undash();
};

/** Draws paths with each of `strokes`, which are `{stroke, width, dash?}`. */
export const strokePaths = (doc, paths, strokes, scale = POINTS_PER_PIXEL) => {
    for (const stroke of strokes) {
        trace(setStroke(doc.save(), stroke, scale), paths)
            .stroke()
            .restore();
    }
};

const drawPart = (doc, part) => {
    const {path, text, size, fill, stroke, at = [0, 0]} = part;

    doc.save().translate(...at);
    if (text) {
        setType(doc, {font: BOLD, size, color: fill});
        doc.text(text, -doc.widthOfString(text) / 2, 0, {lineBreak: false, baseline: 'alphabetic'});
    }
    if (path && fill) {
        doc.fillColor(fill).path(path).fill('even-odd');
    }
    if (path && stroke) {
        setStroke(doc, part, 1).path(path).stroke();
    }
    doc.restore();
};

/** Draws a symbol of rules/map/symbols.js around a point. */
export const drawSymbol = (doc, parts, [x, y], scale = POINTS_PER_PIXEL) => {
    doc.save().translate(x, y).scale(scale);
    parts.forEach((part) => drawPart(doc, part));
    doc.restore();
};
