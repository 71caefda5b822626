import {setImmediate as letOthersRun} from 'node:timers/promises';
import {SaxesParser} from 'saxes';
import {brokenXml, notAMapFile} from '../../rules/problems/layers.js';
import {MOST_POINTS_IN_A_SHAPE} from '../../rules/schemas/layers.js';

const SLICE_LENGTH = 128 * 1024;
const DEEPEST = 200;

// A point takes at most two elements: itself and its height.
const MOST_ELEMENTS = 2 * MOST_POINTS_IN_A_SHAPE + 1000;

export const childrenNamed = (element, tag) => element?.children.filter((child) => child.tag === tag) ?? [];

export const childNamed = (element, tag) => element?.children.find((child) => child.tag === tag);

/**
 * Streams an XML file, and calls `onRecord(format, element)` for each element that its format lists in `records`.
 * `formats` is keyed by root tag. An element is `{tag, attributes, children, text, oversized}`, and holds only the tags in `parts`.
 * A format's `condense(part)` may give something smaller to keep in a finished part's place.
 * A whole DOM would take many times the file's size and stall a live event while it is built. No entity or DTD is ever loaded.
 */
export const readXmlRecords = async (text, formats, onRecord) => {
    const parser = new SaxesParser();
    const open = [];
    let format = null;
    let record = null;
    let elementCount = 0;

    const startElement = (tag, attributes) => {
        const parent = open.at(-1);

        if (!record && format.records.has(tag)) {
            elementCount = 0;
            record = {tag, attributes, children: [], text: '', oversized: false};

            return record;
        }
        if (!parent || !format.parts.has(tag)) {
            return null;
        }
        if (++elementCount > MOST_ELEMENTS) {
            record.oversized = true;

            return null;
        }
        parent.children.push({tag, attributes, children: [], text: ''});

        return parent.children.at(-1);
    };

    const addText = (piece) => {
        if (open.at(-1)?.children.length === 0) {
            open.at(-1).text += piece;
        }
    };

    parser.on('opentag', ({name, attributes}) => {
        const tag = name.slice(name.indexOf(':') + 1);

        format ??= formats.get(tag);
        if (!format) {
            throw notAMapFile();
        }
        if (open.length >= DEEPEST) {
            parser.fail('nested too deeply.');
        }
        open.push(startElement(tag, attributes));
    });
    parser.on('closetag', () => {
        const element = open.pop();

        if (element && element === record) {
            onRecord(format, record);
            record = null;
        } else if (element && format.condense) {
            open.at(-1).children.push(format.condense(open.at(-1).children.pop()));
        }
    });
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.on('error', (error) => {
        throw brokenXml({line: parser.line, detail: error.message.replace(/^\d+:\d+: |\.$/g, '').slice(0, 100)});
    });

    for (let start = 0; start < text.length; start += SLICE_LENGTH) {
        parser.write(text.slice(start, start + SLICE_LENGTH));
        await letOthersRun();
    }
    parser.close();
};
