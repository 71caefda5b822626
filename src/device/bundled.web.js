export const bundled = {
    read: async (name) => {
        const response = await fetch(`/bundled-tiles/${name}`);

        if (!response.ok) {
            throw new Error(`No bundled file ${name}`);
        }

        return new Uint8Array(await response.arrayBuffer());
    },
};
