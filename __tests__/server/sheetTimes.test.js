// The timetable's columns in a sheet.
import {strToU8, zipSync} from 'fflate';
import {readTime} from '../../server/missionSheet/times.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

const inBerlin = (startsAt, endsAt) => ({timeZone: 'Europe/Berlin', startsAt: new Date(startsAt).toISOString(), endsAt: new Date(endsAt).toISOString()});

const EVENTS = {
    sunday: inBerlin('2027-05-02T09:00+02:00', '2027-05-02T18:00+02:00'),
    weekend: inBerlin('2027-05-01T10:00+02:00', '2027-05-02T16:00+02:00'),
    night: inBerlin('2027-05-01T20:00+02:00', '2027-05-02T04:00+02:00'),
    spring: inBerlin('2027-03-27T10:00+01:00', '2027-03-28T16:00+02:00'),
    autumn: inBerlin('2027-10-30T10:00+02:00', '2027-10-31T16:00+01:00'),
};

const read = (cell, event) => {
    try {
        return readTime(cell, EVENTS[event]);
    } catch (problem) {
        return problem.code ?? problem;
    }
};

describe('a time', () => {
    const SUNDAY_1430 = '2027-05-02T12:30:00.000Z';

    test.each(['14:30', '2:30 pm', '2:30PM', '2.30 p.m.', '2:30:00\u202fPM', '14.30 Uhr', '14h30', '1430', 1430, '1430 hrs', " '14:30"])(
        '%j on a single day',
        (cell) => {
            expect(read(cell, 'sunday')).toBe(SUNDAY_1430);
        },
    );

    test.each([
        ...['Sun 14:30', 'So. 14:30', 'Sonntag, 14.30 Uhr', 'Sunday at 2:30 pm', 'Day 2 14:30', '02.05.2027 14:30', '2.5.27, 14:30', 'So 02.05. 14:30'],
        ...['02/05/2027 14:30', '5/2/27 2:30 PM', '2 May 2027 14:30', 'May 2nd, 2027 2:30 pm', '2. Mai 14:30', '2027/05/02 14:30', '2027-05-02 14:30'],
        ...['2027-05-02T14:30:00', '2027-05-02T12:30:00Z', '2027-05-02 13:30+01:00', '46509.6041666667'],
    ])('%j on a weekend', (cell) => {
        expect(read(cell, 'weekend')).toBe(SUNDAY_1430);
    });

    test.each([
        ['Sa. 14:30', 'weekend', '2027-05-01T12:30:00.000Z'],
        ['Sat 24:00', 'weekend', '2027-05-01T22:00:00.000Z'],
        ['12 am', 'night', '2027-05-01T22:00:00.000Z'],
        ['2030', 'night', '2027-05-01T18:30:00.000Z'],
        ['1:30', 'night', '2027-05-01T23:30:00.000Z'],
        ['8:30', 'sunday', '2027-05-02T06:30:00.000Z'],
        ['Sun 03:00', 'spring', '2027-03-28T01:00:00.000Z'],
        ['–', 'sunday', null],
        ['14:30', 'weekend', 'ambiguousDay'],
        ['09:30', 'weekend', 'ambiguousDay'],
        ['02/05/2027 14:30', 'autumn', 'ambiguousDay'],
        ['Fri 14:30', 'weekend', 'notAnEventDay'],
        ['Sat 02.05.2027 14:30', 'weekend', 'wrongWeekday'],
        ['2:30', 'sunday', 'morningOrAfternoon'],
        ['Sun 02:30', 'spring', 'skippedTime'],
        ['Sun 02:30', 'autumn', 'repeatedTime'],
        ...['after lunch', '25:00', '14:75', '14', 14.3, '02.05.2027', '2 May 2027', '30.02.2027 14:30', '14:00-15:00', '14:00 - 15:00'].map((cell) => [
            cell,
            'sunday',
            'notATime',
        ]),
    ])('%j in the %s event is %s', (cell, event, expected) => {
        expect(read(cell, event)).toBe(expected);
    });
});

