import * as contents from './signedIn';

const LOADED = {contents, load: {}};

/** A phone has every screen in its bundle. See the browser's twin. */
export const useSignedIn = () => LOADED;
