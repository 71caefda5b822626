const {TestEnvironment} = require('jest-environment-node');

/** React Native's test environment, plus the real server. That is ES modules with native addons, so it is loaded outside Jest's sandbox. */
module.exports = class PhoneEnvironment extends TestEnvironment {
    customExportConditions = ['require', 'react-native'];

    async setup() {
        await super.setup();
        this.global.importNatively = (path) => import(path);
    }
};
