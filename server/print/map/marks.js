// The signs and names of a map sheet. Each takes its room in the order in which it is added, and what finds none is left out.

import {overlaps} from '../../../rules/boxes.js';
import {oneLine, setType} from '../text.js';
import {drawSymbol, PALETTE} from './drawing.js';

const LONGEST_NAME = 36;

const shortened = (name) => {
    const letters = [...oneLine(name)];

    return letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME - 1).join('')}…` : letters.join('');
};

export const createMarks = (doc, view) => {
    const taken = [];
    const drawings = [];

    const takeRoom = (box, isNeeded) => {
        const isFree = isNeeded || !taken.some((other) => overlaps(box, other));

        return isFree && taken.push(box) > 0;
    };

    /** Says whether it found room. One that `isNeeded` is drawn also where it covers another. */
    const addSign = (parts, [x, y], {reach = [7, 7], isNeeded = false} = {}) => {
        const fits = view.contains([x, y]) && takeRoom([x - reach[0], y - reach[1], x + reach[0], y + reach[1]], isNeeded);

        if (fits) {
            drawings.push(() => drawSymbol(doc, parts, [x, y]));
        }

        return fits;
    };

    /** Centres a name on a point, or with `clearance` sets it that far below, above or beside it. */
    const addName = (name, [x, y], {clearance = 0, ...type}) => {
        const text = shortened(name);
        const [width, height] = [setType(doc, type).widthOfString(text), type.size * 1.2];
        const [left, top] = [x - width / 2, y - height / 2];
        const around = [
            [left, y + clearance],
            [left, y - clearance - height],
            [x + clearance, top],
            [x - clearance - width, top],
        ];
        const isInside = ([atX, atY]) => view.contains([atX, atY]) && view.contains([atX + width, atY + height]);
        const corner = (clearance ? around : [[left, top]]).filter(isInside).find(([atX, atY]) => takeRoom([atX, atY, atX + width, atY + height]));

        const draw = () => {
            setType(doc.save(), type).strokeColor(PALETTE.halo).lineWidth(1.8).lineJoin('round');
            doc.text(text, ...corner, {lineBreak: false, stroke: true});
            doc.restore();
            setType(doc, type).text(text, ...corner, {lineBreak: false});
        };

        return Boolean(corner) && drawings.push(draw) > 0;
    };

    // Backwards, so that what was added first lies on top.
    return {addSign, addName, draw: () => drawings.toReversed().forEach((draw) => draw())};
};
