// Stands in for Nitro, through which the camera library reaches its native half. Every photo is the given JPEG.
import {readFileSync} from 'node:fs';

// The stand-in's photo needs no running camera.
const never = () => new Promise(() => {});

export const createNitro = (jpeg) => {
    const {version} = JSON.parse(readFileSync('node_modules/react-native-nitro-modules/package.json', 'utf8'));
    const disposable = (object) => ({...object, dispose: () => {}});
    const subscription = () => ({remove: () => {}});

    const image = disposable({
        width: 4032,
        height: 3024,
        resizeAsync: async () => image,
        toEncodedImageDataAsync: async () => ({buffer: new Uint8Array(jpeg).buffer}),
    });

    const factory = {
        createPhotoOutput: () => ({capturePhoto: async () => disposable({toImageAsync: async () => image})}),
        createPreviewOutput: () => ({}),
        createOrientationManager: () => ({currentOrientation: 'up', startOrientationUpdates: subscription, stopOrientationUpdates: () => {}}),
        createDeviceFactory: never,
        createCameraSession: never,
    };

    return {version, createHybridObject: () => factory};
};
