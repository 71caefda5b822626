import {setTimeout} from 'node:timers/promises';
import {createNitro} from './camera.js';
import {createEngine} from './engine.js';
import {createNativeModules} from './nativeModules.js';
import {createViews} from './views.js';

const PATIENCE_MS = 60000;

const matches = (wanted, text) => typeof text === 'string' && (typeof wanted === 'string' ? text === wanted : wanted.test(text));

/** Starts a release bundle as a phone would, and gives the means to use it. The first fault in the app fails the step that is waiting. */
export const startBundle = ({script, platform, position, jpeg}) => {
    const faults = [];
    const onFault = (error) => faults.push(error);
    const files = new Map();
    const views = createViews();
    const emit = (...event) => engine.callable.RCTDeviceEventEmitter.emit(...event);
    const engine = createEngine({nativeModules: createNativeModules({platform, files, position, emit, onFault}), uiManager: views.uiManager, onFault});

    const until = async (what, find) => {
        for (const deadline = Date.now() + PATIENCE_MS; faults.length === 0 && Date.now() < deadline; await setTimeout(20)) {
            const found = find();

            if (found) {
                return found;
            }
        }

        const texts = views.all().map(({props}) => props.text);

        throw faults[0] ?? new Error(`Waited in vain for ${what}. The screens say: ${texts.filter(Boolean).join(' | ')}`);
    };

    // The last match is on the screen or dialog in front.
    const view = (what, fits) => until(what, () => views.all().findLast(fits));
    const isEnabled = ({props}) => props.focusable && !props.accessibilityState?.disabled;
    let lastId = 0;

    process.on('unhandledRejection', onFault);
    engine.context.NitroModulesProxy = createNitro(jpeg);
    engine.load(script);
    engine.context.RN$AppRegistry.runApplication('TacticalEventCompanion', {rootTag: 1, initialProps: {}, fabric: true});

    return {
        files,
        see: (text) => view(text, ({props}) => matches(text, props.text)),
        tap: async (label) => {
            views.send(await view(label, (each) => matches(label, each.props.accessibilityLabel) && isEnabled(each)), 'topClick');
            // React draws the result in a later task.
            await setTimeout(20);
        },
        type: async (label, text) =>
            views.send(await view(label, ({name, props}) => /TextInput/.test(name) && props.accessibilityLabel === label), 'topChange', {
                text,
                eventCount: ++lastId,
            }),

        /** Asks as the map page does, and gives the reply. */
        async askFromMap(type, data) {
            const page = await view('the map', ({name}) => name === 'RNCWebView');
            const message = {data: JSON.stringify({type, data, id: ++lastId})};
            const posted = () => views.commands.filter(({name}) => name === 'postMessage').map(({values}) => JSON.parse(values[0]));

            views.send(page, 'topMessage', message);

            return (await until(`a reply to ${type}`, () => posted().find(({id}) => id === lastId))).data;
        },
    };
};
