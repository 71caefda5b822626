import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {useFreshFix} from './useFreshFix.js';

const LOOKS = {
    off: {icon: 'map-marker-off', tone: 'info'},
    stopped: {icon: 'map-marker-off', tone: 'info'},
    stopping: {icon: 'map-marker-alert-outline', tone: 'warning'},
    unsent: {icon: 'cloud-off-outline', tone: 'warning'},
    denied: {icon: 'map-marker-alert-outline', tone: 'warning'},
    searching: {icon: 'crosshairs-question', tone: 'warning'},
    sent: {icon: 'map-marker-radius', tone: 'success'},
};

const statusOf = ({membership: {sharing}, hasStopped, offline, fixFailure, sentAt}, fix) => {
    if (!sharing) {
        return hasStopped ? 'stopped' : 'off';
    }
    if (sharing === 'stopping') {
        return 'stopping';
    }
    if (fixFailure === 'denied') {
        return 'denied';
    }
    if (offline) {
        return 'unsent';
    }

    return sharing === 'on' && fix && sentAt ? 'sent' : 'searching';
};

/** How sharing stands: `{icon, tone, word, text}`. */
export const useSharingStatus = () => {
    const {format, state} = useApp();
    const status = statusOf(state, useFreshFix());

    return {...LOOKS[status], word: t(`sharing.words.${status}`), text: t(`sharing.${status}`, {time: state.sentAt && format.time(state.sentAt)})};
};
