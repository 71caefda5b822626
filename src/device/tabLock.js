// A phone runs one copy of the app, so a lock within it is enough.
export {createLocalLock as createTabLock} from './localLock';
