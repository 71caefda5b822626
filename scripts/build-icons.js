// The icon font is 1.3 MB. Browsers get a cut of it, with the icons that the source names and no others.
import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import {inProject} from './inProject.js';
import {findIconNames} from './iconNames.js';

const require = createRequire(import.meta.url);
const LIBRARY = '@react-native-vector-icons/material-design-icons';
const SOURCE_FOLDERS = ['src', 'rules'].map(inProject);
const OUTPUT = inProject('dist/icons');

const scriptsIn = async (folder) => (await readdir(folder, {recursive: true})).filter((name) => name.endsWith('.js')).map((name) => join(folder, name));

/** The code point of each, by name. */
export const findIconsInUse = async () => {
    const allGlyphs = require(`${LIBRARY}/glyphmaps/MaterialDesignIcons.json`);
    const files = (await Promise.all(SOURCE_FOLDERS.map(scriptsIn))).flat();
    const names = await Promise.all(files.map(async (file) => findIconNames(file, await readFile(file, 'utf8'), allGlyphs)));

    return Object.fromEntries(names.flat().map((name) => [name, allGlyphs[name]]));
};

export const buildIcons = async () => {
    const glyphs = await findIconsInUse();
    const wholeFont = await readFile(require.resolve(`${LIBRARY}/fonts/MaterialDesignIcons.ttf`));
    const font = await subsetFont(wholeFont, String.fromCodePoint(...Object.values(glyphs)), {targetFormat: 'woff'});

    await mkdir(OUTPUT, {recursive: true});
    await writeFile(join(OUTPUT, 'glyphs.json'), JSON.stringify(glyphs));
    await writeFile(join(OUTPUT, 'icons.woff'), font);
};
