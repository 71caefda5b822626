import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {boundsOfFeatures, boxGeometry, sidesOf} from '../../../rules/boxes';
import {eventArea, includesRegion, regionBox, USUAL_ZOOMS, widened} from '../Regions/regionPlan';
import {LIMITS} from '../../../rules/terms';
import {useMapFocus} from '../../hooks/useMapFocus';
import {useMapScope} from '../../hooks/useMapScope';
import {useRegionEstimate, useRegionProblem, useRegions} from '../Regions/useRegions';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {addRegion, removeRegion, resumeRegion} from '../../reducers/regions';
import {selectEvent, selectLayerFeatures, selectMissions} from '../../reducers/selectors';
import {ownMapIn, servesScope} from '../../utils/ownMaps';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {Heading} from '../Heading/Heading';
import {IconAction} from '../IconAction/IconAction';
import {MapView} from '../MapView/MapView';
import {MapWithPanel} from '../MapWithPanel/MapWithPanel';
import {Notice} from '../Notice/Notice';
import {PageScroll} from '../PageScroll/PageScroll';
import {RegionCard} from '../Regions/RegionCard';
import {RegionForm} from '../Regions/RegionForm';
import {Screen} from '../Screen/Screen';
import {Text} from '../Text/Text';

const NO_REGIONS = [];

export const OfflineRegionsScreen = ({route}) => {
    const {eventId} = route.params;
    const {t} = useTranslation('regions');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const toast = useToast();
    const word = useRegionProblem();
    const event = useSelector((state) => selectEvent(state, eventId));
    const features = useSelector((state) => selectLayerFeatures(state, eventId));
    const missions = useSelector((state) => selectMissions(state, eventId));
    const scope = useMapScope(eventId);
    const stored = useRegions();
    const regions = stored ?? NO_REGIONS;
    const eventBox = useMemo(() => eventArea(features, missions) ?? scope.ownMap?.bbox ?? null, [features, missions, scope]);
    const view = useRef(null);
    const [focus, show] = useMapFocus(eventBox ?? 'event');
    const [draft, setDraft] = useState(null);
    const [starting, setStarting] = useState(false);
    const [problem, setProblem] = useState(null);
    const [toDelete, setToDelete] = useState(null);
    const estimate = useRegionEstimate(draft ?? {}, scope);

    const full = regions.length >= LIMITS.regions;
    const eventRegion = eventBox && {name: event.name, bbox: eventBox, ...USUAL_ZOOMS};
    const hasEventArea = Boolean(eventRegion) && regions.some((region) => servesScope(region, scope) && includesRegion(region, eventRegion));
    const defaultName = Array.from({length: LIMITS.regions + 1}, (_, index) => t('defaultName', {number: index + 1})).find((name) =>
        regions.every((region) => region.name !== name),
    );

    const changeDraft = (changes) => {
        setProblem(null);
        setDraft((current) => changes && {...current, ...changes});
    };

    const setBox = (drawn) => {
        const bbox = regionBox(drawn);

        changeDraft({bbox});
        // The form opens with the first box, and takes half of the map's room. The margin keeps the handles clear of the compass.
        if (!draft?.bbox) {
            show(widened(bbox, Math.max(...sidesOf(bbox)) / 4));
        }
    };

    const download = async (area) => {
        setStarting(true);

        const refusal = await dispatch(addRegion({...area, ...ownMapIn(scope, area.bbox)}));

        setStarting(false);
        if (refusal) {
            setProblem(refusal);
        } else {
            changeDraft(null);
            show(area.bbox);
        }
    };

    const isUpdating = ({id}) => starting || regions.some(({replaces}) => replaces === id);
    const update = ({id, name, bbox, minZoom, maxZoom}) => download({name, bbox, minZoom, maxZoom, replaces: id});

    const remove = (id) => {
        setToDelete(null);
        setProblem(null);
        dispatch(removeRegion(id)).catch(() => toast(t('notDeleted'), {tone: 'danger'}));
    };

    const draftFooter = draft && (
        <View style={sheet.wrapping}>
            {draft.bbox && <IconAction raised icon="restore" label={t('drawAgain')} onPress={() => changeDraft({bbox: null})} />}
            <Button grow variant="quiet" label={t('common:cancel')} disabled={starting} onPress={() => changeDraft(null)} />
            {draft.bbox ? (
                <Button
                    grow
                    label={t('download')}
                    busy={starting}
                    disabled={estimate.sizeBytes === undefined || Boolean(estimate.problem)}
                    onPress={() => download({...draft, name: draft.name.trim() || defaultName})}
                />
            ) : (
                <Button grow icon="fit-to-screen-outline" label={t('useView')} onPress={() => view.current && setBox(view.current)} />
            )}
        </View>
    );

    const listFooter = (
        <>
            {eventRegion && !hasEventArea && (
                <Button icon="download" label={t('downloadEvent')} busy={starting} disabled={full || !stored} onPress={() => download(eventRegion)} />
            )}
            <Button
                variant={eventRegion && !hasEventArea ? 'quiet' : 'primary'}
                icon="selection-drag"
                label={t('draw')}
                disabled={full}
                onPress={() => changeDraft({name: '', ...USUAL_ZOOMS})}
            />
        </>
    );

    const mapView = (
        <MapView
            {...focus}
            eventId={eventId}
            boxes={regions.map(({bbox}) => bbox)}
            drawing={draft && {mode: 'box', geometry: draft.bbox && boxGeometry(draft.bbox)}}
            onDrawingChange={(geometry, {finished}) => finished && setBox(boundsOfFeatures([{geometry}]))}
            onCameraChange={({bbox}) => (view.current = bbox)}
            style={sheet.grow}
        />
    );

    return (
        <Screen title={t('title')} subtitle={event.name} eventId={eventId} scroll={false} footer={draftFooter ?? listFooter}>
            <MapWithPanel map={mapView} size="content">
                {!draft && <Heading text={t('count', {used: regions.length, most: LIMITS.regions})} />}
                <Notice tone="danger" text={word(problem)} style={styles.problem} />
                <PageScroll contentContainerStyle={sheet.padded}>
                    {draft && !draft.bbox && <Text>{t('drawHint')}</Text>}
                    {draft?.bbox && <RegionForm area={draft} defaultName={defaultName} estimate={estimate} onChange={changeDraft} />}
                    {!draft && full && <Notice text={word({code: 'tooMany'})} />}
                    {!draft && stored?.length === 0 && <Text>{t(eventRegion ? 'empty' : 'emptyWithoutArea')}</Text>}
                    {!draft &&
                        regions
                            .map((region) => (
                                <RegionCard
                                    key={region.id}
                                    region={region}
                                    scope={scope}
                                    onUpdate={isUpdating(region) ? null : () => update(region)}
                                    onShow={() => show(region.bbox)}
                                    onResume={() => dispatch(resumeRegion(region.id))}
                                    onCancel={() => remove(region.id)}
                                    onDelete={() => setToDelete(region)}
                                />
                            ))
                            .reverse()}
                </PageScroll>
            </MapWithPanel>
            {toDelete && (
                <Confirm
                    danger
                    title={t('deleteTitle')}
                    text={t('deleteAsk', {name: toDelete.name})}
                    confirmLabel={t('common:delete')}
                    onConfirm={() => remove(toDelete.id)}
                    onCancel={() => setToDelete(null)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    problem: {margin: 16, marginBottom: 0},
});
