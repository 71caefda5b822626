import {join} from 'node:path';
import {build} from 'vite';
import {buildIcons} from './build-icons.js';
import {inProject} from './inProject.js';
import {installable} from './installable.js';

const ICONS = inProject('dist/icons/player');

/** Builds the player app. Gives the scripts that it loads only after the join form, as paths on the server. */
export const buildPlayer = async (outDir) => {
    await buildIcons(ICONS, ['player']);

    const {output} = await build({
        configFile: false,
        root: inProject('player'),
        base: '/play/',
        publicDir: false,
        logLevel: 'warn',
        plugins: [installable({name: 'Field Control Player', shortName: 'Field Player'})],
        // The staff app's map frame uses nothing of React but its hooks.
        resolve: {alias: {react: 'preact/hooks', 'icons-in-use': join(ICONS, 'glyphs.json')}},
        build: {
            outDir,
            emptyOutDir: true,
            target: ['chrome90', 'safari15'],
            rolldownOptions: {moduleTypes: {'.js': 'jsx'}, transform: {jsx: {runtime: 'automatic', importSource: 'preact'}}},
        },
    });

    return output.filter(({isDynamicEntry}) => isDynamicEntry).map(({fileName}) => `play/${fileName}`);
};
