// A Jest set-up file. The native libraries throw when they are imported without a phone, so App.js gets the fake device.
jest.mock('../../src/device/index.js', () => ({createDevice: require('./fakeDevice.js').createFakeDevice}));
