import React, {useImperativeHandle} from 'react';
import {Platform} from 'react-native';
import {openSettings, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {compressPhoto, fitPhoto} from './photo';

// Drawing the pixels afresh leaves the camera's EXIF data behind.
const toJpeg = async (photo) => {
    const held = [photo];
    const hold = (image) => {
        held.push(image);

        return image;
    };

    try {
        const image = hold(await photo.toImageAsync());
        const {width, height} = fitPhoto(image);
        const resized = hold(await image.resizeAsync(width, height));

        return await compressPhoto(async (quality) => new Uint8Array((await resized.toEncodedImageDataAsync('jpg', quality)).buffer).slice());
    } finally {
        // Tens of megabytes of native memory, which the garbage collector is slow to free.
        held.forEach((object) => object.dispose());
    }
};

/** The live picture. Its ref has `capture()`, which gives JPEG bytes. */
const Viewfinder = ({ref, style, onError}) => {
    const output = usePhotoOutput({containerFormat: 'jpeg'});

    useImperativeHandle(ref, () => ({capture: async () => toJpeg(await output.capturePhoto({flashMode: 'off'}, {}))}), [output]);

    return <Camera style={style} device="back" isActive outputs={[output]} onError={onError} />;
};

export const camera = {
    Viewfinder,
    requestPermission: async () => (await request(Platform.OS === 'android' ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED,
    openSettings: () => openSettings('application'),
};
