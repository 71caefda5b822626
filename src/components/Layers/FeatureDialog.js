import {useTranslation} from 'react-i18next';
import {LayerFeatureChange} from '../../../rules/schemas/layers';
import {ZONE_KINDS} from '../../../rules/terms';
import {useForm} from '../../hooks/useForm';
import {Button} from '../Button/Button';
import {Choice} from '../Choice/Choice';
import {ColorField} from '../ColorField/ColorField';
import {Fold} from '../Fold/Fold';
import {FormDialog} from '../FormDialog/FormDialog';
import {LayerFields} from './LayerFields';
import {TextField} from '../TextField/TextField';

const OPACITIES = [25, 50, 80, 100];

const initialOf = ({name, layer, visibility, factionId, kind = null, color = null, description = null, folder = null, pictureId, opacityPercent}) => ({
    ...{name, layer, visibility, factionId},
    ...(pictureId ? {opacityPercent} : {kind, color, description, folder}),
});

const toInput = (values) => ('color' in values ? {...values, color: values.color || null} : values);

const KindField = ({form}) => {
    const {t} = useTranslation('layers');
    const options = [{value: null, label: t('noKind')}, ...ZONE_KINDS.map((value) => ({value, label: t(`map:page.zones.${value}`)}))];
    const hint = ['safe', 'noGo', 'parking'].includes(form.values.kind) && t(form.values.kind === 'noGo' ? 'kindHint.outside' : 'kindHint.inside');

    return <Choice label={t('kind')} hint={hint} options={options} {...form.field('kind')} />;
};

const OpacityField = ({form, stored}) => {
    const {t} = useTranslation('layers');
    const percents = [...new Set([...OPACITIES, stored])].sort((one, other) => one - other);

    return <Choice label={t('opacity')} options={percents.map((value) => ({value, label: t('percent', {value})}))} {...form.field('opacityPercent')} />;
};

const DetailFields = ({form}) => {
    const {t} = useTranslation('layers');
    const {color, description, folder} = form.errors;
    const textField = (name) => ({...form.field(name), value: form.values[name] ?? ''});

    return (
        <Fold label={t('details')} forceOpen={Boolean(color || description || folder)}>
            <TextField multiline label={t('description')} hint={t('descriptionHint')} {...textField('description')} />
            <ColorField others={[]} {...textField('color')} />
            {form.values.color ? <Button variant="quiet" label={t('usualColor')} onPress={() => form.change({color: null})} /> : null}
            <TextField label={t('folder')} {...textField('folder')} />
        </Fold>
    );
};

/** Describes a feature and sets who sees it. `onSave` gets all fields of one that `isNew`, else those that the user changed. */
export const FeatureDialog = ({title, isNew = false, properties, factions, reopened, onSave, onClose}) => {
    const {t} = useTranslation();
    const form = useForm({schema: LayerFeatureChange, initial: initialOf(properties), toInput, onlyChanges: !isNew, reopened});
    const isPicture = Boolean(properties.pictureId);

    // It opens to the faction that the user saw, even if a colleague has picked another since.
    const save = (fields) => onSave(fields.visibility === 'faction' ? {...fields, factionId: form.values.factionId} : fields);

    return (
        <FormDialog title={title} form={form} onSubmit={save} onClose={onClose}>
            <TextField label={t('name')} {...form.field('name')} />
            {isPicture ? <OpacityField form={form} stored={properties.opacityPercent} /> : <KindField form={form} />}
            <LayerFields values={form.values} factions={factions} hasLayer={!isPicture} onChange={form.change} />
            {!isPicture && <DetailFields form={form} />}
        </FormDialog>
    );
};
