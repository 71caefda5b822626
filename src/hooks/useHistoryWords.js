import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {callOffKind} from '../../rules/contests';
import {describeEdit} from '../../rules/log';
import {selectFactions} from '../reducers/selectors';
import {STATUS_LOOKS} from '../utils/statusLooks';
import {useFormat} from './useFormat';

const CHANGE_LOOKS = {
    edited: {icon: 'file-edit-outline', tone: 'secondary'},
    calledOff: {icon: 'cancel', tone: 'danger'},
    lost: {icon: 'cancel', tone: 'danger'},
    delayed: {icon: 'clock-plus-outline', tone: 'secondary'},
    reinstated: {icon: 'restore', tone: 'info'},
};

const kindOf = (entry) => {
    if (entry.kind === 'calledOff') {
        return callOffKind(entry);
    }

    return entry.kind === 'edited' && entry.byTimetable ? 'delayed' : entry.kind;
};

/** Gives `wordsOf(entry)` for a mission's history and the log: its `icon` and `tone`, `what` happened, its `author`, and their reason as `quote`. */
export const useHistoryWords = (event) => {
    const {t} = useTranslation('missions');
    const format = useFormat();
    const factions = useSelector((state) => selectFactions(state, event.id));
    const time = (at) => format.time(at, event);
    const quoted = (text) => t('quoted', {text});

    const writers = {
        number: String,
        points: (points) => format.number(points),
        factionId: (id) => factions.find((faction) => faction.id === id)?.name ?? '?',
        objectives: String,
        offerAt: time,
        dueAt: time,
        verifyWhen: (when) => t(`timetable:verifyWhen.${when}`),
    };

    const nameOf = (field) => t(`field.${field}`);
    const textOf = (field, value) => (writers[field] ?? quoted)(value);

    const changeOf = (entry, kind) => {
        const lines = describeEdit(entry, {nameOf, textOf});

        if (kind === 'edited' && lines.length > 0) {
            return lines.join('\n');
        }

        return t(`history.${kind}`, {fields: (lines.length > 0 ? lines : (entry.fields ?? []).map(nameOf)).join(', ')});
    };

    const authorOf = ({status, byName, byTimetable}, kind) => {
        const name = byName ?? t('common:deletedUser');

        // Only the server takes a mission to "verified", or calls it off as lost.
        if (status === 'verified' || kind === 'lost') {
            return t('history.automatic');
        }

        return status && byTimetable ? t('history.byTimetable', {name}) : name;
    };

    return (entry) => {
        const {status, reason} = entry;
        const kind = kindOf(entry);

        return {
            ...(STATUS_LOOKS[status] ?? CHANGE_LOOKS[kind]),
            what: status ? t(`common:status.${status}`) : changeOf(entry, kind),
            author: authorOf(entry, kind),
            quote: kind === 'lost' ? null : reason,
        };
    };
};
