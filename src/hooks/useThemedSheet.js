import {StyleSheet} from 'react-native';
import {useTheme} from './useTheme';

const sheets = {light: new WeakMap(), dark: new WeakMap()};

/** A component's own sheet, built once per theme from `describe(palette)`, which must be a module-level function. */
export const useThemedSheet = (describe) => {
    const {name, palette} = useTheme();

    if (!sheets[name].has(describe)) {
        sheets[name].set(describe, StyleSheet.create(describe(palette)));
    }

    return sheets[name].get(describe);
};
