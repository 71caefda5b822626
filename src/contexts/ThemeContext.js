import {createContext} from 'react';
import {THEMES} from '../Styles';

export const ThemeContext = createContext(THEMES.light);
