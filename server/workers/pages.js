// Many rows reach and leave a task in pages, since copying them all at once would stall the main thread.

import {groupIntoPages} from '../database/pages.js';

/** A function for a task's `calls`. `openPages(argument)` is an async generator, started by the first call. */
export const servePages = (openPages) => {
    let pages;

    const serve = async (argument) => {
        pages ??= openPages(argument);

        return (await pages.next()).value;
    };

    return Object.assign(serve, {close: () => pages?.return()});
};

/** Inside a task: the rows of all the pages that `calls[name]` serves. */
export const collectPages = async (call, name, argument) => {
    const rows = [];

    for (let page = await call(name, argument); page; page = await call(name)) {
        rows.push(...page);
    }

    return rows;
};

/** A function for a task's `calls`, which adds to `items` what the task hands over. */
export const receivePages = (items) => (page) => items.push(...page);

/** Inside a task: hands items that have `bytes` over to `calls[name]`. */
export const handOverPages = async (call, name, items) => {
    for (const page of groupIntoPages(items)) {
        await call(name, page);
    }
};
