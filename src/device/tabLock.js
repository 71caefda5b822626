// A phone runs one copy of the app, so taking turns within it is enough.
export {createTurns as createTabLock} from './turns';
