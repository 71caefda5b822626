const {existsSync, readdirSync} = require('node:fs');
const {join} = require('node:path');

// Each place, and the places of ours that it may import besides itself. See docs/developers/architecture.md.
const MAY_IMPORT = {
    rules: [],
    tiles: ['rules'],
    server: ['rules', 'tiles'],
    map: ['rules', 'public'],
    player: ['rules', 'public', 'src/lib', 'src/utils', 'src/device'],
    web: ['App.js', 'app.json', 'src/lib/texts.web.js'],
    'src/Styles.js': [],
    'src/device': [],
    'src/utils': ['rules'],
    'src/database': ['rules'],
    'src/lib': ['src/database', 'src/utils', 'rules', 'public'],
    'src/reducers': ['src/utils', 'rules'],
    'src/contexts': ['src/reducers', 'src/Styles.js', 'rules'],
    'src/hooks': ['src/contexts', 'src/reducers', 'src/Styles.js', 'src/utils', 'rules'],
    'src/components': ['src/hooks', 'src/contexts', 'src/reducers', 'src/Styles.js', 'src/utils', 'rules', 'public'],
};

const folderZones = Object.entries(MAY_IMPORT).map(([place, allowed]) => ({
    target: `./${place}`,
    from: '.',
    except: [place, ...allowed, 'node_modules', 'package.json'].map((path) => `./${path}`),
}));

// A folder of components with no file of its own name is a feature. Only screens, the navigator and the control desk put features together.
const FEATURES = readdirSync(join(__dirname, 'src/components')).filter(
    (name) => name !== 'Screens' && !existsSync(join(__dirname, 'src/components', name, `${name}.js`)),
);

const featureZones = FEATURES.map((name) => ({
    target: `./src/components/!(Screens|Navigator|Desk|${name})/**`,
    from: `./src/components/${name}`,
    message: 'What several features use gets a folder of its own.',
}));

const layerZones = [
    {target: './src/components/!(Screens)/!(use*)', from: './src/reducers', message: 'Only screens and hooks use the store.'},
    {target: './server/database', from: ['./server/services', './server/routes', './server/realtime']},
    {target: './server/services', from: ['./server/routes', './server/realtime']},
];

module.exports = {
    root: true,
    extends: '@react-native',
    plugins: ['prettier', 'import'],
    env: {es2022: true},
    settings: {
        'import/resolver': {node: {extensions: ['.js', '.json']}},
        'import/ignore': ['node_modules'],
    },
    rules: {
        'prettier/prettier': 'error',
        'no-unused-vars': ['error', {ignoreRestSiblings: true, argsIgnorePattern: '^_'}],
        'no-undef': 'error',
        'no-bitwise': 'off',
        'react-native/no-inline-styles': 'off',
        // This resolver does not know package exports, so packages are checked against package.json instead.
        'import/no-unresolved': ['error', {ignore: ['^[^.]', '\\?']}],
        'import/no-extraneous-dependencies': ['error', {packageDir: __dirname}],
        'import/named': 'error',
        'import/default': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': ['error', {basePath: __dirname, zones: [...folderZones, ...featureZones, ...layerZones]}],
    },
    overrides: [
        // There is no Flow here, and Babel's parser is several times slower.
        {files: ['*.js', '*.cjs'], parser: 'espree', parserOptions: {ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: {jsx: true}}},
        {files: ['server/**', 'tiles/**', 'scripts/**', 'benchmarks/**', '__tests__/**', '__mocks__/**', '*.config.js', '.*.js'], env: {node: true}},
        {files: ['map/**', 'player/**', 'web/**', '**/*.web.js', '__tests__/browser/**', 'benchmarks/**'], env: {browser: true}},
        {
            files: ['server/**', 'tiles/**', 'rules/**'],
            rules: {'import/no-extraneous-dependencies': ['error', {packageDir: __dirname, devDependencies: false}]},
        },
        {
            files: ['src/lib/**', 'src/database/**'],
            rules: {'no-restricted-imports': ['error', 'react', 'react-native', 'react-redux', '@reduxjs/toolkit']},
        },
        {files: ['__tests__/**'], rules: {'jest/no-disabled-tests': 'error', 'jest/no-focused-tests': 'error'}},
    ],
};
