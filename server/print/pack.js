// The PDF of a print pack. Pages come only from `addSection`, which prints on each of them whom it is for.
// Pages are counted within their section, since a count of the whole pack would tell a faction how many orders the others have.

import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {BOLD, INK, REGULAR, SOFT_INK, registerFonts, writeLine} from './text.js';
import {createWords} from './words.js';

const MARGINS = {top: 66, bottom: 48, left: 36, right: 36};
const HEADER_Y = 32;

export const createPack = ({event, paper, language, printedAt}) => {
    const words = createWords(language, event.timeZone);
    const doc = new PDFDocument({
        size: paper.toUpperCase(),
        margins: MARGINS,
        autoFirstPage: false,
        bufferPages: true,
        font: null,
        lang: language,
        info: {Title: event.name},
    });
    let pageCount = 0;

    registerFonts(doc);

    /** The part of the page between header and footer. */
    const body = () => {
        const {width, height} = doc.page;

        return {x: MARGINS.left, y: MARGINS.top, width: width - MARGINS.left - MARGINS.right, height: height - MARGINS.top - MARGINS.bottom};
    };

    const drawFrame = ({title, audience}, page, pages) => {
        const {x, y, width, height} = body();
        const small = {font: REGULAR, size: 8, color: SOFT_INK, y: y + height + 10};

        writeLine(doc, audience, {x, y: HEADER_Y, width: width * 0.7, font: BOLD, size: 12});
        writeLine(doc, title, {x: x + width * 0.7, y: HEADER_Y, width: width * 0.3, size: 12, align: 'right'});
        doc.rect(x, HEADER_Y + 19, width, 1).fill(INK);
        writeLine(doc, event.name, {...small, x, width: width * 0.34});
        writeLine(doc, words.footer({printedAt, page, pages}), {...small, x: x + width * 0.35, width: width * 0.65, align: 'right'});
    };

    return {
        doc,
        words,
        isEmpty: () => pageCount === 0,

        /** Starts a page and calls `draw(body)`, which may add more. `section` is `{title, audience}`. */
        addSection: async (section, draw) => {
            doc.addPage();
            await draw(body());

            const {start, count} = doc.bufferedPageRange();

            for (let index = 0; index < count; index++) {
                doc.switchToPage(start + index);
                drawFrame(section, index + 1, count);
            }
            doc.flushPages();
            pageCount += count;
        },

        finish: () => {
            doc.end();

            return buffer(doc);
        },
    };
};
