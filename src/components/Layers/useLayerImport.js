import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {geometryOfCorners} from '../../../rules/pictureCorners';
import {fileTooLarge} from '../../../rules/problems/uploads';
import {LIMITS} from '../../../rules/terms';
import {refreshEvent} from '../../reducers/events';
import {useServerCall} from '../../hooks/useServerCall';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';

const STARTING_CHOICE = {layer: 'terrain', visibility: 'everyone', factionId: null};

export const isUnanswered = (problem) => ['offline', 'timeout'].includes(problem?.kind);

export const pictureFeature = ({pictureId}, corners) => ({type: 'Feature', geometry: geometryOfCorners(corners), properties: {pictureId}});

const featuresToImport = (preview, folderLayers, corners) => {
    const leftOut = new Set(preview.folders.filter((_, index) => folderLayers[index] === 'none').map(({name}) => name));

    return corners ? [pictureFeature(preview.unplacedPicture, corners)] : preview.features.filter(({properties}) => !leftOut.has(properties.folder ?? ''));
};

const paramsOf = ({choice, keepOwn, folderLayers, replace, swap, corners}) => {
    const folders = Object.entries(folderLayers).flatMap(([index, layer]) => (layer ? `${index}:${layer}` : []));

    return {...(!keepOwn && choice), folders: folders.join() || undefined, replace: replace || undefined, swap, corners: corners?.join()};
};

/**
 * An import from picking the file, through its preview, to saving it. `features` are those that it would now add.
 * `upload` is null or `{file, preview?, problem?, choice, keepOwn, folderLayers, replace, swap?, corners?}`.
 */
export const useLayerImport = (eventId, onPreview) => {
    const {device, realtime, pictures, newId} = useServices();
    const {t, i18n} = useTranslation('layers');
    const dispatch = useDispatch();
    const toast = useToast();
    const {call, callWithKey, busy} = useServerCall();
    const [upload, setUpload] = useState(null);
    const {preview, folderLayers, corners} = upload ?? {};
    const features = useMemo(() => preview && featuresToImport(preview, folderLayers, corners), [preview, folderLayers, corners]);

    const announce = useEffectEvent(() => preview && onPreview(preview));

    useEffect(() => {
        pictures.setPreviews(preview?.pictures);
        announce();

        return () => {
            pictures.setPreviews();
        };
    }, [pictures, preview]);

    // An answer about a file that has been put aside changes nothing.
    const change = (file, changes) => setUpload((current) => (current?.file === file ? {...current, problem: null, ...changes} : current));

    const requestFor = (file, params) => {
        const data = new FormData();

        data.append('file', file.part);

        return {method: 'POST', url: `/events/${eventId}/layers/import`, params, data, headers: {'Content-Type': 'multipart/form-data'}};
    };

    const read = async (file, swap) => {
        setUpload({id: newId(), file, swap, choice: STARTING_CHOICE, folderLayers: {}});

        const tooLarge = file.size > LIMITS.importBytes && {problem: fileTooLarge().toBody(i18n.language)};
        const {result, problem} = tooLarge || (await call(requestFor(file, {preview: true, swap})));
        // Another file that only has the same name must not wipe what is there.
        const replace = result?.earlier.recognised > result?.earlier.count / 2;

        change(file, {preview: result, problem, keepOwn: result?.hasOwnSettings, replace});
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
        const {id, file} = upload;
        // The id keeps this file from taking the key of another that got no answer.
        const send = () => callWithKey({...requestFor(file, paramsOf(upload)), uploadId: id});
        const first = await send();
        const {result, problem} = first.problem?.kind === 'timeout' ? await send() : first;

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

    return {
        upload,
        features,
        busy,
        pick,
        confirm,
        retry: () => read(upload.file, upload.swap),
        swap: () => read(upload.file, true),
        cancel: () => setUpload(null),
        change: (changes) => change(upload.file, changes),
    };
};
