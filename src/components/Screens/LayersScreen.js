import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {boundsOfFeatures} from '../../../rules/boxes';
import {positionsOf} from '../../../rules/geo';
import {isExportable} from '../../../rules/layerExport';
import {geometryOfCorners, startingCorners} from '../../../rules/pictureCorners';
import {useEventMap} from '../../hooks/useEventMap';
import {stateToReopen} from '../Layers/stateToReopen';
import {shapeOf, useFeatureList, useFeatureName} from '../Layers/useFeatureList';
import {useLayerExport} from '../Layers/useLayerExport';
import {pictureFeature, useLayerImport} from '../Layers/useLayerImport';
import {previewOfPlacing, usePicturePlacing} from '../Layers/usePicturePlacing';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useMapFocus} from '../../hooks/useMapFocus';
import {useRefusedWrite} from '../../hooks/useRefusedWrite';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {useWrite} from '../../hooks/useWrite';
import {refreshEvent} from '../../reducers/events';
import {selectEvent, selectLoad} from '../../reducers/selectors';
import {createLayerFeature, deleteLayerFeature, deleteLayerFeatures, updateLayerFeature} from '../../reducers/writes';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {FeatureDialog} from '../Layers/FeatureDialog';
import {FeatureList} from '../Layers/FeatureList';
import {FeatureRow} from '../Layers/FeatureRow';
import {IconAction} from '../IconAction/IconAction';
import {DrawActions, FeatureActions, ImportActions, SketchActions} from '../Layers/LayerActions';
import {LayerImportPanel} from '../Layers/LayerImportPanel';
import {LayersMenu} from '../Layers/LayersMenu';
import {PlacingPanel} from '../Layers/PlacingPanel';
import {LoadState} from '../LoadState/LoadState';
import {MapView} from '../MapView/MapView';
import {MapWithPanel} from '../MapWithPanel/MapWithPanel';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

// Each point gets a handle. Beyond this many, a finger cannot hit one and the map stutters.
const MOST_POINTS_TO_RESHAPE = 1000;

