import {useTranslation} from 'react-i18next';
import {suggestColor} from '../../../rules/color';
import {FactionChange, NewFaction} from '../../../rules/schemas/events';
import {useForm} from '../../hooks/useForm';
import {Button} from '../Button/Button';
import {ColorField} from '../ColorField/ColorField';
import {FormDialog} from '../FormDialog/FormDialog';
import {TextField} from '../TextField/TextField';

/** Adds or edits a faction. The organisers (`faction.organisers`) have a colour but no name to change. */
export const FactionDialog = ({faction, others, reopened, onSave, onDelete, onClose}) => {
    const {t} = useTranslation('events');
    const form = useForm({
        schema: faction ? FactionChange : NewFaction,
        reopened,
        onlyChanges: Boolean(faction),
        initial: {name: faction?.name ?? '', color: faction?.color ?? suggestColor(others.map(({color}) => color))},
    });

    return (
        <FormDialog title={faction?.name ?? t('factions.add')} form={form} onSubmit={onSave} onClose={onClose}>
            {!faction?.organisers && <TextField label={t('factions.name')} autoFocus={!faction} {...form.field('name')} />}
            <ColorField others={others} {...form.field('color')} />
            {faction && !faction.organisers && <Button variant="danger" icon="delete-outline" label={t('factions.delete')} onPress={onDelete} />}
        </FormDialog>
    );
};
