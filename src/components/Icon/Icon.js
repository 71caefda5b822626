import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../../hooks/useTheme';

export const Icon = ({name, size = 24, tone = 'text', color}) => {
    const {palette} = useTheme();

    return <MaterialDesignIcons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
};
