import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';
import {useNavigation} from '@react-navigation/native';

/** Gives Android's and the browser's Back button to `onBack` while this screen is in front. */
export const useSystemBack = (enabled, onBack) => {
    const navigation = useNavigation();

    const handle = useEffectEvent(() => {
        const inFront = navigation.isFocused();

        if (inFront) {
            onBack();
        }

        return inFront;
    });

    useEffect(() => {
        const subscription = enabled ? BackHandler.addEventListener('hardwareBackPress', () => handle()) : null;

        return () => subscription?.remove();
    }, [enabled]);
};
