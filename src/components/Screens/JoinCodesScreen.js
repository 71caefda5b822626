import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServerCall} from '../../hooks/useServerCall';
import {useServerData} from '../../hooks/useServerData';
import {useTheme} from '../../hooks/useTheme';
import {useWrite} from '../../hooks/useWrite';
import {selectFactions} from '../../reducers/selectors';
import {removeJoinedPlayers} from '../../reducers/writes';
import {Button} from '../Button/Button';
import {useWhyStopped} from '../Codes/useWhyStopped';
import {Confirm} from '../Confirm/Confirm';
import {EmptyState} from '../EmptyState/EmptyState';
import {Heading} from '../Heading/Heading';
import {LoadState} from '../LoadState/LoadState';
import {useRosterInView} from '../Members/useRoster';
import {Notice} from '../Notice/Notice';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

export const JoinCodesScreen = ({navigation, route}) => {
    const {eventId, factionId} = route.params;
    const url = `/factions/${factionId}/join-codes`;
    const {t} = useTranslation('codes');
    const {sheet} = useTheme();
    const write = useWrite();
    const making = useServerCall();
    const {data: codes, load, reload} = useServerData(url, useRosterInView(eventId));
    const whyStopped = useWhyStopped(eventId);
    const name = useSelector((state) => selectFactions(state, eventId).find(({id}) => id === factionId)?.name);
    const [replacing, setReplacing] = useState(false);
    const [emptying, setEmptying] = useState(null);
    const current = codes?.find(({active}) => active);

    const show = ({code}) => navigation.navigate('Code', {eventId, code, title: t('join.codeTitle', {name}), forPlayers: true});

    const make = async () => {
        setReplacing(false);

        const {result} = await making.callWithKey({method: 'POST', url});

        if (result) {
            show(result);
        }
    };

    const removePlayers = async () => {
        setEmptying(null);
        await write(removeJoinedPlayers({eventId, joinCodeId: emptying.id, label: name}));
        reload();
    };

    const footer = current ? (
        <View style={sheet.wrapping}>
            <Button grow variant="quiet" label={t('join.replace')} busy={making.busy} onPress={() => setReplacing(true)} />
            <Button grow icon="qrcode" label={t('showCode')} onPress={() => show(current)} />
        </View>
    ) : (
        <Button icon="qrcode-plus" label={t('join.make')} busy={making.busy} disabled={!codes} onPress={make} />
    );

    return (
        <Screen title={t('join.title')} subtitle={name} eventId={eventId} footer={!whyStopped && footer}>
            <Section>
                <Notice tone="danger" text={making.problem?.message} />
                <Notice tone="warning" text={whyStopped} />
                <Text tone="secondary">{t('join.explain')}</Text>
            </Section>
            <Heading text={t('join.codes')} />
            <LoadState load={load} ready={Boolean(codes)} onRetry={reload}>
                {codes?.length === 0 && <EmptyState icon="qrcode" text={t('join.none')} />}
                {codes?.map((entry) => (
                    <Row
                        key={entry.id}
                        icon={entry.active ? 'qrcode' : 'qrcode-remove'}
                        title={entry.active ? entry.code : t('join.replaced')}
                        detail={t('join.joined', {count: entry.joinedCount})}
                        badge={entry.active && whyStopped && {icon: 'cancel', tone: 'warning', label: t('stopped.badge')}}
                        action={
                            !entry.active &&
                            entry.joinedCount > 0 && <Button variant="danger" label={t('join.removePlayers')} onPress={() => setEmptying(entry)} />
                        }
                        onPress={entry.active && !whyStopped ? () => show(entry) : undefined}
                    />
                ))}
            </LoadState>
            {replacing && (
                <Confirm
                    title={t('join.replace')}
                    text={t('join.replaceAsk')}
                    confirmLabel={t('join.make')}
                    onConfirm={make}
                    onCancel={() => setReplacing(false)}
                />
            )}
            {emptying && (
                <Confirm
                    danger
                    title={t('join.removePlayers')}
                    text={t('join.removeAsk', {count: emptying.joinedCount})}
                    confirmLabel={t('common:remove')}
                    onConfirm={removePlayers}
                    onCancel={() => setEmptying(null)}
                />
            )}
        </Screen>
    );
};
