import {readFileSync} from 'node:fs';
import {readMapFile} from '../../server/layerImport/readMapFile.js';
import {AREA, POINT, geoJsonOf, kmlOf, placemarkAt, zipOf} from '../support/mapFiles.js';

const LINE = {type: 'LineString', coordinates: AREA.coordinates[0].slice(0, 2)};
const KML_POINT = '<Point><coordinates>9.52,47.1</coordinates></Point>';
const KML_LINE = '<LineString><coordinates>9.5,47.1 9.6,47.1</coordinates></LineString>';
const KML_AREA = '<Polygon><outerBoundaryIs><LinearRing><coordinates>9.5,47.1 9.6,47.1 9.6,47.2</coordinates></LinearRing></outerBoundaryIs></Polygon>';

const reported = (name) => readFileSync(new URL(`../fixtures/reports/${name}`, import.meta.url));

const read = async (content) => (await readMapFile(Buffer.from(content))).shapes.map(({name, geometry, properties}) => ({name, geometry, ...properties}));

const readAll = async (field, content) => (await read(content)).map((shape) => shape[field]);

const placemark = (...content) => `<Placemark>${content.join('')}</Placemark>`;

describe('field fault: slips inside text', () => {
    test('a bare ampersand', async () => {
        expect(await readAll('name', reported('ampersand.gpx'))).toEqual(['Chrono & check-in', 'Range']);
    });

    test.each([
        ['R&D &copy', 'R&D &copy'],
        ['M&uuml;hle&nbsp;&#8364;', 'Mühle €'],
        ['&amp;lt;', '&lt;'],
        ['Range <50 m, < 1 J <3', 'Range <50 m, < 1 J <3'],
        ['Tom <tom@example.org>', 'Tom <tom@example.org>'],
        ['a<b c', 'a<b c'],
        ['Go <!> on, what<?', 'Go <!> on, what<?'],
        ['Old<!-- <name>x</name> --> mill', 'Old mill'],
        ['Camp &#55357;&#56832;', 'Camp 😀'],
        ['Bell\x07\x0b&#1; ]]>', 'Bell ]]>'],
    ])('%j', async (typed, name) => {
        expect(await readAll('name', kmlOf(placemarkAt(typed) + placemarkAt('Next')))).toEqual([name, 'Next']);
    });
});

test('field fault: a file is read in the encoding that it declares', async () => {
    const declaring = (encoding, name) => kmlOf(placemarkAt(name)).replace('UTF-8', encoding);

    expect(await readAll('name', reported('declared-latin1.kml'))).toEqual(['Mühle']);
    expect(await readAll('name', Buffer.from(declaring('windows-1252', '5 \x80'), 'latin1'))).toEqual(['5 €']);
    expect(await readAll('name', Buffer.from(`\r\n${declaring('ISO-8859-1', 'Mühle')}`, 'latin1'))).toEqual(['Mühle']);
    expect(await readAll('name', Buffer.from(declaring('ISO-8859-2', '\xa3o\xb6'), 'latin1'))).toEqual(['Łoś']);
    expect(await readAll('name', Buffer.from(`\ufeff${declaring('UTF-16', 'Łoś')}`, 'utf16le'))).toEqual(['Łoś']);
    expect(await readAll('name', declaring('UTF-16', 'Łoś'))).toEqual(['Łoś']);
});

