import {useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFocusEffect} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {useFormat} from '../../hooks/useFormat';
import {sideIdOf, useRoster} from '../Members/useRoster';
import {useRefusedWrite} from '../../hooks/useRefusedWrite';
import {useLastGameMaster} from '../../hooks/useLastGameMaster';
import {useServerCall} from '../../hooks/useServerCall';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {useWrite} from '../../hooks/useWrite';
import {refreshMembers} from '../../reducers/events';
import {selectLoad, selectServerUrl} from '../../reducers/selectors';
import {addMember, createFaction, deleteFaction, removeMember, updateEvent, updateFaction, updateMember} from '../../reducers/writes';
import {inviteLink} from '../../utils/codeLinks';
import {describeRole} from '../../utils/people';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {EmptyState} from '../EmptyState/EmptyState';
import {FactionDialog} from '../Members/FactionDialog';
import {FactionList} from '../Members/FactionList';
import {Heading} from '../Heading/Heading';
import {InviteDialog} from '../Members/InviteDialog';
import {LoadState} from '../LoadState/LoadState';
import {MemberDialog} from '../Members/MemberDialog';
import {MemberFilters} from '../Members/MemberFilters';
import {MemberRow} from '../Members/MemberRow';
import {OpenInvites} from '../Members/OpenInvites';
import {Screen} from '../Screen/Screen';

const NO_FILTER = {query: '', sideId: '', role: ''};
const FILTERS_FROM = 9;

const dialogToReopen = (reopened, sides, members) => {
    const isFaction = reopened.collection === 'factions';
    const record = (isFaction ? sides : members).find(({id}) => id === reopened.targetId);

    if (reopened.effect === 'edit' && !record) {
        return null;
    }

    return isFaction ? {kind: 'faction', side: record, reopened} : {kind: 'member', member: record, reopened};
};

export const MembersScreen = ({navigation, route}) => {
    const {eventId, refusedId} = route.params;
    const {t} = useTranslation('events');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const write = useWrite();
    const format = useFormat();
    const serverUrl = useSelector(selectServerUrl);
    const toast = useToast();
    const {call, callWithKey} = useServerCall();
    const refusalFor = useLastGameMaster(eventId);
    const [filter, setFilter] = useState(NO_FILTER);
    const {event, factions, sides, headcounts, total, shown} = useRoster(eventId, filter);
    const refused = useRefusedWrite(refusedId);
    const [dialog, setDialog] = useState(() => refused && dialogToReopen(refused, sides, shown));
    const load = useSelector((state) => selectLoad(state, `${eventId}/members`));
    const manages = may(event.membership, 'manageMembers');
    const running = event.state !== 'ended';

    const refresh = useCallback(() => {
        dispatch(refreshMembers(eventId));
    }, [dispatch, eventId]);

    useFocusEffect(refresh);

    const close = () => setDialog(null);
    const {kind, side, member, reopened} = dialog ?? {};

    const saveSide = (fields) => {
        if (side?.organisers) {
            return dispatch(updateEvent({eventId, orgaColor: fields.color}));
        }

        return dispatch(side ? updateFaction({eventId, factionId: side.id, ...fields}) : createFaction({eventId, ...fields}));
    };

    const saveMember = (fields) => {
        if (!member) {
            return dispatch(addMember({eventId, ...fields}));
        }

        const stepsDown = fields.role && fields.role !== 'gameMaster';

        return (stepsDown && refusalFor(member.id)) || dispatch(updateMember({eventId, membershipId: member.id, ...fields}));
    };

    const askToRemoveMember = () => {
        const refusal = refusalFor(member.id);

        return refusal ? toast(refusal.problem.message, {tone: 'danger'}) : setDialog({kind: 'remove', member});
    };

    const remove = () => {
        close();
        write(member ? removeMember({eventId, membershipId: member.id}) : deleteFaction({eventId, factionId: side.id}));
    };

    const showInvite = (outcome) => {
        close();

        if (outcome) {
            const invite = outcome.result;
            const title = t('codes:invite.for', {role: describeRole(t, invite, factions)});
            const caption = t('codes:invite.caption', {time: format.time(invite.expiresAt)});

            navigation.navigate('Code', {eventId, code: invite.code, link: inviteLink(serverUrl, invite.code), title, caption});
        }
    };

    const header = (
        <>
            <FactionList
                sides={sides}
                headcounts={load.fetchedAt ? headcounts : new Map()}
                editable={manages && running}
                onEdit={(chosen) => setDialog({kind: 'faction', side: chosen})}
                onJoinCode={({id}) => navigation.navigate('JoinCodes', {eventId, factionId: id})}
            />
            {manages && <OpenInvites eventId={eventId} factions={factions} />}
            <Heading text={t('members.title')} />
            {(total >= FILTERS_FROM || filter !== NO_FILTER) && (
                <MemberFilters filter={filter} sides={sides.filter(({id}) => headcounts.has(id))} onChange={setFilter} />
            )}
        </>
    );

    const footer = manages && (
        <View style={sheet.wrapping}>
            {running && <Button grow variant="quiet" label={t('codes:invite.title')} onPress={() => setDialog({kind: 'invite'})} />}
            <Button grow icon="account-plus-outline" label={t('members.add')} onPress={() => setDialog({kind: 'member'})} />
        </View>
    );

    return (
        <Screen title={t('menu.members')} subtitle={event.name} eventId={eventId} scroll={false} footer={footer}>
            <FlatList
                data={shown}
                contentContainerStyle={sheet.column}
                keyboardShouldPersistTaps="handled"
                windowSize={7}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <LoadState load={load} onRetry={refresh}>
                        <EmptyState
                            icon="account-search-outline"
                            text={t('members.noMatch')}
                            action={{label: t('members.showAll'), onPress: () => setFilter(NO_FILTER)}}
                        />
                    </LoadState>
                }
                renderItem={({item}) => (
                    <MemberRow
                        member={item}
                        side={sides.find(({id}) => id === sideIdOf(item))}
                        onPress={manages ? () => setDialog({kind: 'member', member: item}) : undefined}
                    />
                )}
            />
            {kind === 'faction' && (
                <FactionDialog
                    faction={side}
                    reopened={reopened}
                    others={sides.filter(({id}) => id !== side?.id)}
                    onSave={saveSide}
                    onDelete={() => setDialog({kind: 'remove', side})}
                    onClose={close}
                />
            )}
            {kind === 'member' && (
                <MemberDialog
                    member={member}
                    reopened={reopened}
                    factions={factions}
                    onLookUp={(email) => call({method: 'POST', url: `/events/${eventId}/members/lookup`, data: {email}})}
                    onSave={saveMember}
                    onRemove={askToRemoveMember}
                    onClose={close}
                />
            )}
            {kind === 'invite' && (
                <InviteDialog
                    factions={factions}
                    onCreate={(data) => callWithKey({method: 'POST', url: `/events/${eventId}/invites`, data})}
                    onClose={showInvite}
                />
            )}
            {kind === 'remove' && (
                <Confirm
                    danger
                    title={t(member ? 'members.remove' : 'factions.delete')}
                    text={member ? t('members.removeAsk', {name: member.callsign}) : t('factions.deleteAsk', {name: side.name})}
                    confirmLabel={t(member ? 'common:remove' : 'common:delete')}
                    onConfirm={remove}
                    onCancel={close}
                />
            )}
        </Screen>
    );
};
