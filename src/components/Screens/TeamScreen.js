import {useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFocusEffect} from '@react-navigation/native';
import {sees} from '../../../rules/access';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {useWrite} from '../../hooks/useWrite';
import {refreshMembers} from '../../reducers/events';
import {selectEvent, selectFactions, selectLoad} from '../../reducers/selectors';
import {changePlayers} from '../../reducers/writes';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {EmptyState} from '../EmptyState/EmptyState';
import {LoadState} from '../LoadState/LoadState';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {PlayerRow} from '../Team/PlayerRow';
import {SquadDialog} from '../Team/SquadDialog';
import {TeamFilters} from '../Team/TeamFilters';
import {useTeam} from '../Team/useTeam';

const NO_FILTER = {query: '', factionId: ''};
const NOBODY = new Set();

/** One write for each faction among the players. The outcome is the least successful one. */
const changeInEachFaction = (eventId, players, fields) => async (dispatch) => {
    const factionIds = [...new Set(players.map(({factionId}) => factionId))];
    const playersOf = (factionId) => players.filter((player) => player.factionId === factionId);
    const outcomes = await Promise.all(factionIds.map((factionId) => dispatch(changePlayers({eventId, factionId, players: playersOf(factionId), ...fields}))));

    return outcomes.find(({state}) => state === 'refused') ?? outcomes.find(({state}) => state === 'waiting') ?? outcomes[0];
};

/** Admission and squads: a general's own faction, or every faction for a game master. */
export const TeamScreen = ({route}) => {
    const {eventId} = route.params;
    const {t} = useTranslation('team');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const write = useWrite();
    const format = useFormat();
    const event = useSelector((state) => selectEvent(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId)).filter(({id}) => sees(event.membership, 'members', id));
    const load = useSelector((state) => selectLoad(state, `${eventId}/members`));
    const [group, setGroup] = useState('waiting');
    const [filter, setFilter] = useState(NO_FILTER);
    const [selectedIds, setSelectedIds] = useState(NOBODY);
    // A dialog keeps the players whom it was opened for, so that nobody who joins meanwhile is admitted unseen.
    const [dialog, setDialog] = useState(null);
    const team = useTeam(eventId, filter);
    const listed = team[group];
    const isWaiting = group === 'waiting';
    // A selection outlasts a search, so that a squad can be put together name by name.
    const selected = team.players.filter(({id, admitted}) => selectedIds.has(id) && Boolean(admitted) !== isWaiting);

    const refresh = useCallback(() => {
        dispatch(refreshMembers(eventId));
    }, [dispatch, eventId]);

    useFocusEffect(refresh);

    const showGroup = (name) => {
        setGroup(name);
        setSelectedIds(NOBODY);
    };

    const toggle = ({id}) => setSelectedIds((ids) => new Set(ids.has(id) ? [...ids].filter((other) => other !== id) : [...ids, id]));

    const setAdmitted = (players, admitted) => {
        setDialog(null);
        write(changeInEachFaction(eventId, players, {admitted}), t(admitted ? 'admittedDone' : 'takenBack', {count: players.length}));
        setSelectedIds(NOBODY);
    };

    const closeSquadDialog = (outcome) => {
        setDialog(null);

        // Those who wait stay selected, since admitting them is the next step.
        if (outcome && !isWaiting) {
            setSelectedIds(NOBODY);
        }
    };

    const askToAdmit = (players) => setDialog({kind: 'admit', players});

    // Back among the waiting, several could no longer be told from those who were never admitted.
    const takeBack = () => (selected.length > 1 ? setDialog({kind: 'takeBack', players: selected}) : setAdmitted(selected, false));

    const selectionFooter = (
        <View style={sheet.wrapping}>
            <Button grow variant={isWaiting ? 'quiet' : 'primary'} label={t('setSquad')} onPress={() => setDialog({kind: 'squad', players: selected})} />
            {isWaiting ? (
                <Button grow label={t('admit')} onPress={() => askToAdmit(selected)} />
            ) : (
                <Button grow variant="danger" label={t('takeBack')} onPress={takeBack} />
            )}
        </View>
    );
    const admitAllFooter = isWaiting && listed.length > 0 && (
        <Button icon="account-check-outline" label={t('admitAll', {number: format.number(listed.length)})} onPress={() => askToAdmit(listed)} />
    );

    const header = (
        <>
            <TeamFilters {...{team, group, factions, filter}} onGroup={showGroup} onFilter={setFilter} />
            {selected.length > 0 ? (
                <Row
                    icon="minus-box-outline"
                    tone="accent"
                    title={t('selectNone', {number: format.number(selected.length)})}
                    onPress={() => setSelectedIds(NOBODY)}
                />
            ) : (
                listed.length > 0 && (
                    <Row
                        icon="checkbox-multiple-outline"
                        tone="accent"
                        title={t('selectAll')}
                        onPress={() => setSelectedIds(new Set(listed.map(({id}) => id)))}
                    />
                )
            )}
        </>
    );

    const empty =
        filter.query || filter.factionId ? (
            <EmptyState icon="account-search-outline" text={t('noMatch')} action={{label: t('showAll'), onPress: () => setFilter(NO_FILTER)}} />
        ) : (
            <EmptyState icon="account-check-outline" text={t(isWaiting ? 'nobodyWaits' : 'nobodyAdmitted')} detail={t('nobodyWaitsHint')} />
        );

    const renderPlayer = ({item: player}) => (
        <PlayerRow
            player={player}
            faction={factions.length > 1 ? factions.find(({id}) => id === player.factionId) : undefined}
            selected={selectedIds.has(player.id)}
            onToggle={() => toggle(player)}
            onAdmit={isWaiting && selected.length === 0 ? () => setAdmitted([player], true) : undefined}
        />
    );

    return (
        <Screen
            title={t('title')}
            subtitle={factions.length === 1 ? factions[0].name : event.name}
            eventId={eventId}
            scroll={false}
            footer={selected.length > 0 ? selectionFooter : admitAllFooter}
        >
            <FlatList
                data={listed}
                contentContainerStyle={sheet.column}
                keyboardShouldPersistTaps="handled"
                windowSize={7}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <LoadState load={load} onRetry={refresh}>
                        {empty}
                    </LoadState>
                }
                renderItem={renderPlayer}
            />
            {dialog && dialog.kind !== 'squad' && (
                <Confirm
                    danger={dialog.kind === 'takeBack'}
                    title={t(`${dialog.kind}AskTitle`, {count: dialog.players.length})}
                    text={t(`${dialog.kind}Ask`)}
                    confirmLabel={t(dialog.kind)}
                    onConfirm={() => setAdmitted(dialog.players, dialog.kind === 'admit')}
                    onCancel={() => setDialog(null)}
                />
            )}
            {dialog?.kind === 'squad' && (
                <SquadDialog
                    chosen={dialog.players}
                    players={team.players}
                    onSave={(fields) => dispatch(changeInEachFaction(eventId, dialog.players, fields))}
                    onClose={closeSquadDialog}
                />
            )}
        </Screen>
    );
};
