import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {offsetM} from '../../../rules/geo';
import {NO_FILTER, isFiltering, matchesFilter} from '../../utils/people';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {useFollowMe} from './useFollowMe';
import {useSquadMembers} from './useSquads';
import {TEXT_LIMITS, TOUCH} from '../../Styles';
import {IconAction} from '../IconAction/IconAction';
import {MapOptions} from './MapOptions';
import {MapView} from '../MapView/MapView';
import {MarkerPicker} from './MarkerPicker';
import {PeopleCounts} from './PeopleCounts';
import {PeopleFinder} from './PeopleFinder';
import {PersonCard} from './PersonCard';

const MARGIN = 10;
const TOOL_GAP = 8;
const COMPASS_ROOM = 70;
const START_RADIUS_M = 150;

const boxAround = (place) => [-START_RADIUS_M, START_RADIUS_M].map((metres) => offsetM(place, metres, metres)).flatMap(({lat, lng}) => [lng, lat]);

/** The map with people on it, and its controls. Positions are asked for only while it is `onScreen`. It can open on the person `startAt`. */
export const LiveMap = ({eventId, onScreen, startAt, objectives, sides, layers, hasPlanned, onShowLayer, onOpenMission, onDownload, onEditLayers}) => {
    const {t} = useTranslation('map');
    const map = useRef(null);
    const {me, following, locate, follow, stopFollowing} = useFollowMe(onScreen);
    const [counts, setCounts] = useState({live: 0, stale: 0, hidden: 0});
    const [chosenFilter, setFilter] = useState(NO_FILTER);
    const filter = useSquadMembers(eventId, chosenFilter);
    const [selectedId, setSelectedId] = useState(startAt?.membershipId ?? null);
    const [fit] = useState(() => startAt && boxAround(startAt));
    const [height, setHeight] = useState(Infinity);
    const [cardHeight, setCardHeight] = useState(0);
    const [panel, setPanel] = useState(null);
    const sought = useRef(null);

    // The first card's height is known only after the map has set off, so the person is centred again above it.
    useEffect(() => {
        if (sought.current) {
            map.current.show(sought.current);
            sought.current = null;
        }
    }, [cardHeight]);

    const closePanel = () => setPanel(null);

    const select = ({membershipId}) => {
        closePanel();
        setSelectedId(membershipId);
    };

    const goTo = (person) => {
        setFilter(matchesFilter(person, filter) ? filter : NO_FILTER);
        stopFollowing();
        select(person);
        map.current.show(person);
        sought.current = cardHeight === 0 ? person : null;
    };

    const openMission = ({missionId}) => {
        closePanel();
        onOpenMission(missionId);
    };

    const handleMarkers = (hit) => {
        if (hit.membershipIds.length + hit.objectives.length > 1) {
            setPanel({name: 'picker', hit});
        } else if (hit.objectives.length > 0) {
            openMission(hit.objectives[0]);
        } else {
            setSelectedId(hit.membershipIds[0]);
        }
    };

    const fitField = () => {
        stopFollowing();
        map.current.goHome();
    };

    const coveredHeight = selectedId ? cardHeight : 0;
    // On a small phone, or with large text, a card would push the upper buttons onto the compass.
    const hasRoomFor = (tools) => !selectedId || height - cardHeight - MARGIN - COMPASS_ROOM >= tools * (TOUCH + TOOL_GAP);

    return (
        <View style={styles.fill} onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
            <TextLimitContext value={TEXT_LIMITS.pinned}>
                <MapView
                    ref={map}
                    {...{eventId, objectives, layers, filter, fit, selectedId, me, coveredHeight}}
                    people={onScreen}
                    follow={following}
                    explainFeatures
                    onCounts={setCounts}
                    onFollowEnd={stopFollowing}
                    onMarkersPress={handleMarkers}
                    onMapPress={() => setSelectedId(null)}
                    style={styles.fill}
                />
                <View style={styles.top}>
                    <PeopleCounts
                        counts={counts}
                        filtered={isFiltering(filter)}
                        onPress={() => setPanel({name: 'people'})}
                        onClearFilter={() => setFilter(NO_FILTER)}
                    />
                </View>
                <View style={[styles.tools, {bottom: coveredHeight + MARGIN}]}>
                    {hasRoomFor(3) && <IconAction raised icon="layers-outline" label={t('options')} onPress={() => setPanel({name: 'options'})} />}
                    {hasRoomFor(2) && <IconAction raised icon="fit-to-screen-outline" label={t('fit')} onPress={fitField} />}
                    <IconAction
                        raised
                        role="switch"
                        aria-checked={following}
                        selected={following}
                        icon={following ? 'crosshairs-gps' : 'crosshairs'}
                        label={t('follow')}
                        onPress={following ? stopFollowing : follow}
                    />
                </View>
                {selectedId ? (
                    <View style={styles.card} onLayout={({nativeEvent}) => setCardHeight(Math.round(nativeEvent.layout.height))}>
                        <PersonCard eventId={eventId} membershipId={selectedId} sides={sides} me={me} onLocate={locate} onClose={() => setSelectedId(null)} />
                    </View>
                ) : null}
                {panel?.name === 'options' ? (
                    <MapOptions {...{eventId, layers, hasPlanned, sides, onShowLayer, onDownload, onEditLayers}} onClose={closePanel} />
                ) : null}
                {panel?.name === 'people' ? <PeopleFinder {...{eventId, sides, filter}} onFilter={setFilter} onPick={goTo} onClose={closePanel} /> : null}
                {panel?.name === 'picker' ? (
                    <MarkerPicker {...{eventId, sides}} {...panel.hit} onPerson={select} onObjective={openMission} onClose={closePanel} />
                ) : null}
            </TextLimitContext>
        </View>
    );
};

const styles = StyleSheet.create({
    fill: {flex: 1},
    // Level with the page's compass, and clear of it and of the grid's numbers above.
    top: {position: 'absolute', top: 20, left: MARGIN, right: TOUCH + 2 * MARGIN, alignItems: 'flex-start', pointerEvents: 'box-none'},
    tools: {position: 'absolute', right: MARGIN, gap: TOOL_GAP, pointerEvents: 'box-none'},
    card: {position: 'absolute', left: 0, bottom: 0, width: '100%', maxWidth: 480, padding: 4},
});
