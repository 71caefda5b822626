import {MainBundlePath} from '@dr.pogodin/react-native-fs';
import {Platform, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';

// A bundled file, since Android can show a large HTML string as a blank page.
const SOURCE = {uri: Platform.OS === 'android' ? 'file:///android_asset/map.html' : encodeURI(`file://${MainBundlePath}/map.html`)};

// An address outside this list would be opened in the browser, so all pass it and isOwnPage refuses them.
const ANY_ORIGIN = ['*'];

const isOwnPage = ({url}) => url.startsWith('file://') && url.endsWith('/map.html');

/** The map page. `ref` gets `postMessage(text)`; `onGone` fires when the system has ended the page's process. */
export const MapFrame = ({ref, label, onMessage, onGone}) => (
    <WebView
        ref={ref}
        source={SOURCE}
        accessibilityLabel={label}
        originWhitelist={ANY_ORIGIN}
        onShouldStartLoadWithRequest={isOwnPage}
        onMessage={({nativeEvent}) => onMessage(nativeEvent.data)}
        onContentProcessDidTerminate={onGone}
        onRenderProcessGone={onGone}
        nestedScrollEnabled
        scrollEnabled={false}
        bounces={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        allowsLinkPreview={false}
        automaticallyAdjustContentInsets={false}
        textZoom={100}
        style={styles.page}
    />
);

const styles = StyleSheet.create({
    page: {flex: 1, backgroundColor: 'transparent'},
});
