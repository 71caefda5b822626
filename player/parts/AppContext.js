import {createContext} from 'preact';
import {useContext} from 'preact/hooks';

export const AppContext = createContext(null);

/** The services, and the store's present `state`. */
export const useApp = () => useContext(AppContext);
