import {readdirSync} from 'node:fs';

/** The names of a folder's modules, in order. What Finder, Explorer or an editor leaves beside them is passed over. */
export const modulesIn = (folder) =>
    readdirSync(folder)
        .filter((file) => /^[\w-]+\.js$/.test(file))
        .map((file) => file.slice(0, -'.js'.length))
        .sort();
