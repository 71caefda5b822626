import cyrillicRegular from '@fontsource/noto-sans/files/noto-sans-cyrillic-400-normal.woff2?inline';
import cyrillicBold from '@fontsource/noto-sans/files/noto-sans-cyrillic-700-normal.woff2?inline';
import greekRegular from '@fontsource/noto-sans/files/noto-sans-greek-400-normal.woff2?inline';
import greekBold from '@fontsource/noto-sans/files/noto-sans-greek-700-normal.woff2?inline';
import latinItalic from '@fontsource/noto-sans/files/noto-sans-latin-400-italic.woff2?inline';
import latinRegular from '@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2?inline';
import latinBold from '@fontsource/noto-sans/files/noto-sans-latin-700-normal.woff2?inline';
import extendedItalic from '@fontsource/noto-sans/files/noto-sans-latin-ext-400-italic.woff2?inline';
import extendedRegular from '@fontsource/noto-sans/files/noto-sans-latin-ext-400-normal.woff2?inline';
import extendedBold from '@fontsource/noto-sans/files/noto-sans-latin-ext-700-normal.woff2?inline';
import RANGES from '@fontsource/noto-sans/unicode.json';
import {toByteArray} from 'base64-js';

// Other scripts and emoji are drawn in the device's own fonts.
const FILES = {
    regular: {latin: latinRegular, 'latin-ext': extendedRegular, cyrillic: cyrillicRegular, greek: greekRegular},
    italic: {latin: latinItalic, 'latin-ext': extendedItalic, cyrillic: cyrillicRegular, greek: greekRegular},
    bold: {latin: latinBold, 'latin-ext': extendedBold, cyrillic: cyrillicBold, greek: greekBold},
};

export const FONT_FACES = Object.fromEntries(
    Object.entries(FILES).map(([font, subsets]) => [
        font,
        Object.keys(subsets).map((subset) => ({url: `font://${font}/${subset}`, 'unicode-range': RANGES[subset].split(',')})),
    ]),
);

/** The handler of `font://`. A file is decoded only when a label needs it. */
export const loadFont = async ({url}) => {
    const [font, subset] = url.split('/').slice(2);

    return {data: toByteArray(FILES[font][subset].split(',')[1]).buffer};
};
