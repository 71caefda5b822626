import {useTranslation} from 'react-i18next';
import {Dialog} from '../Dialog/Dialog';
import {Row} from '../Row/Row';

/** What can be done with many features at once. `count` of them are listed, and `exportCount` of those are no pictures. */
export const LayersMenu = ({count, exportCount, editable, onImport, onExport, onDelete, onClose}) => {
    const {t} = useTranslation('layers');

    return (
        <Dialog flush title={t('title')} onClose={onClose}>
            {editable && <Row icon="import" title={t('import.title')} detail={t('import.formats')} onPress={onImport} />}
            <Row
                icon="export"
                title={t('export.title')}
                detail={exportCount > 0 && t('export.detail', {count: exportCount})}
                disabled={exportCount === 0}
                onPress={onExport}
            />
            {editable && count > 0 && (
                <Row icon="delete-outline" tone="danger" title={t('deleteListed', {count})} detail={t('deleteListedHint')} onPress={onDelete} />
            )}
        </Dialog>
    );
};
