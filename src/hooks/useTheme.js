import {useContext} from 'react';
import {ThemeContext} from '../contexts/ThemeContext';

/** `{name, dark, palette, sheet, type}`: see src/Styles.js. */
export const useTheme = () => useContext(ThemeContext);
