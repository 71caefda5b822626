import {createContext} from 'react';

/** The `onTouchStart` of a view whose drags must not scroll the page around it. */
export const HoldPageContext = createContext(undefined);
