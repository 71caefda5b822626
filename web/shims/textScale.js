// A phone scales text by a system setting. These twins follow the browser's font size in the same way.
import {StyleSheet, Text as WebText, TextInput as WebTextInput, useWindowDimensions as useWebWindow} from 'react-native-web';

const USUAL_FONT_PX = 16;
const fontScale = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX);

const scaled =
    (Plain) =>
    ({allowFontScaling = true, maxFontSizeMultiplier = Infinity, style, ...rest}) => {
        const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
        const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};

        return <Plain style={[style, fontSize && {fontSize: fontSize * scale}, lineHeight && {lineHeight: lineHeight * scale}]} {...rest} />;
    };

export const Text = fontScale > 1 ? scaled(WebText) : WebText;

export const TextInput = fontScale > 1 ? Object.assign(scaled(WebTextInput), {State: WebTextInput.State}) : WebTextInput;

export const useWindowDimensions = () => ({...useWebWindow(), fontScale});
