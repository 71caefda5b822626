// Decodes one block. Tags are decoded only on request, since nearly all of a regional extract lies outside the field.
import {PbfReader} from 'pbf';

const WAY_MEMBER = 1;
const NONE = new Uint8Array(0);

// Shared by all blocks, which are decoded one at a time.
const columns = [0, 1, 2, 3].map(() => new Float64Array(8192));

/** The running sums of packed deltas, as a view that is valid until that column is used again. */
const readColumn = (column, pbf, start, end) => {
    if (end > pbf.length) {
        throw new RangeError('A list runs past the end of its block.');
    }
    if (columns[column].length < end - start) {
        columns[column] = new Float64Array(end - start);
    }

    const values = columns[column];
    let count = 0;
    let sum = 0;

    for (pbf.pos = start; pbf.pos < end;) {
        sum += pbf.readSVarint();
        values[count++] = sum;
    }

    return values.subarray(0, count);
};

const readPacked = (column, pbf) => {
    const end = pbf.readVarint() + pbf.pos;

    return readColumn(column, pbf, pbf.pos, end);
};

const readVarints = (bytes) => {
    const pbf = new PbfReader(bytes);
    const values = [];

    while (pbf.pos < pbf.length) {
        values.push(pbf.readVarint());
    }

    return values;
};

const createStrings = (bytes) => {
    const pbf = new PbfReader(bytes);
    const decoded = [];
    let starts = null;

    return (index) => {
        starts ??= pbf.readFields((field, found) => found.push(pbf.pos), []);
        if (index >= starts.length) {
            throw new RangeError('A string is missing from its block.');
        }
        pbf.pos = starts[index];

        return (decoded[index] ??= pbf.readString());
    };
};

const tagsOf = (block, keyBytes, valueBytes) => {
    const values = readVarints(valueBytes);

    return Object.fromEntries(readVarints(keyBytes).map((key, i) => [block.stringAt(key), block.stringAt(values[i])]));
};

const visitNodes = (block, visitor, {ids, lats, lngs, tagsAt}) => {
    if (lats.length !== ids.length || lngs.length !== ids.length) {
        throw new RangeError('Nodes and coordinates differ in number.');
    }

    const {granularity, latOffset, lngOffset} = block;

    for (let i = 0; i < ids.length; i++) {
        lats[i] = (latOffset + granularity * lats[i]) / 1e9;
        lngs[i] = (lngOffset + granularity * lngs[i]) / 1e9;
    }
    visitor.nodes({ids, lats, lngs, tagsAt});
};

const readDenseNodes = (pbf, end, block, visitor) => {
    const nodes = {ids: NONE, lats: NONE, lngs: NONE};
    let tagBytes = NONE;

    for (let field; (field = pbf.nextField(end));) {
        if (field === 1) {
            nodes.ids = readPacked(0, pbf);
        } else if (field === 8) {
            nodes.lats = readPacked(1, pbf);
        } else if (field === 9) {
            nodes.lngs = readPacked(2, pbf);
        } else if (field === 10) {
            tagBytes = pbf.readBytes();
        }
    }

    const tagReader = new PbfReader(tagBytes);
    let next = 0;

    // The tags of all nodes follow each other, each set ending in a zero, so they can only be asked for in order.
    const tagsAt = (index) => {
        let tags = null;

        for (; next <= index && tagReader.pos < tagReader.length; next++) {
            for (let key; (key = tagReader.readVarint());) {
                const value = tagReader.readVarint();

                if (next === index) {
                    tags ??= {};
                    tags[block.stringAt(key)] = block.stringAt(value);
                }
            }
        }

        return tags;
    };

    visitNodes(block, visitor, {...nodes, tagsAt});
};

/** Reads a node, way or relation. `readOwn(field)` takes the fields that are not tags. */
const readElement = (pbf, end, block, readOwn) => {
    let keys = NONE;
    let values = NONE;

    for (let field; (field = pbf.nextField(end));) {
        if (field === 2) {
            keys = pbf.readBytes();
        } else if (field === 3) {
            values = pbf.readBytes();
        } else {
            readOwn(field);
        }
    }

    return () => tagsOf(block, keys, values);
};

const readNode = (pbf, end, block, visitor) => {
    const nodes = {ids: [], lats: [], lngs: []};
    const lists = {1: nodes.ids, 8: nodes.lats, 9: nodes.lngs};
    const tagsAt = readElement(pbf, end, block, (field) => lists[field]?.push(pbf.readSVarint()));

    visitNodes(block, visitor, {...nodes, tagsAt});
};

const readWay = (pbf, end, block, visitor) => {
    let id = 0;
    let nodeIds = NONE;
    const readTags = readElement(pbf, end, block, (field) => {
        if (field === 1) {
            id = pbf.readVarint(true);
        } else if (field === 8) {
            nodeIds = readPacked(3, pbf);
        }
    });

    visitor.way(id, nodeIds, readTags);
};

const readRelation = (pbf, end, block, visitor) => {
    const roles = [];
    const types = [];
    let id = 0;
    let ids = NONE;
    const readTags = readElement(pbf, end, block, (field) => {
        if (field === 1) {
            id = pbf.readVarint(true);
        } else if (field === 8) {
            pbf.readPackedVarint(roles);
        } else if (field === 9) {
            ids = readPacked(3, pbf);
        } else if (field === 10) {
            pbf.readPackedVarint(types);
        }
    });
    const readWays = () => types.flatMap((type, i) => (type === WAY_MEMBER ? [{id: ids[i], role: block.stringAt(roles[i])}] : []));

    visitor.relation(id, readWays, readTags);
};

const READERS = {1: ['nodes', readNode], 2: ['nodes', readDenseNodes], 3: ['way', readWay], 4: ['relation', readRelation]};

const readBlockField = (field, block, pbf) => {
    if (field === 1) {
        block.stringAt = createStrings(pbf.readBytes());
    } else if (field === 2) {
        block.groups.push(pbf.readBytes());
    } else if (field === 17) {
        block.granularity = pbf.readVarint();
    } else if (field === 19) {
        block.latOffset = pbf.readVarint(true);
    } else if (field === 20) {
        block.lngOffset = pbf.readVarint(true);
    }
};

/**
 * Calls what the visitor has of `nodes({ids, lats, lngs, tagsAt})`, `way(id, nodeIds, readTags)` and `relation(id, readWays, readTags)`.
 * The lists are reused after the call.
 */
export const readBlock = (bytes, visitor) => {
    const block = new PbfReader(bytes).readFields(readBlockField, {groups: [], stringAt: null, granularity: 100, latOffset: 0, lngOffset: 0});

    for (const group of block.groups) {
        const pbf = new PbfReader(group);

        for (let field; (field = pbf.nextField());) {
            const [kind, read] = READERS[field] ?? [];

            if (visitor[kind]) {
                read(pbf, pbf.readVarint() + pbf.pos, block, visitor);
            }
        }
    }
};
