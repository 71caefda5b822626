// Decodes one block. Tags are decoded only on request, since nearly all of a regional extract lies outside the field.
import {PbfReader} from 'pbf';

const NODE = 1;
const DENSE_NODES = 2;
const KINDS = [null, 'nodes', 'nodes', 'way', 'relation'];
const WAY_MEMBER = 1;
const NONE = new Uint8Array(0);

/** A list of numbers whose room is used again by the next block or way. */
class Column {
    values = new Float64Array(8192);
    length = 0;

    /** Takes the running sums of a field of packed deltas. */
    read(pbf) {
        const end = pbf.readVarint() + pbf.pos;

        if (end > pbf.length) {
            throw new RangeError('A list runs past the end of its block.');
        }
        if (this.values.length < end - pbf.pos) {
            this.values = new Float64Array(end - pbf.pos);
        }

        const {values} = this;
        const {buf} = pbf;
        let {pos} = pbf;
        let count = 0;
        let sum = 0;

        // Most of an extract's bytes pass through here. Deltas of up to three bytes, nearly all, are read at twice the library's speed.
        while (pos < end) {
            let byte = buf[pos++];
            let zigzag = byte & 0x7f;

            if (byte > 0x7f) {
                byte = buf[pos++];
                zigzag |= (byte & 0x7f) << 7;
                if (byte > 0x7f) {
                    byte = buf[pos++];
                    zigzag |= (byte & 0x7f) << 14;
                }
            }
            if (byte > 0x7f) {
                pbf.pos = pos - 3;
                sum += pbf.readSVarint();
                pos = pbf.pos;
            } else {
                sum += (zigzag >> 1) ^ -(zigzag & 1);
            }
            values[count++] = sum;
        }
        pbf.pos = end;
        this.length = count;

        return this;
    }

    view() {
        return this.values.subarray(0, this.length);
    }
}

const [ID_COLUMN, LAT_COLUMN, LNG_COLUMN] = [new Column(), new Column(), new Column()];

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

const visitNodes = (block, visitor, {ids, lats, lngs, tagsAt}) => {
    if (lats.length !== ids.length || lngs.length !== ids.length) {
        throw new RangeError('Nodes and coordinates differ in number.');
    }

    const {granularity, latOffset, lngOffset} = block;

    for (let i = 0; i < ids.length; i++) {
        lats[i] = (latOffset + granularity * lats[i]) / 1e9;
        lngs[i] = (lngOffset + granularity * lngs[i]) / 1e9;
    }
    if (ids.length > 0) {
        visitor.nodes({ids, lats, lngs, tagsAt});
    }
};

const readDenseNodes = (pbf, end, block, visitor) => {
    const nodes = {ids: NONE, lats: NONE, lngs: NONE};
    let tagBytes = NONE;

    for (let field; (field = pbf.nextField(end));) {
        if (field === 1) {
            nodes.ids = ID_COLUMN.read(pbf).view();
        } else if (field === 8) {
            nodes.lats = LAT_COLUMN.read(pbf).view();
        } else if (field === 9) {
            nodes.lngs = LNG_COLUMN.read(pbf).view();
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

/** The node, way or relation that a group's reader is at. It notes where its fields are, and decodes only those that are asked for. */
class Element {
    starts = new Int32Array(11);
    start = 0;

    constructor(pbf, stringAt) {
        this.pbf = pbf;
        this.stringAt = stringAt;
    }

    moveTo(scanner, end) {
        this.start = scanner.pos;
        for (let field; (field = scanner.nextField(end));) {
            this.starts[field] = scanner.pos;
        }
    }

    /** The reader, placed at a field, or null if the element lacks it. */
    seek(field) {
        this.pbf.pos = this.starts[field];

        // A place before this element is left over from an earlier one.
        return this.starts[field] > this.start ? this.pbf : null;
    }

    id() {
        return this.seek(1).readVarint(true);
    }

    numbers(field) {
        const values = [];
        const end = this.seek(field) ? this.pbf.readVarint() + this.pbf.pos : 0;

        while (this.pbf.pos < end) {
            values.push(this.pbf.readVarint());
        }

        return values;
    }

    tags() {
        const values = this.numbers(3);
        const tags = {};

        this.numbers(2).forEach((key, i) => (tags[this.stringAt(key)] = this.stringAt(values[i])));

        return tags;
    }

    /** A way's nodes, as `{values, length}`. */
    nodeIds() {
        return this.seek(8) ? ID_COLUMN.read(this.pbf) : {values: NONE, length: 0};
    }

    /** A relation's member ways, as `{id, role}`. */
    ways() {
        const roles = this.numbers(8);
        const ids = this.seek(9) ? ID_COLUMN.read(this.pbf).view() : NONE;

        return this.numbers(10).flatMap((type, i) => (type === WAY_MEMBER ? [{id: ids[i], role: this.stringAt(roles[i])}] : []));
    }
}

const readGroup = (group, block, visitor) => {
    const pbf = new PbfReader(group);
    const element = new Element(new PbfReader(group), block.stringAt);

    for (let field; (field = pbf.nextField());) {
        // A group holds elements of one kind.
        if (!visitor[KINDS[field]]) {
            return;
        }

        const end = pbf.readVarint() + pbf.pos;

        if (field === DENSE_NODES) {
            readDenseNodes(pbf, end, block, visitor);
        } else {
            element.moveTo(pbf, end);
            if (field === NODE) {
                const [ids, lats, lngs] = [1, 8, 9].map((own) => Float64Array.of(element.seek(own).readSVarint()));

                visitNodes(block, visitor, {ids, lats, lngs, tagsAt: () => element.tags()});
            } else {
                visitor[KINDS[field]](element);
            }
        }
    }
};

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

/** Calls what the visitor has of `nodes({ids, lats, lngs, tagsAt})`, `way(element)` and `relation(element)`. What they are given is reused after the call. */
export const readBlock = (bytes, visitor) => {
    // Slices of a Buffer cost several times those of a plain array.
    const pbf = new PbfReader(new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length));
    const block = pbf.readFields(readBlockField, {groups: [], stringAt: null, granularity: 100, latOffset: 0, lngOffset: 0});

    block.groups.forEach((group) => readGroup(group, block, visitor));
};
