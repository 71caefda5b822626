import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 30000});

const {warn} = console;

// react-native-modal still uses it.
console.warn = (...parts) => String(parts[0]).startsWith('InteractionManager has been deprecated') || warn(...parts);

// A real server answers when it likes, so updates cannot be wrapped in act().
beforeEach(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
});
