import {useRef} from 'preact/hooks';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {IconOnlyButton} from '../../parts/Button.js';
import {CodeBands} from '../../parts/CodeBands.js';
import {CodeEntry} from '../../parts/CodeEntry.js';
import {FactionTag} from '../../parts/FactionTag.js';
import {Header} from '../../parts/Header.js';
import {Join} from '../../views/Join.js';
import {Legend} from '../map/Legend.js';
import {MapTab} from '../map/MapTab.js';
import {CeaseFireAlarm} from '../parts/CeaseFireAlarm.js';
import {SafetyBands, NewsBands} from '../parts/GameBands.js';
import {TabBar} from '../parts/TabBar.js';
import {Help} from './Help.js';
import {Me} from './Me.js';
import {Notices, Rules} from './Notices.js';
import {Order} from './Order.js';
import {Orders} from './Orders.js';
import {Pocket} from './Pocket.js';

const Code = () => (
    <main>
        <CodeEntry scanAtOnce />
    </main>
);

// A view with a title lies beneath a tab, and has a way back.
const OPEN_VIEWS = {
    orders: {View: Orders, tab: 'orders'},
    order: {View: Order, tab: 'orders', title: 'order.title'},
    code: {View: Code, title: 'code.title'},
    join: {View: Join, title: 'join.title'},
};

const MEMBER_VIEWS = {
    ...OPEN_VIEWS,
    home: {tab: 'home'},
    legend: {View: Legend, tab: 'home', title: 'map:legend.title'},
    notices: {View: Notices, tab: 'notices'},
    rules: {View: Rules, tab: 'notices', title: 'rules'},
    me: {View: Me, tab: 'me'},
    pocket: {View: Pocket, tab: 'me', title: 'pocket.title'},
    help: {View: Help, tab: 'help', title: 'help.title'},
};

const chooseView = ({route, session, invitation}) => {
    const name = route.view === 'join' && !invitation ? 'home' : route.view;

    return session ? (MEMBER_VIEWS[name] ?? MEMBER_VIEWS.home) : (OPEN_VIEWS[name] ?? OPEN_VIEWS.orders);
};

export const Game = () => {
    const {navigation, state} = useApp();
    const {route, session, membership} = state;
    const {View, tab, title} = chooseView(state);
    const isMapShown = !View;
    // The map starts when it is first shown, and then stays, so that coming back to it is instant.
    const hasMap = useRef(false);

    hasMap.current ||= isMapShown;

    const who = membership && (
        <>
            <span>{membership.callsign}</span> <FactionTag faction={membership.faction} />
        </>
    );

    return (
        <>
            <Header
                title={title ? t(title) : (membership?.eventName ?? t('appName'))}
                subtitle={!title && who}
                back={Boolean(title)}
                action={!title && <IconOnlyButton icon="qrcode-scan" label={t('code.title')} onClick={() => navigation.go('code')} />}
            />
            <div className="bands">
                {session && <SafetyBands />}
                <CodeBands />
                {session && <NewsBands />}
            </div>
            {View && <View key={[route.view, route.id].join()} />}
            {session && hasMap.current && <MapTab key={membership.membershipId} shown={isMapShown} />}
            {session && <TabBar current={tab} />}
            {session && <CeaseFireAlarm />}
        </>
    );
};
