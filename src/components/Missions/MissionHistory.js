import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {historyOf} from '../../../rules/missionList';
import {useFieldNames} from './useFieldNames';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {callOffKind} from './useMissionMarks';
import {Icon} from '../Icon/Icon';
import {STATUS_LOOKS} from './StatusChip';
import {Text} from '../Text/Text';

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

export const MissionHistory = ({mission, event}) => {
    const {t} = useTranslation('missions');
    const {sheet, palette} = useTheme();
    const format = useFormat();
    const namesOf = useFieldNames();
    const entries = historyOf(mission);

    const authorOf = (entry) => {
        const name = entry.byName ?? t('common:deletedUser');

        // Only the server takes a mission to "verified", or calls it off as lost.
        if (entry.status === 'verified' || kindOf(entry) === 'lost') {
            return t('history.automatic');
        }

        return entry.status && entry.byTimetable ? t('history.byTimetable', {name}) : name;
    };

    return (
        <View role="list">
            {entries.map((entry, index) => {
                const {status, fields, at, reason} = entry;
                const kind = kindOf(entry);
                const {icon, tone} = STATUS_LOOKS[status] ?? CHANGE_LOOKS[kind];

                return (
                    <View key={entries.length - index} role="listitem" accessible style={styles.entry}>
                        <View style={styles.rail}>
                            <Icon name={icon} size={22} tone={tone} />
                            {index < entries.length - 1 && <View style={[styles.line, {backgroundColor: palette.hairline}]} />}
                        </View>
                        <View style={[sheet.grow, styles.texts]}>
                            <Text variant="strong">{status ? t(`common:status.${status}`) : t(`history.${kind}`, {fields: namesOf(fields ?? [])})}</Text>
                            <Text variant="caption">{`${authorOf(entry)} · ${format.time(at, event)}`}</Text>
                            {reason && kind !== 'lost' ? <Text>{t('quoted', {text: reason})}</Text> : null}
                        </View>
                    </View>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    entry: {flexDirection: 'row', gap: 12},
    rail: {alignItems: 'center', gap: 2, paddingBottom: 2},
    line: {flex: 1, width: 2},
    texts: {paddingBottom: 14},
});
