const FROM_THE_START = {ready: true};

/** A phone has no reload, and starts at the Event list. See the browser's twin. */
export const useKeptScreens = () => FROM_THE_START;
