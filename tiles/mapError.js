/** A fault in what was given to us, worded for whoever runs the command. `kind` and `details` let the app word it for a game master. */
export class MapError extends Error {
    name = 'MapError';

    constructor(message, {kind = 'unreadable', details, ...options} = {}) {
        super(message, options);
        Object.assign(this, {kind, details});
    }
}
