// A JavaScript context with only the globals that Hermes and React Native give an app. It is still V8, so it shows what is missing, not what Hermes does differently.
import {readFileSync} from 'node:fs';
import {createContext, runInContext} from 'node:vm';

// Some of these are in the newest Hermes, but the app should not depend on them.
const MISSING = [
    ...['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator'],
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale', 'supportedValuesOf'].map((name) => `Intl.${name}`),
    ...['DateTimeFormat.prototype.formatRange', 'NumberFormat.prototype.formatToParts'].map((name) => `Intl.${name}`),
    ...['Array.prototype.toSorted', 'Array.fromAsync', 'Object.groupBy', 'Map.groupBy'],
];

/** `onFault` gets whatever the app throws, or logs as an error. `callable` fills with the modules that native code may call. */
export const createEngine = ({nativeModules, uiManager, onFault}) => {
    const callable = {};
    const timers = new Map();
    let lastTimer = 0;

    // A phone's timers are numbers, and Node's are objects.
    const timer =
        (start) =>
        (work, delayMs, ...values) => {
            timers.set(++lastTimer, start(work, delayMs, ...values));

            return lastTimer;
        };
    const clear = (id) => clearTimeout(timers.get(id));

    const context = createContext({
        atob,
        btoa,
        TextEncoder,
        setTimeout: timer(setTimeout),
        setInterval: timer(setInterval),
        requestAnimationFrame: (work) => timer(setTimeout)(() => work(performance.now()), 16),
        clearTimeout: clear,
        clearInterval: clear,
        cancelAnimationFrame: clear,
        nativeModuleProxy: nativeModules,
        nativeFabricUIManager: uiManager,
        nativePerformanceNow: () => performance.now(),
        nativeLoggingHook: (message, level) => level >= 3 && onFault(new Error(message)),
        HermesInternal: {hasPromise: () => true},
        RN$Bridgeless: true,
        RN$registerCallableModule: (name, load) => Object.defineProperty(callable, name, {get: load, configurable: true}),
        __nativeComponentRegistry__hasComponent: () => true,
    });

    runInContext(MISSING.map((path) => `delete globalThis.${path};`).join(''), context);

    return {context, callable, load: (script) => runInContext(readFileSync(script, 'utf8'), context, {filename: script})};
};
