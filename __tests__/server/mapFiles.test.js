import {MOST_POINTS_IN_A_SHAPE} from '../../rules/schemas/layers.js';
import {readMapFile} from '../../server/layerImport/readMapFile.js';
import {AREA, POINT, geoJsonOf, kmlOf, placemarkAt, zipOf} from '../support/mapFiles.js';

const LINE = {type: 'LineString', coordinates: AREA.coordinates[0].slice(0, 2)};

const read = async (content) => {
    const {shapes, skipped} = await readMapFile(Buffer.from(content));

    return {shapes: shapes.map(({name, geometry}) => [name, geometry]), skipped: skipped.map(({name, reason}) => [name, reason.code])};
};

const ring = (tuples) => `<LinearRing><coordinates>${tuples}</coordinates></LinearRing>`;

const kmlLine = (name, tuples) => `<Placemark><name>${name}</name><LineString><coordinates>${tuples}</coordinates></LineString></Placemark>`;

describe('KML', () => {
    test('keeps holes, closes rings, and reads tracks, heights and positions with spaces', async () => {
        const hole = '9.55,47.11 9.56,47.11 9.56,47.12';
        const {shapes, skipped} = await read(
            kmlOf(`<Folder><name>Folder</name>
                <Placemark><name><![CDATA[Wood <b>&</b> bog]]></name><Polygon>
                    <innerBoundaryIs>${ring(hole)}</innerBoundaryIs><outerBoundaryIs>${ring('9.5,47.1 9.6,47.1 9.6,47.2')}</outerBoundaryIs>
                </Polygon></Placemark>
                ${kmlLine('Fence', '\n 9.5, 47.1\n\t9.6 ,47.1 ')}
                <Placemark><atom:author><atom:name>Someone</atom:name></atom:author>
                    <gx:Track><gx:coord>9.5 47.1</gx:coord><gx:coord/><gx:coord>9.6 47.1</gx:coord></gx:Track></Placemark>
                <Placemark><MultiGeometry><Point><coordinates>9.52,47.1,800</coordinates></Point>
                    <MultiGeometry><LineString><coordinates>9.5,47.1 9.6,47.1</coordinates></LineString></MultiGeometry></MultiGeometry></Placemark>
            </Folder>`),
        );
        const holeRing = `${hole} 9.55,47.11`.split(' ').map((tuple) => tuple.split(',').map(Number));

        expect(skipped).toEqual([]);
        expect(shapes).toEqual([
            ['Wood <b>&</b> bog', {type: 'Polygon', coordinates: [...AREA.coordinates, holeRing]}],
            ['Fence', LINE],
            ['', LINE],
            ['', {type: 'GeometryCollection', geometries: [{type: 'Point', coordinates: [9.52, 47.1, 800]}, LINE]}],
        ]);
    });

    test('skips a whole shape, never just a point of it, and says why', async () => {
        const items = [
            kmlLine('Typo', '9.5,47.1 9.6,4x.1 9.7,47.1'),
            placemarkAt('Commas', '9,52,47,1'),
            placemarkAt('Metres', '500000,5200000'),
            kmlLine('Dot', '9.5,47.1'),
            kmlLine('Endless', '9.5,47.1 '.repeat(MOST_POINTS_IN_A_SHAPE + 5)),
            '<GroundOverlay><name>Scan</name></GroundOverlay><Placemark><name>Tank</name><Model/></Placemark>',
        ];

        expect(await read(kmlOf(items.join('')))).toEqual({
            shapes: [],
            skipped: Object.entries({
                Typo: 'badCoordinates',
                Commas: 'badCoordinates',
                Metres: 'offTheGlobe',
                Dot: 'tooFewPoints',
                Endless: 'tooManyPoints',
                Scan: 'pictureMissing',
                Tank: 'otherShape',
            }),
        });
    });
});

test('GPX gives waypoints, routes and tracks, with a byte-order mark too', async () => {
    const points = (tag) => `<${tag} lat="47.1" lon="9.5"><name>Turn</name></${tag}><${tag} lat="47.1" lon="9.6"/>`;
    const segment = `<trkseg>${points('trkpt')}</trkseg>`;
    const file = `\ufeff<gpx><wpt lat="47.1" lon="9.52"><name>Łoś</name></wpt><wpt lat="47,1" lon="9,5"><name>Commas</name></wpt><rte>${points('rtept')}</rte>
        <trk><name>Walk</name>${segment}${segment}</trk><trk><name>Stood</name><trkseg><trkpt lat="1" lon="1"/></trkseg></trk></gpx>`;

    expect(await read(file)).toEqual({
        shapes: [
            ['Łoś', POINT],
            ['', LINE],
            ['Walk', {type: 'MultiLineString', coordinates: [LINE.coordinates, LINE.coordinates]}],
        ],
        skipped: Object.entries({Commas: 'badCoordinates', Stood: 'tooFewPoints'}),
    });
});

test('GeoJSON may be a collection, a feature or a bare geometry, and odd names become short text', async () => {
    const features = [
        {geometry: {type: 'Point', coordinates: ['9.52', '47.1', null]}, properties: {NAME: 7}},
        {geometry: POINT, properties: {name: {nested: true}, title: `a\0b\n${'c'.repeat(115)}🌲`}},
        {geometry: null, properties: null},
        {geometry: {type: 'Circle', coordinates: [1, 1]}},
        {geometry: {type: 'Polygon', coordinates: [7]}},
    ];

    expect(await read(geoJsonOf(features))).toEqual({
        shapes: [
            ['7', POINT],
            [`a b ${'c'.repeat(115)}`, POINT],
        ],
        skipped: ['noGeometry', 'otherShape', 'badCoordinates'].map((code) => ['', code]),
    });
    expect((await read(JSON.stringify({type: 'Feature', geometry: AREA, properties: {name: 'Field'}}))).shapes).toEqual([['Field', AREA]]);
    expect((await read(JSON.stringify(AREA))).shapes).toEqual([['', AREA]]);
});

