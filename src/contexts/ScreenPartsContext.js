import {createContext} from 'react';

/** What the navigator adds to a screen: a `control` at the end of its header, and `bands` below it. */
export const ScreenPartsContext = createContext({control: null, bands: null});
