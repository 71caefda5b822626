import fc from 'fast-check';
import {createChannel} from '../../../rules/map/channel.js';

const SEEDED = {seed: 15, numRuns: 2000};

const link = (handlers) => {
    const app = createChannel({post: (text) => page.receive(text), handlers});
    const page = createChannel({post: (text) => app.receive(text), handlers: {}});

    return {app, page};
};

const never = () => new Promise(() => {});

test('any data arrives as it was sent', async () => {
    const {page} = link({echo: (data) => data});

    await fc.assert(
        fc.asyncProperty(fc.oneof(fc.string({unit: 'binary'}), fc.constant('</script><b>"Łoś"\u2028'), fc.jsonValue()), async (value) => {
            expect(JSON.stringify(await page.ask('echo', value))).toBe(JSON.stringify(value));
        }),
        SEEDED,
    );
});

test('replies find their questions in any order', async () => {
    const answers = [];
    const {page} = link({slow: (name) => new Promise((resolve) => answers.unshift(() => resolve(name)))});
    const replies = Promise.all(['first', 'second', 'third'].map((name) => page.ask('slow', name)));

    answers.forEach((answer) => answer());

    expect(await replies).toEqual(['first', 'second', 'third']);
});

test('a failing handler fails the question', async () => {
    const {page} = link({tile: () => Promise.reject(new Error('Disk unreadable'))});

    await expect(page.ask('tile')).rejects.toThrow('Disk unreadable');
});

test.each([
    ['TimeoutError', (page) => page.ask('tile', null, {timeoutMs: 1})],
    ['AbortError', (page) => page.ask('tile', null, {signal: AbortSignal.timeout(1)})],
])('a question that ends in %s stops the work at the other end', async (name, ask) => {
    let signal;
    const {page} = link({tile: (data, given) => never((signal = given))});

    await expect(ask(page)).rejects.toMatchObject({name});
    expect(signal.aborted).toBe(true);
});

test('after a reset, an answer for the old page does not reach the new one, which reuses its ids', async () => {
    const posted = [];
    const answers = [];
    const app = createChannel({
        post: (text) => posted.push(JSON.parse(text)),
        handlers: {tile: (name) => new Promise((resolve) => answers.push(() => resolve(name)))},
    });

    app.receive(JSON.stringify({type: 'tile', id: 1, data: 'old'}));
    app.reset();
    app.receive(JSON.stringify({type: 'tile', id: 1, data: 'new'}));
    answers.forEach((answer) => answer());
    await new Promise(setImmediate);

    expect(posted).toEqual([{type: 'reply', id: 1, data: 'new'}]);
});

test('noise neither throws nor reaches a handler', async () => {
    const calls = [];
    const {app, page} = link({echo: (data) => calls.push(data)});
    const envelope = fc.record({
        type: fc.oneof(fc.constantFrom('reply', 'cancel', 'constructor', '__proto__', 'toString'), fc.jsonValue()),
        id: fc.jsonValue(),
        data: fc.jsonValue(),
        error: fc.jsonValue(),
    });

    fc.assert(
        fc.property(fc.oneof(fc.anything(), fc.json(), envelope.map(JSON.stringify)), (noise) => app.receive(noise)),
        SEEDED,
    );
    await page.ask('echo', 'still there');

    expect(calls).toEqual(['still there']);
});
