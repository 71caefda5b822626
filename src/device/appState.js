import {AppState} from 'react-native';

// iOS is "inactive" under a system prompt or the control centre, with the app still on screen.
const isOnScreen = (state) => state !== 'background';

// Needs no web twin: react-native-web follows the page's visibility.
export const appState = {
    current: () => isOnScreen(AppState.currentState),
    subscribe: (listener) => {
        const subscription = AppState.addEventListener('change', (state) => listener(isOnScreen(state)));

        return () => subscription.remove();
    },
};
