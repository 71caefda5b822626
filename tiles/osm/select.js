// Finds what shows in a box, in one pass over the extract and then two over only the blocks that hold missing parts.
import {MapError} from '../mapError.js';
import {classify} from '../schema.js';
import {SideIndex, sidesOf} from './sides.js';
import {createIdSet} from './sortedIds.js';

const MAX_POINTS = 12000000;

// In the order of a sorted file.
const [NODES, WAYS, RELATIONS] = [0, 1, 2];

const shapesOf = ({values, length}, tags) => {
    if (length < 3 || values[0] !== values[length - 1] || tags.area === 'no') {
        return ['line'];
    }

    return ['area', 'line', 'point'];
};

const rangeOf = (ids) => {
    let ascends = true;

    for (let i = 1; i < ids.length && ascends; i++) {
        ascends = ids[i] > ids[i - 1];
    }

    const sorted = ascends ? ids : ids.toSorted();

    return {first: sorted[0], last: sorted.at(-1), ascends};
};

const shorten = (found, nodeIds) => {
    const kept = found.nodeSides.shorten(nodeIds);

    found.pointCount += kept.length;
    if (found.pointCount + found.points.length > MAX_POINTS) {
        throw new MapError(
            `The map would have more than ${MAX_POINTS / 1e6} million points. Choose a smaller area with --bbox, and sort an unsorted extract with "osmium sort".`,
            {kind: 'tooDetailed'},
        );
    }

    return kept;
};

/** With `trustOrder` it gives up, with null, on a file that is not sorted by type and id. Without, it takes every way as a candidate. */
const survey = async (extract, box, trustOrder, onProgress) => {
    const nodeSides = new SideIndex();
    const waySides = new SideIndex();
    const found = {points: [], ways: [], areas: [], nodeSides, hasWays: false, pointCount: 0};
    const last = {kind: NODES, id: -Infinity};
    let isSorted = true;

    /** Notes which ids a block holds, and whether the file is still in order. */
    const follow = (block, kind, id) => {
        const range = (block.ranges[kind] ??= {first: id, last: id});

        range.first = Math.min(range.first, id);
        range.last = Math.max(range.last, id);
        isSorted &&= kind > last.kind || (kind === last.kind && id > last.id);
        last.kind = kind;
        last.id = id;
    };

    const visitNodes = (block, {ids, lats, lngs, tagsAt}) => {
        const {first, last: highest, ascends} = rangeOf(ids);

        isSorted &&= ascends;
        follow(block, NODES, first);
        if (highest > first) {
            follow(block, NODES, highest);
        }
        for (let i = 0; i < ids.length; i++) {
            const sides = sidesOf(lngs[i], lats[i], box);
            const tags = sides === 0 && tagsAt(i);
            const drawings = tags && classify(tags, ['point']);

            if (trustOrder) {
                nodeSides.add(ids[i], sides);
            }
            if (drawings && drawings.length > 0) {
                found.points.push({id: ids[i], drawings, position: [lngs[i], lats[i]]});
            }
        }
    };

    const visitWay = (block, way) => {
        const id = way.id();
        const nodeIds = way.nodeIds();
        const sides = nodeSides.sharedBy(nodeIds);

        follow(block, WAYS, id);
        found.hasWays = true;
        if (trustOrder) {
            waySides.add(id, sides);
        }
        if (sides === 0) {
            const tags = way.tags();
            const drawings = classify(tags, shapesOf(nodeIds, tags));
            const isCoast = tags.natural === 'coastline';

            if (drawings.length > 0 || isCoast) {
                found.ways.push({id, drawings, isCoast, nodeIds: shorten(found, nodeIds)});
            }
        }
    };

    const visitRelation = (block, element) => {
        const id = element.id();
        const tags = element.tags();
        const drawings = tags.type === 'multipolygon' || tags.type === 'boundary' ? classify(tags, ['area', 'point']) : [];
        const members = drawings.length > 0 ? element.ways() : [];

        follow(block, RELATIONS, id);
        if (waySides.sharedBy({values: members.map((member) => member.id), length: members.length}) === 0) {
            found.areas.push({id, drawings, members});
        }
    };

    const visitorFor = (block) => ({
        nodes: (nodes) => visitNodes(block, nodes),
        way: (way) => visitWay(block, way),
        relation: (element) => visitRelation(block, element),
    });

    await extract.scan(extract.blocks, visitorFor, (share) => {
        onProgress(share);

        return isSorted || !trustOrder;
    });

    return isSorted || !trustOrder ? found : null;
};

