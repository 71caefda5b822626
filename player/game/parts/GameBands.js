import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Band} from '../../parts/Band.js';
import {describeHelpCall} from '../lib/help.js';
import {newestFirst, unreadMessages} from '../lib/notices.js';
import {useOrders} from './useOrders.js';
import {useVibration} from './useVibration.js';

// Someone who joins later need not be told that the game went on again.
const RESUMED_MS = 15 * 60000;

const useOpen = (view) => {
    const {navigation, state} = useApp();

    return state.route.view === view ? null : {label: t('show'), onClick: () => navigation.go(view)};
};

export const SafetyBands = () => {
    const {format, clock, state} = useApp();
    const {session, safety, tables, readNoticeIds, outOfBounds, membership} = state;
    const [openHelp, openMe] = [useOpen('help'), useOpen('me')];
    const helpCall = describeHelpCall(state);
    const dismiss = {label: t('close'), onClick: session.help.dismiss};
    const resume = newestFirst(tables.notices).find(({kind}) => kind === 'resume');
    const hasResumed = !safety?.ceaseFire && resume && !readNoticeIds.includes(resume.id) && clock.serverNow() - Date.parse(resume.createdAt) < RESUMED_MS;

    useVibration(outOfBounds);
    useVibration(hasResumed);
    useVibration(helpCall?.step === 'taken');

    return (
        <>
            {safety?.ceaseFire && <Band tone="alarm" icon="hand-back-right" text={t('ceaseFire.band', {time: format.time(safety.ceaseFire.since)})} />}
            {hasResumed && (
                <Band
                    tone="success"
                    icon="play-circle-outline"
                    text={t('ceaseFire.resumed', {time: format.time(resume.createdAt)})}
                    action={{label: t('close'), onClick: () => session.notices.markRead([resume.id])}}
                />
            )}
            {helpCall && openHelp && (
                <Band
                    tone={helpCall.tone}
                    icon="medical-bag"
                    text={t(`help.bands.${helpCall.step}`, helpCall.headline)}
                    action={helpCall.step === 'closed' ? dismiss : openHelp}
                />
            )}
            {outOfBounds && <Band tone="danger" icon="map-marker-alert-outline" text={t(`bounds.${outOfBounds}`)} />}
            {membership.sharing === 'stopping' && openMe && <Band tone="warning" icon="map-marker-off" text={t('sharing.notStopped')} action={openMe} />}
        </>
    );
};

export const NewsBands = () => {
    const {format, state} = useApp();
    const {offline, syncedAt, event} = state;
    const [openNotices, openOrders] = [useOpen('notices'), useOpen('orders')];
    const [message] = unreadMessages(state);

    useVibration(message?.id);
    useVibration(useOrders().find(({news}) => news)?.fingerprint);

    return (
        <>
            {message && openNotices && <Band icon="bullhorn-outline" text={<span className="clipped">{message.text}</span>} action={openNotices} />}
            {event?.state === 'ended' && (
                <Band
                    icon="flag-checkered"
                    text={t('order.explain.ended')}
                    action={event.resultsPublished && openOrders && {...openOrders, label: t('results')}}
                />
            )}
            {offline && (
                <Band tone="warning" icon="cloud-off-outline" text={syncedAt ? t('common:offlineSince', {time: format.time(syncedAt)}) : t('common:offline')} />
            )}
        </>
    );
};
