import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LayerFeatureChange} from '../../../rules/schemas/layers';
import {useForm} from '../../hooks/useForm';
import {FormDialog} from '../FormDialog/FormDialog';
import {LayerFields} from './LayerFields';
import {TextField} from '../TextField/TextField';

/** Names a feature and sets who sees it. `onSave(fields, changes)` also gets what the user changed, so that a rename cannot undo a colleague's hiding. */
export const FeatureDialog = ({title, properties: {name, layer, visibility, factionId}, factions, onSave, onClose}) => {
    const {t} = useTranslation();
    const [initial] = useState({name, layer, visibility, factionId});
    const form = useForm({schema: LayerFeatureChange, initial});

    const save = (fields) => onSave(fields, Object.fromEntries(Object.entries(fields).filter(([key, value]) => value !== initial[key])));

    return (
        <FormDialog title={title} form={form} onSubmit={save} onClose={onClose}>
            <TextField label={t('name')} {...form.field('name')} />
            <LayerFields values={form.values} factions={factions} onChange={form.change} />
        </FormDialog>
    );
};
