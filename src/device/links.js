import {Linking} from 'react-native';

/** The links that open the app. `subscribe` also gives the one that started it. */
export const links = {
    subscribe: (listener) => {
        const subscription = Linking.addEventListener('url', ({url}) => listener(url));

        Linking.getInitialURL().then((url) => url && listener(url));

        return () => subscription.remove();
    },
    forget: () => {},
    // Only a browser has another app to hand over to.
    openInPhoneApp: null,
};
