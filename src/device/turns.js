/** Runs work of the same name one piece after another. */
export const createTurns = () => {
    const lastByName = new Map();

    return {
        run: (name, work) => {
            const turn = (lastByName.get(name) ?? Promise.resolve()).then(() => work());

            lastByName.set(
                name,
                turn.catch(() => {}),
            );

            return turn;
        },
    };
};
