export const playerPageOf = (serverUrl) => `${serverUrl}/play`;

/** The code is in the fragment, which a browser sends to no server and no proxy's log. */
export const joinLink = (playerPage, code) => `${playerPage}/#join=${code}`;
