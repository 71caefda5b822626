// Makes the training ground as an OpenStreetMap extract and an SRTM file, and builds those like any other map.
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildMap} from '../build.js';
import {encodePbf} from '../osm/pbfWriter.js';
import {createSketch} from '../osm/sketch.js';
import {drawCover} from './cover.js';
import {heightAt} from './land.js';
import {positionOf, SURROUNDINGS_BBOX} from './landmarks.js';
import {drawRoutes} from './routes.js';
import {drawStructures} from './structures.js';

const CELL = {name: 'N46W028.hgt', west: -28, north: 47, size: 3601};
const HEIGHTS_REACH_M = 2800;

const drawHeights = () => {
    const bytes = Buffer.alloc(2 * CELL.size ** 2);
    const northWest = positionOf([-HEIGHTS_REACH_M, HEIGHTS_REACH_M]);
    const southEast = positionOf([HEIGHTS_REACH_M, -HEIGHTS_REACH_M]);
    const [left, right] = [northWest, southEast].map(({lng}) => (lng - CELL.west) * (CELL.size - 1));
    const [top, bottom] = [northWest, southEast].map(({lat}) => (CELL.north - lat) * (CELL.size - 1));

    for (let row = Math.ceil(top); row < bottom; row++) {
        for (let column = Math.ceil(left); column < right; column++) {
            const spot = [(2 * (column - left)) / (right - left) - 1, 1 - (2 * (row - top)) / (bottom - top)].map((share) => share * HEIGHTS_REACH_M);

            bytes.writeInt16BE(Math.round(heightAt(spot)), 2 * (row * CELL.size + column));
        }
    }

    return bytes;
};

export const buildTrainingGround = async (out) => {
    const folder = await mkdtemp(join(tmpdir(), 'training-ground-'));
    const [osm, dem] = ['ground.osm.pbf', CELL.name].map((name) => join(folder, name));
    const sketch = createSketch(positionOf);

    [drawCover, drawRoutes, drawStructures].forEach((draw) => draw(sketch));

    try {
        await writeFile(osm, encodePbf(sketch.batches));
        await writeFile(dem, drawHeights());

        return await buildMap({osm, dems: [dem], bbox: SURROUNDINGS_BBOX, out, about: {attribution: 'Fictional training ground', fictional: true}});
    } finally {
        await rm(folder, {recursive: true});
    }
};
