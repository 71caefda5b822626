// Markers must all stay visible, so the renderer's way with collisions, which is to hide one, will not do. They step aside instead.

const CELL_PX = 4;
// Cells repeat every 130,000 pixels, which keeps their numbers small and the sets fast.
const WRAP_BITS = 15;
const WRAP = 2 ** WRAP_BITS - 1;

const cellsOf = ({x, y}, [left, top, right, bottom]) => {
    const cells = [];

    for (let row = Math.round((y + top) / CELL_PX); row < Math.round((y + bottom) / CELL_PX); row++) {
        for (let column = Math.round((x + left) / CELL_PX); column < Math.round((x + right) / CELL_PX); column++) {
            cells.push(((row & WRAP) << WRAP_BITS) | (column & WRAP));
        }
    }

    return cells;
};

/** Which parts of the screen are taken. `project([lng, lat])` gives `{x, y}`; a box is `[left, top, right, bottom]` in pixels around its place. */
export const createRoom = (project, takenBefore = new Set()) => {
    const taken = new Set();

    const isTaken = (cell) => taken.has(cell) || takenBefore.has(cell);

    return {
        /** Takes the box only if all of it is free, and says whether it was. */
        claim: (position, box) => {
            const cells = cellsOf(project(position), box);
            const isFree = !cells.some(isTaken);

            if (isFree) {
                cells.forEach((cell) => taken.add(cell));
            }

            return isFree;
        },

        /** A room that starts with what this one holds, and leaves it as it is. */
        copy: () => createRoom(project, taken),

        /** Takes the box at the first of the `[x, y]` shifts that is free, or else at the one that is most nearly so. Gives that shift. */
        take: (position, box, shifts = [[0, 0]]) => {
            const {x, y} = project(position);
            let best = {covered: Infinity};

            for (const shift of shifts) {
                const cells = cellsOf({x: x + shift[0], y: y + shift[1]}, box);
                const covered = cells.filter(isTaken).length;

                best = covered < best.covered ? {shift, cells, covered} : best;

                if (covered === 0) {
                    break;
                }
            }

            best.cells.forEach((cell) => taken.add(cell));

            return best.shift;
        },
    };
};
