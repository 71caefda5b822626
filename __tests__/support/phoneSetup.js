import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 30000});

// A real server answers when it likes, so updates cannot be wrapped in act().
beforeEach(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
});
