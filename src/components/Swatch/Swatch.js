import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

export const Swatch = ({color, size = 18}) => {
    const {palette} = useTheme();

    return <View style={{width: size, height: size, borderRadius: size / 2, backgroundColor: color, borderWidth: 1, borderColor: palette.outline}} />;
};
