import {chooseFile} from './chooseFile.web';

const DOWNLOAD_START_MS = 60000;

export const documents = {
    pick: async () => {
        const file = await chooseFile();

        return file && {name: file.name, size: file.size, part: file};
    },
    save: async ({name, type, text, bytes}) => {
        const href = URL.createObjectURL(new Blob([bytes ?? text], {type}));

        Object.assign(document.createElement('a'), {href, download: name}).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);

        return true;
    },
};
