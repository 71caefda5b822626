// A Jest transformer that has Node itself import the test file, in place of Jest's sandbox.
// The sandbox loads the server anew for each file and runs it at half the speed. Outside it, a process loads each module once.
// So test files share their modules: a file undoes what it changes in one, and a shared module declares no hooks as it loads.
const {pathToFileURL} = require('node:url');

exports.process = (_source, path) => ({
    code: `await importNatively(${JSON.stringify(pathToFileURL(path))}, {describe, it, test, beforeAll, beforeEach, afterEach, afterAll, jest: import.meta.jest});`,
});
