import {useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {boxAround} from '../../../rules/boxes';
import {NO_FILTER, isFiltering, matchesFilter} from '../../utils/people';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {useFollowMe} from './useFollowMe';
import {useSquadMembers} from './useSquads';
import {TEXT_LIMITS, TOUCH} from '../../Styles';
import {Button} from '../Button/Button';
import {IconAction} from '../IconAction/IconAction';
import {GoToDialog} from './GoToDialog';
import {MapOptions} from './MapOptions';
import {MapView} from '../MapView/MapView';
import {MarkerPicker} from './MarkerPicker';
import {PeopleCounts} from './PeopleCounts';
import {PeopleFinder} from './PeopleFinder';
import {PersonCard} from './PersonCard';
import {PlaceCard} from './PlaceCard';

const MARGIN = 10;
const TOOL_GAP = 8;
const COMPASS_ROOM = 70;
const START_RADIUS_M = 150;

/**
 * The map with people on it, and its controls. Positions are asked for only while it is `onScreen`. It can open on the person `startAt`.
 * `helpMarks` are drawn above all else, and `belowCounts` stands under the people counter.
 * `ref` gets `showPerson(person)`, `showPlace({lat, lng})` and `showArea(bbox)`.
 */
export const LiveMap = ({
    ref,
    eventId,
    onScreen,
    startAt,
    objectives,
    helpMarks,
    belowCounts,
    sides,
    layers,
    hasPlanned,
    onShowLayer,
    onOpenMission,
    onOpenHelpCall,
    onEscape,
    onDownload,
    onEditLayers,
    onEditMap,
}) => {
    const {t} = useTranslation('map');
    const map = useRef(null);
    const [place, setPlace] = useState(null);
    const {me, following, locate, follow, stopFollowing} = useFollowMe(onScreen, Boolean(place));
    const [counts, setCounts] = useState({live: 0, stale: 0, hidden: 0});
    const [chosenFilter, setFilter] = useState(NO_FILTER);
    const filter = useSquadMembers(eventId, chosenFilter);
    const [selectedId, setSelectedId] = useState(startAt?.membershipId ?? null);
    const [fit] = useState(() => (startAt?.lat === undefined ? undefined : boxAround([startAt], START_RADIUS_M)));
    const [height, setHeight] = useState(Infinity);
    const [cardHeight, setCardHeight] = useState(0);
    const [panel, setPanel] = useState(null);
    const [hasGap, setHasGap] = useState(false);
    const sought = useRef(null);
    const marks = useMemo(() => (place ? [{id: 'place', kind: 'place', label: '', destination: true, ...place}, ...helpMarks] : helpMarks), [place, helpMarks]);

    // The first card's height is known only after the map has set off, so its subject is centred again above it.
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

    const moveTo = (target) => {
        stopFollowing();
        map.current.show(target);
        sought.current = cardHeight === 0 ? target : null;
    };

    const goToPerson = (person) => {
        setFilter(matchesFilter(person, filter) ? filter : NO_FILTER);
        select(person);
        moveTo(person);
    };

    const goToPlace = (typed) => {
        closePanel();
        setSelectedId(null);
        setPlace(typed);
        moveTo(typed);
    };

    const showArea = (bbox) => {
        stopFollowing();
        map.current?.showArea(bbox);
    };

    useImperativeHandle(ref, () => ({showPerson: goToPerson, showPlace: moveTo, showArea}));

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

    const hasCard = Boolean(selectedId || place);
    const coveredHeight = hasCard ? cardHeight : 0;
    // On a small phone, or with large text, a card would push the upper buttons onto the compass.
    const hasRoomFor = (tools) => !hasCard || height - cardHeight - MARGIN - COMPASS_ROOM >= tools * (TOUCH + TOOL_GAP);

    return (
        <View style={styles.fill} onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
            <TextLimitContext value={TEXT_LIMITS.pinned}>
                <MapView
                    ref={map}
                    {...{eventId, objectives, marks, layers, filter, fit, selectedId, me, coveredHeight}}
                    people={onScreen}
                    follow={following}
                    explainFeatures
                    onCounts={setCounts}
                    onGap={setHasGap}
                    onFollowEnd={stopFollowing}
                    onEscape={onEscape}
                    onMarkersPress={handleMarkers}
                    onMarkPress={({id, kind}) => (kind === 'place' ? setSelectedId(null) : onOpenHelpCall(id))}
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
                    {belowCounts}
                </View>
                {hasGap && onEditMap && !coveredHeight ? (
                    <View style={styles.offer}>
                        <Button icon="map-plus" label={t('ownMap:offer')} onPress={onEditMap} />
                    </View>
                ) : null}
                <View style={[styles.tools, {bottom: coveredHeight + MARGIN}]}>
                    {hasRoomFor(4) && <IconAction raised icon="map-marker-distance" label={t('help:goTo.title')} onPress={() => setPanel({name: 'goTo'})} />}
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
                {hasCard ? (
                    <View style={styles.card} onLayout={({nativeEvent}) => setCardHeight(Math.round(nativeEvent.layout.height))}>
                        {selectedId ? (
                            <PersonCard {...{eventId, sides, me}} membershipId={selectedId} onLocate={locate} onClose={() => setSelectedId(null)} />
                        ) : (
                            <PlaceCard place={place} me={me} onLocate={locate} onClose={() => setPlace(null)} />
                        )}
                    </View>
                ) : null}
                {panel?.name === 'options' ? (
                    <MapOptions {...{eventId, layers, hasPlanned, sides, onShowLayer, onDownload, onEditLayers, onEditMap}} onClose={closePanel} />
                ) : null}
                {panel?.name === 'people' ? <PeopleFinder {...{eventId, sides, filter}} onFilter={setFilter} onPick={goToPerson} onClose={closePanel} /> : null}
                {panel?.name === 'goTo' ? <GoToDialog eventId={eventId} fallbackNear={me ?? undefined} onGo={goToPlace} onClose={closePanel} /> : null}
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
    // Above the page's "No map data here" and its scale bar.
    offer: {position: 'absolute', left: MARGIN, right: TOUCH + 2 * MARGIN, bottom: 2 * TOUCH, alignItems: 'flex-start', pointerEvents: 'box-none'},
    tools: {position: 'absolute', right: MARGIN, gap: TOOL_GAP, pointerEvents: 'box-none'},
    card: {position: 'absolute', left: 0, bottom: 0, width: '100%', maxWidth: 480, padding: 4},
});
