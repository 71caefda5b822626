import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {useFormat} from '../../hooks/useFormat';
import {useServerCall} from '../../hooks/useServerCall';
import {useServerData} from '../../hooks/useServerData';
import {useWrite} from '../../hooks/useWrite';
import {selectMission, selectOutbox} from '../../reducers/selectors';
import {revokeToken} from '../../reducers/writes';
import {Button} from '../Button/Button';
import {useWhyStopped} from '../Codes/useWhyStopped';
import {Confirm} from '../Confirm/Confirm';
import {EmptyState} from '../EmptyState/EmptyState';
import {Heading} from '../Heading/Heading';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

const selectRevoking = (state) =>
    selectOutbox(state)
        .filter(({kind}) => kind === 'revokeToken')
        .map(({targetId}) => targetId);

export const QrIssueScreen = ({navigation, route}) => {
    const {eventId, missionId} = route.params;
    const url = `/missions/${missionId}/tokens`;
    const {t} = useTranslation('codes');
    const format = useFormat();
    const write = useWrite();
    const issuing = useServerCall();
    const {data: tokens, load, reload} = useServerData(url);
    const mission = useSelector((state) => selectMission(state, eventId, missionId));
    const revoking = useSelector(selectRevoking, shallowEqual);
    const whyStopped = useWhyStopped(eventId, missionId);
    const [asked, setAsked] = useState(null);
    const name = mission && `${mission.number} ${mission.title}`;

    // A revocation that leaves the outbox has changed the list, and so may a scan while the code was shown.
    useEffect(() => (revoking.length > 0 ? () => reload() : undefined), [revoking, reload]);
    useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);

    const show = ({token}) => navigation.navigate('Code', {eventId, missionId, code: token, title: name, forPlayers: true});

    const issue = async () => {
        const {result} = await issuing.callWithKey({method: 'POST', url});

        if (result) {
            show(result);
        }
    };

    const revoke = () => {
        setAsked(null);
        write(revokeToken({eventId, tokenId: asked.id, label: name}));
    };

    const renderToken = (token) => {
        const waiting = revoking.includes(token.id) && !token.revoked;
        const facts = [
            format.time(token.createdAt),
            t('token.redeemed', {count: token.redeemedCount}),
            waiting && t(whyStopped ? 'common:waiting' : 'token.stillValid'),
        ];
        const revocable = !token.revoked && !waiting;
        const revoked = token.revoked && {icon: 'cancel', tone: 'danger', label: t('token.revoked')};
        const stopped = whyStopped && {icon: 'cancel', tone: 'warning', label: t('stopped.badge')};

        return (
            <Row
                key={token.id}
                icon={token.revoked ? 'qrcode-remove' : 'qrcode'}
                title={`${token.token.slice(0, 8)}…`}
                detail={facts.filter(Boolean).join(' · ')}
                badge={revoked || stopped}
                action={revocable && <Button variant="danger" label={t('token.revoke')} onPress={() => setAsked(token)} />}
                onPress={revocable && !stopped ? () => show(token) : undefined}
            />
        );
    };

    return (
        <Screen
            title={t('token.title')}
            subtitle={name}
            eventId={eventId}
            footer={!whyStopped && <Button icon="qrcode-plus" label={t('token.make')} busy={issuing.busy} onPress={issue} />}
        >
            <Section>
                <Notice tone="danger" text={issuing.problem?.message} />
                <Notice tone="warning" text={whyStopped} />
                <Text tone="secondary">{t('token.explain')}</Text>
                {mission?.status === 'planned' && !whyStopped && <Notice tone="warning" text={t('token.stillPlanned')} />}
            </Section>
            <Heading text={t('token.issued')} />
            <LoadState load={load} ready={Boolean(tokens)} onRetry={reload}>
                {tokens?.length === 0 ? <EmptyState icon="qrcode" text={t('token.none')} /> : tokens?.map(renderToken)}
            </LoadState>
            {asked && (
                <Confirm
                    danger
                    title={t('token.revokeTitle')}
                    text={t('token.revokeAsk')}
                    confirmLabel={t('token.revokeConfirm')}
                    onConfirm={revoke}
                    onCancel={() => setAsked(null)}
                />
            )}
        </Screen>
    );
};
