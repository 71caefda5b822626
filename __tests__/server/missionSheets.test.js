import {readFileSync} from 'node:fs';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {encode} from 'iconv-lite';
import {LIMITS} from '../../rules/terms.js';
import {CLEAN, HEADER, placesOf, sheetRoutes} from '../support/missionSheets.js';
import {seedEvent} from '../support/seed.js';
import {startServer} from '../support/server.js';

// Both workbooks were saved by LibreOffice Calc.
const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

const GERMAN_EXCEL = `Drehbuch, Samstag, 3. Mai;;;;;;;;;
;;;;;;;;;
NUMMER;Titel;Fraktion;Punkte;Briefing;Ziel;Breite;Länge;Radius (m);Prüfung
1001;Brücke halten;red;1.500;"Take both ends, then hold.
Say ""Jäger"" on the radio.";North end;46,49871;-27,50123;25 m;WAHR
;;;;;;;;;
1002;Scout the mill;Red;50,00;;;;;25;FALSCH
2001;Raid the depot; Blue ;200;"Get in; get out.";Depot;46,50234;-27,49312;30;ja
1001;Brücke halten;Red;1500;;South end;46,49812;-27,50098;40;
`.replace(/\n/g, '\r\n');

let server;
let game;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

const {send, preview, stored} = sheetRoutes(() => game);

const editSheet = (name, edit, path = 'xl/worksheets/sheet2.xml') => {
    const parts = unzipSync(fixture(name));

    return zipSync({...parts, [path]: strToU8(edit(strFromU8(parts[path])))});
};

