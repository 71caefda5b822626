// Packages that ship ES modules, JSX or Flow.
const UNCOMPILED = [
    '[^/]*(react-native|react-navigation)',
    '@[^/]+/[^/]*react-native',
    '@reduxjs',
    'immer',
    'react-redux',
    'uuid',
    'pbf',
    '@mapbox',
    'lru-cache',
    'p-limit',
    'yocto-queue',
    'geodesy',
];

module.exports = {
    preset: '@react-native/jest-preset',
    testEnvironment: '<rootDir>/__tests__/support/phoneEnvironment.cjs',
    testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    // The builds that these choose for a phone need its XMLHttpRequest and WebSocket.
    moduleNameMapper: {'^axios$': require.resolve('axios'), '^ws$': require.resolve('ws')},
    setupFiles: ['<rootDir>/__tests__/support/replaceDevice.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/phoneSetup.js'],
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
    // Reading a global through the sandbox is slow, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Reflect', 'Set', 'String', 'Symbol', 'WeakMap'],
    // This only ends a hang. Each wait has a shorter limit, and names what it waited for.
    testTimeout: 400000,
    // Jest keeps much of every file that a worker has run. A new worker has to load the server again.
    workerIdleMemoryLimit: '1200MB',
};
