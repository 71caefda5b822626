/* global btoa */
import {useEffect, useState} from 'react';
import {StyleSheet, Vibration, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {createSirenSound} from './sirenSound';

// Android waits and vibrates in turn. iOS vibrates for a fixed time, and takes each figure as a pause.
const PATTERN_MS = [0, 700, 500];

// React Native has no sound of its own, and the WebView is here for the map anyway.
const createPage = () => ({html: `<audio autoplay loop src="data:audio/wav;base64,${btoa(String.fromCharCode(...createSirenSound()))}"></audio>`});

/** Sounds at the media volume and vibrates, for as long as it is mounted. */
export const Siren = () => {
    const [page] = useState(createPage);

    useEffect(() => {
        Vibration.vibrate(PATTERN_MS, true);

        return () => Vibration.cancel();
    }, []);

    return (
        <View aria-hidden style={styles.outOfSight}>
            <WebView source={page} originWhitelist={['about:*']} mediaPlaybackRequiresUserAction={false} allowsInlineMediaPlayback ignoreSilentHardwareSwitch />
        </View>
    );
};

const styles = StyleSheet.create({
    outOfSight: {position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none'},
});
