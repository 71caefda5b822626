import {Platform} from 'react-native';
import {MainBundlePath, readFile, readFileAssets} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';

/** The files of public/tiles, which both native builds copy into the app. */
export const bundled = {
    read: async (name) =>
        toByteArray(await (Platform.OS === 'android' ? readFileAssets(`tiles/${name}`, 'base64') : readFile(`${MainBundlePath}/tiles/${name}`, 'base64'))),
};
