import {useEffect, useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {RECENT_NOTICES} from '../../../rules/notices';
import {useNow} from '../../hooks/useNow';
import {useRefusedWrite} from '../../hooks/useRefusedWrite';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {refreshEvent} from '../../reducers/events';
import {markNoticesRead, selectUnreadNotices, sendMessage} from '../../reducers/safety';
import {selectEvent, selectFactions, selectLoad, selectRecords} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {EmptyState} from '../EmptyState/EmptyState';
import {LoadState} from '../LoadState/LoadState';
import {MessageDialog} from '../Safety/MessageDialog';
import {NoticeCard} from '../Safety/NoticeCard';
import {useNoticeCounts} from '../Safety/useNoticeCounts';
import {Screen} from '../Screen/Screen';

/** Marks what comes into sight as read, and gives those ids, which keep their mark until the screen is left. */
const useReading = (eventId) => {
    const dispatch = useDispatch();
    const {appState} = useServices().device;
    const focused = useIsFocused();
    const unread = useSelector((state) => selectUnreadNotices(state, eventId));
    const [onScreen, setOnScreen] = useState(appState.current);
    const [newIds, setNewIds] = useState([]);

    useEffect(() => appState.subscribe(setOnScreen), [appState]);

    useEffect(() => {
        if (focused && onScreen && unread.length > 0) {
            setNewIds((ids) => [...ids, ...unread.map(({id}) => id)]);
            dispatch(markNoticesRead(eventId, unread.at(-1).createdAt));
        }
    }, [dispatch, eventId, focused, onScreen, unread]);

    return newIds;
};

export const NoticesScreen = ({navigation, route}) => {
    const {eventId, refusedId} = route.params;
    const {t} = useTranslation('safety');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const now = useNow();
    const {name, state, membership, ceaseFire} = useSelector((all) => selectEvent(all, eventId));
    const factions = useSelector((all) => selectFactions(all, eventId));
    const notices = useSelector((all) => selectRecords(all, eventId, 'notices'));
    const load = useSelector((all) => selectLoad(all, eventId));
    const refused = useRefusedWrite(refusedId);
    const [form, setForm] = useState(refused && {reopened: refused});
    const newIds = useReading(eventId);
    const sends = may(membership, 'sendNotices');

    const [waiting, sent] = useMemo(() => {
        const newestFirst = (one, other) => Date.parse(other.createdAt ?? other.writtenAt) - Date.parse(one.createdAt ?? one.writtenAt);

        return [true, false].map((waits) => notices.filter((notice) => !notice.createdAt === waits).sort(newestFirst));
    }, [notices]);

    const countedIds = sends ? sent.slice(0, RECENT_NOTICES).map(({id}) => id) : [];
    const countsOf = useNoticeCounts(eventId, countedIds);
    const hasRollCall = ({kind, createdAt}) => sends && createdAt && kind !== 'resume';

    return (
        <Screen
            title={t('notices.title')}
            subtitle={name}
            eventId={eventId}
            scroll={false}
            footer={sends && state !== 'ended' && <Button icon="pencil-outline" label={t('notices.write')} onPress={() => setForm({})} />}
        >
            <FlatList
                data={[...waiting, ...sent]}
                contentContainerStyle={[sheet.column, sheet.padded]}
                windowSize={7}
                ListEmptyComponent={
                    <LoadState load={load} onRetry={() => dispatch(refreshEvent(eventId))}>
                        <EmptyState icon="bullhorn-outline" text={t('notices.empty')} detail={t('notices.emptyDetail')} />
                    </LoadState>
                }
                renderItem={({item}) => (
                    <NoticeCard
                        notice={item}
                        faction={factions.find(({id}) => id === item.factionId)}
                        now={now}
                        isNew={newIds.includes(item.id)}
                        inForce={item.id === ceaseFire?.noticeId}
                        counts={countsOf(item.id)}
                        onRollCall={hasRollCall(item) && (() => navigation.navigate('RollCall', {eventId, noticeId: item.id}))}
                    />
                )}
            />
            {form && (
                <MessageDialog
                    {...form}
                    membership={membership}
                    factions={factions}
                    onSend={(fields) => dispatch(sendMessage({eventId, ...fields}))}
                    onClose={() => setForm(null)}
                />
            )}
        </Screen>
    );
};
