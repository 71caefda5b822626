// Everything that only a signed-in user sees. A browser loads it after Sign-in, so import it through useSignedIn alone.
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
import {TeamScreen} from '../Screens/TeamScreen';
import {VerifyScreen} from '../Screens/VerifyScreen';

export const SCREENS = {
    EventList: EventListScreen,
    EventForm: EventFormScreen,
    EventHome: EventHomeScreen,
    Members: MembersScreen,
    Team: TeamScreen,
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
export const NEEDED_RIGHTS = {
    Members: null,
    OfflineRegions: null,
    EventForm: 'manageEvent',
    Team: 'managePlayers',
    JoinCodes: 'issueCodes',
    QrIssue: 'issueCodes',
    Code: 'issueCodes',
    MissionForm: 'manageMissions',
    MissionImport: 'manageMissions',
    Layers: 'manageLayers',
};

export const guardScreen = ({route: {name, params}, children}) =>
    name in NEEDED_RIGHTS && params?.eventId ? (
        <EventAccess eventId={params.eventId} action={NEEDED_RIGHTS[name]}>
            {children}
        </EventAccess>
    ) : (
        children
    );

export const Overlays = () => (
    <>
        <LocationPrompts />
        <MissionAlerts />
        <PushMessages />
    </>
);
