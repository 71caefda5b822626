import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Heading} from '../Heading/Heading';

/** Padded, evenly spaced content, under a heading band if it has a title. */
export const Section = ({title, children}) => {
    const {sheet} = useTheme();

    return (
        <>
            {title ? <Heading text={title} /> : null}
            <View style={sheet.padded}>{children}</View>
        </>
    );
};
