// Per tab, so that one laptop can be signed in as several people.
export const keychain = {
    read: async (key) => sessionStorage.getItem(key),
    write: async (key, secret) => sessionStorage.setItem(key, secret),
    remove: async (key) => sessionStorage.removeItem(key),
};
