import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../hooks/useServices';
import {useWrite} from '../../hooks/useWrite';
import {refreshMembers} from '../../reducers/events';
import {tickOff} from '../../reducers/safety';
import {selectEvent, selectFactions, selectMembers, selectOutbox} from '../../reducers/selectors';
import {usePolling} from '../../hooks/usePolling';

const PAUSE_MS = 2000;
const STATES = ['waiting', 'delivered', 'acknowledged'];

const collator = new Intl.Collator(undefined, {numeric: true});

/** While the members are the same, whoever has left the list of the unanswered has answered. That spares most of the list. */
const fetchRows = async (api, noticeId, members, previous) => {
    const url = `/notices/${noticeId}/roll-call`;

    if (previous?.members !== members) {
        return {members, rows: await api.request({url})};
    }

    const unanswered = await api.request({url, params: {unanswered: true}});
    const ids = new Set(unanswered.map(({membershipId}) => membershipId));
    const answered = previous.rows.filter(({membershipId}) => !ids.has(membershipId));

    return {members, rows: [...unanswered, ...answered.map((row) => (row.state === 'acknowledged' ? row : withAnswer(row)))]};
};

const withAnswer = (row) => ({...row, state: 'acknowledged', lastHeardAt: null});

/** A notice's roll call, kept current. Each of `rows` has its `member`, and those who have not answered come first. */
export const useRollCall = (eventId, noticeId) => {
    const dispatch = useDispatch();
    const write = useWrite();
    const {api} = useServices();
    const event = useSelector((state) => selectEvent(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const members = useSelector((state) => selectMembers(state, eventId));
    const outbox = useSelector(selectOutbox);
    const {data, fetchedAt, problem, retry} = usePolling(noticeId, PAUSE_MS, (previous) => fetchRows(api, noticeId, members, previous));

    useEffect(() => {
        dispatch(refreshMembers(eventId));
    }, [dispatch, eventId]);

    // Sorted by name once, since that is slow on a phone and the answers come every few seconds.
    const ranked = useMemo(() => {
        const sorted = [...members].sort((one, other) => collator.compare(one.callsign, other.callsign));

        return new Map(sorted.map((member, rank) => [member.id, {member, rank}]));
    }, [members]);

    const rows = useMemo(() => {
        const ticks = outbox.filter((item) => item.kind === 'tickOff' && item.noticeId === noticeId).map(({request}) => request.data.membershipId);
        const named = (data?.rows ?? []).map((row) => ({...row, rank: 0, ...ranked.get(row.membershipId), tickWaits: ticks.includes(row.membershipId)}));

        return named.sort((one, other) => STATES.indexOf(one.state) - STATES.indexOf(other.state) || one.rank - other.rank);
    }, [data, ranked, outbox, noticeId]);

    const tick = async ({membershipId, member}) => {
        await write(tickOff({eventId, noticeId, membershipId, callsign: member?.callsign ?? ''}));
        retry();
    };

    return {event, factions, rows, load: {fetchedAt, problem}, retry, tick};
};
