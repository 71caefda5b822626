import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

export const keychain = {
    read: async (key) => {
        const credentials = await getGenericPassword({service: key});

        return credentials ? credentials.password : null;
    },
    write: async (key, secret) => {
        // Readable in a locked pocket, for background sharing, and never restored onto another phone.
        const stored = await setGenericPassword('session', secret, {service: key, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY});

        if (!stored) {
            throw new Error('The keychain refused the secret');
        }
    },
    remove: async (key) => {
        await resetGenericPassword({service: key});
    },
};
