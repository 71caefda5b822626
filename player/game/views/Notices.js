import {useEffect, useRef} from 'preact/hooks';
import {appState} from '../../lib/page.js';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {EmptyState} from '../../parts/EmptyState.js';
import {Icon} from '../../parts/Icon.js';
import {newestFirst, unreadMessages} from '../lib/notices.js';
import {Row} from '../parts/Row.js';

const LOOKS = {ceaseFire: {icon: 'hand-back-right', tone: 'danger'}, resume: {icon: 'play-circle-outline', tone: 'success'}};

const Notice = ({notice: {kind, text, visibility, byName, byRole, writtenAt}, isNew}) => {
    const {format} = useApp();
    const origin = [format.time(writtenAt), byName, byRole && t(`common:role.${byRole}`), visibility === 'faction' && t('notices.toFaction')];
    const mark = isNew ? {icon: 'email-outline', tone: 'accent'} : LOOKS[kind];

    return (
        <article className="card">
            <p className="facts">
                {mark && (
                    <span className={`mark ${mark.tone}`}>
                        <Icon name={mark.icon} />
                        {t(isNew ? 'order.marks.new' : `notices.${kind}`)}
                    </span>
                )}
                <span className="secondary">{origin.filter(Boolean).join(' · ')}</span>
            </p>
            {text && <p className="text">{text}</p>}
        </article>
    );
};

export const Notices = () => {
    const {navigation, state} = useApp();
    const {session, tables, event} = state;
    const notices = newestFirst(tables.notices);
    const unreadIds = unreadMessages(state).map(({id}) => id);
    const newIds = useRef(new Set());

    unreadIds.forEach((id) => newIds.current.add(id));

    // The sender is told who has read it, so a page in a pocket reads nothing.
    useEffect(() => {
        if (unreadIds.length > 0 && appState.current()) {
            session.notices.markRead(unreadIds);
        }
    });

    return (
        <main tabIndex={0}>
            <section>
                {event?.rules && <Row icon="book-open-variant" title={t('rules')} onClick={() => navigation.go('rules')} />}
                {notices.map((notice) => (
                    <Notice key={notice.id} notice={notice} isNew={newIds.current.has(notice.id)} />
                ))}
            </section>
            {notices.length === 0 && <EmptyState icon="bullhorn-outline" text={t('notices.none')} />}
        </main>
    );
};

export const Rules = () => (
    <main tabIndex={0}>
        <section>
            <p className="text">{useApp().state.event?.rules}</p>
        </section>
    </main>
);