export const LayersScreen = ({route}) => {
    const {eventId, refusedId} = route.params;
    const {t} = useTranslation('layers');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const write = useWrite();
    const toast = useToast();
    const nameOf = useFeatureName();
    const event = useSelector((state) => selectEvent(state, eventId));
    const load = useSelector((state) => selectLoad(state, eventId));
    const {features, factions} = useEventMap(eventId);
    const [query, setQuery] = useState('');
    const [expanded, setExpanded] = useState(false);
    const refused = useRefusedWrite(refusedId);
    const start = refused && stateToReopen(refused, features);
    const [selectedId, setSelectedId] = useState(start?.selectedId ?? null);
    const [sketch, setSketch] = useState(start?.sketch ?? null);
    const [saving, setSaving] = useState(false);
    const [dialog, setDialog] = useState(start?.dialog ?? null);
    const [focus, show] = useMapFocus('event');
    const shown = useFeatureList(features, factions, query);
    const center = useRef({lat: 0, lng: 0});
    const placer = usePicturePlacing(show);
    const importer = useLayerImport(eventId, ({features: previewed, unplacedPicture: picture}) =>
        picture ? placer.start(pictureFeature(picture, startingCorners(center.current, picture))) : show(boundsOfFeatures(previewed) ?? 'event'),
    );
    const exportFeatures = useLayerExport(event, factions);

    const {upload} = importer;
    const {placing} = placer;
    const editable = event.state !== 'ended';
    const selected = useMemo(() => features.find(({id}) => id === selectedId), [features, selectedId]);
    const highlighted = useMemo(() => (selected && !sketch ? [selected] : undefined), [selected, sketch]);
    const beingPlaced = useMemo(() => placing && previewOfPlacing(placing), [placing]);
    const guard = useLeaveGuard(Boolean(placing?.pin) || (Boolean(sketch?.geometry) && sketch.geometry !== sketch.original?.geometry));
    const browsing = !sketch && !upload && !placing;
    // The map reports a tap a moment later, which must not take the feature from under an open dialog.
    const pickable = browsing && !dialog;

    const close = () => setDialog(null);

    // iOS shows its file picker on top of the menu, and would dismiss both together.
    const thenClose = (action) => () => action().then(close);

    const showFeature = (feature) => {
        Keyboard.dismiss();
        setExpanded(false);
        setSelectedId(feature.id);
        show(boundsOfFeatures([feature]));
    };

    const reshape = () =>
        positionsOf(selected.geometry).length > MOST_POINTS_TO_RESHAPE
            ? toast(t('tooDetailed', {most: MOST_POINTS_TO_RESHAPE}), {tone: 'info'})
            : setSketch({mode: 'reshape', geometry: selected.geometry, original: selected});

    const saveGeometry = async (featureId, geometry) => {
        setSaving(true);

        const {state} = await write(updateLayerFeature({eventId, featureId, geometry}));

        setSaving(false);
        if (state !== 'refused') {
            setSketch(null);
            placer.stop();
        }
    };

    const placeUpload = () => {
        importer.change({corners: placing.corners});
        placer.stop();
    };

    const cancelImport = () => {
        importer.cancel();
        placer.stop();
        show('event');
    };

    const remove = ({ids}) => {
        close();
        setSelectedId(null);
        write(ids.length === 1 ? deleteLayerFeature({eventId, featureId: ids[0]}) : deleteLayerFeatures({eventId, featureIds: ids}));
    };

    const askToDelete = (toDelete) => setDialog({kind: 'delete', ids: toDelete.map(({id}) => id), name: nameOf(toDelete[0])});

    const describeMode = () => {
        if (placing) {
            return {
                size: 'content',
                panel: <PlacingPanel eventId={eventId} placing={placing} onPlace={placer.tap} />,
                footer: (
                    <SketchActions
                        doneLabel={t(upload ? 'common:done' : 'common:save')}
                        ready={placing.step === 'check'}
                        started={placing.step !== 'firstOnPicture'}
                        busy={saving}
                        onDone={upload ? placeUpload : () => saveGeometry(placing.feature.id, geometryOfCorners(placing.corners))}
                        onRestart={placer.restart}
                        onCancel={upload ? cancelImport : placer.stop}
                    />
                ),
            };
        }
        if (upload) {
            const {features: toImport, busy, change, retry, swap, confirm, pick} = importer;

            return {
                size: 'content',
                panel: <LayerImportPanel upload={upload} features={toImport} factions={factions} onChange={change} onRetry={retry} onSwap={swap} />,
                footer: (
                    <ImportActions count={toImport?.length} replaces={upload.replace} busy={busy} onImport={confirm} onPick={pick} onCancel={cancelImport} />
                ),
            };
        }
        if (sketch) {
            const {original, mode, geometry} = sketch;
            const hint = original ? `reshapeHint.${shapeOf(original.geometry) === 'point' ? 'point' : 'corners'}` : `drawHint.${mode}`;

            return {
                size: 'content',
                panel: <Text style={sheet.padded}>{t(hint)}</Text>,
                footer: (
                    <SketchActions
                        doneLabel={t(original ? 'common:save' : 'common:done')}
                        ready={Boolean(geometry)}
                        busy={saving}
                        onDone={original ? () => saveGeometry(original.id, geometry) : () => setDialog({kind: 'create'})}
                        onRestart={() => setSketch({...sketch, geometry: original?.geometry})}
                        onCancel={() => setSketch(null)}
                    />
                ),
            };
        }
        if (selected) {
            const isPicture = Boolean(selected.properties.pictureId);
            const deselect = <IconAction icon="close" label={t('deselect')} onPress={() => setSelectedId(null)} />;

            return {
                size: 'content',
                panel: <FeatureRow feature={selected} factions={factions} action={deselect} />,
                footer: editable && (
                    <FeatureActions
                        isPicture={isPicture}
                        onEdit={() => setDialog({kind: 'edit'})}
                        onReshape={isPicture ? () => placer.start(selected) : reshape}
                        onDelete={() => askToDelete([selected])}
                    />
                ),
            };
        }

        const empty = (
            <LoadState load={load} onRetry={() => dispatch(refreshEvent(eventId))}>
                <Section>
                    <Text>{t(editable ? 'empty' : 'emptyReadOnly')}</Text>
                    {editable && <Button variant="quiet" icon="import" label={t('import.title')} onPress={importer.pick} />}
                </Section>
            </LoadState>
        );
        const list = {shown, total: features.length, factions, query, expanded, empty};

        return {
            size: (features.length <= 3 && 'content') || (expanded ? 'most' : 'half'),
            panel: <FeatureList {...list} onQuery={setQuery} onExpand={setExpanded} onSelect={showFeature} />,
            footer: editable ? <DrawActions onDraw={(mode) => setSketch({mode})} /> : event.state === 'ended' && <Text center>{t('ended')}</Text>,
        };
    };

    const {size, panel, footer} = describeMode();
    const lacksField = !features.some(({properties}) => properties.layer === 'field' && !properties.kind);
    const exportable = dialog?.kind === 'menu' && shown.filter(isExportable);

    const map = (
        <MapView
            eventId={eventId}
            {...focus}
            previewFeatures={beingPlaced ?? (upload ? importer.features : highlighted)}
            hiddenFeatureId={sketch?.original?.id}
            drawing={sketch && {mode: sketch.mode, geometry: sketch.geometry}}
            onDrawingChange={(geometry) => setSketch((current) => current && {...current, geometry})}
            onFeaturePress={pickable ? setSelectedId : undefined}
            onMapPress={placing ? placer.tap : () => pickable && setSelectedId(null)}
            onCameraChange={(camera) => (center.current = camera.center)}
            style={sheet.grow}
        />
    );

    const menu = browsing && <IconAction icon="dots-vertical" label={t('menu')} onPress={() => setDialog({kind: 'menu'})} />;

    return (
        <Screen title={t('title')} subtitle={event.name} eventId={eventId} scroll={false} action={menu} footer={footer}>
            <MapWithPanel map={map} size={size}>
                {panel}
            </MapWithPanel>
            {dialog?.kind === 'menu' && (
                <LayersMenu
                    count={shown.length}
                    exportCount={exportable.length}
                    editable={editable}
                    onImport={thenClose(importer.pick)}
                    onExport={thenClose(() => exportFeatures(exportable))}
                    onDelete={() => askToDelete(shown)}
                    onClose={close}
                />
            )}
            {dialog?.kind === 'create' && (
                <FeatureDialog
                    isNew
                    reopened={dialog.reopened}
                    title={t(`new.${sketch.mode}`)}
                    properties={{name: '', layer: sketch.mode === 'area' && lacksField ? 'field' : 'terrain', visibility: 'everyone', factionId: null}}
                    factions={factions}
                    onSave={(fields) => dispatch(createLayerFeature({eventId, ...fields, geometry: sketch.geometry}))}
                    onClose={(outcome) => {
                        close();
                        setSketch(outcome ? null : sketch);
                    }}
                />
            )}
            {dialog?.kind === 'edit' && selected && (
                <FeatureDialog
                    title={nameOf(selected)}
                    properties={selected.properties}
                    reopened={dialog.reopened}
                    factions={factions}
                    onSave={(changes) => dispatch(updateLayerFeature({eventId, featureId: selected.id, ...changes}))}
                    onClose={close}
                />
            )}
            {dialog?.kind === 'delete' && (
                <Confirm
                    danger
                    title={t('deleteTitle', {count: dialog.ids.length})}
                    text={t('deleteAsk', {count: dialog.ids.length, name: dialog.name})}
                    confirmLabel={t('common:delete')}
                    onConfirm={() => remove(dialog)}
                    onCancel={close}
                />
            )}
            <Confirm {...guard.question} />
        </Screen>
    );
};
