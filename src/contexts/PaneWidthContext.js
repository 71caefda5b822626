import {createContext} from 'react';

/** The width of the desk's column that holds a component, or null if it has the whole window. */
export const PaneWidthContext = createContext(null);
