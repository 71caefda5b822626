/**
 * The shape being drawn on a map, which both ends change. The app hands reported shapes back, often a tap or two late,
 * and such an echo must not undo what the user has drawn since.
 */
export const createSketch = () => {
    let current = null;
    let unechoed = [];

    return {
        current: () => current,

        report: (geometry) => {
            if (current) {
                current = {...current, geometry};
                unechoed.push(JSON.stringify(current));
            }
        },

        /** Whether the app only repeats what the page reported. Anything else becomes the current shape. */
        isEcho: (drawing) => {
            const place = unechoed.indexOf(JSON.stringify(drawing));

            [current, unechoed] = place < 0 ? [drawing, []] : [current, unechoed.slice(place + 1)];

            return place >= 0;
        },
    };
};
