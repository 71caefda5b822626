// What the page keeps on the device: `{orders, membership, joinKey}`. Every tab reads it afresh, so "stop" in one stops all.
const KEY = 'player/v1';

let unstored = null;

export const canStore = () => unstored === null;

export const recall = () => {
    try {
        return unstored ?? {orders: [], membership: null, ...JSON.parse(localStorage.getItem(KEY))};
    } catch {
        return {orders: [], membership: null};
    }
};

export const remember = (changes) => {
    const kept = {...recall(), ...changes};

    try {
        localStorage.setItem(KEY, JSON.stringify(kept));
        unstored = null;
    } catch {
        unstored = kept;
    }
};
