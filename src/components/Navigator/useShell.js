import {useEffect} from 'react';
import {useColorScheme} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectReady, selectSettings, selectUser} from '../../reducers/selectors';
import {THEMES} from '../../Styles';

/** What the navigator needs to know before any screen shows. */
export const useShell = () => {
    const systemScheme = useColorScheme();
    const chosen = useSelector((state) => selectSettings(state).theme);
    const ready = useSelector(selectReady);
    const userId = useSelector((state) => selectUser(state)?.id);
    const {language} = useTranslation().i18n;

    // A browser picks its screen reader's voice and its spelling check by this.
    useEffect(() => {
        globalThis.document?.documentElement.setAttribute('lang', language);
    }, [language]);

    return {theme: THEMES[chosen] ?? THEMES[systemScheme] ?? THEMES.light, ready, userId};
};
