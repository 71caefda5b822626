import {markWholeForm} from './wholeFormEdits';

/**
 * Entry N turns a record of version N + 1 into the next version: `(data, key) => data`.
 * Append one whenever a stored shape changes, and never edit one that has been released.
 */
export const MIGRATIONS = [markWholeForm];
