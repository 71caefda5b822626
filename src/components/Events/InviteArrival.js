import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useInvite} from '../../hooks/useInvite';
import {useServerCall} from '../../hooks/useServerCall';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {Notice} from '../Notice/Notice';

const JoinQuestion = ({invite: {code, agreed}, userName, forget, handOver}) => {
    const {t} = useTranslation('events');
    const navigation = useNavigation();
    const {callWithKey, busy, problem} = useServerCall();

    const join = async () => {
        const {result} = await callWithKey({method: 'POST', url: '/invites/redeem', data: {code}});

        if (result) {
            forget();
            navigation.reset({index: 1, routes: [{name: 'EventList'}, {name: 'EventHome', params: {eventId: result.id}}]});
        }
    };

    const joinIfAgreed = useEffectEvent(() => agreed && join());

    useEffect(() => {
        joinIfAgreed();
    }, []);

    return (
        <Confirm
            title={t('invited.title')}
            text={t('invited.joinAs', {name: userName})}
            confirmLabel={t('codes:invite.join')}
            busy={busy}
            onConfirm={join}
            onCancel={forget}
        >
            <Notice tone="danger" text={problem?.message} />
            {handOver && <Button variant="link" label={t('invited.inPhoneApp')} onPress={handOver} />}
        </Confirm>
    );
};

/** Takes a signed-in user into the event whose invite link opened the app. Joining shows their name and address there, so it asks first. */
export const InviteArrival = () => {
    const {t} = useTranslation('events');
    const arrival = useInvite();
    const {invite, otherServer, switchServer, forget} = arrival;

    if (otherServer) {
        return (
            <Confirm
                title={t('invited.title')}
                text={t('invited.otherServer', {server: otherServer})}
                confirmLabel={t('invited.useServer')}
                onConfirm={switchServer}
                onCancel={forget}
            />
        );
    }

    return invite && <JoinQuestion key={invite.code} {...arrival} />;
};
