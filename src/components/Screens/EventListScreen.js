import {useCallback, useMemo, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFocusEffect} from '@react-navigation/native';
import {useServerCall} from '../../hooks/useServerCall';
import {useTheme} from '../../hooks/useTheme';
import {refreshEvents} from '../../reducers/events';
import {selectEvents, selectLoad, selectUser} from '../../reducers/selectors';
import {readInviteLink} from '../../utils/codeLinks';
import {AccountNotice} from '../Account/AccountNotice';
import {Button} from '../Button/Button';
import {CodeDialog} from '../CodeDialog/CodeDialog';
import {EmptyState} from '../EmptyState/EmptyState';
import {EventCard} from '../Events/EventCard';
import {useQuickSkirmish} from '../Events/useQuickSkirmish';
import {IconAction} from '../IconAction/IconAction';
import {LoadState} from '../LoadState/LoadState';
import {Screen} from '../Screen/Screen';

const STATE_ORDER = ['active', 'draft', 'ended'];

// What is under way, then what comes next, then the past from newest to oldest.
const byRelevance = (one, other) =>
    STATE_ORDER.indexOf(one.state) - STATE_ORDER.indexOf(other.state) ||
    (Date.parse(one.startsAt) - Date.parse(other.startsAt)) * (one.state === 'ended' ? -1 : 1);

export const EventListScreen = ({navigation}) => {
    const {t} = useTranslation('events');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const {callWithKey} = useServerCall();
    const skirmish = useQuickSkirmish();
    const user = useSelector(selectUser);
    const events = useSelector(selectEvents);
    const load = useSelector((state) => selectLoad(state, 'events'));
    const sorted = useMemo(() => [...events].sort(byRelevance), [events]);
    const [redeeming, setRedeeming] = useState(false);

    const refresh = useCallback(() => {
        dispatch(refreshEvents());
    }, [dispatch]);

    useFocusEffect(refresh);

    const open = (eventId) => navigation.navigate('EventHome', {eventId});

    const closeInvite = (outcome) => {
        setRedeeming(false);

        if (outcome) {
            open(outcome.result.id);
        }
    };

    const redeem = ({code}) => callWithKey({method: 'POST', url: '/invites/redeem', data: {code: readInviteLink(code)?.code ?? code}});

    const footer = (
        <View style={sheet.wrapping}>
            <Button grow variant="quiet" icon="flash-outline" label={t('skirmish.start')} busy={skirmish.busy} onPress={skirmish.start} />
            <Button grow icon="plus" label={t('list.create')} onPress={() => navigation.navigate('EventForm')} />
        </View>
    );

    return (
        <Screen
            title={t('list.title')}
            back={false}
            scroll={false}
            action={<IconAction icon="cog-outline" label={t('account:settings.title')} onPress={() => navigation.navigate('Settings')} />}
            footer={footer}
        >
            <FlatList
                data={sorted}
                contentContainerStyle={[sheet.column, sheet.padded]}
                keyboardShouldPersistTaps="handled"
                renderItem={({item}) => <EventCard event={item} onPress={() => open(item.id)} />}
                ListEmptyComponent={
                    <LoadState load={load} onRetry={refresh}>
                        <EmptyState icon="flag-variant-outline" text={t('list.empty')} />
                    </LoadState>
                }
                ListFooterComponent={
                    <View style={{gap: 12}}>
                        {user?.email && !user.emailConfirmed && <AccountNotice user={user} />}
                        <Button variant="link" icon="ticket-outline" label={t('codes:invite.enter')} onPress={() => setRedeeming(true)} />
                    </View>
                }
            />
            {redeeming && (
                <CodeDialog
                    title={t('codes:invite.enter')}
                    label={t('codes:invite.title')}
                    confirmLabel={t('codes:invite.join')}
                    onSubmit={redeem}
                    onClose={closeInvite}
                />
            )}
        </Screen>
    );
};
