import {useTranslation} from 'react-i18next';
import {OUT_OF_RANGE} from '../../../rules/checks';
import {useFormat} from '../../hooks/useFormat';
import {useHistoryWords} from '../../hooks/useHistoryWords';

const MINUTE_MS = 60 * 1000;

const NOTICE_LOOKS = {
    message: {icon: 'bullhorn-outline', tone: 'info'},
    ceaseFire: {icon: 'alert-octagon-outline', tone: 'danger'},
    resume: {icon: 'play-circle-outline', tone: 'success'},
};

const CHECK_LOOKS = {pass: {icon: 'check-circle-outline', tone: 'success'}, fail: {icon: 'close-circle-outline', tone: 'danger'}};

/** Gives `wordsOf(entry)`: its `icon` and `tone`, `what` happened, `details`, its `author`, and the `quote` that they wrote. */
export const useEntryWords = (event) => {
    const {t} = useTranslation('log');
    const format = useFormat();
    const historyWordsOf = useHistoryWords(event);

    const describers = {
        delay: ({values, count}) => {
            const [{from, to}] = Object.values(values);
            const minutes = Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS);

            return {icon: 'clock-plus-outline', tone: 'secondary', what: t(minutes < 0 ? 'advanced' : 'delayed', {minutes: Math.abs(minutes), count})};
        },
        check: ({at, result, objective, distanceM, capturedAt, late, note, remark}) => ({
            ...CHECK_LOOKS[result],
            what: t(note === OUT_OF_RANGE ? 'check.outOfRange' : `check.${result}`, {objective}),
            details: [
                distanceM !== null && t('check.away', {distance: format.distance(distanceM)}),
                Date.parse(at) - Date.parse(capturedAt) > MINUTE_MS && t('check.madeAt', {time: format.time(capturedAt, event)}),
                late && t('missions:attempt.late'),
            ],
            quote: note === OUT_OF_RANGE ? remark : note,
        }),
        notice: ({noticeKind, visibility, text}) => ({
            ...NOTICE_LOOKS[noticeKind],
            what: t(noticeKind === 'message' ? `notice.${visibility}` : `notice.${noticeKind}`),
            quote: text,
        }),
        helpCall: ({step, helpKind, callsign}) => ({
            icon: 'lifebuoy',
            tone: step === 'called' ? 'danger' : 'secondary',
            what: t(`help.${step}`, {callsign}),
            details: [t(`help:kind.${helpKind}`)],
        }),
    };

    return (entry) => ({author: entry.byName, ...(describers[entry.kind] ?? historyWordsOf)(entry)});
};
