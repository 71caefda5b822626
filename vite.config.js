const path = require('node:path');

const fromRoot = (file) => path.join(__dirname, file);

module.exports = {
    root: fromRoot('web'),
    publicDir: false,
    logLevel: 'warn',
    define: {global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"'},
    resolve: {
        extensions: ['.web.js', '.web.jsx', '.js', '.jsx', '.mjs', '.json'],
        alias: [
            {find: /^react-native$/, replacement: fromRoot('web/shims/reactNative.js')},
            {find: /^react-native-size-matters$/, replacement: fromRoot('web/shims/sizeMatters.js')},
            {find: '@react-native-vector-icons/material-design-icons/static', replacement: fromRoot('web/shims/icons.js')},
            {find: 'icons-in-use', replacement: fromRoot('dist/icons/glyphs.json')},
        ],
    },
    build: {
        outDir: fromRoot('dist/web'),
        emptyOutDir: true,
        chunkSizeWarningLimit: 3000,
        rolldownOptions: {moduleTypes: {'.js': 'jsx'}, transform: {jsx: 'react-jsx'}, checks: {moduleLevelDirective: false}},
    },
};
