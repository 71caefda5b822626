import {createLocation} from '../../src/device/location.web.js';

const stored = new Map();
let answer;

// Safari, which reports "prompt" whatever the user has answered.
beforeAll(() => {
    global.isSecureContext = true;
    global.localStorage = {getItem: (key) => stored.get(key) ?? null, setItem: (key, value) => stored.set(key, String(value))};
    global.navigator = {
        permissions: {query: async () => ({state: 'prompt'})},
        geolocation: {getCurrentPosition: (succeed, fail) => (answer === 'allow' ? succeed({coords: {}, timestamp: 0}) : fail({code: 1}))},
    };
});

test('a browser’s permission is remembered through a reload, until it is refused', async () => {
    expect(await createLocation().permission()).toBe('denied');

    answer = 'allow';
    expect(await createLocation().requestPermission()).toBe('granted');
    expect(await createLocation().permission()).toBe('granted');

    answer = 'refuse';
    expect(await createLocation().requestPermission()).toBe('denied');
    expect(await createLocation().permission()).toBe('denied');
});
