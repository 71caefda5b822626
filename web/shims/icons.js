// The icon library's component, on the cut of its font that scripts/build-icons.js makes.
import {Text} from 'react-native-web';
import glyphs from 'icons-in-use';

export const MaterialDesignIcons = ({name, size, color, ...rest}) => {
    if (!glyphs[name]) {
        // Reported and not thrown, which fails the browser tests and leaves a user's screen working.
        window.reportError(new Error(`The build has no icon "${name}".`));
    }

    return (
        <Text selectable={false} style={{fontFamily: 'MaterialDesignIcons', fontSize: size, color}} {...rest}>
            {glyphs[name] && String.fromCodePoint(glyphs[name])}
        </Text>
    );
};
