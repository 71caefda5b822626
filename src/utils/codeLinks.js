// A code travels in a link's fragment, which a browser never sends to a server or a proxy's log.

const PHONE_APP = 'tacticalevent://';
const LINK = /^([^#\s]*)#invite=([\w-]{1,64})$/;

export const inviteLink = (serverUrl, code) => `${serverUrl}/#invite=${code}`;

/** The same for the installed app, which cannot claim the address of every server. */
export const phoneAppLink = (serverUrl, code) => `${PHONE_APP}invite?server=${encodeURIComponent(serverUrl)}#invite=${code}`;

const serverIn = (address) => {
    const named = address.startsWith(PHONE_APP) && address.match(/[?&]server=([^&]+)/)?.[1];

    try {
        return named ? decodeURIComponent(named) : null;
    } catch {
        return null;
    }
};

/** `{code, server}` of either link, or null. Only the installed app's link names a server. */
export const readInviteLink = (link) => {
    const [, address, code] = link.trim().match(LINK) ?? [];

    return code ? {code, server: serverIn(address)} : null;
};