const blocksWith = (extract, kind, ids) => extract.blocks.filter((block) => block.ranges[kind] && ids.hasBetween(block.ranges[kind]));

const readMembers = async (extract, found, onProgress) => {
    const wanted = createIdSet(found.areas.map(({members}) => members.map(({id}) => id)));
    const nodeIdsByWay = new Map();
    const visitor = {way: (way) => wanted.indexOf(way.id()) >= 0 && nodeIdsByWay.set(way.id(), shorten(found, way.nodeIds()))};

    await extract.scan(blocksWith(extract, WAYS, wanted), () => visitor, onProgress);

    return nodeIdsByWay;
};

const readPositions = async (extract, wanted, onProgress) => {
    const positions = new Float64Array(2 * wanted.size).fill(NaN);
    const nodes = ({ids, lats, lngs}) => {
        for (let i = 0; i < ids.length; i++) {
            const index = wanted.indexOf(ids[i]);

            if (index >= 0) {
                positions[2 * index] = lngs[i];
                positions[2 * index + 1] = lats[i];
            }
        }
    };

    await extract.scan(blocksWith(extract, NODES, wanted), () => ({nodes}), onProgress);

    return positions;
};

// Overpass repeats an object that several parts of a query find.
const onceEach = (elements) => [...new Map(elements.map((element) => [element.id, element])).values()];

/** The box around all nodes of an extract. It is inside out if there are none. */
export const measureExtent = async (extract, {stage}) => {
    const extent = [Infinity, Infinity, -Infinity, -Infinity];
    const nodes = ({lats, lngs}) => {
        for (let i = 0; i < lats.length; i++) {
            extent[0] = Math.min(extent[0], lngs[i]);
            extent[1] = Math.min(extent[1], lats[i]);
            extent[2] = Math.max(extent[2], lngs[i]);
            extent[3] = Math.max(extent[3], lats[i]);
        }
    };

    await extract.scan(extract.blocks, () => ({nodes}), stage('Measuring the extract'));

    return extent;
};

/** The points, ways and multipolygons that may show in a box. `pathsOf(nodeIds)` gives a way's coordinates, split where the extract lacks nodes. */
export const selectElements = async (extract, box, {stage}) => {
    const found = (await survey(extract, box, true, stage('Searching'))) ?? (await survey(extract, box, false, stage('Searching the unsorted file')));
    const nodeIdsByWay = await readMembers(extract, found, stage('Collecting areas'));
    const wanted = createIdSet([...found.ways.map(({nodeIds}) => nodeIds), ...nodeIdsByWay.values()]);
    const positions = await readPositions(extract, wanted, stage('Collecting points'));

    const pathsOf = (nodeIds) => {
        const paths = [[]];

        for (const id of nodeIds) {
            const index = 2 * wanted.indexOf(id);

            if (Number.isNaN(positions[index])) {
                paths.push([]);
            } else {
                paths.at(-1).push(positions[index], positions[index + 1]);
            }
        }

        // Copies, because an array that was pushed to keeps spare room.
        return paths.map((path) => path.slice());
    };

    return {points: onceEach(found.points), ways: onceEach(found.ways), areas: onceEach(found.areas), hasWays: found.hasWays, nodeIdsByWay, pathsOf};
};
