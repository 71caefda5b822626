// The cease-fire, as the store's `safety`, and the receipts for notices. Both are saved, so that neither a reload nor a dead link loses them.
import {ceaseFireStateAfter, laterCeaseFireState, RECENT_NOTICES} from '../../../rules/notices.js';
import {createSingleFlight} from '../../../src/lib/scheduling.js';
import {isPassing} from '../../lib/api.js';
import {keepTrying} from '../../lib/page.js';

const RETRY_MS = 5000;

export const newestFirst = (notices = {}) => Object.values(notices).sort((one, other) => other.createdAt.localeCompare(one.createdAt));

export const unreadMessages = ({tables, readNoticeIds}) =>
    newestFirst(tables.notices).filter(({id, kind}) => kind === 'message' && !readNoticeIds.includes(id));

export const createNotices = ({store, api, realtime, onClose}) => {
    const flights = createSingleFlight();

    const takeState = ({ceaseFire, ceaseFireChangedAt}, text) => {
        const known = store.get().safety;
        const incoming = {ceaseFire, ceaseFireChangedAt, text: text ?? (known?.ceaseFireChangedAt === ceaseFireChangedAt ? known?.text : null)};

        store.save({safety: laterCeaseFireState(known, incoming)});
    };

    const sendReceipt = async (noticeId, step) => {
        const overRest = () => api.request({method: 'POST', url: `/notices/${noticeId}/${step}`}).catch((error) => error);
        const answer = await (realtime.isConnected() ? realtime.ask(`notice:${step}`, {noticeId}) : overRest());
        const hasFailed = answer instanceof Error || answer?.ok === false;

        if (hasFailed && (isPassing(answer) || answer.status === 429)) {
            throw answer;
        }

        store.save({receipts: {...store.get().receipts, [noticeId]: step}});
    };

    /** One at a time, each chosen afresh, so that a cease-fire's receipt waits behind one other at most. */
    const sendReceipts = async () => {
        const {tables, safety, readNoticeIds, receipts} = store.get();
        const recent = newestFirst(tables.notices).slice(0, RECENT_NOTICES);
        const stepFor = (id) => (readNoticeIds.includes(id) ? 'acknowledge' : 'delivered');
        const owed = [safety?.ceaseFire?.noticeId, ...recent.map(({id}) => id)].find((id) => id && receipts[id] !== stepFor(id));

        if (owed) {
            await sendReceipt(owed, stepFor(owed));
            await sendReceipts();
        }
    };

    const report = () => flights.run('receipts', sendReceipts).catch(() => {});

    const handleNotices = (notices) => {
        const latest = newestFirst(notices).find(({kind}) => kind !== 'message');

        if (latest) {
            takeState(ceaseFireStateAfter(latest), latest.text);
        }
        report();
    };

    onClose(
        store.watch(
            ({event}) => event,
            (event) => event?.ceaseFireChangedAt && takeState(event),
        ),
        store.watch(({tables}) => tables.notices, handleNotices),
        store.watch(({readNoticeIds}) => readNoticeIds, report),
        realtime.on('connect', report),
        keepTrying(RETRY_MS, () => flights.underWay('receipts') ?? report()),
    );

    return {markRead: (ids) => store.save({readNoticeIds: [...new Set([...store.get().readNoticeIds, ...ids])]})};
};