describe('KML', () => {
    test.each([
        ['<![CDATA[<b>Steep</b> edge &amp; rock<br>Keep&nbsp;out<script>alert(1)</script><img src="x">]]>', 'Steep edge & rock\nKeep out'],
        ['&lt;p&gt;One\n two&lt;/p&gt;&lt;p&gt;Three&lt;/p&gt;', 'One two\nThree'],
        ['One<br>Two <i>& three', 'One\nTwo & three'],
        ['<![CDATA[<table><tr><td>Depth</td><td>4 m</td></tr></table>]]>', 'Depth 4 m'],
        ['\n  One\r\n  Two <5 m\n', 'One\nTwo <5 m'],
        ['a'.repeat(3000), `${'a'.repeat(1999)}…`],
    ])('a description becomes text: %#', async (written, text) => {
        expect(await readAll('description', kmlOf(placemark(`<description>${written}</description>`, KML_POINT)))).toEqual([text]);
    });

    test('a colour comes from an inline style, a shared one or a style map, wherever that stands', async () => {
        const style =
            '<IconStyle><color>ff00ff00</color></IconStyle><LineStyle><color>ffff0000</color></LineStyle><PolyStyle><color>4d0000ff</color></PolyStyle>';
        const pair = (key, id) => `<Pair><key>${key}</key><styleUrl>#${id}</styleUrl></Pair>`;
        const content = [
            ...[KML_POINT, KML_LINE, KML_AREA].map((shape) => placemark('<styleUrl>#map</styleUrl>', shape)),
            placemark('<styleUrl>#plain</styleUrl><Style><LineStyle><color>ff00ffff</color></LineStyle></Style>', KML_LINE),
            placemark('<Style><LineStyle><color>ff00ffff</color></LineStyle><PolyStyle><color>ff0000ff</color><fill>0</fill></PolyStyle></Style>', KML_AREA),
            ...['#web', 'styles.kml#far', '#loop'].map((url) => placemark(`<styleUrl>${url}</styleUrl>`, KML_POINT)),
            `<StyleMap id="map">${pair('highlight', 'loop')}${pair('normal', 'plain')}</StyleMap><Style id="plain">${style}</Style>`,
            `<gx:CascadingStyle kml:id="web"><Style>${style}</Style></gx:CascadingStyle><StyleMap id="loop">${pair('normal', 'loop')}</StyleMap>`,
        ];
        const kmz = zipOf({'doc.kml': kmlOf(content.join('')), 'styles.kml': kmlOf(`<Style id="far">${style}</Style>`)});

        expect(await readAll('color', kmz)).toEqual(['#00ff00', '#0000ff', '#ff0000', '#ffff00', '#ffff00', '#00ff00', '#00ff00', undefined]);
    });

    test("a pin's colour may be in its icon's name, and a description in its snippet", async () => {
        const pin = (href) => placemark(`<Snippet>Wet</Snippet><Style><IconStyle><Icon><href>${href}</href></Icon></IconStyle></Style>`, KML_POINT);
        const icons = ['pushpin/red-pushpin.png', 'paddle/grn-circle.png', 'placemarks/placemark-blue.png', 'pushpin/ylw-pushpin.png', 'shapes/red.png/x.png'];

        expect(await read(kmlOf(icons.map(pin).join('')))).toMatchObject(
            ['#ff0000', '#008000', '#0000ff', undefined, undefined].map((color) => ({color, description: 'Wet'})),
        );
    });

    test('a folder is hidden however much stands before its word for that', async () => {
        const folder = `<Folder>${'<ExtendedData/>'.repeat(30)}<visibility>0</visibility>${placemarkAt('Cache')}</Folder>`;

        expect(await readAll('hidden', kmlOf(folder))).toEqual([true]);
    });

    test('a hidden folder or link hides all below it', async () => {
        const link = (href, more = '') => `<NetworkLink>${more}<Link><href>${href}</href></Link></NetworkLink>`;
        const inner = `<Folder><name>Props</name>${placemark('<name>Deep</name><visibility>1</visibility>', KML_POINT)}</Folder>`;
        const kmz = zipOf({
            'doc.kml': kmlOf(
                `<name>Site</name><Folder><name>Sunday</name>${inner}<visibility>false</visibility></Folder>
                ${placemarkAt('Open')}${link('a.kml', '<visibility>0</visibility>')}`,
            ),
            'a.kml': kmlOf(link('B.kmz')),
            'b.kmz': zipOf({'doc.kml': kmlOf(placemarkAt('Linked'))}),
        });

        expect(await read(kmz)).toMatchObject([
            {name: 'Deep', folder: 'Sunday / Props', hidden: true},
            {name: 'Open', folder: '', hidden: false},
            {name: 'Linked', hidden: true},
        ]);
    });
});

test("GPX keeps descriptions, and the colours of Garmin's, OsmAnd's and gpx_style's extensions", async () => {
    const track = (extension) => `<trk><extensions>${extension}</extensions><trkseg><trkpt lat="1" lon="1"/><trkpt lat="2" lon="2"/></trkseg></trk>`;
    const file = `<gpx><wpt lat="1" lon="1"><desc>Wet &lt;b&gt;ground&lt;/b&gt;</desc><link href="a?b&c"><text>x</text></link><type>Hazards</type>
            <extensions><osmand:color>#b4d00d0d</osmand:color><osmand:hidden>true</osmand:hidden></extensions></wpt>
        ${track('<gpxx:TrackExtension><gpxx:DisplayColor>DarkBlue</gpxx:DisplayColor></gpxx:TrackExtension>')}
        ${track('<gpx_style:line><gpx_style:color>00FF00</gpx_style:color></gpx_style:line>')}
        ${track('')}<extensions><osmand:color>#ffff00</osmand:color></extensions></gpx>`;

    expect(await read(file)).toMatchObject([
        {description: 'Wet ground', folder: 'Hazards', color: '#d00d0d', hidden: true},
        ...['#00008b', '#00ff00', '#ffff00'].map((color) => ({color, hidden: false})),
    ]);
});

