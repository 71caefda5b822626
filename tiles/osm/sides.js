// Four bits say on which sides of the box something lies. A shape all of whose points share a side can neither touch nor surround the box.
import {lowerBound} from './sortedIds.js';

const ALL_SIDES = 15;

export const sidesOf = (lng, lat, box) => (lng < box[0] ? 1 : lng > box[2] ? 2 : 0) | (lat < box[1] ? 4 : lat > box[3] ? 8 : 0);

const doubled = (values) => {
    const grown = new values.constructor(values.length * 2);

    grown.set(values);

    return grown;
};

/** The sides of every node or way in a file. Neighbouring ids mostly lie near each other, so it keeps runs, which are few. */
export class SideIndex {
    starts = new Float64Array(1024).fill(-Infinity, 0, 1);
    sides = new Uint8Array(1024);
    count = 1;
    cursor = 0;

    /** Ids must ascend. */
    add(id, sides) {
        if (sides !== this.sides[this.count - 1]) {
            if (this.count === this.starts.length) {
                this.starts = doubled(this.starts);
                this.sides = doubled(this.sides);
            }
            this.starts[this.count] = id;
            this.sides[this.count++] = sides;
        }
    }

    get(id) {
        const {starts, count, cursor} = this;

        if (id < starts[cursor] || (cursor + 1 < count && id >= starts[cursor + 1])) {
            this.cursor = lowerBound(starts, id + 1, count) - 1;
        }

        return this.sides[this.cursor];
    }

    sharedBy({values: ids, length}) {
        let shared = ALL_SIDES;

        for (let i = 0; i < length && shared; i++) {
            shared &= this.get(ids[i]);
        }

        return shared;
    }

    /** A way without the nodes of its detours outside the box. Within the box it stays the same line, and encloses the same area. */
    shorten({values: ids, length}) {
        const kept = [];
        let shared = 0;

        for (let i = 0; i < length; i++) {
            const sides = this.get(ids[i]);

            shared &= sides;
            if (i === length - 1 || !(shared && shared & this.get(ids[i + 1]))) {
                kept.push(ids[i]);
                shared = sides;
            }
        }

        return kept.slice();
    }
}
