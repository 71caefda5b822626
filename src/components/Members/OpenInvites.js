import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useServerCall} from '../../hooks/useServerCall';
import {useServerData} from '../../hooks/useServerData';
import {useToast} from '../../hooks/useToast';
import {useRosterInView} from './useRoster';
import {describeRole} from '../../utils/people';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {Heading} from '../Heading/Heading';
import {Row} from '../Row/Row';

/** The invites that can still be used, each with a way to revoke it. It shows nothing while there are none. */
export const OpenInvites = ({eventId, factions}) => {
    const {t} = useTranslation('codes');
    const format = useFormat();
    const toast = useToast();
    const {callWithKey, busy} = useServerCall();
    const {data = [], reload} = useServerData(`/events/${eventId}/invites`, useRosterInView(eventId));
    const [asked, setAsked] = useState(null);
    // Deleting a faction takes its invites along.
    const invites = data.filter(({factionId}) => !factionId || factions.some(({id}) => id === factionId));

    const revoke = async () => {
        const {problem} = await callWithKey({method: 'DELETE', url: `/invites/${asked.id}`});

        setAsked(null);
        reload();

        if (problem) {
            toast(problem.status === 404 ? t('invite.noLongerOpen') : problem.message, {tone: 'danger'});
        } else {
            toast(t('invite.revoked'));
        }
    };

    const renderInvite = (invite) => {
        const role = describeRole(t, invite, factions);
        const label = t('token.revoke');

        return (
            <Row
                key={invite.id}
                icon="ticket-outline"
                title={role}
                detail={t('invite.until', {time: format.time(invite.expiresAt)})}
                action={<Button variant="danger" label={label} aria-label={`${label}: ${role}`} onPress={() => setAsked(invite)} />}
            />
        );
    };

    return (
        <>
            {invites.length > 0 && <Heading text={t('invite.open')} />}
            {invites.map(renderInvite)}
            {asked && (
                <Confirm
                    danger
                    busy={busy}
                    title={t('token.revokeTitle')}
                    text={t('invite.revokeAsk', {role: describeRole(t, asked, factions)})}
                    confirmLabel={t('token.revokeConfirm')}
                    onConfirm={revoke}
                    onCancel={() => setAsked(null)}
                />
            )}
        </>
    );
};
