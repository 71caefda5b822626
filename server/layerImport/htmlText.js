import {Parser} from 'htmlparser2';

// Far more than a description keeps. A table with a style on every cell is mostly markup.
const LONGEST_HTML = 200000;

const BLOCKS = new Set('br p div tr li ul ol dl dt dd table h1 h2 h3 h4 h5 h6 hr blockquote pre'.split(' '));
const CELLS = new Set(['td', 'th']);
const UNSEEN = new Set(['script', 'style', 'title']);

/** What a reader would see of a description that may be HTML. Nothing that it links to is loaded. */
export const textOfHtml = (html = '') => {
    const pieces = [];
    let hasBlocks = false;
    let isUnseen = false;

    const onTag = (isOpening) => (name) => {
        hasBlocks ||= BLOCKS.has(name);
        isUnseen = isOpening && UNSEEN.has(name);
        if (BLOCKS.has(name) || CELLS.has(name)) {
            pieces.push({separator: CELLS.has(name) ? ' ' : '\n'});
        }
    };

    if (!/[<&]/.test(html)) {
        return html;
    }
    new Parser({onopentagname: onTag(true), onclosetag: onTag(false), ontext: (text) => isUnseen || pieces.push({text})}).end(html.slice(0, LONGEST_HTML));

    const whole = pieces.map(({separator, text}) => separator ?? (hasBlocks ? text.replace(/\s+/g, ' ') : text)).join('');

    return hasBlocks ? whole.replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' ')) : whole;
};
