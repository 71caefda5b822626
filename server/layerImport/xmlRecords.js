// Reads XML as exporters write it, one record at a time, since a whole DOM would take many times the file's size.
//
// The tokenizer runs by HTML's rules, for which "&" and "<50 m" are plain text. Slips inside text are taken, but the structure
// must be whole: a file that is cut short, or leaves open an element that we read, is refused. No entity or DTD is ever loaded.

import {decodeHTMLStrict} from 'entities';
import {Tokenizer} from 'htmlparser2';
import {brokenXml, notAMapFile} from '../../rules/problems/layers.js';
import {MOST_POINTS_IN_A_SHAPE} from '../../rules/schemas/layers.js';

const DEEPEST = 200;
const MOST_ELEMENTS = MOST_POINTS_IN_A_SHAPE + 1000;

export const childrenNamed = (element, tag) => element?.children.filter((child) => child.tag === tag) ?? [];

export const childNamed = (element, tag) => element?.children.find((child) => child.tag === tag);

/** The trimmed text at the end of a path of tags. */
export const textAt = (element, ...path) => path.reduce(childNamed, element)?.text.trim();

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

// Android writes an emoji as two references, one for each half.
const HALF_OF_A_CHARACTER = /&#(5[5-7]\d{3});/g;

const decodeEntities = (text) => decodeHTMLStrict(text.replace(HALF_OF_A_CHARACTER, (_, code) => String.fromCharCode(code)));

const tokenize = (text, {onOpen, onClose, onText, onOtherMarkup}) => {
    const ignore = () => {};
    let tag = null;
    let attribute = null;

    const endTag = (isEmpty) => (end) => onOpen({...tag, isEmpty, end});

    const tokenizer = new Tokenizer(
        {decodeEntities: false, recognizeSelfClosing: true, recognizeCDATA: true},
        {
            // As inside SVG, no element is special. In HTML, the content of <Style> would be raw text.
            isInForeignContext: () => true,
            onopentagname: (start, end) => (tag = {name: text.slice(start, end), attributes: {}, start: start - 1}),
            onattribname: (start, end) => (attribute = {name: withoutPrefix(text.slice(start, end)), value: ''}),
            onattribdata: (start, end) => (attribute.value += text.slice(start, end)),
            onattribend: () => (tag.attributes[attribute.name] = decodeEntities(attribute.value)),
            onopentagend: endTag(false),
            onselfclosingtag: endTag(true),
            onclosetag: (start, end) => onClose(text.slice(start, end), start),
            ontext: (start, end) => onText(() => decodeEntities(text.slice(start, end))),
            oncdata: (start, end, offset) => onText(() => text.slice(start, end - offset)),
            oncomment: (start, end) => text.endsWith('<!--', start) || onOtherMarkup(text.lastIndexOf('<', start - 1), end),
            ...{ondeclaration: ignore, onprocessinginstruction: ignore, onend: ignore},
        },
    );

    tokenizer.write(text);
    tokenizer.end();
};

/**
 * Calls `onRecord(format, element)` for each element that its format lists in `records`. `formats` is keyed by root tag.
 * An element is `{tag, attributes, children, text}`. It holds only the tags in `parts`, and those in `texts`, whose content
 * is text even if it has markup. A record also has `oversized`, and `group`: the nearest element around it that is in `groups`,
 * which has a `group` in turn. A format's `condense(part)` may give something smaller to keep in a finished part's place.
 */
export const readXmlRecords = (text, formats, onRecord) => {
    // Each is `{name, element, countBefore}`, with no element where the format has no use for it.
    const open = [];
    let format = null;
    let group = null;
    let record = null;
    let elementCount = 0;

    const refuse = (index, tag) => {
        throw brokenXml({line: text.slice(0, index).match(/\n/g)?.length + 1 || 1, tag: tag.slice(0, 40)});
    };

    const openText = () => (format?.texts.has(open.at(-1)?.element?.tag) ? open.at(-1).element : null);

    const hasRoomIn = (parent, tag) => {
        // Of a group's parts, only the first of each kind is read.
        if (!record) {
            return !childNamed(parent, tag);
        }
        record.oversized ||= ++elementCount > MOST_ELEMENTS;

        return !record.oversized;
    };

    const startElement = (tag, attributes) => {
        const element = {tag, attributes, children: [], text: ''};
        const parent = open.at(-1)?.element;

        if (!record && format.records.has(tag)) {
            elementCount = 0;

            return (record = {...element, group, oversized: false});
        }
        if (!record && format.groups?.has(tag)) {
            return (group = {...element, group});
        }
        if (!parent || !(format.parts.has(tag) || format.texts.has(tag)) || !hasRoomIn(parent, tag)) {
            return null;
        }
        parent.children.push(element);

        return element;
    };

    const endElement = () => {
        const {element, countBefore} = open.pop();

        if (!element) {
            return;
        }
        if (element === record) {
            onRecord(format, record);
            record = null;
        } else if (element === group) {
            group = group.group;
        } else {
            const condensed = format.condense?.(element);

            if (condensed) {
                open.at(-1).element.children.splice(-1, 1, condensed);
                elementCount = countBefore + 1;
            }
        }
    };

    const onText = (readPiece) => {
        if (openText()) {
            openText().text += readPiece();
        }
    };

    // What begins with a bare "<", as in "speed<limit", runs on to the next ">". That may be the one of the text's own end.
    const onOtherMarkup = (start, end) => {
        if (!openText()) {
            return;
        }

        const [markup, endTag] = [text.slice(start, end + 1), `</${open.at(-1).name}>`];
        const endsText = markup.endsWith(endTag);

        openText().text += endsText ? decodeEntities(markup.slice(0, -endTag.length)) : markup;
        if (endsText) {
            endElement();
        }
    };

    const onOpen = ({name, attributes, isEmpty, start, end}) => {
        if (openText()) {
            return onOtherMarkup(start, end);
        }

        format ??= formats.get(withoutPrefix(name));
        if (!format) {
            throw notAMapFile();
        }
        if (open.length >= DEEPEST) {
            refuse(start, name);
        }
        open.push({name, countBefore: elementCount, element: startElement(withoutPrefix(name), attributes)});

        return isEmpty && endElement();
    };

    const onClose = (name, start) => {
        const depth = open.findLastIndex((each) => each.name === name);

        if (depth < 0) {
            return onText(() => `</${name}>`);
        }

        // Markup such as <br> may stay open, but only where nothing is read.
        const unclosed = open.splice(depth + 1).findLast(({element}) => element);

        return unclosed ? refuse(start, unclosed.name) : endElement();
    };

    tokenize(text, {onOpen, onClose, onText, onOtherMarkup});
    if (!format || open.length > 0) {
        refuse(text.length, open.at(-1)?.name ?? 'xml');
    }
};
