// Suites that run as real ES modules. Which folders run is chosen on the command line: see scripts/test.js.
module.exports = {
    testEnvironment: 'node',
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/__tests__/app/'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transform: {},
    // This only ends a hang. Each wait has a shorter limit, and names what it waited for.
    testTimeout: 900000,
    // Jest keeps much of every file that a worker has run, and a swollen worker is slow to exit.
    workerIdleMemoryLimit: '512MB',
};