describe('a sheet', () => {
    const HEADER = 'number,title,faction,points';
    let server;
    let game;

    beforeAll(async () => {
        server = await startServer();
        game = await seedEvent(server, {state: 'draft', ...EVENTS.autumn});
    });

    afterAll(() => server.close());

    const path = (rest = '') => `/events/${game.event.id}/missions${rest}`;
    const exportSheet = (language) => ok(game.gameMaster.get(path('/export.csv'), undefined, {'accept-language': language}));
    const placesOf = (list) => list.map(({row, column, code}) => [row, column, code]);

    const send = (content, query = '') => {
        const form = new FormData();

        form.append('file', new Blob([content]), 'script');

        return ok(game.gameMaster.post(path(`/import?${query}`), form));
    };

    test('of an event that uses no timetable has none of its columns', async () => {
        await game.addMission({number: 9});

        expect(await exportSheet('en')).toMatch(/radius,check\r\n/);
    });

    test('makes a contest on a timetable, which a sheet without these columns leaves alone', async () => {
        const timetable = {offerAt: '2027-10-30T12:30:00.000Z', dueAt: '2027-10-31T08:00:00.000Z', verifyWhen: 'due', contest: 'Mill', staffNote: 'Flag'};
        const sheet = `Titel;Fraktion;Punkte;Angebot um;Frist;Prüfung ab;Wettstreit;Orga-Notiz;Koordinaten;Prüfung
            Mühle;Beide;10;Sa 14:30;So 9 Uhr;bei Fristende;Mill;Flag;47.1, 9.52;ja`;

        expect((await send(sheet)).missions).toMatchObject([timetable, timetable]);

        const released = await send('Title,Faction,Points,Time,Notes,Due,Contest\nMühle,Red,20,14:30,Bring smoke,after lunch,yes');

        expect(released).toMatchObject({missions: [{points: 20, ...timetable}], ignoredColumns: ['Time', 'Notes', 'Due', 'Contest']});
        expect((await send('Title,Faction,Points,offerAt\nMühle,Red,20,')).missions).toMatchObject([{...timetable, offerAt: null}]);
    });

    test.each(['en', 'de'])('that was exported in "%s" imports unchanged', async (language) => {
        const objectives = ['North', 'South'].map((label) => ({label, ...FIELD, requiresCheck: true}));

        await game.addMission({number: language === 'en' ? 1 : 2, offerAt: '2027-10-31T02:30+02:00', dueAt: '2027-10-31T02:30+01:00', contest: '-'});
        await game.addMission({
            number: language === 'en' ? 3 : 4,
            status: 'offered',
            offerAt: '2027-10-30T10:00:07.123Z',
            dueAt: '2027-10-31T00:00+02:00',
            verifyWhen: 'accepted',
            staffNote: '=1+1; "then"\ngo',
            objectives,
        });

        const exported = await exportSheet(language);

        expect(exported).toMatch(/[,;]2027-10-30 12:00[,;]2027-10-31T00:00\+02:00[,;]/);
        expect(await send(exported)).toMatchObject({created: [], updated: [], ignoredColumns: []});
    });

    test('names the row and column of a time that will not do', async () => {
        const rows = ['51,A,Red,1,14:30,,', '52,B,Red,1,Sun 10:00,Sat 10:00,', '53,C,Red,1,,,soon', '54,D,Red,1,31.10.2026 10:00,,'];
        const {problems, warnings} = await send([`${HEADER},offer at,due at,verify when`, ...rows].join('\n'), 'preview=true');

        expect(placesOf(problems)).toEqual([
            [2, 'offerAt', 'ambiguousDay'],
            [3, 'dueAt', 'dueBeforeOffer'],
            [4, 'verifyWhen', 'notVerifyWhen'],
        ]);
        expect(placesOf(warnings)).toEqual([[5, 'offerAt', 'timeOutsideEvent']]);
    });

    test("reads a workbook's own date and time cells", async () => {
        // Excel's two built-in formats, and those that LibreOffice and a German Excel write.
        const formats = {22: null, 20: null, 164: 'hh:mm:ss', 165: '[$-F400]h:mm:ss\\ AM/PM', 166: 'dd/mm/yyyy\\ hh:mm', 167: 'h:mm;@'};
        const ids = Object.keys(formats);
        const serialOf = (id) => (['22', '166'].includes(id) ? 46509 : 0) + 0.604166666666666;
        const texts = (line) => line.split(',').map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`);
        const rows = [texts(`${HEADER},due at`), ...ids.map((id, style) => [...texts(`${id},A,Red,1`), `<c s="${style + 1}"><v>${serialOf(id)}</v></c>`])];
        const placed = (cells, row) => cells.map((cell, column) => cell.replace('<c', `<c r="${'ABCDE'[column]}${row}"`)).join('');
        const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
        const parts = {
            'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets><sheet name="A" sheetId="1" r:id="a"/></sheets></workbook>`,
            'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/>
                <Relationship Id="b" Type="${relations}/styles" Target="styles.xml"/></Relationships>`,
            'xl/styles.xml': `<styleSheet><numFmts>${ids.map((id) => (formats[id] ? `<numFmt numFmtId="${id}" formatCode="${formats[id]}"/>` : '')).join('')}</numFmts>
                <cellXfs>${[0, ...ids].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
            'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows.map((cells, row) => `<row r="${row + 1}">${placed(cells, row + 1)}</row>`).join('')}</sheetData></worksheet>`,
        };

        await ok(game.gameMaster.patch(`/events/${game.event.id}`, EVENTS.sunday));

        const {missions, problems} = await send(zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))), 'preview=true');

        expect(problems).toEqual([]);
        expect(missions.map(({dueAt}) => dueAt)).toEqual(ids.map(() => '2027-05-02T12:30:00.000Z'));
    });
});
