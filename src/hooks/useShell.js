import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {selectReady, selectSettings, selectUser} from '../reducers/selectors';
import {THEMES} from '../Styles';

/** What the navigator needs to know before any screen shows. */
export const useShell = () => {
    const systemScheme = useColorScheme();
    const chosen = useSelector((state) => selectSettings(state).theme);
    const ready = useSelector(selectReady);
    const userId = useSelector((state) => selectUser(state)?.id);

    return {theme: THEMES[chosen] ?? THEMES[systemScheme] ?? THEMES.light, ready, userId};
};
