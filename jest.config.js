module.exports = {
    preset: '@react-native/jest-preset',
    testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
    testTimeout: 60000,
};
