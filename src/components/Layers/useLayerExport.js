import {useTranslation} from 'react-i18next';
import {exportLayers} from '../../../rules/layerExport';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';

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
