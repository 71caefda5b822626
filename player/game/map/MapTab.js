import {useEffect, useState} from 'preact/hooks';
import {MAP_PALETTES} from '../../../rules/map/palette.js';
import {MapFrame} from '../../../src/device/MapFrame.web.js';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Button, IconOnlyButton} from '../../parts/Button.js';
import {EmptyState} from '../../parts/EmptyState.js';
import {Icon} from '../../parts/Icon.js';
import {Note} from '../../parts/Note.js';
import {OrderRow} from '../parts/OrderRow.js';
import {useOrders} from '../parts/useOrders.js';
import {useSharingStatus} from '../parts/useSharingStatus.js';
import {isWaiting, Waiting} from '../parts/Waiting.js';
import {PersonCard} from './PersonCard.js';
import {useMapPage} from './useMapPage.js';
import {useScene} from './useScene.js';

const Loading = () => (
    <div className="map-cover" role="status">
        <div className="spinner" />
        {t('loadingMap')}
    </div>
);

const SharingChip = () => {
    const {navigation} = useApp();
    const {icon, tone, word} = useSharingStatus();

    return (
        <button type="button" className={`chip ${tone}`} onClick={() => navigation.go('me')}>
            <Icon name={icon} />
            {word}
        </button>
    );
};

/** Beneath the map: what was tapped, or else what matters most. */
const Strip = ({picked, onClose}) => {
    const {state} = useApp();
    const orders = useOrders().filter((order) => order.state === 'current');
    const order = orders.find(({key}) => key === picked.orderKey) ?? orders[0];

    if (picked.membershipId) {
        return <PersonCard membershipId={picked.membershipId} onClose={onClose} />;
    }

    return order ? <OrderRow order={order} /> : isWaiting(state) && <Waiting />;
};

const MapWithControls = ({shown}) => {
    const {navigation, locating, state} = useApp();
    const {mapTarget, fixFailure} = state;
    const [picked, setPicked] = useState({});
    const [follow, setFollow] = useState(false);
    const scene = {...useScene(), follow, selectedId: picked.membershipId ?? null, coveredHeight: 0};

    const press = ({membershipIds: [membershipId], objectiveIds}) =>
        setPicked({membershipId, orderKey: scene.objectives.find(({id}) => objectiveIds.includes(id))?.orderKey});

    const {bridge, status, restart, frameKey, frame} = useMapPage({scene, shown, handlers: {press, followEnded: () => setFollow(false)}});
    const isRunning = status === 'shown';

    useEffect(() => {
        if (mapTarget && isRunning) {
            setFollow(false);
            bridge.show(mapTarget);
        }
    }, [mapTarget, isRunning, bridge]);

    const fit = () => {
        setFollow(false);
        bridge.goHome();
    };

    const toggleFollow = () => {
        locating.want('asked', !follow);
        setFollow(!follow);
    };

    return (
        <>
            <div className="map" style={{'--ground': MAP_PALETTES[scene.theme].void}}>
                {bridge && status !== 'failed' && <MapFrame key={frameKey} ref={frame} label={scene.texts.map} onMessage={bridge.receive} />}
                {status === 'loading' && <Loading />}
                {status === 'failed' && (
                    <EmptyState icon="map-marker-alert-outline" text={t('map:failed')} action={<Button label={t('retry')} onClick={restart} />} />
                )}
                <SharingChip />
                {isRunning && (
                    <div className="map-controls">
                        <IconOnlyButton icon="map-legend" label={t('map:legend.title')} onClick={() => navigation.go('legend')} />
                        <IconOnlyButton icon="fit-to-screen-outline" label={t('map:fit')} onClick={fit} />
                        <IconOnlyButton icon="crosshairs-gps" label={t('map:follow')} aria-pressed={follow} onClick={toggleFollow} />
                    </div>
                )}
            </div>
            <div className="strip">
                <Note tone="warning" text={follow && !scene.me && t(fixFailure === 'denied' ? 'sharing.denied' : 'map:noFix')} />
                <Strip picked={picked} onClose={() => setPicked({})} />
            </div>
        </>
    );
};

export const MapTab = ({shown}) => {
    // The bridge gives a page 30 s to start, and on a weak signal the download alone takes longer.
    const {hasMapPage} = useApp().state;

    return (
        <main className="map-tab" hidden={!shown}>
            {hasMapPage ? (
                <MapWithControls shown={shown} />
            ) : (
                <>
                    <div className="map">
                        <Loading />
                        <SharingChip />
                    </div>
                    <div className="strip">
                        <Strip picked={{}} />
                    </div>
                </>
            )}
        </main>
    );
};
