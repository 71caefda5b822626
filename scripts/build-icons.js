// The icon font is 1.3 MB. Browsers get a cut of it, with the icons that the source names and no others.
import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import {inProject} from './inProject.js';
import {findIconNames} from './iconNames.js';

const require = createRequire(import.meta.url);
const LIBRARY = '@react-native-vector-icons/material-design-icons';
const APP_SOURCES = ['src', 'rules'];

const scriptsIn = async (folder) => (await readdir(folder, {recursive: true})).filter((name) => name.endsWith('.js')).map((name) => join(folder, name));

/** The code point of each, by name. */
export const findIconsInUse = async (sources = APP_SOURCES) => {
    const allGlyphs = require(`${LIBRARY}/glyphmaps/MaterialDesignIcons.json`);
    const files = (await Promise.all(sources.map(inProject).map(scriptsIn))).flat();
    const names = await Promise.all(files.map(async (file) => findIconNames(file, await readFile(file, 'utf8'), allGlyphs)));

    return Object.fromEntries(names.flat().map((name) => [name, allGlyphs[name]]));
};

export const buildIcons = async (output = inProject('dist/icons'), sources = APP_SOURCES) => {
    const glyphs = await findIconsInUse(sources);
    const wholeFont = await readFile(require.resolve(`${LIBRARY}/fonts/MaterialDesignIcons.ttf`));
    const font = await subsetFont(wholeFont, String.fromCodePoint(...Object.values(glyphs)), {targetFormat: 'woff2'});

    await mkdir(output, {recursive: true});
    await writeFile(join(output, 'glyphs.json'), JSON.stringify(glyphs));
    await writeFile(join(output, 'icons.woff2'), font);
};
