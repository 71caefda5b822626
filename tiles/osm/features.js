// A feature is {layer, shape, properties, parts}. Its parts are one position, paths, or polygons, by its shape.
import {overlaps} from '../../rules/boxes.js';
import {boxOf, clipLine, clipRing, isRing, pointInside, signedArea} from '../geometry.js';
import {joinPaths, nestRings} from './rings.js';
import {seaWithin} from './sea.js';

const largest = (polygons) => polygons.reduce((best, polygon) => (Math.abs(signedArea(polygon[0])) > Math.abs(signedArea(best[0])) ? polygon : best));

const clipRings = (paths, box) =>
    paths
        .filter(isRing)
        .map((ring) => clipRing(ring, box))
        .filter(Boolean);

const mayShow = (paths, box) => paths.some((path) => overlaps(boxOf(path), box));

/** The polygons of a multipolygon, and whether the extract lacks a part of it that shows in the box. */
const assemble = (members, {nodeIdsByWay, pathsOf}, box) => {
    const present = [...new Map(members.map((member) => [member.id, member])).values()].filter(({id}) => nodeIdsByWay.has(id));
    const join = (some) =>
        joinPaths(
            some.flatMap(({id}) => pathsOf(nodeIdsByWay.get(id))).filter((path) => path.length >= 4),
            {mayReverse: true},
        );
    const paths = join(present);

    if (members.every(({id}) => nodeIdsByWay.has(id)) && paths.every(isRing)) {
        return {polygons: nestRings(clipRings(paths, box)), isBroken: false};
    }

    // A hole whose shell is missing must not be drawn as the area itself, and here only the roles tell them apart.
    const shells = clipRings(join(present.filter(({role}) => role !== 'inner')), box);
    const holes = clipRings(join(present.filter(({role}) => role === 'inner')), box);
    const isShell = new Set(shells);
    const nested = nestRings([...shells, ...holes]);
    const polygons = nested.filter(([shell]) => isShell.has(shell));

    return {
        polygons,
        isBroken:
            polygons.length < nested.length ||
            mayShow(
                paths.filter((path) => !isRing(path)),
                box,
            ),
    };
};

/** Turns selected elements into features, cut to the box. */
export const buildFeatures = (selection, box, {warn}) => {
    const features = [];
    const coastlines = [];
    let brokenCount = 0;
    let placelessCount = 0;

    const draw = (drawings, partsByShape) => {
        for (const {layer, shape, properties} of drawings) {
            const parts = partsByShape[shape]();

            if (parts.length > 0) {
                features.push({layer, shape, properties, parts});
            }
        }
    };

    const asArea = (polygons) => ({area: () => polygons, point: () => (polygons.length > 0 ? pointInside(largest(polygons)) : [])});

    for (const {drawings, position} of selection.points) {
        draw(drawings, {point: () => position});
    }
    for (const {drawings, nodeIds, isCoast} of selection.ways) {
        const paths = selection.pathsOf(nodeIds);
        const isWhole = paths.length === 1;
        const polygons = isWhole ? clipRings(paths, box).map((ring) => [ring]) : [];

        draw(drawings, {...asArea(polygons), line: () => paths.flatMap((path) => clipLine(path, box))});
        brokenCount += Number(!isWhole && drawings.some(({shape}) => shape === 'area') && mayShow(paths, box));
        placelessCount += Number(paths.every(({length}) => length === 0));
        coastlines.push(...(isCoast ? paths : []));
    }
    for (const {drawings, members} of selection.areas) {
        const {polygons, isBroken} = assemble(members, selection, box);

        draw(drawings, asArea(polygons));
        brokenCount += Number(isBroken);
    }

    const sea = seaWithin(coastlines, box);

    draw([{layer: 'water', shape: 'area', properties: {kind: 'ocean', min_zoom: 0}}], {area: () => sea ?? []});
    if (!sea) {
        warn('The coastline in this extract has gaps, so the sea is left out. Use a larger extract, or a smaller --bbox.', 'leftOut');
    }
    // A few are normal, at the edge of an extract.
    if (placelessCount > selection.ways.length / 2) {
        warn(`Lines and areas left out, because the extract holds none of their nodes: ${placelessCount}. Export it again with them.`, 'leftOut');
    }
    if (brokenCount > 0) {
        warn(
            `Areas left out, because the extract holds only a part of their outline: ${brokenCount}. A large forest may be among them; a regional extract has them whole.`,
            'leftOut',
        );
    }

    return features;
};