test('GeoJSON keeps what simplestyle, CalTopo and uMap say', async () => {
    const simplestyle = geoJsonOf([
        {geometry: POINT, properties: {'marker-color': '#f00', description: 'A <b>bog</b>'}},
        {geometry: AREA, properties: {stroke: '#0000FF', fill: '#555555', visibility: 0}},
        {geometry: POINT, properties: {color: 'url(x)', visibility: 'secret'}},
    ]);
    const calTopo = geoJsonOf([
        {geometry: POINT, properties: {class: 'Marker', title: 'Cache', 'marker-color': 'FF0000', folderId: 'f'}},
        {id: 'f', geometry: null, properties: {class: 'Folder', title: 'Sunday', visible: false}},
    ]);
    const features = [
        {geometry: LINE, properties: {_umap_options: {color: 'Crimson'}}},
        {geometry: LINE, properties: {}},
    ];
    const uMap = {type: 'umap', layers: [{type: 'FeatureCollection', features, _umap_options: {name: 'Routes', color: 'Navy', displayOnLoad: false}}]};

    expect(await read(simplestyle)).toMatchObject([
        {color: '#ff0000', description: 'A bog', hidden: false},
        {color: '#0000ff', hidden: true},
        {color: undefined, hidden: true},
    ]);
    expect(await read(calTopo)).toMatchObject([{name: 'Cache', color: '#ff0000', folder: 'Sunday', hidden: true}]);
    expect(await read(JSON.stringify(uMap))).toMatchObject(['#dc143c', '#000080'].map((color) => ({color, folder: 'Routes', hidden: true})));
});

test('a TAK marker keeps its colour and remarks', async () => {
    const event = (detail) => `<event type="b-m-p-s-m"><point lat="47.1" lon="9.52"/><detail>${detail}</detail></event>`;

    expect(await read(event('<contact callsign="A &amp; B"/><color argb="-65536"/><remarks>Mines</remarks>'))).toMatchObject([
        {name: 'A & B', color: '#ff0000', description: 'Mines'},
    ]);
    expect(await readAll('color', event('<color argb="-1"/>'))).toEqual([undefined]);
});

test('a table gives points and WKT shapes, and names the row of what it skips', async () => {
    const german = 'Karte\n\nBezeichnung;Breite;Länge;Farbe;Art;Notiz\r\nTor;47,1;9,52;red;First aid;"Zwei\r\nZeilen"\r\n;;;;;\r\nFalsch;47.1.2;9,5';
    const shapes = 'WKT,name,visible\n"POLYGON ((9.5 47.1, 9.6 47.1, 9.6 47.2, 9.5 47.1))",Wood,no\nPoint Z (9.52 47.1 800),Peak,yes\nBLOB (1),Odd,';
    const skippedOf = async (text) => (await readMapFile(Buffer.from(text))).skipped.map(({name, row, reason}) => [name, row, reason.code]);

    expect(await read(german)).toMatchObject([{name: 'Tor', geometry: POINT, color: '#ff0000', kind: 'firstAid', description: 'Zwei\nZeilen'}]);
    expect(await skippedOf(german)).toEqual([['Falsch', 6, 'notDegrees']]);
    expect(await read(shapes)).toMatchObject([
        {geometry: AREA, hidden: true},
        {geometry: {coordinates: [9.52, 47.1, 800]}, hidden: false},
    ]);
    expect(await skippedOf(shapes)).toEqual([['Odd', 4, 'notWkt']]);
    expect(await skippedOf(`name,wkt\nLong,"LINESTRING (${'1 2,'.repeat(5000)}1 2)"`)).toEqual([['Long', 2, 'wktTooLong']]);
    expect(await readAll('geometry', 'Name\tCoordinates\nGate\t47.1, 9.52')).toEqual([POINT]);
    expect(await read('[Draft] Points\nPlace,Link\nGate,"geo:47.1,9.52"')).toMatchObject([{name: 'Gate', geometry: POINT}]);
    expect(await skippedOf('name,lat,lng\nGate,47,1,9,52')).toEqual([['Gate', 2, 'extraCells']]);
    expect(await readAll('name', 'name;grid\nShed;31T CH 757 106\nMill;758 107')).toEqual(['Shed', 'Mill']);
});

test('a workbook gives the points of each sheet that has some, in a folder of its name', async () => {
    const workbook = readFileSync(new URL('fixtures/points.xlsx', import.meta.url));

    expect(await read(workbook)).toMatchObject([
        {name: 'Mühle', folder: 'Saturday', geometry: POINT, color: '#ff0000', kind: 'noGo', hidden: false},
        {name: 'Cache', folder: 'Sunday', geometry: POINT, hidden: true},
    ]);
});

test('files in a zip are told by their content, whatever their names', async () => {
    const zip = zipOf({'field.xml': kmlOf(placemarkAt('Gate')), 'points.txt': 'name,lat,lng\nMill,47.1,9.52', 'files/icon': Buffer.from('ffd8ffe0', 'hex')});
    const {shapes, skipped} = await readMapFile(zip);

    expect([shapes.map(({name}) => name), skipped]).toEqual([['Gate', 'Mill'], []]);
});
