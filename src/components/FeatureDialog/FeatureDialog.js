import {useTranslation} from 'react-i18next';
import {LayerFeatureChange} from '../../../rules/schemas/layers';
import {useForm} from '../../hooks/useForm';
import {FormDialog} from '../FormDialog/FormDialog';
import {LayerFields} from '../LayerFields/LayerFields';
import {TextField} from '../TextField/TextField';

/** Names a feature and sets who sees it. */
export const FeatureDialog = ({title, properties: {name, layer, visibility, factionId}, factions, onSave, onClose}) => {
    const {t} = useTranslation();
    const form = useForm({schema: LayerFeatureChange, initial: {name, layer, visibility, factionId}});

    return (
        <FormDialog title={title} form={form} onSubmit={onSave} onClose={onClose}>
            <TextField label={t('name')} {...form.field('name')} />
            <LayerFields values={form.values} factions={factions} onChange={form.change} />
        </FormDialog>
    );
};
