import {Pressable} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

/** Anything that can be tapped: it has a role and shows the press. */
export const Tappable = ({role = 'button', label, disabled = false, style, ...rest}) => {
    const {sheet} = useTheme();

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({pressed}) => [style, pressed && sheet.pressed, disabled && sheet.disabled]}
            {...rest}
        />
    );
};
