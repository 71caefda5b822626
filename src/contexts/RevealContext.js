import {createContext} from 'react';

/** `reveal(view)` scrolls the page or dialog around a view until it is in sight. */
export const RevealContext = createContext(undefined);
