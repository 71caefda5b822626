import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 30000});

// React notes the stack at each element that it creates, and Jest has stacks 100 calls deep.
Error.stackTraceLimit = 5;

// React reads this clock for each component, and the preset's mock of it keeps every call.
performance.now = Date.now;

const {warn} = console;

// react-native-modal still uses it.
console.warn = (...parts) => String(parts[0]).startsWith('InteractionManager has been deprecated') || warn(...parts);

// A real server answers when it likes, so updates cannot be wrapped in act().
beforeEach(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
});
