import {deflateSync} from 'node:zlib';
import {PbfWriter} from 'pbf';

const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

const message = (write) => {
    const pbf = new PbfWriter();

    write(pbf);

    return pbf.finish();
};

const deltas = (values) => values.map((value, i) => value - (values[i - 1] ?? 0));

const frame = (type, block) => {
    const blob = message((pbf) => {
        pbf.writeVarintField(2, block.length);
        pbf.writeBytesField(3, deflateSync(block, {level: 1}));
    });
    const header = message((pbf) => {
        pbf.writeStringField(1, type);
        pbf.writeVarintField(3, blob.length);
    });
    const length = Buffer.alloc(4);

    length.writeUInt32BE(header.length);

    return Buffer.concat([length, header, blob]);
};

const writeDenseNodes = (pbf, nodes, indexOf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({id}) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({lat}) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({lng}) => Math.round(lng * 1e7))));
    pbf.writePackedVarint(
        10,
        nodes.flatMap(({tags}) => [...Object.entries(tags).flat().map(indexOf), 0]),
    );
};

const writeElement = (pbf, {id, tags, nodeIds, members}, indexOf) => {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
    pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
    if (members) {
        pbf.writePackedVarint(
            8,
            members.map(({role}) => indexOf(role)),
        );
        pbf.writePackedSVarint(9, deltas(members.map((member) => member.id)));
        pbf.writePackedVarint(
            10,
            members.map(({type}) => MEMBER_TYPES.indexOf(type)),
        );
    } else {
        pbf.writePackedSVarint(8, deltas(nodeIds));
    }
};

const encodeBlock = (elements) => {
    // Index 0 ends a node's tags, so no string may have it.
    const strings = new Map();
    const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size + 1).size;
    const group = message((pbf) => {
        if (elements[0].type === 'node') {
            pbf.writeMessage(2, () => writeDenseNodes(pbf, elements, indexOf));
        } else {
            elements.forEach((element) => pbf.writeMessage(element.type === 'way' ? 3 : 4, () => writeElement(pbf, element, indexOf)));
        }
    });

    return message((pbf) => {
        pbf.writeMessage(1, () => ['', ...strings.keys()].forEach((text) => pbf.writeStringField(1, text)));
        pbf.writeBytesField(2, group);
    });
};

/** The bytes of an .osm.pbf file, from batches of `{type, id, tags}` with `lat` and `lng`, `nodeIds`, or `members: [{type, id, role}]`. */
export async function* encodePbf(batches) {
    let pending = [];

    yield frame(
        'OSMHeader',
        message((pbf) => ['OsmSchema-V0.6', 'DenseNodes'].forEach((feature) => pbf.writeStringField(4, feature))),
    );

    for await (const batch of batches) {
        for (const element of batch) {
            if (pending.length === BLOCK_ELEMENTS || (pending.length > 0 && pending[0].type !== element.type)) {
                yield frame('OSMData', encodeBlock(pending));
                pending = [];
            }
            pending.push(element);
        }
    }
    if (pending.length > 0) {
        yield frame('OSMData', encodeBlock(pending));
    }
}
