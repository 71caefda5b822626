import {Text as PlainText} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

/** `variant` is body, strong, title, caption or label (small caps). `tone` is an ink of the palette. */
export const Text = ({variant = 'body', tone = variant === 'caption' ? 'secondary' : 'text', center = false, style, ...rest}) => {
    const {palette, type} = useTheme();

    return <PlainText style={[type[variant], {color: palette[tone]}, center && {textAlign: 'center'}, style]} {...rest} />;
};