test('GeoJSON properties typed by hand may be in any letter case', async () => {
    const {shapes} = await readMapFile(Buffer.from(geoJsonOf([{geometry: POINT, properties: {Title: 'Camp', Layer: 'HQ', Visibility: 'Staff '}}])));

    expect(shapes).toMatchObject([{name: 'Camp', properties: {layer: 'hq', visibility: 'staff'}}]);
});

test('a TAK data package gives its KMZ, markers and drawings, and names the files that it cannot read', async () => {
    const event = (type, callsign, corners = []) =>
        `<event type="${type}"><point lat="47.1" lon="9.52"/><detail>${corners.map(([lng, lat]) => `<link point="${lat},${lng}"/>`).join('')}<contact callsign="${callsign}"/></detail></event>`;
    const kmz = zipOf({
        'doc.kml': kmlOf('<NetworkLink><Link><href>parts/a.kml</href></Link></NetworkLink>'),
        'parts/a.kml': kmlOf(placemarkAt('Bunker')),
        'icon.png': 'picture',
    });
    const files = {
        'MANIFEST/manifest.xml': '<MissionPackageManifest/>',
        '__MACOSX/._field.kmz': 'fork',
        '1/field.kmz': kmz,
        '2/a.cot': event('a-f-G', 'Post'),
        '3/b.cot': event('u-d-f', 'Zone', AREA.coordinates[0]),
        '4/c.cot': event('b-m-r', 'Route', LINE.coordinates),
        '5/d.cot': event('u-d-c-c', 'Circle'),
        'cut.gpx': '<gpx><wpt',
        'roads.shp': 'shapes',
        'rules.pdf': 'text',
        'deep.zip': zipOf({'deeper.zip': zipOf({'deepest.kmz': kmz})}),
    };

    expect(await read(zipOf(files))).toEqual({
        shapes: Object.entries({Bunker: POINT, Post: POINT, Zone: AREA, Route: LINE}),
        skipped: Object.entries({
            Circle: 'otherShape',
            'cut.gpx': 'brokenXml',
            'roads.shp': 'shapefile',
            'rules.pdf': 'notAMapFile',
            'deepest.kmz': 'nestedTooDeep',
        }),
    });
});

const understated = () => {
    const zip = zipOf({'doc.kml': ' '.repeat(1000000)});

    zip.writeUInt32LE(100, zip.indexOf('PK\x01\x02') + 24);

    return zip;
};

test.each([
    ['an empty file', '', 'nothingToImport'],
    ['a map with nothing on it', kmlOf(''), 'nothingToImport'],
    ['a table without places', 'name,size\nOak,7', 'notAMapFile'],
    ['a table that is cut off', 'name,wkt\nGate,"LINESTRING (1 2, 3', 'unclosedQuote'],
    ['a web page', '<html><body/></html>', 'notAMapFile'],
    ['other JSON', '{"a": 1}', 'notAMapFile'],
    ['cut-off JSON', geoJsonOf([{geometry: POINT}]).slice(0, -5), 'brokenJson'],
    ['cut-off XML', kmlOf(placemarkAt('Bunker')).slice(0, -10), 'brokenXml'],
    ['XML cut off between two tags', `<kml>${placemarkAt('Bunker')}`, 'brokenXml'],
    ['a name that never ends', kmlOf(placemarkAt('Bunker').replace('</name>', '')), 'brokenXml'],
    ['JSON in a code fence', '```json\n{\n"type": "Feature",\n"geometry": null\n}\n```', 'textBeforeMap'],
    ['JSON behind a comment', `// From Tom\n${geoJsonOf([{geometry: POINT}])}`, 'textBeforeMap'],
    ['XML behind a greeting', `Here it is:\n${kmlOf(placemarkAt('Bunker'))}`, 'textBeforeMap'],
    ['a PDF', Buffer.from('%PDF-1.7\n%\xe2\xe3\nstream\0', 'latin1'), 'notAMapFile'],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae100', 'hex'), 'oldWorkbook'],
    ["LibreOffice's own workbook", zipOf({mimetype: 'application/vnd.oasis.opendocument.spreadsheet', 'content.xml': '<a/>'}), 'notAWorkbook'],
    ['bottomless XML', kmlOf('<Folder>'.repeat(1000)), 'brokenXml'],
    ['a small zip of endless lists', zipOf({'a.json': '[[],'.repeat(600000)}), 'tooManyPointsInFile'],
    ['a small zip of dense lines', zipOf({'a.kml': kmlOf(kmlLine('Dense', 'x '.repeat(190000)).repeat(6))}), 'tooManyPointsInFile'],
    ['a cut-off zip', zipOf({'doc.kml': kmlOf(placemarkAt('Bunker'))}).subarray(0, 100), 'brokenZip'],
    ['a zip that understates its size', understated(), 'brokenZip'],
    ['another encoding', Buffer.from(kmlOf(placemarkAt('Jäger')), 'latin1'), 'notText'],
    ['another projection', geoJsonOf([{geometry: POINT}], {crs: {properties: {name: 'urn:ogc:def:crs:EPSG::25832'}}}), 'foreignProjection'],
])('%s is refused with its cause', async (_, content, code) => {
    await expect(read(content)).rejects.toMatchObject({code});
});
