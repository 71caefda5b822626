import {deflateSync, inflateSync} from 'node:zlib';
import fc from 'fast-check';
import {PbfReader, PbfWriter} from 'pbf';
import {MapError} from '../../tiles/mapError.js';
import {openExtract} from '../../tiles/osm/extract.js';
import {readWithOracle, readWithOurs} from '../support/osmElements.js';
import {boxAround, line, sketchOf, square, toPbf, toXml, createScratch} from '../support/tiles.js';

const {folder, save, build} = createScratch();

const SEED = 2027;

const id = fc.oneof(fc.integer({min: 1, max: 300}), fc.bigInt({min: 1n, max: 20000000000n}).map(Number));
const degrees = (limit) => fc.integer({min: -limit * 1e7, max: limit * 1e7}).map((units) => units / 1e7);
const tags = fc.dictionary(fc.stringMatching(/^[a-z:]{1,8}$/), fc.string({unit: 'grapheme', minLength: 1}), {maxKeys: 3});
const member = fc.record({type: fc.constantFrom('node', 'way', 'relation'), id, role: fc.constantFrom('', 'outer', 'inner')});
const elements = fc.array(
    fc.oneof(
        fc.record({type: fc.constant('node'), id, lat: degrees(90), lng: degrees(180), tags}),
        fc.record({type: fc.constant('way'), id, nodeIds: fc.array(id), tags}),
        fc.record({type: fc.constant('relation'), id, members: fc.array(member), tags}),
    ),
    {minLength: 1, maxLength: 20},
);

test('our PBF reader agrees with osm-pbf-parser-node, and XML reads the same', () =>
    fc.assert(
        fc.asyncProperty(elements, async (some) => {
            const path = await save('random.osm.pbf', await toPbf(some));
            const expected = await readWithOracle(path);

            await (await openExtract(await save('random.osm', toXml(some)), {scratch: folder, stage: () => () => {}})).close();
            expect(expected.map((element) => element.id)).toEqual(some.map((element) => element.id));
            expect(await readWithOurs(path)).toEqual(expected);
            expect(await readWithOurs(`${folder}/converted.osm.pbf`)).toEqual(expected);
        }),
        {seed: SEED, numRuns: 60},
    ));

const message = (write) => {
    const pbf = new PbfWriter();

    write(pbf);

    return Buffer.from(pbf.finish());
};

const frame = (type, writeBlob) => {
    const blob = message(writeBlob);
    const header = message((pbf) => [pbf.writeStringField(1, type), pbf.writeVarintField(3, blob.length)]);

    return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
};

const plain = (type, write) => frame(type, (pbf) => pbf.writeBytesField(1, message(write)));

test('reads an uncompressed block of single nodes with its own granularity and offsets', async () => {
    const node = (pbf) => [
        pbf.writeSVarintField(1, 7),
        pbf.writePackedVarint(2, [1]),
        pbf.writePackedVarint(3, [2]),
        pbf.writeSVarintField(8, 500),
        pbf.writeSVarintField(9, -250),
    ];
    const block = plain('OSMData', (pbf) => {
        pbf.writeMessage(1, () => ['', 'name', 'Oak'].forEach((text) => pbf.writeStringField(1, text)));
        pbf.writeMessage(2, () => pbf.writeMessage(1, () => node(pbf)));
        [17, 19, 20].forEach((field, i) => pbf.writeVarintField(field, [1e6, 50e9, -8e9][i]));
    });

    expect(await readWithOurs(await save('plain.osm.pbf', Buffer.concat([plain('OSMHeader', () => {}), block])))).toEqual([
        {id: 7, lat: 50.5e7, lng: -8.25e7, tags: {name: 'Oak'}},
    ]);
});

test.each([
    ['history', plain('OSMHeader', (pbf) => pbf.writeStringField(4, 'HistoricalInformation')), 'without history'],
    ['Zstandard', frame('OSMHeader', (pbf) => pbf.writeBytesField(7, Buffer.from('x'))), 'osmium cat'],
])('a file with %s says what to do', async (_kind, bytes, advice) => {
    await expect(readWithOurs(await save('other.osm.pbf', bytes))).rejects.toThrow(advice);
});

describe('a mangled file gives a map or a message', () => {
    const SAMPLE = sketchOf((sketch) => {
        sketch.area([square(90), square(30)], {landuse: 'forest', name: 'Wood'});
        sketch.line(line(-80, 0, 0, 40, 80, 0), {highway: 'track'});
        sketch.line(line(10, -2000, 10, 2000), {natural: 'coastline'});
        sketch.point([5, 5], {natural: 'peak', ele: '12'});
    });

    const edits = fc.array(fc.record({place: fc.nat(), dropped: fc.nat(3), added: fc.uint8Array({maxLength: 3})}), {minLength: 1, maxLength: 3});

    const mangle = (original, changes) =>
        changes.reduce(
            (bytes, {place, dropped, added}) =>
                Buffer.concat([bytes.subarray(0, place % bytes.length), added, bytes.subarray((place % bytes.length) + dropped)]),
            original,
        );

    // zlib's checksum would catch a change from outside, so this one is made inside a block, which is then packed again.
    const mangleInside = (bytes, changes) => {
        const frames = [];

        for (let start = 0; start < bytes.length;) {
            const read = (length) => new PbfReader(bytes.subarray(start, (start += length)));
            const header =
                read(4) &&
                read(bytes.readUInt32BE(start - 4)).readFields((field, found, pbf) => (found[field] = field === 1 ? pbf.readString() : pbf.readVarint()), {});
            const {block} = read(header[3]).readFields((field, found, pbf) => field === 3 && (found.block = inflateSync(pbf.readBytes())), {});

            frames.push(
                frame(header[1], (pbf) => pbf.writeBytesField(3, deflateSync(frames.length === changes[0].place % 4 ? mangle(block, changes) : block))),
            );
        }

        return Buffer.concat(frames);
    };

    test.each([
        ['PBF framing', () => toPbf(SAMPLE), mangle],
        ['PBF blocks', () => toPbf(SAMPLE), mangleInside],
        ['XML', () => Buffer.from(toXml(SAMPLE)), mangle],
    ])('%s', async (_part, encode, spoil) => {
        const bytes = await encode();

        await fc.assert(
            fc.asyncProperty(edits, async (changes) => {
                const outcome = await build({osm: await save('mangled', spoil(bytes, changes)), bbox: boxAround(100)}).catch((error) => error);

                expect(outcome).toEqual(outcome.features ? expect.objectContaining({tileCount: expect.any(Number)}) : expect.any(MapError));
            }),
            {seed: SEED, numRuns: 150},
        );
    });
});
