import {useMemo} from 'react';
import {StatusBar, View} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ThemeContext} from '../../contexts/ThemeContext';
import {useKeptScreens} from './useKeptScreens';
import {useShell} from './useShell';
import {useSignedIn} from './useSignedIn';
import {LoadState} from '../LoadState/LoadState';
import {SignInScreen} from '../Screens/SignInScreen';
import {Toasts} from '../Toasts/Toasts';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back, and so would a drag of the map. The swipe from the edge stays.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const SIGNED_OUT = {SCREENS: {SignIn: SignInScreen}, NEEDED_RIGHTS: {}};

const Screens = ({userId, theme, contents}) => {
    const {SCREENS, NEEDED_RIGHTS, guardScreen, Overlays} = contents;
    const {ready, ...kept} = useKeptScreens(userId, NEEDED_RIGHTS);
    const navigationTheme = useMemo(() => ({...DefaultTheme, dark: theme.dark, colors: {...DefaultTheme.colors, background: theme.palette.page}}), [theme]);

    return (
        ready && (
            <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}} {...kept}>
                <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guardScreen}>
                    {Object.entries(SCREENS).map(([name, component]) => (
                        <Stack.Screen key={name} name={name} component={component} />
                    ))}
                </Stack.Navigator>
                {Overlays && <Overlays />}
            </NavigationContainer>
        )
    );
};

const SignedInScreens = (props) => {
    const {contents, load, retry} = useSignedIn();

    return (
        <LoadState load={load} ready={Boolean(contents)} onRetry={retry}>
            <Screens {...props} contents={contents} />
        </LoadState>
    );
};

export const Navigator = () => {
    const {theme, ready, userId} = useShell();

    return (
        <ThemeContext value={theme}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <View style={theme.sheet.page}>
                    <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} backgroundColor={theme.palette.panel} />
                    {ready && (
                        // Keyed by user, so that no screen, dialog or toast outlives a sign-out.
                        <Toasts key={userId ?? 'nobody'}>
                            {userId ? <SignedInScreens userId={userId} theme={theme} /> : <Screens theme={theme} contents={SIGNED_OUT} />}
                        </Toasts>
                    )}
                </View>
            </SafeAreaProvider>
        </ThemeContext>
    );
};
