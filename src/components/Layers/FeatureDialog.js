import {useTranslation} from 'react-i18next';
import {LayerFeatureChange} from '../../../rules/schemas/layers';
import {useForm} from '../../hooks/useForm';
import {FormDialog} from '../FormDialog/FormDialog';
import {LayerFields} from './LayerFields';
import {TextField} from '../TextField/TextField';

/** Names a feature and sets who sees it. `onSave` gets all fields of one that `isNew`, else those that the user changed. */
export const FeatureDialog = ({title, isNew = false, properties: {name, layer, visibility, factionId}, factions, reopened, onSave, onClose}) => {
    const {t} = useTranslation();
    const form = useForm({schema: LayerFeatureChange, initial: {name, layer, visibility, factionId}, onlyChanges: !isNew, reopened});

    // It opens to the faction that the user saw, even if a colleague has picked another since.
    const save = (fields) => onSave(fields.visibility === 'faction' ? {...fields, factionId: form.values.factionId} : fields);

    return (
        <FormDialog title={title} form={form} onSubmit={save} onClose={onClose}>
            <TextField label={t('name')} {...form.field('name')} />
            <LayerFields values={form.values} factions={factions} onChange={form.change} />
        </FormDialog>
    );
};
