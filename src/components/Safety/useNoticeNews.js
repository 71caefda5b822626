import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {RECENT_NOTICES} from '../../../rules/notices';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {reportReceipt, selectUnreadNotices} from '../../reducers/safety';
import {selectEvent, selectOnline, selectOpenEventId, selectRecords} from '../../reducers/selectors';

// An older notice is only counted as unread, so that it does not pass for news.
const NEWS_FOR_MS = {message: 10 * 60 * 1000, resume: 2 * 60 * 1000};

/** Tells the server which of the open event's notices this device has, and which its user has read. */
const useReceipts = (notices, unread) => {
    const dispatch = useDispatch();
    const online = useSelector(selectOnline);
    const restored = useSelector((state) => state.safety.restored);
    const [reported] = useState(() => new Map());

    useEffect(() => {
        const owed = restored && online ? notices.filter(({waiting}) => !waiting).slice(-RECENT_NOTICES) : [];

        owed.forEach(async (notice) => {
            const step = notice.kind === 'message' && !unread.includes(notice) ? 'acknowledge' : 'delivered';

            if (reported.get(notice.id) !== step) {
                reported.set(notice.id, step);

                if (!(await dispatch(reportReceipt(notice.id, step)))) {
                    reported.delete(notice.id);
                }
            }
        });
    }, [dispatch, notices, unread, online, restored, reported]);
};

/** Hands the open event's new notices to the PushChannel, whether they came by the socket or by catching up. */
export const useNoticeNews = () => {
    const {t} = useTranslation('safety');
    const {push, clock} = useServices();
    const format = useFormat();
    const eventId = useSelector(selectOpenEventId);
    const notices = useSelector((state) => selectRecords(state, eventId, 'notices'));
    const unread = useSelector((state) => selectUnreadNotices(state, eventId));
    const resumedAt = useSelector((state) => !selectEvent(state, eventId)?.ceaseFire && selectEvent(state, eventId)?.ceaseFireChangedAt);
    const [announced] = useState(() => new Set());

    useReceipts(notices, unread);

    useEffect(() => {
        const resume = notices.filter(({kind, createdAt}) => kind === 'resume' && createdAt === resumedAt);
        const isNews = ({id, kind, writtenAt}) => !announced.has(id) && clock.serverNow() - Date.parse(writtenAt) < NEWS_FOR_MS[kind];
        const news = [...unread, ...resume].filter(isNews);
        const newest = news.at(-1);

        news.forEach(({id}) => announced.add(id));

        if (newest) {
            const title = newest.kind === 'resume' ? t('resume.title') : `${newest.byName ?? t('common:deletedUser')}, ${format.time(newest.writtenAt)}`;

            push.deliver({title, body: newest.text, eventId});
        }
    }, [notices, unread, resumedAt, eventId, announced, clock, format, push, t]);
};
