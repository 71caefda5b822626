import {useTranslation} from 'react-i18next';
import {isStaff} from '../../../rules/access';
import {RANKS} from '../../../rules/terms';
import {useChoices} from '../../hooks/useChoices';
import {Choice} from '../Choice/Choice';

/** What a role form sends: staff have no faction. */
export const withoutStaffFaction = (typed) => ({...typed, factionId: isStaff(typed) ? null : typed.factionId});

/** The role, faction and rank of a member or an invitation. */
export const RoleFields = ({form, roles, factions}) => {
    const {t} = useTranslation('events');
    const choices = useChoices();

    // The rank only picks the marker's shape, but a general nearly always wants the general's.
    const chooseRole = (role) => form.change(({rank}) => ({role, rank: role === 'general' ? 'general' : rank === 'general' ? 'unit' : rank}));

    return (
        <>
            <Choice label={t('members.role')} options={choices('role', roles)} {...form.field('role')} onChange={chooseRole} />
            {!isStaff(form.values) && (
                <Choice
                    label={t('common:faction')}
                    hint={factions.length === 0 ? t('members.factionFirst') : undefined}
                    options={factions.map(({id, name, color}) => ({value: id, label: name, color}))}
                    {...form.field('factionId')}
                />
            )}
            <Choice label={t('members.rank')} options={choices('rank', RANKS)} {...form.field('rank')} />
        </>
    );
};
