import {chooseFile} from './chooseFile.web';
import {compressPhoto, fitPhoto} from './photo';

// Drawing the pixels afresh leaves the camera's EXIF data behind.
const toJpeg = async (file) => {
    const image = await createImageBitmap(file);
    const canvas = Object.assign(document.createElement('canvas'), fitPhoto(image));

    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    image.close();

    return compressPhoto(async (quality) => {
        const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality / 100));

        return new Uint8Array(await blob.arrayBuffer());
    });
};

/** A browser has no viewfinder of ours: it hands over to the system's camera, which also works on plain HTTP. */
export const camera = {
    Viewfinder: null,
    takeWithSystemCamera: async () => {
        const file = await chooseFile({accept: 'image/*', capture: 'environment'});

        return file && toJpeg(file);
    },
};
