import pLimit from 'p-limit';
import {serverKey} from './account';

/** One session per server, in the keychain. A token signed out with no connection stays there until the server has revoked it. */
export const createSessions = ({keychain, api}) => {
    const enqueue = pLimit(1);

    const read = async (serverUrl) => {
        const text = await keychain.read(serverKey(serverUrl));

        try {
            return {retired: [], ...JSON.parse(text)};
        } catch {
            return {retired: []};
        }
    };

    const change = (serverUrl, edit) =>
        enqueue(async () => {
            const entry = edit(await read(serverUrl));

            await (entry.token || entry.retired.length > 0
                ? keychain.write(serverKey(serverUrl), JSON.stringify(entry), entry.user?.id)
                : keychain.remove(serverKey(serverUrl)));
        });

    return {
        async current(serverUrl) {
            const {token, user} = await enqueue(() => read(serverUrl));

            return token && user?.id ? {token, user} : null;
        },

        keep: (serverUrl, {token, user}) => change(serverUrl, (entry) => ({...entry, token, user})),
        updateUser: (serverUrl, user) => change(serverUrl, (entry) => (entry.user?.id === user.id ? {...entry, user} : entry)),
        forget: (serverUrl) => change(serverUrl, ({retired}) => ({retired})),
        retire: (serverUrl) => change(serverUrl, ({token, retired}) => ({retired: token ? [...retired, token] : retired})),

        async revokeRetired(serverUrl) {
            for (const token of (await enqueue(() => read(serverUrl))).retired) {
                // The server may have been changed meanwhile, and a token goes to its own only.
                const isDead =
                    api.serverUrl() === serverUrl &&
                    (await api.request({method: 'POST', url: '/auth/sign-out', data: {thisDeviceOnly: true}, token}).then(
                        () => true,
                        ({status}) => status === 401,
                    ));

                if (isDead) {
                    await change(serverUrl, (entry) => ({...entry, retired: entry.retired.filter((other) => other !== token)}));
                }
            }
        },
    };
};
