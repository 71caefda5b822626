import {Platform} from 'react-native';
import {CachesDirectoryPath, exists, moveFile, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {errorCodes, pick, saveDocuments} from '@react-native-documents/picker';
import {fromByteArray} from 'base64-js';

const unlessCancelled = async (work, answerIfCancelled) => {
    try {
        return await work();
    } catch (error) {
        if (error?.code === errorCodes.OPERATION_CANCELED) {
            return answerIfCancelled;
        }

        throw error;
    }
};

// iOS deletes its copy of a picked file after about a minute, and an import sends the file again once its preview has been read.
const keepPicked = async (uri, slot) => {
    const kept = `${CachesDirectoryPath}/picked-${slot}`;

    if (await exists(kept)) {
        await unlink(kept);
    }

    await moveFile(decodeURIComponent(uri), kept);

    return `file://${kept}`;
};

export const documents = {
    // Any type may be picked: phones label KML, GPX and GeoJSON unreliably, and the server reads the content.
    // A form that takes two files gives each a `slot`.
    pick: (slot = 'document') =>
        unlessCancelled(async () => {
            const [picked] = await pick({mode: 'import'});
            const name = picked.name ?? 'file';
            const uri = Platform.OS === 'ios' ? await keepPicked(picked.uri, slot) : picked.uri;

            return {name, size: picked.size, part: {uri, name, type: picked.type ?? 'application/octet-stream'}};
        }, null),

    /** Saves `text` or `bytes`. Gives false when the user cancels. */
    save: async ({name, type, text, bytes}) => {
        const fileName = name.replace(/[/\\:]/g, '-');
        const draft = `${CachesDirectoryPath}/${fileName}`;

        await (bytes ? writeFile(draft, fromByteArray(bytes), 'base64') : writeFile(draft, text, 'utf8'));

        try {
            return await unlessCancelled(async () => {
                const sourceUri = `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`;
                const [saved] = await saveDocuments({sourceUris: [sourceUri], fileName, mimeType: type, copy: true});

                if (saved.error) {
                    throw new Error(saved.error);
                }

                return true;
            }, false);
        } finally {
            await unlink(draft);
        }
    },
};
