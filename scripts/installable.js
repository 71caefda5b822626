import {readFile} from 'node:fs/promises';
import {inProject} from './inProject.js';

const NIGHT = '#002b36';
const ICON_SIZES = [192, 512];

/** Browsers fetch these only to install a page, so its service worker need not keep them. */
export const INSTALL_FOLDER = 'install';

/** A Vite plugin that lets a page be added to the home screen: it writes the manifest and icons, and links them. */
export const installable = ({name, shortName = name}) => {
    let base;

    const urlOf = (file) => `${base}${INSTALL_FOLDER}/${file}`;
    const link = (rel, file) => ({tag: 'link', attrs: {rel, href: urlOf(file)}, injectTo: 'head'});

    const describeIcon = (size) =>
        ['any', 'maskable'].map((purpose) => ({src: urlOf(`icon-${size}.png`), sizes: `${size}x${size}`, type: 'image/png', purpose}));

    return {
        name: 'installable',
        configResolved: (config) => {
            base = config.base;
        },
        transformIndexHtml: () => [link('manifest', 'manifest.json'), link('apple-touch-icon', 'icon-192.png')],
        async generateBundle() {
            const emit = (file, source) => this.emitFile({type: 'asset', fileName: `${INSTALL_FOLDER}/${file}`, source});
            const manifest = {
                name,
                short_name: shortName,
                id: base,
                start_url: base,
                scope: base,
                display: 'standalone',
                background_color: NIGHT,
                theme_color: NIGHT,
                icons: ICON_SIZES.flatMap(describeIcon),
            };

            emit('manifest.json', JSON.stringify(manifest));

            for (const size of ICON_SIZES) {
                emit(`icon-${size}.png`, await readFile(inProject(`public/images/icon-${size}.png`)));
            }
        },
    };
};
