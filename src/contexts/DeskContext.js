import {createContext} from 'react';

/** What the parts of Event home share (see useDeskChoices). It is null on every other screen. */
export const DeskContext = createContext(null);
