import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {exportLayers} from '../../../rules/layerExport';
import {fileTooLarge} from '../../../rules/problems/uploads';
import {LIMITS} from '../../../rules/terms';
import {refreshEvent} from '../../reducers/events';
import {useServerCall} from '../../hooks/useServerCall';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';

const STARTING_CHOICE = {layer: 'terrain', visibility: 'everyone', factionId: null};

/** An import from picking the file, through its preview, to saving it. `upload` is null or `{file, preview?, problem?, choice, keepOwn}`. */
export const useLayerImport = (eventId, onPreview) => {
    const {device, realtime, newId} = useServices();
    const {t, i18n} = useTranslation('layers');
    const dispatch = useDispatch();
    const toast = useToast();
    const {call, busy} = useServerCall();
    const [upload, setUpload] = useState(null);

    // An answer about a file that has been put aside changes nothing.
    const change = (file, changes) => setUpload((current) => (current?.file === file ? {...current, problem: null, ...changes} : current));

    const send = (file, params, headers) => {
        const data = new FormData();

        data.append('file', file.part);

        return call({method: 'POST', url: `/events/${eventId}/layers/import`, params, data, headers: {'Content-Type': 'multipart/form-data', ...headers}});
    };

    const read = async (file) => {
        const tooLarge = file.size > LIMITS.importBytes;

        setUpload({file, choice: STARTING_CHOICE, key: newId()});

        const {result, problem} = tooLarge ? {problem: fileTooLarge().toBody(i18n.language)} : await send(file, {preview: true});

        change(file, {preview: result, problem, keepOwn: result?.hasOwnSettings});
        if (result) {
            onPreview(result.features);
        }
    };

    const pick = () =>
        device.documents.pick().then(
            (file) => {
                if (file) {
                    read(file);
                }
            },
            () => toast(t('import.notOpened'), {tone: 'danger'}),
        );

    const confirm = async () => {
        const {file, choice, keepOwn, key} = upload;
        // The key makes a second try after a lost answer harmless.
        const {result, problem} = await send(file, keepOwn ? {} : choice, {'Idempotency-Key': key});

        if (problem) {
            change(file, {problem});
        } else {
            setUpload((current) => (current?.file === file ? null : current));
            toast(t('import.done', {count: result.features.length}));
            if (!realtime.isConnected()) {
                dispatch(refreshEvent(eventId));
            }
        }
    };

    const cancel = () => {
        setUpload(null);
        onPreview([]);
    };

    return {upload, busy, pick, confirm, retry: () => read(upload.file), cancel, change: (changes) => change(upload.file, changes)};
};

/** Gives the function that saves features as a GeoJSON file. It needs no connection. */
export const useLayerExport = (event, factions) => {
    const {device} = useServices();
    const {t} = useTranslation('layers');
    const toast = useToast();

    return (features) =>
        device.documents.save({name: `${event.name}.geojson`, type: 'application/geo+json', text: exportLayers(features, factions)}).then(
            (saved) => saved && toast(t('export.done', {count: features.length})),
            () => toast(t('export.failed'), {tone: 'danger'}),
        );
};
