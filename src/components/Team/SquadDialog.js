import {useTranslation} from 'react-i18next';
import {TeamChange} from '../../../rules/schemas/events';
import {useForm} from '../../hooks/useForm';
import {squadsOf} from '../../utils/people';
import {searchFor} from '../../utils/search';
import {Choice} from '../Choice/Choice';
import {FormDialog} from '../FormDialog/FormDialog';
import {TextField} from '../TextField/TextField';

const MOST_SUGGESTIONS = 8;

/** One squad for the `chosen` players: a new name, or one that their factions' other `players` have. */
export const SquadDialog = ({chosen, players, onSave, onClose}) => {
    const {t} = useTranslation('team');
    const shared = chosen.every(({squad}) => squad === chosen[0].squad) ? chosen[0].squad : null;
    const form = useForm({schema: TeamChange, initial: {squad: shared ?? ''}});
    const typed = form.values.squad.trim();
    const factionIds = new Set(chosen.map(({factionId}) => factionId));
    const names = [...new Set(squadsOf(players.filter(({factionId}) => factionIds.has(factionId))).map(({name}) => name))];
    const matches = searchFor(typed);
    const suggested = (names.length > MOST_SUGGESTIONS ? names.filter((name) => matches(name)) : names).slice(0, MOST_SUGGESTIONS);

    // "alpha" would otherwise be a second squad beside "Alpha".
    const save = ({squad}) => onSave({squad: names.find((name) => name.toLowerCase() === squad?.toLowerCase()) ?? squad});

    return (
        <FormDialog title={t('squadFor', {count: chosen.length})} form={form} onSubmit={save} onClose={onClose}>
            <TextField label={t('squadName')} autoCorrect={false} autoFocus={names.length === 0} {...form.field('squad')} />
            {names.length > 0 && (
                <Choice
                    label={t('orChoose')}
                    options={[...suggested.map((name) => ({value: name, label: name})), {value: '', label: t('noSquad')}]}
                    value={typed}
                    onChange={(squad) => form.change({squad})}
                />
            )}
        </FormDialog>
    );
};
