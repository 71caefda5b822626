const {expect} = require('expect');
const {TestEnvironment} = require('jest-environment-node');

/** Lets a test file run outside the sandbox: see outsideSandbox.cjs. It gets an `expect` from outside too, which knows its built-in types. */
module.exports = class NodeEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.importNatively = (url, testFunctions) => {
            Object.assign(globalThis, testFunctions, {expect});

            return import(url);
        };
    }
};