describe('a preview', () => {
    beforeAll(async () => {
        game = await seedEvent(server);
    });

    const expected = () => [
        {
            number: 1001,
            title: 'Brücke halten',
            factionId: game.red.id,
            points: 1500,
            briefing: 'Take both ends, then hold.\nSay "Jäger" on the radio.',
            objectives: [
                {label: 'North end', lat: 46.49871, lng: -27.50123, radiusM: 25, requiresCheck: true},
                {label: 'South end', lat: 46.49812, lng: -27.50098, radiusM: 40, requiresCheck: false},
            ],
        },
        {number: 1002, title: 'Scout the mill', factionId: game.red.id, points: 50, briefing: '', objectives: []},
        {
            number: 2001,
            title: 'Raid the depot',
            factionId: game.blue.id,
            points: 200,
            briefing: 'Get in; get out.',
            objectives: [{label: 'Depot', lat: 46.50234, lng: -27.49312, radiusM: 30, requiresCheck: true}],
        },
    ];

    test.each([
        ['a clean file', CLEAN],
        ['German Excel: a title, empty rows, semicolons and decimal commas', `\ufeff${GERMAN_EXCEL}`],
        ['a sep= line', `sep=;\r\n${GERMAN_EXCEL}`],
        ['Windows-1252, when told so', encode(GERMAN_EXCEL, 'windows-1252'), '&encoding=windows-1252'],
        ['tab-separated UTF-16, when told so', encode(GERMAN_EXCEL.replace(/;(?! get)/g, '\t'), 'utf-16'), '&encoding=utf-16'],
        ['a workbook with a notes sheet, a title, merged cells and formulas', fixture('organiser.xlsx')],
        [
            'a workbook formatted down to its last row',
            editSheet('organiser.xlsx', (xml) => xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>')),
        ],
        [
            'a workbook with a chart on a sheet of its own',
            editSheet('organiser.xlsx', (xml) => xml.replace(/worksheet(" Target="worksheets\/sheet1)/, 'chartsheet$1'), 'xl/_rels/workbook.xml.rels'),
        ],
        ['a header that is repeated further down', CLEAN.replace('2001', `${HEADER}\n2001`)],
        ['cells pasted from a web page, with invisible marks', CLEAN.replace(/Blue|46\.49871|1500/g, '\u200e$&\u200b')],
    ])('reads %s', async (_name, content, query = '') => {
        expect(await preview(content, query)).toMatchObject({missions: expected(), problems: [], created: [1001, 1002, 2001]});
        expect(await stored()).toEqual([]);
    });

    test('reads degrees with minutes, seconds or a hemisphere', async () => {
        const places = [`33°52'12"S;151°12'36"E`, 'S 33° 52,2;O 151° 12,6', '33.87 S;151.21° e'];
        const {missions} = await preview(['number;title;faction;points;objective;lat;lng', ...places.map((place) => `1;A;Red;1;Hut;${place}`)].join('\n'));

        expect(missions[0].objectives).toMatchObject(places.map(() => ({lat: expect.closeTo(-33.87, 7), lng: expect.closeTo(151.21, 7)})));
    });

    test('keeps a mission whose cells happen to be names of columns', async () => {
        expect(await preview(`${HEADER}\n1,A,Red,1\n2,Kontrolle,Red,1,,Ziel,46.5,7.5,25,no`)).toMatchObject({created: [1, 2], problems: []});
    });

    test('names every problem by row and column', async () => {
        const answer = await preview(`Script
${HEADER}
1001,,Green,12.5,,,,,,
1002,Mill,Red,10001,,Mill,4.253.591,200,0,maybe

1002,Other title,,,,,46.5,,,
one,Tower,Red,1,,,,,,
1003,Split,Red,5,,Hut,46,5,-27,5,25,yes
1004,Formula,Red,5,#REF!,,,,,`);

        expect(placesOf(answer)).toEqual([
            [3, 'faction', 'unknownFaction'],
            [3, 'points', 'notWholeNumber'],
            [3, 'title', 'invalidCell'],
            [4, 'points', 'invalidCell'],
            [4, 'lat', 'lostDecimalMark'],
            [4, 'lng', 'invalidCell'],
            [4, 'radius', 'invalidCell'],
            [4, 'check', 'notYesOrNo'],
            [6, 'objective', 'invalidCell'],
            [6, 'lng', 'invalidCell'],
            [6, 'title', 'contradictsRow'],
            [7, 'number', 'notWholeNumber'],
            [8, null, 'extraCells'],
            [9, 'briefing', 'formulaError'],
        ]);
        expect(answer.problems[0].message).toMatch(/no faction "Green"\. It has .*"Red"/);
        expect(answer.problems[3].message).toBe('The value must be at most 10000.');
    });

    test.each([
        ['a number that can be read in two ways', 'number,title,faction,points\n1,A,Red,1.500', [2, 'points', 'ambiguousNumber']],
        ['a missing column', 'number,title,faction\n1,A,Red', [1, 'points', 'missingColumn']],
        ['a column named twice', 'number,title,Titel,faction,points\n1,A,B,Red,1', [1, 'title', 'repeatedColumn']],
        ['a longitude among the latitudes', `${HEADER}\n1,A,Red,1,,Hut,7.5 E,46.5`, [2, 'lat', 'notDegrees']],
        ['degrees that may hold minutes or a thousands space', `${HEADER}\n1,A,Red,1,,Hut,46 012,7.5`, [2, 'lat', 'notDegrees']],
        ['a text that Google Sheets took for a formula', `${HEADER}\n1,A,Red,1,#ERROR!`, [2, 'briefing', 'formulaError']],
        ['a header alone', HEADER, [1, null, 'noMissions']],
        ['an open quotation mark', `${HEADER}\n1,A,Red,1\n2,"B,Red,1\n3,C,Red,1`, [3, null, 'brokenQuotes']],
        ['too many objectives', `${HEADER}\n${'1,A,Red,1,,Hut,1,1\n'.repeat(51)}`, [52, 'objective', 'tooManyObjectives']],
        ['too many missions', [HEADER, ...Array.from({length: 2500}, (_, index) => `${index},A,Red,1`)].join('\n'), [2002, 'number', 'tooManyMissions']],
        ['a formula that was never computed', editSheet('organiser.xlsx', (xml) => xml.replace(/<v>1500<\/v>/, '')), [4, 'points', 'formulaNotComputed']],
    ])('reports %s', async (_name, content, place) => {
        expect(placesOf(await preview(content))).toEqual([place]);
    });

    test('asks which sheet when several hold missions', async () => {
        const workbook = fixture('two-days.xlsx');

        expect(await preview(workbook)).toMatchObject({sheets: ['Samstag', 'Sonntag'], problems: [{code: 'severalSheets'}]});
        expect(await preview(workbook, '&sheet=Samstag')).toMatchObject({missions: [{number: 1001, title: 'Eins'}], problems: []});
        expect(placesOf(await preview(workbook, '&sheet=Sonntag'))).toEqual([[2, 'radius', 'formulaError']]);
        expect(placesOf(await preview(workbook, '&sheet=Montag'))).toEqual([[null, null, 'noSuchSheet']]);
    });

    test('names the columns that it leaves out', async () => {
        expect((await preview('number,title,faction,points,Brifing,,\n1,A,Red,1,Go,,No heading')).ignoredColumns).toEqual(['Brifing', 'G']);
    });

    test('does not go on to read a second table in the order of the first', async () => {
        const row = (number, place) => `${number},A,Red,1,,Hut,${place}`;
        const {problems} = await preview([HEADER, row(1, '46.5,7.5'), HEADER.replace('lat,lng', 'lng,lat'), row(2, '7.5,46.5')].join('\n'));

        expect(problems).toMatchObject([{row: 3, code: 'otherHeader'}]);
    });

    test('reads short rows below a header as wide as a sheet', async () => {
        expect((await preview(`${HEADER}${','.repeat(16000)}\n${'1,A,Red,1\n'.repeat(30000)}`)).created).toEqual([1]);
    });

    test('stops listing a flood of problems', async () => {
        const {problems} = await preview(`${HEADER}\n${'x,A,Red,1\n'.repeat(50000)}`);

        expect(problems).toHaveLength(201);
        expect(problems.at(-1).code).toBe('moreProblems');
    });

    test.each([
        ['an empty file', () => '', 400, 'noHeader'],
        ['text that is not UTF-8', () => encode(GERMAN_EXCEL, 'windows-1252'), 400, 'sheetEncoding'],
        ['an old .xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, 'oldWorkbook'],
        ['an .ods file', () => zipSync({'content.xml': strToU8('<document/>')}), 400, 'notAWorkbook'],
        ['a workbook that breaks off', () => fixture('organiser.xlsx').subarray(0, 3000), 400, 'brokenZip'],
        [
            'a value in the far corner of a sheet',
            () => editSheet('organiser.xlsx', (xml) => xml.replace('</sheetData>', '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>')),
            400,
            'sheetTooLarge',
        ],
        ['a file over 10 MB', () => Buffer.alloc(LIMITS.importBytes + 1, 'a'), 413, 'fileTooLarge'],
        ['a workbook over 50 MB unpacked', () => zipSync({'xl/workbook.xml': new Uint8Array(LIMITS.unpackedBytes + 1)}, {level: 1}), 413, 'unpacksTooLarge'],
    ])('refuses %s', async (_name, content, status, code) => {
        expect(await send(content(), '?preview=true')).toMatchObject({status, body: {code}});
    });

    test('refuses a request with no file', async () => {
        expect(await game.gameMaster.post(`/events/${game.event.id}/missions/import`, {})).toMatchObject({status: 400, body: {code: 'noFile'}});
    });

    test('is for game masters, as are the downloads', async () => {
        for (const [client, status] of [
            [game.helper, 403],
            [game.redGeneral, 403],
            [await server.signUp(), 404],
        ]) {
            expect((await send(CLEAN, '?preview=true', {client})).status).toBe(status);
            expect((await client.get(`/events/${game.event.id}/missions/export.csv`)).status).toBe(status);
        }
    });
});
