import {use, useImperativeHandle, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {MAP_PALETTES} from '../../../rules/map/palette';
import {NO_FILTER} from '../../utils/people';
import {HoldPageContext} from '../../contexts/HoldPageContext';
import {useEventMap} from '../../hooks/useEventMap';
import {useMapBridge} from './useMapBridge';
import {DEFAULT_MAP_LAYERS} from '../../hooks/useMapLayers';
import {useServices} from '../../hooks/useServices';
import {useSlow} from '../../hooks/useSlow';
import {useTheme} from '../../hooks/useTheme';
import {EmptyState} from '../EmptyState/EmptyState';

const NONE = [];

/**
 * An event's map: the base map and its layer features, with whatever the props add. docs/developers/map-page.md lists them.
 * `ref` gets `goHome()`, `show({lat, lng})` and `showArea(bbox)`.
 */
export const MapView = ({
    ref,
    eventId,
    objectives = NONE,
    marks = NONE,
    people = false,
    filter = NO_FILTER,
    selectedId = null,
    me = null,
    follow = false,
    fit = 'event',
    layers = DEFAULT_MAP_LAYERS,
    boxes = NONE,
    previewFeatures = NONE,
    hiddenFeatureId = null,
    explainFeatures = false,
    draggableObjectives = false,
    drawing = null,
    coveredHeight = 0,
    onDrawingChange,
    onMapPress,
    onMarkersPress,
    onMarkPress,
    onObjectivePress,
    onObjectiveMove,
    onFeaturePress,
    onCameraChange,
    onCounts,
    onGap,
    onFollowEnd,
    onEscape,
    style,
}) => {
    const {t} = useTranslation('map');
    const {MapFrame} = useServices().device;
    const {name: theme, palette} = useTheme();
    const holdPage = use(HoldPageContext);
    const {features: allFeatures, factionColors, orgaColor} = useEventMap(eventId);
    const features = useMemo(() => allFeatures.filter(({id}) => id !== hiddenFeatureId), [allFeatures, hiddenFeatureId]);
    const texts = useMemo(() => t('page', {returnObjects: true}), [t]);

    const handlePress = ({place, membershipIds, objectiveIds, featureIds, markIds = NONE}) => {
        const pressed = objectives.filter(({id}) => objectiveIds.includes(id));
        const mark = marks.find(({id}) => markIds.includes(id));

        if (onMarkPress && mark) {
            onMarkPress(mark);
        } else if (onMarkersPress && membershipIds.length + pressed.length > 0) {
            onMarkersPress({membershipIds, objectives: pressed});
        } else if (onObjectivePress && pressed.length > 0) {
            onObjectivePress(pressed[0]);
        } else if (onFeaturePress && featureIds.length > 0) {
            onFeaturePress(featureIds[0]);
        } else {
            onMapPress?.(place);
        }
    };

    const {bridge, state, restart, frameKey, frameProps} = useMapBridge({
        eventId,
        people,
        filter,
        scene: {
            ...{theme, texts, layers, features, explainFeatures, factionColors, orgaColor, coveredHeight},
            ...{objectives, marks, draggableObjectives, selectedId, me, follow, fit, boxes, previewFeatures},
            drawing: drawing && {mode: drawing.mode, geometry: drawing.geometry ?? null},
        },
        handlers: {
            press: handlePress,
            drawing: ({geometry, finished}) => onDrawingChange?.(geometry, {finished}),
            camera: ({bbox, zoom, center}) => onCameraChange?.({bbox, zoom, center}),
            objectiveMoved: onObjectiveMove,
            counts: onCounts,
            gap: onGap,
            followEnded: onFollowEnd,
            escape: onEscape,
        },
    });
    const slow = useSlow(state === 'loading');
    const ground = {backgroundColor: MAP_PALETTES[theme].void};

    useImperativeHandle(ref, () => bridge && {goHome: bridge.goHome, show: bridge.show, showArea: bridge.showArea}, [bridge]);

    return (
        <View onTouchStart={holdPage} style={[styles.map, ground, style]}>
            {frameProps && state !== 'failed' ? <MapFrame key={frameKey} label={texts.map} {...frameProps} /> : null}
            {/* The cover also hides the white of a page that is still loading. */}
            {state === 'shown' ? null : (
                <View style={[StyleSheet.absoluteFill, styles.cover, ground]}>
                    {slow ? <ActivityIndicator size="large" color={palette.accent} aria-label={t('common:loading')} /> : null}
                    {state === 'failed' ? (
                        <EmptyState icon="map-marker-alert-outline" text={t('failed')} action={{label: t('common:retry'), onPress: restart}} />
                    ) : null}
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    map: {overflow: 'hidden'},
    cover: {alignItems: 'center', justifyContent: 'center'},
});
