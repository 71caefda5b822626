import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Member, NewMember} from '../../../rules/schemas/events';
import {ROLES, SPECIAL_ROLES} from '../../../rules/terms';
import {useChoices} from '../../hooks/useChoices';
import {useForm} from '../../hooks/useForm';
import {Button} from '../Button/Button';
import {Choice} from '../Choice/Choice';
import {Confirm} from '../Confirm/Confirm';
import {FormDialog} from '../FormDialog/FormDialog';
import {RoleFields, withoutStaffFaction} from './RoleFields';
import {Text} from '../Text/Text';
import {TextField} from '../TextField/TextField';

const NEW_MEMBER = {email: '', callsign: '', role: 'general', factionId: null, rank: 'general', specialRole: 'none'};

/** Adds a member by e-mail, or changes one. `onLookUp(email)` finds the account, so that an unconfirmed address can be checked with its owner first. */
export const MemberDialog = ({member, factions, reopened, onLookUp, onSave, onRemove, onClose}) => {
    const {t} = useTranslation('events');
    const choices = useChoices();
    const [comparison, setComparison] = useState(null);
    const form = useForm({
        schema: member ? Member : NewMember,
        initial: member ?? {...NEW_MEMBER, factionId: factions.length === 1 ? factions[0].id : null},
        reopened,
        onlyChanges: Boolean(member),
        toInput: (typed) => ({...withoutStaffFaction(typed), callsign: member ? typed.callsign : typed.callsign.trim() || undefined}),
    });

    const checkAccount = async (fields) => {
        const found = await onLookUp(fields.email);

        if (found.state === 'refused') {
            return found;
        }
        // On a server with mail, people prove their address by a mailed code, and are shown no account code.
        if (found.result.mustConfirm) {
            return {state: 'refused', problem: {message: t('account:confirm.notAdded')}};
        }

        const approved = found.result.emailConfirmed || (await new Promise((answer) => setComparison({...found.result, answer})));

        setComparison(null);

        return approved ? found : {state: 'refused', problem: {message: t('members.compare.notAdded')}};
    };

    return (
        <FormDialog
            title={member?.callsign ?? t('members.add')}
            confirmLabel={member ? undefined : t('members.addConfirm')}
            form={form}
            onPrepare={member ? undefined : checkAccount}
            onSubmit={onSave}
            onClose={onClose}
        >
            {member ? (
                <Text tone="secondary">{member.email ?? t('members.anonymous')}</Text>
            ) : (
                <TextField label={t('account:email')} inputMode="email" autoCapitalize="none" autoCorrect={false} autoFocus {...form.field('email')} />
            )}
            <RoleFields form={form} roles={member?.hasAccount === false ? ['player'] : ROLES} factions={factions} />
            <Choice label={t('members.specialRole')} options={choices('specialRole', SPECIAL_ROLES)} {...form.field('specialRole')} />
            <TextField label={t('members.callsign')} hint={member ? undefined : t('members.callsignHint')} autoCorrect={false} {...form.field('callsign')} />
            {member && <Button variant="danger" icon="account-remove-outline" label={t('members.remove')} onPress={onRemove} />}
            {comparison && (
                <Confirm
                    title={t('members.compare.title')}
                    text={t('members.compare.text', {name: comparison.displayName})}
                    confirmLabel={t('members.compare.same')}
                    cancelLabel={t('members.compare.different')}
                    onConfirm={() => comparison.answer(true)}
                    onCancel={() => comparison.answer(false)}
                >
                    <Text variant="title" center style={{letterSpacing: 4}}>
                        {comparison.shortCode}
                    </Text>
                </Confirm>
            )}
        </FormDialog>
    );
};
