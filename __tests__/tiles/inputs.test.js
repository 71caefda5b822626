import {once} from 'node:events';
import {readdir, readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {parseBbox} from '../../tiles/area.js';
import {boxAround, FIELD_BOX, line, sketchOf, square, toPbf, toXml, createScratch} from '../support/tiles.js';

const {folder, save, build} = createScratch();

const ELEMENTS = sketchOf((sketch) => {
    sketch.area([square(3000), square(100)], {landuse: 'forest', name: 'Großer Wald'});
    sketch.line(line(-300, -300, 0, 150, 300, 320), {highway: 'track'});
    sketch.point([20, 20], {natural: 'peak', name: 'Top'});
});
const XML = toXml(ELEMENTS);

let pbf;
let expected;
let web;

const urlOf = (path) => `http://127.0.0.1:${web.address().port}${path}`;

beforeAll(async () => {
    pbf = await toPbf(ELEMENTS);
    expected = (await build({osm: ELEMENTS})).features;

    const answers = {
        '/latest': (response) => response.writeHead(302, {location: '/region.osm.pbf'}).end(),
        '/region.osm.pbf': (response) => response.end(pbf),
        '/dropped': (response) => response.writeHead(200, {'content-length': pbf.length}).write(pbf.subarray(0, 90), () => response.destroy()),
        '/login': (response) => response.end('<!doctype html><html><body>Sign in to the Wi-Fi</body></html>'),
        '/missing': (response) => response.writeHead(404).end(),
    };

    web = createServer((request, response) => answers[request.url](response.setHeader('connection', 'close'))).listen(0, '127.0.0.1');
    await once(web, 'listening');
});

afterAll(() => once(web.close(), 'close'));

const negated = ({id, nodeIds, members, ...rest}) => ({
    ...rest,
    id: -id,
    nodeIds: nodeIds?.map((ref) => -ref),
    members: members?.map((member) => ({...member, id: -member.id})),
});

describe('gives the same map', () => {
    test('which holds all that was sketched', () => {
        expect(expected.map(({kind}) => kind)).toEqual(expect.arrayContaining(['forest', 'path', 'peak']));
    });

    test.each([
        ['from XML', () => save('map', XML)],
        ['from gzipped XML', () => save('map.osm.gz', gzipSync(XML))],
        ['from gzipped PBF', () => save('map.osm.pbf.gz', gzipSync(pbf))],
        ['from XML with a byte-order mark and Windows line ends', () => save('bom.osm', `\ufeff${XML.replaceAll('\n', '\r\n')}`)],
        ['from XML in the encoding that it declares', () => save('latin1.osm', Buffer.from(XML.replace(/UTF-8/i, 'ISO-8859-1'), 'latin1'))],
        ['from XML in UTF-16, as PowerShell saves a download', () => save('utf16.osm', Buffer.from(`\ufeff${XML}`, 'utf16le'))],
        ['from a URL that redirects', () => urlOf('/latest')],
        ['with ways before their nodes, as Overpass writes them', () => save('reversed.osm', toXml(ELEMENTS.toReversed()))],
        ['with every object twice', () => save('twice.osm', toXml([...ELEMENTS, ...ELEMENTS]))],
        ['with negative ids, as JOSM writes them', () => save('josm.osm', toXml(ELEMENTS.map(negated)))],
        [
            'with an object that was deleted in JOSM',
            () => save('deleted.osm', XML.replace('</osm>', '<way id="99" action="delete"><nd ref="1"/><nd ref="3"/><tag k="highway" v="path"/></way></osm>')),
        ],
    ])('%s', async (_form, source) => {
        expect((await build({osm: await source()})).features).toEqual(expected);
    });
});

test('warns of ways that were exported without their nodes', async () => {
    const {warnings} = await build({osm: ELEMENTS.filter(({type, tags}) => type !== 'node' || tags.name)});

    expect(warnings).toEqual([expect.stringContaining('holds none of their nodes: 1.')]);
});

describe('the area', () => {
    const near = (bbox) => bbox.map((degrees) => expect.closeTo(degrees, 3));

    test("is the extract's own when no box is given", async () => {
        expect((await build({osm: await save('bounded.osm', toXml(ELEMENTS, FIELD_BOX)), bbox: undefined})).bbox).toEqual(near(FIELD_BOX));
        expect((await build({osm: ELEMENTS, bbox: undefined})).bbox).toEqual(near(boxAround(3000)));
    });

    test('ends with the extract, with a warning', async () => {
        const {bbox, warnings} = await build({osm: await save('small.osm', toXml(ELEMENTS, FIELD_BOX)), bbox: boxAround(2000)});

        expect(bbox).toEqual(near(FIELD_BOX));
        expect(warnings).toEqual([expect.stringContaining('reaches beyond the extract')]);
    });

    test.each([
        ['1.5,42.5,1.4,42.6', 'west and east swapped'],
        ['1.4,42.6,1.5,42.5', 'south and north swapped'],
        ['1.4,42.5,1.4,42.6', 'no area'],
        ['35.1,139.1,35.2,139.2', '±85° latitude'],
        ['1,4,42,5,1,5,42,6', 'not four numbers'],
        ['1.4,,1.5,42.6', 'not four numbers'],
    ])('%s is refused: %s', (text, cause) => {
        expect(() => parseBbox(text)).toThrow(cause);
    });
});

describe('names the cause, and leaves the earlier map as it was', () => {
    const [west, south, east, north] = FIELD_BOX;
    const file = (content) => async () => ({osm: await save('bad', await content())});

    test.each([
        ['a cut-off PBF', file(() => pbf.subarray(0, -9)), 'cut off'],
        ['a PBF cut between blocks', file(() => toPbf(ELEMENTS.filter(({type}) => type === 'node'))), 'cut off'],
        ['a damaged PBF', file(() => Buffer.from(pbf).fill(7, pbf.length - 20, pbf.length - 10)), 'damaged near byte'],
        ['cut-off XML', file(() => XML.slice(0, -200)), 'cut off'],
        ['cut-off gzip', file(() => gzipSync(XML).subarray(0, -30)), 'cut off'],
        ['an empty file', file(() => ''), 'is empty'],
        ['GeoJSON', file(() => '{"type": "FeatureCollection"}'), 'neither an .osm.pbf file nor OpenStreetMap XML'],
        ['XML in Latin-1', file(() => Buffer.from(XML, 'latin1')), 'UTF-8'],
        ['a decimal comma', file(() => XML.replace('lat="50.', 'lat="50,')), /Line 3 .*lat="50,/],
        ['an export that timed out', file(() => XML.replace('</osm>', '<remark>runtime error: Query timed out</remark></osm>')), 'Query timed out'],
        ['an Overpass export with "out geom"', file(() => XML.replace('<nd ', '<nd lat="50.5" lon="-8.5" ')), 'in place of "out geom;"'],
        ['a missing file', () => ({osm: join(folder, 'nothing.osm')}), 'There is no file'],
        ['a folder', () => ({osm: folder}), 'not a file'],
        ['a 404', () => ({osm: urlOf('/missing')}), 'answered 404'],
        ['a dropped download', () => ({osm: urlOf('/dropped')}), 'could not be downloaded'],
        ['a web page', () => ({osm: urlOf('/login')}), 'neither an .osm.pbf file nor OpenStreetMap XML'],
        ['a box outside the extract', () => ({osm: ELEMENTS, bbox: [10, 10, 10.1, 10.1]}), 'lies outside the extract'],
        ['latitude before longitude', () => ({osm: ELEMENTS, bbox: [south, west, north, east]}), 'Latitude and longitude look swapped'],
        ['a box the size of a country', () => ({osm: ELEMENTS, bbox: [-12, 48, -4, 55]}), 'larger than one map can be'],
        ['an interruption', () => ({osm: ELEMENTS, signal: AbortSignal.abort()}), 'aborted'],
    ])('%s', async (_fault, options, cause) => {
        const out = await save('earlier.pmtiles', 'the earlier map');

        await expect(build({...(await options()), out})).rejects.toThrow(cause);
        expect(await readFile(out, 'utf8')).toBe('the earlier map');
        expect((await readdir(folder)).filter((name) => name.startsWith('.'))).toEqual([]);
    });
});
