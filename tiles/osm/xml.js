import {SaxesParser} from 'saxes';
import {encodingOf} from '../encoding.js';
import {MapError} from '../mapError.js';

const ELEMENT_TYPES = ['node', 'way', 'relation'];
const DECIMAL = /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*$/i;

/** Yields batches of elements, as encodePbf takes them, from chunks of OSM XML. Calls `onBounds(bbox)` for each area that the file says it covers. */
export async function* parseOsmXml(chunks, onBounds) {
    const parser = new SaxesParser();
    const open = [];
    let decoder;
    let batch = [];
    let element = null;
    let hasRoot = false;
    let isAtEnd = false;

    const refuse = (reason, kind) => {
        throw new MapError(`Line ${parser.line} of the extract: ${reason}`, {kind});
    };

    const read = ({name, attributes}, key) => attributes[key] ?? refuse(`<${name}> has no ${key}.`);

    const readId = (tag, key) =>
        /^\s*-?\d{1,15}\s*$/.test(read(tag, key)) ? Number(read(tag, key)) : refuse(`${key}="${read(tag, key)}" is not a whole number.`);

    const readDegrees = (tag, key, limit) => {
        const text = read(tag, key);

        return DECIMAL.test(text) && Math.abs(text) <= limit
            ? Number(text)
            : refuse(`${key}="${text}" is not a number of degrees between -${limit} and ${limit}, such as 42.5.`);
    };

    const readPosition = (tag) => ({lat: readDegrees(tag, 'lat', 90), lng: readDegrees(tag, 'lon', 180)});

    const openElement = (tag) => {
        const {name: type, attributes} = tag;

        if (type === 'bounds') {
            onBounds([readDegrees(tag, 'minlon', 180), readDegrees(tag, 'minlat', 90), readDegrees(tag, 'maxlon', 180), readDegrees(tag, 'maxlat', 90)]);
        } else if (ELEMENT_TYPES.includes(type) && attributes.action !== 'delete' && attributes.visible !== 'false') {
            element = {type, id: readId(tag, 'id'), tags: {}, ...(type === 'node' ? readPosition(tag) : {[type === 'way' ? 'nodeIds' : 'members']: []})};
        }
    };

    const openChild = (tag) => {
        if (tag.name === 'tag') {
            element.tags[read(tag, 'k')] = read(tag, 'v');
        } else if (tag.name === 'nd' && 'lat' in tag.attributes) {
            refuse('its ways hold their own coordinates. In the Overpass query, write "(._;>;); out body;" in place of "out geom;".');
        } else if (tag.name === 'nd' && element.nodeIds) {
            element.nodeIds.push(readId(tag, 'ref'));
        } else if (tag.name === 'member' && element.members && ELEMENT_TYPES.includes(read(tag, 'type'))) {
            element.members.push({type: tag.attributes.type, id: readId(tag, 'ref'), role: tag.attributes.role ?? ''});
        }
    };

    const notOsm = (detail) => new MapError(`The extract is neither an .osm.pbf file nor OpenStreetMap XML. ${detail}`);

    parser.on('opentag', (tag) => {
        if (open.length === 0 && tag.name !== 'osm') {
            throw notOsm(`It starts with <${tag.name}>.`);
        }
        if (open.length === 1) {
            openElement(tag);
        } else if (open.length === 2 && element) {
            openChild(tag);
        }
        hasRoot = true;
        open.push(tag.name);
    });
    parser.on('closetag', () => {
        open.pop();
        if (open.length === 1 && element) {
            batch.push(element);
            element = null;
        }
    });
    // The OSM and Overpass servers report a failure half-way through inside a well-formed answer.
    parser.on('text', (text) => {
        if (open.at(-1) === 'error' || (open.at(-1) === 'remark' && text.includes('error'))) {
            refuse(`the server stopped before the export was complete (${text.trim()}). Export it again.`, 'cutOff');
        }
    });
    parser.on('error', ({message}) => {
        const reason = message.replace(/^\d+:\d+: /, '');

        if (!hasRoot) {
            throw notOsm(`Line ${parser.line}: ${reason}`);
        }
        if (isAtEnd) {
            throw new MapError('The extract is cut off. Download it again.', {kind: 'cutOff'});
        }
        refuse(`the XML is broken: ${reason}`);
    });

    try {
        for await (const chunk of chunks) {
            decoder ??= new TextDecoder(encodingOf(chunk), {fatal: true});
            parser.write(decoder.decode(chunk, {stream: true}));
            yield batch;
            batch = [];
        }
    } catch (error) {
        throw error.code?.startsWith('ERR_ENCODING') ? notOsm('It is not text in its encoding. Save it as UTF-8.') : error;
    }

    isAtEnd = true;
    parser.close();
}
