import {fileURLToPath} from 'node:url';

export const REGULAR = 'regular';
export const BOLD = 'bold';

export const INK = '#000000';
export const SOFT_INK = '#444444';
export const RULE = '#999999';

// The fonts that every PDF reader has know only Western European letters.
const FONT_FILES = {[REGULAR]: 'DejaVuSansCondensed.ttf', [BOLD]: 'DejaVuSansCondensed-Bold.ttf'};

export const registerFonts = (doc) => {
    for (const [name, file] of Object.entries(FONT_FILES)) {
        doc.registerFont(name, fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${file}`)));
    }
};

// The font lacks most other scripts, and the library would set a right-to-left sentence backwards.
const UNPRINTABLE = String.raw`(?:[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]|\p{Emoji_Presentation})`;
const UNPRINTABLE_WORDS = new RegExp(String.raw`${UNPRINTABLE}(?: ?${UNPRINTABLE}|\p{M}|\u200d)*`, 'gu');

/** Users' text for paper. An overlong word gets places to break, since the library would measure all of it again for each line. */
export const printable = (text) =>
    String(text)
        .normalize()
        .replace(UNPRINTABLE_WORDS, '[…]')
        .replace(/\r\n?/g, '\n')
        .replace(/(?!\n)\p{Cc}/gu, ' ')
        .replace(/\n{3,}/g, '\n\n')
        .replace(/\S{40}(?=\S)/gu, '$&\u200b');

export const oneLine = (text) => printable(text).replace(/\s+/g, ' ');

export const setType = (doc, {font = REGULAR, size, color = INK}) => doc.font(font).fontSize(size).fillColor(color);

/** Writes one line, and cuts it with an ellipsis where it is too long. */
export const writeLine = (doc, text, {x, y, width, align, ...type}) =>
    setType(doc, type).text(oneLine(text), x, y, {width, align, height: type.size * 1.5, ellipsis: true});

/** Writes wrapped text, by default below the last. It goes on to new pages. */
export const writeBlock = (doc, text, {x, y = doc.y, width, align, ...type}) => setType(doc, type).text(printable(text), x, y, {width, align});

export const heightOfBlock = (doc, text, {width, ...type}) => setType(doc, type).heightOfString(printable(text), {width});
