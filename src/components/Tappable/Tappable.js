import {Pressable} from 'react-native';
import {useSingleTap} from '../../hooks/useSingleTap';
import {useTheme} from '../../hooks/useTheme';

/** Anything that can be tapped: it has a role, shows the press, and takes a double tap as one. */
export const Tappable = ({role = 'button', label, disabled = false, onPress, style, ...rest}) => {
    const {sheet} = useTheme();
    const press = useSingleTap(onPress);

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            onPress={press}
            style={({pressed}) => [style, pressed && sheet.pressed, disabled && sheet.disabled]}
            {...rest}
        />
    );
};
