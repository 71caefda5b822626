const SMOOTHING_ROUNDS = 40;

// Samples read beyond the area, so that a void at its edge is filled from both sides.
const CONTEXT = 24;

/** Fills voids from their rims inwards, then relaxes them into a smooth surface. False when there is no height at all. */
const fillVoids = (heights, width) => {
    const neighboursOf = (i) =>
        [i - width, i + width, i % width === 0 ? -1 : i - 1, (i + 1) % width === 0 ? -1 : i + 1].filter((j) => j >= 0 && j < heights.length);
    const isKnown = (i) => !Number.isNaN(heights[i]);
    const settle = (i) => {
        const known = neighboursOf(i).filter(isKnown);

        heights[i] = known.reduce((sum, j) => sum + heights[j], 0) / known.length;
    };
    const voids = new Set();

    heights.forEach((height, i) => Number.isNaN(height) && neighboursOf(i).some(isKnown) && voids.add(i));
    for (const i of voids) {
        settle(i);
        neighboursOf(i).forEach((j) => isKnown(j) || voids.add(j));
    }

    const inner = [...voids].filter((i) => neighboursOf(i).length === 4);

    for (let round = 0; round < SMOOTHING_ROUNDS; round++) {
        inner.forEach((i) => (heights[i] = (heights[i - 1] + heights[i + 1] + heights[i - width] + heights[i + width]) / 4));
    }

    return isKnown(0);
};

/** A cubic B-spline through `count` values, which evens out whole-metre steps. Beyond their ends the slope goes on, so neighbouring files meet. */
const spline = (valueAt, count, position) => {
    const at = (i) => {
        if (i < 0) {
            return valueAt(0) + i * (valueAt(1) - valueAt(0));
        }

        return i < count ? valueAt(i) : valueAt(count - 1) + (i - count + 1) * (valueAt(count - 1) - valueAt(count - 2));
    };
    const i = Math.floor(position);
    const t = position - i;

    return ((1 - t) ** 3 * at(i - 1) + (3 * t ** 3 - 6 * t ** 2 + 4) * at(i) + (-3 * t ** 3 + 3 * t ** 2 + 3 * t + 1) * at(i + 1) + t ** 3 * at(i + 2)) / 6;
};

const tabulate = (width, height, valueAt) => Float32Array.from({length: width * height}, (_, i) => valueAt(i % width, Math.floor(i / width)));

/** How many samples a grid reaches beyond its box on each side. */
export const MARGIN = 2;

/** The heights of a cell over a box inside it, one every `step` degrees, north row first. Null when the box is one void. */
export const sampleHeights = async (cell, box, step) => {
    const heightAt = await cell.load();
    const perDegree = cell.size - 1;
    const columnOf = (lng) => (lng - cell.bbox[0]) * perDegree;
    const rowOf = (lat) => (cell.bbox[3] - lat) * perDegree;
    const [left, top] = [columnOf(box[0]), rowOf(box[3])].map((index) => Math.max(0, Math.floor(index) - CONTEXT));
    const [right, bottom] = [columnOf(box[2]), rowOf(box[1])].map((index) => Math.min(perDegree, Math.ceil(index) + CONTEXT));
    const [columns, rows] = [right - left + 1, bottom - top + 1];
    const stored = tabulate(columns, rows, (column, row) => heightAt(left + column, top + row));

    if (!fillVoids(stored, columns)) {
        return null;
    }

    const [west, north] = [box[0] - MARGIN * step, box[3] + MARGIN * step];
    const [width, height] = [box[2] - box[0], box[3] - box[1]].map((degrees) => Math.ceil(degrees / step) + 2 * MARGIN + 1);
    const alongRows = tabulate(width, rows, (x, row) => spline((column) => stored[row * columns + column], columns, columnOf(west + x * step) - left));
    const values = tabulate(width, height, (x, y) => spline((row) => alongRows[row * width + x], rows, rowOf(north - y * step) - top));

    return {box, west, north, step, width, height, values};
};

const METRES_PER_DEGREE = 111195;

/** How much brighter (above 0) or darker than level ground each sample is, in light from the north-west, 45° up. */
export const shadeOf = (grid) => {
    const {values, width, height, step, north} = grid;
    const southward = step * METRES_PER_DEGREE;
    const eastward = southward * Math.cos((north * Math.PI) / 180);
    const at = (x, y) => values[Math.max(0, Math.min(height - 1, y)) * width + Math.max(0, Math.min(width - 1, x))];

    return {
        ...grid,
        values: tabulate(width, height, (x, y) => {
            const riseEast = (at(x + 1, y) - at(x - 1, y)) / (2 * eastward);
            const riseSouth = (at(x, y + 1) - at(x, y - 1)) / (2 * southward);

            return (1 + (riseEast + riseSouth) * Math.SQRT1_2) / Math.hypot(1, riseEast, riseSouth) - 1;
        }),
    };
};
