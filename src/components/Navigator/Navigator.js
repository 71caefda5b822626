import {useMemo} from 'react';
import {StatusBar, View} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ThemeContext} from '../../contexts/ThemeContext';
import {useKeptScreens} from './useKeptScreens';
import {useShell} from './useShell';
import {EventAccess} from '../EventAccess/EventAccess';
import {LocationPrompts} from '../Location/LocationPrompts';
import {MissionAlerts} from '../Missions/MissionAlerts';
import {PushMessages} from '../PushMessages/PushMessages';
import {CodeScreen} from '../Screens/CodeScreen';
import {DeleteAccountScreen} from '../Screens/DeleteAccountScreen';
import {EventFormScreen} from '../Screens/EventFormScreen';
import {EventHomeScreen} from '../Screens/EventHomeScreen';
import {EventListScreen} from '../Screens/EventListScreen';
import {JoinCodesScreen} from '../Screens/JoinCodesScreen';
import {LayersScreen} from '../Screens/LayersScreen';
import {MembersScreen} from '../Screens/MembersScreen';
import {MissionDetailScreen} from '../Screens/MissionDetailScreen';
import {MissionFormScreen} from '../Screens/MissionFormScreen';
import {MissionImportScreen} from '../Screens/MissionImportScreen';
import {OfflineRegionsScreen} from '../Screens/OfflineRegionsScreen';
import {OutboxScreen} from '../Screens/OutboxScreen';
import {QrIssueScreen} from '../Screens/QrIssueScreen';
import {SettingsScreen} from '../Screens/SettingsScreen';
import {SignInScreen} from '../Screens/SignInScreen';
import {VerifyScreen} from '../Screens/VerifyScreen';
import {Toasts} from '../Toasts/Toasts';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back, and so would a drag of the map. The swipe from the edge stays.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const SIGNED_OUT = {SignIn: SignInScreen};

const SIGNED_IN = {
    EventList: EventListScreen,
    EventForm: EventFormScreen,
    EventHome: EventHomeScreen,
    Members: MembersScreen,
    JoinCodes: JoinCodesScreen,
    MissionDetail: MissionDetailScreen,
    MissionForm: MissionFormScreen,
    MissionImport: MissionImportScreen,
    QrIssue: QrIssueScreen,
    Code: CodeScreen,
    Verify: VerifyScreen,
    Layers: LayersScreen,
    OfflineRegions: OfflineRegionsScreen,
    Outbox: OutboxScreen,
    Settings: SettingsScreen,
    DeleteAccount: DeleteAccountScreen,
};

// What a screen of an event needs beyond membership. Event home, Mission detail and Verify word their own loss.
const NEEDED_RIGHTS = {
    Members: null,
    OfflineRegions: null,
    EventForm: 'manageEvent',
    JoinCodes: 'issueCodes',
    QrIssue: 'issueCodes',
    Code: 'issueCodes',
    MissionForm: 'manageMissions',
    MissionImport: 'manageMissions',
    Layers: 'manageLayers',
};

const guardScreen = ({route: {name, params}, children}) =>
    name in NEEDED_RIGHTS && params?.eventId ? (
        <EventAccess eventId={params.eventId} action={NEEDED_RIGHTS[name]}>
            {children}
        </EventAccess>
    ) : (
        children
    );

const Screens = ({userId, theme}) => {
    const {ready, ...kept} = useKeptScreens(userId, NEEDED_RIGHTS);
    const navigationTheme = useMemo(() => ({...DefaultTheme, dark: theme.dark, colors: {...DefaultTheme.colors, background: theme.palette.page}}), [theme]);

    return (
        ready && (
            <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}} {...kept}>
                <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guardScreen}>
                    {Object.entries(userId ? SIGNED_IN : SIGNED_OUT).map(([name, component]) => (
                        <Stack.Screen key={name} name={name} component={component} />
                    ))}
                </Stack.Navigator>
                {userId && (
                    <>
                        <LocationPrompts />
                        <MissionAlerts />
                        <PushMessages />
                    </>
                )}
            </NavigationContainer>
        )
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
                            <Screens userId={userId} theme={theme} />
                        </Toasts>
                    )}
                </View>
            </SafeAreaProvider>
        </ThemeContext>
    );
};
