// Many rows reach a task in pages, since reading and copying them all at once would stall the main thread.

/** A function for a task's `calls`. `openPages(argument)` is an async generator, started by the first call. */
export const servePages = (openPages) => {
    let pages;

    return async (argument) => {
        pages ??= openPages(argument);

        return (await pages.next()).value;
    };
};

/** Inside a task: the rows of all the pages that `calls[name]` serves. */
export const collectPages = async (call, name, argument) => {
    const rows = [];

    for (let page = await call(name, argument); page; page = await call(name)) {
        rows.push(...page);
    }

    return rows;
};
