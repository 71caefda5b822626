import {use} from 'react';
import {Text as PlainText} from 'react-native';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {useTheme} from '../../hooks/useTheme';

/** `variant` is body, strong, title, caption or label (small caps). `tone` is an ink of the palette. */
export const Text = ({variant = 'body', tone = variant === 'caption' ? 'secondary' : 'text', center = false, style, ...rest}) => {
    const {palette, type} = useTheme();
    const limit = use(TextLimitContext);

    return <PlainText maxFontSizeMultiplier={limit} style={[type[variant], {color: palette[tone]}, center && {textAlign: 'center'}, style]} {...rest} />;
};
