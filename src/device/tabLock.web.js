import {createLocalLock} from './localLock';

// Plain HTTP has no Web Locks. Two tabs may then send the same write, and its idempotency key makes that harmless.
export const createTabLock = () => (navigator.locks ? {run: (name, work) => navigator.locks.request(name, () => work())} : createLocalLock());
