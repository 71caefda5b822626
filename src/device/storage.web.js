// AsyncStorage's own browser version never reopens a lost connection. This one uses its database, so records stored through it stay.

import {openStore} from './indexedDb.web';

export const createStorage = () => {
    const transact = openStore('field-control', 'entries');

    const getMany = (keys) =>
        transact('readonly', async (store) => {
            const values = await Promise.all(keys.map((key) => store.get(key)));

            return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
        });

    const setMany = async (entries) => {
        await transact('readwrite', (store) => Promise.all(Object.entries(entries).map(([key, value]) => store.put(value, key))));
    };

    const removeMany = async (keys) => {
        await transact('readwrite', (store) => Promise.all(keys.map((key) => store.delete(key))));
    };

    return {
        getMany,
        setMany,
        removeMany,
        getItem: async (key) => (await getMany([key]))[key],
        setItem: (key, value) => setMany({[key]: value}),
        removeItem: (key) => removeMany([key]),
        getAllKeys: () => transact('readonly', (store) => store.getAllKeys()),
    };
};
