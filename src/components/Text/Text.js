import {use} from 'react';
import {PixelRatio, Text as PlainText, Platform} from 'react-native';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {useTheme} from '../../hooks/useTheme';

/** `variant` is body, strong, title, caption or label (small caps). `tone` is an ink of the palette. `limit` is the most that it grows with the system's text size. */
export const Text = ({variant = 'body', tone = variant === 'caption' ? 'secondary' : 'text', center = false, limit, style, ...rest}) => {
    const {palette, type} = useTheme();
    const mostScale = limit ?? use(TextLimitContext);
    // Android limits the letters but not a given line height, which would go on growing around them.
    const fontsOwnHeight = Platform.OS === 'android' && PixelRatio.getFontScale() > mostScale;

    return (
        <PlainText
            maxFontSizeMultiplier={mostScale}
            style={[type[variant], {color: palette[tone]}, center && {textAlign: 'center'}, fontsOwnHeight && {lineHeight: undefined}, style]}
            {...rest}
        />
    );
};
