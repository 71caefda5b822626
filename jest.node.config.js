// Suites that Node itself imports, as real ES modules. Which folders run is chosen on the command line: see scripts/test.js.
module.exports = {
    testEnvironment: '<rootDir>/__tests__/support/nodeEnvironment.cjs',
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/__tests__/app/'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transform: {'\\.test\\.js$': '<rootDir>/__tests__/support/outsideSandbox.cjs'},
    // This only ends a hang. Each wait has a shorter limit, and names what it waited for.
    testTimeout: 900000,
    // With a limit, even a single run gets a worker, which Jest ends whatever a failed test has left open.
    workerIdleMemoryLimit: '1200MB',
};
