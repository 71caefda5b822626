// Everything that only a signed-in user sees. A browser loads it after Sign-in, so import it through useSignedIn alone.
import {EventAccess} from '../EventAccess/EventAccess';
import {InviteArrival} from '../Events/InviteArrival';
import {HelpAlerts} from '../Help/HelpAlerts';
import {LocationPrompts} from '../Location/LocationPrompts';
import {MissionAlerts} from '../Missions/MissionAlerts';
import {PushMessages} from '../PushMessages/PushMessages';
import {SafetyAlerts} from '../Safety/SafetyAlerts';
import {CodeScreen} from '../Screens/CodeScreen';
import {DeleteAccountScreen} from '../Screens/DeleteAccountScreen';
import {EventCodesScreen} from '../Screens/EventCodesScreen';
import {EventFormScreen} from '../Screens/EventFormScreen';
import {EventHomeScreen} from '../Screens/EventHomeScreen';
import {EventListScreen} from '../Screens/EventListScreen';
import {HelpCallScreen} from '../Screens/HelpCallScreen';
import {HelpCallsScreen} from '../Screens/HelpCallsScreen';
import {JoinCodesScreen} from '../Screens/JoinCodesScreen';
import {LayersScreen} from '../Screens/LayersScreen';
import {LogScreen} from '../Screens/LogScreen';
import {MembersScreen} from '../Screens/MembersScreen';
import {MissionDetailScreen} from '../Screens/MissionDetailScreen';
import {MissionFormScreen} from '../Screens/MissionFormScreen';
import {MissionImportScreen} from '../Screens/MissionImportScreen';
import {NoticesScreen} from '../Screens/NoticesScreen';
import {OfflineRegionsScreen} from '../Screens/OfflineRegionsScreen';
import {OutboxScreen} from '../Screens/OutboxScreen';
import {OutOfBoundsScreen} from '../Screens/OutOfBoundsScreen';
import {OwnHelpCallScreen} from '../Screens/OwnHelpCallScreen';
import {PersonMapScreen} from '../Screens/PersonMapScreen';
import {OwnMapScreen} from '../Screens/OwnMapScreen';
import {PrintScreen} from '../Screens/PrintScreen';
import {QrIssueScreen} from '../Screens/QrIssueScreen';
import {ResultsScreen} from '../Screens/ResultsScreen';
import {RollCallScreen} from '../Screens/RollCallScreen';
import {SettingsScreen} from '../Screens/SettingsScreen';
import {TeamScreen} from '../Screens/TeamScreen';
import {VerifyScreen} from '../Screens/VerifyScreen';
import {EventSafety} from './EventSafety';

export const SCREENS = {
    EventList: EventListScreen,
    EventForm: EventFormScreen,
    EventHome: EventHomeScreen,
    Notices: NoticesScreen,
    RollCall: RollCallScreen,
    PersonMap: PersonMapScreen,
    OwnHelpCall: OwnHelpCallScreen,
    HelpCalls: HelpCallsScreen,
    HelpCall: HelpCallScreen,
    OutOfBounds: OutOfBoundsScreen,
    Members: MembersScreen,
    Team: TeamScreen,
    EventCodes: EventCodesScreen,
    JoinCodes: JoinCodesScreen,
    MissionDetail: MissionDetailScreen,
    MissionForm: MissionFormScreen,
    MissionImport: MissionImportScreen,
    QrIssue: QrIssueScreen,
    Code: CodeScreen,
    Verify: VerifyScreen,
    Layers: LayersScreen,
    OfflineRegions: OfflineRegionsScreen,
    Log: LogScreen,
    Results: ResultsScreen,
    OwnMap: OwnMapScreen,
    Print: PrintScreen,
    Outbox: OutboxScreen,
    Settings: SettingsScreen,
    DeleteAccount: DeleteAccountScreen,
};

// What a screen of an event needs beyond membership. Event home, Mission detail and Verify word their own loss.
export const NEEDED_RIGHTS = {
    Notices: null,
    RollCall: 'sendNotices',
    PersonMap: 'sendNotices',
    OwnHelpCall: null,
    HelpCalls: 'giveHelp',
    HelpCall: 'giveHelp',
    OutOfBounds: 'giveHelp',
    Members: null,
    Log: 'readLog',
    Results: null,
    Print: 'issueCodes',
    OfflineRegions: null,
    EventForm: 'manageEvent',
    Team: 'managePlayers',
    EventCodes: 'issueCodes',
    JoinCodes: 'issueCodes',
    QrIssue: 'issueCodes',
    Code: 'issueCodes',
    MissionForm: 'manageMissions',
    MissionImport: 'manageMissions',
    Layers: 'manageLayers',
    OwnMap: 'manageLayers',
};

const requireAccess = ({name, params}, children) =>
    name in NEEDED_RIGHTS && params?.eventId ? (
        <EventAccess eventId={params.eventId} action={NEEDED_RIGHTS[name]}>
            {children}
        </EventAccess>
    ) : (
        children
    );

export const guardScreen = ({navigation, route, children}) => (
    <EventSafety navigation={navigation} route={route}>
        {requireAccess(route, children)}
    </EventSafety>
);

export const Overlays = () => (
    <>
        <InviteArrival />
        <LocationPrompts />
        <MissionAlerts />
        <PushMessages />
        <HelpAlerts />
        <SafetyAlerts />
    </>
);
